import * as SecureStore from 'expo-secure-store';

import { createSecureStorageService } from './secureStorageService';

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'afterFirstUnlockThisDeviceOnly',
  getItemAsync: jest.fn(),
  setItemAsync: jest.fn(),
  deleteItemAsync: jest.fn(),
}));

test.each([
  ['getItem', 'getItemAsync', ['key']],
  ['setItem', 'setItemAsync', ['key', 'value']],
  ['removeItem', 'deleteItemAsync', ['key']],
])('%s uses the accessibility that works on a locked phone', async (method, nativeMethod, args) => {
  await createSecureStorageService()[method](...args);

  expect(SecureStore[nativeMethod]).toHaveBeenCalledWith(...args, {
    keychainAccessible: 'afterFirstUnlockThisDeviceOnly',
  });
});
