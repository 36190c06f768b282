import fastCheck from 'fast-check';

import { buildProfile, TEST_TODAY } from '@dev/testing/builders';

import { calculateCalorieGoal, calculateProteinTarget } from '../targets';

test.each([
  // (900 + 1050 - 210 - 161) * 1.375 - 500
  [{ sex: 'f', activity: 'light', program: 'moderate' }, 1671],
  // (900 + 1050 - 210 + 5) * 1.725 - 250
  [{ sex: 'm', activity: 'active', program: 'gentle' }, 2760],
  // (900 + 1050 - 210 + 5) * 1.55 - 750
  [{ sex: 'm', activity: 'moderate', program: 'aggressive' }, 1955],
])('the calorie goal of %o at 90 kg is %i', (overrides, expected) => {
  expect(calculateCalorieGoal(buildProfile(overrides), 90, TEST_TODAY)).toBe(expected);
});

test.each([
  ['f', 1200],
  ['m', 1500],
])('the calorie goal for sex %s is never under %i', (sex, floor) => {
  const profile = buildProfile({ sex, activity: 'sedentary', program: 'aggressive' });
  fastCheck.assert(
    fastCheck.property(fastCheck.integer({ min: 30, max: 350 }), (weightKg) => {
      expect(calculateCalorieGoal(profile, weightKg, TEST_TODAY)).toBeGreaterThanOrEqual(floor);
    }),
  );
});

test.each([
  [70, 85],
  [68, 80],
  [68.75, 85],
])('the protein target for a goal of %d kg is %i g', (goalWeightKg, expected) => {
  expect(calculateProteinTarget(goalWeightKg)).toBe(expected);
});
