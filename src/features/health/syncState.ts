import * as z from 'zod';

import type { KeyValueStorage } from '@/services/storage/storage';

const STORAGE_KEY = 'healthSyncState';

const syncStateSchema = z.object({
  cursor: z.string().nullable(),
  /** The value of `getImportFingerprint` when `cursor` was stored. */
  importFingerprint: z.string().nullable(),
  /** What the last read of the whole history returned. */
  historyStatus: z.enum(['unread', 'empty', 'limited', 'complete']),
  /** The version of the last write. Each write needs a higher one to replace a record. */
  writeVersion: z.int(),
  lastSyncAt: z.iso.datetime().nullable(),
});

/** Belongs to this phone's health store, so it is in neither the database nor a backup. */
export type SyncState = z.infer<typeof syncStateSchema>;

const INITIAL_STATE: SyncState = {
  cursor: null,
  importFingerprint: null,
  historyStatus: 'unread',
  writeVersion: 0,
  lastSyncAt: null,
};

/** A missing or outdated value gives the initial state, which costs one read of the history. */
export async function getSyncState(storage: KeyValueStorage): Promise<SyncState> {
  const storedJson = await storage.getItem(STORAGE_KEY);
  return syncStateSchema.catch(INITIAL_STATE).parse(storedJson && JSON.parse(storedJson));
}

export async function updateSyncState(
  storage: KeyValueStorage,
  changes: Partial<SyncState>,
): Promise<void> {
  const state = { ...(await getSyncState(storage)), ...changes };
  await storage.setItem(STORAGE_KEY, JSON.stringify(state));
}

/** Keeps only `writeVersion`, because the records that it numbers stay in the health store. */
export async function resetSyncState(storage: KeyValueStorage): Promise<void> {
  const { writeVersion } = await getSyncState(storage);
  await updateSyncState(storage, { ...INITIAL_STATE, writeVersion });
}
