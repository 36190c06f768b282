import { openNodeDatabase } from '@dev/node/openNodeDatabase';
import { buildBackup } from '@dev/testing/backupBuilders';
import { buildWeight, createTestId, TEST_TODAY } from '@dev/testing/builders';
import { getImportPlan } from '@dev/testing/importText';

import type { Database } from '../../database';
import { getBackupData, getLogCounts, replaceAllRecords } from '../backupRepository';
import { addImportedEntries, undoImport, type ImportReceipt } from '../importRepository';
import { getCurrentMedication, listMedications } from '../medicationRepository';
import { getProfile, updateCalorieGoal } from '../profileRepository';

const SHOTSY_CSV = `Date,Shot,Weight (kg)
2026-05-01,Ozempic 0.5 mg,99
2026-09-20,Zepbound 7.5 mg,95.5`;

let database: Database;
const onStatement = jest.fn();

function importFile(text: string): Promise<ImportReceipt> {
  return addImportedEntries(database, getImportPlan(text), createTestId, TEST_TODAY);
}

beforeEach(async () => {
  onStatement.mockReset();
  database = await openNodeDatabase({ onStatement });
  const weights = [buildWeight({ localDate: '2026-06-01', weightKg: 97.52 })];
  await replaceAllRecords(database, buildBackup({ weights }));
  await updateCalorieGoal(database, TEST_TODAY);
});

it('adds nothing the second time', async () => {
  await importFile(SHOTSY_CSV);
  const expected = await getBackupData(database);
  await importFile(SHOTSY_CSV);
  expect(await getLogCounts(database)).toMatchObject({ doses: 2, weights: 3 });
  expect(await getBackupData(database)).toEqual(expected);
});

it('adds nothing the second time in another time zone', async () => {
  const text = 'Date,Weight (kg)\n2026-05-02T02:00:00Z,99\n2026-05-05,98';
  await importFile(text);
  setTimeZone('America/Los_Angeles');
  expect((await importFile(text)).entryIds).toEqual([]);
});

it('leaves out a weigh-in that the user also typed', async () => {
  expect((await importFile('Date,Weight (lb)\n2026-06-01 06:00,215')).entryIds).toEqual([]);
});

it('files the doses of another product under an earlier medication', async () => {
  await importFile(SHOTSY_CSV);
  expect(await listMedications(database)).toMatchObject([
    { brand: 'Ozempic', isCurrent: false, startedAt: '2026-05-01' },
    { brand: 'Zepbound', isCurrent: true, startedAt: '2026-09-20' },
  ]);
});

it('updates the current dose', async () => {
  await importFile(SHOTSY_CSV);
  expect((await getCurrentMedication(database))?.currentDoseMg).toBe(7.5);
});

it('recomputes the calorie goal', async () => {
  const previousGoal = (await getProfile(database))!.calorieGoal;
  await importFile(SHOTSY_CSV);
  expect((await getProfile(database))!.calorieGoal).toBeLessThan(previousGoal);
});

it('changes nothing when a write fails', async () => {
  const expected = await getBackupData(database);
  onStatement.mockImplementation((statement: string) => {
    if (statement.startsWith('insert into "weights"')) throw new Error('injected failure');
  });
  await expect(importFile(SHOTSY_CSV)).rejects.toThrow();
  expect(await getBackupData(database)).toEqual(expected);
});

it('can be undone', async () => {
  const expected = await getBackupData(database);
  await undoImport(database, await importFile(SHOTSY_CSV), TEST_TODAY);
  expect(await getBackupData(database)).toEqual(expected);
});
