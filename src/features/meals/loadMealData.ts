import type { DailyNutrition } from '@/core/dailyTotals';
import type { MealEntry } from '@/core/entities';
import { getRangeEndingOn, type LocalDate } from '@/core/localDate';
import { getMuscleGaugeRange } from '@/core/meals/muscleGauge';
import type { FrequentFood } from '@/core/meals/repeatMeal';
import type { Database } from '@/db/database';
import { listDailyNutrition } from '@/db/repositories/dailyTotalsRepository';
import { listFrequentFoods } from '@/db/repositories/foodRepository';
import { findLastMealOfFood, listMeals } from '@/db/repositories/mealRepository';

const FREQUENT_FOOD_COUNT = 8;

export interface MealDay {
  localDate: LocalDate;
  meals: MealEntry[];
  previousDayMeals: MealEntry[];
}

export async function loadMealDay(database: Database, localDate: LocalDate): Promise<MealDay> {
  const entries = await listMeals(database, getRangeEndingOn(localDate, 2));
  return {
    localDate,
    meals: entries.filter((entry) => entry.localDate === localDate),
    previousDayMeals: entries.filter((entry) => entry.localDate !== localDate),
  };
}

export async function loadFrequentFoods(database: Database): Promise<FrequentFood[]> {
  const foods = await listFrequentFoods(database, FREQUENT_FOOD_COUNT);
  return Promise.all(
    foods.map(async (food) => {
      const lastMeal = await findLastMealOfFood(database, food.id);
      return { food, servings: lastMeal?.servings ?? 1, lastSlot: lastMeal?.slot ?? 'snack' };
    }),
  );
}

/** Covers today's totals and the days of the muscle gauge. */
export function loadRecentNutrition(
  database: Database,
  today: LocalDate,
): Promise<DailyNutrition[]> {
  return listDailyNutrition(database, getMuscleGaugeRange(today));
}
