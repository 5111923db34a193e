import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { joinWithCommas } from '../../utils/text';
import { Icon, type IconName } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable, type TouchableProps } from '../ui/Touchable';
import { Photo } from './Photo';

interface ThumbnailRowProps extends Omit<TouchableProps, 'label'> {
  title: string;
  subtitle?: string;
  photoUri: string | undefined;
  placeholderIcon: IconName;
  /** What `children` show, in words. It ends the row's accessible name. */
  spokenText?: string;
}

export function ThumbnailRow({
  title,
  subtitle,
  photoUri,
  placeholderIcon,
  spokenText,
  children,
  ...touchableProps
}: ThumbnailRowProps): ReactNode {
  const hasLargeText = useHasLargeText();
  return (
    <Touchable
      {...touchableProps}
      label={joinWithCommas(title, subtitle, spokenText)}
      className="flex-row items-center gap-3 p-3"
    >
      {!hasLargeText && (
        <View className="h-16 w-16 overflow-hidden rounded-tile bg-border">
          <Photo uri={photoUri} placeholderIcon={placeholderIcon} />
        </View>
      )}
      <View className="flex-1 gap-0.5">
        <Text variant="headline">{title}</Text>
        {subtitle ? (
          <Text variant="label" color="textMuted">
            {subtitle}
          </Text>
        ) : null}
        {children}
      </View>
      {!hasLargeText && <Icon name="chevron-forward" color="textMuted" size={18} />}
    </Touchable>
  );
}
