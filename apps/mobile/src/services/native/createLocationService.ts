import type { Coordinates } from '@hereabouts/shared/geo';
import * as Location from 'expo-location';
import type {
  ForegroundPermission,
  LocationService,
  PositionOptions,
} from '../interfaces/LocationService';

function mapForegroundPermission(
  response: Location.LocationPermissionResponse,
): ForegroundPermission {
  if (!response.granted) {
    return 'denied';
  }
  const isApproximate =
    response.ios?.accuracy === 'reduced' || response.android?.accuracy === 'coarse';
  return isApproximate ? 'approximate' : 'precise';
}

async function readPosition(maxAgeMs: number): Promise<Coordinates> {
  const { coords } =
    (await Location.getLastKnownPositionAsync({ maxAge: maxAgeMs })) ??
    (await Location.getCurrentPositionAsync({
      accuracy: Location.Accuracy.Balanced,
      mayShowUserSettingsDialog: false,
    }));
  return { lat: coords.latitude, lng: coords.longitude };
}

// expo-location's position requests have no timeout and can stay pending indefinitely.
async function getPosition({ maxAgeMs, timeoutMs }: PositionOptions): Promise<Coordinates | null> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const timeout = new Promise<null>((resolve) => {
    timer = setTimeout(() => resolve(null), timeoutMs);
  });
  try {
    return await Promise.race([readPosition(maxAgeMs), timeout]);
  } catch {
    return null;
  } finally {
    clearTimeout(timer);
  }
}

export function createLocationService(): LocationService {
  return {
    getForegroundPermission: async () =>
      mapForegroundPermission(await Location.getForegroundPermissionsAsync()),
    requestForegroundPermission: async () =>
      mapForegroundPermission(await Location.requestForegroundPermissionsAsync()),
    hasBackgroundPermission: async () => (await Location.getBackgroundPermissionsAsync()).granted,
    requestBackgroundPermission: async () =>
      (await Location.requestBackgroundPermissionsAsync()).granted,
    hasServicesEnabled: Location.hasServicesEnabledAsync,
    getPosition,
  };
}
