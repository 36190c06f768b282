import type { DailyWeight } from '../dailyTotals';
import type { DosePeriod } from '../doses/dosePeriods';
import {
  countRangeDays,
  DAYS_PER_WEEK,
  getRangeEndingOn,
  type DateRange,
  type LocalDate,
} from '../localDate';
import { listTrendPoints } from './weightTrend';

export const CHART_SPANS = ['1M', '3M', '6M', '1Y', 'all'] as const;
export type ChartSpan = (typeof CHART_SPANS)[number];

const SPAN_DAY_COUNTS = { '1M': 30, '3M': 91, '6M': 182, '1Y': 365 };
const MAX_DAILY_POINT_COUNT = SPAN_DAY_COUNTS['1Y'];
const MAX_BUCKET_COUNT = 120;

/** One day, or in a downsampled chart the days from `startDate` to `localDate`. */
export interface ChartPoint {
  startDate: LocalDate;
  localDate: LocalDate;
  /** Null in a downsampled chart, where `trendKg` is the mean of the bucket. */
  weightKg: number | null;
  trendKg: number;
}

export interface ChartSeries {
  range: DateRange;
  points: ChartPoint[];
  /** The trend on the first day in `range` that has a weigh-in, or null if none has. */
  startTrendKg: number | null;
  dosePeriods: DosePeriod[];
}

/** The range ends on `endDate`. It is cut at `firstDate`, but covers at least a week. */
export function getChartRange(
  span: ChartSpan,
  firstDate: LocalDate,
  endDate: LocalDate,
): DateRange {
  const logDayCount = Math.max(DAYS_PER_WEEK, countRangeDays({ startDate: firstDate, endDate }));
  const dayCount = span === 'all' ? logDayCount : Math.min(logDayCount, SPAN_DAY_COUNTS[span]);
  return getRangeEndingOn(endDate, dayCount);
}

/** Returns the days that one point stands for: 1 for up to a year, and whole weeks beyond it. */
export function getBucketDayCount(range: DateRange): number {
  const dayCount = countRangeDays(range);
  if (dayCount <= MAX_DAILY_POINT_COUNT) return 1;
  return DAYS_PER_WEEK * Math.ceil(dayCount / DAYS_PER_WEEK / MAX_BUCKET_COUNT);
}

/** `dailyWeights` must include the 6 days before `range`, which its first trend values need. */
export function listDailyPoints(
  dailyWeights: readonly DailyWeight[],
  range: DateRange,
): ChartPoint[] {
  return listTrendPoints(dailyWeights)
    .filter(({ localDate }) => localDate >= range.startDate)
    .map(({ localDate, weightKg, trendKg }) => ({
      startDate: localDate,
      localDate,
      weightKg,
      trendKg,
    }));
}
