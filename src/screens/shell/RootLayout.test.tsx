import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { seedFamily } from '../../../dev/demo/seedFamily';
import { createFakeServices } from '../../../dev/fakes/fakeServices';
import { advanceTime, renderApp } from '../../../dev/testing/renderApp';
import { renderNight } from '../../../dev/testing/renderNight';
import { pressButton } from '../../../dev/testing/screenActions';
import { SECOND_MS } from '../../domain/time/durations';

test('opens Welcome on a fresh install', async () => {
  const app = await renderApp({ family: null });

  expect(app.getPathname()).toBe('/welcome');
});

test('opens Night on a relaunch during a night', async () => {
  const firstLaunch = await renderApp();
  await firstLaunch.startNight();
  firstLaunch.closeApp();

  const app = await renderApp({ services: firstLaunch.services, family: null });

  expect(app.getPathname()).toBe('/night');
});

test('leads from an unknown link to the checklist', async () => {
  const app = await renderApp({ initialUrl: '/no-such-screen' });

  await pressButton('Open Emberwatch');

  expect(app.getPathname()).toBe('/');
});

test('reports unreadable settings', async () => {
  const services = createFakeServices();
  await seedFamily(services);
  services.storage.items.set('settings', '{"version":1,"da');

  await renderApp({ services, family: null });

  expect(screen.getByText(/The standard settings are in use/)).toBeOnTheScreen();
});

test('marks the current tab as selected', async () => {
  await renderApp({ initialUrl: '/settings' });

  expect(screen.getByLabelText('Settings')).toBeSelected();
});

describe('a render error during a night', () => {
  async function causeRenderError() {
    const night = await renderNight();
    // React logs each error that a boundary catches.
    const logError = jest.spyOn(console, 'error').mockImplementation(() => undefined);
    const readClockFormat = jest.spyOn(night.services.clock, 'uses24HourClock');
    readClockFormat.mockImplementation(() => {
      throw new Error('uses24HourClock failed');
    });
    act(() => router.navigate('/settings'));
    await advanceTime(0);
    readClockFormat.mockRestore();
    logError.mockRestore();
    return night;
  }

  test('says that alarms are still on', async () => {
    await causeRenderError();

    expect(screen.getByText(/^Alarms are still on/)).toBeOnTheScreen();
  });

  test('lets the carer silence an alert', async () => {
    const { sendReading, services } = await causeRenderError();
    await sendReading(50);
    await advanceTime(SECOND_MS);
    expect(services.phone.getState().toneVolume).toBeGreaterThan(0);

    await pressButton('Urgent low: Snooze');

    expect(services.phone.getState().toneVolume).toBeFalsy();
  });

  test('returns to Night after "Try again"', async () => {
    const { getPathname } = await causeRenderError();

    await pressButton('Try again');

    expect(getPathname()).toBe('/night');
  });
});
