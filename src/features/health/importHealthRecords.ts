import type { WeightEntry } from '@/core/entities';
import { toWeightEntry, type HealthRecord } from '@/core/health/healthRecord';
import { toLocalDate } from '@/core/localDate';
import {
  deleteImportedWeights,
  getImportFingerprint,
  insertImportedWeights,
  updateImportedWeights,
} from '@/db/repositories/healthRepository';
import { getProfile, updateCalorieGoal } from '@/db/repositories/profileRepository';
import type { HealthHistory } from '@/services/healthStore/healthStore';

import type { SyncServices } from './syncServices';
import { getSyncState, updateSyncState, type SyncState } from './syncState';

function getHistoryStatus({ records, isLimited }: HealthHistory): SyncState['historyStatus'] {
  if (records.length === 0) return 'empty';
  return isLimited ? 'limited' : 'complete';
}

/** Applies the store's changes to the log. Returns the number of weigh-ins that were added. */
export async function importHealthRecords(services: SyncServices): Promise<number> {
  const { database, healthStore, keyValueStorage, clock, createId } = services;
  const state = await getSyncState(keyValueStorage);
  const initialFingerprint = await getImportFingerprint(database);
  const changes = state.cursor === null ? null : await healthStore.readChanges(state.cursor);
  // The changes are not enough after a restore, or while the user may yet allow more access.
  const areChangesSufficient =
    changes !== null &&
    state.historyStatus === 'complete' &&
    state.importFingerprint === initialFingerprint;
  const history = areChangesSufficient ? null : await healthStore.readHistory(clock.getNow());

  const now = clock.getNow();
  const toEntries = (records: HealthRecord[] = []): WeightEntry[] =>
    records.flatMap((record) => toWeightEntry(record, createId(), now) ?? []);
  const changedEntries = toEntries(changes?.records);
  const historyEntries = toEntries(history?.records);

  const result = await database.transaction(async (transaction) => {
    const isLogUnchanged =
      (await getProfile(transaction))?.healthSyncIn &&
      (await getImportFingerprint(transaction)) === initialFingerprint;
    // The log was replaced during the read. The cursor stays, and the next sync starts again.
    if (!isLogUnchanged) return null;

    await deleteImportedWeights(transaction, changes?.deletedIds ?? []);
    await updateImportedWeights(transaction, changedEntries);
    const addedCount =
      (await insertImportedWeights(transaction, changedEntries)) +
      (await insertImportedWeights(transaction, historyEntries));
    await updateCalorieGoal(transaction, toLocalDate(now));
    return { addedCount, importFingerprint: await getImportFingerprint(transaction) };
  });
  if (!result) return 0;

  await updateSyncState(keyValueStorage, {
    cursor: (changes ?? history)?.cursor,
    importFingerprint: result.importFingerprint,
    historyStatus: history ? getHistoryStatus(history) : state.historyStatus,
  });
  return result.addedCount;
}
