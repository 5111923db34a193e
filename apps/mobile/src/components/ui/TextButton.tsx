import type { ReactNode } from 'react';
import type { ColorRole } from '../../theme/theme';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface TextButtonProps extends TouchableProps {
  color?: ColorRole;
}

export function TextButton({
  label,
  color = 'primary',
  className = '',
  ...props
}: TextButtonProps): ReactNode {
  return (
    <Touchable label={label} {...props} className={`max-w-full justify-center ${className}`}>
      <Text variant="label" color={color} isBold>
        {label}
      </Text>
    </Touchable>
  );
}
