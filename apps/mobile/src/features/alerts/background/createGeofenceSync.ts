import { calculateDistanceM } from '@hereabouts/shared/geo';
import { Mutex } from 'async-mutex';
import type { GeofenceRegion } from '../../../services/interfaces/Geofencer';
import type { AppDependencies } from '../../../stores/AppDependencies';
import { hasAlertPermissions } from '../model/permissions';
import {
  listAlertRegions,
  MAX_REGION_COUNT,
  MOVEMENT_REGION_ID,
  selectNearestRegions,
} from '../model/regions';
import { getDevicePosition } from './getDevicePosition';

interface GeofenceSync {
  /** Registers the regions if the alert places, the alert distance or a permission has changed. */
  syncGeofences: () => Promise<void>;
  /** Registers the regions in any case, because the phone may have moved or the OS dropped them. */
  refreshGeofences: () => Promise<void>;
  handleRegionExit: (region: GeofenceRegion) => Promise<void>;
}

export function createGeofenceSync({ services, stores }: AppDependencies): GeofenceSync {
  const mutex = new Mutex();
  let syncedRegionsJson: string | null = null;

  async function selectRegions(regions: GeofenceRegion[]): Promise<GeofenceRegion[]> {
    if (regions.length <= MAX_REGION_COUNT) {
      return regions;
    }
    const position = await getDevicePosition(services);
    return position ? selectNearestRegions(regions, position) : regions.slice(0, MAX_REGION_COUNT);
  }

  async function registerRegions({ isForced }: { isForced: boolean }): Promise<void> {
    try {
      await stores.hydrateAll();
      const canAlert = stores.settings.getState().alertsOn && (await hasAlertPermissions(services));
      const regions = canAlert ? listAlertRegions(stores) : [];
      const regionsJson = JSON.stringify(regions);
      if (isForced || regionsJson !== syncedRegionsJson) {
        await services.geofencer.registerRegions(await selectRegions(regions));
        syncedRegionsJson = regionsJson;
      }
    } catch {
      // Registration fails while location services are off. The next call tries again.
      syncedRegionsJson = null;
    }
  }

  function refreshGeofences(): Promise<void> {
    return mutex.runExclusive(() => registerRegions({ isForced: true }));
  }

  async function handleRegionExit(region: GeofenceRegion): Promise<void> {
    if (region.id !== MOVEMENT_REGION_ID) {
      return;
    }
    // A registration can itself report an exit, which would loop without a check for movement.
    const position = await getDevicePosition(services);
    if (position && calculateDistanceM(region, position) > region.radiusM / 2) {
      await refreshGeofences();
    }
  }

  return {
    refreshGeofences,
    handleRegionExit,
    syncGeofences: () => mutex.runExclusive(() => registerRegions({ isForced: false })),
  };
}
