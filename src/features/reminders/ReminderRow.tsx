import { lightFormat } from 'date-fns/lightFormat';
import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { toReminderDate } from '@/core/reminders/reminderPlan';
import { Button } from '@/design/Button';
import type { Tone } from '@/design/colors';
import { Column } from '@/design/layout';
import { SwitchRow } from '@/design/ListRow';
import { Notice } from '@/design/Notice';
import { spacing } from '@/design/tokens';
import { usePreferences, useUpdatePreferences } from '@/features/data/usePreferences';
import { DateTimeRow } from '@/features/forms/DateTimeRow';
import { useDoseScheduleQuery } from '@/features/medication/useMedications';
import { useFormatters } from '@/i18n/useFormatters';
import { logError } from '@/services/logError';
import { useServices } from '@/services/useServices';

import { useNotificationPermission } from './useNotificationPermission';

function BlockedNotice(): ReactElement {
  const { t } = useTranslation();
  const { links } = useServices();
  return (
    <Notice tone="calories" icon={BellOff} message={t('reminders.blocked')} isAlert>
      <Button
        label={t('common.openSettings')}
        tone="calories"
        isCompact
        onPress={() => void links.openSettings().catch(logError)}
      />
    </Notice>
  );
}

interface ReminderRowProps {
  /** The prefix of the two preferences that the row edits. */
  name: 'doseReminder' | 'weighInReminder';
  title: string;
  subtitle: string;
  tone: Tone;
}

/** A reminder's switch and time. Turning it on is the moment that asks for the permission. */
function ReminderRow({ name, ...rowProps }: ReminderRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatTime, today } = useFormatters();
  const preferences = usePreferences();
  const updatePreferences = useUpdatePreferences();
  const { permission, requestPermission } = useNotificationPermission();
  const isOn = preferences[`${name}Enabled`];
  const time = toReminderDate(today, preferences[`${name}Time`]);

  async function setEnabled(isEnabled: boolean): Promise<void> {
    if (isEnabled && permission !== 'granted') await requestPermission();
    await updatePreferences({ [`${name}Enabled`]: isEnabled });
  }

  return (
    <View>
      <SwitchRow {...rowProps} icon={Bell} isOn={isOn} onChange={setEnabled} />
      {isOn && (
        <Column gap="xs" style={styles.details}>
          <View style={styles.time}>
            <DateTimeRow
              mode="time"
              label={t('reminders.time')}
              value={time}
              valueText={formatTime(time)}
              onChange={(date) =>
                updatePreferences({ [`${name}Time`]: lightFormat(date, 'HH:mm') })
              }
            />
          </View>
          {permission && permission !== 'granted' && <BlockedNotice />}
        </Column>
      )}
    </View>
  );
}

export function DoseReminderRow(): ReactElement {
  const { t } = useTranslation();
  const { data: schedule } = useDoseScheduleQuery();
  const isDaily = schedule?.medication.intervalDays === 1;
  const scheduleKey = schedule?.lastDose ? 'reminders.onDueDays' : 'reminders.afterFirstDose';
  return (
    <ReminderRow
      name="doseReminder"
      title={t('reminders.doseReminder')}
      subtitle={t(isDaily ? 'reminders.dailyUnlessLogged' : scheduleKey)}
      tone="dose"
    />
  );
}

export function WeighInReminderRow(): ReactElement {
  const { t } = useTranslation();
  return (
    <ReminderRow
      name="weighInReminder"
      title={t('reminders.weighInReminder')}
      subtitle={t('reminders.dailyUnlessLogged')}
      tone="primary"
    />
  );
}

const styles = StyleSheet.create({
  details: { paddingBottom: spacing.sm },
  // Centers the clock under the switch row's icon.
  time: { paddingStart: 9 },
});
