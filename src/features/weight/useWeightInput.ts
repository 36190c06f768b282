import { useTranslation } from 'react-i18next';
import type * as z from 'zod';

import type { Units } from '@/core/entities';
import { LIMITS } from '@/core/limits';
import { toInputValue, toStoredKg } from '@/core/weight/weightInput';
import { useFieldSchemas } from '@/features/forms/useFieldSchemas';
import { useFormatters } from '@/i18n/useFormatters';

export interface WeightInput {
  /** Returns the text with which a `WeightField` starts. */
  formatText(weightKg: number): string;
  /** Converts the field's text to kg. Pass `storedKg` in an edit, so that saving keeps it exact. */
  createSchema(storedKg?: number): z.ZodType<number, string>;
}

export function useWeightInput(units: Units): WeightInput {
  const { t } = useTranslation();
  const { formatInputNumber, formatQuantity } = useFormatters();
  const { createNumberSchema } = useFieldSchemas();
  const formatText = (weightKg: number): string => formatInputNumber(toInputValue(weightKg, units));
  return {
    formatText,
    createSchema: (storedKg) =>
      createNumberSchema({
        range: LIMITS.weightKg,
        toStoredValue: (inputValue) => toStoredKg(inputValue, units, storedKg),
        formatLimit: (limitKg) => formatQuantity(formatText(limitKg), t(`units.${units}`)),
      }),
  };
}
