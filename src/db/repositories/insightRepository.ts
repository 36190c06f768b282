import { sql } from 'drizzle-orm';

import { insightSchema, type DoseEntry, type Insight } from '@/core/entities';
import type { WeighInDay } from '@/core/insights/doseVersusLoss';
import type { LocalDate } from '@/core/localDate';

import { matchAnyValue } from '../conditions';
import type { Database } from '../database';
import { doses, insights, weights } from '../schema';
import { updateEntitlement } from './entitlementRepository';

export function listInsights(database: Database): Promise<Insight[]> {
  return database.select().from(insights).all();
}

function serializeInsights(rows: readonly Insight[]): string {
  return rows
    .map((row) => JSON.stringify(insightSchema.parse(row)))
    .sort()
    .join();
}

/** Replaces all insights and records the free one's id. Writes nothing if they are unchanged. */
export function replaceInsights(
  database: Database,
  nextInsights: readonly Insight[],
): Promise<void> {
  return database.transaction(async (transaction) => {
    const rows = nextInsights.map((insight) => insightSchema.parse(insight));
    if (serializeInsights(rows) === serializeInsights(await listInsights(transaction))) return;
    await transaction.delete(insights);
    if (rows.length > 0) await transaction.insert(insights).values(rows);
    const firstInsightId = rows.find((row) => row.unlockedFree)?.id ?? null;
    await updateEntitlement(transaction, { firstInsightId });
  });
}

/** Returns every dose, oldest first, with only the columns that define a dose period. */
export function listDoseHistory(
  database: Database,
): Promise<Pick<DoseEntry, 'medicationId' | 'localDate' | 'doseMg'>[]> {
  return database
    .select({ medicationId: doses.medicationId, localDate: doses.localDate, doseMg: doses.doseMg })
    .from(doses)
    .orderBy(doses.localDate, doses.takenAt)
    .all();
}

/** Returns the mean weight of each of `dates` that has a weigh-in. */
export function listWeightsOnDates(database: Database, dates: LocalDate[]): Promise<WeighInDay[]> {
  return database
    .select({ localDate: weights.localDate, weightKg: sql<number>`avg(${weights.weightKg})` })
    .from(weights)
    .where(matchAnyValue(weights.localDate, dates))
    .groupBy(weights.localDate)
    .all();
}
