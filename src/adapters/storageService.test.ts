import AsyncStorage from '@react-native-async-storage/async-storage';

import { createStorageService } from './storageService';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

const storage = createStorageService();

beforeEach(async () => {
  await AsyncStorage.clear();
  jest.clearAllMocks();
});

test('returns values in key order, with null for a missing key', async () => {
  await storage.setItem('a', '1');
  await storage.setItem('b', '2');

  expect(await storage.getItems(['b', 'missing', 'a'])).toEqual(['2', null, '1']);
});

test('omits a removed key from getAllKeys', async () => {
  await storage.setItem('a', '1');
  await storage.setItem('b', '2');

  await storage.removeItem('a');

  expect(await storage.getAllKeys()).toEqual(['b']);
});

test('reads a long key list in batches of 500', async () => {
  const keys = Array.from({ length: 1001 }, (_, index) => `key-${index}`);
  await AsyncStorage.multiSet(keys.map((key) => [key, key]));

  expect(await storage.getItems(keys)).toEqual(keys);
  expect(AsyncStorage.multiGet.mock.calls.map(([batch]) => batch.length)).toEqual([500, 500, 1]);
});

test('rejects when a read fails, instead of reporting missing keys', async () => {
  AsyncStorage.multiGet.mockRejectedValueOnce(new Error('Disk I/O error'));

  await expect(storage.getItems(['a'])).rejects.toThrow('Disk I/O error');
});
