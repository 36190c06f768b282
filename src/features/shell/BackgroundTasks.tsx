import type { ReactElement } from 'react';

import { FileCleanup } from '@/features/backup/FileCleanup';
import { HealthSync } from '@/features/health/HealthSync';
import { DrugLookupSync } from '@/features/medication/DrugLookupSync';
import { EntitlementSync } from '@/features/pro/EntitlementSync';
import { useOptionalProfile } from '@/features/profile/useProfile';
import { ReminderSync } from '@/features/reminders/ReminderSync';
import { WidgetSync } from '@/features/widget/WidgetSync';

import { LayoutDirectionSync } from './LayoutDirectionSync';

/** Each component reconciles something derived or external with the database, and renders nothing. */
export function BackgroundTasks(): ReactElement {
  const hasProfile = useOptionalProfile() !== null;
  return (
    <>
      <EntitlementSync />
      <FileCleanup />
      <LayoutDirectionSync />
      <ReminderSync />
      <WidgetSync />
      {hasProfile && <DrugLookupSync />}
      {hasProfile && <HealthSync />}
    </>
  );
}
