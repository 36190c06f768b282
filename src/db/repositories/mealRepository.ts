import { desc, eq, sql } from 'drizzle-orm';

import { mealEntrySchema, type MealEntry } from '@/core/entities';
import type { DateRange } from '@/core/localDate';

import { matchDateRange } from '../conditions';
import type { Database } from '../database';
import { meals } from '../schema';
import { findFoodById, updateFoodUsage } from './foodRepository';

/** Oldest first. */
export function listMeals(database: Database, range: DateRange): Promise<MealEntry[]> {
  return database
    .select()
    .from(meals)
    .where(matchDateRange(meals, range))
    .orderBy(meals.localDate, meals.date, sql`rowid`)
    .all();
}

export async function findLastMealOfFood(
  database: Database,
  foodId: string,
): Promise<MealEntry | null> {
  const [meal] = await database
    .select()
    .from(meals)
    .where(eq(meals.foodId, foodId))
    .orderBy(desc(meals.date), desc(sql`rowid`))
    .limit(1);
  return meal ?? null;
}

/**
 * Inserts `entry`, or replaces the entry that has its id, and updates its food's usage.
 * Stores a null `foodId` if the food has been deleted.
 */
export function saveMeal(database: Database, entry: MealEntry): Promise<void> {
  return database.transaction(async (transaction) => {
    const food = entry.foodId === null ? null : await findFoodById(transaction, entry.foodId);
    const row = mealEntrySchema.parse({ ...entry, foodId: food?.id ?? null });
    const [previous] = await transaction.select().from(meals).where(eq(meals.id, row.id));
    await transaction.insert(meals).values(row).onConflictDoUpdate({ target: meals.id, set: row });
    for (const foodId of new Set([previous?.foodId, row.foodId])) {
      if (foodId) await updateFoodUsage(transaction, foodId);
    }
  });
}

export function deleteMeal(database: Database, id: string): Promise<void> {
  return database.transaction(async (transaction) => {
    const [meal] = await transaction.delete(meals).where(eq(meals.id, id)).returning();
    if (meal?.foodId) await updateFoodUsage(transaction, meal.foodId);
  });
}
