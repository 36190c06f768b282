import type { DailyNutrition } from '../dailyTotals';
import { removeFloatError } from '../numbers';
import { isGoalBelowHealthyBmi } from '../weight/goalProjection';
import type { CoachFacts } from './coachFacts';

const FAST_LOSS_KG_PER_WEEK = 1.5;

/** Returns the weekly loss, as a positive number, only when it is very fast. */
export function getFastLossKg({ kgPerWeek }: CoachFacts): number | null {
  const lossKg = removeFloatError(-(kgPerWeek ?? 0));
  return lossKg > FAST_LOSS_KG_PER_WEEK ? lossKg : null;
}

export function isUnderFloor(facts: CoachFacts, { kcal }: Pick<DailyNutrition, 'kcal'>): boolean {
  return Math.round(kcal) < facts.floorKcal;
}

/** Excludes today, which is incomplete. */
export function listDaysUnderFloor(facts: CoachFacts): DailyNutrition[] {
  return facts.dailyNutrition.filter(
    (day) => day.localDate < facts.today && isUnderFloor(facts, day),
  );
}

export function wasYesterdayUnderFloor(facts: CoachFacts): boolean {
  return listDaysUnderFloor(facts).some((day) => day.localDate === facts.yesterday);
}

/** True when praise could encourage eating too little or losing too much. */
export function isPraiseUnsafe(facts: CoachFacts): boolean {
  return (
    getFastLossKg(facts) !== null ||
    wasYesterdayUnderFloor(facts) ||
    isGoalBelowHealthyBmi(facts.profile)
  );
}
