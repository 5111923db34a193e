import * as Network from 'expo-network';
import type { NetworkMonitor } from '../interfaces/NetworkMonitor';

export function createNetworkMonitor(): NetworkMonitor {
  const listeners = new Set<() => void>();
  let networkState: Network.NetworkState | null = null;

  function isOffline(): boolean {
    return networkState?.isConnected === false;
  }

  function setNetworkState(nextState: Network.NetworkState): void {
    const wasOffline = isOffline();
    networkState = nextState;
    if (isOffline() !== wasOffline) {
      listeners.forEach((listener) => listener());
    }
  }

  Network.addNetworkStateListener(setNetworkState);
  Network.getNetworkStateAsync().then(
    // An event that arrived during the request is newer than its result.
    (initialState) => setNetworkState(networkState ?? initialState),
    (error: unknown) => console.warn('Failed to read the initial network state', error),
  );

  return {
    isOffline,
    onChange(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
