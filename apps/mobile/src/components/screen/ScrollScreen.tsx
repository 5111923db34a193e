import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { Screen } from './Screen';
import { useContentPadding } from './useContentPadding';

export function ScrollScreen({ children }: { children: ReactNode }): ReactNode {
  const padding = useContentPadding();
  return (
    <Screen>
      <ScrollView
        automaticallyAdjustKeyboardInsets
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="grow"
      >
        <View className="grow gap-4" style={padding}>
          {children}
        </View>
      </ScrollView>
    </Screen>
  );
}
