import { BottomTabBarHeightContext } from 'expo-router/js-tabs';
import { use } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SCREEN_MARGIN } from '../../theme/theme';

/** Lets the end of scrolling content clear the floating tab bar or the home indicator. */
export function useContentPadding(): { paddingHorizontal: number; paddingBottom: number } {
  const tabBarHeight = use(BottomTabBarHeightContext);
  const { bottom } = useSafeAreaInsets();
  return {
    paddingHorizontal: SCREEN_MARGIN,
    paddingBottom: (tabBarHeight ?? bottom) + SCREEN_MARGIN,
  };
}
