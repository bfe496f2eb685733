import * as z from 'zod';

import { createFakeDeviceServices } from '../../../dev/fakes/fakeDeviceServices';
import { createVersionedStorage } from './versionedStorage';

const schema = z.number();
let services;
let reportProblem;
let storage;

beforeEach(() => {
  jest.useFakeTimers();
  services = createFakeDeviceServices();
  reportProblem = jest.fn();
  storage = createVersionedStorage(services, reportProblem);
});

function getBackupTexts() {
  return [...services.storage.items]
    .filter(([key]) => key.startsWith('backup:'))
    .map(([, text]) => text);
}

async function readAndSettle(key) {
  const result = storage.readValue(key, schema);
  await jest.runAllTimersAsync();
  return result;
}

test('writes the value with format version 1', async () => {
  await storage.writeValue('key', 7);

  expect(services.storage.items.get('key')).toBe('{"version":1,"data":7}');
});

test('returns missing for an absent key', async () => {
  expect(await storage.readValue('key', schema)).toEqual({ status: 'missing', value: null });
});

describe.each([
  ['truncated JSON', '{"version":1,"da', 'invalidData'],
  ['an empty string', '', 'invalidData'],
  ['a value with no version', '7', 'invalidData'],
  ['data that violates the schema', '{"version":1,"data":"7"}', 'invalidData'],
  ['a newer format version', '{"version":2,"data":7}', 'newerFormat'],
])('reading %s', (_name, text, cause) => {
  beforeEach(() => {
    services.storage.items.set('key', text);
  });

  test(`reports ${cause}`, async () => {
    await readAndSettle('key');

    expect(reportProblem.mock.calls).toEqual([[{ key: 'key', cause }]]);
  });

  test('keeps the original and one backup over repeated reads', async () => {
    await readAndSettle('key');
    await readAndSettle('key');

    expect([services.storage.items.get('key'), ...getBackupTexts()]).toEqual([text, text]);
  });

  test('blocks an overwrite while the backup cannot be written', async () => {
    const { setItem } = services.storage;
    services.storage.setItem = (key, value) =>
      key === 'key' ? setItem(key, value) : Promise.reject(new Error('disk full'));
    await readAndSettle('key');

    await expect(storage.writeValue('key', 8)).rejects.toThrow('disk full');

    expect(services.storage.items.get('key')).toBe(text);
  });
});

describe.each(['reject', 'hang'])('when the backend read fails by %s', (readFailure) => {
  beforeEach(async () => {
    await storage.writeValue('key', 7);
    services.storage.readFailure = readFailure;
  });

  test('returns unreadable, not missing', async () => {
    expect((await readAndSettle('key')).status).toBe('unreadable');
  });

  test('backs up the stored value before the next write replaces it', async () => {
    await readAndSettle('key');
    services.storage.readFailure = 'none';

    await storage.writeValue('key', 8);

    expect(getBackupTexts()).toEqual(['{"version":1,"data":7}']);
  });
});

test('a key that rejects its batch does not hide the other keys', async () => {
  await storage.writeValue('readable', 7);
  const { getItems } = services.storage;
  services.storage.getItems = (keys) =>
    keys.includes('oversized') ? Promise.reject(new Error('row too big')) : getItems(keys);

  const results = await storage.readValues(['oversized', 'readable'], schema);

  expect(results.map(({ status }) => status)).toEqual(['unreadable', 'found']);
});
