import type { DailyNutrition } from '../dailyTotals';
import { removeFloatError } from '../numbers';
import type { CoachFacts } from './coachFacts';
import { EVENING_START_HOUR } from './situation';
import { filterByRange, getRangeEndingOn } from '../localDate';
import { isGoalBelowHealthyBmi } from '../weight/goalProjection';
import { calculateWeightRate } from '../weight/weightRate';

const FAST_LOSS_KG_PER_WEEK = 1.5;
/** Reveals a sudden drop that the five-week rate would dilute. Holds three weekly weigh-ins. */
const RECENT_DAY_COUNT = 15;

/** Returns the weekly loss, as a positive number, only when it is very fast. */
export function getFastLossKg({ kgPerWeek, dailyWeights, today }: CoachFacts): number | null {
  const recentDays = filterByRange(dailyWeights, getRangeEndingOn(today, RECENT_DAY_COUNT));
  const recentKgPerWeek = calculateWeightRate(recentDays, today)?.kgPerWeek;
  const lossKg = removeFloatError(-Math.min(kgPerWeek ?? 0, recentKgPerWeek ?? 0));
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

/** False until the evening, and for a day without meals, whose intake is unknown. */
export function isTodayEndingUnderFloor(facts: CoachFacts): boolean {
  const { hour, todayMeals, todayNutrition } = facts;
  return hour >= EVENING_START_HOUR && todayMeals.length > 0 && isUnderFloor(facts, todayNutrition);
}

/** True when praise could encourage eating too little or losing too much. */
export function isPraiseUnsafe(facts: CoachFacts): boolean {
  return (
    getFastLossKg(facts) !== null ||
    isTodayEndingUnderFloor(facts) ||
    wasYesterdayUnderFloor(facts) ||
    isGoalBelowHealthyBmi(facts.profile)
  );
}
