import type { Profile } from '@/core/entities';
import type { Product } from '@/core/medication/catalog';

/** What a sample log is generated from. Day 0 is the first day, and day `dayCount` is today. */
export interface Persona {
  seed: number;
  dayCount: number;
  ageYears: number;
  profile: Pick<Profile, 'units' | 'sex' | 'heightCm' | 'goalWeightKg' | 'activity' | 'program'>;
  product: Pick<Product, 'brand' | 'form'>;
  /** Each dose applies from its day on. */
  doseSteps: readonly (readonly [day: number, doseMg: number])[];
  /** The weight changes linearly between these points. */
  weightCurve: readonly (readonly [day: number, weightKg: number])[];
  streakDayCount: number;
  victories: readonly (readonly [day: number, text: string])[];
}

// prettier-ignore
export const TWELVE_WEEKS: Persona = {
  seed: 20_270_110,
  dayCount: 84,
  ageYears: 42,
  profile: { units: 'kg', sex: 'f', heightCm: 168, goalWeightKg: 70, activity: 'light', program: 'moderate' },
  product: { brand: 'Zepbound', form: 'injection' },
  doseSteps: [[0, 2.5], [28, 5], [56, 7.5]],
  weightCurve: [[0, 98.4], [14, 96.1], [28, 94.3], [36, 93.7], [56, 90.9], [68, 89.6], [84, 88.1]],
  streakDayCount: 23,
  victories: [
    [19, 'Left food on my plate and didn’t think twice about it'],
    [44, 'Took the stairs to the fourth floor without stopping'],
    [66, 'My wedding ring fits again'],
    [80, 'Zipped up last winter’s coat with a sweater under it'],
  ],
};

export const NEW_USER: Persona = { ...TWELVE_WEEKS, dayCount: 0 };

// prettier-ignore
export const DAILY_PILL: Persona = {
  seed: 7_140_311,
  dayCount: 70,
  ageYears: 56,
  profile: { units: 'lb', sex: 'm', heightCm: 180.34, goalWeightKg: 88.45051215, activity: 'sedentary', program: 'gentle' },
  product: { brand: 'Rybelsus', form: 'pill' },
  doseSteps: [[0, 3], [30, 7], [60, 14]],
  weightCurve: [[0, 109.8], [30, 108.3], [60, 105.9], [70, 104.8]],
  streakDayCount: 12,
  victories: [[38, 'Moved my belt in a notch'], [63, 'Walked all 18 holes']],
};

// prettier-ignore
export const TWO_YEARS: Persona = {
  seed: 7_302_024,
  dayCount: 730,
  ageYears: 48,
  profile: { units: 'kg', sex: 'f', heightCm: 165, goalWeightKg: 75, activity: 'moderate', program: 'moderate' },
  product: { brand: 'Wegovy', form: 'injection' },
  doseSteps: [[0, 0.25], [28, 0.5], [56, 1], [84, 1.7], [140, 2.4], [588, 1.7]],
  weightCurve: [[0, 108.6], [90, 101.9], [210, 92.8], [265, 92.4], [420, 84.5], [470, 85.3], [600, 80.4], [700, 78.9], [730, 78.9]],
  streakDayCount: 131,
  victories: [
    [75, 'Tied my shoes without holding my breath'],
    [240, 'Flew without a seat belt extender'],
    [455, 'Finished my first 5 km run'],
    [690, 'Carried my niece up the hill on my shoulders'],
  ],
};

// prettier-ignore
export const TWENTY_YEARS: Persona = {
  ...TWO_YEARS,
  seed: 73_052_007,
  dayCount: 7305,
  ageYears: 64,
  weightCurve: [...TWO_YEARS.weightCurve, [1500, 76.8], [2400, 83.1], [3100, 77.5], [4600, 81.2], [5500, 76.4], [7000, 80.3], [7305, 77.6]],
};
