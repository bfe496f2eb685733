import AsyncStorage from '@react-native-async-storage/async-storage';

import type { SecureStorageService, StorageService } from '../../src/services/deviceServices';
import type { FakePhone } from '../fakes/fakePhone';
import { PREVIEW_KEY_PREFIX } from './previewKeys';

const SECURE_KEY_PREFIX = `${PREVIEW_KEY_PREFIX}secure/`;

export function createPreviewStorage(phone: FakePhone): StorageService {
  function runWrite(write: () => Promise<void>): Promise<void> {
    return phone.getState().isDiskFull ? Promise.reject(new Error('disk is full')) : write();
  }

  return {
    getAllKeys: async () =>
      (await AsyncStorage.getAllKeys()).filter((key) => !key.startsWith(PREVIEW_KEY_PREFIX)),
    getItems: (keys) => Promise.all(keys.map((key) => AsyncStorage.getItem(key))),
    setItem: (key, value) => runWrite(() => AsyncStorage.setItem(key, value)),
    removeItem: (key) => runWrite(() => AsyncStorage.removeItem(key)),
  };
}

/** Not secure: the preview holds only the demo token. */
export const previewSecureStorage: SecureStorageService = {
  getItem: (key) => AsyncStorage.getItem(SECURE_KEY_PREFIX + key),
  setItem: (key, value) => AsyncStorage.setItem(SECURE_KEY_PREFIX + key, value),
  removeItem: (key) => AsyncStorage.removeItem(SECURE_KEY_PREFIX + key),
};
