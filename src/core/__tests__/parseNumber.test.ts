import fastCheck from 'fast-check';

import { parseNumber } from '../parseNumber';

test.each([
  ['93,5', 93.5],
  ['0,25', 0.25],
  ['1,7', 1.7],
])('regression 1: reads the decimal comma in %s', (text, expected) => {
  expect(parseNumber(text)).toBe(expected);
});

test.each(['1,000', '1.000', '1 000', '1\u202f000'])(
  'regression 3: reads %s in a grouped field as 1000',
  (text) => {
    expect(parseNumber(text, { allowsGrouping: true })).toBe(1000);
  },
);

test.each([
  ['1,5', 1.5],
  ['0,125', 0.125],
  ['1.050,5', 1050.5],
])('keeps the fraction of %s in a grouped field', (text, expected) => {
  expect(parseNumber(text, { allowsGrouping: true })).toBe(expected);
});

test('reads three decimals in an ungrouped field', () => {
  expect(parseNumber('1,125')).toBe(1.125);
});

test.each(['٩٣٫٥', '९३.५', '๙๓.๕', '９３．５'])('reads the localized digits %s', (text) => {
  expect(parseNumber(text)).toBe(93.5);
});

test.each(['', ' ', 'abc', '1.2.3', '1e3', '12 kg', '.', 'Infinity'])('rejects "%s"', (text) => {
  expect(parseNumber(text)).toBeNull();
});

test('reads any two-decimal number with either separator', () => {
  fastCheck.assert(
    fastCheck.property(
      fastCheck.nat(1_000_000),
      fastCheck.constantFrom('.', ','),
      (hundredths, separator) => {
        const text = (hundredths / 100).toFixed(2).replace('.', separator);
        expect(parseNumber(text)).toBe(hundredths / 100);
      },
    ),
  );
});
