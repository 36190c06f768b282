import { calculateSum } from '../numbers';
import { normalizeDigits } from '../parseNumber';

export const SYMBOLOGIES = ['ean13', 'ean8', 'upc_a', 'upc_e'] as const;

export type Symbology = (typeof SYMBOLOGIES)[number];

export interface Barcode {
  /** The product's key: 8 digits for EAN-8, 14 for a case code, otherwise 13. */
  code: string;
  /** The 8 digits printed under a UPC-E symbol, whose expansion is `code`. */
  upcECode: string | null;
}

const GTIN_PATTERN = /^(\d{8}|\d{12,14})$/;
const UPC_E_PATTERN = /^[01]\d{7}$/;

/** Returns the GS1 modulo-10 check digit of `payload`, a code without its last digit. */
export function calculateCheckDigit(payload: string): string {
  const products = [...payload]
    .reverse()
    .map((digit, index) => Number(digit) * (index % 2 === 0 ? 3 : 1));
  return String((10 - (calculateSum(products) % 10)) % 10);
}

function hasValidCheckDigit(digits: string): boolean {
  return digits.endsWith(calculateCheckDigit(digits.slice(0, -1)));
}

/** Returns the UPC-A form. The seventh digit selects where zeros were suppressed. */
function expandUpcE(digits: string): string {
  const selector = digits[6];
  const checkDigit = digits[7];
  if (selector <= '2')
    return `${digits.slice(0, 3)}${selector}0000${digits.slice(3, 6)}${checkDigit}`;
  if (selector === '3') return `${digits.slice(0, 4)}00000${digits.slice(4, 6)}${checkDigit}`;
  if (selector === '4') return `${digits.slice(0, 5)}00000${digits[5]}${checkDigit}`;
  return `${digits.slice(0, 6)}0000${selector}${checkDigit}`;
}

/** Pads as Open Food Facts does, so that UPC-A, EAN-13 and GTIN-14 forms give one key. */
function padCode(digits: string): string {
  const significantDigits = digits.replace(/^0+/, '');
  return significantDigits.padStart(significantDigits.length <= 8 ? 8 : 13, '0');
}

function isUpcE(digits: string, symbology?: Symbology): boolean {
  if (!UPC_E_PATTERN.test(digits) || !hasValidCheckDigit(expandUpcE(digits))) return false;
  if (symbology) return symbology === 'upc_e';
  // Typed digits can be valid in both symbologies. EAN-8 reserves the prefix 0 for in-store codes.
  return digits.startsWith('0') || !hasValidCheckDigit(digits);
}

/**
 * Returns null unless `text` is a product code with a valid check digit.
 * Omit `symbology` for a typed code.
 */
export function normalizeBarcode(text: string, symbology?: Symbology): Barcode | null {
  const digits = normalizeDigits(text).replace(/[\s-]/g, '');
  if (isUpcE(digits, symbology)) return { code: padCode(expandUpcE(digits)), upcECode: digits };
  if (!GTIN_PATTERN.test(digits) || !hasValidCheckDigit(digits)) return null;
  return { code: padCode(digits), upcECode: null };
}
