import type { MealEntry } from '../entities';
import { listRemainingSlots, type MainMealSlot } from './mealSlots';
import { sumNutrition } from './nutrition';

export const MIN_PROTEIN_PER_MEAL_G = 25;

export type ProteinPacing =
  | { status: 'met' }
  | { status: 'meals_left'; remainingG: number; perMealG: number; slots: MainMealSlot[] }
  | { status: 'no_meals_left'; remainingG: number };

/**
 * Divides the rest of `targetG` over the main meals that remain at the local `hour`.
 * Uses whole grams, so that a total displayed as "85 of 85 g" counts as met.
 */
export function calculateProteinPacing(
  todayMeals: readonly MealEntry[],
  targetG: number,
  hour: number,
): ProteinPacing {
  const remainingG = targetG - Math.round(sumNutrition(todayMeals).proteinG);
  if (remainingG <= 0) return { status: 'met' };
  const loggedSlots = todayMeals.map((meal) => meal.slot);
  const slots = listRemainingSlots(loggedSlots, hour);
  if (slots.length === 0) return { status: 'no_meals_left', remainingG };
  const perMealG = Math.max(MIN_PROTEIN_PER_MEAL_G, Math.ceil(remainingG / slots.length));
  return { status: 'meals_left', remainingG, perMealG, slots };
}
