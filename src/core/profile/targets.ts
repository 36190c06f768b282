import type { ActivityLevel, Profile, Program, Sex } from '../entities';
import { LIMITS } from '../limits';
import type { LocalDate } from '../localDate';
import { removeFloatError, type NumberRange } from '../numbers';

export const CALORIE_FLOORS: Record<Sex, number> = { f: 1200, m: 1500 };
export const PROGRAM_DEFICITS: Record<Program, number> = {
  gentle: 250,
  moderate: 500,
  aggressive: 750,
};

const ACTIVITY_FACTORS: Record<ActivityLevel, number> = {
  sedentary: 1.2,
  light: 1.375,
  moderate: 1.55,
  active: 1.725,
};
const SEX_CONSTANTS: Record<Sex, number> = { f: -161, m: 5 };
const PROTEIN_G_PER_KG = 1.2;
const PROTEIN_STEP_G = 5;

export type CalorieInputs = Pick<
  Profile,
  'sex' | 'birthYear' | 'heightCm' | 'activity' | 'program'
>;

function getYear(localDate: LocalDate): number {
  return Number(localDate.slice(0, 4));
}

function calculateAgeYears(birthYear: number, today: LocalDate): number {
  return getYear(today) - birthYear;
}

export function getBirthYearRange(today: LocalDate): NumberRange {
  return { min: getYear(today) - LIMITS.ageYears.max, max: getYear(today) - LIMITS.ageYears.min };
}

/** Mifflin-St Jeor resting energy times the activity factor, less the deficit, at least the floor. */
export function calculateCalorieGoal(
  profile: CalorieInputs,
  weightKg: number,
  today: LocalDate,
): number {
  const ageYears = calculateAgeYears(profile.birthYear, today);
  const restingKcal =
    10 * weightKg + 6.25 * profile.heightCm - 5 * ageYears + SEX_CONSTANTS[profile.sex];
  const goalKcal =
    restingKcal * ACTIVITY_FACTORS[profile.activity] - PROGRAM_DEFICITS[profile.program];
  return Math.max(CALORIE_FLOORS[profile.sex], Math.round(removeFloatError(goalKcal)));
}

export function isAtCalorieFloor({
  sex,
  calorieGoal,
}: Pick<Profile, 'sex' | 'calorieGoal'>): boolean {
  return calorieGoal <= CALORIE_FLOORS[sex];
}

export function calculateProteinTarget(goalWeightKg: number): number {
  const stepCount = Math.round(
    removeFloatError((goalWeightKg * PROTEIN_G_PER_KG) / PROTEIN_STEP_G),
  );
  return stepCount * PROTEIN_STEP_G;
}
