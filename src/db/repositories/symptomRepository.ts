import { countDistinct, desc, eq } from 'drizzle-orm';

import { symptomEntrySchema, type SymptomEntry, type SymptomType } from '@/core/entities';
import type { DateRange } from '@/core/localDate';

import { matchDateRange } from '../conditions';
import type { Database } from '../database';
import { symptoms } from '../schema';

/** Oldest first. */
export function listSymptoms(database: Database, range: DateRange): Promise<SymptomEntry[]> {
  return database
    .select()
    .from(symptoms)
    .where(matchDateRange(symptoms, range))
    .orderBy(symptoms.localDate, symptoms.at)
    .all();
}

/** Newest first. */
export function listRecentSymptoms(database: Database, limit: number): Promise<SymptomEntry[]> {
  return database
    .select()
    .from(symptoms)
    .orderBy(desc(symptoms.localDate), desc(symptoms.at))
    .limit(limit)
    .all();
}

export interface SymptomDayCount {
  type: SymptomType;
  dayCount: number;
}

/** Counts the days on which each type was logged, most frequent first. */
export function countSymptomDays(database: Database, range: DateRange): Promise<SymptomDayCount[]> {
  const dayCount = countDistinct(symptoms.localDate);
  return database
    .select({ type: symptoms.type, dayCount })
    .from(symptoms)
    .where(matchDateRange(symptoms, range))
    .groupBy(symptoms.type)
    .orderBy(desc(dayCount))
    .all();
}

/** Inserts `entry`, or replaces the entry that has its id. */
export async function saveSymptom(database: Database, entry: SymptomEntry): Promise<void> {
  const row = symptomEntrySchema.parse(entry);
  await database.insert(symptoms).values(row).onConflictDoUpdate({ target: symptoms.id, set: row });
}

export async function deleteSymptom(database: Database, id: string): Promise<void> {
  await database.delete(symptoms).where(eq(symptoms.id, id));
}
