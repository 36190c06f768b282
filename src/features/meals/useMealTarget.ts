import { useLocalSearchParams } from 'expo-router';

import { mealEntrySchema, type MealSlot } from '@/core/entities';
import type { LocalDate } from '@/core/localDate';
import { useToday } from '@/features/data/clock';

export interface MealTarget {
  localDate?: LocalDate;
  slot?: MealSlot;
}

/** Reads the route's `date` and `slot` parameters. Ignores an invalid value and a future date. */
export function useMealTarget(): MealTarget {
  const { date, slot } = useLocalSearchParams();
  const today = useToday();
  const localDate = mealEntrySchema.shape.localDate.safeParse(date).data;
  return {
    localDate: localDate && localDate <= today ? localDate : undefined,
    slot: mealEntrySchema.shape.slot.safeParse(slot).data,
  };
}
