import { seedFamily } from '../../dev/demo/seedFamily';
import { createFakeServices } from '../../dev/fakes/fakeServices';
import { DEMO_SOURCE_TOKEN } from '../../dev/source/demoCredentials';
import { getInsulinCountU, launchStores } from '../../dev/testing/launchStores';
import { advanceSeconds, installFakeTimers } from '../../dev/testing/monitorHarness';
import { createRuntime } from './createRuntime';

let services;

installFakeTimers();

beforeEach(async () => {
  services = createFakeServices();
  await seedFamily(services, { settings: { lowMgdl: 80 } });
});

/** Rejects the reads of one storage service during the launch only. */
async function launchWithFailedReads(serviceName) {
  services[serviceName].readFailure = 'reject';
  const runtime = createRuntime(services);
  await runtime.loaded;
  await advanceSeconds(0);
  services[serviceName].readFailure = 'none';
  return runtime;
}

describe('after the token read failed at launch', () => {
  test('a night polls with the token within a minute', async () => {
    const { monitor } = await launchWithFailedReads('secureStorage');
    const fetchReadings = jest.spyOn(services.glucoseSource, 'fetchReadings');
    monitor.startNight([]);

    await advanceSeconds(60);

    expect(fetchReadings).toHaveBeenLastCalledWith(expect.anything(), DEMO_SOURCE_TOKEN);
  });

  test('the problem is no longer reported once the token is read', async () => {
    const { stores } = await launchWithFailedReads('secureStorage');

    await advanceSeconds(60);

    expect(stores.storageProblems.getState().problems).toEqual([]);
  });
});

describe('after storage reads failed at launch', () => {
  test('the settings, profile and source load within a minute', async () => {
    const { stores } = await launchWithFailedReads('storage');

    await advanceSeconds(60);

    expect(stores.settings.getState()).toMatchObject({
      settings: { lowMgdl: 80 },
      profile: { personName: 'Maya' },
      source: { kind: 'standard' },
      sourceToken: DEMO_SOURCE_TOKEN,
    });
  });

  test('a settings change keeps the other stored settings', async () => {
    const { stores } = await launchWithFailedReads('storage');

    await stores.settings.getState().saveSettings({ unit: 'mmol' });

    const { settings } = (await launchStores(services)).settings.getState();
    expect(settings).toMatchObject({ lowMgdl: 80, unit: 'mmol' });
  });

  test('a sensor change keeps the stored pump reading', async () => {
    const { stores } = await launchWithFailedReads('storage');

    await stores.supplies.getState().setChangedAt('sensor', Date.now());

    expect(getInsulinCountU(await launchStores(services))).toBe(50);
  });

  test('a sensor change that is repeated after a failed write keeps the pump reading', async () => {
    const { setChangedAt } = (await launchWithFailedReads('storage')).stores.supplies.getState();
    services.storage.writeFailure = 'reject';
    await expect(setChangedAt('sensor', Date.now())).rejects.toThrow();
    services.storage.writeFailure = 'none';

    await setChangedAt('sensor', Date.now());

    expect(getInsulinCountU(await launchStores(services))).toBe(50);
  });

  test('a settings change rejects while reads still fail', async () => {
    const { stores } = await launchWithFailedReads('storage');
    services.storage.readFailure = 'reject';

    await expect(stores.settings.getState().saveSettings({ unit: 'mmol' })).rejects.toThrow();
  });
});
