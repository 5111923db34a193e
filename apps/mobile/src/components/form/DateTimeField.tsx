import { type ReactNode, useState } from 'react';
import { Keyboard, View } from 'react-native';
import { useLocale } from '../../i18n/LocaleProvider';
import type { DateTimePickerProps } from '../../services/interfaces/DateTimePicker';
import { useServices } from '../../services/ServicesContext';
import { useTheme } from '../../theme/ThemeProvider';
import { parseTimeOfDay } from '../../utils/timeOfDay';
import { ButtonField } from './ButtonField';
import type { FieldProps } from './Field';

type DateTimeFieldProps = FieldProps &
  Pick<DateTimePickerProps, 'mode' | 'value' | 'minimumDate' | 'onChange'>;

export function DateTimeField({
  mode,
  value,
  minimumDate,
  onChange,
  ...fieldProps
}: DateTimeFieldProps): ReactNode {
  const { DateTimePicker } = useServices();
  const { colors, colorScheme } = useTheme();
  const { languageTag, uses24HourClock, formatDate, formatTime } = useLocale();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function togglePicker(): void {
    Keyboard.dismiss();
    setIsPickerOpen(!isPickerOpen);
  }

  return (
    <View className="gap-2">
      <ButtonField
        {...fieldProps}
        icon={mode === 'date' ? 'calendar-outline' : 'time-outline'}
        value={mode === 'date' ? formatDate(value, 'full') : formatTime(parseTimeOfDay(value))}
        isExpanded={isPickerOpen}
        onPress={togglePicker}
      />
      {isPickerOpen && (
        <DateTimePicker
          label={fieldProps.label}
          mode={mode}
          value={value}
          minimumDate={minimumDate}
          locale={languageTag}
          uses24HourClock={uses24HourClock}
          colorScheme={colorScheme}
          accentColor={colors.primary}
          onChange={onChange}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </View>
  );
}
