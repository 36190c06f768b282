import { addDays, countDaysBetween, isInRange, type DateRange, type LocalDate } from '../localDate';
import { removeFloatError, type NumberRange } from '../numbers';

const MAX_TICK_COUNT = 4;
const WEIGHT_STEPS = [1, 2, 4, 5, 10, 20, 25, 50, 100, 200, 250];
/** Keeps the daily fluctuation of a flat log from filling the chart's height. */
const MIN_WEIGHT_SPAN = 3;
const WEIGHT_MARGIN_RATIO = 0.1;
const MAX_DAY_AXIS_DAY_COUNT = 70;
const DAY_STEPS = [2, 4, 7, 8, 14, 21];
const MONTH_STEPS = [1, 2, 3, 6, 12, 24, 60, 120, 240];
const MONTHS_PER_YEAR = 12;

export interface WeightAxis extends NumberRange {
  ticks: number[];
}

export interface DateAxis {
  unit: 'day' | 'month' | 'year';
  ticks: LocalDate[];
}

/** Uses the smallest of `steps` that has at most `MAX_TICK_COUNT` multiples in the range. */
function findTicks(steps: number[], { min, max }: NumberRange): { step: number; ticks: number[] } {
  const countMultiples = (step: number): number =>
    Math.floor(max / step) - Math.ceil(min / step) + 1;
  const step =
    steps.find((candidate) => countMultiples(candidate) <= MAX_TICK_COUNT) ?? Math.max(...steps);
  const ticks = Array.from(
    { length: countMultiples(step) },
    (_, index) => (Math.ceil(min / step) + index) * step,
  );
  return { step, ticks };
}

/** `weights` are in the units shown, so that the ticks are whole numbers in those units. */
export function buildWeightAxis(weights: readonly number[]): WeightAxis {
  const [lowest, highest] = [Math.min(...weights), Math.max(...weights)];
  const span = Math.max(MIN_WEIGHT_SPAN, (highest - lowest) * (1 + 2 * WEIGHT_MARGIN_RATIO));
  const min = removeFloatError((lowest + highest - span) / 2);
  const range = { min, max: min + span };
  return { ...range, ticks: findTicks(WEIGHT_STEPS, range).ticks };
}

function toMonthNumber(localDate: LocalDate): number {
  const [year, month] = localDate.split('-').map(Number);
  return year * MONTHS_PER_YEAR + month - 1;
}

function getMonthStart(monthNumber: number): LocalDate {
  const month = String((monthNumber % MONTHS_PER_YEAR) + 1).padStart(2, '0');
  return `${Math.floor(monthNumber / MONTHS_PER_YEAR)}-${month}-01`;
}

export function buildDateAxis(range: DateRange): DateAxis {
  const dayCount = countDaysBetween(range.startDate, range.endDate);
  if (dayCount <= MAX_DAY_AXIS_DAY_COUNT) {
    const { ticks } = findTicks(DAY_STEPS, { min: 0, max: dayCount });
    return { unit: 'day', ticks: ticks.map((days) => addDays(range.endDate, 0 - days)).reverse() };
  }
  const { step, ticks } = findTicks(MONTH_STEPS, {
    min: toMonthNumber(addDays(range.startDate, -1)) + 1,
    max: toMonthNumber(range.endDate),
  });
  return { unit: step < MONTHS_PER_YEAR ? 'month' : 'year', ticks: ticks.map(getMonthStart) };
}

/** Returns 0 at the start of `range` and 1 at its end. A date outside it gives the nearer end. */
export function getDateFraction(localDate: LocalDate, range: DateRange): number {
  if (!isInRange(localDate, range)) return localDate < range.startDate ? 0 : 1;
  return (
    countDaysBetween(range.startDate, localDate) / countDaysBetween(range.startDate, range.endDate)
  );
}

/** Returns 0 at the bottom of `axis` and 1 at its top. */
export function getWeightFraction(weight: number, { min, max }: WeightAxis): number {
  return (weight - min) / (max - min);
}

/** Returns the index of the element of `fractions` that is nearest to `fraction`. */
export function findNearestIndex(fractions: readonly number[], fraction: number): number {
  const distances = fractions.map((candidate) => Math.abs(candidate - fraction));
  return distances.indexOf(Math.min(...distances));
}
