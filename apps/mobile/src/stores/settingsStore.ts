import type { Language } from '@hereabouts/shared/constants';
import type { Destination } from '@hereabouts/shared/contract';
import type { Coordinates, TravelMode } from '@hereabouts/shared/geo';
import type { ThemePreference } from '../theme/theme';
import type { StoreDefinition } from './persistence/createPersistedStore';

/** A point tapped on the map. Its name is translated when it is shown. */
interface PinnedLocation extends Coordinates {
  name: null;
}

export type NamedLocation = Omit<Destination, 'formattedAddress'>;
export type SimulatedLocation = NamedLocation | PinnedLocation;

export interface SettingsState {
  hasCompletedOnboarding: boolean;
  theme: ThemePreference;
  /** Null follows the phone. */
  language: Language | null;
  /** Null is the distance covered in ten minutes. */
  radiusKm: number | null;
  travelMode: TravelMode;
  alertsOn: boolean;
  alertDistanceM: number;
  simulatedLocation: SimulatedLocation | null;
  analyticsOptOut: boolean;
}

export const SETTINGS_STORE: StoreDefinition<SettingsState> = {
  key: 'hereabouts.settings',
  version: 1,
  initialState: {
    hasCompletedOnboarding: false,
    theme: 'system',
    language: null,
    radiusKm: null,
    travelMode: 'walk',
    alertsOn: false,
    alertDistanceM: 200,
    simulatedLocation: null,
    analyticsOptOut: false,
  },
};
