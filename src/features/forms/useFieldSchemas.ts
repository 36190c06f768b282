import { useTranslation } from 'react-i18next';
import * as z from 'zod';

import { MAX_NAME_LENGTH, MAX_NOTES_LENGTH } from '@/core/limits';
import type { Timestamp } from '@/core/localDate';
import type { NumberRange } from '@/core/numbers';
import { parseNumber, type ParseNumberOptions } from '@/core/parseNumber';
import { useFormatters } from '@/i18n/useFormatters';
import { useServices } from '@/services/useServices';

export interface NumberSchemaOptions extends ParseNumberOptions {
  /** In the stored unit, from `LIMITS`. */
  range: NumberRange;
  /** Converts the typed number to the stored unit. */
  toStoredValue?: (typedValue: number) => number;
  /** Formats a limit, given in the stored unit, for the error message. */
  formatLimit?: (limit: number) => string;
  isInteger?: boolean;
}

/** Schemas from a field's text to its stored value, with translated error messages. */
export interface FieldSchemas {
  createNumberSchema(options: NumberSchemaOptions): z.ZodType<number, string>;
  /** Rejects an undefined value. */
  createChoiceSchema<const Value extends string | number>(
    values: readonly Value[],
  ): z.ZodType<Value, Value>;
  /** Rejects a future instant. */
  timestampSchema: z.ZodType<Timestamp, Timestamp>;
  nameSchema: z.ZodString;
  notesSchema: z.ZodString;
}

export function useFieldSchemas(): FieldSchemas {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const { clock } = useServices();

  function createTextSchema(maxLength: number): z.ZodString {
    return z
      .string()
      .trim()
      .max(maxLength, t('forms.tooLong', { max: formatNumber(maxLength) }));
  }

  function createNumberSchema(options: NumberSchemaOptions): z.ZodType<number, string> {
    const { range, isInteger, toStoredValue } = options;
    const formatLimit = options.formatLimit ?? ((limit: number) => formatNumber(limit, 2));
    const message = t(isInteger ? 'forms.wholeNumberRange' : 'forms.numberRange', {
      min: formatLimit(range.min),
      max: formatLimit(range.max),
    });
    return z
      .string()
      .transform((text) => {
        const typedValue = parseNumber(text, options);
        return typedValue !== null && toStoredValue ? toStoredValue(typedValue) : typedValue;
      })
      .pipe(
        (isInteger ? z.int(message) : z.number(message))
          .min(range.min, message)
          .max(range.max, message),
      );
  }

  return {
    createNumberSchema,
    createChoiceSchema: (values) => z.literal(values, t('forms.choiceRequired')),
    timestampSchema: z
      .object({ instant: z.string(), localDate: z.string() })
      .refine(({ instant }) => new Date(instant) <= clock.getNow(), t('forms.futureTime')),
    nameSchema: createTextSchema(MAX_NAME_LENGTH).min(1, t('forms.required')),
    notesSchema: createTextSchema(MAX_NOTES_LENGTH),
  };
}
