import type { DoseEntry, Medication } from '../entities';
import { addDays, MS_PER_DAY, type DateRange } from '../localDate';
import { findProduct } from '../medication/catalog';

export type DoseWarning =
  { kind: 'aboveLabel'; largestStrengthMg: number } | { kind: 'tooSoon'; otherDose: DoseEntry };

/** Returns the dates whose doses `listDoseWarnings` needs, with a margin for time zone changes. */
export function getNearbyDateRange(entry: DoseEntry, medication: Medication): DateRange {
  const dayCount = Math.ceil(medication.intervalDays / 2) + 1;
  return {
    startDate: addDays(entry.localDate, -dayCount),
    endDate: addDays(entry.localDate, dayCount),
  };
}

function isTooClose(entry: DoseEntry, otherDose: DoseEntry, intervalDays: number): boolean {
  const gapDays = Math.abs(Date.parse(entry.takenAt) - Date.parse(otherDose.takenAt)) / MS_PER_DAY;
  return gapDays < intervalDays / 2 || entry.localDate === otherDose.localDate;
}

/**
 * Lists what the user must confirm before `entry` is saved. If `storedDoses` has an earlier version
 * of `entry`, an unchanged amount or time is not reported again.
 */
export function listDoseWarnings(
  entry: DoseEntry,
  medication: Medication,
  storedDoses: readonly DoseEntry[],
): DoseWarning[] {
  const warnings: DoseWarning[] = [];
  const storedEntry = storedDoses.find(({ id }) => id === entry.id);

  const largestStrengthMg = Math.max(...(findProduct(medication)?.strengthsMg ?? [Infinity]));
  if (entry.doseMg > largestStrengthMg && entry.doseMg !== storedEntry?.doseMg) {
    warnings.push({ kind: 'aboveLabel', largestStrengthMg });
  }

  const otherDose = storedDoses
    .filter((dose) => dose !== storedEntry && isTooClose(entry, dose, medication.intervalDays))
    .pop();
  if (otherDose && entry.takenAt !== storedEntry?.takenAt) {
    warnings.push({ kind: 'tooSoon', otherDose });
  }
  return warnings;
}
