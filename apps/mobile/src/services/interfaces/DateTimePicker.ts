/**
 * Mounting the picker shows it: inline on iOS, as a dialog on Android. Values have no zone: they
 * are `YYYY-MM-DD` in date mode and `HH:mm` in time mode.
 */
export interface DateTimePickerProps {
  label: string;
  mode: 'date' | 'time';
  value: string;
  minimumDate?: string;
  locale: string;
  uses24HourClock: boolean;
  colorScheme: 'light' | 'dark';
  accentColor: string;
  onChange: (value: string) => void;
  /** Called when the Android dialog closes. The inline iOS picker stays until it is unmounted. */
  onClose: () => void;
}
