import fc from 'fast-check';

import { TEST_TODAY } from '@dev/testing/builders';

import { getRangeEndingOn, isInRange } from '../../localDate';
import { buildDateAxis, buildWeightAxis, findNearestIndex, getWeightFraction } from '../chartAxes';

const weightsArbitrary = fc.array(fc.double({ min: 30, max: 772, noNaN: true }), { minLength: 1 });

test('every weight lies strictly inside the weight axis', () => {
  fc.assert(
    fc.property(weightsArbitrary, (weights) => {
      const axis = buildWeightAxis(weights);
      const fractions = weights.map((weight) => getWeightFraction(weight, axis));
      expect(fractions.filter((fraction) => !(fraction > 0 && fraction < 1))).toEqual([]);
    }),
  );
});

test('the weight axis has two to four ticks', () => {
  fc.assert(
    fc.property(weightsArbitrary, (weights) => {
      expect([2, 3, 4]).toContain(buildWeightAxis(weights).ticks.length);
    }),
  );
});

test('the date axis has one to four ticks, all in the range', () => {
  fc.assert(
    fc.property(fc.integer({ min: 7, max: 15_000 }), (dayCount) => {
      const range = getRangeEndingOn(TEST_TODAY, dayCount);
      const { ticks } = buildDateAxis(range);
      expect([1, 2, 3, 4]).toContain(ticks.length);
      expect(ticks.filter((tick) => !isInRange(tick, range))).toEqual([]);
    }),
  );
});

test.each([
  [30, { unit: 'day', ticks: ['2026-12-17', '2026-12-25', '2027-01-02', '2027-01-10'] }],
  [91, { unit: 'month', ticks: ['2026-11-01', '2026-12-01', '2027-01-01'] }],
  [7305, { unit: 'year', ticks: ['2010-01-01', '2015-01-01', '2020-01-01', '2025-01-01'] }],
])('the date axis of %d days', (dayCount, expectedAxis) => {
  expect(buildDateAxis(getRangeEndingOn(TEST_TODAY, dayCount))).toEqual(expectedAxis);
});

test('a touch selects the nearest point', () => {
  expect(findNearestIndex([0, 0.2, 0.9], 0.6)).toBe(2);
});
