import type { Unsubscribe } from '../../src/services/interfaces/Unsubscribe';

interface Emitter<Args extends unknown[]> {
  subscribe: (listener: (...args: Args) => unknown) => Unsubscribe;
  /** Calls the listeners synchronously, and resolves when all have settled. */
  emit: (...args: Args) => Promise<void>;
}

export function createEmitter<Args extends unknown[] = []>(): Emitter<Args> {
  const listeners = new Set<(...args: Args) => unknown>();
  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    async emit(...args) {
      await Promise.all(Array.from(listeners, (listener) => listener(...args)));
    },
  };
}
