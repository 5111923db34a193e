import type { DateTimePickerProps } from '../../interfaces/DateTimePicker';

type PickerMode = DateTimePickerProps['mode'];

// Today could have a daylight saving transition, which skips an hour; this date has none.
const TIME_REFERENCE_DATE = '2024-01-15';

function padNumber(value: number): string {
  return String(value).padStart(2, '0');
}

/** The pickers show device time. A date parses as UTC alone, and as device time with a time. */
export function parsePickerValue(value: string, mode: PickerMode): Date {
  return new Date(mode === 'date' ? `${value}T00:00:00` : `${TIME_REFERENCE_DATE}T${value}:00`);
}

export function formatPickerValue(date: Date, mode: PickerMode): string {
  return mode === 'date'
    ? [date.getFullYear(), date.getMonth() + 1, date.getDate()].map(padNumber).join('-')
    : [date.getHours(), date.getMinutes()].map(padNumber).join(':');
}

/** A minimum date in time mode would rule out every time on the reference date. */
export function parseMinimumDate(
  minimumDate: string | undefined,
  mode: PickerMode,
): Date | undefined {
  return minimumDate && mode === 'date' ? parsePickerValue(minimumDate, mode) : undefined;
}
