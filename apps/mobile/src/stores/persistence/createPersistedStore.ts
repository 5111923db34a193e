import { createStore, type Mutate, type StoreApi } from 'zustand';
import { persist, type PersistStorage } from 'zustand/middleware';
import type { KeyValueStorage } from '../../services/interfaces/KeyValueStorage';
import { parseStoredValue } from './parseStoredValue';
import type { StorageStatusState } from './storageStatusStore';

export interface StoreDefinition<State> {
  key: string;
  version: number;
  initialState: State;
}

/** `setState` returns a promise that resolves once the write has been attempted. */
export type PersistedStore<State> = Mutate<StoreApi<State>, [['zustand/persist', State]]>;

export function createPersistedStore<State extends object>(
  { key, version, initialState }: StoreDefinition<State>,
  storage: KeyValueStorage,
  storageStatus: StoreApi<StorageStatusState>,
): PersistedStore<State> {
  let hasReadStorage = false;

  function recordWriteResult(isSaved: boolean): void {
    const otherKeys = storageStatus.getState().unsavedKeys.filter((otherKey) => otherKey !== key);
    storageStatus.setState({ unsavedKeys: isSaved ? otherKeys : [...otherKeys, key] });
  }

  const guardedStorage: PersistStorage<State> = {
    async getItem() {
      const json = await storage.getItem(key);
      const value = json === null ? null : parseStoredValue(json, version, initialState);
      if (json !== null && value === null) {
        await storage.setItem(`${key}.backup.${Date.now()}`, json);
        await storage.removeItem(key);
        storageStatus.setState({ hasCorruptValue: true });
      }
      hasReadStorage = true;
      return value;
    },
    async setItem(_key, value) {
      if (!hasReadStorage) {
        throw new Error(`Cannot write ${key} before hydration: it would replace the stored value`);
      }
      try {
        await storage.setItem(key, JSON.stringify(value));
        recordWriteResult(true);
      } catch {
        recordWriteResult(false);
      }
    },
    removeItem: storage.removeItem,
  };

  return createStore<State>()(
    persist(() => initialState, {
      name: key,
      version,
      storage: guardedStorage,
      skipHydration: true,
    }),
  );
}
