import { TEST_NOW, TEST_TODAY } from '@dev/testing/builders';
import { getImportPlan, importText } from '@dev/testing/importText';

import { analyzeImport } from '../analyzeImport';
import { parseTable } from '../parseTable';

function buildTable(dates: string[]): string {
  return ['Date;Weight (kg)', ...dates.map((date) => `${date};90`)].join('\n');
}

function listDates(dates: string[]): string[] {
  return getImportPlan(buildTable(dates)).weights.map((weight) => weight.localDate);
}

it.each([
  '2026-03-14',
  '2026/3/14',
  '2026. 03. 14.',
  '20260314',
  '2026年3月14日',
  '2026년 3월 14일',
  '14/03/2026',
  '3/14/2026',
  '3/14/26',
  '١٤/٣/٢٠٢٦',
  '14/3/2569',
  '14-Mar-26',
  'Saturday, March 14th, 2026',
  '14. März 2026',
  '14 de marzo de 2026',
  '14 марта 2026 г.',
  '46095',
  '1773489600',
])('reads the date %s', (date) => expect(listDates([date])).toEqual(['2026-03-14']));

it.each([
  ['2026-03-14 18:05', '17:05:00'],
  ['2026-03-14T18:05:09.345', '17:05:09'],
  ['3/14/2026 6:05 PM', '17:05:00'],
  ['3/14/2026 6:05pm', '17:05:00'],
  ['3/14/2026 12:05 p.m.', '11:05:00'],
  ['14.03.2026 18.05', '17:05:00'],
  ['2026. 3. 14. 오후 6:05', '17:05:00'],
  ['46095.75', '17:00:00'],
  ['2026-03-14T18:05:00Z', '18:05:00'],
  ['2026-03-14T18:05:00-0500', '23:05:00'],
  ['2026-03-14', '11:00:00'],
])('in Berlin, reads %s as %s UTC', (text, expectedTime) => {
  setTimeZone('Europe/Berlin');
  expect(getImportPlan(buildTable([text])).weights[0].date).toBe(`2026-03-14T${expectedTime}.000Z`);
});

it('reads 12 AM as midnight', () => {
  expect(getImportPlan(buildTable(['3/14/2026 12:05 AM'])).weights[0].date).toContain('T00:05');
});

it("dates a UTC time in the phone's time zone", () => {
  setTimeZone('America/Los_Angeles');
  expect(listDates(['2026-03-15T02:00:00Z'])).toEqual(['2026-03-14']);
});

it('keeps the written date of a time that has its own offset', () => {
  setTimeZone('Pacific/Auckland');
  expect(listDates(['2026-03-14T22:00:00-05:00'])).toEqual(['2026-03-14']);
});

it("never puts today's untimed entry in the future", () => {
  setTimeZone('America/Los_Angeles');
  expect(getImportPlan(buildTable([TEST_TODAY])).weights[0].date).toBe(TEST_NOW);
});

describe('the date order', () => {
  it('follows from any one row', () => {
    expect(listDates(['02/03/2026', '14/03/2026'])).toEqual(['2026-03-02', '2026-03-14']);
  });

  it('follows from a row that is then skipped', () => {
    const { weights } = getImportPlan(`${buildTable(['2/3/2026'])}\n2/14/2026;9000`);
    expect(weights[0].localDate).toBe('2026-02-03');
  });

  it('follows from a constant two-digit year', () => {
    expect(listDates(['02.03.26', '14.03.26'])).toEqual(['2026-03-02', '2026-03-14']);
  });

  it('is not asked when both orders give the same dates', () => {
    expect(listDates(['03/03/2026'])).toEqual(['2026-03-03']);
  });

  it.each([
    ['no row decides it', ['02/03/2026', '04/03/2026'], ['dmy', 'mdy']],
    ['rows contradict each other', ['14/03/2026', '03/15/2026'], ['dmy', 'mdy']],
    ['the year may come first', ['26/03/02', '26/03/14'], ['dmy', 'ymd']],
  ])('is asked when %s', (_, dates, expectedOrders) => {
    const file = parseTable(buildTable(dates));
    const entries = file.status === 'parsed' ? file.entries : [];
    expect(analyzeImport(entries, []).dateOrders.map(({ order }) => order)).toEqual(expectedOrders);
    expect(importText(buildTable(dates)).status).toBe('date_order_required');
  });

  it.each([
    ['dmy', '2026-03-02'],
    ['mdy', '2026-02-03'],
  ] as const)('applies the answer %s', (dateOrder, expected) => {
    expect(getImportPlan(buildTable(['02/03/2026']), { dateOrder }).weights[0].localDate).toBe(
      expected,
    );
  });
});
