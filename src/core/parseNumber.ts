/** Code points of the digit zero: Arabic-Indic, Persian, Devanagari, Thai and full-width. */
const ZERO_CODE_POINTS = [0x0660, 0x06f0, 0x0966, 0x0e50, 0xff10];
const DECIMAL_PATTERN = /^-?(\d+[.,]?\d*|[.,]\d+)$/;
/** Captures the integer part with its group separators, the separator, and the fraction digits. */
const GROUPED_PATTERN = /^(-?[1-9]\d{0,2}([., '’])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d+))?$/;

export interface ParseNumberOptions {
  /** Reads "1,050" and "1.050" as 1050. For kcal and mL, which never have three decimals. */
  allowsGrouping?: boolean;
}

/** Converts localized digits, separators, spaces and minus signs to ASCII. */
export function normalizeDigits(text: string): string {
  return text
    .replace(/[\u0660-\uff19]/g, (character) => {
      const codePoint = character.charCodeAt(0);
      const zero = ZERO_CODE_POINTS.find((start) => codePoint >= start && codePoint <= start + 9);
      return zero === undefined ? character : String(codePoint - zero);
    })
    .replace(/[\u066b\uff0e]/g, '.')
    .replace(/[\u060c\u066c\uff0c]/g, ',')
    .replace(/[\u00a0\u202f]/g, ' ')
    .replace(/[\u200e\u200f\u061c]/g, '')
    .replace(/\u2212/g, '-');
}

/** Parses a typed number with a decimal point or comma. Returns null for any other text. */
export function parseNumber(text: string, options: ParseNumberOptions = {}): number | null {
  const normalizedText = normalizeDigits(text).trim();
  const groupedMatch = options.allowsGrouping ? GROUPED_PATTERN.exec(normalizedText) : null;
  if (groupedMatch) {
    const [, integerPart, separator, fractionDigits = '0'] = groupedMatch;
    return Number(`${integerPart.split(separator).join('')}.${fractionDigits}`);
  }
  return DECIMAL_PATTERN.test(normalizedText) ? Number(normalizedText.replace(',', '.')) : null;
}
