import fc from 'fast-check';

import { mergeEntitlement } from '../mergeEntitlement';

const EARLIER = { isPro: true, freeScansUsed: 0, checkedAt: '2027-01-01T08:00:00.000Z' };
const LATER = { isPro: false, freeScansUsed: 0, checkedAt: '2027-01-09T08:00:00.000Z' };

test('an older cache does not undo an expiry', () => {
  expect(mergeEntitlement(LATER, EARLIER)).toEqual(LATER);
});

test('a database that was never checked takes the cached answer', () => {
  expect(mergeEntitlement({ ...LATER, checkedAt: null }, EARLIER)).toEqual(EARLIER);
});

test('the scan count never decreases', () => {
  fc.assert(
    fc.property(fc.nat(5), fc.nat(5), (storedCount, cachedCount) => {
      const { freeScansUsed } = mergeEntitlement(
        { ...LATER, freeScansUsed: storedCount },
        { ...EARLIER, freeScansUsed: cachedCount },
      );
      expect(freeScansUsed).toBeGreaterThanOrEqual(storedCount);
      expect(freeScansUsed).toBeGreaterThanOrEqual(cachedCount);
    }),
  );
});
