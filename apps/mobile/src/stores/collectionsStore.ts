import type { StoreApi } from 'zustand';
import type { StoreDefinition } from './persistence/createPersistedStore';

export interface Collection {
  id: string;
  name: string;
  createdAt: string;
  /** IDs of saved places, in route order. */
  placeIds: string[];
}

export interface CollectionsState {
  collections: Collection[];
}

export const COLLECTIONS_STORE: StoreDefinition<CollectionsState> = {
  key: 'hereabouts.collections',
  version: 1,
  initialState: { collections: [] },
};

export function addCollection(store: StoreApi<CollectionsState>, collection: Collection): void {
  store.setState(({ collections }) => ({ collections: [...collections, collection] }));
}

export function updateCollection(
  store: StoreApi<CollectionsState>,
  collectionId: string,
  changes: Partial<Collection>,
): void {
  store.setState(({ collections }) => ({
    collections: collections.map((collection) =>
      collection.id === collectionId ? { ...collection, ...changes } : collection,
    ),
  }));
}

export function deleteCollection(store: StoreApi<CollectionsState>, collectionId: string): void {
  store.setState(({ collections }) => ({
    collections: collections.filter(({ id }) => id !== collectionId),
  }));
}
