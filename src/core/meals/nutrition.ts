import type { Food, MealEntry } from '../entities';
import { calculateSum, removeFloatError } from '../numbers';

export type Nutrition = Pick<MealEntry, 'kcal' | 'proteinG'>;
export type ServingNutrition = Pick<Food, 'kcalPerServing' | 'proteinGPerServing'>;

export function sumNutrition(items: readonly Nutrition[]): Nutrition {
  return {
    kcal: removeFloatError(calculateSum(items.map((item) => item.kcal))),
    proteinG: removeFloatError(calculateSum(items.map((item) => item.proteinG))),
  };
}

/** Returns the totals that a `MealEntry` stores. */
export function calculateMealTotals(serving: ServingNutrition, servings: number): Nutrition {
  return {
    kcal: removeFloatError(serving.kcalPerServing * servings),
    proteinG: removeFloatError(serving.proteinGPerServing * servings),
  };
}

/** The inverse of `calculateMealTotals`. */
export function calculateServingNutrition(meal: Nutrition, servings: number): ServingNutrition {
  return {
    kcalPerServing: removeFloatError(meal.kcal / servings),
    proteinGPerServing: removeFloatError(meal.proteinG / servings),
  };
}
