import { useStore } from 'zustand';
import type { Collection } from '../../../stores/collectionsStore';
import { useStores } from '../../../stores/StoresContext';

export function useCollections(): Collection[] {
  return useStore(useStores().collections).collections;
}

export function useCollection(collectionId: string): Collection | undefined {
  return useCollections().find(({ id }) => id === collectionId);
}
