import type { ReactNode } from 'react';
import type { ColorRole } from '../../theme/theme';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface IconButtonProps extends TouchableProps {
  icon: IconName;
  color?: ColorRole;
}

export function IconButton({ icon, color, ...props }: IconButtonProps): ReactNode {
  return (
    <Touchable {...props} className="h-11 w-11 items-center justify-center rounded-full bg-surface">
      <Icon name={icon} color={color} />
    </Touchable>
  );
}
