import type { Unsubscribe } from './Unsubscribe';

export interface NetworkMonitor {
  /** True only when the OS explicitly reports no connection. */
  isOffline: () => boolean;
  onChange: (listener: () => void) => Unsubscribe;
}
