import { isValid } from 'date-fns/isValid';
import { lightFormat } from 'date-fns/lightFormat';
import { parse } from 'date-fns/parse';
import type { ReactElement } from 'react';

import { TextField } from '@/design/TextField';
import type { DateTimePickerProps } from '@/services/dateTimePicker/dateTimePicker';

const PATTERNS = { date: 'yyyy-MM-dd', time: 'HH:mm', datetime: 'yyyy-MM-dd HH:mm' };

/** A text field in place of the system's picker. It ignores `maximumDate`. */
export function FakeDateTimePicker({
  mode,
  label,
  value,
  onChange,
}: DateTimePickerProps): ReactElement {
  const pattern = PATTERNS[mode];
  function handleText(text: string): void {
    const date = parse(text, pattern, value);
    if (text.length === pattern.length && isValid(date)) onChange(date);
  }
  return (
    <TextField
      testID="date-time-picker"
      label={label}
      isLabelHidden
      hint={pattern}
      defaultValue={lightFormat(value, pattern)}
      onChangeText={handleText}
    />
  );
}
