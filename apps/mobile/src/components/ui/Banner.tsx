import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import type { LabeledAction } from '../../stores/toastStore';
import { type Tone, TONES } from '../../theme/theme';
import { useTheme } from '../../theme/ThemeProvider';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { TextButton } from './TextButton';

interface BannerProps {
  message: string;
  tone: Tone;
  icon?: IconName;
  action?: LabeledAction;
  /** Set it on a banner that is ordinary content and should not interrupt a screen reader. */
  isSilent?: boolean;
}

export function Banner({
  message,
  tone,
  icon = 'alert-circle',
  action,
  isSilent = false,
}: BannerProps): ReactNode {
  const { colors } = useTheme();
  const { foreground, background } = TONES[tone];
  useAnnouncement(isSilent ? null : message);
  return (
    <View
      className="flex-row flex-wrap items-center justify-end gap-x-3 rounded-tile px-4"
      style={{ backgroundColor: colors[background] }}
    >
      <View className="grow basis-44 flex-row items-center gap-2 py-3">
        <Icon name={icon} color={foreground} size={18} />
        <Text variant="label" color={foreground} isBold>
          {message}
        </Text>
      </View>
      {action && <TextButton {...action} accessibilityHint={message} color={foreground} />}
    </View>
  );
}
