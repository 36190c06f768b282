import fc from 'fast-check';
import Papa from 'papaparse';

import { formatCsv } from '../formatCsv';

function parseCells(text: string, delimiter = ','): string[] {
  return Papa.parse<string[]>(text, { delimiter, newline: '\r\n' }).data[0];
}

it('writes a byte order mark, quoted text, bare numbers and CRLF', () => {
  expect(
    formatCsv([
      ['Name', 'kcal'],
      ['Soup, "hot"', 120.5],
    ]),
  ).toBe('\ufeff"Name","kcal"\r\n"Soup, ""hot""",120.5\r\n');
});

it.each(['=1+1', '+1', '-1', '@SUM(A1)', '\t=1', ' =1', '＝1', '=1\n+2'])(
  'escapes the formula %j',
  (cell) => expect(parseCells(formatCsv([[cell]]))).toEqual([`'${cell}`]),
);

it('keeps a semicolon inside its cell for spreadsheets that split on it', () => {
  expect(parseCells(formatCsv([['note;=1+1']]), ';')).toEqual(['note;=1+1']);
});

it('round-trips any text, apart from a leading apostrophe', () => {
  fc.assert(
    fc.property(fc.array(fc.string(), { minLength: 1 }), (cells) => {
      const parsedCells = parseCells(formatCsv([cells]));
      expect(parsedCells).toHaveLength(cells.length);
      parsedCells.forEach((cell, index) =>
        expect([cells[index], `'${cells[index]}`]).toContain(cell),
      );
    }),
  );
});
