import { DarkTheme, DefaultTheme, ThemeProvider as NavigationThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { colorScheme as nativeColorScheme, vars } from 'nativewind';
import { createContext, type ReactNode, use, useEffect } from 'react';
import { useColorScheme, View } from 'react-native';
import { type Theme, type ThemePreference, THEMES } from './theme';

const ThemeContext = createContext(THEMES.light);

interface ThemeProviderProps {
  preference: ThemePreference;
  children: ReactNode;
}

export function ThemeProvider({ preference, children }: ThemeProviderProps): ReactNode {
  const systemColorScheme = useColorScheme();
  const isDark = (preference === 'system' ? systemColorScheme : preference) === 'dark';
  const theme = isDark ? THEMES.dark : THEMES.light;

  // The keyboard and the system dialogs follow the native scheme.
  useEffect(() => {
    nativeColorScheme.set(preference);
  }, [preference]);

  return (
    <ThemeContext value={theme}>
      <NavigationThemeProvider value={isDark ? DarkTheme : DefaultTheme}>
        <StatusBar style={isDark ? 'light' : 'dark'} />
        <View className="flex-1" style={vars(theme.colors)}>
          {children}
        </View>
      </NavigationThemeProvider>
    </ThemeContext>
  );
}

export function useTheme(): Theme {
  return use(ThemeContext);
}
