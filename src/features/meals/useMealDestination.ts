import { useLocalSearchParams } from 'expo-router';

import { mealEntrySchema } from '@/core/entities';
import type { MealDestination } from '@/core/meals/newMeal';
import { useToday } from '@/features/data/clock';

/** Reads the route's `date` and `slot` parameters. Ignores an invalid value and a future date. */
export function useMealDestination(): Partial<MealDestination> {
  const { date, slot } = useLocalSearchParams();
  const today = useToday();
  const localDate = mealEntrySchema.shape.localDate.safeParse(date).data;
  return {
    localDate: localDate && localDate <= today ? localDate : undefined,
    slot: mealEntrySchema.shape.slot.safeParse(slot).data,
  };
}
