import { count, sql } from 'drizzle-orm';

import type { DailyNutrition, DailyWater, DailyWeight } from '@/core/dailyTotals';
import type { DateRange } from '@/core/localDate';

import { matchDateRange } from '../conditions';
import type { Database } from '../database';
import { meals, water, weights } from '../schema';

// Each function returns one row for each day that has an entry, oldest first.

export function listDailyNutrition(
  database: Database,
  range: DateRange,
): Promise<DailyNutrition[]> {
  return database
    .select({
      localDate: meals.localDate,
      kcal: sql<number>`sum(${meals.kcal})`,
      proteinG: sql<number>`sum(${meals.proteinG})`,
    })
    .from(meals)
    .where(matchDateRange(meals, range))
    .groupBy(meals.localDate)
    .orderBy(meals.localDate)
    .all();
}

export function listDailyWater(database: Database, range: DateRange): Promise<DailyWater[]> {
  return database
    .select({ localDate: water.localDate, ml: sql<number>`sum(${water.ml})` })
    .from(water)
    .where(matchDateRange(water, range))
    .groupBy(water.localDate)
    .orderBy(water.localDate)
    .all();
}

export function listDailyWeights(database: Database, range: DateRange): Promise<DailyWeight[]> {
  return database
    .select({
      localDate: weights.localDate,
      weightKg: sql<number>`avg(${weights.weightKg})`,
      weighInCount: count(),
    })
    .from(weights)
    .where(matchDateRange(weights, range))
    .groupBy(weights.localDate)
    .orderBy(weights.localDate)
    .all();
}
