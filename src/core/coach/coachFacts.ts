import type { DailyNutrition, DailyWater, DailyWeight } from '../dailyTotals';
import { getDoseStatus, type DoseStatus } from '../doses/doseSchedule';
import type { DoseEntry, Food, MealEntry, Medication, Profile, SymptomEntry } from '../entities';
import {
  addDays,
  countDaysBetween,
  toLocalDate,
  type DateRange,
  type LocalDate,
} from '../localDate';
import { sumNutrition, type Nutrition } from '../meals/nutrition';
import { calculateProteinPacing, type ProteinPacing } from '../meals/proteinPacing';
import { CALORIE_FLOORS } from '../profile/targets';
import { calculateWeightRate } from '../weight/weightRate';
import { calculateTrend } from '../weight/weightTrend';

/** The bounded part of the log that the coach reads. Lists by date are ordered oldest first. */
export interface CoachLog {
  now: Date;
  profile: Profile;
  medication: Medication;
  /** The last dose of `medication`. */
  lastDose: DoseEntry | null;
  /** The dose before the last one, of any medication. */
  previousDose: DoseEntry | null;
  todayMeals: readonly MealEntry[];
  frequentFoods: readonly Food[];
  /** Today and the 7 days before it, as are `dailyWater` and `symptoms`. */
  dailyNutrition: readonly DailyNutrition[];
  dailyWater: readonly DailyWater[];
  symptoms: readonly SymptomEntry[];
  /** The days that `calculateWeightRate` reads. */
  dailyWeights: readonly DailyWeight[];
  firstWeightKg: number | null;
  /** The latest run of days with an entry, which may have ended. */
  latestStreak: DateRange | null;
  lastBackupAt: string | null;
}

/** The log, and the values that several situations derive from it. */
export interface CoachFacts extends CoachLog {
  today: LocalDate;
  yesterday: LocalDate;
  hour: number;
  daysSinceSetup: number;
  doseStatus: DoseStatus;
  floorKcal: number;
  todayNutrition: Nutrition;
  pacing: ProteinPacing;
  trendKg: number | null;
  /** Negative for a loss. */
  kgPerWeek: number | null;
  hasWeighInToday: boolean;
}

export function deriveCoachFacts(log: CoachLog): CoachFacts {
  const { now, profile, dailyWeights, todayMeals } = log;
  const today = toLocalDate(now);
  const hour = now.getHours();
  return {
    ...log,
    today,
    yesterday: addDays(today, -1),
    hour,
    daysSinceSetup: countDaysBetween(toLocalDate(new Date(profile.disclaimerAcceptedAt)), today),
    doseStatus: getDoseStatus(log.lastDose, log.medication, today),
    floorKcal: CALORIE_FLOORS[profile.sex],
    todayNutrition: sumNutrition(todayMeals),
    pacing: calculateProteinPacing(todayMeals, profile.proteinTargetG, hour),
    trendKg: calculateTrend(dailyWeights, today),
    kgPerWeek: calculateWeightRate(dailyWeights, today)?.kgPerWeek ?? null,
    hasWeighInToday: dailyWeights.some((day) => day.localDate === today),
  };
}
