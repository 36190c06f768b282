import fc from 'fast-check';

import { UNITS, weightEntrySchema } from '../../entities';
import { getInputRange, toInputValue, toStoredKg } from '../weightInput';

test('regression 2: any weight typed in pounds is shown again as typed', () => {
  fc.assert(
    fc.property(fc.integer({ min: 662, max: 7716 }), (tenths) => {
      expect(toInputValue(toStoredKg(tenths / 10, 'lb'), 'lb')).toBe(tenths / 10);
    }),
  );
});

test('regression 2: an unchanged field keeps the stored weight exactly', () => {
  const weightArbitrary = fc.double({ min: 30, max: 350, noNaN: true });
  fc.assert(
    fc.property(weightArbitrary, fc.constantFrom(...UNITS), (storedKg, units) => {
      expect(toStoredKg(toInputValue(storedKg, units), units, storedKg)).toBe(storedKg);
    }),
  );
});

test.each(UNITS)('both ends of the range in %s are valid weights', (units) => {
  for (const limit of Object.values(getInputRange(units))) {
    expect(weightEntrySchema.shape.weightKg.safeParse(toStoredKg(limit, units)).success).toBe(true);
  }
});
