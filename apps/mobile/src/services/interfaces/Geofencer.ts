import type { Coordinates } from '@hereabouts/shared/geo';
import type { Unsubscribe } from './Unsubscribe';

export interface GeofenceRegion extends Coordinates {
  id: string;
  radiusM: number;
}

/** The background task stays alive until the returned promise settles. */
export type GeofenceListener = (region: GeofenceRegion) => Promise<void>;

/** Events can be concurrent and duplicated, and every registration reports the initial state. */
export interface Geofencer {
  /** Replaces the registered set. An empty array stops monitoring. */
  registerRegions: (regions: GeofenceRegion[]) => Promise<void>;
  onEnter: (listener: GeofenceListener) => Unsubscribe;
  onExit: (listener: GeofenceListener) => Unsubscribe;
}
