import type * as z from 'zod';

import type { FoodDraft } from '@/core/foods/foodDraft';
import { LIMITS } from '@/core/limits';
import { useFieldSchemas } from '@/features/forms/useFieldSchemas';
import { useFormatters } from '@/i18n/useFormatters';

/** With 3 decimals, a calorie figure would be parsed as a grouped integer. */
const INPUT_DECIMAL_COUNT = 2;

export type FoodFieldValues = Record<'name' | 'kcalPerServing' | 'proteinGPerServing', string>;

interface FoodFieldConfig {
  shape: {
    name: z.ZodString;
    kcalPerServing: z.ZodType<number, string>;
    proteinGPerServing: z.ZodType<number, string>;
  };
  defaultValues: FoodFieldValues;
}

/** Returns the schemas and the initial text of `FoodFields`. */
export function useFoodFields(draft: FoodDraft): FoodFieldConfig {
  const { formatInputNumber } = useFormatters();
  const { createNumberSchema, nameSchema } = useFieldSchemas();
  const formatFigure = (value: number | null | undefined): string =>
    typeof value === 'number' ? formatInputNumber(value, INPUT_DECIMAL_COUNT) : '';
  return {
    shape: {
      name: nameSchema,
      kcalPerServing: createNumberSchema({ range: LIMITS.kcalPerServing, allowsGrouping: true }),
      proteinGPerServing: createNumberSchema({ range: LIMITS.proteinGPerServing }),
    },
    defaultValues: {
      name: draft.name ?? '',
      kcalPerServing: formatFigure(draft.kcalPerServing),
      proteinGPerServing: formatFigure(draft.proteinGPerServing),
    },
  };
}
