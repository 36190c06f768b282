import { addDays } from '@/core/localDate';
import type { Database } from '@/db/database';
import { insertRows } from '@/db/insertRows';
import { weights } from '@/db/schema';
import { openNodeDatabase } from '@dev/node/openNodeDatabase';
import { loadSampleLog } from '@dev/samples/loadSampleLog';
import { buildWeight, TEST_NOW, TEST_TODAY } from '@dev/testing/builders';

import { loadChartSeries } from '../loadChartSeries';

/** `weightsByDaysAgo` holds pairs of a number of days before today and a weight. */
async function openWeightLog(weightsByDaysAgo: number[][]): Promise<Database> {
  const database = await openNodeDatabase();
  const entries = weightsByDaysAgo.map(([daysAgo, weightKg]) =>
    buildWeight({ localDate: addDays(TEST_TODAY, -daysAgo), weightKg }),
  );
  await insertRows(database, weights, entries);
  return database;
}

test('the first trend value includes the days before the range', async () => {
  const database = await openWeightLog([
    [35, 92],
    [29, 90],
  ]);
  const { points } = await loadChartSeries(database, '1M', TEST_TODAY);
  expect(points).toMatchObject([{ weightKg: 90, trendKg: 91 }]);
});

test('a range without weigh-ins has no points', async () => {
  const series = await loadChartSeries(await openWeightLog([[60, 92]]), '1M', TEST_TODAY);
  expect(series).toMatchObject({ points: [], startTrendKg: null });
});

test('twenty years are downsampled to at most 120 points, and start at the first weigh-in', async () => {
  const database = await openWeightLog(
    Array.from({ length: 7305 }, (_, daysAgo) => [daysAgo, 70 + daysAgo / 100]),
  );
  const { points, startTrendKg } = await loadChartSeries(database, 'all', TEST_TODAY);
  expect(points.length).toBeLessThanOrEqual(120);
  expect(startTrendKg).toBeCloseTo(143.04);
});

test('only the dose levels in the range are included', async () => {
  const database = await openNodeDatabase();
  await loadSampleLog(database, 'twelve_weeks', new Date(TEST_NOW));
  const { dosePeriods } = await loadChartSeries(database, '1M', TEST_TODAY);
  expect(dosePeriods.map((period) => period.doseMg)).toEqual([5, 7.5]);
});
