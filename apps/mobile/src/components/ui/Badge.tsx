import type { ReactNode } from 'react';
import { View } from 'react-native';
import { type Tone, TONES } from '../../theme/theme';
import { useTheme } from '../../theme/ThemeProvider';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface BadgeProps {
  label: string;
  tone: Tone;
  icon?: IconName;
  hasDot?: boolean;
}

export function Badge({ label, tone, icon, hasDot = false }: BadgeProps): ReactNode {
  const { colors } = useTheme();
  const { foreground, background } = TONES[tone];
  return (
    <View
      className="max-w-full flex-row items-center gap-1.5 self-start rounded-tile px-2.5 py-1"
      style={{ backgroundColor: colors[background] }}
    >
      {hasDot && (
        <View className="h-2 w-2 rounded-full" style={{ backgroundColor: colors[foreground] }} />
      )}
      {icon && <Icon name={icon} color={foreground} size={14} />}
      <Text variant="caption" color={foreground} isBold>
        {label}
      </Text>
    </View>
  );
}
