import fc from 'fast-check';

import { getImportPlan, importText } from '@dev/testing/importText';

import { weightEntrySchema } from '../../entities';
import { addDays } from '../../localDate';
import { HEADER_NAMES_BY_LANGUAGE } from '../headerVocabulary';
import { MAX_IMPORT_BYTE_COUNT, MAX_IMPORT_ENTRY_COUNT } from '../importFile';
import type { ImportAnswers } from '../planImport';

function listWeights(content: string | Uint8Array, answers?: ImportAnswers): [string, number][] {
  const { weights } = getImportPlan(content, answers);
  return weights.map(({ localDate, weightKg }) => [localDate, Number(weightKg.toFixed(1))]);
}

describe('layouts', () => {
  it.each([
    ['a plain table', 'Date,Weight (kg)\n2026-05-20,91.5'],
    ['a BOM and CRLF', '\ufeffDate,Weight (kg)\r\n2026-05-20,91.5\r\n'],
    ['CR line ends', 'Date,Weight (kg)\r2026-05-20,91.5\r'],
    ['semicolons and decimal commas', 'Datum;Gewicht (kg)\n20.05.2026;91,5'],
    ['tabs', 'DATE\tWEIGHT_KG\n2026-05-20\t91.5'],
    ['a separator hint', 'sep=;\nDate;Weight (kg)\n2026-05-20;91.5'],
    ['a title and empty rows', 'My log,\n,\n\nDate,Weight (kg)\n,\n2026-05-20,91.5'],
    ['a title like a header', 'Weight log, export date\nDate,Weight (kg)\n2026-05-20,91.5'],
    ['padded and text-forced cells', 'Date , Weight (kg)\n="2026-05-20", "91.5" '],
    ['swapped columns', 'Note,weightKg,Day,Date\n,91.5,Wed,2026-05-20'],
    ['a longer header', 'Weigh-in date,Morning weight in kg\n2026-05-20,91.5'],
    ['a unit as the header', 'Date,kg\n2026-05-20,91.5'],
    ['a row of units', 'Date,Weight\n,(kg)\n2026-05-20,91.5'],
    ['a unit column', 'Date,Weight,Unit\n2026-05-20,201.7,lbs'],
    ['a unit in the cell', 'Date,Weight\n2026-05-20,201.7 lb'],
    ['stones', 'Date,Weight\n2026-05-20,14 st 5.7 lb'],
    ['a repeated header', 'Date,Weight (kg)\nDate,Weight (kg)\n2026-05-20,91.5'],
    ['a later section', 'Date,Weight (kg)\n2026-05-20,91.5\n\nDate,Calories\n2026-05-20,250'],
    [
      'Libra',
      '#Version: 6\n#Units:lbs\n\n#date;weight;weight trend\n2026-05-20T06:50:00.000Z;201.7;205',
    ],
    ['Withings', 'Date,"Weight (kg)","Fat mass (kg)"\n"2026-05-20 06:55:12",91.5,38.2'],
    ['Renpho', 'No.,Date,Time,Optimal Weight(lb),Weight(lb)\n1,2026.05.20,06:55:12,--,201.7'],
    ['Renpho with one timestamp', 'Time of Measurement,Weight(kg)\n05/20/2026 6:50:40 AM,91.5'],
    ['MacroFactor', 'Date,Trend Weight (kg),Weight (kg)\n46162,93,91.5'],
  ])('reads %s', (_, text) => {
    expect(listWeights(text)).toEqual([['2026-05-20', 91.5]]);
    expect(getImportPlan(text).skippedRows).toEqual([]);
  });

  it.each(Object.entries(HEADER_NAMES_BY_LANGUAGE))('reads every header in %s', (_, names) => {
    for (const date of names.date.split('|')) {
      for (const weight of names.weight.split('|')) {
        const text = `${date.toUpperCase()};${weight}(kg)\n2026-05-20;91,5`;
        expect([text, listWeights(text)]).toEqual([text, [['2026-05-20', 91.5]]]);
      }
    }
  });

  it('reads a Windows-1252 file whose headers are ASCII', () => {
    const bytes = Buffer.from('Datum;Gewicht (kg);Notiz\n20.05.2026;91,5;müde', 'latin1');
    expect(listWeights(bytes)).toEqual([['2026-05-20', 91.5]]);
  });

  it('returns the same weigh-ins, oldest first, for any delimiter, case and line end', () => {
    const logs = fc.array(fc.integer({ min: 300, max: 3500 }), { minLength: 1, maxLength: 20 });
    const delimiters = fc.constantFrom(',', ';', '\t', '|');
    const lineEnds = fc.constantFrom('\n', '\r\n', '\n\n');
    fc.assert(
      fc.property(
        logs,
        delimiters,
        lineEnds,
        fc.mixedCase(fc.constant('date')),
        (tenths, delimiter, lineEnd, dateHeader) => {
          const expected = tenths.map((value, index) => [addDays('2026-01-01', index), value / 10]);
          const rows = [[dateHeader, 'Weight (kg)'], ...[...expected].reverse()];
          expect(listWeights(rows.map((row) => row.join(delimiter)).join(lineEnd))).toEqual(
            expected,
          );
        },
      ),
    );
  });
});

describe('units', () => {
  const text = 'dateTime,weight\n2026-05-20 06:50,150';

  it('asks when the file names none', () => {
    expect(importText(text).status).toBe('unit_required');
  });

  it.each([
    ['kg', 150],
    ['lb', 68],
  ] as const)('applies the answer %s', (units, expectedKg) => {
    expect(listWeights(text, { units })).toEqual([['2026-05-20', expectedKg]]);
  });
});

describe('skipped rows', () => {
  it.each([
    ['2026-02-30,91.5,', 'invalid_date'],
    ['2026-05-20 25:00,91.5,', 'invalid_date'],
    ['Average,91.5,', 'invalid_date'],
    ['2027-01-11,91.5,', 'future_date'],
    ['2026-05-20,about 91,', 'invalid_value'],
    ['2026-05-20,91 g,', 'invalid_value'],
    ['2026-05-20,915,', 'out_of_range'],
    ['2026-05-20,91,5,false', 'extra_cells'],
    ['2026-05-20,91.5,TRUE', 'deleted'],
  ])('lists %s as %s, with its row number', (row, reason) => {
    const plan = getImportPlan(`Date,Weight (kg),Deleted\n\n${row}\n2026-05-21,91,`);
    expect(plan.skippedRows).toMatchObject([{ rowNumber: 3, reason }]);
    expect(plan.weights).toHaveLength(1);
  });

  it('does not list a day without a weight', () => {
    expect(getImportPlan('Date,Weight (kg)\n2026-05-20,--\n2026-05-21,').skippedRows).toEqual([]);
  });
});

describe('refusals', () => {
  it.each([
    ['an empty file', ''],
    ['no weight column', 'Date,Steps\n2026-05-20,8100'],
    ['only a goal', 'Date,Goal weight (kg)\n2026-05-20,70'],
    ['two people', 'Date,Weight (Ana),Weight (Ben)\n2026-05-20,70,90'],
    ['UTF-16', Buffer.from('\ufeffDate\tWeight (kg)\n2026-05-20\t91.5', 'utf16le')],
  ])('finds no columns in %s', (_, content) => {
    expect(importText(content).status).toBe('columns_not_found');
  });

  it('names the row of a quote that would swallow later rows', () => {
    const text = 'Date,Weight (kg),Note\n2026-05-20,91,"big meal\n2026-05-21,92,';
    expect(importText(text)).toEqual({ status: 'invalid_quotes', rowNumber: 2 });
  });

  it('refuses a file over the size limit', () => {
    expect(importText(new Uint8Array(MAX_IMPORT_BYTE_COUNT + 1)).status).toBe('too_large');
  });

  it('refuses a file over the entry limit', () => {
    const rows = '2026-05-20,91\n'.repeat(MAX_IMPORT_ENTRY_COUNT + 1);
    expect(importText(`Date,Weight\n${rows}`).status).toBe('too_large');
  });

  it('plans only valid weigh-ins from any rows', () => {
    const cell = fc.oneof(
      fc.string(),
      fc.stringMatching(/^[\d./:,T -]{0,22}$/),
      fc.constant('2026-05-20'),
    );
    fc.assert(
      fc.property(fc.array(fc.tuple(cell, fc.oneof(cell, fc.nat(400)))), (rows) => {
        const text = ['Date;Weight', ...rows.map((row) => row.join(';'))].join('\n');
        const result = importText(text, { units: 'kg', dateOrder: 'dmy' });
        const weights = result.status === 'planned' ? result.plan.weights : [];
        for (const weight of weights) {
          expect(weightEntrySchema.safeParse({ ...weight, id: 'id' }).error).toBeUndefined();
        }
      }),
      { numRuns: 300 },
    );
  });
});
