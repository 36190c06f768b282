import { listDosePeriods, MAX_PERIOD_TAIL_DAY_COUNT } from '@/core/doses/dosePeriods';
import { extendRangeStart, type DateRange, type LocalDate } from '@/core/localDate';
import {
  getBucketDayCount,
  getChartRange,
  listDailyPoints,
  type ChartPoint,
  type ChartSeries,
  type ChartSpan,
} from '@/core/weight/chartSeries';
import { TREND_DAY_COUNT } from '@/core/weight/weightTrend';
import type { Database } from '@/db/database';
import { listDailyWeights } from '@/db/repositories/dailyTotalsRepository';
import { listDoses } from '@/db/repositories/doseRepository';
import { listMedications } from '@/db/repositories/medicationRepository';
import { listBucketPoints } from '@/db/repositories/weightChartRepository';
import { getFirstWeight } from '@/db/repositories/weightRepository';

async function loadDailyPoints(database: Database, range: DateRange): Promise<ChartPoint[]> {
  const dailyWeights = await listDailyWeights(
    database,
    extendRangeStart(range, TREND_DAY_COUNT - 1),
  );
  return listDailyPoints(dailyWeights, range);
}

export async function loadChartSeries(
  database: Database,
  span: ChartSpan,
  today: LocalDate,
): Promise<ChartSeries> {
  const firstEntry = await getFirstWeight(database);
  const range = getChartRange(span, firstEntry?.localDate ?? today, today);
  const bucketDayCount = getBucketDayCount(range);
  const [points, doses, medications] = await Promise.all([
    bucketDayCount === 1
      ? loadDailyPoints(database, range)
      : listBucketPoints(database, range, bucketDayCount),
    listDoses(database, extendRangeStart(range, MAX_PERIOD_TAIL_DAY_COUNT)),
    listMedications(database),
  ]);
  // A bucket's mean is not a trend value, so the change is measured from the first day itself.
  const startDate = points.at(0)?.startDate;
  const [startPoint] = startDate
    ? await loadDailyPoints(database, { startDate, endDate: startDate })
    : [];
  return {
    range,
    points,
    startTrendKg: startPoint?.trendKg ?? null,
    dosePeriods: listDosePeriods(doses, medications, today).filter(
      (period) => period.endDate >= range.startDate,
    ),
  };
}
