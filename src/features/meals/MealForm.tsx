import type { ReactElement, ReactNode } from 'react';
import { FormProvider, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { REFERENCE_AMOUNT } from '@/core/foods/foodDraft';
import { toDateAtTime, toLocalDate } from '@/core/localDate';
import type { NewMeal } from '@/core/meals/newMeal';
import { FoodFields } from '@/features/foods/FoodFields';
import { DateTimeRow } from '@/features/forms/DateTimeRow';
import { FormChipField, FormNumberField } from '@/features/forms/fields';
import { FormSheet } from '@/features/forms/FormSheet';
import { useFormatters } from '@/i18n/useFormatters';

import { ServingsField } from './ServingsField';
import { listSlotOptions } from './slotDisplay';
import { useMealForm, type MealFormDefaults } from './useMealForm';

const NOON_HOUR = 12;

interface MealFormProps {
  title: string;
  defaults: MealFormDefaults;
  notice?: ReactNode;
  onSave(meal: NewMeal): Promise<boolean>;
  onDelete?: () => Promise<boolean>;
}

/** The sheet that `MealFormSheet` and `EditMealSheet` share. */
export function MealForm({ defaults, notice, ...sheetProps }: MealFormProps): ReactElement {
  const { t } = useTranslation();
  const { formatDay, formatGrams, formatKcal, formatNumber, formatQuantity } = useFormatters();
  const { form, totals } = useMealForm(defaults);
  const { control } = form;
  const date = useController({ control, name: 'localDate' });
  const { amountUnit, barcode, servingLabel } = defaults.draft;
  const unit = amountUnit && t(`units.${amountUnit}`);

  function getBasis(): string {
    if (unit) {
      return t('foods.perAmount', { amount: formatQuantity(formatNumber(REFERENCE_AMOUNT), unit) });
    }
    return servingLabel
      ? t('foods.perServingOf', { serving: servingLabel })
      : t('foods.perServing');
  }

  const footnote = totals
    ? t('meals.total', { protein: formatGrams(totals.proteinG), kcal: formatKcal(totals.kcal) })
    : undefined;

  return (
    <FormSheet {...sheetProps} form={form} saveLabel={t('meals.save')} footnote={footnote}>
      {notice}
      <FormProvider {...form}>
        <FoodFields basis={getBasis()} barcode={barcode} />
      </FormProvider>
      {unit ? (
        <FormNumberField control={control} name="quantity" label={t('meals.amount')} unit={unit} />
      ) : (
        <ServingsField control={control} />
      )}
      <FormChipField
        control={control}
        name="slot"
        label={t('common.meal')}
        options={listSlotOptions(t)}
        fills
      />
      <DateTimeRow
        mode="date"
        label={t('meals.date')}
        value={toDateAtTime(date.field.value, NOON_HOUR)}
        valueText={formatDay(date.field.value)}
        error={date.fieldState.error?.message}
        onChange={(pickedDate) => date.field.onChange(toLocalDate(pickedDate))}
      />
    </FormSheet>
  );
}
