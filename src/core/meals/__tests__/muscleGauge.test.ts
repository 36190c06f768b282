import { TEST_TODAY } from '@dev/testing/builders';

import { addDays } from '../../localDate';
import { calculateMuscleGauge, type MuscleGauge } from '../muscleGauge';

/** The keys of `proteinByDaysAgo` are days before today. The target is 100 g. */
function calculateGauge(proteinByDaysAgo: Record<number, number>): MuscleGauge {
  const days = Object.entries(proteinByDaysAgo).map(([daysAgo, proteinG]) => ({
    localDate: addDays(TEST_TODAY, -Number(daysAgo)),
    kcal: 1500,
    proteinG,
  }));
  return calculateMuscleGauge(days, 100, TEST_TODAY);
}

test('fewer than 3 logged days are not enough', () => {
  expect(calculateGauge({ 0: 90, 1: 90 })).toEqual({ status: 'not_enough_data', dayCount: 2 });
});

test('today counts while there are fewer than 3 earlier days', () => {
  expect(calculateGauge({ 0: 30, 1: 90, 2: 90 })).toMatchObject({ percent: 70, dayCount: 3 });
});

test('today does not lower the gauge once there are 3 earlier days', () => {
  expect(calculateGauge({ 0: 10, 1: 90, 4: 90, 7: 90 })).toMatchObject({ percent: 90 });
});

test('a day more than 7 days ago is ignored', () => {
  expect(calculateGauge({ 1: 80, 2: 80, 3: 80, 8: 0 })).toMatchObject({ percent: 80 });
});

test.each([
  [59, 59, 'low'],
  [60, 60, 'fair'],
  [89, 89, 'fair'],
  [89.5, 90, 'good'],
  [140, 100, 'good'],
])('an average of %d g is %i percent and %s', (proteinG, percent, band) => {
  const gauge = calculateGauge({ 1: proteinG, 2: proteinG, 3: proteinG });
  expect(gauge).toMatchObject({ percent, band });
});
