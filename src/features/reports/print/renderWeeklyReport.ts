import type { WeeklyReport } from '@/core/reports/weeklyReport';

import { describeWeeklyReport } from '../keyFigures';
import type { ReportContext } from '../reportContext';
import { renderDisclaimer, renderDocument, renderKeyFigures, renderSection } from './reportParts';
import { renderSummaryTable, renderSymptomTallies } from './summaryTables';

const FIGURE_COLUMN_COUNT = 3;

export function renderWeeklyReport(context: ReportContext, report: WeeklyReport): string {
  const { t, formatters } = context;
  const dayTable = renderSummaryTable(context, report.days, {
    metricLabel: 'dayLabel',
    formatDates: ({ startDate }) => formatters.formatDate(startDate, 'weekdayMonthDay'),
  });
  return renderDocument(context, { title: t('reports.weekly.title'), range: report.week.range }, [
    renderKeyFigures(Object.values(describeWeeklyReport(context, report)), FIGURE_COLUMN_COUNT),
    renderSection(t('reports.weekly.dayByDay'), dayTable),
    renderSymptomTallies(context, report.week.symptomTallies),
    renderDisclaimer(context),
  ]);
}
