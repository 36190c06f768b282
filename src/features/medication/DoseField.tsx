import { useState, type ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { parseNumber } from '@/core/parseNumber';
import { Chip } from '@/design/Chip';
import { Column, Row } from '@/design/layout';
import { Text } from '@/design/Text';
import { FieldError } from '@/design/TextField';
import { FormNumberField } from '@/features/forms/fields';
import type { FieldBinding } from '@/features/forms/useSchemaForm';
import { useFormatters } from '@/i18n/useFormatters';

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

  function selectStrength(strengthMg: number): void {
    setIsTyped(false);
    field.onChange(formatInputNumber(strengthMg));
  }

  const input = <FormNumberField {...binding} label={t('common.dose')} unit={t('units.mg')} />;
  if (strengthsMg.length === 0) return input;

  return (
    <Column gap="sm">
      <Column gap="xs">
        <Text variant="caption" color="secondaryText">
          {t('medication.doseInMg')}
        </Text>
        {/* Narrower gaps than in `ChipGroup` keep six strengths and "Other" on one line. */}
        <Row role="radiogroup" aria-label={t('medication.doseInMg')} gap="xs" wraps>
          {strengthsMg.map((strengthMg) => (
            <Chip
              key={strengthMg}
              label={formatDoseValue(strengthMg)}
              accessibilityLabel={formatDose(strengthMg)}
              isSelected={!isTyped && strengthMg === selectedStrengthMg}
              onPress={() => selectStrength(strengthMg)}
              isCompact
            />
          ))}
          <Chip
            label={t('common.other')}
            isSelected={isTyped}
            onPress={() => setIsTyped(true)}
            isCompact
          />
        </Row>
      </Column>
      {isTyped ? input : <FieldError message={fieldState.error && t('forms.choiceRequired')} />}
    </Column>
  );
}
