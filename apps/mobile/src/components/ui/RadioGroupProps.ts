import type { IconName } from './Icon';

export interface RadioOption<Value> {
  value: Value;
  label: string;
  icon?: IconName;
}

export interface RadioGroupProps<Value> {
  /** The accessible name of the group. */
  label: string;
  options: RadioOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}
