import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Clock from 'lucide-react-native/icons/clock';
import { useState, type ReactElement } from 'react';
import { Keyboard, Pressable, StyleSheet } from 'react-native';

import { toDateAtTime } from '@/core/localDate';
import { Icon } from '@/design/Icon';
import { Column, Row } from '@/design/layout';
import { Text } from '@/design/Text';
import { FieldError } from '@/design/TextField';
import { useTheme } from '@/design/theme';
import { MIN_TOUCH_SIZE, spacing } from '@/design/tokens';
import { useFormatters } from '@/i18n/useFormatters';
import type { DateTimePickerProps } from '@/services/dateTimePicker/dateTimePicker';
import { useServices } from '@/services/useServices';

interface DateTimeRowProps extends Pick<
  DateTimePickerProps,
  'mode' | 'label' | 'value' | 'onChange'
> {
  valueText: string;
  error?: string;
}

/** A row that opens the system's picker. Dates after today are not offered. */
export function DateTimeRow({ valueText, error, ...pickerProps }: DateTimeRowProps): ReactElement {
  const { DateTimePicker } = useServices();
  const { mode: colorMode } = useTheme();
  const { localeTag, uses24HourClock, today } = useFormatters();
  const [isOpen, setIsOpen] = useState(false);
  const isTimeOnly = pickerProps.mode === 'time';

  function togglePicker(): void {
    Keyboard.dismiss();
    setIsOpen(!isOpen);
  }

  return (
    <Column gap="xs">
      <Pressable
        role="button"
        aria-expanded={isOpen}
        onPress={togglePicker}
        style={({ pressed }) => [styles.row, pressed && styles.pressed]}
      >
        <Icon icon={isTimeOnly ? Clock : CalendarClock} color="secondaryText" />
        <Row gap="xs" justify="space-between" wraps fills>
          <Text>{pickerProps.label}</Text>
          <Text weight="bold" color={error ? 'symptom' : 'primary'}>
            {valueText}
          </Text>
        </Row>
      </Pressable>
      {isOpen && (
        <DateTimePicker
          {...pickerProps}
          maximumDate={isTimeOnly ? undefined : toDateAtTime(today, 23, 59)}
          localeTag={localeTag}
          uses24HourClock={uses24HourClock}
          colorMode={colorMode}
          onClose={() => setIsOpen(false)}
        />
      )}
      <FieldError message={error} />
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: MIN_TOUCH_SIZE, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  pressed: { opacity: 0.55 },
});
