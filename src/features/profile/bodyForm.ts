import { useTranslation } from 'react-i18next';
import * as z from 'zod';

import { SEXES, type Profile, type Sex } from '@/core/entities';
import { LIMITS } from '@/core/limits';
import { parseNumber } from '@/core/parseNumber';
import { getBirthYearRange } from '@/core/profile/targets';
import { convertCmToFeetAndInches, convertFeetAndInchesToCm } from '@/core/units';
import { useFieldSchemas } from '@/features/forms/useFieldSchemas';
import type { Formatters } from '@/i18n/formatters';
import { useFormatters } from '@/i18n/useFormatters';

export type Body = Pick<Profile, 'sex' | 'birthYear' | 'heightCm'>;

/** With `kg` the form shows `cm`; with `lb` it shows `feet` and `inches`. */
export interface HeightText {
  cm: string;
  feet: string;
  inches: string;
}

export interface BodyInput {
  sex: Sex | undefined;
  birthYear: string;
  heightCm: HeightText;
}

function toHeightText(heightCm: number | undefined, { formatInputNumber }: Formatters): HeightText {
  if (heightCm === undefined) return { cm: '', feet: '', inches: '' };
  const { feet, inches } = convertCmToFeetAndInches(heightCm);
  return {
    cm: formatInputNumber(heightCm, 1),
    feet: formatInputNumber(feet),
    inches: formatInputNumber(inches),
  };
}

function parseHeightCm({ cm, feet, inches }: HeightText, units: Profile['units']): number | null {
  if (units === 'kg') return parseNumber(cm);
  const feetValue = parseNumber(feet);
  const inchValue = inches.trim() === '' ? 0 : parseNumber(inches);
  return feetValue === null || inchValue === null
    ? null
    : convertFeetAndInchesToCm(feetValue, inchValue);
}

/** Pass `stored` for an edit: an untouched height then keeps its unrounded value. */
export function useBodyForm(stored?: Body): {
  schema: z.ZodType<Body, BodyInput>;
  defaultValues: BodyInput;
} {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const { units, today, formatHeight, formatInputNumber } = formatters;
  const { createChoiceSchema, createNumberSchema } = useFieldSchemas();
  const { min, max } = LIMITS.heightCm;
  // Half an inch inside each limit, so that both heights in the message are accepted after rounding.
  const marginCm = units === 'lb' ? convertFeetAndInchesToCm(0, 0.5) : 0;
  const heightMessage = t('forms.numberRange', {
    min: formatHeight(min + marginCm),
    max: formatHeight(max - marginCm),
  });
  const storedHeightCm = parseHeightCm(toHeightText(stored?.heightCm, formatters), units);

  return {
    schema: z.object({
      sex: createChoiceSchema(SEXES),
      birthYear: createNumberSchema({
        range: getBirthYearRange(today),
        isInteger: true,
        formatLimit: formatInputNumber,
      }),
      heightCm: z
        .object({ cm: z.string(), feet: z.string(), inches: z.string() })
        .transform((text) => parseHeightCm(text, units))
        .transform((heightCm) =>
          stored && heightCm === storedHeightCm ? stored.heightCm : heightCm,
        )
        .pipe(z.number(heightMessage).min(min, heightMessage).max(max, heightMessage)),
    }),
    defaultValues: {
      sex: stored?.sex,
      birthYear: stored ? formatInputNumber(stored.birthYear) : '',
      heightCm: toHeightText(stored?.heightCm, formatters),
    },
  };
}
