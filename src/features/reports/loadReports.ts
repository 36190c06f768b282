import { DAYS_PER_WEEK, extendRangeStart, type DateRange, type LocalDate } from '@/core/localDate';
import { buildVisitReport, type VisitReport } from '@/core/reports/visitReport';
import { buildWeeklyReport, getWeekRange, type WeeklyReport } from '@/core/reports/weeklyReport';
import type { Database } from '@/db/database';
import { getReportLog } from '@/db/repositories/reportRepository';

export async function loadWeeklyReport(
  database: Database,
  weekStart: LocalDate,
  today: LocalDate,
): Promise<WeeklyReport> {
  const twoWeeks = extendRangeStart(getWeekRange(weekStart), DAYS_PER_WEEK);
  return buildWeeklyReport(await getReportLog(database, twoWeeks), weekStart, today);
}

export async function loadVisitReport(
  database: Database,
  range: DateRange,
  today: LocalDate,
  firstWeekdayIndex: number,
): Promise<VisitReport> {
  return buildVisitReport(await getReportLog(database, range), range, today, firstWeekdayIndex);
}
