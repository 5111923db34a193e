import AsyncStorage from '@react-native-async-storage/async-storage';
import { Mutex } from 'async-mutex';
import type { KeyValueStorage } from '../../interfaces/KeyValueStorage';
import { splitIntoChunks } from './splitIntoChunks';

// A UTF-16 code unit takes at most 3 bytes in UTF-8, so a chunk takes at most 750 kB.
const MAX_CHUNK_LENGTH = 250_000;
const CHUNK_KEY_PREFIX = '@chunk/';

function buildCountKey(key: string): string {
  return `${CHUNK_KEY_PREFIX}count/${key}`;
}

function buildChunkKeys(key: string, chunkCount: number): string[] {
  return Array.from({ length: chunkCount }, (_, index) =>
    index === 0 ? key : `${CHUNK_KEY_PREFIX}${index}/${key}`,
  );
}

async function readChunkCount(key: string): Promise<number> {
  return Number((await AsyncStorage.getItem(buildCountKey(key))) ?? 1);
}

async function readValue(key: string): Promise<string | null> {
  const entries = await AsyncStorage.multiGet(buildChunkKeys(key, await readChunkCount(key)));
  const chunks = entries.map(([, chunk]) => chunk);
  return chunks[0] === null ? null : chunks.join('');
}

async function writeValue(key: string, value: string): Promise<void> {
  const chunks = splitIntoChunks(value, MAX_CHUNK_LENGTH);
  const chunkKeys = buildChunkKeys(key, Math.max(chunks.length, await readChunkCount(key)));
  // One multiSet is one transaction, so surplus chunks are emptied in it and not removed after it.
  await AsyncStorage.multiSet([
    [buildCountKey(key), String(chunks.length)],
    ...chunkKeys.map((chunkKey, index): [string, string] => [chunkKey, chunks[index] ?? '']),
  ]);
}

async function removeValue(key: string): Promise<void> {
  const chunkKeys = buildChunkKeys(key, await readChunkCount(key));
  await AsyncStorage.multiRemove([buildCountKey(key), ...chunkKeys]);
}

/** Stores each value across as many AsyncStorage rows as its length needs. */
export function createChunkedStorage(): KeyValueStorage {
  // Each operation is two AsyncStorage calls, which must not interleave with others on its key.
  const mutexByKey = new Map<string, Mutex>();

  function getMutex(key: string): Mutex {
    const mutex = mutexByKey.get(key) ?? new Mutex();
    mutexByKey.set(key, mutex);
    return mutex;
  }

  return {
    getItem: (key) => getMutex(key).runExclusive(() => readValue(key)),
    setItem: (key, value) => getMutex(key).runExclusive(() => writeValue(key, value)),
    removeItem: (key) => getMutex(key).runExclusive(() => removeValue(key)),
  };
}
