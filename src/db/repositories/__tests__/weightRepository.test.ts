import { ALL_DATES, getRangeEndingOn } from '@/core/localDate';
import { calculateCalorieGoal } from '@/core/profile/targets';
import { openNodeDatabase } from '@dev/node/openNodeDatabase';
import { buildProfile, buildWeight, TEST_TODAY } from '@dev/testing/builders';

import type { Database } from '../../database';
import { profiles } from '../../schema';
import { getProfile } from '../profileRepository';
import { listBucketPoints } from '../weightChartRepository';
import { deleteWeight, getLatestWeight, listWeights, saveWeight } from '../weightRepository';

let database: Database;

async function saveWeighIn(localDate: string, weightKg: number): Promise<string> {
  const entry = buildWeight({ localDate, weightKg });
  await saveWeight(database, entry, TEST_TODAY);
  return entry.id;
}

async function expectCalorieGoalFor(weightKg: number): Promise<void> {
  expect((await getProfile(database))?.calorieGoal).toBe(
    calculateCalorieGoal(buildProfile(), weightKg, TEST_TODAY),
  );
}

beforeEach(async () => {
  database = await openNodeDatabase();
  await database.insert(profiles).values(buildProfile());
});

test('a new weigh-in recomputes the calorie goal', async () => {
  await saveWeighIn(TEST_TODAY, 87);
  await expectCalorieGoalFor(87);
});

test('a backdated weigh-in leaves the calorie goal with the newest', async () => {
  await saveWeighIn(TEST_TODAY, 87);
  await saveWeighIn('2027-01-01', 95);
  await expectCalorieGoalFor(87);
});

test('deleting the newest weigh-in returns the calorie goal to the one before', async () => {
  await saveWeighIn('2027-01-01', 95);
  await deleteWeight(database, await saveWeighIn(TEST_TODAY, 87), TEST_TODAY);
  await expectCalorieGoalFor(95);
});

test('of two weigh-ins at one instant, the later insertion is the latest', async () => {
  await saveWeighIn(TEST_TODAY, 87);
  await saveWeighIn(TEST_TODAY, 88);
  expect((await getLatestWeight(database))?.weightKg).toBe(88);
});

test('a weight outside the limits is rejected and not stored', async () => {
  await expect(saveWeighIn(TEST_TODAY, 29)).rejects.toThrow('weightKg');
  expect(await listWeights(database, ALL_DATES)).toEqual([]);
});

test('a bucket is the mean of its daily weights, not of its weigh-ins', async () => {
  await saveWeighIn('2027-01-03', 100);
  await saveWeighIn('2027-01-04', 90);
  await saveWeighIn(TEST_TODAY, 87);
  await saveWeighIn(TEST_TODAY, 89);
  expect(await listBucketPoints(database, getRangeEndingOn(TEST_TODAY, 14), 7)).toEqual([
    { startDate: '2027-01-03', localDate: '2027-01-03', weightKg: null, trendKg: 100 },
    { startDate: '2027-01-04', localDate: TEST_TODAY, weightKg: null, trendKg: 89 },
  ]);
});
