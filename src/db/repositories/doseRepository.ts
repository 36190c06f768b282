import { and, desc, eq, lt, sql } from 'drizzle-orm';

import { RECENT_INJECTION_COUNT } from '@/core/doses/siteRotation';
import { doseEntrySchema, INJECTION_SITES, type DoseEntry } from '@/core/entities';
import type { DateRange } from '@/core/localDate';

import { matchDateRange } from '../conditions';
import type { Database } from '../database';
import { doses, medications } from '../schema';

/** Oldest first. */
export function listDoses(database: Database, range: DateRange): Promise<DoseEntry[]> {
  return database
    .select()
    .from(doses)
    .where(matchDateRange(doses, range))
    .orderBy(doses.localDate, doses.takenAt)
    .all();
}

/** Newest first. */
export function listRecentDoses(database: Database, limit: number): Promise<DoseEntry[]> {
  return database
    .select()
    .from(doses)
    .orderBy(desc(doses.localDate), desc(doses.takenAt))
    .limit(limit)
    .all();
}

/** Returns the doses that decide the site rotation: the latest ones of each site, in no order. */
export async function listLatestInjections(
  database: Database,
  beforeInstant?: string,
): Promise<DoseEntry[]> {
  const isEarlier = beforeInstant ? lt(doses.takenAt, beforeInstant) : undefined;
  const dosesBySite = await Promise.all(
    INJECTION_SITES.map((site) =>
      database
        .select()
        .from(doses)
        .where(and(eq(doses.site, site), isEarlier))
        .orderBy(desc(doses.takenAt))
        .limit(RECENT_INJECTION_COUNT),
    ),
  );
  return dosesBySite.flat();
}

export async function getLastDose(
  database: Database,
  medicationId: string,
): Promise<DoseEntry | null> {
  const [dose] = await database
    .select()
    .from(doses)
    .where(eq(doses.medicationId, medicationId))
    .orderBy(desc(doses.takenAt), desc(sql`rowid`))
    .limit(1);
  return dose ?? null;
}

/**
 * Sets `currentDoseMg` to the medication's latest dose, or to `initialDoseMg` if it has none.
 * Call it in the transaction of each write to `doses`.
 */
export async function updateCurrentDose(
  transaction: Database,
  medicationId: string,
): Promise<void> {
  const lastDose = await getLastDose(transaction, medicationId);
  await transaction
    .update(medications)
    .set({ currentDoseMg: lastDose?.doseMg ?? sql`${medications.initialDoseMg}` })
    .where(eq(medications.id, medicationId));
}

/** Inserts `entry`, or replaces the entry that has its id. `medicationId` must not change. */
export async function saveDose(database: Database, entry: DoseEntry): Promise<void> {
  const row = doseEntrySchema.parse(entry);
  await database.transaction(async (transaction) => {
    await transaction.insert(doses).values(row).onConflictDoUpdate({ target: doses.id, set: row });
    await updateCurrentDose(transaction, row.medicationId);
  });
}

export function deleteDose(database: Database, id: string): Promise<void> {
  return database.transaction(async (transaction) => {
    const [dose] = await transaction.select().from(doses).where(eq(doses.id, id));
    if (!dose) return;
    await transaction.delete(doses).where(eq(doses.id, id));
    await updateCurrentDose(transaction, dose.medicationId);
  });
}
