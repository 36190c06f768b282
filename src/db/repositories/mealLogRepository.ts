import type { Food, MealEntry } from '@/core/entities';

import type { Database } from '../database';
import {
  deleteFood,
  findFoodByBarcode,
  findFoodByCatalogId,
  findFoodById,
  findManualFoodByName,
  saveFood,
} from './foodRepository';
import { deleteMeal, saveMeal } from './mealRepository';

/** What `undoLoggedMeal` needs. `previousFood` is null when the meal created its food. */
export interface LoggedMeal {
  mealId: string;
  foodId: string;
  previousFood: Food | null;
}

async function findStoredFood(database: Database, food: Food): Promise<Food | null> {
  const sameFood = await findFoodById(database, food.id);
  if (sameFood) return sameFood;
  if (food.barcode !== null) return findFoodByBarcode(database, food.barcode);
  if (food.catalogId !== null) return findFoodByCatalogId(database, food.catalogId);
  return findManualFoodByName(database, food.name);
}

/** A stored label still describes the serving only while the serving's energy is unchanged. */
function getUnchangedServingLabel(previousFood: Food | null, food: Food): string | null {
  return previousFood?.kcalPerServing === food.kcalPerServing ? previousFood.servingLabel : null;
}

/**
 * Saves a new `meal` with its `food`. A stored food with the same id, barcode, `catalogId` or
 * manually entered name takes the figures of `food` instead of being duplicated.
 */
export function logMeal(
  database: Database,
  meal: Omit<MealEntry, 'foodId'>,
  food: Food,
): Promise<LoggedMeal> {
  return database.transaction(async (transaction) => {
    const previousFood = await findStoredFood(transaction, food);
    const foodId = previousFood?.id ?? food.id;
    const servingLabel = food.servingLabel ?? getUnchangedServingLabel(previousFood, food);
    await saveFood(transaction, { ...food, id: foodId, servingLabel });
    await saveMeal(transaction, { ...meal, foodId });
    return { mealId: meal.id, foodId, previousFood };
  });
}

/** Removes the meal, and restores or removes the food that `logMeal` wrote. */
export function undoLoggedMeal(database: Database, loggedMeal: LoggedMeal): Promise<void> {
  const { mealId, foodId, previousFood } = loggedMeal;
  return database.transaction(async (transaction) => {
    if (previousFood) await saveFood(transaction, previousFood);
    else await deleteFood(transaction, foodId);
    await deleteMeal(transaction, mealId);
  });
}

/** Saves all of `entries` or none. */
export function saveMeals(database: Database, entries: readonly MealEntry[]): Promise<void> {
  return database.transaction(async (transaction) => {
    for (const entry of entries) await saveMeal(transaction, entry);
  });
}

export function deleteMeals(database: Database, entries: readonly MealEntry[]): Promise<void> {
  return database.transaction(async (transaction) => {
    for (const entry of entries) await deleteMeal(transaction, entry.id);
  });
}
