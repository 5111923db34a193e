import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';
import type { KeyValueStorage } from '../../interfaces/KeyValueStorage';
import { createChunkedStorage } from './createChunkedStorage';

export function createKeyValueStorage(): KeyValueStorage {
  // Android writes a row larger than its 2 MB cursor window but cannot read it back.
  return Platform.OS === 'android' ? createChunkedStorage() : AsyncStorage;
}
