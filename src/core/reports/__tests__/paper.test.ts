import { getDefaultPaperSize } from '../paper';

test.each([
  ['US', 'letter'],
  ['MX', 'letter'],
  ['DE', 'a4'],
  [null, 'a4'],
])('region %s defaults to %s', (regionCode, expectedSize) => {
  expect(getDefaultPaperSize(regionCode)).toBe(expectedSize);
});
