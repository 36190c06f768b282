import { useTranslation } from 'react-i18next';
import * as z from 'zod';

import type { Medication } from '@/core/entities';
import { LIMITS } from '@/core/limits';
import { isDoseAccepted } from '@/core/medication/catalog';
import { parseNumber } from '@/core/parseNumber';
import { useFormatters } from '@/i18n/useFormatters';

type CreateDoseSchema = (
  medication: Pick<Medication, 'brand' | 'form'>,
) => z.ZodType<number, string>;

/** Returns a function that builds the schema from a typed dose of a medication to mg. */
export function useDoseSchema(): CreateDoseSchema {
  const { t } = useTranslation();
  const { formatDoseValue } = useFormatters();
  const message = t('forms.numberRange', {
    min: formatDoseValue(LIMITS.doseMg.min),
    max: formatDoseValue(LIMITS.doseMg.max),
  });
  return (medication) =>
    z
      .string()
      .transform((text) => parseNumber(text))
      .pipe(z.number(message).refine((doseMg) => isDoseAccepted(doseMg, medication), message));
}
