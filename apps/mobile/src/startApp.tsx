import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { App } from './App';
import { startProximityAlerts } from './features/alerts/background/startProximityAlerts';
import type { AppServices } from './services/AppServices';
import { type AppStores, createStores } from './stores/createStores';

/** Call it at module scope: a headless launch for a geofence event renders no component. */
export function startApp(services: AppServices): AppStores {
  const stores = createStores(services.storage);
  startProximityAlerts({ services, stores });
  void preventAutoHideAsync();
  registerRootComponent(() => <App services={services} stores={stores} />);
  return stores;
}
