import { countRemainingScans, hasProAccess, PRO_FEATURES } from '../proFeatures';

test.each(PRO_FEATURES)('%s needs Pro', (feature) => {
  expect(hasProAccess(feature, { isPro: false })).toBe(false);
  expect(hasProAccess(feature, { isPro: true })).toBe(true);
});

test.each([
  [0, 5],
  [4, 1],
  [5, 0],
])('%i used scans leave %i without Pro', (freeScansUsed, expectedCount) => {
  expect(countRemainingScans({ isPro: false, freeScansUsed })).toBe(expectedCount);
});

test('scans are unlimited with Pro', () => {
  expect(countRemainingScans({ isPro: true, freeScansUsed: 5 })).toBeNull();
});
