import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from './Text';

interface SectionProps {
  title: string;
  accessory?: ReactNode;
  children?: ReactNode;
}

export function Section({ title, accessory, children }: SectionProps): ReactNode {
  return (
    <View className="gap-3 pt-1">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <Text role="heading" variant="title">
          {title}
        </Text>
        {accessory}
      </View>
      {children}
    </View>
  );
}
