import type { Units } from '../entities';
import { HEADER_NAMES_BY_LANGUAGE, NON_MEASUREMENT_WORDS } from './headerVocabulary';
import { splitWords } from './splitWords';
import { findUnits } from './weightText';

/** The optional columns. Shotsy and Lose It write their headers in English in every language. */
const ENGLISH_HEADERS = {
  unit: ['unit', 'units', 'weight unit'],
  deleted: ['deleted'],
  shot: ['shot', 'jab'],
  site: ['site'],
  taken: ['taken'],
  shotNotes: ['shot notes', 'jab notes'],
};

export type ColumnName = 'date' | 'time' | 'weight' | keyof typeof ENGLISH_HEADERS;

export interface Columns {
  /** -1 for a column that the table lacks. */
  indexes: Record<ColumnName, number>;
  units: Units | null;
  /** How many of the date and weight headers only contain a known name, as `Weigh-in date` does. */
  partialMatchCount: number;
}

interface Header {
  index: number;
  words: string[];
  /** The words without a unit, joined by spaces. */
  name: string;
}

interface ColumnMatch {
  header: Header;
  isPartial: boolean;
}

/** A longer cell is prose, not a header. */
const MAX_HEADER_LENGTH = 60;

function collectNames(column: 'date' | 'time' | 'weight'): Set<string> {
  const names = Object.values(HEADER_NAMES_BY_LANGUAGE).flatMap((language) =>
    language[column].split('|'),
  );
  return new Set(names.map((name) => splitWords(name).join(' ')));
}

const DATE_NAMES = collectNames('date');
const TIME_NAMES = collectNames('time');
const WEIGHT_NAMES = collectNames('weight');
/** These headers also label a weekday or a day count, so any other date header outranks them. */
const DAY_NAMES = new Set(['day', 'tag', 'dia', 'jour', 'giorno', 'dag', 'paiva']);

function toHeader(cell: string, index: number): Header {
  const words = cell.length > MAX_HEADER_LENGTH ? [] : splitWords(cell);
  const nameWords = words.filter((word) => word !== 'in' && !findUnits([word]));
  return { index, words, name: nameWords.join(' ') };
}

function matchDateColumn(headers: Header[]): ColumnMatch | undefined {
  const isDateName = (name: string): boolean => DATE_NAMES.has(name) && !DAY_NAMES.has(name);
  const exactHeader = headers.find(({ name }) => isDateName(name));
  if (exactHeader) return { header: exactHeader, isPartial: false };
  const header =
    headers.find(({ words }) => words.some(isDateName)) ??
    headers.find(({ name }) => DAY_NAMES.has(name)) ??
    headers.find(({ words }) => words.some((word) => TIME_NAMES.has(word)));
  return header && { header, isPartial: true };
}

function matchWeightColumn(headers: Header[]): ColumnMatch | undefined {
  const exactHeaders = headers.filter(
    ({ name, words }) => WEIGHT_NAMES.has(name) || WEIGHT_NAMES.has(words.join(' ')),
  );
  const exactHeader = exactHeaders.find(({ words }) => findUnits(words)) ?? exactHeaders[0];
  if (exactHeader) return { header: exactHeader, isPartial: false };
  const partialHeaders = headers.filter(
    ({ name, words }) =>
      (words.some((word) => WEIGHT_NAMES.has(word)) || (name === '' && findUnits(words))) &&
      !words.some((word) => NON_MEASUREMENT_WORDS.includes(word)),
  );
  // With two candidates, such as two people's weights, either choice could be wrong.
  return partialHeaders.length === 1 ? { header: partialHeaders[0], isPartial: true } : undefined;
}

export function isDateHeader(cell: string): boolean {
  return DATE_NAMES.has(toHeader(cell, 0).name);
}

/** Returns null unless `cells` name a date column, and a weight or a shot column. */
export function matchColumns(cells: string[]): Columns | null {
  const headers = cells.map(toHeader);
  const date = matchDateColumn(headers);
  if (!date) return null;
  const otherHeaders = headers.filter((header) => header !== date.header);
  const weight = matchWeightColumn(otherHeaders);
  const findIndex = (names: string[]): number =>
    otherHeaders.find(({ name }) => names.includes(name))?.index ?? -1;

  const indexes = {
    date: date.header.index,
    weight: weight?.header.index ?? -1,
    time: findIndex([...TIME_NAMES]),
    unit: findIndex(ENGLISH_HEADERS.unit),
    deleted: findIndex(ENGLISH_HEADERS.deleted),
    shot: findIndex(ENGLISH_HEADERS.shot),
    site: findIndex(ENGLISH_HEADERS.site),
    taken: findIndex(ENGLISH_HEADERS.taken),
    shotNotes: findIndex(ENGLISH_HEADERS.shotNotes),
  };
  if (indexes.weight < 0 && indexes.shot < 0) return null;
  return {
    indexes,
    units: findUnits(weight?.header.words ?? []),
    partialMatchCount: [date, weight].filter((match) => match?.isPartial).length,
  };
}
