import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../../theme/ThemeProvider';

const GRADIENT_STYLE = { position: 'absolute', top: 0, left: 0, right: 0, height: 280 } as const;

/** The background of a screen. It keeps its content clear of the status bar and the keyboard. */
export function Screen({ children }: { children: ReactNode }): ReactNode {
  const { colors } = useTheme();
  const { top, left, right } = useSafeAreaInsets();
  return (
    <View className="flex-1 bg-background">
      <LinearGradient
        colors={[colors.backgroundGradientStart, colors.background]}
        style={GRADIENT_STYLE}
      />
      {/* Edge-to-edge Android does not resize the window. On iOS the scroll view adjusts itself. */}
      <KeyboardAvoidingView
        enabled={Platform.OS === 'android'}
        behavior="padding"
        style={{ flex: 1, paddingTop: top, paddingLeft: left, paddingRight: right }}
      >
        {children}
      </KeyboardAvoidingView>
    </View>
  );
}
