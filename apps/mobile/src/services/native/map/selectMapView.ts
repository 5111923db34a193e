import { Platform } from 'react-native';
import type { AppServices } from '../../AppServices';
import { hasGoogleMapsKey } from './hasGoogleMapsKey';
import { NativeMapView } from './NativeMapView';

/** Without a Maps SDK key, iOS falls back to Apple Maps, but the Android map crashes on mount. */
export function selectMapView(): AppServices['MapView'] {
  return Platform.OS === 'ios' || hasGoogleMapsKey() ? NativeMapView : null;
}
