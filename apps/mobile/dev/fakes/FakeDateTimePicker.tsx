import type { ReactNode } from 'react';
import type { DateTimePickerProps } from '../../src/services/interfaces/DateTimePicker';

export function FakeDateTimePicker({
  label,
  mode,
  value,
  minimumDate,
  colorScheme,
  accentColor,
  onChange,
}: DateTimePickerProps): ReactNode {
  return (
    <input
      aria-label={label}
      type={mode}
      defaultValue={value}
      min={minimumDate}
      max={mode === 'date' ? '2999-12-31' : undefined}
      onChange={({ target }) => {
        // A native picker cannot be empty.
        if (target.value !== '') {
          onChange(target.value);
        }
      }}
      style={{
        colorScheme,
        color: 'CanvasText',
        minHeight: 48,
        padding: '0 16px',
        borderRadius: 14,
        border: `1px solid ${accentColor}`,
      }}
    />
  );
}
