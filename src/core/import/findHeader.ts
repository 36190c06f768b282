import Papa from 'papaparse';

import type { Units } from '../entities';
import { matchColumns, type Columns } from './matchColumns';
import { splitWords } from './splitWords';
import { findUnits } from './weightText';

export interface TableHeader extends Columns {
  delimiter: string;
  rowIndex: number;
  cellCount: number;
}

const DELIMITERS = [',', ';', '\t', '|'];
const MAX_PREAMBLE_ROW_COUNT = 50;
const MAX_PREAMBLE_LENGTH = 64 * 1024;

/** Reads a row such as Libra's `#Units: kg`. */
function findPreambleUnits(rows: string[][]): Units | null {
  const unitWords = rows
    .map((cells) => splitWords(cells.join(' ')))
    .find(([firstWord]) => firstWord === 'unit' || firstWord === 'units');
  return findUnits(unitWords ?? []);
}

function listHeaderCandidates(text: string, delimiter: string): TableHeader[] {
  const { data: rows } = Papa.parse<string[]>(text, {
    delimiter,
    newline: '\n',
    preview: MAX_PREAMBLE_ROW_COUNT,
  });
  return rows.flatMap((cells, rowIndex) => {
    const columns = matchColumns(cells);
    if (!columns) return [];
    const units = columns.units ?? findPreambleUnits(rows.slice(0, rowIndex));
    return { ...columns, units, delimiter, rowIndex, cellCount: cells.length };
  });
}

/**
 * Finds the header row and the delimiter together, because a title or decimal commas mislead a guess
 * from character counts. A title can resemble a header, so the closest match wins.
 */
export function findHeader(text: string): TableHeader | null {
  const preamble = text.slice(0, MAX_PREAMBLE_LENGTH);
  const candidates = DELIMITERS.flatMap((delimiter) => listHeaderCandidates(preamble, delimiter));
  return candidates.reduce<TableHeader | null>(
    (best, candidate) =>
      !best || candidate.partialMatchCount < best.partialMatchCount ? candidate : best,
    null,
  );
}
