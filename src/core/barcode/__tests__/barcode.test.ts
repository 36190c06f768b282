import fc from 'fast-check';

import { calculateCheckDigit, normalizeBarcode } from '../barcode';

const upcACodes = fc
  .stringMatching(/^[0-9]{11}$/)
  .map((payload) => payload + calculateCheckDigit(payload));

test('regression 14: UPC-A and its EAN-13 form give one 13-digit code', () => {
  expect(normalizeBarcode('042563008123')?.code).toBe('0042563008123');
  expect(normalizeBarcode('0042563008123')?.code).toBe('0042563008123');
});

test.each([
  ['04252614', '0042100005264'],
  ['01234531', '0012300000451'],
  ['01234543', '0012340000053'],
  ['01234565', '0012345000065'],
])('regression 14: UPC-E %s expands to %s', (text, code) => {
  expect(normalizeBarcode(text, 'upc_e')).toEqual({ code, upcECode: text });
});

test('the symbology decides 8 digits that are valid as both UPC-E and EAN-8', () => {
  expect(normalizeBarcode('01234565', 'ean8')).toEqual({ code: '01234565', upcECode: null });
});

test('a typed UPC-E code is expanded', () => {
  expect(normalizeBarcode('04252614')?.code).toBe('0042100005264');
});

test('a typed EAN-8 code keeps its 8 digits', () => {
  expect(normalizeBarcode('96385074')).toEqual({ code: '96385074', upcECode: null });
});

test.each(['0 42563-00812 3', '٠٤٢٥٦٣٠٠٨١٢٣'])('the typed text %s is accepted', (text) => {
  expect(normalizeBarcode(text)?.code).toBe('0042563008123');
});

test.each(['', '12345', '0425630081230425', 'https://example.com/042563008123'])(
  'the text "%s" is rejected',
  (text) => {
    expect(normalizeBarcode(text)).toBeNull();
  },
);

test('leading zeros never change the code', () => {
  fc.assert(
    fc.property(upcACodes, fc.constantFrom('0', '00'), (text, zeros) => {
      expect(normalizeBarcode(zeros + text)).toEqual({
        code: normalizeBarcode(text)?.code,
        upcECode: null,
      });
    }),
  );
});

test('one mistyped digit is always rejected', () => {
  fc.assert(
    fc.property(upcACodes, fc.nat(11), fc.integer({ min: 1, max: 9 }), (text, index, offset) => {
      const digits = [...text];
      digits[index] = String((Number(digits[index]) + offset) % 10);
      expect(normalizeBarcode(digits.join(''))).toBeNull();
    }),
  );
});
