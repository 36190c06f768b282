import type { Units } from '../entities';
import { convertKgToUnits } from '../units';
import { buildWeightAxis, getDateFraction, getWeightFraction, type WeightAxis } from './chartAxes';
import type { ChartSeries } from './chartSeries';

/** Coordinates are fractions of the plot: 0 is its left or bottom edge, and 1 the opposite one. */
export type PlotPoint = { x: number; trendY: number; weightY: number | null };

export interface Plot {
  weightAxis: WeightAxis;
  plotPoints: PlotPoint[];
}

/** `points` must not be empty. */
export function buildPlot({ points, range }: ChartSeries, units: Units): Plot {
  const weightsKg = points.flatMap(({ trendKg, weightKg }) => [trendKg, weightKg ?? trendKg]);
  const weightAxis = buildWeightAxis(
    weightsKg.map((weightKg) => convertKgToUnits(weightKg, units)),
  );
  const toY = (weightKg: number): number =>
    getWeightFraction(convertKgToUnits(weightKg, units), weightAxis);
  return {
    weightAxis,
    plotPoints: points.map(({ localDate, trendKg, weightKg }) => ({
      x: getDateFraction(localDate, range),
      trendY: toY(trendKg),
      weightY: weightKg === null ? null : toY(weightKg),
    })),
  };
}
