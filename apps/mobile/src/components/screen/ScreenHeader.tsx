import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '../ui/Text';
import { BackButton } from './BackButton';

interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  hasBackButton?: boolean;
  accessory?: ReactNode;
}

export function ScreenHeader({
  title,
  subtitle,
  hasBackButton = false,
  accessory,
}: ScreenHeaderProps): ReactNode {
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-3 pt-4">
      {hasBackButton && <BackButton />}
      <View className="min-h-11 shrink grow justify-center">
        <Text role="heading" variant="display">
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text variant="label" color="textMuted">
            {subtitle}
          </Text>
        )}
      </View>
      {accessory}
    </View>
  );
}
