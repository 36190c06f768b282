import NativePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';

import type { DateTimePickerProps } from './dateTimePicker';

function IosPicker(props: DateTimePickerProps): ReactElement {
  return (
    <NativePicker
      accessibilityLabel={props.label}
      mode={props.mode}
      display="spinner"
      value={props.value}
      maximumDate={props.maximumDate}
      locale={props.localeTag}
      themeVariant={props.colorMode}
      onValueChange={(_event, value) => props.onChange(value)}
      style={styles.spinner}
    />
  );
}

/** Android has no combined dialog, so `datetime` opens the date dialog and then the time dialog. */
function openAndroidDialog(props: DateTimePickerProps): void {
  const { mode, value, maximumDate, uses24HourClock, onChange, onClose } = props;
  DateTimePickerAndroid.open({
    mode: mode === 'time' ? 'time' : 'date',
    value,
    maximumDate,
    is24Hour: uses24HourClock ?? undefined,
    onDismiss: onClose,
    onValueChange(_event, chosenValue) {
      onChange(chosenValue);
      if (mode === 'datetime') openAndroidDialog({ ...props, mode: 'time', value: chosenValue });
      else onClose();
    },
  });
}

function AndroidPicker(props: DateTimePickerProps): null {
  const openDialog = useEffectEvent(() => openAndroidDialog(props));
  useEffect(() => openDialog(), []);
  return null;
}

export const DeviceDateTimePicker = Platform.OS === 'android' ? AndroidPicker : IosPicker;

const styles = StyleSheet.create({ spinner: { alignSelf: 'center' } });
