import { FAKE_SUBSCRIPTION_KEY, type FakeSubscription } from '../dev/fakes/createFakeBilling';
import type { KeyValueStorage } from '../src/services/interfaces/KeyValueStorage';
import type { Collection } from '../src/stores/collectionsStore';
import { createStores } from '../src/stores/createStores';
import type { Invite } from '../src/stores/invitesStore';
import type { SavedPlace } from '../src/stores/savedPlacesStore';
import type { SettingsState } from '../src/stores/settingsStore';
import type { Trip } from '../src/stores/tripsStore';

export interface StoredData {
  isPremium?: boolean;
  settings?: Partial<SettingsState>;
  savedPlaces?: SavedPlace[];
  collections?: Collection[];
  trips?: Trip[];
  invites?: Invite[];
}

const SUBSCRIPTION: FakeSubscription = {
  tier: 'yearly',
  expiresAt: '2028-01-01T12:00:00.000Z',
  willRenew: true,
};

/** Leaves `storage` as an earlier run of the app, past onboarding, would have. */
export async function seedStorage(
  storage: KeyValueStorage,
  {
    isPremium = false,
    settings,
    savedPlaces = [],
    collections = [],
    trips = [],
    invites = [],
  }: StoredData,
): Promise<void> {
  const stores = createStores(storage);
  await stores.hydrateAll();
  await stores.settings.setState({ hasCompletedOnboarding: true, ...settings });
  await stores.savedPlaces.setState({ savedPlaces });
  await stores.collections.setState({ collections });
  await stores.trips.setState({ trips });
  await stores.invites.setState({ invites });
  if (isPremium) {
    await storage.setItem(FAKE_SUBSCRIPTION_KEY, JSON.stringify(SUBSCRIPTION));
    await stores.entitlement.setState({
      entitlement: { ...SUBSCRIPTION, lastCheckedAt: new Date().toISOString() },
    });
  }
}
