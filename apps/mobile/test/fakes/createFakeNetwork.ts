import type { NetworkMonitor } from '../../src/services/interfaces/NetworkMonitor';
import { createEmitter } from './createEmitter';

export interface FakeNetwork extends NetworkMonitor {
  setOffline: (isOffline: boolean) => void;
}

export function createFakeNetwork(): FakeNetwork {
  const changes = createEmitter();
  let isOffline = false;
  return {
    isOffline: () => isOffline,
    onChange: changes.subscribe,
    setOffline(newValue) {
      isOffline = newValue;
      void changes.emit();
    },
  };
}
