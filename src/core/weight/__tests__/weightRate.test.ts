import fc from 'fast-check';

import { TEST_TODAY } from '@dev/testing/builders';
import { buildDailyWeights } from '@dev/testing/weightBuilders';

import { calculateWeightRate } from '../weightRate';

test('the rate of a linear change is its slope, whichever days are missing', () => {
  const presenceArbitrary = fc.array(fc.boolean(), { minLength: 6, maxLength: 33 });
  fc.assert(
    fc.property(fc.integer({ min: -200, max: 200 }), presenceArbitrary, (gramsPerDay, presence) => {
      const weightsKg = [true, ...presence, true].map((isPresent, index) =>
        isPresent ? 100 + (index * gramsPerDay) / 1000 : null,
      );
      const rate = calculateWeightRate(buildDailyWeights(weightsKg), TEST_TODAY);
      expect(rate?.kgPerWeek).toBeCloseTo((7 * gramsPerDay) / 1000);
    }),
  );
});

test('there is no rate from less than a week', () => {
  expect(
    calculateWeightRate(buildDailyWeights([92, 91, 91, 91, 90, 90, 90]), TEST_TODAY),
  ).toBeNull();
});

test('weigh-ins older than 35 days are ignored', () => {
  const days = buildDailyWeights([120, ...Array(35).fill(90)]);
  expect(calculateWeightRate(days, TEST_TODAY)).toEqual({ kgPerWeek: 0, spanDayCount: 34 });
});
