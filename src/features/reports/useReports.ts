import type { UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import type { DateRange, LocalDate } from '@/core/localDate';
import { getDefaultPaperSize, type PaperSize } from '@/core/reports/paper';
import type { VisitReport } from '@/core/reports/visitReport';
import type { WeeklyReport } from '@/core/reports/weeklyReport';
import { getFirstLogDate } from '@/db/repositories/reportRepository';
import { useDatabaseQuery } from '@/features/data/useDatabaseQuery';
import { useProfile } from '@/features/profile/useProfile';
import { useFormatters } from '@/i18n/useFormatters';
import { useServices } from '@/services/useServices';

import { loadVisitReport, loadWeeklyReport } from './loadReports';
import type { ReportContext } from './reportContext';

const REPORT_TABLES = ['doses', 'medications', 'weights', 'meals', 'water', 'symptoms'] as const;

export function useReportContext(): ReportContext {
  const { t, i18n } = useTranslation();
  return { t, formatters: useFormatters(), direction: i18n.dir(), profile: useProfile() };
}

export function useDefaultPaperSize(): PaperSize {
  return getDefaultPaperSize(useServices().locale.getPhoneLocale().regionCode);
}

export function useFirstLogDateQuery(): UseQueryResult<LocalDate | null> {
  return useDatabaseQuery({ key: ['firstLogDate'], tables: REPORT_TABLES, load: getFirstLogDate });
}

export function useWeeklyReportQuery(weekStart: LocalDate): UseQueryResult<WeeklyReport> {
  const { today } = useFormatters();
  return useDatabaseQuery({
    key: ['weeklyReport', weekStart, today],
    tables: REPORT_TABLES,
    load: (database) => loadWeeklyReport(database, weekStart, today),
    keepsPreviousData: true,
  });
}

export function useVisitReportQuery(range: DateRange): UseQueryResult<VisitReport> {
  const { today, firstWeekdayIndex } = useFormatters();
  return useDatabaseQuery({
    key: ['visitReport', range, today, firstWeekdayIndex],
    tables: REPORT_TABLES,
    load: (database) => loadVisitReport(database, range, today, firstWeekdayIndex),
    keepsPreviousData: true,
  });
}
