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

async function exportChangedWeights(services: SyncServices): Promise<void> {
  const { database } = services;
  const weights = await listUnexportedWeights(database);
  if (weights.length === 0) return;
  await writeWithNextVersion(services, weights);
  const isStillEnabled = await database.transaction(async (transaction) => {
    const isEnabled = (await getProfile(transaction))?.healthSyncOut ?? false;
    if (isEnabled) await saveExports(transaction, weights);
    return isEnabled;
  });
  if (isStillEnabled) await exportChangedWeights(services);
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
