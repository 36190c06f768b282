import type { DailyWeight } from '../dailyTotals';
import {
  addDays,
  filterByRange,
  getRangeEndingOn,
  type DateRange,
  type LocalDate,
} from '../localDate';
import { calculateSum, roundToDecimals } from '../numbers';
import { calculateTrend, TREND_DAY_COUNT } from './weightTrend';

export const PLATEAU_DAY_COUNT = 2 * TREND_DAY_COUNT;

const CHANGE_THRESHOLD_KG = 0.2;
const MIN_WEIGH_IN_COUNT = 6;
const MIN_WEIGH_IN_COUNT_PER_HALF = 2;
/** Removes the floating-point error that subtracting two means leaves. */
const CHANGE_DECIMAL_COUNT = 9;

export interface Plateau {
  range: DateRange;
  /** The 7-day average of the second half. */
  trendKg: number;
  /** The second half's average less the first half's. */
  changeKg: number;
  weighInCount: number;
}

/** Compares the halves of the 14 days that end today, or yesterday if today has no weigh-in. */
export function detectPlateau(
  dailyWeights: readonly DailyWeight[],
  today: LocalDate,
): Plateau | null {
  const endDate = dailyWeights.some((day) => day.localDate === today) ? today : addDays(today, -1);
  const middleDate = addDays(endDate, -TREND_DAY_COUNT);
  const earlierTrendKg = calculateTrend(dailyWeights, middleDate);
  const trendKg = calculateTrend(dailyWeights, endDate);
  if (earlierTrendKg === null || trendKg === null) return null;

  const halfCounts = [middleDate, endDate].map((halfEndDate) => {
    const days = filterByRange(dailyWeights, getRangeEndingOn(halfEndDate, TREND_DAY_COUNT));
    return calculateSum(days.map((day) => day.weighInCount));
  });
  const weighInCount = calculateSum(halfCounts);
  const changeKg = roundToDecimals(trendKg - earlierTrendKg, CHANGE_DECIMAL_COUNT);
  const isPlateau =
    weighInCount >= MIN_WEIGH_IN_COUNT &&
    Math.min(...halfCounts) >= MIN_WEIGH_IN_COUNT_PER_HALF &&
    Math.abs(changeKg) < CHANGE_THRESHOLD_KG;
  if (!isPlateau) return null;
  return { range: getRangeEndingOn(endDate, PLATEAU_DAY_COUNT), trendKg, changeKg, weighInCount };
}
