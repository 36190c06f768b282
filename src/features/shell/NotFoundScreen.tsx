import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FailurePage } from './FailurePage';

export function NotFoundScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <FailurePage
      title={t('shell.notFoundTitle')}
      message={t('shell.notFoundMessage')}
      action={{ label: t('shell.goToToday'), onPress: () => router.replace('/') }}
    />
  );
}
