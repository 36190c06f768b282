import type { MealSlot } from '../entities';

const MAIN_MEAL_SLOTS = ['breakfast', 'lunch', 'dinner'] as const;
export type MainMealSlot = (typeof MAIN_MEAL_SLOTS)[number];

/** Local hours. `endHour` is exclusive. Every other hour belongs to `snack`. */
const SLOT_HOURS: Record<MainMealSlot, { startHour: number; endHour: number }> = {
  breakfast: { startHour: 4, endHour: 11 },
  lunch: { startHour: 11, endHour: 15 },
  dinner: { startHour: 17, endHour: 22 },
};

/** Returns the default slot of a meal that is logged at the local `hour` (0 to 23). */
export function getSlotAtHour(hour: number): MealSlot {
  const mainSlot = MAIN_MEAL_SLOTS.find(
    (slot) => hour >= SLOT_HOURS[slot].startHour && hour < SLOT_HOURS[slot].endHour,
  );
  return mainSlot ?? 'snack';
}

/** Returns the main meals that are neither logged nor past at the local `hour`, in order. */
export function listRemainingSlots(loggedSlots: readonly MealSlot[], hour: number): MainMealSlot[] {
  return MAIN_MEAL_SLOTS.filter(
    (slot) => !loggedSlots.includes(slot) && hour < SLOT_HOURS[slot].endHour,
  );
}
