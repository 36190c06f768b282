import type { DosePeriod } from '@/core/doses/dosePeriods';
import type { DateRange, LocalDate } from '@/core/localDate';
import { clamp, roundToDecimals } from '@/core/numbers';
import { html, type Markup } from '@/core/reports/html';
import type { VisitReport } from '@/core/reports/visitReport';
import { convertKgToUnits } from '@/core/units';
import {
  buildDateAxis,
  buildWeightAxis,
  getDateFraction,
  getWeightFraction,
} from '@/core/weight/chartAxes';

import type { ReportContext } from '../reportContext';

const SIZE = { width: 700, height: 212 };
const PLOT = { left: 28, right: 698, top: 4, bottom: 170 };
const BAND = { top: 175, height: 17, baseline: 187 };
const DATE_BASELINE = 207;
/** Keeps a centred date label inside the chart. */
const DATE_LABEL_HALF_WIDTH = 36;
/** An estimate, because the text cannot be measured before the page is rendered. */
const CHARACTER_WIDTH = 6.4;

function getX(localDate: LocalDate, range: DateRange): number {
  // A range of one day has no extent to divide.
  const fraction = range.startDate === range.endDate ? 0.5 : getDateFraction(localDate, range);
  return roundToDecimals(PLOT.left + fraction * (PLOT.right - PLOT.left), 1);
}

function renderDoseBand(
  { formatters }: ReportContext,
  period: DosePeriod,
  range: DateRange,
): Markup {
  const x = getX(period.startDate, range);
  const width = Math.max(1, getX(period.endDate, range) - x);
  const label = [
    formatters.formatDose(period.doseMg),
    formatters.formatDoseValue(period.doseMg),
  ].find((text) => text.length * CHARACTER_WIDTH <= width);
  // prettier-ignore
  return html`
    <line class="dose-start" x1="${x}" x2="${x}" y1="${PLOT.top}" y2="${BAND.top}" />
    <rect class="dose-band" x="${x}" y="${BAND.top}" width="${width}" height="${BAND.height}" rx="3" />
    <text class="dose-label" x="${x + width / 2}" y="${BAND.baseline}" text-anchor="middle">${label ?? ''}</text>`;
}

function renderDateLabels({ formatters }: ReportContext, range: DateRange): Markup[] {
  const { unit, ticks } = buildDateAxis(range);
  const dateStyle = unit === 'day' ? 'monthDay' : 'medium';
  return [...new Set(ticks)].map((date) => {
    const x = clamp(getX(date, range), {
      min: DATE_LABEL_HALF_WIDTH,
      max: SIZE.width - DATE_LABEL_HALF_WIDTH,
    });
    // prettier-ignore
    return html`<text x="${x}" y="${DATE_BASELINE}" text-anchor="middle">${formatters.formatDate(date, dateStyle)}</text>`;
  });
}

/** `report.trendPoints` must not be empty. No part of the chart is told apart by colour alone. */
export function renderWeightChart(context: ReportContext, report: VisitReport): Markup {
  const { units, formatNumber } = context.formatters;
  const { trendPoints, dosePeriods } = report;
  const { range } = report.summary;
  const points = trendPoints.map(({ localDate, weightKg, trendKg }) => ({
    x: getX(localDate, range),
    weight: convertKgToUnits(weightKg, units),
    trend: convertKgToUnits(trendKg, units),
  }));
  const axis = buildWeightAxis(points.flatMap(({ weight, trend }) => [weight, trend]));
  const getY = (weight: number): number =>
    roundToDecimals(PLOT.bottom - getWeightFraction(weight, axis) * (PLOT.bottom - PLOT.top), 1);

  // prettier-ignore
  return html`<svg viewBox="0 0 ${SIZE.width} ${SIZE.height}">
    ${axis.ticks.map((tick) => html`
      <line class="grid-line" x1="${PLOT.left}" x2="${PLOT.right}" y1="${getY(tick)}" y2="${getY(tick)}" />
      <text x="${PLOT.left / 2}" y="${getY(tick)}" text-anchor="middle" dominant-baseline="middle">${formatNumber(tick)}</text>`)}
    ${dosePeriods.map((period) => renderDoseBand(context, period, range))}
    ${renderDateLabels(context, range)}
    ${points.map(({ x, weight }) => html`<circle class="weigh-in" cx="${x}" cy="${getY(weight)}" r="1.8" />`)}
    <polyline class="trend" points="${points.map(({ x, trend }) => `${x},${getY(trend)} `)}" />
  </svg>`;
}
