import type { DoseEntry, Medication } from '../entities';
import { LIMITS } from '../limits';
import { addDays, type DateRange, type LocalDate } from '../localDate';

const INTERVALS_AFTER_LAST_DOSE = 2;

/** To find the periods in a date range, load the doses from this many days before it. */
export const MAX_PERIOD_TAIL_DAY_COUNT = INTERVALS_AFTER_LAST_DOSE * LIMITS.intervalDays.max;

/**
 * An unbroken run of one product at one dose. Its `endDate` can be the next period's `startDate`,
 * so the days held are `countDaysBetween(startDate, endDate)`.
 */
export interface DosePeriod extends DateRange {
  medication: Medication;
  doseMg: number;
  doseCount: number;
}

/** A level is one product at one dose. */
export function getDoseLevelKey({
  medication,
  doseMg,
}: Pick<DosePeriod, 'medication' | 'doseMg'>): string {
  return `${medication.brand}:${medication.form}:${doseMg}`;
}

/**
 * A period runs from its first dose to the next level's first dose, to `today`, or to two intervals
 * after its last dose, whichever comes first. `doses` and the result are ordered oldest first.
 */
export function listDosePeriods(
  doses: readonly Pick<DoseEntry, 'medicationId' | 'localDate' | 'doseMg'>[],
  medications: readonly Medication[],
  today: LocalDate,
): DosePeriod[] {
  const periods: DosePeriod[] = [];
  for (const { medicationId, localDate, doseMg } of doses) {
    if (localDate > today) break;
    const medication = medications.find(({ id }) => id === medicationId);
    if (!medication) throw new Error(`medications has no entry with id "${medicationId}"`);

    const lapseDate = addDays(localDate, INTERVALS_AFTER_LAST_DOSE * medication.intervalDays);
    const endDate = lapseDate < today ? lapseDate : today;
    const lastPeriod = periods.at(-1);
    if (lastPeriod && localDate <= lastPeriod.endDate) {
      if (getDoseLevelKey(lastPeriod) === getDoseLevelKey({ medication, doseMg })) {
        lastPeriod.endDate = endDate;
        lastPeriod.doseCount += 1;
        continue;
      }
      lastPeriod.endDate = localDate;
    }
    periods.push({ medication, doseMg, startDate: localDate, endDate, doseCount: 1 });
  }
  return periods;
}
