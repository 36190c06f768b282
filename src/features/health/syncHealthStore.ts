import type { Profile } from '@/core/entities';
import { toLocalDate } from '@/core/localDate';
import { getProfile, updateProfile } from '@/db/repositories/profileRepository';
import type { HealthDirection } from '@/services/healthStore/healthStore';

import { exportWeights } from './exportWeights';
import { importHealthRecords } from './importHealthRecords';
import type { SyncServices } from './syncServices';
import { updateSyncState } from './syncState';

export const HEALTH_DIRECTIONS = ['read', 'write'] as const;
export const PROFILE_FLAGS = {
  read: 'healthSyncIn',
  write: 'healthSyncOut',
} as const satisfies Record<HealthDirection, keyof Profile>;

export interface SyncResult {
  addedCount: number;
  /** The directions that were turned off because access is refused. */
  refusedDirections: HealthDirection[];
}

function disableDirection(
  { database, clock }: SyncServices,
  direction: HealthDirection,
): Promise<void> {
  const changes = { [PROFILE_FLAGS[direction]]: false };
  return updateProfile(database, changes, toLocalDate(clock.getNow()));
}

/** Synchronizes each direction that is turned on. Calls must not overlap. */
export async function syncHealthStore(services: SyncServices): Promise<SyncResult> {
  const { database, healthStore, keyValueStorage, clock } = services;
  const result: SyncResult = { addedCount: 0, refusedDirections: [] };
  const profile = await getProfile(database);
  const directions = HEALTH_DIRECTIONS.filter((direction) => profile?.[PROFILE_FLAGS[direction]]);
  if (directions.length === 0 || (await healthStore.getAvailability()) !== 'available') {
    return result;
  }

  for (const direction of directions) {
    if (!(await healthStore.hasAccess(direction))) {
      await disableDirection(services, direction);
      result.refusedDirections.push(direction);
    } else if (direction === 'read') {
      result.addedCount = await importHealthRecords(services);
    } else {
      await exportWeights(services);
    }
  }
  if (result.refusedDirections.length < directions.length) {
    await updateSyncState(keyValueStorage, { lastSyncAt: clock.getNow().toISOString() });
  }
  return result;
}
