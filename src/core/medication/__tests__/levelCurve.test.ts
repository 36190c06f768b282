import fc from 'fast-check';

import { buildDose, buildMedication, TEST_NOW, TEST_TODAY } from '@dev/testing/builders';

import type { DoseEntry } from '../../entities';
import { addDays, MS_PER_DAY } from '../../localDate';
import { estimateLevelCurve } from '../levelCurve';

const now = new Date(TEST_NOW);
const medication = buildMedication();

function buildPastDose(daysAgo: number, overrides: Partial<DoseEntry> = {}): DoseEntry {
  return buildDose({ localDate: addDays(TEST_TODAY, -daysAgo), ...overrides });
}

it('projects 7 days from the current time', () => {
  const curve = estimateLevelCurve([medication], [buildPastDose(3)], now);
  expect(curve?.projection.at(0)?.timeMs).toBe(now.getTime());
  expect(curve?.projection.at(-1)?.timeMs).toBe(now.getTime() + 7 * MS_PER_DAY);
});

it('starts at zero for a first dose that was just taken', () => {
  const curve = estimateLevelCurve([medication], [buildDose({ takenAt: TEST_NOW })], now);
  expect(curve?.history.at(-1)?.level).toBe(0);
});

it('has no curve for an unknown ingredient', () => {
  const unknownMedication = buildMedication({ brand: 'Clinic blend', genericName: '' });
  expect(estimateLevelCurve([unknownMedication], [buildPastDose(3)], now)).toBeNull();
});

it('has no curve without a dose in the last 28 days', () => {
  expect(estimateLevelCurve([medication], [buildPastDose(29)], now)).toBeNull();
});

it.each([
  ['includes', 'tirzepatide', 2],
  ['omits', 'semaglutide', 1],
])('%s an earlier medication with the ingredient %s', (_, genericName, expectedDoseCount) => {
  const earlierMedication = buildMedication({ id: 'earlier', genericName, isCurrent: false });
  const doses = [buildPastDose(10, { medicationId: 'earlier' }), buildPastDose(3)];
  const curve = estimateLevelCurve([earlierMedication, medication], doses, now);
  expect(curve?.doseTimesMs).toHaveLength(expectedDoseCount);
});

it('keeps every level between 0 and a peak of 1', () => {
  const doseArbitrary = fc
    .tuple(fc.integer({ min: 0, max: 27 }), fc.constantFrom(0.1, 2.5, 15))
    .map(([daysAgo, doseMg]) => buildPastDose(daysAgo, { doseMg }));
  fc.assert(
    fc.property(fc.array(doseArbitrary, { minLength: 1 }), (doses) => {
      const { history, projection } = estimateLevelCurve([medication], doses, now)!;
      const levels = [...history, ...projection].map(({ level }) => level);
      expect(Math.min(...levels)).toBeGreaterThanOrEqual(0);
      expect(Math.max(...levels)).toBe(1);
    }),
  );
});
