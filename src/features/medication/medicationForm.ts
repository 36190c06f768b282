import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';

import { MEDICATION_FORMS, type MedicationForm } from '@/core/entities';
import { LIMITS } from '@/core/limits';
import { findProduct } from '@/core/medication/catalog';
import type { MedicationChoice, MedicationIdentity } from '@/core/medication/medicationChoice';
import { useFieldSchemas } from '@/features/forms/useFieldSchemas';
import { useSchemaForm } from '@/features/forms/useSchemaForm';
import { useFormatters } from '@/i18n/useFormatters';

import { useDoseSchema } from './useDoseSchema';

/** The value of `product` for a compounded or other medication. */
export const CUSTOM_PRODUCT = 'custom';

export interface MedicationInput {
  form: MedicationForm;
  /** A catalog brand, `CUSTOM_PRODUCT`, or empty before the user chooses. */
  product: string;
  customName: string;
  customIngredient: string;
  dose: string;
  intervalDays: string;
}

export type MedicationFormState = UseFormReturn<MedicationInput, unknown, MedicationChoice>;

export function toMedicationIdentity(
  input: Omit<MedicationInput, 'dose' | 'intervalDays'>,
): MedicationIdentity {
  const { form, product, customName, customIngredient } = input;
  const brand = product === CUSTOM_PRODUCT ? customName.trim() : product;
  return { brand, form, genericName: findProduct({ brand, form })?.ingredient ?? customIngredient };
}

/** Which fields apply, and which doses are accepted, depends on the chosen product. */
function useMedicationSchema(): z.ZodType<MedicationChoice, MedicationInput> {
  const { t } = useTranslation();
  const { createNumberSchema, nameSchema } = useFieldSchemas();
  const createDoseSchema = useDoseSchema();
  const inputSchema = z.object({
    form: z.enum(MEDICATION_FORMS),
    product: z.string().min(1, t('forms.choiceRequired')),
    customName: z.string(),
    customIngredient: z.string(),
    dose: z.string(),
    intervalDays: z.string(),
  });

  return inputSchema.transform((input, context) => {
    const identity = toMedicationIdentity(input);
    const detailsSchema = z.object({
      customName: input.product === CUSTOM_PRODUCT ? nameSchema : z.string(),
      dose: createDoseSchema(identity),
      intervalDays: createNumberSchema({ range: LIMITS.intervalDays, isInteger: true }),
    });
    const { data, error } = detailsSchema.safeParse(input);
    error?.issues.forEach(({ message, path }) =>
      context.addIssue({ code: 'custom', message, path }),
    );
    return data ? { ...identity, doseMg: data.dose, intervalDays: data.intervalDays } : z.NEVER;
  });
}

/** The form of `MedicationFields`. It starts empty without `initialChoice`. */
export function useMedicationForm(initialChoice?: MedicationChoice): MedicationFormState {
  const { formatInputNumber } = useFormatters();
  const customChoice = initialChoice && !findProduct(initialChoice) ? initialChoice : undefined;
  return useSchemaForm(useMedicationSchema(), {
    form: initialChoice?.form ?? 'injection',
    product: customChoice ? CUSTOM_PRODUCT : (initialChoice?.brand ?? ''),
    customName: customChoice?.brand ?? '',
    customIngredient: customChoice?.genericName ?? '',
    dose: initialChoice ? formatInputNumber(initialChoice.doseMg) : '',
    intervalDays: initialChoice ? formatInputNumber(initialChoice.intervalDays) : '',
  });
}
