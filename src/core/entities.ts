import * as z from 'zod';

import { FREE_SCAN_COUNT, LIMITS, MAX_NAME_LENGTH, MAX_NOTES_LENGTH } from './limits';
import { MAX_LABELLED_DOSE_MG } from './medication/catalog';
import type { NumberRange } from './numbers';

export const UNITS = ['kg', 'lb'] as const;
export const SEXES = ['f', 'm'] as const;
export const ACTIVITY_LEVELS = ['sedentary', 'light', 'moderate', 'active'] as const;
export const PROGRAMS = ['gentle', 'moderate', 'aggressive'] as const;
export const MEDICATION_FORMS = ['injection', 'pill'] as const;
export const INJECTION_SITES = [
  'abd_ul',
  'abd_ur',
  'abd_ll',
  'abd_lr',
  'thigh_l',
  'thigh_r',
  'arm_l',
  'arm_r',
] as const;
export const WEIGHT_SOURCES = ['manual', 'health'] as const;
export const MEAL_SLOTS = ['breakfast', 'lunch', 'dinner', 'snack'] as const;
export const SYMPTOM_TYPES = [
  'nausea',
  'constipation',
  'fatigue',
  'food_noise',
  'headache',
  'reflux',
  'diarrhea',
  'vomiting',
  'abdominal_pain',
  'other',
] as const;
export const SEVERITY_LEVELS = [1, 2, 3, 4, 5] as const;
export const INSIGHT_KINDS = [
  'hydration',
  'food_noise',
  'protein',
  'symptom_dose',
  'plateau',
] as const;

export type Units = (typeof UNITS)[number];
export type Sex = (typeof SEXES)[number];
export type ActivityLevel = (typeof ACTIVITY_LEVELS)[number];
export type Program = (typeof PROGRAMS)[number];
export type MedicationForm = (typeof MEDICATION_FORMS)[number];
export type InjectionSite = (typeof INJECTION_SITES)[number];
export type MealSlot = (typeof MEAL_SLOTS)[number];
export type SymptomType = (typeof SYMPTOM_TYPES)[number];
export type InsightKind = (typeof INSIGHT_KINDS)[number];

function createRangeSchema({ min, max }: NumberRange): z.ZodNumber {
  return z.number().min(min).max(max);
}

const idSchema = z.string().min(1).max(MAX_NAME_LENGTH);
/** The format of `Date.toISOString`, so that instants sort as strings. */
const instantSchema = z.iso.datetime({ precision: 3 });
const localDateSchema = z.iso.date();
const nameSchema = z.string().min(1).max(MAX_NAME_LENGTH);
const notesSchema = z.string().max(MAX_NOTES_LENGTH);
const weightKgSchema = createRangeSchema(LIMITS.weightKg);
const doseMgSchema = createRangeSchema({ min: LIMITS.doseMg.min, max: MAX_LABELLED_DOSE_MG });

export const profileSchema = z.object({
  id: idSchema,
  units: z.enum(UNITS),
  sex: z.enum(SEXES),
  birthYear: z.int().min(1900).max(2200),
  heightCm: createRangeSchema(LIMITS.heightCm),
  goalWeightKg: weightKgSchema,
  activity: z.enum(ACTIVITY_LEVELS),
  program: z.enum(PROGRAMS),
  calorieGoal: z.int().positive(),
  proteinTargetG: z.int().positive(),
  lockEnabled: z.boolean(),
  /** A language code, or `system` to follow the phone. */
  language: z.string().min(1).max(16),
  healthSyncIn: z.boolean(),
  healthSyncOut: z.boolean(),
  disclaimerAcceptedAt: instantSchema,
  /** The user's questions for the doctor-visit report. */
  visitQuestions: notesSchema,
});

export const medicationSchema = z.object({
  id: idSchema,
  brand: nameSchema,
  /** The lower-case ingredient, or an empty string when it is unknown. */
  genericName: z.string().max(MAX_NAME_LENGTH),
  rxcui: idSchema.nullable(),
  form: z.enum(MEDICATION_FORMS),
  /** The dose entered at set-up. `currentDoseMg` returns to it when no dose is logged. */
  initialDoseMg: doseMgSchema,
  currentDoseMg: doseMgSchema,
  intervalDays: createRangeSchema(LIMITS.intervalDays).int(),
  startedAt: localDateSchema,
  /** True for exactly one medication. The others hold earlier doses. */
  isCurrent: z.boolean(),
});

export const doseEntrySchema = z.object({
  id: idSchema,
  medicationId: idSchema,
  takenAt: instantSchema,
  localDate: localDateSchema,
  doseMg: doseMgSchema,
  site: z.enum(INJECTION_SITES).nullable(),
  notes: notesSchema,
});

export const weightEntrySchema = z.object({
  id: idSchema,
  date: instantSchema,
  localDate: localDateSchema,
  weightKg: weightKgSchema,
  source: z.enum(WEIGHT_SOURCES),
  externalId: idSchema.nullable(),
});

export const foodSchema = z.object({
  id: idSchema,
  name: nameSchema,
  barcode: z
    .string()
    .regex(/^\d{4,14}$/)
    .nullable(),
  kcalPerServing: createRangeSchema(LIMITS.kcalPerServing),
  proteinGPerServing: createRangeSchema(LIMITS.proteinGPerServing),
  /** What one serving is, such as "170 g". */
  servingLabel: nameSchema.nullable(),
  /** The bundled food or recipe that this row was created from. */
  catalogId: idSchema.nullable(),
  useCount: z.int().nonnegative(),
  lastUsedAt: instantSchema,
});

/** `kcal` and `proteinG` are totals for all servings. */
export const mealEntrySchema = z.object({
  id: idSchema,
  date: instantSchema,
  localDate: localDateSchema,
  slot: z.enum(MEAL_SLOTS),
  foodId: idSchema.nullable(),
  name: nameSchema,
  servings: createRangeSchema(LIMITS.servings),
  kcal: createRangeSchema({ min: 0, max: LIMITS.kcalPerServing.max * LIMITS.servings.max }),
  proteinG: createRangeSchema({ min: 0, max: LIMITS.proteinGPerServing.max * LIMITS.servings.max }),
});

export const waterEntrySchema = z.object({
  id: idSchema,
  date: instantSchema,
  localDate: localDateSchema,
  ml: createRangeSchema(LIMITS.waterMl).int(),
});

export const symptomEntrySchema = z.object({
  id: idSchema,
  at: instantSchema,
  localDate: localDateSchema,
  type: z.enum(SYMPTOM_TYPES),
  severity: createRangeSchema(LIMITS.severity).int(),
  notes: notesSchema,
});

export const photoSchema = z.object({
  id: idSchema,
  date: instantSchema,
  localDate: localDateSchema,
  /** Relative to the document directory, which iOS moves during an app update. */
  filePath: z.string().regex(/^photos\/[\w-]{1,100}\.jpg$/),
  weightKg: weightKgSchema.nullable(),
});

/** Stores figures instead of text, so that the card renders in the current language. */
export const insightSchema = z.object({
  id: idSchema,
  kind: z.enum(INSIGHT_KINDS),
  symptomType: z.enum(SYMPTOM_TYPES).nullable(),
  figures: z.record(z.string(), z.number()),
  evidenceDays: z.int().nonnegative(),
  createdAt: instantSchema,
  unlockedFree: z.boolean(),
});

export const badgeSchema = z.object({
  id: idSchema,
  code: idSchema,
  earnedAt: instantSchema,
  isCelebrated: z.boolean(),
});

export const victorySchema = z.object({
  id: idSchema,
  date: instantSchema,
  localDate: localDateSchema,
  text: notesSchema.min(1),
});

export const entitlementSchema = z.object({
  isPro: z.boolean(),
  freeScansUsed: z.int().min(0).max(FREE_SCAN_COUNT),
  firstInsightId: idSchema.nullable(),
  checkedAt: instantSchema.nullable(),
});

/** An imported weigh-in that the user deleted. Health sync does not import it again. */
export const healthTombstoneSchema = z.object({ externalId: idSchema });

export type Profile = z.infer<typeof profileSchema>;
export type Medication = z.infer<typeof medicationSchema>;
export type DoseEntry = z.infer<typeof doseEntrySchema>;
export type WeightEntry = z.infer<typeof weightEntrySchema>;
export type Food = z.infer<typeof foodSchema>;
export type MealEntry = z.infer<typeof mealEntrySchema>;
export type WaterEntry = z.infer<typeof waterEntrySchema>;
export type SymptomEntry = z.infer<typeof symptomEntrySchema>;
export type Photo = z.infer<typeof photoSchema>;
export type Insight = z.infer<typeof insightSchema>;
export type Badge = z.infer<typeof badgeSchema>;
export type Victory = z.infer<typeof victorySchema>;
export type Entitlement = z.infer<typeof entitlementSchema>;
