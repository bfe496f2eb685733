import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { BackHandler } from 'react-native';

import { advanceTime } from '../../../dev/testing/renderApp';
import { renderHouseholdApp } from '../../../dev/testing/renderHouseholdApp';
import { pressAndroidBackButton } from '../../../dev/testing/renderNight';
import { pressButton } from '../../../dev/testing/screenActions';
import { MINUTE_MS, SECOND_MS } from '../../domain/time/durations';

async function renderStandby() {
  const app = await renderHouseholdApp({ role: 'second', isMember: true, initialUrl: '/' });
  const memberId = app.backend.addPhone({ monitoringState: 'monitoring' });
  act(() => app.runtime.monitor.startStandby());
  await advanceTime(0);
  return { ...app, memberId };
}

test('names the phone that is watching', async () => {
  await renderStandby();
  expect(screen.getByText('Sam’s phone is watching')).toBeOnTheScreen();
});

test('says when no phone is watching', async () => {
  const { backend, memberId } = await renderStandby();
  backend.updatePhone(memberId, { monitoringState: 'off' });
  await advanceTime(MINUTE_MS);
  expect(screen.getByText('No phone is watching')).toBeOnTheScreen();
});

test('says when the watching phone has not reported for over 5 min', async () => {
  const { backend, memberId } = await renderStandby();
  backend.updatePhone(memberId, { lastSeen: Date.now() });
  await advanceTime(6 * MINUTE_MS);
  expect(screen.getByText('Sam’s phone is out of touch')).toBeOnTheScreen();
  expect(screen.getByText('The other phone’s alarms may be off')).toBeOnTheScreen();
});

test('warns when this phone is unplugged', async () => {
  const { services } = await renderStandby();
  act(() => services.phone.setState({ battery: { level: 0.4, charging: false } }));
  await advanceTime(0);
  expect(screen.getByText('This phone is unplugged')).toBeOnTheScreen();
});

test('shows a monitoring gap', async () => {
  const { services } = await renderStandby();
  act(() => services.phone.setState({ clockOffsetMs: 25 * MINUTE_MS }));
  await advanceTime(SECOND_MS);
  expect(screen.getByText('Alarms were off for 25 min')).toBeOnTheScreen();
});

test('says that alerts cannot arrive while the backend is unreachable', async () => {
  const { backend } = await renderStandby();
  backend.setFault('unavailable');
  await advanceTime(MINUTE_MS);
  expect(screen.getByText('Alerts can’t reach this phone')).toBeOnTheScreen();
});

test('plays the tone at full volume for a push until it is acknowledged', async () => {
  const { backend, services } = await renderStandby();
  backend.sendPush();
  await advanceTime(3 * MINUTE_MS);
  expect(services.phone.getState().toneVolume).toBe(1);

  await pressButton('I’m up');
  expect(services.phone.getState().toneVolume).toBeNull();
});

test('says when this phone was removed', async () => {
  const { backend } = await renderStandby();
  backend.removeCurrentPhone();
  await advanceTime(15 * SECOND_MS);
  expect(screen.getByText('This phone was removed')).toBeOnTheScreen();
});

test('opens the checklist and stays on standby', async () => {
  const { runtime, getPathname } = await renderStandby();
  await pressButton('Checklist');
  expect([getPathname(), runtime.stores.monitor.getState().mode]).toEqual(['/', 'standby']);
});

test.each([
  ['End standby', 'off'],
  ['Stay on standby', 'standby'],
])('answering %j to the end confirmation reports %s', async (answer, expectedState) => {
  const { backend } = await renderStandby();
  await pressButton('End standby');
  await pressButton(answer);
  expect(backend.reports.at(-1)?.monitoringState).toBe(expectedState);
});

test('the back button neither leaves Standby nor closes the app', async () => {
  const exitApp = jest.spyOn(BackHandler, 'exitApp');
  const { getPathname } = await renderStandby();
  await pressAndroidBackButton();
  expect(getPathname()).toBe('/standby');
  expect(exitApp).not.toHaveBeenCalled();
});

test('ends when this phone leaves the household', async () => {
  const { runtime } = await renderStandby();
  act(() => router.push('/household'));
  await pressButton('Leave household');
  await pressButton('Leave');
  expect(runtime.stores.monitor.getState().mode).toBe('off');
});
