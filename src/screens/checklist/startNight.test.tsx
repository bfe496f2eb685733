import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { GRANTED_PERMISSION } from '../../../dev/fakes/fakePhone';
import { createTreatment } from '../../../dev/testing/factories';
import { advanceTime } from '../../../dev/testing/renderApp';
import { getRowSummary, renderChecklist } from '../../../dev/testing/renderChecklist';
import { pressButton } from '../../../dev/testing/screenActions';
import { DAY_MS, SECOND_MS } from '../../domain/time/durations';

const TEST_SOUND_DURATION_MS = 4 * SECOND_MS;
const IPHONE = {
  ringerMode: 'hidden',
  isExemptFromOptimization: null,
  notificationPermission: { ...GRANTED_PERMISSION, criticalAlerts: 'granted' },
};

const getButton = (name: string) => screen.getByRole('button', { name });
const getStoredResults = (runtime) => runtime.stores.monitor.getState().night.checklist;

async function confirmTestSound() {
  await pressButton('Test sound: Not on silent');
  await advanceTime(TEST_SOUND_DURATION_MS);
  await pressButton('I heard it');
}

async function returnToChecklist() {
  act(() => router.navigate('/'));
  await advanceTime(0);
}

describe('Start night', () => {
  test('is preceded by a notice that alarms are off', async () => {
    await renderChecklist();

    expect(screen.getByText('Alarms are off until you start the night')).toBeOnTheScreen();
  });

  test('opens Night in one tap when every row passes', async () => {
    const { getPathname } = await renderChecklist();

    await pressButton('Start night');

    expect(getPathname()).toBe('/night');
  });

  test('stores only passing results after three taps when the mute state is hidden', async () => {
    const { runtime } = await renderChecklist({ phone: IPHONE });

    await confirmTestSound();
    await pressButton('Start night');

    expect(getStoredResults(runtime).map(({ status }) => status)).toEqual(Array(9).fill('pass'));
  });

  test('does not start when the fresh evaluation finds a failure', async () => {
    const { services, runtime } = await renderChecklist();
    services.volume.getRingerMode = () => Promise.resolve('silent');

    await pressButton('Start night');

    expect(runtime.stores.monitor.getState().mode).toBe('off');
    expect(getRowSummary('Not on silent')).toBe('Fix. This phone is on silent');
  });

  test('starts while the source hangs, and stores that row as a warning', async () => {
    const { runtime } = await renderChecklist({ sourceFailure: 'hang' });

    await pressButton('Start night · still checking');

    expect(getStoredResults(runtime)).toContainEqual({
      key: 'readings',
      status: 'warn',
      detail: 'Still being checked',
    });
  });

  test('during a night, stores the results with that night and returns to Night', async () => {
    const { runtime, startNight, getPathname } = await renderChecklist();
    await startNight();
    const nightId = runtime.stores.monitor.getState().night.id;
    await returnToChecklist();

    await pressButton('Save and return');

    expect(runtime.stores.monitor.getState().night.id).toBe(nightId);
    expect(getStoredResults(runtime)).toHaveLength(10);
    expect(getPathname()).toBe('/night');
  });
});

describe('Continue anyway', () => {
  test('enables Start night only after each failing row is confirmed', async () => {
    await renderChecklist({ phone: { volume: 0.3, ringerMode: 'vibrate' } });
    expect(getButton('Start night · 2 to fix first')).toBeDisabled();

    await pressButton('Continue anyway: Volume');
    expect(getButton('Start night · 1 to fix first')).toBeDisabled();

    await pressButton('Continue anyway: Not on silent');
    expect(getButton('Start night')).toBeEnabled();
  });

  test('is stored with the night', async () => {
    const { runtime } = await renderChecklist({ phone: { volume: 0.3 } });

    await pressButton('Continue anyway: Volume');
    await pressButton('Start night');

    expect(getStoredResults(runtime)).toContainEqual({
      key: 'volume',
      status: 'confirmed',
      detail: '30%, below your 60% minimum',
    });
  });

  test('can be undone', async () => {
    await renderChecklist({ phone: { volume: 0.3 } });
    await pressButton('Continue anyway: Volume');

    await pressButton('Undo: Volume');

    expect(getButton('Start night · 1 to fix first')).toBeDisabled();
  });

  test('lapses when the insulin count drops further', async () => {
    const family = { pumpReading: { insulinU: 18, ageMin: 60 } };
    const { runtime } = await renderChecklist({ family });
    await pressButton('Continue anyway: Insulin for tonight');

    const dose = createTreatment({ amount: 1, givenAt: Date.now() });
    await act(() => runtime.stores.treatments.getState().addTreatment(dose));

    expect(getButton('Start night · 1 to fix first')).toBeDisabled();
  });

  test('does not apply after the night has ended', async () => {
    const { runtime } = await renderChecklist({ phone: { volume: 0.3 } });
    await pressButton('Continue anyway: Volume');
    await pressButton('Start night');

    act(() => runtime.monitor.endNight());
    await advanceTime(0);

    expect(getRowSummary('Volume')).toMatch(/^Fix/);
  });
});

describe('Test sound', () => {
  test('is offered when every row passes', async () => {
    const { services } = await renderChecklist();

    await pressButton(/^Test sound/);

    expect(services.phone.getState().toneVolume).toBe(1);
  });

  test('does not offer "I heard it" during playback', async () => {
    await renderChecklist({ phone: IPHONE });

    await pressButton('Test sound: Not on silent');

    expect(screen.getByText('Playing the alarm tone')).toBeOnTheScreen();
    expect(screen.queryByText('I heard it')).toBeNull();
  });

  test('does not offer "I heard it" when playback fails', async () => {
    const { services } = await renderChecklist({ phone: IPHONE });
    services.audio.playTone = () => Promise.reject(new Error('playTone rejected'));

    await pressButton('Test sound: Not on silent');
    await advanceTime(TEST_SOUND_DURATION_MS);

    expect(screen.getByText('The sound didn’t play')).toBeOnTheScreen();
    expect(screen.queryByText('I heard it')).toBeNull();
  });

  test('leaves the warning when the sound came from another device', async () => {
    await renderChecklist({ phone: IPHONE });
    await pressButton('Test sound: Not on silent');
    await advanceTime(TEST_SOUND_DURATION_MS);

    await pressButton('No, or not from this phone');
    await pressButton('Close');

    expect(getRowSummary('Not on silent')).toMatch(/^Note/);
  });

  test.each([
    ['the volume drops', { volume: 0.7 }],
    ['a day passes with the app open', { clockOffsetMs: DAY_MS }],
  ])('"I heard it" lapses when %s', async (_event, change) => {
    const { services } = await renderChecklist({ phone: IPHONE });
    await confirmTestSound();
    expect(getRowSummary('Not on silent')).toBe('OK. You heard the test sound');

    services.phone.setState(change);
    await advanceTime(SECOND_MS);

    expect(getRowSummary('Not on silent')).toMatch(/^Note/);
  });
});
