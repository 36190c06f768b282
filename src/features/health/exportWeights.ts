import type { HealthWeight } from '@/core/health/healthRecord';
import {
  deleteExports,
  listDeletedExports,
  listUnexportedWeights,
  saveExports,
} from '@/db/repositories/healthRepository';
import { getProfile } from '@/db/repositories/profileRepository';

import type { SyncServices } from './syncServices';
import { getSyncState, updateSyncState } from './syncState';

/** The version follows the clock, so it outlasts a reinstall, and rises if the clock is set back. */
async function writeWithNextVersion(
  { healthStore, keyValueStorage, clock }: SyncServices,
  weights: readonly HealthWeight[],
): Promise<void> {
  const state = await getSyncState(keyValueStorage);
  const writeVersion = Math.max(state.writeVersion + 1, clock.getNow().getTime());
  await updateSyncState(keyValueStorage, { writeVersion });
  await healthStore.writeWeights(weights, writeVersion);
}

/** Writes one batch and records it. Resolves to false when the export must stop. */
async function exportChangedBatch(services: SyncServices): Promise<boolean> {
  const { database } = services;
  // During a sync, only a restore or "delete all data" writes to `health_exports`.
  let isLogReplaced = false;
  const unsubscribe = database.subscribeToChanges((tableNames) => {
    isLogReplaced ||= tableNames.has('health_exports');
  });
  try {
    const weights = await listUnexportedWeights(database);
    if (weights.length === 0) return false;
    await writeWithNextVersion(services, weights);
    return await database.transaction(async (transaction) => {
      // Recorded in the new log, `weights` would count as deleted and be removed from the store.
      if (isLogReplaced) return false;
      await saveExports(transaction, weights);
      return (await getProfile(transaction))?.healthSyncOut ?? false;
    });
  } finally {
    unsubscribe();
  }
}

async function exportChangedWeights(services: SyncServices): Promise<void> {
  if (await exportChangedBatch(services)) await exportChangedWeights(services);
}

async function exportDeletions(services: SyncServices): Promise<void> {
  const weights = await listDeletedExports(services.database);
  if (weights.length === 0) return;
  // Health Connect can reject the deletion of a record that the user has already removed there,
  // which would block every later sync. Writing it first guarantees that it exists.
  await writeWithNextVersion(services, weights);
  const weightIds = weights.map((weight) => weight.id);
  await services.healthStore.deleteWeights(weightIds);
  await deleteExports(services.database, weightIds);
  await exportDeletions(services);
}

/** Brings the records that this app wrote in line with the weigh-ins that the user entered. */
export async function exportWeights(services: SyncServices): Promise<void> {
  await exportChangedWeights(services);
  await exportDeletions(services);
}
