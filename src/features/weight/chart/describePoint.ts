import type { TFunction } from 'i18next';

import type { ChartPoint } from '@/core/weight/chartSeries';
import type { Formatters } from '@/i18n/formatters';

export interface Reading {
  label: string;
  weightKg: number;
}

/** A day reads as its weight, with its trend in the label. A bucket reads as its mean. */
export function describePoint(
  t: TFunction,
  { formatDateRange, formatDay, formatWeight }: Formatters,
  { startDate, localDate, weightKg, trendKg }: ChartPoint,
): Reading {
  if (weightKg === null) {
    const range = formatDateRange({ startDate, endDate: localDate });
    return { label: t('weight.chart.rangeReading', { range }), weightKg: trendKg };
  }
  const values = { day: formatDay(localDate), weight: formatWeight(trendKg) };
  return { label: t('weight.chart.dayReading', values), weightKg };
}
