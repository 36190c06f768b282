import type { ObservableDatabase } from '@/db/database';
import { getEntitlement } from '@/db/repositories/entitlementRepository';
import { symptoms } from '@/db/schema';
import { openNodeDatabase } from '@dev/node/openNodeDatabase';
import { loadSampleLog, type SampleLogName } from '@dev/samples/loadSampleLog';
import { TEST_NOW, TEST_TODAY } from '@dev/testing/builders';

import { loadDoseLevels, refreshInsights } from '../loadInsights';

const NOW = new Date(TEST_NOW);
const PROTEIN_TARGET_G = 85;

async function openSampleDatabase(name: SampleLogName): Promise<ObservableDatabase> {
  const database = await openNodeDatabase();
  await loadSampleLog(database, name, NOW);
  return database;
}

test('the twelve-week log has exactly two patterns, and the stronger one is free', async () => {
  const database = await openSampleDatabase('twelve_weeks');
  expect((await refreshInsights(database, PROTEIN_TARGET_G, NOW)).insights).toMatchObject([
    { kind: 'hydration', symptomType: 'fatigue', unlockedFree: true },
    { kind: 'symptom_dose', symptomType: 'nausea', unlockedFree: false },
  ]);
});

test('a daily pill has no dose week and no pattern of the dose cycle', async () => {
  const database = await openSampleDatabase('daily_pill');
  const { insights, doseWeek } = await refreshInsights(database, PROTEIN_TARGET_G, NOW);
  expect(insights.map(({ kind }) => kind)).toEqual(['hydration']);
  expect(doseWeek).toBeNull();
});

test('storing insights records the free one as firstInsightId', async () => {
  const database = await openSampleDatabase('twelve_weeks');
  await refreshInsights(database, PROTEIN_TARGET_G, NOW);
  expect((await getEntitlement(database)).firstInsightId).toBe('hydration:fatigue');
});

test('storing unchanged insights writes nothing', async () => {
  const database = await openSampleDatabase('twelve_weeks');
  await refreshInsights(database, PROTEIN_TARGET_G, NOW);
  const onChange = jest.fn();
  database.subscribeToChanges(onChange);
  await refreshInsights(database, PROTEIN_TARGET_G, NOW);
  expect(onChange).not.toHaveBeenCalled();
});

test('a commit that fails on a full disk does not hide the insights', async () => {
  jest.spyOn(console, 'warn').mockImplementation();
  const onStatement = jest.fn();
  const database = await openNodeDatabase({ onStatement });
  await loadSampleLog(database, 'twelve_weeks', NOW);
  onStatement.mockImplementation((statement: string) => {
    if (statement === 'commit') throw new Error('SQLITE_FULL');
  });
  expect((await refreshInsights(database, PROTEIN_TARGET_G, NOW)).insights).toHaveLength(2);
});

test('the stored free insight outlives its evidence', async () => {
  const database = await openSampleDatabase('twelve_weeks');
  await refreshInsights(database, PROTEIN_TARGET_G, NOW);
  await database.delete(symptoms);
  expect((await refreshInsights(database, PROTEIN_TARGET_G, NOW)).insights).toMatchObject([
    { kind: 'hydration', isSupported: false },
  ]);
});

test('dose levels cover the whole history', async () => {
  const database = await openSampleDatabase('twelve_weeks');
  const { levels, latestLevelKey } = await loadDoseLevels(database, TEST_TODAY);
  expect(levels.map(({ doseMg, dayCount }) => [doseMg, dayCount])).toEqual([
    [2.5, 28],
    [5, 28],
    [7.5, 28],
  ]);
  expect(latestLevelKey).toBe(levels[2].key);
});
