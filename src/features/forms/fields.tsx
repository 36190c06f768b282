import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { toTimestamp, type Timestamp } from '@/core/localDate';
import { ChipGroup, type ChipGroupProps } from '@/design/Chip';
import { Column } from '@/design/layout';
import { OptionList, type OptionListProps } from '@/design/OptionList';
import { FieldError, TextField, type TextFieldProps } from '@/design/TextField';
import { useFormatters } from '@/i18n/useFormatters';

import { DateTimeRow } from './DateTimeRow';
import type { FieldBinding } from './useSchemaForm';

type TextBinding<Input extends FieldValues, Output> = FieldBinding<Input, Output, string>;
type Unbound<Props> = Omit<Props, 'value' | 'onChange'>;

export function FormTextField<Input extends FieldValues, Output>({
  control,
  name,
  ...props
}: TextBinding<Input, Output> & TextFieldProps): ReactElement {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <TextField
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
      {...props}
    />
  );
}

export function FormNumberField<Input extends FieldValues, Output>(
  props: TextBinding<Input, Output> & TextFieldProps,
): ReactElement {
  return <FormTextField inputMode="decimal" maxLength={12} selectTextOnFocus {...props} />;
}

export function FormNotesField<Input extends FieldValues, Output>(
  props: TextBinding<Input, Output>,
): ReactElement {
  const { t } = useTranslation();
  return (
    <FormTextField
      label={t('forms.note')}
      placeholder={t('forms.notePlaceholder')}
      icon={NotebookPen}
      isLabelHidden
      multiline
      {...props}
    />
  );
}

export function FormTimestampField<Input extends FieldValues, Output>({
  control,
  name,
}: FieldBinding<Input, Output, Timestamp>): ReactElement {
  const { t } = useTranslation();
  const { formatDayAndTime } = useFormatters();
  const { field, fieldState } = useController({ control, name });
  const timestamp: Timestamp = field.value;
  return (
    <DateTimeRow
      mode="datetime"
      label={t('forms.when')}
      value={new Date(timestamp.instant)}
      valueText={formatDayAndTime(timestamp)}
      error={fieldState.error?.message}
      onChange={(date) => field.onChange(toTimestamp(date))}
    />
  );
}

export function FormChipField<Input extends FieldValues, Output, Value extends string | number>({
  control,
  name,
  ...props
}: FieldBinding<Input, Output, string | number | undefined> &
  Unbound<ChipGroupProps<Value>>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return (
    <Column gap="xs">
      <ChipGroup {...props} value={field.value} onChange={field.onChange} />
      <FieldError message={fieldState.error?.message} />
    </Column>
  );
}

export function FormOptionField<Input extends FieldValues, Output, Value extends string>({
  control,
  name,
  ...props
}: FieldBinding<Input, Output, string | undefined> &
  Unbound<OptionListProps<Value>>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return (
    <Column gap="sm">
      <OptionList {...props} value={field.value} onChange={field.onChange} />
      <FieldError message={fieldState.error?.message} />
    </Column>
  );
}
