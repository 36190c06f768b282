import type { Food, MealEntry } from '@/core/entities';
import { buildSearchIndex, type SearchIndex } from '@/core/foods/foodSearch';
import { getRangeEndingOn, type LocalDate } from '@/core/localDate';
import type { FrequentFood } from '@/core/meals/newMeal';
import type { Database } from '@/db/database';
import { listFoods, listFrequentFoods } from '@/db/repositories/foodRepository';
import { findLastMealOfFood, listMeals } from '@/db/repositories/mealRepository';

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
  const foods = await listFrequentFoods(database);
  return Promise.all(
    foods.map(async (food) => {
      const lastMeal = await findLastMealOfFood(database, food.id);
      return { food, servings: lastMeal?.servings ?? 1, lastSlot: lastMeal?.slot ?? 'snack' };
    }),
  );
}

export interface FoodChoices {
  frequentFoods: FrequentFood[];
  ownFoodIndex: SearchIndex<Food>;
}

export async function loadFoodChoices(database: Database): Promise<FoodChoices> {
  return {
    frequentFoods: await loadFrequentFoods(database),
    ownFoodIndex: buildSearchIndex(await listFoods(database)),
  };
}
