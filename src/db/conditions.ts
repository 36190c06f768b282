import { between, sql, type Column, type SQL } from 'drizzle-orm';

import type { DateRange } from '@/core/localDate';

export function matchDateRange(table: { localDate: Column }, range: DateRange): SQL {
  return between(table.localDate, range.startDate, range.endDate);
}

/** Binds `values` as one JSON parameter, so their number can exceed SQLite's limit on parameters. */
export function matchAnyValue(column: Column, values: readonly string[]): SQL {
  return sql`${column} in (select value from json_each(${JSON.stringify(values)}))`;
}
