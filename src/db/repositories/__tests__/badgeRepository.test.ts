import type { Badge } from '@/core/entities';
import { openNodeDatabase } from '@dev/node/openNodeDatabase';
import { buildWeight, createTestId, TEST_NOW, TEST_TODAY } from '@dev/testing/builders';

import { getLogSummary, listBadges, markBadgesCelebrated, replaceBadges } from '../badgeRepository';
import { saveWeight } from '../weightRepository';

function buildBadge(code: string): Badge {
  return { id: createTestId(), code, earnedAt: TEST_NOW, isCelebrated: false };
}

test('the summary holds the record lows and the latest of the daily mean weights', async () => {
  const database = await openNodeDatabase();
  const entries: [string, number][] = [
    ['2027-01-01', 100],
    ['2027-01-02', 101],
    ['2027-01-03', 94],
    ['2027-01-03', 98],
    ['2027-01-04', 97],
  ];
  for (const [localDate, weightKg] of entries) {
    await saveWeight(database, buildWeight({ localDate, weightKg }), TEST_TODAY);
  }
  expect(await getLogSummary(database, 85)).toMatchObject({
    recordLowWeights: [
      { localDate: '2027-01-01', weightKg: 100 },
      { localDate: '2027-01-03', weightKg: 96 },
    ],
    latestWeightKg: 97,
  });
});

test('a badge that is no longer earned is removed', async () => {
  const database = await openNodeDatabase();
  await replaceBadges(database, [buildBadge('weight_5')]);
  await replaceBadges(database, []);
  expect(await listBadges(database)).toEqual([]);
});

test('a stored badge stays celebrated', async () => {
  const database = await openNodeDatabase();
  await replaceBadges(database, [buildBadge('first_dose')]);
  await markBadgesCelebrated(database);
  await replaceBadges(database, [buildBadge('first_dose')]);
  expect(await listBadges(database)).toMatchObject([{ isCelebrated: true }]);
});

test('unchanged badges cause no write', async () => {
  const database = await openNodeDatabase();
  await replaceBadges(database, [buildBadge('first_dose')]);
  const listener = jest.fn();
  database.subscribeToChanges(listener);
  await replaceBadges(database, [buildBadge('first_dose')]);
  expect(listener).not.toHaveBeenCalled();
});
