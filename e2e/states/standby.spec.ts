import { expect } from '@playwright/test';

import { MINUTE_MS } from '../../src/domain/time/durations';
import { captureState, switchToLargeText, switchToSmallPhone } from '../support/captureState';
import { test } from '../support/fixtures';
import {
  failBackend,
  joinSecondPhone,
  refreshMembers,
  submitJoinForm,
  updateSecondPhone,
} from '../support/householdSteps';

test.beforeEach(async ({ phone, page }) => {
  await phone.launchApp({ family: null, path: '/household' });
  await submitJoinForm(phone, await joinSecondPhone(page, null), 'Alex’s phone');
  await updateSecondPhone(page, { monitoringState: 'monitoring' });
  await phone.pressButton('Start standby');
  await expect(page.getByText('This phone rings if you’re needed')).toBeVisible();
});

test('watching, end confirmation, nobody watching and large text', async ({ phone, page }) => {
  await captureState(phone, 'standby-watching');

  await phone.pressButton('End standby');
  await expect(page.getByText('End standby?')).toBeVisible();
  await captureState(phone, 'standby-end');
  await phone.pressButton('Stay on standby');

  await updateSecondPhone(page, { monitoringState: 'off' });
  await expect(page.getByText('No phone is watching')).toBeVisible();
  await captureState(phone, 'standby-nobody-watching');

  await updateSecondPhone(page, { monitoringState: 'monitoring' });
  await switchToLargeText(phone);
  await expect(page.getByText('Sam’s phone is watching')).toBeVisible();
  await captureState(phone, 'standby-large-text');
});

test('warnings', async ({ phone, page, addresses }) => {
  const { clockOffsetMs } = await phone.getState();
  await updateSecondPhone(page, { silentSince: Date.now() + clockOffsetMs });
  await phone.setState({ battery: { level: 0.41, charging: false } });
  await phone.suspendApp(12 * MINUTE_MS);
  await expect(page.getByText('Sam’s phone is out of touch')).toBeVisible();
  await captureState(phone, 'standby-gap-and-unplugged');

  await phone.pressButton(/^Dismiss/);
  await phone.setState({ battery: { level: 0.41, charging: true } });
  await failBackend(page, addresses.backendUrl, 503, 'unavailable');
  await refreshMembers(page);
  await expect(page.getByText('Alerts can’t reach this phone')).toBeVisible();
  await captureState(phone, 'standby-offline');

  await failBackend(page, addresses.backendUrl, 404, 'notMember');
  await refreshMembers(page);
  await expect(page.getByText('This phone was removed', { exact: true }).last()).toBeVisible();
  await captureState(phone, 'standby-removed');
});

test('small phone with a 12-hour clock', async ({ phone, page }) => {
  await phone.setState({ uses24HourClock: false, battery: { level: 0.41, charging: false } });
  await switchToSmallPhone(phone);
  await phone.advanceClock(MINUTE_MS);
  await expect(page.getByText('PM', { exact: true })).toBeVisible();
  await captureState(phone, 'standby-small');
});
