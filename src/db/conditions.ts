import { between, type Column, type SQL } from 'drizzle-orm';

import type { DateRange } from '@/core/localDate';

export function matchDateRange(table: { localDate: Column }, range: DateRange): SQL {
  return between(table.localDate, range.startDate, range.endDate);
}
