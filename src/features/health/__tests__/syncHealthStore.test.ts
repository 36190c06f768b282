import type { WeightEntry } from '@/core/entities';
import { ALL_DATES, MS_PER_HOUR } from '@/core/localDate';
import { calculateCalorieGoal } from '@/core/profile/targets';
import type { ObservableDatabase } from '@/db/database';
import {
  deleteAllRecords,
  getBackupData,
  replaceAllRecords,
} from '@/db/repositories/backupRepository';
import { getProfile } from '@/db/repositories/profileRepository';
import { deleteWeight, listWeights, saveWeight } from '@/db/repositories/weightRepository';
import { profiles } from '@/db/schema';
import { createFakeHealthStore, type FakeHealthStore } from '@dev/fakes/createFakeHealthStore';
import { createMemoryStorage } from '@dev/fakes/createMemoryStorage';
import { openNodeDatabase } from '@dev/node/openNodeDatabase';
import {
  buildProfile,
  buildWeight,
  createTestId,
  TEST_NOW,
  TEST_TODAY,
} from '@dev/testing/builders';
import { buildHealthRecord } from '@dev/testing/weightBuilders';

import { syncHealthStore, type SyncResult } from '../syncHealthStore';

const NOW = new Date(TEST_NOW);
const PROFILE = buildProfile({ healthSyncIn: true, healthSyncOut: true });
const RECORD = buildHealthRecord({ externalId: 'scale', weightKg: 88 });
const LATER_RECORD = buildHealthRecord({ externalId: 'later', measuredAt: NOW, weightKg: 87 });

let database: ObservableDatabase;
let healthStore: FakeHealthStore;
let runSync: () => Promise<SyncResult>;

async function listLoggedKg(): Promise<number[]> {
  return (await listWeights(database, ALL_DATES)).map((entry) => entry.weightKg);
}

function listWrittenKg(): number[] {
  return healthStore.listWrittenWeights().map((weight) => weight.weightKg);
}

async function importRecord(): Promise<WeightEntry> {
  healthStore.saveRecords([RECORD]);
  await runSync();
  return (await listWeights(database, ALL_DATES))[0];
}

async function exportWeighIn(weightKg: number): Promise<WeightEntry> {
  const entry = buildWeight({ weightKg });
  await saveWeight(database, entry, TEST_TODAY);
  await runSync();
  return entry;
}

beforeEach(async () => {
  database = await openNodeDatabase();
  healthStore = createFakeHealthStore();
  await database.insert(profiles).values(PROFILE);
  const keyValueStorage = createMemoryStorage();
  const clock = { getNow: () => NOW };
  runSync = () =>
    syncHealthStore({ database, healthStore, keyValueStorage, clock, createId: createTestId });
});

describe('reading', () => {
  test('regression 23: all 1,200 weigh-ins of two years are imported', async () => {
    healthStore.saveRecords(
      Array.from({ length: 1200 }, (_, index) =>
        buildHealthRecord({ measuredAt: new Date(NOW.getTime() - index * 14.6 * MS_PER_HOUR) }),
      ),
    );
    expect((await runSync()).addedCount).toBe(1200);
    expect(await listLoggedKg()).toHaveLength(1200);
  });

  test('older weigh-ins arrive once the history permission is granted', async () => {
    healthStore.saveRecords([
      buildHealthRecord({ measuredAt: new Date('2026-05-01'), weightKg: 99 }),
    ]);
    healthStore.control.setMode('history_refused');
    await importRecord();
    healthStore.control.setMode('granted');
    await runSync();
    expect(await listLoggedKg()).toEqual([99, 88]);
  });

  test('an import recomputes the calorie goal', async () => {
    await importRecord();
    expect((await getProfile(database))?.calorieGoal).toBe(
      calculateCalorieGoal(PROFILE, 88, TEST_TODAY),
    );
  });

  test('a later sync reads only the changes', async () => {
    await importRecord();
    const readHistory = jest.spyOn(healthStore, 'readHistory');
    healthStore.saveRecords([LATER_RECORD]);
    expect((await runSync()).addedCount).toBe(1);
    expect(readHistory).not.toHaveBeenCalled();
  });

  test('an edit in the store changes the weigh-in', async () => {
    await importRecord();
    healthStore.saveRecords([{ ...RECORD, weightKg: 86 }]);
    await runSync();
    expect(await listLoggedKg()).toEqual([86]);
  });

  test('a deletion in the store deletes the weigh-in', async () => {
    await importRecord();
    healthStore.deleteRecord(RECORD.externalId);
    await runSync();
    expect(await listLoggedKg()).toEqual([]);
  });

  test('a weigh-in that the user deleted is not imported again', async () => {
    await deleteWeight(database, (await importRecord()).id, TEST_TODAY);
    await runSync();
    expect(await listLoggedKg()).toEqual([]);
  });

  test('the correction of an imported weigh-in survives a read of the history', async () => {
    await saveWeight(database, { ...(await importRecord()), weightKg: 86 }, TEST_TODAY);
    jest.spyOn(healthStore, 'readChanges').mockResolvedValueOnce(null);
    await runSync();
    expect(await listLoggedKg()).toEqual([86]);
  });

  test('an expired cursor loses and duplicates nothing', async () => {
    await importRecord();
    healthStore.saveRecords([LATER_RECORD]);
    healthStore.expireCursors();
    await runSync();
    expect(await listLoggedKg()).toEqual([88, 87]);
  });

  test('a measurement that another phone imported under another id is not duplicated', async () => {
    const date = RECORD.measuredAt.toISOString();
    const entry = buildWeight({
      date,
      weightKg: 88.0001,
      source: 'health',
      externalId: 'old-phone',
    });
    await saveWeight(database, entry, TEST_TODAY);
    expect(await importRecord()).toEqual(entry);
  });
});

describe('writing', () => {
  test('regression 22: repeated syncs leave 2 local and 2 remote records', async () => {
    await exportWeighIn(90);
    await exportWeighIn(89);
    await runSync();
    expect([await listLoggedKg(), listWrittenKg()]).toEqual([
      [90, 89],
      [90, 89],
    ]);
  });

  test('an imported weigh-in is not written back', async () => {
    await importRecord();
    expect(listWrittenKg()).toEqual([]);
  });

  test('an edit replaces the record, also within the same millisecond', async () => {
    await saveWeight(database, { ...(await exportWeighIn(90)), weightKg: 89 }, TEST_TODAY);
    await runSync();
    expect(listWrittenKg()).toEqual([89]);
  });

  test('deleting a weigh-in deletes its record', async () => {
    await deleteWeight(database, (await exportWeighIn(90)).id, TEST_TODAY);
    await runSync();
    expect(listWrittenKg()).toEqual([]);
  });

  test('a write that failed is repeated by the next sync', async () => {
    jest.spyOn(healthStore, 'writeWeights').mockRejectedValueOnce(new Error('busy'));
    await expect(exportWeighIn(90)).rejects.toThrow('busy');
    await runSync();
    expect(listWrittenKg()).toEqual([90]);
  });

  test('revoked write access turns off only writing', async () => {
    healthStore.control.setMode('write_refused');
    expect((await runSync()).refusedDirections).toEqual(['write']);
    expect(await getProfile(database)).toMatchObject({ healthSyncIn: true, healthSyncOut: false });
  });
});

describe('after the log is replaced', () => {
  test('a restore deletes nothing from the store', async () => {
    const backup = await getBackupData(database);
    await exportWeighIn(90);
    await replaceAllRecords(database, backup);
    await runSync();
    expect(listWrittenKg()).toEqual([90]);
  });

  test('a restore during a write deletes nothing from the store', async () => {
    const backup = await getBackupData(database);
    const { writeWeights } = healthStore;
    jest.spyOn(healthStore, 'writeWeights').mockImplementationOnce(async (weights, version) => {
      await writeWeights(weights, version);
      await replaceAllRecords(database, backup);
    });
    await exportWeighIn(90);
    expect(listWrittenKg()).toEqual([90]);
  });

  test('a restore gets back the weigh-ins imported since the backup', async () => {
    await importRecord();
    const backup = await getBackupData(database);
    healthStore.saveRecords([LATER_RECORD]);
    await runSync();
    await replaceAllRecords(database, backup);
    await runSync();
    expect(await listLoggedKg()).toEqual([88, 87]);
  });

  test('"delete all data" deletes nothing from the store, and a new log imports again', async () => {
    await importRecord();
    await exportWeighIn(90);
    await deleteAllRecords(database);
    await database.insert(profiles).values(PROFILE);
    await runSync();
    expect([await listLoggedKg(), listWrittenKg()]).toEqual([[88], [90]]);
  });

  test('a read that is in progress during "delete all data" imports nothing', async () => {
    jest.spyOn(healthStore, 'readHistory').mockImplementationOnce(async () => {
      await deleteAllRecords(database);
      return { records: [RECORD], cursor: '0', isLimited: false };
    });
    await runSync();
    expect(await listLoggedKg()).toEqual([]);
  });
});
