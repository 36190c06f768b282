import { and, desc, eq, gt, isNull, max, sql, type SQL } from 'drizzle-orm';

import { foodSchema, type Food } from '@/core/entities';

import { matchAnyValue } from '../conditions';
import type { Database } from '../database';
import { foods, meals } from '../schema';

const FREQUENT_FOOD_COUNT = 8;
const MOST_USED_FIRST = [desc(foods.useCount), desc(foods.lastUsedAt)];

async function findFood(database: Database, condition: SQL | undefined): Promise<Food | null> {
  const [food] = await database.select().from(foods).where(condition).limit(1);
  return food ?? null;
}

export function findFoodById(database: Database, id: string): Promise<Food | null> {
  return findFood(database, eq(foods.id, id));
}

/** `barcode` must be normalized. */
export function findFoodByBarcode(database: Database, barcode: string): Promise<Food | null> {
  return findFood(database, eq(foods.barcode, barcode));
}

export function findFoodByCatalogId(database: Database, catalogId: string): Promise<Food | null> {
  return findFood(database, eq(foods.catalogId, catalogId));
}

/** Finds a manually entered food, which has no barcode and no `catalogId`. Ignores ASCII case. */
export function findManualFoodByName(database: Database, name: string): Promise<Food | null> {
  const hasName = sql`${foods.name} = ${name} collate nocase`;
  return findFood(database, and(hasName, isNull(foods.barcode), isNull(foods.catalogId)));
}

/** Most used first. */
export function listFoods(database: Database): Promise<Food[]> {
  return database
    .select()
    .from(foods)
    .orderBy(...MOST_USED_FIRST)
    .all();
}

/** Returns foods that have at least one meal, most used first. */
export function listFrequentFoods(database: Database): Promise<Food[]> {
  return database
    .select()
    .from(foods)
    .where(gt(foods.useCount, 0))
    .orderBy(...MOST_USED_FIRST)
    .limit(FREQUENT_FOOD_COUNT)
    .all();
}

/** Inserts `food`, or replaces the food that has its id. No meal changes. */
export async function saveFood(database: Database, food: Food): Promise<void> {
  const row = foodSchema.parse(food);
  await database.insert(foods).values(row).onConflictDoUpdate({ target: foods.id, set: row });
}

/** Derives `useCount` and `lastUsedAt`. Call it in the transaction of each write to `meals`. */
export async function updateFoodUsage(transaction: Database, id: string): Promise<void> {
  // Alone in its query, `max` reads one index entry. Beside `count`, it compares all of them.
  const isOwnMeal = eq(meals.foodId, id);
  const lastMealDate = transaction
    .select({ date: max(meals.date) })
    .from(meals)
    .where(isOwnMeal);
  await transaction
    .update(foods)
    .set({
      useCount: transaction.$count(meals, isOwnMeal),
      lastUsedAt: sql`coalesce(${lastMealDate}, ${foods.lastUsedAt})`,
    })
    .where(eq(foods.id, id));
}

/** The food's meals keep their names and figures. Returns their ids for `restoreFood`. */
export function deleteFood(database: Database, id: string): Promise<string[]> {
  return database.transaction(async (transaction) => {
    const unlinkedMeals = await transaction
      .update(meals)
      .set({ foodId: null })
      .where(eq(meals.foodId, id))
      .returning({ id: meals.id });
    await transaction.delete(foods).where(eq(foods.id, id));
    return unlinkedMeals.map((meal) => meal.id);
  });
}

/** Reverts `deleteFood`. */
export function restoreFood(database: Database, food: Food, mealIds: string[]): Promise<void> {
  return database.transaction(async (transaction) => {
    await saveFood(transaction, food);
    await transaction
      .update(meals)
      .set({ foodId: food.id })
      .where(matchAnyValue(meals.id, mealIds));
    await updateFoodUsage(transaction, food.id);
  });
}
