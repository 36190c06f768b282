import fc from 'fast-check';

import { calculateMealTotals, calculateServingNutrition, sumNutrition } from '../nutrition';

test('totals have no floating-point error', () => {
  const items = [0.1, 0.2].map((proteinG) => ({ kcal: 50, proteinG }));
  expect(sumNutrition(items)).toEqual({ kcal: 100, proteinG: 0.3 });
});

test('the figures of a serving survive conversion to totals and back', () => {
  const quarterCounts = fc.integer({ min: 1, max: 80 });
  fc.assert(
    fc.property(fc.nat(5000), fc.nat(3000), quarterCounts, (kcal, decigrams, quarterCount) => {
      const serving = { kcalPerServing: kcal, proteinGPerServing: decigrams / 10 };
      const servings = quarterCount / 4;
      const totals = calculateMealTotals(serving, servings);
      expect(calculateServingNutrition(totals, servings)).toEqual(serving);
    }),
  );
});
