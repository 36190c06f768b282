import * as z from 'zod';

import {
  badgeSchema,
  doseEntrySchema,
  entitlementSchema,
  foodSchema,
  healthTombstoneSchema,
  insightSchema,
  mealEntrySchema,
  medicationSchema,
  photoSchema,
  profileSchema,
  symptomEntrySchema,
  victorySchema,
  waterEntrySchema,
  weightEntrySchema,
} from '../entities';
import { calculateSum } from '../numbers';

export const BACKUP_SCHEMA_VERSION = 1;
export const BACKUP_JSON_ENTRY_NAME = 'backup.json';

/** A referenced collection precedes the collections that refer to it. */
const collectionsSchema = z.object({
  medications: z.array(medicationSchema),
  doses: z.array(doseEntrySchema),
  weights: z.array(weightEntrySchema),
  foods: z.array(foodSchema),
  meals: z.array(mealEntrySchema),
  water: z.array(waterEntrySchema),
  symptoms: z.array(symptomEntrySchema),
  photos: z.array(photoSchema),
  insights: z.array(insightSchema),
  badges: z.array(badgeSchema),
  victories: z.array(victorySchema),
  healthTombstones: z.array(healthTombstoneSchema),
});

export const backupSchema = z.object({
  schemaVersion: z.literal(BACKUP_SCHEMA_VERSION),
  exportedAt: z.iso.datetime(),
  /** Null before onboarding. */
  profile: profileSchema.nullable(),
  entitlement: entitlementSchema.pick({ freeScansUsed: true, firstInsightId: true }),
  ...collectionsSchema.shape,
});

export type Backup = z.infer<typeof backupSchema>;
export type BackupData = Omit<Backup, 'schemaVersion' | 'exportedAt'>;
export type Collections = z.infer<typeof collectionsSchema>;
export type CollectionName = keyof Collections;

export const COLLECTION_NAMES = collectionsSchema.keyof().options;

/** The collections that the user adds entries to, in display order. */
export const LOG_NAMES = [
  'doses',
  'weights',
  'meals',
  'water',
  'symptoms',
  'victories',
  'photos',
] as const satisfies CollectionName[];

export type LogName = (typeof LOG_NAMES)[number];
export type LogCounts = Record<LogName, number>;

export function countLogEntries(collections: Collections): LogCounts {
  return Object.fromEntries(LOG_NAMES.map((name) => [name, collections[name].length])) as LogCounts;
}

/** Also counts an unvalidated document, so that an oversized one is refused before validation. */
export function countRecords(document: object): number {
  const collections = Object.values(document).filter(Array.isArray);
  return calculateSum(collections.map((records) => records.length));
}
