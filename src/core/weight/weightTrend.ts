import type { DailyWeight } from '../dailyTotals';
import { filterByRange, getRangeEndingOn, type LocalDate } from '../localDate';
import { calculateMean } from '../numbers';

export const TREND_DAY_COUNT = 7;

export interface TrendPoint extends DailyWeight {
  trendKg: number;
}

/** Returns the mean of the daily weights in the 7 days that end on `localDate`, or null if none. */
export function calculateTrend(
  dailyWeights: readonly DailyWeight[],
  localDate: LocalDate,
): number | null {
  const days = filterByRange(dailyWeights, getRangeEndingOn(localDate, TREND_DAY_COUNT));
  return calculateMean(days.map((day) => day.weightKg));
}

/** Adds the trend to each of `dailyWeights`, which must be ordered oldest first. */
export function listTrendPoints(dailyWeights: readonly DailyWeight[]): TrendPoint[] {
  return dailyWeights.map((day, index) => {
    const recentDays = dailyWeights.slice(Math.max(0, index + 1 - TREND_DAY_COUNT), index + 1);
    return { ...day, trendKg: calculateTrend(recentDays, day.localDate) ?? day.weightKg };
  });
}
