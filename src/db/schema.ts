import { index, integer, real, sqliteTable, text, uniqueIndex } from 'drizzle-orm/sqlite-core';

import {
  ACTIVITY_LEVELS,
  INJECTION_SITES,
  INSIGHT_KINDS,
  MEAL_SLOTS,
  MEDICATION_FORMS,
  PROGRAMS,
  SEXES,
  SYMPTOM_TYPES,
  UNITS,
  WEIGHT_SOURCES,
} from '@/core/entities';

export const profiles = sqliteTable('profiles', {
  id: text('id').primaryKey(),
  units: text('units', { enum: UNITS }).notNull(),
  sex: text('sex', { enum: SEXES }).notNull(),
  birthYear: integer('birth_year').notNull(),
  heightCm: real('height_cm').notNull(),
  goalWeightKg: real('goal_weight_kg').notNull(),
  activity: text('activity', { enum: ACTIVITY_LEVELS }).notNull(),
  program: text('program', { enum: PROGRAMS }).notNull(),
  calorieGoal: integer('calorie_goal').notNull(),
  proteinTargetG: integer('protein_target_g').notNull(),
  lockEnabled: integer('lock_enabled', { mode: 'boolean' }).notNull(),
  language: text('language').notNull(),
  healthSyncIn: integer('health_sync_in', { mode: 'boolean' }).notNull(),
  healthSyncOut: integer('health_sync_out', { mode: 'boolean' }).notNull(),
  disclaimerAcceptedAt: text('disclaimer_accepted_at').notNull(),
  visitQuestions: text('visit_questions').notNull(),
});

export const medications = sqliteTable('medications', {
  id: text('id').primaryKey(),
  brand: text('brand').notNull(),
  genericName: text('generic_name').notNull(),
  rxcui: text('rxcui'),
  form: text('form', { enum: MEDICATION_FORMS }).notNull(),
  initialDoseMg: real('initial_dose_mg').notNull(),
  currentDoseMg: real('current_dose_mg').notNull(),
  intervalDays: integer('interval_days').notNull(),
  startedAt: text('started_at').notNull(),
  isCurrent: integer('is_current', { mode: 'boolean' }).notNull(),
});

export const doses = sqliteTable(
  'doses',
  {
    id: text('id').primaryKey(),
    medicationId: text('medication_id')
      .notNull()
      .references(() => medications.id),
    takenAt: text('taken_at').notNull(),
    localDate: text('local_date').notNull(),
    doseMg: real('dose_mg').notNull(),
    site: text('site', { enum: INJECTION_SITES }),
    notes: text('notes').notNull(),
  },
  (table) => [
    index('doses_local_date').on(table.localDate, table.takenAt),
    index('doses_medication').on(table.medicationId, table.takenAt),
    index('doses_site').on(table.site, table.takenAt),
  ],
);

export const weights = sqliteTable(
  'weights',
  {
    id: text('id').primaryKey(),
    date: text('date').notNull(),
    localDate: text('local_date').notNull(),
    weightKg: real('weight_kg').notNull(),
    source: text('source', { enum: WEIGHT_SOURCES }).notNull(),
    externalId: text('external_id'),
  },
  (table) => [
    index('weights_date').on(table.date),
    index('weights_daily_mean').on(table.localDate, table.weightKg),
    uniqueIndex('weights_external_id').on(table.externalId),
  ],
);

export const foods = sqliteTable(
  'foods',
  {
    id: text('id').primaryKey(),
    name: text('name').notNull(),
    barcode: text('barcode'),
    kcalPerServing: real('kcal_per_serving').notNull(),
    proteinGPerServing: real('protein_g_per_serving').notNull(),
    servingLabel: text('serving_label'),
    catalogId: text('catalog_id'),
    useCount: integer('use_count').notNull(),
    lastUsedAt: text('last_used_at').notNull(),
  },
  (table) => [
    uniqueIndex('foods_barcode').on(table.barcode),
    uniqueIndex('foods_catalog_id').on(table.catalogId),
    index('foods_use_count').on(table.useCount, table.lastUsedAt),
  ],
);

export const meals = sqliteTable(
  'meals',
  {
    id: text('id').primaryKey(),
    date: text('date').notNull(),
    localDate: text('local_date').notNull(),
    slot: text('slot', { enum: MEAL_SLOTS }).notNull(),
    foodId: text('food_id').references(() => foods.id),
    name: text('name').notNull(),
    servings: real('servings').notNull(),
    kcal: real('kcal').notNull(),
    proteinG: real('protein_g').notNull(),
  },
  (table) => [
    index('meals_daily_totals').on(table.localDate, table.kcal, table.proteinG),
    index('meals_food').on(table.foodId, table.date),
  ],
);

export const water = sqliteTable(
  'water',
  {
    id: text('id').primaryKey(),
    date: text('date').notNull(),
    localDate: text('local_date').notNull(),
    ml: integer('ml').notNull(),
  },
  (table) => [index('water_daily_totals').on(table.localDate, table.ml)],
);

export const symptoms = sqliteTable(
  'symptoms',
  {
    id: text('id').primaryKey(),
    at: text('at').notNull(),
    localDate: text('local_date').notNull(),
    type: text('type', { enum: SYMPTOM_TYPES }).notNull(),
    severity: integer('severity').notNull(),
    notes: text('notes').notNull(),
  },
  (table) => [index('symptoms_local_date').on(table.localDate, table.at)],
);

export const photos = sqliteTable(
  'photos',
  {
    id: text('id').primaryKey(),
    date: text('date').notNull(),
    localDate: text('local_date').notNull(),
    filePath: text('file_path').notNull(),
    weightKg: real('weight_kg'),
  },
  (table) => [index('photos_local_date').on(table.localDate, table.date)],
);

export const insights = sqliteTable('insights', {
  id: text('id').primaryKey(),
  kind: text('kind', { enum: INSIGHT_KINDS }).notNull(),
  symptomType: text('symptom_type', { enum: SYMPTOM_TYPES }),
  figures: text('figures', { mode: 'json' }).$type<Record<string, number>>().notNull(),
  evidenceDays: integer('evidence_days').notNull(),
  createdAt: text('created_at').notNull(),
  unlockedFree: integer('unlocked_free', { mode: 'boolean' }).notNull(),
});

export const badges = sqliteTable('badges', {
  id: text('id').primaryKey(),
  code: text('code').notNull().unique(),
  earnedAt: text('earned_at').notNull(),
  isCelebrated: integer('is_celebrated', { mode: 'boolean' }).notNull(),
});

export const victories = sqliteTable(
  'victories',
  {
    id: text('id').primaryKey(),
    date: text('date').notNull(),
    localDate: text('local_date').notNull(),
    text: text('text').notNull(),
  },
  (table) => [index('victories_local_date').on(table.localDate, table.date)],
);

/** Holds at most one row. */
export const entitlements = sqliteTable('entitlements', {
  id: integer('id').primaryKey(),
  isPro: integer('is_pro', { mode: 'boolean' }).notNull(),
  freeScansUsed: integer('free_scans_used').notNull(),
  firstInsightId: text('first_insight_id'),
  checkedAt: text('checked_at'),
});

export const healthTombstones = sqliteTable('health_tombstones', {
  externalId: text('external_id').primaryKey(),
});

/** The values last written to this phone's health store, so that only changes are written again. */
export const healthExports = sqliteTable('health_exports', {
  weightId: text('weight_id').primaryKey(),
  date: text('date').notNull(),
  weightKg: real('weight_kg').notNull(),
});
