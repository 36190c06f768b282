import fc from 'fast-check';

import { buildDose, buildMedication, TEST_TODAY } from '@dev/testing/builders';

import type { DoseEntry } from '../../entities';
import { addDays } from '../../localDate';
import { listDosePeriods } from '../dosePeriods';

const MEDICATIONS = [
  buildMedication(),
  buildMedication({ id: 'other-brand', brand: 'Mounjaro' }),
  buildMedication({ id: 'same-product' }),
];

function buildDoseDaysAgo(daysAgo: number, doseMg = 5, medicationId = 'medication'): DoseEntry {
  return buildDose({ localDate: addDays(TEST_TODAY, -daysAgo), doseMg, medicationId });
}

function listRanges(doses: DoseEntry[]): string[][] {
  return listDosePeriods(doses, MEDICATIONS, TEST_TODAY).map((period) => [
    period.startDate,
    period.endDate,
  ]);
}

test('a period ends at the first dose of the next level, and the last one today', () => {
  expect(
    listRanges([buildDoseDaysAgo(21, 2.5), buildDoseDaysAgo(14, 2.5), buildDoseDaysAgo(7)]),
  ).toEqual([
    ['2026-12-20', '2027-01-03'],
    ['2027-01-03', TEST_TODAY],
  ]);
});

test('a break of more than two intervals splits a level into two periods', () => {
  expect(listRanges([buildDoseDaysAgo(22), buildDoseDaysAgo(7)])).toEqual([
    ['2026-12-19', '2027-01-02'],
    ['2027-01-03', TEST_TODAY],
  ]);
});

test('one skipped dose does not split a period', () => {
  expect(listRanges([buildDoseDaysAgo(21), buildDoseDaysAgo(7)])).toHaveLength(1);
});

test.each([
  ['other-brand', 2],
  ['same-product', 1],
])('the same dose of the medication "%s" gives %d periods', (medicationId, periodCount) => {
  const doses = [buildDoseDaysAgo(14), buildDoseDaysAgo(7, 5, medicationId)];
  expect(listRanges(doses)).toHaveLength(periodCount);
});

test('a dose dated after today is ignored', () => {
  expect(listRanges([buildDoseDaysAgo(-1)])).toEqual([]);
});

test('periods never overlap or pass today', () => {
  const doseArbitrary = fc.tuple(fc.nat(200), fc.constantFrom(2.5, 5));
  fc.assert(
    fc.property(fc.array(doseArbitrary, { maxLength: 30 }), (rows) => {
      const doses = rows
        .sort(([first], [second]) => second - first)
        .map(([daysAgo, doseMg]) => buildDoseDaysAgo(daysAgo, doseMg));
      const boundaries = [...listRanges(doses).flat(), TEST_TODAY];
      expect(boundaries).toEqual([...boundaries].sort());
    }),
  );
});
