import { useEffect } from 'react';

import { useOnResume } from '@/features/data/useOnResume';
import { useProfile } from '@/features/profile/useProfile';
import { useServices } from '@/services/useServices';

import { useStartSync } from './useHealthSync';

/** Syncs at launch, on resume, when a direction is turned on, and when the weigh-ins change. */
export function HealthSync(): null {
  const { database } = useServices();
  const { healthSyncIn, healthSyncOut } = useProfile();
  const startSync = useStartSync();

  useOnResume(() => {
    if (healthSyncIn || healthSyncOut) startSync();
  });
  useEffect(() => {
    if (!healthSyncIn && !healthSyncOut) return;
    startSync();
    return database.subscribeToChanges((tableNames) => {
      if (tableNames.has('weights')) startSync();
    });
  }, [database, healthSyncIn, healthSyncOut, startSync]);
  return null;
}
