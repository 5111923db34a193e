import type { Geofencer, GeofenceRegion } from '../../src/services/interfaces/Geofencer';
import { createEmitter } from './createEmitter';

export interface FakeGeofencer extends Geofencer {
  getRegions: () => GeofenceRegion[];
  emitEnter: (regionId: string) => Promise<void>;
  emitExit: (regionId: string) => Promise<void>;
}

export function createFakeGeofencer(): FakeGeofencer {
  const entries = createEmitter<[GeofenceRegion]>();
  const exits = createEmitter<[GeofenceRegion]>();
  let regions: GeofenceRegion[] = [];

  function getRegion(regionId: string): GeofenceRegion {
    const region = regions.find(({ id }) => id === regionId);
    if (!region) {
      throw new Error(`No region is registered for regionId ${regionId}`);
    }
    return region;
  }

  return {
    registerRegions(newRegions) {
      regions = newRegions;
      return Promise.resolve();
    },
    onEnter: entries.subscribe,
    onExit: exits.subscribe,
    getRegions: () => regions,
    emitEnter: (regionId) => entries.emit(getRegion(regionId)),
    emitExit: (regionId) => exits.emit(getRegion(regionId)),
  };
}
