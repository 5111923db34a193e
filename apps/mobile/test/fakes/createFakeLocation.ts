import type { Coordinates } from '@hereabouts/shared/geo';
import { SAMPLE_LOCATION } from '../../dev/sampleData';
import type {
  ForegroundPermission,
  LocationService,
} from '../../src/services/interfaces/LocationService';

export interface FakeLocation extends LocationService {
  state: {
    position: Coordinates | null;
    hasServicesEnabled: boolean;
    foregroundPermission: ForegroundPermission;
    /** A request turns `undetermined` into `granted`. */
    backgroundPermission: 'undetermined' | 'granted' | 'denied';
  };
}

export function createFakeLocation(): FakeLocation {
  const state: FakeLocation['state'] = {
    position: { lat: SAMPLE_LOCATION.lat, lng: SAMPLE_LOCATION.lng },
    hasServicesEnabled: true,
    foregroundPermission: 'precise',
    backgroundPermission: 'undetermined',
  };
  return {
    state,
    getForegroundPermission: () => Promise.resolve(state.foregroundPermission),
    requestForegroundPermission: () => Promise.resolve(state.foregroundPermission),
    hasBackgroundPermission: () => Promise.resolve(state.backgroundPermission === 'granted'),
    requestBackgroundPermission() {
      if (state.backgroundPermission === 'undetermined') {
        state.backgroundPermission = 'granted';
      }
      return Promise.resolve(state.backgroundPermission === 'granted');
    },
    hasServicesEnabled: () => Promise.resolve(state.hasServicesEnabled),
    getPosition: () => Promise.resolve(state.position),
  };
}
