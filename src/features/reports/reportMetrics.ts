import type { DateRange } from '@/core/localDate';
import type { RangeSummary } from '@/core/reports/rangeSummary';
import { convertMlToUnits } from '@/core/units';
import type { Tone } from '@/design/colors';

import type { ReportContext } from './reportContext';

export const MISSING_VALUE = '–';

export type AverageName = keyof RangeSummary['averages'];

export interface AverageMetric {
  name: AverageName;
  /** For one day's value, such as "Protein". */
  dayLabel: string;
  /** For an average, such as "Protein per day". */
  averageLabel: string;
  tone: Tone;
  target: number | null;
  formatValue(value: number): string;
  /** Without the unit, for a chart. */
  formatMark(value: number): string;
}

export function getAverageMetrics({
  t,
  formatters,
  profile,
}: ReportContext): Record<AverageName, AverageMetric> {
  return {
    weightKg: {
      name: 'weightKg',
      dayLabel: t('common.weight'),
      averageLabel: t('reports.averageWeight'),
      tone: 'primary',
      target: null,
      formatValue: formatters.formatWeight,
      formatMark: formatters.formatWeightValue,
    },
    proteinG: {
      name: 'proteinG',
      dayLabel: t('common.protein'),
      averageLabel: t('reports.proteinPerDay'),
      tone: 'protein',
      target: profile.proteinTargetG,
      formatValue: formatters.formatGrams,
      formatMark: formatters.formatNumber,
    },
    // The calorie goal changes with each weigh-in, so today's does not apply to a past week.
    kcal: {
      name: 'kcal',
      dayLabel: t('common.calories'),
      averageLabel: t('reports.caloriesPerDay'),
      tone: 'calories',
      target: null,
      formatValue: formatters.formatKcal,
      formatMark: formatters.formatNumber,
    },
    waterMl: {
      name: 'waterMl',
      dayLabel: t('common.water'),
      averageLabel: t('reports.waterPerDay'),
      tone: 'water',
      target: null,
      formatValue: formatters.formatVolume,
      formatMark: (ml) => formatters.formatNumber(convertMlToUnits(ml, formatters.units)),
    },
  };
}

export function formatAverage(metric: AverageMetric, summary: RangeSummary): string {
  const value = summary.averages[metric.name];
  return value === null ? MISSING_VALUE : metric.formatValue(value);
}

export function formatChange({ t }: ReportContext, metric: AverageMetric, change: number): string {
  const value = metric.formatValue(Math.abs(change));
  if (value === metric.formatValue(0)) return t('reports.weekly.noChange');
  return t(change < 0 ? 'units.negative' : 'units.positive', { value });
}

export function formatPeriod({ formatters }: ReportContext, range: DateRange): string {
  if (range.startDate === range.endDate) return formatters.formatDate(range.startDate);
  return formatters.formatDateRange(range);
}

/** Returns "3 of 4", or only the doses taken when none was expected. */
export function formatAdherence({ t, formatters }: ReportContext, summary: RangeSummary): string {
  const { takenCount, expectedCount } = summary.adherence;
  const value = formatters.formatNumber(takenCount);
  if (expectedCount === 0) return value;
  return t('common.valueOfTarget', { value, target: formatters.formatNumber(expectedCount) });
}
