import type { Food, MealEntry, MealSlot } from '../entities';
import { toLocalDate, toTimestampOnDate, type LocalDate } from '../localDate';
import { getSlotAtHour } from './mealSlots';
import { calculateMealTotals } from './nutrition';

/** A food with the servings and the slot of its latest meal. */
export interface FrequentFood {
  food: Food;
  servings: number;
  lastSlot: MealSlot;
}

/** The day and the slot that a new entry goes to. */
export interface MealDestination {
  localDate: LocalDate;
  slot: MealSlot;
}

/** The hour says nothing about another day, so there the food keeps its latest slot. */
export function getRepeatSlot(frequent: FrequentFood, localDate: LocalDate, now: Date): MealSlot {
  return localDate === toLocalDate(now) ? getSlotAtHour(now.getHours()) : frequent.lastSlot;
}

/** Returns the fields that place an entry on `destination`, at the time of day of `now`. */
export function getDestinationFields(
  destination: MealDestination,
  now: Date,
): Pick<MealEntry, 'date' | 'localDate' | 'slot'> {
  return { ...destination, date: toTimestampOnDate(destination.localDate, now).instant };
}

/** Uses the food's current figures and the servings of its latest meal. */
export function buildRepeatedMeal(
  id: string,
  { food, servings }: FrequentFood,
  destination: MealDestination,
  now: Date,
): MealEntry {
  return {
    id,
    foodId: food.id,
    name: food.name,
    servings,
    ...calculateMealTotals(food, servings),
    ...getDestinationFields(destination, now),
  };
}
