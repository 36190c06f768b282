import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { Units } from '@/core/entities';
import { parseNumber } from '@/core/parseNumber';
import { getInputRange, toInputValue } from '@/core/weight/weightInput';
import { Column } from '@/design/layout';
import type { TextFieldProps } from '@/design/TextField';
import { createThemedStyles } from '@/design/theme';
import { spacing, textVariants } from '@/design/tokens';
import { FormNumberField } from '@/features/forms/fields';
import type { FieldBinding } from '@/features/forms/useSchemaForm';
import { useFormatters } from '@/i18n/useFormatters';

import { WeightRuler } from './WeightRuler';

const DEFAULT_RULER_KG = 90;

interface WeightFieldProps extends Pick<TextFieldProps, 'label' | 'isLabelHidden' | 'hint'> {
  units: Units;
  /** Where the ruler stands while the field holds no acceptable weight. */
  fallbackKg?: number;
}

/** A typed weight with a ruler. Its form value is text: see `useWeightInput`. */
export function WeightField<Input extends FieldValues, Output>({
  control,
  name,
  units,
  fallbackKg = DEFAULT_RULER_KG,
  ...fieldProps
}: FieldBinding<Input, Output, string> & WeightFieldProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatInputNumber } = useFormatters();
  const { field } = useController({ control, name });
  const unit = t(`units.${units}`);
  const range = getInputRange(units);
  const typedValue = parseNumber(field.value ?? '');
  const isInRange = typedValue !== null && typedValue >= range.min && typedValue <= range.max;
  return (
    <Column gap="sm">
      <FormNumberField
        control={control}
        name={name}
        unit={unit}
        maxFontSizeMultiplier={1.3}
        style={styles.input}
        {...fieldProps}
      />
      <WeightRuler
        value={isInRange ? typedValue : toInputValue(fallbackKg, units)}
        range={range}
        unit={unit}
        onChange={(value) => field.onChange(formatInputNumber(value))}
      />
    </Column>
  );
}

const useStyles = createThemedStyles(({ typeface }) => ({
  input: {
    ...typeface.weights.bold,
    fontSize: textVariants.figure.fontSize,
    textAlign: 'center',
    // Balances the unit at the other end, so that the number is centered on the ruler's needle.
    paddingStart: spacing.xl,
  },
}));
