import { buildWeight } from '@dev/testing/builders';

import { measureProgress } from '../progress';

const START = buildWeight({ localDate: '2026-10-18', weightKg: 98 });
const END = buildWeight({ localDate: '2027-01-10', weightKg: 88 });

test('measures the days and the weight change', () => {
  expect(measureProgress(START, END)).toEqual({ dayCount: 84, changeKg: -10 });
});

test('does not turn a loss into a gain when the points are swapped', () => {
  expect(measureProgress(END, START)).toEqual(measureProgress(START, END));
});

test('has no weight change when a point has no weight', () => {
  expect(measureProgress({ ...START, weightKg: null }, END).changeKg).toBeNull();
});
