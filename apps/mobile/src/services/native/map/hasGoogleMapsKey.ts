import Constants from 'expo-constants';
import { Platform, type PlatformOSType } from 'react-native';

/** The shape of `extra` in app.config.ts. */
interface AppConfigExtra {
  hasGoogleMapsKey?: Partial<Record<PlatformOSType, boolean>>;
}

export function hasGoogleMapsKey(): boolean {
  const extra: AppConfigExtra | undefined = Constants.expoConfig?.extra;
  return extra?.hasGoogleMapsKey?.[Platform.OS] ?? false;
}
