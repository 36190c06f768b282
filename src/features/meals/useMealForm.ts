import { useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';

import { MEAL_SLOTS, type MealSlot } from '@/core/entities';
import {
  applyDraftEdits,
  REFERENCE_AMOUNT,
  scaleToAmount,
  type FoodDraft,
} from '@/core/foods/foodDraft';
import { LIMITS } from '@/core/limits';
import type { MealDestination, NewMeal } from '@/core/meals/newMeal';
import { calculateMealTotals, type Nutrition } from '@/core/meals/nutrition';
import { useToday } from '@/features/data/clock';
import { useFoodFields, type FoodFieldValues } from '@/features/foods/useFoodFields';
import { useFieldSchemas } from '@/features/forms/useFieldSchemas';
import { useSchemaForm } from '@/features/forms/useSchemaForm';
import { useFormatters } from '@/i18n/useFormatters';

/** In g or mL. */
const AMOUNT_RANGE = { min: 1, max: 2000 };

export interface MealFormValues extends FoodFieldValues {
  /** Servings, or g or mL for a draft with `amountUnit`. */
  quantity: string;
  slot: MealSlot;
  localDate: string;
}

export interface MealFormDefaults extends MealDestination {
  draft: FoodDraft;
  servings: number;
}

interface MealFormState {
  form: UseFormReturn<MealFormValues, unknown, NewMeal>;
  /** Null while the input is invalid. */
  totals: Nutrition | null;
}

export function useMealForm({ draft, servings, slot, localDate }: MealFormDefaults): MealFormState {
  const { t } = useTranslation();
  const { formatInputNumber, formatNumber, formatQuantity } = useFormatters();
  const { createChoiceSchema, createNumberSchema } = useFieldSchemas();
  const today = useToday();
  const foodFields = useFoodFields(draft);
  const { amountUnit } = draft;

  const schema = z
    .object({
      ...foodFields.shape,
      quantity: createNumberSchema(
        amountUnit ? { range: AMOUNT_RANGE, allowsGrouping: true } : { range: LIMITS.servings },
      ),
      slot: createChoiceSchema(MEAL_SLOTS),
      // After westward travel, a stored entry can be dated tomorrow.
      localDate: z
        .string()
        .refine((date) => date <= today || date === localDate, t('forms.futureTime')),
    })
    .transform(({ quantity, slot, localDate, ...edits }): NewMeal => {
      const food = applyDraftEdits(draft, edits);
      if (!amountUnit) return { slot, localDate, food, servings: quantity };
      // The amount becomes the food's serving, so that logging it again repeats the amount.
      const servingLabel = formatQuantity(formatNumber(quantity, 1), t(`units.${amountUnit}`));
      const scaledFood = { ...food, ...scaleToAmount(food, quantity), servingLabel };
      return { slot, localDate, food: scaledFood, servings: 1 };
    })
    .refine(
      ({ food }) =>
        food.kcalPerServing <= LIMITS.kcalPerServing.max &&
        food.proteinGPerServing <= LIMITS.proteinGPerServing.max,
      { path: ['quantity'], message: t('meals.amountTooLarge') },
    );

  const form = useSchemaForm<MealFormValues, NewMeal>(schema, {
    ...foodFields.defaultValues,
    quantity: formatInputNumber(amountUnit ? REFERENCE_AMOUNT : servings),
    slot,
    localDate,
  });
  const { data: meal } = schema.safeParse(useWatch({ control: form.control }));
  return { form, totals: meal ? calculateMealTotals(meal.food, meal.servings) : null };
}
