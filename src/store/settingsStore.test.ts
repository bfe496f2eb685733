import { createFakeServices } from '../../dev/fakes/fakeServices';
import { launchStores } from '../../dev/testing/launchStores';

const OLD_SOURCE = { kind: 'standard', url: 'https://old.example/readings' };
const NEW_SOURCE = { kind: 'nightscout', url: 'https://new.example' };
let services;
let stores;
let actions;

beforeEach(async () => {
  services = createFakeServices();
  stores = await launchStores(services);
  actions = stores.settings.getState();
  await actions.saveSource(OLD_SOURCE, 'old-secret');
});

async function getStateAfterRelaunch() {
  return (await launchStores(services)).settings.getState();
}

test('concurrent settings changes all survive a relaunch', async () => {
  await Promise.all([
    actions.saveSettings({ lowMgdl: 80 }),
    actions.saveSettings({ unit: 'mmol' }),
  ]);

  expect((await getStateAfterRelaunch()).settings).toMatchObject({ lowMgdl: 80, unit: 'mmol' });
});

test('the profile survives a relaunch', async () => {
  await actions.saveProfile({ role: 'primary', personName: 'Maya' });

  expect((await getStateAfterRelaunch()).profile).toEqual({ role: 'primary', personName: 'Maya' });
});

test('rejects settings whose thresholds are out of order', async () => {
  await expect(actions.saveSettings({ lowMgdl: 50 })).rejects.toThrow('urgentLowMgdl < lowMgdl');
});

test('a settings change rejects and changes nothing on a full disk', async () => {
  services.storage.writeFailure = 'reject';

  await expect(actions.saveSettings({ lowMgdl: 80 })).rejects.toThrow();

  expect(stores.settings.getState().settings.lowMgdl).toBe(70);
});

test('the token is absent from ordinary storage', () => {
  expect(JSON.stringify([...services.storage.items])).not.toContain('old-secret');
});

test.each([
  ['new-secret', ['new-secret']],
  ['', []],
])('a source change to token %j removes the previous token', async (token, expectedTokens) => {
  await actions.saveSource(NEW_SOURCE, token);

  expect([...services.secureStorage.items.values()]).toEqual(expectedTokens);
});

test.each(['secureStorage', 'storage'])(
  'a source change interrupted at the %s write keeps the old URL with the old token',
  async (serviceName) => {
    services[serviceName].writeFailure = 'reject';

    await expect(actions.saveSource(NEW_SOURCE, 'new-secret')).rejects.toThrow();

    expect(await getStateAfterRelaunch()).toMatchObject({
      source: OLD_SOURCE,
      sourceToken: 'old-secret',
    });
  },
);

test('a source change interrupted before its cleanup has the new URL with the new token', async () => {
  jest.spyOn(services.secureStorage, 'removeItem').mockRejectedValue(new Error('interrupted'));

  await actions.saveSource(NEW_SOURCE, 'new-secret');

  expect(await getStateAfterRelaunch()).toMatchObject({
    source: NEW_SOURCE,
    sourceToken: 'new-secret',
  });
});

test.each([
  ['readFailed', () => (services.secureStorage.readFailure = 'reject')],
  ['invalidData', () => services.secureStorage.items.clear()],
])('reports an unavailable token as %s', async (cause, breakSecureStorage) => {
  breakSecureStorage();

  const { storageProblems } = await launchStores(services);

  expect(storageProblems.getState().problems).toEqual([{ key: 'sourceToken', cause }]);
});
