import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useHasLargeText } from '../../hooks/useHasLargeText';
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
  const hasLargeText = useHasLargeText();
  const heading = (
    <>
      <Text role="heading" variant="display">
        {title}
      </Text>
      {subtitle !== undefined && (
        <Text variant="label" color="textMuted">
          {subtitle}
        </Text>
      )}
    </>
  );
  return (
    <View className="pt-4">
      <View className="flex-row items-center justify-between gap-3">
        {hasBackButton && <BackButton />}
        {!hasLargeText && <View className="min-h-11 flex-1 justify-center">{heading}</View>}
        {accessory}
      </View>
      {hasLargeText && heading}
    </View>
  );
}
