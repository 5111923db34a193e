import type { KeyValueStorage } from '../../src/services/interfaces/KeyValueStorage';

export interface FakeStorage extends jest.Mocked<KeyValueStorage> {
  values: Map<string, string>;
}

export function createFakeStorage(): FakeStorage {
  const values = new Map<string, string>();
  return {
    values,
    getItem: jest.fn((key) => Promise.resolve(values.get(key) ?? null)),
    setItem: jest.fn((key, value) => {
      values.set(key, value);
      return Promise.resolve();
    }),
    removeItem: jest.fn((key) => {
      values.delete(key);
      return Promise.resolve();
    }),
  };
}
