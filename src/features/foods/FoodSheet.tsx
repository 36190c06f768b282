import type { ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';

import type { Food } from '@/core/entities';
import { MAX_NAME_LENGTH } from '@/core/limits';
import { FormTextField } from '@/features/forms/fields';
import { FormSheet } from '@/features/forms/FormSheet';
import { useSchemaForm } from '@/features/forms/useSchemaForm';
import { useServices } from '@/services/useServices';

import { FoodFields } from './FoodFields';
import { useFoodFields } from './useFoodFields';
import { useFoodMutations } from './useFoods';

const servingLabelSchema = z.string().transform((text) => text.trim() || null);

/** Adds a food without logging it, or edits `food`. */
export function FoodSheet({ food }: { food?: Food }): ReactElement {
  const { t } = useTranslation();
  const { clock, createId } = useServices();
  const { saveEntry, deleteEntry } = useFoodMutations();
  const { shape, defaultValues } = useFoodFields(food ?? {});
  const form = useSchemaForm(z.object({ ...shape, servingLabel: servingLabelSchema }), {
    ...defaultValues,
    servingLabel: food?.servingLabel ?? '',
  });

  function saveValues(values: Pick<Food, keyof typeof shape | 'servingLabel'>): Promise<boolean> {
    if (food) return saveEntry({ ...food, ...values }, food);
    const lastUsedAt = clock.getNow().toISOString();
    return saveEntry({
      id: createId(),
      barcode: null,
      catalogId: null,
      useCount: 0,
      lastUsedAt,
      ...values,
    });
  }

  return (
    <FormSheet
      title={t(food ? 'foods.editTitle' : 'foods.add')}
      form={form}
      saveLabel={t('foods.save')}
      footnote={food && t('foods.editNote')}
      onSave={saveValues}
      onDelete={food && (() => deleteEntry(food))}
    >
      <FormProvider {...form}>
        <FoodFields basis={t('foods.perServing')} barcode={food?.barcode} />
      </FormProvider>
      <FormTextField
        control={form.control}
        name="servingLabel"
        label={t('foods.servingLabel')}
        placeholder={t('foods.servingPlaceholder')}
        maxLength={MAX_NAME_LENGTH}
      />
    </FormSheet>
  );
}
