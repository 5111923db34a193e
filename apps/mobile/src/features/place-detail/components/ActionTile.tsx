import type { ReactNode } from 'react';
import { Icon, type IconName } from '../../../components/ui/Icon';
import { Text } from '../../../components/ui/Text';
import { Touchable } from '../../../components/ui/Touchable';

interface ActionTileProps {
  label: string;
  icon: IconName;
  isPrimary?: boolean;
  onPress: () => void;
}

export function ActionTile({
  label,
  icon,
  isPrimary = false,
  onPress,
}: ActionTileProps): ReactNode {
  const color = isPrimary ? 'onPrimary' : 'primary';
  return (
    <Touchable
      label={label}
      onPress={onPress}
      className={`shrink grow items-center gap-1 rounded-control px-1 py-3 ${isPrimary ? 'bg-primary' : 'bg-primaryContainer'}`}
    >
      <Icon name={icon} color={color} size={22} />
      <Text variant="caption" color={color} isBold className="min-w-14 text-center">
        {label}
      </Text>
    </Touchable>
  );
}
