import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { toLocalDate } from '@/core/localDate';
import { Text } from '@/design/Text';
import { Screen } from '@/features/layout/Screen';
import { DisclaimerPoints } from '@/features/profile/DisclaimerPoints';
import { useProfile } from '@/features/profile/useProfile';
import { useFormatters } from '@/i18n/useFormatters';

export function DisclaimerScreen(): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const acceptedDate = toLocalDate(new Date(useProfile().disclaimerAcceptedAt));
  return (
    <Screen title={t('settings.disclaimer.title')}>
      <DisclaimerPoints />
      <Text variant="caption" color="secondaryText" isCentered>
        {t('settings.disclaimer.acceptedOn', { date: formatDate(acceptedDate) })}
      </Text>
    </Screen>
  );
}
