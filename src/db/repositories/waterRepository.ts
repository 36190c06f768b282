import { eq } from 'drizzle-orm';

import { waterEntrySchema, type WaterEntry } from '@/core/entities';
import type { DateRange } from '@/core/localDate';

import { matchDateRange } from '../conditions';
import type { Database } from '../database';
import { water } from '../schema';

/** Oldest first. */
export function listWater(database: Database, range: DateRange): Promise<WaterEntry[]> {
  return database
    .select()
    .from(water)
    .where(matchDateRange(water, range))
    .orderBy(water.localDate, water.date)
    .all();
}

/** Inserts `entry`, or replaces the entry that has its id. */
export async function saveWater(database: Database, entry: WaterEntry): Promise<void> {
  const row = waterEntrySchema.parse(entry);
  await database.insert(water).values(row).onConflictDoUpdate({ target: water.id, set: row });
}

export async function deleteWater(database: Database, id: string): Promise<void> {
  await database.delete(water).where(eq(water.id, id));
}
