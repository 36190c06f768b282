import type { UseQueryResult } from '@tanstack/react-query';
import { useId } from 'react';

import type { DailyNutrition } from '@/core/dailyTotals';
import type { DateRange, LocalDate } from '@/core/localDate';
import type { FrequentFood } from '@/core/meals/newMeal';
import { listDailyNutrition } from '@/db/repositories/dailyTotalsRepository';
import { useDatabaseQuery } from '@/features/data/useDatabaseQuery';

import {
  loadFoodChoices,
  loadFrequentFoods,
  loadMealDay,
  type FoodChoices,
  type MealDay,
} from './loadMealData';

export function useMealDayQuery(localDate: LocalDate): UseQueryResult<MealDay> {
  return useDatabaseQuery({
    key: ['mealDay', localDate],
    tables: ['meals'],
    load: (database) => loadMealDay(database, localDate),
    keepsPreviousData: true,
  });
}

export function useDailyNutritionQuery(range: DateRange): UseQueryResult<DailyNutrition[]> {
  return useDatabaseQuery({
    key: ['dailyNutrition', range],
    tables: ['meals'],
    load: (database) => listDailyNutrition(database, range),
  });
}

export function useFrequentFoodsQuery(): UseQueryResult<FrequentFood[]> {
  return useDatabaseQuery({
    key: ['frequentFoods'],
    tables: ['foods', 'meals'],
    load: loadFrequentFoods,
  });
}

/** Loads once for each mount, so that logging a food does not reorder the list being tapped. */
export function useFoodChoicesQuery(): UseQueryResult<FoodChoices> {
  return useDatabaseQuery({ key: ['foodChoices', useId()], tables: [], load: loadFoodChoices });
}
