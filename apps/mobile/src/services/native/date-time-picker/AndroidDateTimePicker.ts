import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import type { DateTimePickerProps } from '../../interfaces/DateTimePicker';
import { formatPickerValue, parseMinimumDate, parsePickerValue } from './pickerValue';

/** The library's component reopens its dialog whenever a handler changes identity. */
export function AndroidDateTimePicker({
  mode,
  value,
  minimumDate,
  uses24HourClock,
  onChange,
  onClose,
}: DateTimePickerProps): null {
  const getDialogOptions = useEffectEvent(() => ({
    value: parsePickerValue(value, mode),
    minimumDate: parseMinimumDate(minimumDate, mode),
    is24Hour: uses24HourClock,
  }));

  const reportResult = useEffectEvent((date: Date | null) => {
    if (date) {
      onChange(formatPickerValue(date, mode));
    }
    onClose();
  });

  useEffect(() => {
    let isMounted = true;

    function handleClose(date: Date | null): void {
      // The dismissal on unmount must not close a picker that the parent has opened since.
      if (isMounted) {
        reportResult(date);
      }
    }

    DateTimePickerAndroid.open({
      ...getDialogOptions(),
      mode,
      onValueChange: (_event, date) => handleClose(date),
      onDismiss: () => handleClose(null),
      onError: () => handleClose(null),
    });
    return () => {
      isMounted = false;
      void DateTimePickerAndroid.dismiss(mode);
    };
  }, [mode]);

  return null;
}
