import type { Profile } from '../entities';
import { addDays, DAYS_PER_WEEK, type LocalDate } from '../localDate';
import { removeFloatError } from '../numbers';
import type { WeightRate } from './weightRate';

const MIN_GOAL_BMI = 18.5;
const MIN_SPAN_DAY_COUNT = 4 * DAYS_PER_WEEK;
const MAX_PROJECTION_DAY_COUNT = 730;
const CM_PER_METER = 100;

type Goal = Pick<Profile, 'goalWeightKg' | 'heightCm'>;

export interface WeightProgress {
  trendKg: number;
  rate: WeightRate | null;
  isPlateau: boolean;
}

export type GoalProjection =
  /** Show only the month of `goalDate`. */
  | { status: 'projected'; goalDate: LocalDate }
  | { status: 'reached' | 'goal_too_low' | 'not_enough_data' | 'not_falling' | 'too_distant' };

export function isGoalBelowHealthyBmi({ goalWeightKg, heightCm }: Goal): boolean {
  return removeFloatError(goalWeightKg / (heightCm / CM_PER_METER) ** 2) < MIN_GOAL_BMI;
}

export function projectGoal(
  goal: Goal,
  { trendKg, rate, isPlateau }: WeightProgress,
  today: LocalDate,
): GoalProjection {
  if (isGoalBelowHealthyBmi(goal)) return { status: 'goal_too_low' };
  if (removeFloatError(trendKg) <= removeFloatError(goal.goalWeightKg))
    return { status: 'reached' };
  if (!rate || rate.spanDayCount < MIN_SPAN_DAY_COUNT) return { status: 'not_enough_data' };
  if (isPlateau || rate.kgPerWeek >= 0) return { status: 'not_falling' };

  const weekCount = (goal.goalWeightKg - trendKg) / rate.kgPerWeek;
  const dayCount = Math.ceil(removeFloatError(weekCount * DAYS_PER_WEEK));
  if (dayCount > MAX_PROJECTION_DAY_COUNT) return { status: 'too_distant' };
  return { status: 'projected', goalDate: addDays(today, dayCount) };
}
