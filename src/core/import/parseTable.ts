import Papa from 'papaparse';

import { parseNumber } from '../parseNumber';
import { findHeader, type TableHeader } from './findHeader';
import {
  MAX_IMPORT_ENTRY_COUNT,
  type ImportRefusal,
  type ParseImportResult,
  type SourceDose,
  type SourceEntry,
  type SourceWeight,
} from './importFile';
import { isDateHeader, matchColumns, type ColumnName } from './matchColumns';
import { toInjectionSite } from './shotsyValues';
import { splitWords } from './splitWords';
import { findUnits } from './weightText';

interface Row {
  rowNumber: number;
  getCell(column: ColumnName): string;
}

const NULL_PATTERN = /^(?:[-–—]*|#?n\/?a|null|nan|none)$/i;
const TRUE_PATTERN = /^(?:true|yes|y|1|wahr|vrai|verdadero|waar)$/i;
/** Captures the name and the dose of `Tirzepatide 5.0 mg`. */
const SHOT_PATTERN = /^(.{1,200}?) ?([\d.,]{1,12}) ?mg$/i;
const SHOT_SEPARATOR = '|';

/** Removes padding, and the quotes and apostrophe that force a spreadsheet cell to be text. */
function cleanCell(cell = ''): string {
  const text = cell
    .replace(/[\s\0]+/g, ' ')
    .trim()
    .replace(/^=?"(.*)"$|^'(.*?)'?$/, '$1$2');
  return NULL_PATTERN.test(text) ? '' : text;
}

/** Joins the cells, unless the date has its own time. */
function joinDateAndTime(dateText: string, timeText: string): string {
  return /\d:\d/.test(dateText) ? dateText : `${dateText} ${timeText}`.trim();
}

function readWeights({ rowNumber, getCell }: Row, header: TableHeader): SourceWeight[] {
  if (!getCell('weight')) return [];
  // On a day with a shot, the time is that of the shot.
  const timeText = getCell('shot') ? '' : getCell('time');
  return [
    {
      kind: 'weight',
      rowNumber,
      dateText: joinDateAndTime(getCell('date'), timeText),
      valueText: getCell('weight'),
      units: (getCell('unit') && findUnits(splitWords(getCell('unit')))) || header.units,
      skipReason: TRUE_PATTERN.test(getCell('deleted')) ? 'deleted' : undefined,
    },
  ];
}

/** Shotsy joins the shots of one day with ` | ` in each of their columns. */
function readDoses({ rowNumber, getCell }: Row): SourceDose[] {
  if (!getCell('shot')) return [];
  const shots = getCell('shot').split(SHOT_SEPARATOR);
  // With one shot, a separator in another cell is ordinary text.
  const [times, sites, takenFlags, notes] = (['time', 'site', 'taken', 'shotNotes'] as const).map(
    (column) => (shots.length > 1 ? getCell(column).split(SHOT_SEPARATOR) : [getCell(column)]),
  );
  const date = getCell('date');
  return shots.map((shot, index) => {
    const takenText = cleanCell(takenFlags[index]);
    const [, medicationName = '', doseText = ''] = SHOT_PATTERN.exec(cleanCell(shot)) ?? [];
    const isTaken = !takenText || TRUE_PATTERN.test(takenText);
    return {
      kind: 'dose',
      rowNumber,
      dateText: joinDateAndTime(date, cleanCell(times[index])),
      valueText: cleanCell(shot),
      medicationName: medicationName.trim(),
      form: 'injection',
      doseMg: parseNumber(doseText),
      site: toInjectionSite(cleanCell(sites[index])),
      notes: cleanCell(notes[index]),
      skipReason: isTaken ? undefined : 'not_taken',
    };
  });
}

function readRow(cells: string[], rowNumber: number, header: TableHeader): SourceEntry[] {
  const row: Row = { rowNumber, getCell: (column) => cleanCell(cells[header.indexes[column]]) };
  const entries = [...readWeights(row, header), ...readDoses(row)];
  // An unquoted decimal comma splits `100,4` into two cells, which would read as 100.
  const hasExtraCells = cells.slice(header.cellCount).some((cell) => cell.trim() !== '');
  return hasExtraCells
    ? entries.map((entry) => ({ ...entry, skipReason: 'extra_cells' }))
    : entries;
}

/**
 * Returns the header that applies after `cells`: undefined if they are data, and null if they start
 * a section without weights. A row of units, or a second header, has no digit in the date column.
 */
function readHeaderRow(cells: string[], previous: TableHeader): TableHeader | null | undefined {
  const dateCell = cells[previous.indexes.date] ?? '';
  if (/\d/.test(dateCell)) return undefined;
  const weightWords = splitWords(cells[previous.indexes.weight] ?? '');
  const rowUnits = weightWords.length === 1 ? findUnits(weightWords) : null;
  if (rowUnits) return { ...previous, units: rowUnits };
  if (!dateCell || !isDateHeader(dateCell)) return undefined;
  const columns = matchColumns(cells);
  const units = columns?.units ?? previous.units;
  return columns && { ...previous, ...columns, units, cellCount: cells.length };
}

/** Reads the weigh-ins and shots of a delimited table. */
export function parseTable(rawText: string): ParseImportResult {
  const text = rawText.replace(/\r\n?/g, '\n').trimEnd();
  const firstHeader = findHeader(text);
  if (!firstHeader) return { status: 'columns_not_found' };

  const entries: SourceEntry[] = [];
  let header: TableHeader | null = firstHeader;
  let refusal: ImportRefusal | undefined;
  let rowNumber = 0;
  let dataRowCount = 0;
  Papa.parse<string[]>(text, {
    delimiter: firstHeader.delimiter,
    newline: '\n',
    step({ data: cells, errors }, parser) {
      rowNumber++;
      if (rowNumber <= firstHeader.rowIndex + 1 || cells.every((cell) => cell === '')) return;
      const nextHeader = readHeaderRow(cells, header ?? firstHeader);
      if (nextHeader !== undefined) header = nextHeader;
      else if (header) readRow(cells, rowNumber, header).forEach((entry) => entries.push(entry));

      // A stray quote merges the rows after it into one cell.
      if (errors.length > 0) refusal = { status: 'invalid_quotes', rowNumber };
      if (Math.max(++dataRowCount, entries.length) > MAX_IMPORT_ENTRY_COUNT)
        refusal = { status: 'too_large' };
      if (refusal) parser.abort();
    },
  });
  return refusal ?? { status: 'parsed', entries };
}
