import type { NumberRange } from './numbers';

/** Inclusive ranges that forms, imports and restores accept. */
export const LIMITS = {
  weightKg: { min: 30, max: 350 },
  heightCm: { min: 100, max: 250 },
  ageYears: { min: 18, max: 110 },
  /** A labelled strength of the product is also accepted: see `isDoseAccepted`. */
  doseMg: { min: 0.1, max: 20 },
  intervalDays: { min: 1, max: 28 },
  servings: { min: 0.25, max: 20 },
  kcalPerServing: { min: 0, max: 5000 },
  proteinGPerServing: { min: 0, max: 300 },
  waterMl: { min: 1, max: 5000 },
  severity: { min: 1, max: 5 },
} as const satisfies Record<string, NumberRange>;

export const MAX_NAME_LENGTH = 120;
export const MAX_NOTES_LENGTH = 2000;
export const FREE_SCAN_COUNT = 5;
