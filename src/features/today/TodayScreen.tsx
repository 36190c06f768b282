import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/features/layout/Screen';

export function TodayScreen(): ReactElement {
  const { t } = useTranslation();
  return <Screen title={t('shell.screens.today')}>{null}</Screen>;
}
