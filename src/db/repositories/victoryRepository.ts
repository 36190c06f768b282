import { desc, eq } from 'drizzle-orm';

import { victorySchema, type Victory } from '@/core/entities';

import type { Database } from '../database';
import { victories } from '../schema';

/** Oldest first. */
export function listVictories(database: Database): Promise<Victory[]> {
  return database.select().from(victories).orderBy(victories.localDate, victories.date).all();
}

/** Newest first. */
export function listRecentVictories(database: Database, limit: number): Promise<Victory[]> {
  return database
    .select()
    .from(victories)
    .orderBy(desc(victories.localDate), desc(victories.date))
    .limit(limit)
    .all();
}

/** Inserts `victory`, or replaces the victory that has its id. */
export async function saveVictory(database: Database, victory: Victory): Promise<void> {
  const row = victorySchema.parse(victory);
  await database
    .insert(victories)
    .values(row)
    .onConflictDoUpdate({ target: victories.id, set: row });
}

export async function deleteVictory(database: Database, id: string): Promise<void> {
  await database.delete(victories).where(eq(victories.id, id));
}
