import type { StoreDefinition } from './persistence/createPersistedStore';

export interface OfflineIndexEntry {
  placeId: string;
  cachedAtMs: number;
  photoCount: number;
  /** False when a photo failed to download; the copy is then refreshed early. */
  hasAllPhotos: boolean;
}

/** Lists the offline copies. Each copy has its own storage key and photo directory. */
export interface OfflineIndexState {
  entries: OfflineIndexEntry[];
}

export const OFFLINE_INDEX_STORE: StoreDefinition<OfflineIndexState> = {
  key: 'hereabouts.offlineIndex',
  version: 1,
  initialState: { entries: [] },
};
