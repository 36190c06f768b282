export type DateTimeMode = 'date' | 'time' | 'datetime';

/** The picker is open while it is mounted. */
export interface DateTimePickerProps {
  mode: DateTimeMode;
  /** The accessible name. */
  label: string;
  value: Date;
  maximumDate?: Date;
  localeTag: string;
  uses24HourClock: boolean | null;
  colorMode: 'light' | 'dark';
  onChange(value: Date): void;
  /** Called when a dialog closes. An inline picker never calls it. */
  onClose(): void;
}
