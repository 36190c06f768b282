import { SEVERITY_LEVELS } from '@/core/entities';
import type { DateRange } from '@/core/localDate';
import { html, type Markup } from '@/core/reports/html';
import type { RangeSummary, SymptomTally } from '@/core/reports/rangeSummary';

import type { ReportContext } from '../reportContext';
import { formatAverage, getAverageMetrics, MISSING_VALUE } from '../reportMetrics';
import { renderCaption, renderSection, renderTable, type TableColumn } from './reportParts';

interface SummaryTableOptions {
  metricLabel: 'dayLabel' | 'averageLabel';
  formatDates(range: DateRange): string;
}

function formatCount({ formatters }: ReportContext, count: number): string {
  return count === 0 ? MISSING_VALUE : formatters.formatNumber(count);
}

/** One row for each of `summaries`, which are days or weeks. */
export function renderSummaryTable(
  context: ReportContext,
  summaries: RangeSummary[],
  { metricLabel, formatDates }: SummaryTableOptions,
): Markup {
  const { t } = context;
  const averageColumns = Object.values(getAverageMetrics(context)).map(
    (metric): TableColumn<RangeSummary> => ({
      heading: metric[metricLabel],
      kind: 'number',
      renderCell: (summary) => formatAverage(metric, summary),
    }),
  );
  return renderTable<RangeSummary>(
    [
      { heading: t('reports.date'), kind: 'date', renderCell: ({ range }) => formatDates(range) },
      ...averageColumns,
      {
        heading: t('shell.screens.doses'),
        kind: 'number',
        renderCell: ({ adherence }) => formatCount(context, adherence.takenCount),
      },
      {
        heading: t('shell.screens.symptoms'),
        kind: 'number',
        renderCell: ({ symptomCount }) => formatCount(context, symptomCount),
      },
    ],
    summaries,
  );
}

export function renderSymptomTallies(context: ReportContext, tallies: SymptomTally[]): Markup {
  const { t, formatters } = context;
  const title = t('reports.visit.symptomsBySeverity');
  if (tallies.length === 0) return renderSection(title, renderCaption(t('reports.noneLogged')));
  const severityColumns = SEVERITY_LEVELS.map((severity, index): TableColumn<SymptomTally> => ({
    heading: formatters.formatNumber(severity),
    kind: 'count',
    renderCell: ({ severityCounts }) => formatCount(context, severityCounts[index]),
  }));
  const columns: TableColumn<SymptomTally>[] = [
    {
      heading: t('common.symptom'),
      kind: 'text',
      renderCell: ({ type }) => t(`symptoms.types.${type}`),
    },
    ...severityColumns,
    {
      heading: t('reports.total'),
      kind: 'number',
      renderCell: ({ count }) => html`<b>${formatters.formatNumber(count)}</b>`,
    },
  ];
  return renderSection(title, [
    renderTable(columns, tallies),
    renderCaption(t('reports.visit.severityScale')),
  ]);
}
