import type { ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Column } from '@/design/layout';
import { Text } from '@/design/Text';
import { TileRow } from '@/design/TileRow';
import { FormNumberField, FormTextField } from '@/features/forms/fields';

import type { FoodFieldValues } from './useFoodFields';

interface FoodFieldsProps {
  /** What the two figures describe, such as "Per 100 g". */
  basis: string;
  barcode?: string | null;
}

/** The name, calories and protein of a food. Requires a `FormProvider`. */
export function FoodFields({ basis, barcode }: FoodFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { control } = useFormContext<FoodFieldValues>();
  return (
    <>
      <FormTextField
        control={control}
        name="name"
        label={t('foods.name')}
        hint={barcode ? t('foods.barcode', { barcode }) : undefined}
      />
      <Column gap="xs">
        <Text weight="bold">{basis}</Text>
        <TileRow minTileWidth={120}>
          <FormNumberField
            control={control}
            name="kcalPerServing"
            label={t('common.calories')}
            unit={t('units.kcal')}
          />
          <FormNumberField
            control={control}
            name="proteinGPerServing"
            label={t('common.protein')}
            unit={t('units.g')}
          />
        </TileRow>
      </Column>
    </>
  );
}
