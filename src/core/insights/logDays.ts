import type { DailyNutrition, DailyWater, DailyWeight } from '../dailyTotals';
import type { SymptomEntry, SymptomType } from '../entities';
import {
  addDays,
  countDaysBetween,
  getRangeEndingOn,
  listDates,
  type DateRange,
  type LocalDate,
} from '../localDate';

const ANALYSIS_DAY_COUNT = 90;
/** A shorter interval has no day that is neither just after a dose nor just before the next. */
const MIN_CYCLE_LENGTH_DAYS = 5;

/** A dose, with the interval of its own medication. */
export interface CycleDose {
  localDate: LocalDate;
  intervalDays: number;
}

export interface InsightLog {
  today: LocalDate;
  proteinTargetG: number;
  /** Oldest first. Includes the last dose before the analysis range. */
  doses: readonly CycleDose[];
  dailyNutrition: readonly DailyNutrition[];
  dailyWater: readonly DailyWater[];
  dailyWeights: readonly DailyWeight[];
  symptoms: readonly Pick<SymptomEntry, 'localDate' | 'type'>[];
}

export interface CyclePosition {
  /** 0 on the day of the dose. */
  dayIndex: number;
  lengthDays: number;
}

/** One calendar day of the analysis range. A null amount is unknown, not zero. */
export interface LogDay {
  /**
   * True with a meal, water, a weigh-in or a symptom. A dose alone does not count: it would add
   * symptom-free days to one day of the cycle only.
   */
  isLogged: boolean;
  waterMl: number | null;
  proteinG: number | null;
  symptomTypes: readonly SymptomType[];
  /** Null for a daily medication, before the first dose, and once a dose is overdue. */
  cycle: CyclePosition | null;
}

/** Excludes today, whose totals are incomplete. */
export function getAnalysisRange(today: LocalDate): DateRange {
  return getRangeEndingOn(addDays(today, -1), ANALYSIS_DAY_COUNT);
}

export function hasDoseCycle(intervalDays: number): boolean {
  return intervalDays >= MIN_CYCLE_LENGTH_DAYS;
}

function getCyclePosition(lastDose: CycleDose, localDate: LocalDate): CyclePosition | null {
  const dayIndex = countDaysBetween(lastDose.localDate, localDate);
  const lengthDays = lastDose.intervalDays;
  const isInCycle = hasDoseCycle(lengthDays) && dayIndex >= 0 && dayIndex < lengthDays;
  return isInCycle ? { dayIndex, lengthDays } : null;
}

/** Returns one element for each day of the analysis range, oldest first. */
export function buildLogDays(log: InsightLog): LogDay[] {
  const waterByDate = new Map(log.dailyWater.map((day) => [day.localDate, day.ml]));
  const proteinByDate = new Map(log.dailyNutrition.map((day) => [day.localDate, day.proteinG]));
  const weighInDates = new Set(log.dailyWeights.map((day) => day.localDate));
  const symptomTypesByDate = new Map<LocalDate, SymptomType[]>();
  for (const { localDate, type } of log.symptoms) {
    symptomTypesByDate.set(localDate, [...(symptomTypesByDate.get(localDate) ?? []), type]);
  }

  return listDates(getAnalysisRange(log.today)).map((localDate) => {
    const lastDose = log.doses.findLast((dose) => dose.localDate <= localDate);
    const sources = [waterByDate, proteinByDate, weighInDates, symptomTypesByDate];
    return {
      isLogged: sources.some((source) => source.has(localDate)),
      waterMl: waterByDate.get(localDate) ?? null,
      proteinG: proteinByDate.get(localDate) ?? null,
      symptomTypes: symptomTypesByDate.get(localDate) ?? [],
      cycle: lastDose ? getCyclePosition(lastDose, localDate) : null,
    };
  });
}

export function countLoggedDays(days: readonly LogDay[]): number {
  return days.filter((day) => day.isLogged).length;
}
