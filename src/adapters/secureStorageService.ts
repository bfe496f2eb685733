import * as SecureStore from 'expo-secure-store';

import type { SecureStorageService } from '../services/deviceServices';

/** With the default accessibility, a read throws while an iPhone is locked. */
const OPTIONS: SecureStore.SecureStoreOptions = {
  keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
};

/** SecureStore rejects a key with characters other than letters, digits, ".", "-" and "_". */
export function createSecureStorageService(): SecureStorageService {
  return {
    getItem: (key) => SecureStore.getItemAsync(key, OPTIONS),
    setItem: (key, value) => SecureStore.setItemAsync(key, value, OPTIONS),
    removeItem: (key) => SecureStore.deleteItemAsync(key, OPTIONS),
  };
}
