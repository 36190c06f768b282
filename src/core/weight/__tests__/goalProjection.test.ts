import { TEST_TODAY } from '@dev/testing/builders';

import { projectGoal, type WeightProgress } from '../goalProjection';

const GOAL = { goalWeightKg: 70, heightCm: 168 };
const PROGRESS: WeightProgress = {
  trendKg: 80,
  rate: { kgPerWeek: -0.5, spanDayCount: 28 },
  isPlateau: false,
};

test('10 kg at 0.5 kg a week takes 20 weeks', () => {
  expect(projectGoal(GOAL, PROGRESS, TEST_TODAY)).toEqual({
    status: 'projected',
    goalDate: '2027-05-30',
  });
});

test.each<[string, string, Partial<WeightProgress>]>([
  ['27 days of weigh-ins', 'not_enough_data', { rate: { kgPerWeek: -0.5, spanDayCount: 27 } }],
  ['no rate', 'not_enough_data', { rate: null }],
  ['a rising trend', 'not_falling', { rate: { kgPerWeek: 0.1, spanDayCount: 28 } }],
  ['a plateau after a loss', 'not_falling', { isPlateau: true }],
  ['a date over 2 years away', 'too_distant', { rate: { kgPerWeek: -0.09, spanDayCount: 28 } }],
  ['a trend at the goal', 'reached', { trendKg: 70 }],
])('%s gives the status %s', (_, status, changes) => {
  expect(projectGoal(GOAL, { ...PROGRESS, ...changes }, TEST_TODAY)).toEqual({ status });
});

test.each([
  [73.9, 'goal_too_low'],
  [74, 'projected'],
])('at 200 cm, where BMI 18.5 is 74 kg, a goal of %d kg gives %s', (goalWeightKg, status) => {
  expect(projectGoal({ goalWeightKg, heightCm: 200 }, PROGRESS, TEST_TODAY).status).toBe(status);
});
