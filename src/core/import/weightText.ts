import { UNITS, type Units } from '../entities';
import { normalizeDigits, parseNumber } from '../parseNumber';
import { UNIT_NAMES } from './headerVocabulary';
import { splitWords } from './splitWords';

export interface WeightReading {
  value: number;
  units: Units | null;
}

const POUNDS_PER_STONE = 14;
const STONES_PATTERN = /^(\d+) ?st(?:ones?)?(?: ?(\d+(?:[.,]\d+)?) ?(?:lbs?)?)?$/i;
const QUANTITY_PATTERN = /^\+?([-\d.,]+(?:e[+-]?\d+)?) ?(\D*)$/i;

/** Returns null when `words` name no unit, or both. */
export function findUnits(words: string[]): Units | null {
  const matches = UNITS.filter((units) => words.some((word) => UNIT_NAMES[units].includes(word)));
  return matches.length === 1 ? matches[0] : null;
}

/** Parses `100,4`, `221.4 lbs` or `15 st 11 lb`. Returns null for any other text. */
export function parseWeightText(text: string): WeightReading | null {
  const normalizedText = normalizeDigits(text);
  const stonesMatch = STONES_PATTERN.exec(normalizedText);
  if (stonesMatch) {
    const pounds = parseNumber(stonesMatch[2] ?? '') ?? 0;
    return { value: Number(stonesMatch[1]) * POUNDS_PER_STONE + pounds, units: 'lb' };
  }
  const [, numberText, unitText] = QUANTITY_PATTERN.exec(normalizedText) ?? [];
  if (numberText === undefined) return null;
  const value = Number(numberText.replace(',', '.'));
  const units = unitText ? findUnits(splitWords(unitText)) : null;
  return Number.isNaN(value) || (unitText && !units) ? null : { value, units };
}
