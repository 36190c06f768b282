import type { TFunction } from 'i18next';

import { listEverydayFoods, type EverydayFoodKey } from '@/core/foods/everydayFoods';
import type { FoodDetails } from '@/core/foods/foodDraft';
import { calculateMealTotals, type ServingNutrition } from '@/core/meals/nutrition';
import type { Formatters } from '@/i18n/formatters';

export interface TranslatedFood extends FoodDetails {
  key: EverydayFoodKey;
  catalogId: string;
}

/** Returns the bundled foods with their names and portions in the current language. */
export function translateEverydayFoods(t: TFunction, formatters: Formatters): TranslatedFood[] {
  return listEverydayFoods().map(({ portion, portionG, ...food }) => ({
    ...food,
    name: t(`foods.names.${food.key}`),
    servingLabel: t(`foods.portions.${portion}`, { weight: formatters.formatGrams(portionG) }),
  }));
}

/** "17 g protein · 100 kcal" */
export function describeNutrition(
  t: TFunction,
  { formatGrams, formatKcal }: Formatters,
  food: ServingNutrition,
  servings = 1,
): string {
  const { proteinG, kcal } = calculateMealTotals(food, servings);
  return t('foods.summary', { protein: formatGrams(proteinG), kcal: formatKcal(kcal) });
}

/** "17 g protein · 100 kcal · 1 container (170 g)" */
export function describeFood(
  t: TFunction,
  formatters: Formatters,
  food: FoodDetails,
  servings = 1,
): string {
  const portion = servings === 1 ? food.servingLabel : t('meals.servingCount', { count: servings });
  const nutrition = describeNutrition(t, formatters, food, servings);
  return portion ? `${nutrition} · ${portion}` : nutrition;
}
