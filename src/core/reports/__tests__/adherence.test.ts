import fc from 'fast-check';

import { buildDose, buildMedication, TEST_TODAY } from '@dev/testing/builders';

import type { DoseEntry } from '../../entities';
import { addDays, getRangeEndingOn } from '../../localDate';
import { calculateAdherence, type Adherence } from '../adherence';

const RANGE = getRangeEndingOn(TEST_TODAY, 30);

function buildDoses(dayOffsets: number[], medicationId = 'medication'): DoseEntry[] {
  return dayOffsets.map((offset) =>
    buildDose({ localDate: addDays(TEST_TODAY, offset), medicationId }),
  );
}

function calculateForOffsets(dayOffsets: number[], intervalDays = 7, range = RANGE): Adherence {
  const medications = [buildMedication({ intervalDays, startedAt: addDays(TEST_TODAY, -3) })];
  return calculateAdherence({ doses: buildDoses(dayOffsets), medications }, range, TEST_TODAY);
}

test.each([
  ['before', [-3, -2, -1]],
  ['after', [-2, -1, 0]],
])("regression 13: a pill started 3 days ago is 3 of 3 %s today's dose", (_, dayOffsets) => {
  expect(calculateForOffsets(dayOffsets, 1)).toEqual({ takenCount: 3, expectedCount: 3 });
});

test('expects nothing before the first dose', () => {
  expect(calculateForOffsets([])).toEqual({ takenCount: 0, expectedCount: 0 });
});

test('expects a skipped week', () => {
  expect(calculateForOffsets([-22, -15, -1])).toEqual({ takenCount: 3, expectedCount: 4 });
});

test('does not count a late dose as missed', () => {
  expect(calculateForOffsets([-17, -9, -2])).toEqual({ takenCount: 3, expectedCount: 3 });
});

test('continues the schedule of the last dose before the range', () => {
  expect(calculateForOffsets([-45, -31])).toEqual({ takenCount: 0, expectedCount: 4 });
});

test('shows an extra dose', () => {
  expect(calculateForOffsets([-8, -5, -1])).toEqual({ takenCount: 3, expectedCount: 2 });
});

test('expects nothing on the future days of a range', () => {
  const range = { startDate: addDays(TEST_TODAY, -2), endDate: addDays(TEST_TODAY, 4) };
  expect(calculateForOffsets([-2, -1], 1, range)).toEqual({ takenCount: 2, expectedCount: 2 });
});

test('uses the interval of each medication and skips the gap between them', () => {
  const medications = [
    buildMedication({ id: 'pill', intervalDays: 1, isCurrent: false }),
    buildMedication(),
  ];
  const doses = [...buildDoses([-25, -24, -22], 'pill'), ...buildDoses([-8, -1])];
  expect(calculateAdherence({ doses, medications }, RANGE, TEST_TODAY)).toEqual({
    takenCount: 5,
    expectedCount: 6,
  });
});

test('a schedule that was followed exactly is complete in every range', () => {
  fc.assert(
    fc.property(
      fc.record({
        intervalDays: fc.integer({ min: 1, max: 28 }),
        doseCount: fc.integer({ min: 1, max: 20 }),
        phase: fc.nat(27),
        endOffset: fc.integer({ min: -60, max: 6 }),
        dayCount: fc.integer({ min: 1, max: 120 }),
      }),
      ({ intervalDays, doseCount, phase, endOffset, dayCount }) => {
        const dayOffsets = Array.from(
          { length: doseCount },
          (_, index) => (index + 1 - doseCount) * intervalDays - (phase % intervalDays),
        );
        const range = getRangeEndingOn(addDays(TEST_TODAY, endOffset), dayCount);
        const adherence = calculateForOffsets(dayOffsets, intervalDays, range);
        expect(adherence.expectedCount).toBe(adherence.takenCount);
      },
    ),
  );
});
