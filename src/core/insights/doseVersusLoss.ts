import type { DailyWeight } from '../dailyTotals';
import { getDoseLevelKey, type DosePeriod } from '../doses/dosePeriods';
import type { Medication } from '../entities';
import { addDays, countDaysBetween, DAYS_PER_WEEK, type LocalDate } from '../localDate';
import { calculateSum } from '../numbers';

const MAX_WEIGH_IN_DISTANCE_DAYS = 7;

/** All periods of one product at one dose. */
export interface DoseLevel {
  key: string;
  medication: Medication;
  doseMg: number;
  periodCount: number;
  dayCount: number;
  /** At the start of the first period. */
  startKg: number | null;
  /** At the end of the last period. */
  endKg: number | null;
  /** Negative for a loss. Null when less than a week is held or measured. */
  kgPerWeek: number | null;
}

export type WeighInDay = Pick<DailyWeight, 'localDate' | 'weightKg'>;

interface MeasuredPeriod extends DosePeriod {
  start: WeighInDay | undefined;
  end: WeighInDay | undefined;
}

/** Nearest first, and the earlier of two equally near dates first. */
function listNearbyDates(localDate: LocalDate): LocalDate[] {
  const dates = [localDate];
  for (let distance = 1; distance <= MAX_WEIGH_IN_DISTANCE_DAYS; distance++) {
    dates.push(addDays(localDate, -distance), addDays(localDate, distance));
  }
  return dates;
}

/** Returns the dates whose weights `summarizeDoseLevels` can use. */
export function listBoundaryDates(periods: readonly DosePeriod[]): LocalDate[] {
  const boundaries = new Set(periods.flatMap((period) => [period.startDate, period.endDate]));
  return [...boundaries].flatMap(listNearbyDates);
}

/** Divides by the days between the weigh-ins, which can differ from the days held. */
function calculateKgPerWeek(periods: MeasuredPeriod[]): number | null {
  const changes = periods.flatMap(({ start, end, startDate, endDate }) =>
    start && end
      ? {
          changeKg: end.weightKg - start.weightKg,
          measuredDayCount: countDaysBetween(start.localDate, end.localDate),
          heldDayCount: countDaysBetween(startDate, endDate),
        }
      : [],
  );
  const measuredDayCount = calculateSum(changes.map((change) => change.measuredDayCount));
  const heldDayCount = calculateSum(changes.map((change) => change.heldDayCount));
  if (Math.min(measuredDayCount, heldDayCount) < DAYS_PER_WEEK) return null;
  const changeKg = calculateSum(changes.map((change) => change.changeKg));
  return (changeKg / measuredDayCount) * DAYS_PER_WEEK;
}

/** Returns one element for each level, in order of first use. `periods` is ordered oldest first. */
export function summarizeDoseLevels(
  periods: readonly DosePeriod[],
  dailyWeights: readonly WeighInDay[],
): DoseLevel[] {
  const weightsByDate = new Map(dailyWeights.map((day) => [day.localDate, day]));
  const findNearestWeight = (localDate: LocalDate): WeighInDay | undefined =>
    weightsByDate.get(localDate) ??
    listNearbyDates(localDate).flatMap((date) => weightsByDate.get(date) ?? [])[0];

  const periodsByKey = new Map<string, MeasuredPeriod[]>();
  for (const period of periods) {
    const key = getDoseLevelKey(period);
    const start = findNearestWeight(period.startDate);
    const end = findNearestWeight(period.endDate);
    periodsByKey.set(key, [...(periodsByKey.get(key) ?? []), { ...period, start, end }]);
  }

  return [...periodsByKey].map(([key, levelPeriods]) => ({
    key,
    medication: levelPeriods[0].medication,
    doseMg: levelPeriods[0].doseMg,
    periodCount: levelPeriods.length,
    dayCount: calculateSum(
      levelPeriods.map((period) => countDaysBetween(period.startDate, period.endDate)),
    ),
    startKg: levelPeriods[0].start?.weightKg ?? null,
    endKg: levelPeriods.at(-1)?.end?.weightKg ?? null,
    kgPerWeek: calculateKgPerWeek(levelPeriods),
  }));
}
