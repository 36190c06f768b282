import type { DailyWeight } from '../dailyTotals';
import { summarizeRange, type RangeSummary, type ReportLog } from './rangeSummary';
import { listDosePeriods, type DosePeriod } from '../doses/dosePeriods';
import type { DoseEntry, Medication, SymptomEntry } from '../entities';
import { summarizeDoseLevels } from '../insights/doseVersusLoss';
import {
  addDays,
  countDaysBetween,
  DAYS_PER_WEEK,
  filterByRange,
  getWeekStart,
  type DateRange,
  type LocalDate,
} from '../localDate';
import { getWeekRange } from './weeklyReport';
import { listTrendPoints, type TrendPoint } from '../weight/weightTrend';

const MAX_FULLY_LISTED_SYMPTOM_COUNT = 100;
const MIN_NOTABLE_SEVERITY = 4;

export interface WeightChange {
  first: DailyWeight;
  last: DailyWeight;
  changeKg: number;
  /** `changeKg` as a fraction of the first weight. */
  changeRatio: number;
}

export interface ReportedPeriod extends DosePeriod {
  /** Negative for a loss. Null when less than a week is held or measured. */
  kgPerWeek: number | null;
}

export interface ReportedDose extends DoseEntry {
  medication: Medication;
}

export interface ReportedSymptom extends SymptomEntry {
  /** Null when the log has no earlier dose. */
  daysSinceDose: number | null;
}

/** Each list is ordered oldest first and limited to the report's range. */
export interface VisitReport {
  summary: RangeSummary;
  /** Null with fewer than two days of weigh-ins. */
  weightChange: WeightChange | null;
  trendPoints: TrendPoint[];
  dosePeriods: ReportedPeriod[];
  /** The calendar weeks from the first to the last that has an entry. */
  weeks: RangeSummary[];
  /** Omits daily doses without a note, which would fill a page for each six weeks. */
  doses: ReportedDose[];
  /** Of a long list, keeps only the entries with a note or a high severity. */
  symptoms: ReportedSymptom[];
}

function intersectRanges(first: DateRange, second: DateRange): DateRange {
  return {
    startDate: first.startDate > second.startDate ? first.startDate : second.startDate,
    endDate: first.endDate < second.endDate ? first.endDate : second.endDate,
  };
}

function calculateWeightChange(days: readonly DailyWeight[]): WeightChange | null {
  if (days.length < 2) return null;
  const [first, last] = [days[0], days[days.length - 1]];
  const changeKg = last.weightKg - first.weightKg;
  return { first, last, changeKg, changeRatio: changeKg / first.weightKg };
}

function listPeriodsInRange(log: ReportLog, range: DateRange): ReportedPeriod[] {
  return listDosePeriods(log.doses, log.medications, range.endDate)
    .filter((period) => period.endDate > range.startDate || period.startDate >= range.startDate)
    .map((period) => ({ ...period, ...intersectRanges(period, range) }))
    .map((period) => {
      const [{ kgPerWeek }] = summarizeDoseLevels([period], log.dailyWeights);
      return { ...period, kgPerWeek };
    });
}

function listLoggedWeeks(
  log: ReportLog,
  range: DateRange,
  today: LocalDate,
  firstWeekdayIndex: number,
): RangeSummary[] {
  const weeks: RangeSummary[] = [];
  let weekStart = getWeekStart(range.startDate, firstWeekdayIndex);
  while (weekStart <= range.endDate) {
    const week = summarizeRange(log, intersectRanges(getWeekRange(weekStart), range), today);
    if (!week.isEmpty || weeks.length > 0) weeks.push(week);
    weekStart = addDays(weekStart, DAYS_PER_WEEK);
  }
  while (weeks.at(-1)?.isEmpty) weeks.pop();
  return weeks;
}

function listReportedDoses(log: ReportLog, range: DateRange): ReportedDose[] {
  return filterByRange(log.doses, range).flatMap((dose) => {
    const medication = log.medications.find(({ id }) => id === dose.medicationId);
    const isListed = medication && (medication.intervalDays > 1 || dose.notes !== '');
    return isListed ? [{ ...dose, medication }] : [];
  });
}

function listReportedSymptoms(log: ReportLog, range: DateRange): ReportedSymptom[] {
  const newestFirstDoses = [...log.doses].reverse();
  const symptoms = filterByRange(log.symptoms, range);
  const listedSymptoms =
    symptoms.length <= MAX_FULLY_LISTED_SYMPTOM_COUNT
      ? symptoms
      : symptoms.filter(({ notes, severity }) => notes !== '' || severity >= MIN_NOTABLE_SEVERITY);
  return listedSymptoms.map((symptom) => {
    const dose = newestFirstDoses.find(({ takenAt }) => takenAt <= symptom.at);
    const daysSinceDose = dose ? countDaysBetween(dose.localDate, symptom.localDate) : null;
    return { ...symptom, daysSinceDose };
  });
}

export function buildVisitReport(
  log: ReportLog,
  range: DateRange,
  today: LocalDate,
  firstWeekdayIndex: number,
): VisitReport {
  return {
    summary: summarizeRange(log, range, today),
    weightChange: calculateWeightChange(filterByRange(log.dailyWeights, range)),
    trendPoints: filterByRange(listTrendPoints(log.dailyWeights), range),
    dosePeriods: listPeriodsInRange(log, range),
    weeks: listLoggedWeeks(log, range, today, firstWeekdayIndex),
    doses: listReportedDoses(log, range),
    symptoms: listReportedSymptoms(log, range),
  };
}
