import type { ReactNode } from 'react';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface ChipProps extends TouchableProps {
  icon?: IconName;
  /** Set it together with a `role` of radio or checkbox. */
  isSelected?: boolean;
}

export function Chip({ label, icon, isSelected, ...props }: ChipProps): ReactNode {
  const color = isSelected ? 'onPrimary' : 'text';
  return (
    <Touchable
      label={label}
      aria-checked={isSelected}
      {...props}
      className={`shrink flex-row items-center gap-1.5 rounded-full border px-4 py-2 ${isSelected ? 'border-primary bg-primary' : 'border-border bg-surface'}`}
    >
      {icon && <Icon name={icon} color={color} size={16} />}
      <Text variant="label" color={color} isBold>
        {label}
      </Text>
    </Touchable>
  );
}
