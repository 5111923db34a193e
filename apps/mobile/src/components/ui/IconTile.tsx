import type { ReactNode } from 'react';
import { View } from 'react-native';
import { type Tone, TONES } from '../../theme/theme';
import { useTheme } from '../../theme/ThemeProvider';
import { Icon, type IconName } from './Icon';

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  isLarge?: boolean;
}

export function IconTile({ icon, tone = 'primary', isLarge = false }: IconTileProps): ReactNode {
  const { colors } = useTheme();
  const { foreground, background } = TONES[tone];
  return (
    <View
      className={`items-center justify-center ${isLarge ? 'h-20 w-20 rounded-card' : 'h-10 w-10 rounded-tile'}`}
      style={{ backgroundColor: colors[background] }}
    >
      <Icon name={icon} color={foreground} size={isLarge ? 36 : 20} />
    </View>
  );
}
