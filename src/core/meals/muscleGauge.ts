import type { DailyNutrition } from '../dailyTotals';
import {
  DAYS_PER_WEEK,
  filterByRange,
  getRangeEndingOn,
  type DateRange,
  type LocalDate,
} from '../localDate';
import { calculateSum, roundToDecimals } from '../numbers';

export const MIN_GAUGE_DAY_COUNT = 3;
export const MUSCLE_BANDS = ['low', 'fair', 'good'] as const;
export type MuscleBand = (typeof MUSCLE_BANDS)[number];

/** The lowest percentage of each band. */
export const BAND_START_PERCENTS: Record<MuscleBand, number> = { low: 0, fair: 60, good: 90 };

export type MuscleGauge =
  | { status: 'not_enough_data'; dayCount: number }
  | {
      status: 'ready';
      dayCount: number;
      averageProteinG: number;
      /** A whole number from 0 to 100. */
      percent: number;
      band: MuscleBand;
    };

/** Returns the dates that `calculateMuscleGauge` reads: today and the 7 days before it. */
export function getMuscleGaugeRange(today: LocalDate): DateRange {
  return getRangeEndingOn(today, DAYS_PER_WEEK + 1);
}

function getBand(percent: number): MuscleBand {
  if (percent >= BAND_START_PERCENTS.good) return 'good';
  return percent >= BAND_START_PERCENTS.fair ? 'fair' : 'low';
}

/** Today is incomplete, so it counts only while there are too few earlier days. */
export function calculateMuscleGauge(
  dailyNutrition: readonly DailyNutrition[],
  targetG: number,
  today: LocalDate,
): MuscleGauge {
  const range = getMuscleGaugeRange(today);
  const recentDays = filterByRange(dailyNutrition, range);
  const earlierDays = recentDays.filter((day) => day.localDate < today);
  const days = earlierDays.length >= MIN_GAUGE_DAY_COUNT ? earlierDays : recentDays;
  const dayCount = days.length;
  if (dayCount < MIN_GAUGE_DAY_COUNT) return { status: 'not_enough_data', dayCount };

  const averageProteinG = calculateSum(days.map((day) => day.proteinG)) / dayCount;
  const percent = Math.min(100, roundToDecimals((100 * averageProteinG) / targetG, 0));
  return { status: 'ready', dayCount, averageProteinG, percent, band: getBand(percent) };
}
