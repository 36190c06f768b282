import { getTableName, sql, type SQL } from 'drizzle-orm';

import { countStreakDays, findCurrentStreak } from '@/core/achievements/streak';
import { addDays, getRangeEndingOn, type DateRange, type LocalDate } from '@/core/localDate';

import { matchDateRange } from '../conditions';
import type { Database } from '../database';
import { doses, meals, photos, symptoms, victories, water, weights } from '../schema';

const ENTRY_TABLES = [doses, weights, meals, water, symptoms, photos, victories];
export const ENTRY_TABLE_NAMES = ENTRY_TABLES.map((table) => getTableName(table));
const INITIAL_WINDOW_DAY_COUNT = 64;
const WINDOW_GROWTH_FACTOR = 4;

/** Groups the distinct `local_date` values of `datesQuery` into ranges of consecutive days. */
async function listConsecutiveRanges(database: Database, datesQuery: SQL): Promise<DateRange[]> {
  // The day number minus the row number is constant within a range of consecutive days.
  const rows = await database.values<[LocalDate, LocalDate]>(sql`
    select min(local_date), max(local_date)
    from (
      select local_date, julianday(local_date) - row_number() over (order by local_date) as range_id
      from (${datesQuery})
    )
    group by range_id
    order by range_id`);
  return rows.map(([startDate, endDate]) => ({ startDate, endDate }));
}

/** Returns the streaks of days with any entry, clipped to `range`, oldest first. */
export function listLoggingStreaks(database: Database, range: DateRange): Promise<DateRange[]> {
  const dateQueries = ENTRY_TABLES.map(
    (table) => sql`select distinct local_date from ${table} where ${matchDateRange(table, range)}`,
  );
  return listConsecutiveRanges(database, sql.join(dateQueries, sql` union `));
}

/** Returns the streaks of days whose protein, in whole grams, reaches `targetG`, oldest first. */
export function listProteinStreaks(database: Database, targetG: number): Promise<DateRange[]> {
  return listConsecutiveRanges(
    database,
    sql`select local_date from ${meals}
        group by local_date having round(sum(${meals.proteinG})) >= ${targetG}`,
  );
}

/** Returns a day count. Reads a window that grows only until it contains the whole streak. */
export async function getCurrentStreak(database: Database, today: LocalDate): Promise<number> {
  for (let dayCount = INITIAL_WINDOW_DAY_COUNT; ; dayCount *= WINDOW_GROWTH_FACTOR) {
    const range = getRangeEndingOn(addDays(today, 1), dayCount);
    const streak = findCurrentStreak(await listLoggingStreaks(database, range), today);
    if (streak?.startDate !== range.startDate) return countStreakDays(streak);
  }
}
