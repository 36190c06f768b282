import { addDays, DAYS_PER_WEEK, listDates, type DateRange, type LocalDate } from '../localDate';
import { summarizeRange, type RangeSummary, type ReportLog } from './rangeSummary';

export interface WeeklyReport {
  week: RangeSummary;
  previousWeek: RangeSummary;
  /** One summary for each of the week's seven days. */
  days: RangeSummary[];
  /** The week's averages less the previous week's. Null where either is unknown. */
  changes: RangeSummary['averages'];
}

export function getWeekRange(weekStart: LocalDate): DateRange {
  return { startDate: weekStart, endDate: addDays(weekStart, DAYS_PER_WEEK - 1) };
}

export function buildWeeklyReport(
  log: ReportLog,
  weekStart: LocalDate,
  today: LocalDate,
): WeeklyReport {
  const week = summarizeRange(log, getWeekRange(weekStart), today);
  const previousWeek = summarizeRange(log, getWeekRange(addDays(weekStart, -DAYS_PER_WEEK)), today);

  function calculateChange(metric: keyof RangeSummary['averages']): number | null {
    const value = week.averages[metric];
    const previousValue = previousWeek.averages[metric];
    return value === null || previousValue === null ? null : value - previousValue;
  }

  return {
    week,
    previousWeek,
    days: listDates(week.range).map((date) =>
      summarizeRange(log, { startDate: date, endDate: date }, today),
    ),
    changes: {
      weightKg: calculateChange('weightKg'),
      proteinG: calculateChange('proteinG'),
      kcal: calculateChange('kcal'),
      waterMl: calculateChange('waterMl'),
    },
  };
}
