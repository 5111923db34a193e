import { Mutex } from 'async-mutex';
import type { StoreApi } from 'zustand';
import type { KeyValueStorage } from '../services/interfaces/KeyValueStorage';
import { ALERT_HISTORY_STORE, type AlertHistoryState } from './alertHistoryStore';
import { COLLECTIONS_STORE, type CollectionsState } from './collectionsStore';
import { ENTITLEMENT_STORE, type EntitlementState } from './entitlementStore';
import { INVITES_STORE, type InvitesState } from './invitesStore';
import { OFFLINE_INDEX_STORE, type OfflineIndexState } from './offlineIndexStore';
import { createPersistedStore, type PersistedStore } from './persistence/createPersistedStore';
import {
  createStorageStatusStore,
  type StorageStatusState,
} from './persistence/storageStatusStore';
import { RECENT_QUERIES_STORE, type RecentQueriesState } from './recentQueriesStore';
import { SAVED_PLACES_STORE, type SavedPlacesState } from './savedPlacesStore';
import { SETTINGS_STORE, type SettingsState } from './settingsStore';
import { createToastStore, type ToastState } from './toastStore';
import { TRIPS_STORE, type TripsState } from './tripsStore';

export interface AppStores {
  settings: PersistedStore<SettingsState>;
  recentQueries: PersistedStore<RecentQueriesState>;
  entitlement: PersistedStore<EntitlementState>;
  savedPlaces: PersistedStore<SavedPlacesState>;
  collections: PersistedStore<CollectionsState>;
  trips: PersistedStore<TripsState>;
  invites: PersistedStore<InvitesState>;
  alertHistory: PersistedStore<AlertHistoryState>;
  offlineIndex: PersistedStore<OfflineIndexState>;
  storageStatus: StoreApi<StorageStatusState>;
  toast: StoreApi<ToastState>;
  /** Reads the storage once. Rejects when a key is unreadable; the next call then tries again. */
  hydrateAll: () => Promise<void>;
  retryFailedWrites: () => void;
}

export function createStores(storage: KeyValueStorage): AppStores {
  const storageStatus = createStorageStatusStore();
  const persistedStores = {
    settings: createPersistedStore(SETTINGS_STORE, storage, storageStatus),
    recentQueries: createPersistedStore(RECENT_QUERIES_STORE, storage, storageStatus),
    entitlement: createPersistedStore(ENTITLEMENT_STORE, storage, storageStatus),
    savedPlaces: createPersistedStore(SAVED_PLACES_STORE, storage, storageStatus),
    collections: createPersistedStore(COLLECTIONS_STORE, storage, storageStatus),
    trips: createPersistedStore(TRIPS_STORE, storage, storageStatus),
    invites: createPersistedStore(INVITES_STORE, storage, storageStatus),
    alertHistory: createPersistedStore(ALERT_HISTORY_STORE, storage, storageStatus),
    offlineIndex: createPersistedStore(OFFLINE_INDEX_STORE, storage, storageStatus),
  };
  const storeList = Object.values(persistedStores);
  const hydrationMutex = new Mutex();

  async function hydratePendingStores(): Promise<void> {
    const pendingStores = storeList.filter((store) => !store.persist.hasHydrated());
    await Promise.all(pendingStores.map(async (store) => store.persist.rehydrate()));
    // `rehydrate` resolves even when the read fails.
    const failedStore = pendingStores.find((store) => !store.persist.hasHydrated());
    if (failedStore) {
      throw new Error(`Cannot read storage key ${String(failedStore.persist.getOptions().name)}`);
    }
  }

  return {
    ...persistedStores,
    storageStatus,
    toast: createToastStore(),
    hydrateAll: () => hydrationMutex.runExclusive(hydratePendingStores),
    retryFailedWrites() {
      // Every update, an empty one included, writes the store's whole state.
      storeList.forEach((store: { setState: (changes: object) => unknown }) => store.setState({}));
    },
  };
}
