import fc from 'fast-check';

import { buildMeal } from '@dev/testing/builders';

import { calculateProteinPacing, MIN_PROTEIN_PER_MEAL_G } from '../proteinPacing';

test('divides the remainder over the meals that are left', () => {
  expect(calculateProteinPacing([buildMeal({ proteinG: 23 })], 85, 9)).toEqual({
    status: 'meals_left',
    remainingG: 62,
    perMealG: 31,
    slots: ['lunch', 'dinner'],
  });
});

test('suggests at least 25 g a meal', () => {
  const pacing = calculateProteinPacing([buildMeal({ proteinG: 75 })], 85, 9);
  expect(pacing).toMatchObject({ remainingG: 10, perMealG: 25 });
});

test('reports the remainder when no main meal is left', () => {
  const pacing = calculateProteinPacing([buildMeal({ slot: 'dinner', proteinG: 70 })], 85, 19);
  expect(pacing).toEqual({ status: 'no_meals_left', remainingG: 15 });
});

test('a total that rounds to the target meets it', () => {
  expect(calculateProteinPacing([buildMeal({ proteinG: 84.6 })], 85, 9)).toEqual({ status: 'met' });
});

test('following the tip at every remaining meal reaches the target', () => {
  const targets = fc.integer({ min: 35, max: 420 });
  const hours = fc.integer({ min: 0, max: 21 });
  fc.assert(
    fc.property(targets, fc.nat(34), hours, (targetG, proteinG, hour) => {
      const snack = buildMeal({ slot: 'snack', proteinG });
      const pacing = calculateProteinPacing([snack], targetG, hour);
      if (pacing.status !== 'meals_left') throw new Error(`Unexpected status ${pacing.status}`);
      expect(pacing.perMealG).toBeGreaterThanOrEqual(MIN_PROTEIN_PER_MEAL_G);
      expect(proteinG + pacing.perMealG * pacing.slots.length).toBeGreaterThanOrEqual(targetG);
    }),
  );
});
