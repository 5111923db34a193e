import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import type { Tone } from '../../theme/theme';
import type { IconName } from '../ui/Icon';
import { IconTile } from '../ui/IconTile';
import { Text } from '../ui/Text';

export interface RowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  tone?: Tone;
  accessory?: ReactNode;
}

export function Row({ title, subtitle, icon, tone, accessory }: RowProps): ReactNode {
  const hasLargeText = useHasLargeText();
  return (
    <View className="min-h-14 flex-row items-center gap-3 px-4 py-3">
      {icon && !hasLargeText && <IconTile icon={icon} tone={tone} />}
      <View className="flex-1">
        <Text>{title}</Text>
        {subtitle ? (
          <Text variant="label" color={tone === 'danger' ? 'danger' : 'textMuted'}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      {accessory}
    </View>
  );
}
