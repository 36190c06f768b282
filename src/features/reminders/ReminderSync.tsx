import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import type { ReminderLog } from '@/core/reminders/reminderPlan';
import { useDatabaseQuery } from '@/features/data/useDatabaseQuery';
import { useOnResume } from '@/features/data/useOnResume';
import { usePreferences } from '@/features/data/usePreferences';
import { DoseSheet } from '@/features/doses/DoseSheet';
import { useSheet } from '@/features/overlays/useSheet';
import { WeightSheet } from '@/features/weight/WeightSheet';
import { logError } from '@/services/logError';
import { useServices } from '@/services/useServices';

import { loadReminderLog, reconcileReminders } from './reconcileReminders';
import { useNotificationPermission } from './useNotificationPermission';

/**
 * Reconciles the reminders on launch, on resume and when one of their inputs changes, and opens the
 * sheet of a tapped one. It stays mounted without a profile, so deleting all data cancels them.
 */
export function ReminderSync(): null {
  const { t } = useTranslation();
  const services = useServices();
  const preferences = usePreferences();
  const { permission } = useNotificationPermission();
  const { openSheetIfNoneIsOpen } = useSheet();
  const { data: log } = useDatabaseQuery({
    key: ['reminderLog'],
    tables: ['doses', 'medications', 'weights'],
    load: loadReminderLog,
  });
  const { mutate: reconcile } = useMutation({
    // One scope serializes the runs, so the last plan wins.
    scope: { id: 'reminders' },
    mutationFn: (currentLog: ReminderLog | null) =>
      reconcileReminders(services, currentLog, preferences, t),
    onError: logError,
  });
  const hasMedication = !!log;

  useEffect(() => {
    if (log !== undefined && permission) reconcile(log);
  }, [reconcile, log, permission, preferences, t]);
  useOnResume(() => {
    if (log !== undefined) reconcile(log);
  });

  useEffect(() => {
    if (!hasMedication) return;
    return services.notifications.subscribeToTaps((kind) =>
      openSheetIfNoneIsOpen(kind === 'weighIn' ? <WeightSheet /> : <DoseSheet />),
    );
  }, [services, hasMedication, openSheetIfNoneIsOpen]);

  return null;
}
