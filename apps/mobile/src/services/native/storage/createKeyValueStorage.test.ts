import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';
import { createKeyValueStorage } from './createKeyValueStorage';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual<object>('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

// 3.3 MB in UTF-8.
const LARGE_VALUE = '東京😀a'.repeat(300_000);

async function readRowSizesInBytes(): Promise<number[]> {
  const rows = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  return rows.map(([, value]) => Buffer.byteLength(value ?? ''));
}

beforeEach(() => AsyncStorage.clear());

describe.each(['ios', 'android'] as const)('createKeyValueStorage on %s', (platform) => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', platform);
  });

  it('returns null for a missing key', async () => {
    expect(await createKeyValueStorage().getItem('saved')).toBeNull();
  });

  it.each([
    ['small', '[1]'],
    ['large', LARGE_VALUE],
  ])('reads a %s value after a restart', async (_size, value) => {
    await createKeyValueStorage().setItem('saved', value);

    const storedValue = await createKeyValueStorage().getItem('saved');

    expect(storedValue).toBe(value);
  });

  it('applies concurrent writes to one key in call order', async () => {
    const storage = createKeyValueStorage();

    void storage.setItem('saved', '[1]');
    void storage.setItem('saved', LARGE_VALUE);

    expect(await storage.getItem('saved')).toBe(LARGE_VALUE);
  });

  it('removes every row of a value', async () => {
    const storage = createKeyValueStorage();
    await storage.setItem('saved', LARGE_VALUE);

    await storage.removeItem('saved');

    expect(await AsyncStorage.getAllKeys()).toEqual([]);
  });
});

describe('chunking on Android', () => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'android');
  });

  it('keeps every row below 1 MB', async () => {
    await createKeyValueStorage().setItem('saved', LARGE_VALUE);

    expect(Math.max(...(await readRowSizesInBytes()))).toBeLessThan(1_000_000);
  });

  it('writes all chunks in one transaction', async () => {
    await createKeyValueStorage().setItem('saved', LARGE_VALUE);

    expect(AsyncStorage.multiSet).toHaveBeenCalledTimes(1);
  });

  it('reads no surplus chunk after a value shrinks', async () => {
    const storage = createKeyValueStorage();
    await storage.setItem('saved', LARGE_VALUE);

    await storage.setItem('saved', '[1]');

    expect(await storage.getItem('saved')).toBe('[1]');
  });

  it('frees the space of surplus chunks after a value shrinks', async () => {
    const storage = createKeyValueStorage();
    await storage.setItem('saved', LARGE_VALUE);

    await storage.setItem('saved', '[1]');

    expect(Math.max(...(await readRowSizesInBytes()))).toBe('[1]'.length);
  });

  it('keeps the previous value when a write fails', async () => {
    const storage = createKeyValueStorage();
    await storage.setItem('saved', LARGE_VALUE);
    jest.mocked(AsyncStorage.multiSet).mockRejectedValueOnce(new Error('Disk full'));

    await expect(storage.setItem('saved', '[1]')).rejects.toThrow('Disk full');

    expect(await storage.getItem('saved')).toBe(LARGE_VALUE);
  });
});
