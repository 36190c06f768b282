import type { TFunction } from 'i18next';

import {
  planReminders,
  type ReminderLog,
  type ReminderPreferences,
} from '@/core/reminders/reminderPlan';
import type { Database } from '@/db/database';
import { getLatestWeight } from '@/db/repositories/weightRepository';
import { loadDoseSchedule } from '@/features/medication/loadDoseSchedule';
import type { Services } from '@/services/services';

/** Returns null before onboarding. */
export async function loadReminderLog(database: Database): Promise<ReminderLog | null> {
  const schedule = await loadDoseSchedule(database);
  const latestWeight = await getLatestWeight(database);
  return schedule && { ...schedule, lastWeighInDate: latestWeight?.localDate ?? null };
}

/**
 * Makes the system's schedule equal to the plan. Listed reminders are scheduled again too: a force
 * stop on Android drops their alarms, and the time zone or the language may have changed.
 */
export async function reconcileReminders(
  { notifications, clock }: Pick<Services, 'notifications' | 'clock'>,
  log: ReminderLog | null,
  settings: ReminderPreferences,
  t: TFunction,
): Promise<void> {
  const isGranted = (await notifications.getPermission()) === 'granted';
  const reminders = log && isGranted ? planReminders(log, settings, clock.getNow()) : [];

  const plannedIds = new Set(reminders.map(({ id }) => id));
  for (const id of await notifications.listScheduledIds()) {
    if (!plannedIds.has(id)) await notifications.cancel(id);
  }

  if (reminders.length > 0) await notifications.configureChannel(t('reminders.title'));
  for (const reminder of reminders) {
    await notifications.schedule({
      ...reminder,
      title: t(`reminders.notifications.${reminder.kind}`),
      body: t('reminders.notificationBody'),
    });
  }
}
