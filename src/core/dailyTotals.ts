import type { LocalDate } from './localDate';

/** A day with at least one meal. */
export interface DailyNutrition {
  localDate: LocalDate;
  kcal: number;
  proteinG: number;
}

/** A day with at least one water entry. */
export interface DailyWater {
  localDate: LocalDate;
  ml: number;
}

/** The mean of one day's weigh-ins. */
export interface DailyWeight {
  localDate: LocalDate;
  weightKg: number;
  weighInCount: number;
}
