import { useWindowDimensions } from 'react-native';

const LARGE_FONT_SCALE = 1.5;

/** At these sizes text needs the full width, so rows drop their decorative icons and photos. */
export function useHasLargeText(): boolean {
  return useWindowDimensions().fontScale >= LARGE_FONT_SCALE;
}
