import fc from 'fast-check';

import { createSightingFilter, RESCAN_INTERVAL_MS } from '../createSightingFilter';

test('a code held in view is new only in its first frame', () => {
  fc.assert(
    fc.property(fc.array(fc.nat(RESCAN_INTERVAL_MS - 1), { minLength: 1 }), (intervalsMs) => {
      const isNewSighting = createSightingFilter();
      let timeMs = 0;
      const results = intervalsMs.map((intervalMs) => isNewSighting('1', (timeMs += intervalMs)));
      expect(results.lastIndexOf(true)).toBe(0);
    }),
  );
});

test('a code is new again after it was out of view', () => {
  const isNewSighting = createSightingFilter();
  isNewSighting('1', 0);
  expect(isNewSighting('1', RESCAN_INTERVAL_MS)).toBe(true);
});

test('two codes in view are each new once', () => {
  const isNewSighting = createSightingFilter();
  expect(['1', '2', '1', '2'].map((code) => isNewSighting(code, 0))).toEqual([
    true,
    true,
    false,
    false,
  ]);
});
