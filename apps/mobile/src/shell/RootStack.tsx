import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { useTheme } from '../theme/ThemeProvider';

// No screen is a native modal: on iOS it would cover the sheets and toasts drawn above the stack.
export function RootStack(): ReactNode {
  const { colors } = useTheme();
  const prefersReducedMotion = useReducedMotion();
  return (
    <Stack
      screenOptions={{
        headerShown: false,
        // From iOS 26 a back swipe can start anywhere, which competes with the carousel and maps.
        fullScreenGestureEnabled: false,
        animation: prefersReducedMotion ? 'fade' : 'default',
        contentStyle: { backgroundColor: colors.background },
      }}
    >
      <Stack.Screen name="(tabs)" />
      <Stack.Screen
        name="place/[placeId]/gallery"
        options={{ animation: 'fade', gestureEnabled: false }}
      />
    </Stack>
  );
}
