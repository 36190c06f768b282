import type { ReactElement } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { MEDICATION_FORMS, type MedicationForm } from '@/core/entities';
import { findProduct, INGREDIENTS, PRODUCTS } from '@/core/medication/catalog';
import { ChipGroup } from '@/design/Chip';
import { Column } from '@/design/layout';
import { METRIC_ICONS } from '@/design/metricIcons';
import { FieldError } from '@/design/TextField';
import { FormChipField, FormNumberField, FormTextField } from '@/features/forms/fields';
import { useFormatters } from '@/i18n/useFormatters';

import { DoseField } from './DoseField';
import { CUSTOM_PRODUCT, type MedicationFormState } from './medicationForm';

const CUSTOM_INTERVAL_DAYS: Record<MedicationForm, number> = { injection: 7, pill: 1 };

interface MedicationFieldsProps {
  form: MedicationFormState;
  isDoseHidden?: boolean;
}

/** The form, product, dose and interval of a medication. */
export function MedicationFields({ form, isDoseHidden }: MedicationFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { formatInputNumber } = useFormatters();
  const { control, reset, getValues } = form;
  const { errors, defaultValues } = useFormState({ control });
  const [medicationForm, product] = useWatch({ control, name: ['form', 'product'] });
  const brandOptions = PRODUCTS.filter((candidate) => candidate.form === medicationForm).map(
    ({ brand }) => ({ value: brand, label: brand }),
  );

  /** The dose of one product means nothing for another, so it is never carried over. */
  function selectProduct(nextForm: MedicationForm, nextProduct: string): void {
    const isInitialProduct =
      nextForm === defaultValues?.form && nextProduct === defaultValues.product;
    const intervalDays =
      findProduct({ brand: nextProduct, form: nextForm })?.intervalDays ??
      CUSTOM_INTERVAL_DAYS[nextForm];
    const nextValues = {
      ...getValues(),
      form: nextForm,
      product: nextProduct,
      dose: '',
      intervalDays: formatInputNumber(intervalDays),
    };
    reset(isInitialProduct ? defaultValues : nextValues, { keepDefaultValues: true });
  }

  return (
    <Column gap="lg">
      <ChipGroup
        label={t('medication.formLabel')}
        options={MEDICATION_FORMS.map((value) => ({
          value,
          label: t(`medication.forms.${value}`),
          icon: METRIC_ICONS[value],
        }))}
        value={medicationForm}
        onChange={(value) => value !== medicationForm && selectProduct(value, '')}
        fills
      />
      <Column gap="xs">
        <ChipGroup
          label={t('medication.productLabel')}
          options={[...brandOptions, { value: CUSTOM_PRODUCT, label: t('medication.custom') }]}
          value={product}
          onChange={(value) => value !== product && selectProduct(medicationForm, value)}
        />
        <FieldError message={errors.product?.message} />
      </Column>
      {product === CUSTOM_PRODUCT && (
        <>
          <FormTextField control={control} name="customName" label={t('medication.nameLabel')} />
          <FormChipField
            control={control}
            name="customIngredient"
            label={t('medication.ingredientLabel')}
            options={[
              ...INGREDIENTS.map((value) => ({
                value,
                label: t(`medication.ingredients.${value}`),
              })),
              { value: '', label: t('medication.unknownIngredient') },
            ]}
          />
        </>
      )}
      {product !== '' && !isDoseHidden && (
        <DoseField
          key={product}
          control={control}
          name="dose"
          strengthsMg={findProduct({ brand: product, form: medicationForm })?.strengthsMg ?? []}
        />
      )}
      {product !== '' && (
        <FormNumberField
          control={control}
          name="intervalDays"
          label={t('medication.intervalLabel')}
          inputMode="numeric"
        />
      )}
    </Column>
  );
}
