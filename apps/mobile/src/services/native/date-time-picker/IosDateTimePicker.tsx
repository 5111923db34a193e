import DateTimePicker from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { DateTimePickerProps } from '../../interfaces/DateTimePicker';
import { formatPickerValue, parseMinimumDate, parsePickerValue } from './pickerValue';

const styles = StyleSheet.create({ picker: { alignSelf: 'center' } });

/** iOS has no option for `uses24HourClock`; it derives the clock from `locale`. */
export function IosDateTimePicker({
  label,
  mode,
  value,
  minimumDate,
  locale,
  colorScheme,
  accentColor,
  onChange,
}: DateTimePickerProps): ReactElement {
  return (
    <DateTimePicker
      accessibilityLabel={label}
      style={styles.picker}
      mode={mode}
      display={mode === 'date' ? 'inline' : 'spinner'}
      value={parsePickerValue(value, mode)}
      minimumDate={parseMinimumDate(minimumDate, mode)}
      locale={locale}
      themeVariant={colorScheme}
      accentColor={accentColor}
      onValueChange={(_event, date) => onChange(formatPickerValue(date, mode))}
    />
  );
}
