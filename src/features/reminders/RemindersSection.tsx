import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard } from '@/design/Card';

import { DoseReminderRow, WeighInReminderRow } from './ReminderRow';

export function RemindersSection(): ReactElement {
  const { t } = useTranslation();
  return (
    <ListCard title={t('reminders.title')}>
      <DoseReminderRow />
      <WeighInReminderRow />
    </ListCard>
  );
}
