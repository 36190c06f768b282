import { desc, eq, min, notInArray, sql } from 'drizzle-orm';

import type { LogSummary } from '@/core/achievements/badges';
import { badgeSchema, type Badge } from '@/core/entities';
import { ALL_DATES, type LocalDate } from '@/core/localDate';

import type { Database } from '../database';
import { badges, doses, weights } from '../schema';
import { listLoggingStreaks, listProteinStreaks } from './streakRepository';

async function listRecordLowWeights(database: Database): Promise<LogSummary['recordLowWeights']> {
  const rows = await database.values<[LocalDate, number]>(sql`
    select min(local_date), lowest_kg
    from (
      select local_date, min(avg(weight_kg)) over (order by local_date) as lowest_kg
      from ${weights}
      group by local_date
    )
    group by lowest_kg
    order by lowest_kg desc`);
  return rows.map(([localDate, weightKg]) => ({ localDate, weightKg }));
}

async function getLatestDailyWeightKg(database: Database): Promise<number | null> {
  const [row] = await database
    .select({ weightKg: sql<number>`avg(${weights.weightKg})` })
    .from(weights)
    .groupBy(weights.localDate)
    .orderBy(desc(weights.localDate))
    .limit(1);
  return row?.weightKg ?? null;
}

/** Runs one statement at a time and no transaction, so that a save waits for one at most. */
export async function getLogSummary(
  database: Database,
  proteinTargetG: number,
): Promise<LogSummary> {
  const [{ firstDoseDate }] = await database
    .select({ firstDoseDate: min(doses.localDate) })
    .from(doses);
  return {
    firstDoseDate,
    loggingStreaks: await listLoggingStreaks(database, ALL_DATES),
    proteinStreaks: await listProteinStreaks(database, proteinTargetG),
    recordLowWeights: await listRecordLowWeights(database),
    latestWeightKg: await getLatestDailyWeightKg(database),
  };
}

export function listBadges(database: Database): Promise<Badge[]> {
  return database.select().from(badges).orderBy(badges.earnedAt).all();
}

/**
 * Makes the stored badges those of `earnedBadges`. A stored badge keeps its id and `isCelebrated`.
 * Writes nothing when nothing differs.
 */
export function replaceBadges(database: Database, earnedBadges: readonly Badge[]): Promise<void> {
  return database.transaction(async (transaction) => {
    const storedBadges = await listBadges(transaction);
    const earnedCodes = earnedBadges.map((badge) => badge.code);
    if (storedBadges.some((badge) => !earnedCodes.includes(badge.code))) {
      await transaction.delete(badges).where(notInArray(badges.code, earnedCodes));
    }
    for (const badge of earnedBadges) {
      const { code, earnedAt } = badge;
      const stored = storedBadges.find((candidate) => candidate.code === code);
      if (!stored) await transaction.insert(badges).values(badgeSchema.parse(badge));
      else if (stored.earnedAt !== earnedAt) {
        await transaction.update(badges).set({ earnedAt }).where(eq(badges.code, code));
      }
    }
  });
}

/** Returns the codes of the badges that had not been celebrated. Writes nothing if there are none. */
export function markBadgesCelebrated(database: Database): Promise<string[]> {
  return database.transaction(async (transaction) => {
    const newBadges = await transaction.select().from(badges).where(eq(badges.isCelebrated, false));
    if (newBadges.length > 0) await transaction.update(badges).set({ isCelebrated: true });
    return newBadges.map((badge) => badge.code);
  });
}
