import { desc, eq, sql } from 'drizzle-orm';

import { weightEntrySchema, type WeightEntry } from '@/core/entities';
import type { DateRange, LocalDate } from '@/core/localDate';

import { matchDateRange } from '../conditions';
import type { Database } from '../database';
import { healthTombstones, weights } from '../schema';
import { updateCalorieGoal } from './profileRepository';

const insertionOrder = sql`rowid`;

/** Oldest first. */
export function listWeights(database: Database, range: DateRange): Promise<WeightEntry[]> {
  return database
    .select()
    .from(weights)
    .where(matchDateRange(weights, range))
    .orderBy(weights.localDate, weights.date, insertionOrder)
    .all();
}

/** Newest first. */
export function listRecentWeights(database: Database, limit: number): Promise<WeightEntry[]> {
  return database
    .select()
    .from(weights)
    .orderBy(desc(weights.localDate), desc(weights.date), desc(insertionOrder))
    .limit(limit)
    .all();
}

export async function getFirstWeight(database: Database): Promise<WeightEntry | null> {
  const [entry] = await database
    .select()
    .from(weights)
    .orderBy(weights.date, insertionOrder)
    .limit(1);
  return entry ?? null;
}

/** The newest weigh-in by instant, and then by insertion. */
export async function getLatestWeight(database: Database): Promise<WeightEntry | null> {
  const [entry] = await database
    .select()
    .from(weights)
    .orderBy(desc(weights.date), desc(insertionOrder))
    .limit(1);
  return entry ?? null;
}

/** Inserts `entry`, or replaces the entry that has its id, and recomputes the calorie goal. */
export function saveWeight(
  database: Database,
  entry: WeightEntry,
  today: LocalDate,
): Promise<void> {
  return database.transaction(async (transaction) => {
    const row = weightEntrySchema.parse(entry);
    await transaction
      .insert(weights)
      .values(row)
      .onConflictDoUpdate({ target: weights.id, set: row });
    if (row.externalId !== null) {
      await transaction
        .delete(healthTombstones)
        .where(eq(healthTombstones.externalId, row.externalId));
    }
    await updateCalorieGoal(transaction, today);
  });
}

/** Recomputes the calorie goal. An imported weigh-in leaves a tombstone that blocks its reimport. */
export function deleteWeight(database: Database, id: string, today: LocalDate): Promise<void> {
  return database.transaction(async (transaction) => {
    const [entry] = await transaction.select().from(weights).where(eq(weights.id, id));
    if (entry?.externalId) {
      await transaction
        .insert(healthTombstones)
        .values({ externalId: entry.externalId })
        .onConflictDoNothing();
    }
    await transaction.delete(weights).where(eq(weights.id, id));
    await updateCalorieGoal(transaction, today);
  });
}
