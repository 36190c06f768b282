import type { Food, MealEntry, MealSlot } from '../entities';
import type { FoodDetails } from '../foods/foodDraft';
import { toTimestampOnDate, type LocalDate } from '../localDate';
import { calculateMealTotals } from './nutrition';

/** A food with the servings and the slot of its latest meal. */
export interface FrequentFood {
  food: Food;
  servings: number;
  lastSlot: MealSlot;
}

/** The day and the slot that an entry goes to. */
export interface MealDestination {
  localDate: LocalDate;
  slot: MealSlot;
}

export interface NewMeal extends MealDestination {
  food: FoodDetails;
  servings: number;
}

/** Returns the rows that `logMeal` stores. The meal takes the time of day of `now`. */
export function buildMealRows(
  { food, servings, localDate, slot }: NewMeal,
  now: Date,
  createId: () => string,
): { meal: Omit<MealEntry, 'foodId'>; food: Food } {
  const { name, kcalPerServing, proteinGPerServing } = food;
  const date = toTimestampOnDate(localDate, now).instant;
  const totals = calculateMealTotals(food, servings);
  return {
    meal: { id: createId(), date, localDate, slot, name, servings, ...totals },
    food: {
      id: food.id ?? createId(),
      name,
      kcalPerServing,
      proteinGPerServing,
      servingLabel: food.servingLabel ?? null,
      barcode: food.barcode ?? null,
      catalogId: food.catalogId ?? null,
      useCount: 0,
      lastUsedAt: date,
    },
  };
}

/** Returns `entry` on the day `localDate`. Its instant changes only when its day does. */
export function moveMeal(entry: MealEntry, localDate: LocalDate, now: Date): MealEntry {
  if (localDate === entry.localDate) return entry;
  return { ...entry, localDate, date: toTimestampOnDate(localDate, now).instant };
}
