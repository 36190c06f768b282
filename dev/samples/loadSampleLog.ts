import { toLocalDate } from '@/core/localDate';
import type { Database } from '@/db/database';
import { insertRows } from '@/db/insertRows';
import * as schema from '@/db/schema';
import { reconcileBadges } from '@/features/achievements/reconcileBadges';

import { generateSampleLog } from './generateSampleLog';
import { DAILY_PILL, NEW_USER, TWELVE_WEEKS, TWENTY_YEARS, TWO_YEARS } from './personas';

const TABLES = { ...schema };
const PERSONAS = {
  empty: null,
  new_user: NEW_USER,
  twelve_weeks: TWELVE_WEEKS,
  daily_pill: DAILY_PILL,
  two_years: TWO_YEARS,
  twenty_years: TWENTY_YEARS,
};

export type SampleLogName = keyof typeof PERSONAS;
export const SAMPLE_LOG_NAMES = Object.keys(PERSONAS) as SampleLogName[];

/** Replaces every row of `database` with the sample log, whose last day is that of `now`. */
export function loadSampleLog(database: Database, name: SampleLogName, now: Date): Promise<void> {
  return database.transaction(async (transaction) => {
    // These two hold the foreign keys, so they are emptied before the tables that they refer to.
    await transaction.delete(TABLES.doses);
    await transaction.delete(TABLES.meals);
    for (const table of Object.values(TABLES)) await transaction.delete(table);

    const persona = PERSONAS[name];
    if (!persona) return;
    const log = generateSampleLog(persona, now);
    for (const tableName of Object.keys(log) as (keyof typeof log)[]) {
      await insertRows(transaction, TABLES[tableName], log[tableName]);
    }
    // The person has already seen these badges, so the app does not celebrate them at launch.
    let badgeCount = 0;
    await reconcileBadges(transaction, toLocalDate(now), () => `badge-${++badgeCount}`);
  });
}
