import { sql } from 'drizzle-orm';

import type { DateRange, LocalDate } from '@/core/localDate';
import type { ChartPoint } from '@/core/weight/chartSeries';

import { matchDateRange } from '../conditions';
import type { Database } from '../database';
import { weights } from '../schema';

/**
 * Splits `range` into buckets of `bucketDayCount` days, counted from its end, and returns the mean of
 * the daily weights in each bucket that has any. Oldest first.
 */
export async function listBucketPoints(
  database: Database,
  range: DateRange,
  bucketDayCount: number,
): Promise<ChartPoint[]> {
  const rows = await database.values<[LocalDate, LocalDate, number]>(sql`
    select min(local_date), max(local_date), avg(daily_kg)
    from (
      select local_date, avg(weight_kg) as daily_kg
      from ${weights}
      where ${matchDateRange(weights, range)}
      group by local_date
    )
    group by cast((julianday(${range.endDate}) - julianday(local_date)) / ${bucketDayCount} as integer)
    order by min(local_date)`);
  return rows.map(([startDate, localDate, trendKg]) => ({
    startDate,
    localDate,
    weightKg: null,
    trendKg,
  }));
}
