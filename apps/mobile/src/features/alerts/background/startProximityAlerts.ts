import type { Unsubscribe } from '../../../services/interfaces/Unsubscribe';
import type { AppDependencies } from '../../../stores/AppDependencies';
import { onForeground } from '../../../utils/onForeground';
import { createGeofenceSync } from './createGeofenceSync';
import { notifyRegionEntry } from './notifyRegionEntry';

/** Needs no React tree, no network and no prior hydration, so it works on a headless launch. */
export function startProximityAlerts(dependencies: AppDependencies): Unsubscribe {
  const { services, stores } = dependencies;
  const { syncGeofences, refreshGeofences, handleRegionExit } = createGeofenceSync(dependencies);
  const subscriptions = [
    services.geofencer.onEnter((region) => notifyRegionEntry(dependencies, region)),
    services.geofencer.onExit(handleRegionExit),
    stores.savedPlaces.subscribe(() => void syncGeofences()),
    stores.settings.subscribe(() => void syncGeofences()),
    onForeground(() => void refreshGeofences()),
  ];
  void syncGeofences();
  return () => subscriptions.forEach((unsubscribe) => unsubscribe());
}
