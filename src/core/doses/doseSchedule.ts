import type { DoseEntry, Medication } from '../entities';
import { addDays, countDaysBetween, type LocalDate } from '../localDate';

type LastDose = Pick<DoseEntry, 'localDate'> | null;
type Schedule = Pick<Medication, 'intervalDays'>;

export type DoseStatus =
  { kind: 'first' } | { kind: 'due' | 'overdue' | 'takenToday' | 'upcoming'; dueDate: LocalDate };

/** Counts calendar days, so daylight saving and the time of the dose do not move the result. */
export function getNextDoseDate(lastDose: LastDose, medication: Schedule): LocalDate | null {
  return lastDose ? addDays(lastDose.localDate, medication.intervalDays) : null;
}

export function getDoseStatus(
  lastDose: LastDose,
  medication: Schedule,
  today: LocalDate,
): DoseStatus {
  const dueDate = getNextDoseDate(lastDose, medication);
  if (dueDate === null) return { kind: 'first' };
  if (lastDose?.localDate === today) return { kind: 'takenToday', dueDate };
  const daysUntilDue = countDaysBetween(today, dueDate);
  if (daysUntilDue === 0) return { kind: 'due', dueDate };
  return { kind: daysUntilDue < 0 ? 'overdue' : 'upcoming', dueDate };
}
