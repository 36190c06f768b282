import { and, count, eq, inArray, isNotNull, isNull, max, ne, or, sql } from 'drizzle-orm';

import type { WeightEntry } from '@/core/entities';
import { isSameMeasurement, type HealthWeight } from '@/core/health/healthRecord';

import type { Database } from '../database';
import { insertRows, splitIntoBatches } from '../insertRows';
import { healthExports, healthTombstones, weights } from '../schema';

/** Bounds the size of one write to the health store. */
const EXPORT_BATCH_SIZE = 500;

/** Reveals that a restore changed the set of imported weigh-ins. It holds no weight. */
export async function getImportFingerprint(database: Database): Promise<string> {
  const [{ rowCount, newestDate }] = await database
    .select({ rowCount: count(), newestDate: max(weights.date) })
    .from(weights)
    .where(isNotNull(weights.externalId));
  return [rowCount, newestDate, await database.$count(healthTombstones)].join(':');
}

/**
 * Inserts the `entries` that are not in the log and that the user has not deleted. Returns their
 * number. A measurement is matched by value too, because each phone's store gives it another id.
 */
export async function insertImportedWeights(
  transaction: Database,
  entries: readonly WeightEntry[],
): Promise<number> {
  let insertedCount = 0;
  for (const batch of splitIntoBatches(entries)) {
    const externalIds = batch.flatMap((entry) => entry.externalId ?? []);
    const dates = batch.map((entry) => entry.date);
    const tombstones = await transaction
      .select()
      .from(healthTombstones)
      .where(inArray(healthTombstones.externalId, externalIds));
    const storedEntries = await transaction
      .select()
      .from(weights)
      .where(or(inArray(weights.externalId, externalIds), inArray(weights.date, dates)));
    const knownIds = new Set([...tombstones, ...storedEntries].map((row) => row.externalId));
    const newEntries = batch.filter(
      (entry) =>
        !knownIds.has(entry.externalId) &&
        !storedEntries.some((storedEntry) => isSameMeasurement(storedEntry, entry)),
    );
    await insertRows(transaction, weights, newEntries);
    insertedCount += newEntries.length;
  }
  return insertedCount;
}

/** Copies the time and weight of each of `entries` to the weigh-in with its `externalId`, if any. */
export async function updateImportedWeights(
  transaction: Database,
  entries: readonly WeightEntry[],
): Promise<void> {
  for (const { externalId, date, localDate, weightKg } of entries) {
    if (externalId === null) continue;
    await transaction
      .update(weights)
      .set({ date, localDate, weightKg })
      .where(eq(weights.externalId, externalId));
  }
}

export async function deleteImportedWeights(
  transaction: Database,
  externalIds: readonly string[],
): Promise<void> {
  for (const batch of splitIntoBatches(externalIds)) {
    await transaction.delete(weights).where(inArray(weights.externalId, batch));
  }
}

/** Returns the next batch of the user's own weigh-ins that are new or changed since their export. */
export function listUnexportedWeights(database: Database): Promise<HealthWeight[]> {
  const differsFromExport = or(
    isNull(healthExports.weightId),
    ne(healthExports.date, weights.date),
    ne(healthExports.weightKg, weights.weightKg),
  );
  return database
    .select({ id: weights.id, date: weights.date, weightKg: weights.weightKg })
    .from(weights)
    .leftJoin(healthExports, eq(healthExports.weightId, weights.id))
    .where(and(eq(weights.source, 'manual'), differsFromExport))
    .limit(EXPORT_BATCH_SIZE)
    .all();
}

/**
 * Returns the next batch of exported weigh-ins that the user has deleted. A restore and "delete all
 * data" empty `health_exports` together with `weights`, so they add nothing to this list.
 */
export function listDeletedExports(database: Database): Promise<HealthWeight[]> {
  return database
    .select({
      id: healthExports.weightId,
      date: healthExports.date,
      weightKg: healthExports.weightKg,
    })
    .from(healthExports)
    .leftJoin(weights, eq(weights.id, healthExports.weightId))
    .where(isNull(weights.id))
    .limit(EXPORT_BATCH_SIZE)
    .all();
}

export async function saveExports(
  database: Database,
  exportedWeights: readonly HealthWeight[],
): Promise<void> {
  await database
    .insert(healthExports)
    .values(exportedWeights.map(({ id, date, weightKg }) => ({ weightId: id, date, weightKg })))
    .onConflictDoUpdate({
      target: healthExports.weightId,
      set: { date: sql`excluded.date`, weightKg: sql`excluded.weight_kg` },
    });
}

export async function deleteExports(database: Database, weightIds: string[]): Promise<void> {
  await database.delete(healthExports).where(inArray(healthExports.weightId, weightIds));
}
