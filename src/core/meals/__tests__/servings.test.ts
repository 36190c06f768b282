import fc from 'fast-check';

import { LIMITS } from '../../limits';
import { stepServings } from '../servings';

test.each([
  [1, 1, 1.5],
  [1, -1, 0.75],
  [0.75, 1, 1],
  [1.2, -1, 1],
  [1.2, 1, 1.5],
] as const)('%d servings stepped by %i is %d', (servings, direction, expected) => {
  expect(stepServings(servings, direction)).toBe(expected);
});

test('a step never leaves the accepted range', () => {
  const typedValues = fc.double({ min: -100, max: 100, noNaN: true });
  fc.assert(
    fc.property(typedValues, fc.constantFrom(1, -1), (servings, direction) => {
      const result = stepServings(servings, direction);
      expect(result).toBeGreaterThanOrEqual(LIMITS.servings.min);
      expect(result).toBeLessThanOrEqual(LIMITS.servings.max);
    }),
  );
});
