import AsyncStorage from '@react-native-async-storage/async-storage';

import type { StorageService } from '../services/deviceServices';

/** multiGet deduplicates its keys with indexOf, so one call is quadratic in the key count. */
const MAX_BATCH_KEY_COUNT = 500;

async function getItems(keys: readonly string[]): Promise<(string | null)[]> {
  const values: (string | null)[] = [];
  // Sequential, because AsyncStorage merges concurrent multiGet calls into one.
  for (let index = 0; index < keys.length; index += MAX_BATCH_KEY_COUNT) {
    const entries = await AsyncStorage.multiGet(keys.slice(index, index + MAX_BATCH_KEY_COUNT));
    values.push(...entries.map(([, value]) => value));
  }
  return values;
}

export function createStorageService(): StorageService {
  return {
    getAllKeys: () => AsyncStorage.getAllKeys(),
    getItems,
    setItem: (key, value) => AsyncStorage.setItem(key, value),
    removeItem: (key) => AsyncStorage.removeItem(key),
  };
}
