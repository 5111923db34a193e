import type { ReactNode } from 'react';
import { View } from 'react-native';
import { BackButton } from './BackButton';
import { ScrollScreen } from './ScrollScreen';

/** Replaces a screen whose record is loading, failed to load or does not exist. */
export function MessageScreen({ children }: { children: ReactNode }): ReactNode {
  return (
    <ScrollScreen>
      <View className="pt-4">
        <BackButton />
      </View>
      {children}
    </ScrollScreen>
  );
}
