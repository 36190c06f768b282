import type { DailyWeight } from '../dailyTotals';
import {
  countDaysBetween,
  DAYS_PER_WEEK,
  filterByRange,
  getRangeEndingOn,
  type LocalDate,
} from '../localDate';
import { calculateSum } from '../numbers';

/** Five weeks, so that the weigh-ins of a person who weighs once a week span four. */
export const RATE_DAY_COUNT = 5 * DAYS_PER_WEEK;

export interface WeightRate {
  /** Negative for a loss. */
  kgPerWeek: number;
  /** The days between the first and the last weigh-in that the rate uses. */
  spanDayCount: number;
}

/**
 * Returns the least-squares slope of the daily weights in the 35 days that end `today`, or null if
 * they span less than a week. `dailyWeights` must be ordered oldest first.
 */
export function calculateWeightRate(
  dailyWeights: readonly DailyWeight[],
  today: LocalDate,
): WeightRate | null {
  const days = filterByRange(dailyWeights, getRangeEndingOn(today, RATE_DAY_COUNT));
  const offsets = days.map((day) => countDaysBetween(days[0].localDate, day.localDate));
  const spanDayCount = offsets.at(-1) ?? 0;
  if (spanDayCount < DAYS_PER_WEEK) return null;

  const meanOffset = calculateSum(offsets) / offsets.length;
  const deviations = offsets.map((offset) => offset - meanOffset);
  const covariance = calculateSum(
    days.map((day, index) => deviations[index] * (day.weightKg - days[0].weightKg)),
  );
  const variance = calculateSum(deviations.map((deviation) => deviation ** 2));
  return { kgPerWeek: (covariance / variance) * DAYS_PER_WEEK, spanDayCount };
}
