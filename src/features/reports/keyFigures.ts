import type { RangeSummary } from '@/core/reports/rangeSummary';
import type { VisitReport } from '@/core/reports/visitReport';
import type { WeeklyReport } from '@/core/reports/weeklyReport';
import type { Tone } from '@/design/colors';
import { describeInterval, getMedicationName } from '@/features/medication/medicationText';

import type { ReportContext } from './reportContext';
import {
  formatAdherence,
  formatAverage,
  formatChange,
  getAverageMetrics,
  MISSING_VALUE,
  type AverageMetric,
  type AverageName,
} from './reportMetrics';

/** One headline figure, with the same text on the screen and in the PDF. */
export interface KeyFigure {
  label: string;
  value: string;
  tone: Tone;
  /** A short comparison that is shown beside `value`. */
  change?: string;
  details: string[];
}

export type WeeklyFigures = Record<AverageName | 'doses' | 'symptoms', KeyFigure>;

function listTargetDetails({ t }: ReportContext, metric: AverageMetric): string[] {
  if (metric.target === null) return [];
  return [t('reports.target', { value: metric.formatValue(metric.target) })];
}

export function describeWeeklyReport(
  context: ReportContext,
  { week, previousWeek, changes }: WeeklyReport,
): WeeklyFigures {
  const { t, formatters } = context;
  const metrics = getAverageMetrics(context);

  function compareWeeks(
    formatSummary: (summary: RangeSummary) => string,
  ): Pick<KeyFigure, 'value' | 'details'> {
    const value = formatSummary(week);
    const previousValue = previousWeek.isEmpty ? MISSING_VALUE : formatSummary(previousWeek);
    const details = value === MISSING_VALUE ? [t('reports.noneLogged')] : [];
    if (previousValue !== MISSING_VALUE) {
      details.push(t('reports.weekly.weekBefore', { value: previousValue }));
    }
    return { value, details };
  }

  function describeAverage(metric: AverageMetric): KeyFigure {
    const { value, details } = compareWeeks((summary) => formatAverage(metric, summary));
    const change = changes[metric.name];
    return {
      label: metric.averageLabel,
      tone: metric.tone,
      value,
      change: change === null ? undefined : formatChange(context, metric, change),
      details: [...details, ...listTargetDetails(context, metric)],
    };
  }

  return {
    weightKg: describeAverage(metrics.weightKg),
    doses: {
      label: t('reports.dosesTaken'),
      tone: 'dose',
      ...compareWeeks((summary) => formatAdherence(context, summary)),
    },
    symptoms: {
      label: t('shell.screens.symptoms'),
      tone: 'symptom',
      ...compareWeeks((summary) => formatters.formatNumber(summary.symptomCount)),
    },
    proteinG: describeAverage(metrics.proteinG),
    kcal: describeAverage(metrics.kcal),
    waterMl: describeAverage(metrics.waterMl),
  };
}

function describeLatestDose({ t, formatters }: ReportContext, report: VisitReport): KeyFigure {
  const figure = { label: t('reports.visit.latestDose'), tone: 'dose' } as const;
  const period = report.dosePeriods.at(-1);
  if (!period) return { ...figure, value: MISSING_VALUE, details: [t('reports.noneLogged')] };
  const { medication, doseMg } = period;
  return {
    ...figure,
    value: formatters.formatDose(doseMg),
    details: [getMedicationName(t, medication), describeInterval(t, medication.intervalDays)],
  };
}

function describeWeightChange({ t, formatters }: ReportContext, report: VisitReport): KeyFigure {
  const figure = { label: t('reports.visit.weightChange'), tone: 'primary' } as const;
  if (!report.weightChange) {
    const [onlyDay] = report.trendPoints;
    const detail = onlyDay ? formatters.formatWeight(onlyDay.weightKg) : t('reports.noneLogged');
    return { ...figure, value: MISSING_VALUE, details: [detail] };
  }
  const { first, last, changeKg, changeRatio } = report.weightChange;
  const value = formatters.formatPercent(Math.abs(changeRatio), 1);
  const signedPercent = t(changeRatio < 0 ? 'units.negative' : 'units.positive', { value });
  return {
    ...figure,
    value: formatters.formatWeightChange(changeKg),
    change: value === formatters.formatPercent(0) ? undefined : signedPercent,
    details: [
      t('reports.visit.fromTo', {
        start: formatters.formatWeight(first.weightKg),
        end: formatters.formatWeight(last.weightKg),
      }),
    ],
  };
}

export function describeVisitReport(context: ReportContext, report: VisitReport): KeyFigure[] {
  const { t } = context;
  const { summary } = report;
  const { proteinG: protein } = getAverageMetrics(context);
  return [
    describeWeightChange(context, report),
    describeLatestDose(context, report),
    {
      label: t('reports.dosesTaken'),
      tone: 'dose',
      value: formatAdherence(context, summary),
      details: summary.adherence.expectedCount > 0 ? [t('reports.visit.expectedHint')] : [],
    },
    {
      label: protein.averageLabel,
      tone: protein.tone,
      value: formatAverage(protein, summary),
      details: [
        ...listTargetDetails(context, protein),
        t('reports.visit.loggedDays', { count: summary.nutritionDayCount }),
      ],
    },
  ];
}
