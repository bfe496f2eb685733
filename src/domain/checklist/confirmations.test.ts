import { GRANTED_PERMISSION } from '../../../dev/fakes/fakePhone';
import {
  createChecklistInput,
  createDeviceStatus,
  createInsulinCount,
  evaluateRow,
} from '../../../dev/testing/checklistFactories';
import { createMember } from '../../../dev/testing/createMember';
import { FACTORY_TIME } from '../../../dev/testing/factories';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../time/durations';
import {
  addFailureConfirmation,
  createSoundConfirmation,
  NO_CONFIRMATIONS,
  removeFailureConfirmation,
  removeLapsedConfirmations,
} from './confirmations';
import { evaluateChecklist } from './evaluateChecklist';

const LOW_VOLUME = { device: createDeviceStatus({ volume: 0.3 }) };

function confirmRow(key, overrides) {
  const now = overrides.now ?? FACTORY_TIME;
  return addFailureConfirmation(NO_CONFIRMATIONS, evaluateRow(key, overrides), now);
}

function createHouseholdInput(...memberOverrides: object[]) {
  return { household: { members: memberOverrides.map(createMember), isBackendUnreachable: false } };
}

function retainConfirmations(confirmations, overrides) {
  const input = createChecklistInput({ ...overrides, confirmations });
  return removeLapsedConfirmations(
    confirmations,
    evaluateChecklist(input),
    input.device,
    input.now,
  );
}

describe('failure confirmation', () => {
  test('applies only to the confirmed row', () => {
    const device = createDeviceStatus({ volume: 0.3, ringerMode: 'silent' });
    const confirmations = confirmRow('volume', { device });

    expect(evaluateRow('volume', { device, confirmations }).status).toBe('confirmed');
    expect(evaluateRow('silentMode', { device, confirmations }).status).toBe('fail');
  });

  test('can be removed', () => {
    const confirmations = removeFailureConfirmation(confirmRow('volume', LOW_VOLUME), 'volume');

    expect(evaluateRow('volume', { ...LOW_VOLUME, confirmations }).status).toBe('fail');
  });

  test.each([
    ['volume', LOW_VOLUME, { device: createDeviceStatus({ volume: 0.4 }) }],
    [
      'charging',
      createHouseholdInput({ charging: false, battery: 0.41 }),
      createHouseholdInput({ charging: false, battery: 0.39, lastSeenAgeSec: 600 }),
    ],
    ['readings', { now: FACTORY_TIME + 25 * MINUTE_MS }, { now: FACTORY_TIME + 40 * MINUTE_MS }],
    ['pump', { now: FACTORY_TIME + 4 * DAY_MS }, { now: FACTORY_TIME + 4 * DAY_MS + MINUTE_MS }],
  ])('of the %s row holds when a percentage or an age changes', (key, before, after) => {
    const confirmations = confirmRow(key, before);

    expect(evaluateRow(key, { ...after, confirmations }).status).toBe('confirmed');
  });

  test.each([
    [
      'insulin',
      { insulinCount: createInsulinCount(22, [4]) },
      { insulinCount: createInsulinCount(22, [4, 0.05]) },
    ],
    [
      'charging',
      createHouseholdInput({ charging: false }, { memberId: 'member-gran' }),
      createHouseholdInput({ charging: false }, { memberId: 'member-gran', charging: false }),
    ],
    [
      'silentMode',
      { device: createDeviceStatus({ ringerMode: 'vibrate' }) },
      { device: createDeviceStatus({ ringerMode: 'silent' }) },
    ],
  ])('of the %s row lapses when the cause changes', (key, before, after) => {
    const confirmations = confirmRow(key, before);

    expect(evaluateRow(key, { ...after, confirmations }).status).toBe('fail');
  });

  test.each([
    [HOUR_MS - 1, 'confirmed'],
    [HOUR_MS, 'fail'],
    [DAY_MS, 'fail'],
    [-DAY_MS, 'fail'],
  ])('after a clock change of %i ms results in %s', (elapsedMs, expectedStatus) => {
    const confirmations = confirmRow('volume', LOW_VOLUME);
    const input = { ...LOW_VOLUME, confirmations, now: FACTORY_TIME + elapsedMs };

    expect(evaluateRow('volume', input).status).toBe(expectedStatus);
  });

  test('does not cover a failure that returns after it was fixed', () => {
    const confirmations = retainConfirmations(confirmRow('volume', LOW_VOLUME), {});

    expect(evaluateRow('volume', { ...LOW_VOLUME, confirmations }).status).toBe('fail');
  });

  test('is returned by reference while it applies', () => {
    const confirmations = confirmRow('volume', LOW_VOLUME);

    expect(retainConfirmations(confirmations, LOW_VOLUME)).toBe(confirmations);
  });
});

describe('sound confirmation', () => {
  const createDevice = (overrides = {}) =>
    createDeviceStatus({ ringerMode: 'hidden', ...overrides });
  const confirmations = {
    failures: [],
    sound: createSoundConfirmation(createDevice(), FACTORY_TIME),
  };

  test.each([
    [{ volume: 0.9 }, 'pass'],
    [{ volume: 0.7999 }, 'pass'],
    [{ volume: 0.75 }, 'warn'],
    [{ volume: null }, 'warn'],
    [{ notificationPermission: { ...GRANTED_PERMISSION, doNotDisturb: 'on' } }, 'warn'],
  ])('given at volume 0.8 and followed by %j results in %s', (change, expectedStatus) => {
    const device = createDevice(change);

    expect(evaluateRow('silentMode', { device, confirmations }).status).toBe(expectedStatus);
  });

  test('lapses after 1 h', () => {
    const input = { device: createDevice(), confirmations, now: FACTORY_TIME + HOUR_MS };

    expect(evaluateRow('silentMode', input).status).toBe('warn');
  });

  test('stays lapsed when the volume is restored', () => {
    const retained = retainConfirmations(confirmations, { device: createDevice({ volume: 0.7 }) });

    const row = evaluateRow('silentMode', { device: createDevice(), confirmations: retained });

    expect(row.status).toBe('warn');
  });
});
