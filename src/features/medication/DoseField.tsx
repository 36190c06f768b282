import { useState, type ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { parseNumber } from '@/core/parseNumber';
import { ChipGroup, type ChipOption } from '@/design/Chip';
import { Column } from '@/design/layout';
import { FieldError } from '@/design/TextField';
import { FormNumberField } from '@/features/forms/fields';
import type { FieldBinding } from '@/features/forms/useSchemaForm';
import { useFormatters } from '@/i18n/useFormatters';

type DoseOption = number | 'other';

interface DoseFieldProps<Input extends FieldValues, Output> extends FieldBinding<
  Input,
  Output,
  string
> {
  /** Empty for a medication outside the catalog, whose dose is always typed. */
  strengthsMg: readonly number[];
}

/** The labelled strengths as chips, with a typed amount under "Other". The form value is text. */
export function DoseField<Input extends FieldValues, Output>({
  strengthsMg,
  ...binding
}: DoseFieldProps<Input, Output>): ReactElement {
  const { t } = useTranslation();
  const { formatDose, formatDoseValue, formatInputNumber } = useFormatters();
  const { field, fieldState } = useController(binding);
  const selectedStrengthMg = strengthsMg.find((strength) => strength === parseNumber(field.value));
  const [isTyped, setIsTyped] = useState(field.value !== '' && selectedStrengthMg === undefined);

  function selectOption(option: DoseOption): void {
    setIsTyped(option === 'other');
    if (option !== 'other') field.onChange(formatInputNumber(option));
  }

  const input = <FormNumberField {...binding} label={t('common.dose')} unit={t('units.mg')} />;
  if (strengthsMg.length === 0) return input;

  const options: ChipOption<DoseOption>[] = strengthsMg.map((value) => ({
    value,
    label: formatDoseValue(value),
    accessibilityLabel: formatDose(value),
  }));
  return (
    <Column gap="sm">
      <ChipGroup
        label={t('medication.doseInMg')}
        options={[...options, { value: 'other', label: t('common.other') }]}
        value={isTyped ? 'other' : selectedStrengthMg}
        onChange={selectOption}
        fills
      />
      {isTyped ? input : <FieldError message={fieldState.error && t('forms.choiceRequired')} />}
    </Column>
  );
}
