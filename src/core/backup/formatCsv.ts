import Papa from 'papaparse';

export type CsvCell = string | number | null;

/** Excel reads a file as UTF-8 only if it starts with this mark. */
const BYTE_ORDER_MARK = '\ufeff';
/** Papa Parse's own pattern misses multi-line cells, leading spaces and full-width signs. */
const FORMULA_PATTERN = /^(?:[\t\r\n]|\s*[=+\-@＝＋－＠])/;

/**
 * Returns RFC 4180 text. Text that a spreadsheet would run as a formula gets a leading apostrophe.
 * All text is quoted, so that a semicolon cannot start a new cell in locales that split on it.
 */
export function formatCsv(rows: CsvCell[][]): string {
  const text = Papa.unparse(rows, {
    escapeFormulae: FORMULA_PATTERN,
    quotes: (cell: unknown) => typeof cell === 'string',
  });
  return `${BYTE_ORDER_MARK}${text}\r\n`;
}
