import fc from 'fast-check';

import { TEST_TODAY } from '@dev/testing/builders';
import { buildDailyWeights } from '@dev/testing/weightBuilders';

import { calculateTrend, listTrendPoints } from '../weightTrend';

test('the trend is the mean of the 7 calendar days that end on the date', () => {
  const days = buildDailyWeights([120, 92, null, null, 90, null, null, 88]);
  expect(calculateTrend(days, TEST_TODAY)).toBe(90);
});

test('there is no trend without a weigh-in in those 7 days', () => {
  expect(calculateTrend(buildDailyWeights([90], '2027-01-03'), TEST_TODAY)).toBeNull();
});

test('each trend point equals the trend calculated from the whole log', () => {
  const weightArbitrary = fc.option(fc.integer({ min: 30, max: 350 }));
  fc.assert(
    fc.property(fc.array(weightArbitrary, { maxLength: 40, size: 'max' }), (weightsKg) => {
      const days = buildDailyWeights(weightsKg);
      expect(listTrendPoints(days).map((point) => point.trendKg)).toEqual(
        days.map((day) => calculateTrend(days, day.localDate)),
      );
    }),
  );
});
