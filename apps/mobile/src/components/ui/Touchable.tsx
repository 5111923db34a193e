import type { ReactNode } from 'react';
import { Pressable, type PressableProps } from 'react-native';

export interface TouchableProps extends Omit<PressableProps, 'children'> {
  /** The accessible name. */
  label: string;
  children?: ReactNode;
}

/** The base of every control: a name, a role, a 44 pt target and a pressed state. */
export function Touchable({ label, className = '', ...props }: TouchableProps): ReactNode {
  return (
    <Pressable
      role="button"
      aria-label={label}
      {...props}
      className={`min-h-11 min-w-11 active:opacity-70 ${props.disabled ? 'opacity-40' : ''} ${className}`}
    />
  );
}
