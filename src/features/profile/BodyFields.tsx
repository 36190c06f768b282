import type { ReactElement } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { SEXES } from '@/core/entities';
import { Column, Row } from '@/design/layout';
import { Text } from '@/design/Text';
import { FieldError, TextField } from '@/design/TextField';
import { FormChipField, FormNumberField } from '@/features/forms/fields';
import { useFormatters } from '@/i18n/useFormatters';

import type { BodyInput, HeightText } from './bodyForm';

type BodyForm = { body: BodyInput };

function HeightField(): ReactElement {
  const { t } = useTranslation();
  const { units } = useFormatters();
  const { field, fieldState } = useController<BodyForm, 'body.heightCm'>({ name: 'body.heightCm' });

  function renderInput(part: keyof HeightText, label: string, unit: string): ReactElement {
    return (
      <TextField
        label={label}
        isLabelHidden
        unit={unit}
        inputMode="decimal"
        maxLength={6}
        fills
        value={field.value[part]}
        onChangeText={(text) => field.onChange({ ...field.value, [part]: text })}
      />
    );
  }

  return (
    <Column gap="xs">
      <Text variant="caption" color="secondaryText">
        {t('profile.height')}
      </Text>
      {units === 'kg' ? (
        <Row>{renderInput('cm', t('profile.height'), t('units.cm'))}</Row>
      ) : (
        <Row>
          {renderInput('feet', t('profile.heightFeet'), t('units.ft'))}
          {renderInput('inches', t('profile.heightInches'), t('units.in'))}
        </Row>
      )}
      <FieldError message={fieldState.error?.message} />
    </Column>
  );
}

/** Edits `body` of the surrounding `FormProvider`. */
export function BodyFields(): ReactElement {
  const { t } = useTranslation();
  const { control } = useFormContext<BodyForm>();
  return (
    <Column gap="lg">
      <FormChipField
        control={control}
        name="body.sex"
        label={t('profile.sex')}
        fills
        options={SEXES.map((value) => ({ value, label: t(`profile.sexes.${value}`) }))}
      />
      <FormNumberField
        control={control}
        name="body.birthYear"
        label={t('profile.birthYear')}
        inputMode="numeric"
        maxLength={4}
      />
      <HeightField />
    </Column>
  );
}
