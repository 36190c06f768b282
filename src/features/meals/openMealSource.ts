import { router } from 'expo-router';

import type { MealDestination } from '@/core/meals/newMeal';

/** Opens the scanner or the recipes, which log to `localDate` and `slot` or else to the present. */
export function openMealSource(
  pathname: '/scanner' | '/recipes',
  { localDate, slot }: Partial<MealDestination>,
): void {
  router.navigate({ pathname, params: { date: localDate, slot } });
}
