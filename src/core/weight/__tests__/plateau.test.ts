import fc from 'fast-check';

import { TEST_TODAY } from '@dev/testing/builders';
import { buildDailyWeights } from '@dev/testing/weightBuilders';

import { detectPlateau, type Plateau } from '../plateau';

/** Pads both halves to 7 days with days that have no weigh-in. */
function detectInHalves(firstHalf: number[], secondHalf: number[]): Plateau | null {
  const padHalf = (half: number[]): (number | null)[] => [
    ...Array(7 - half.length).fill(null),
    ...half,
  ];
  return detectPlateau(
    buildDailyWeights([...padHalf(firstHalf), ...padHalf(secondHalf)]),
    TEST_TODAY,
  );
}

test('any 14 daily weigh-ins less than 0.1 kg from one weight are a plateau', () => {
  const offsetsArbitrary = fc.array(fc.integer({ min: -99, max: 99 }), {
    minLength: 14,
    maxLength: 14,
  });
  fc.assert(
    fc.property(fc.integer({ min: 31, max: 349 }), offsetsArbitrary, (weightKg, offsetsG) => {
      const days = buildDailyWeights(offsetsG.map((offsetG) => weightKg + offsetG / 1000));
      expect(detectPlateau(days, TEST_TODAY)).not.toBeNull();
    }),
  );
});

test.each([89.8, 90.2])('a change of exactly 0.2 kg, to %d, is not a plateau', (weightKg) => {
  expect(detectInHalves([90, 90, 90], [weightKg, weightKg, weightKg])).toBeNull();
});

test('six weigh-ins with two in one half are enough', () => {
  expect(detectInHalves([90, 90], [89.9, 89.9, 89.9, 89.9])).toMatchObject({
    range: { startDate: '2026-12-28', endDate: TEST_TODAY },
    changeKg: -0.1,
    weighInCount: 6,
  });
});

test('five weigh-ins are not enough', () => {
  expect(detectInHalves([90, 90], [90, 90, 90])).toBeNull();
});

test('one weigh-in in a half is not enough', () => {
  expect(detectInHalves([90], [90, 90, 90, 90, 90, 90])).toBeNull();
});

test('the 14 days end yesterday when today has no weigh-in', () => {
  const days = buildDailyWeights([...Array(14).fill(90), null]);
  expect(detectPlateau(days, TEST_TODAY)?.range).toEqual({
    startDate: '2026-12-27',
    endDate: '2027-01-09',
  });
});
