import { act, renderRouter, screen } from 'expo-router/testing-library';
import { startProximityAlerts } from '../src/features/alerts/background/startProximityAlerts';
import { DependencyProviders } from '../src/shell/DependencyProviders';
import { type AppStores, createStores } from '../src/stores/createStores';
import { flushPendingWork } from './actions';
import type { ApiData } from './fakes/createFakePlacesApi';
import { createFakeServices, type FakeServices } from './fakes/createFakeServices';
import { seedStorage, type StoredData } from './seedStorage';

export interface RenderAppOptions extends ApiData, StoredData {
  url?: string;
  /** The default is noon on Monday 8 February 2027 in Lisbon. */
  now?: string;
  isOffline?: boolean;
  /** Pass it to configure a fake before launch. It replaces the API data in these options. */
  services?: FakeServices;
}

export interface RenderedApp {
  services: FakeServices;
  stores: AppStores;
  getPathname: () => string;
  setOffline: (isOffline: boolean) => Promise<void>;
  /** Launches the app again with only what `services` hold. */
  restartApp: (url: string) => Promise<RenderedApp>;
}

async function launchApp(services: FakeServices, url: string): Promise<RenderedApp> {
  const stores = createStores(services.storage);
  const stopProximityAlerts = startProximityAlerts({ services, stores });
  const router = renderRouter('./app', {
    initialUrl: url,
    wrapper: ({ children }) => (
      <DependencyProviders services={services} stores={stores}>
        {children}
      </DependencyProviders>
    ),
  });
  await flushPendingWork();

  return {
    services,
    stores,
    getPathname: () => router.getPathname(),
    async setOffline(isOffline) {
      act(() => services.network.setOffline(isOffline));
      await flushPendingWork();
    },
    restartApp(nextUrl) {
      screen.unmount();
      stopProximityAlerts();
      return launchApp(services, nextUrl);
    },
  };
}

/** Launches the real routes on fake services and fake timers. */
export async function renderApp(options: RenderAppOptions = {}): Promise<RenderedApp> {
  const { url = '/', now = '2027-02-08T12:00Z', services = createFakeServices(options) } = options;
  jest.useFakeTimers({ now: new Date(now) });
  services.network.setOffline(options.isOffline ?? false);
  await seedStorage(services.storage, options);
  return launchApp(services, url);
}
