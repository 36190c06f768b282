import type { DoseEntry, Medication } from '../entities';
import {
  addDays,
  countDaysBetween,
  filterByRange,
  type DateRange,
  type LocalDate,
} from '../localDate';
import { calculateSum } from '../numbers';

export interface Adherence {
  takenCount: number;
  expectedCount: number;
}

export interface DoseLog {
  /** Oldest first. Includes the last dose before the range, if there is one. */
  doses: readonly DoseEntry[];
  medications: readonly Medication[];
}

/** Splits `doses` wherever the medication changes. */
function splitIntoCourses(doses: readonly DoseEntry[]): DoseEntry[][] {
  const courses: DoseEntry[][] = [];
  for (const dose of doses) {
    const course = courses.at(-1);
    if (course?.[0].medicationId === dose.medicationId) course.push(dose);
    else courses.push([dose]);
  }
  return courses;
}

/** Returns the first date from `startDate` on which a dose of `course` was due or was taken. */
function getFirstDueDate(
  course: readonly DoseEntry[],
  intervalDays: number,
  startDate: LocalDate,
): LocalDate {
  const [{ localDate: firstDate }] = course;
  if (firstDate >= startDate) return firstDate;
  const cycleCount = Math.ceil(countDaysBetween(firstDate, startDate) / intervalDays);
  const dueDate = addDays(firstDate, cycleCount * intervalDays);
  const takenDate = course.at(1)?.localDate;
  return takenDate && takenDate < dueDate ? takenDate : dueDate;
}

/**
 * Expects one dose every `intervalDays` from a medication's first logged dose. A medication that
 * was replaced is expected until its last dose. Today counts only once its dose is logged.
 */
export function calculateAdherence(log: DoseLog, range: DateRange, today: LocalDate): Adherence {
  const takenDoses = filterByRange(log.doses, range);
  const previousDoses = log.doses.filter((dose) => dose.localDate < range.startDate).slice(-1);
  const lastCompleteDate = range.endDate < today ? range.endDate : addDays(today, -1);

  const courses = splitIntoCourses([...previousDoses, ...takenDoses]);
  const expectedCounts = courses.map((course, index) => {
    const { medicationId, localDate: lastDoseDate } = course[course.length - 1];
    const medication = log.medications.find(({ id }) => id === medicationId);
    if (!medication) throw new Error(`medicationId "${medicationId}" is not in log.medications`);
    const isOngoing = medication.isCurrent && index === courses.length - 1;
    const endDate = isOngoing && lastCompleteDate > lastDoseDate ? lastCompleteDate : lastDoseDate;
    const firstDueDate = getFirstDueDate(course, medication.intervalDays, range.startDate);
    const dayCount = countDaysBetween(firstDueDate, endDate);
    return dayCount < 0 ? 0 : Math.floor(dayCount / medication.intervalDays) + 1;
  });
  return { takenCount: takenDoses.length, expectedCount: calculateSum(expectedCounts) };
}
