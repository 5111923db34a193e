import { createStore, type StoreApi } from 'zustand';

export interface StorageStatusState {
  /** Keys whose latest write failed. Their state exists only in memory. */
  unsavedKeys: string[];
  /** An unparsable value was moved to a backup key at launch. */
  hasCorruptValue: boolean;
}

export function createStorageStatusStore(): StoreApi<StorageStatusState> {
  return createStore<StorageStatusState>(() => ({ unsavedKeys: [], hasCorruptValue: false }));
}
