import { expect } from '@playwright/test';

import { MINUTE_MS } from '../../src/domain/time/durations';
import {
  captureState,
  LONG_PERSON_NAME,
  switchToLargeText,
  switchToSmallPhone,
} from '../support/captureState';
import { test } from '../support/fixtures';
import {
  createHousehold,
  failBackend,
  joinSecondPhone,
  refreshMembers,
  submitJoinForm,
  updateSecondPhone,
} from '../support/householdSteps';

const JOIN_FAILURES = [
  { status: 404, error: 'codeNotFound', title: 'Code not found', name: 'code-not-found' },
  { status: 409, error: 'householdFull', title: 'This household is full', name: 'full' },
  { status: 429, error: 'rateLimited', title: 'Too many tries', name: 'too-many-tries' },
];

test('no backend configured', async ({ phone, page }) => {
  await phone.launchApp({ backendUrl: null, path: '/household' });
  await expect(page.getByText('Households aren’t available')).toBeVisible();
  await captureState(phone, 'household-no-backend');
});

test('none and creating', async ({ phone, page, addresses }) => {
  await phone.launchApp({ path: '/household' });
  await expect(page.getByText('Just this phone')).toBeVisible();
  await captureState(phone, 'household-none');

  await page.route(`${addresses.backendUrl}/**`, () => undefined);
  await phone.pressButton('Create a household');
  await page.getByLabel('Name this phone').fill('Alex’s phone');
  await phone.pressButton('Create household');
  await expect(page.getByText('Creating…')).toBeVisible();
  await captureState(phone, 'household-creating');
});

test('joining and its failures', async ({ phone, page, addresses }) => {
  await phone.launchApp({ family: null, path: '/household' });
  await expect(page.getByText('Join a household')).toBeVisible();
  await captureState(phone, 'household-join');

  await submitJoinForm(phone, 'K7M', '');
  await expect(page.getByText('Enter a name for this phone.')).toBeVisible();
  await captureState(phone, 'household-join-errors');

  for (const { status, error, title, name } of JOIN_FAILURES) {
    await failBackend(page, addresses.backendUrl, status, error);
    await submitJoinForm(phone, 'K7M4RX', 'Alex’s phone');
    await expect(page.getByText(title)).toBeVisible();
    await captureState(phone, `household-${name}`);
  }

  await page.route(`${addresses.backendUrl}/**`, () => undefined);
  await phone.pressButton('Join household');
  await expect(page.getByText('Joining…')).toBeVisible();
  await captureState(phone, 'household-joining');
});

test('alone, members, sheets, offline and removed', async ({ phone, page, addresses }) => {
  await phone.launchApp({ path: '/household' });
  const code = await createHousehold(phone, 'Alex’s phone');
  await expect(page.getByText('Waiting for another phone')).toBeVisible();
  await captureState(phone, 'household-alone');

  await joinSecondPhone(page, code);
  await updateSecondPhone(page, { charging: false });
  await expect(page.getByText('Sam’s phone is on standby')).toBeVisible();
  await captureState(phone, 'household-members');

  await phone.pressButton(/^Sam’s phone/);
  await expect(page.getByText('Remove from household')).toBeVisible();
  await captureState(phone, 'household-removing');
  await phone.pressButton('Keep it');

  await phone.pressButton('Leave household');
  await expect(page.getByText('Leave the household?')).toBeVisible();
  await captureState(phone, 'household-leave');
  await phone.pressButton('Stay');

  await updateSecondPhone(page, { charging: true });
  await failBackend(page, addresses.backendUrl, 503, 'unavailable');
  await phone.suspendApp(12 * MINUTE_MS);
  await expect(page.getByText('Can’t reach your household')).toBeVisible();
  await captureState(phone, 'household-offline');

  await failBackend(page, addresses.backendUrl, 404, 'notMember');
  await refreshMembers(page);
  await expect(page.getByText('This phone was removed')).toBeVisible();
  await captureState(phone, 'household-removed');
});

test('small phone with a long name', async ({ phone, page }) => {
  await phone.launchApp({ path: '/household' });
  await switchToSmallPhone(phone);
  await expect(page.getByText('Just this phone')).toBeVisible();
  await captureState(phone, 'household-small-none');

  await joinSecondPhone(page, await createHousehold(phone, LONG_PERSON_NAME));
  await expect(page.getByText('2 phones')).toBeVisible();
  await captureState(phone, 'household-small-members');
});

test('large text', async ({ phone, page }) => {
  await phone.launchApp({ path: '/household' });
  await joinSecondPhone(page, await createHousehold(phone, 'Alex’s phone'));
  await switchToLargeText(phone);
  await expect(page.getByText('2 phones')).toBeVisible();
  await captureState(phone, 'household-large-text');
});

test('renaming above the keyboard of a small phone, and discarding', async ({ phone, page }) => {
  await phone.launchApp({ path: '/household' });
  await createHousehold(phone, 'Alex’s phone');
  await phone.pressButton(/^Alex’s phone/);
  await switchToSmallPhone(phone);
  await page.setViewportSize({ width: 320, height: 315 });
  await page.getByLabel('Name this phone').fill('');
  await phone.pressButton('Save');
  await expect(page.getByText('Enter a name for this phone.')).toBeInViewport({ ratio: 1 });
  await captureState(phone, 'household-rename-keyboard');

  await phone.pressButton('Close');
  // Closing a sheet dismisses the keyboard.
  await switchToSmallPhone(phone);
  await expect(page.getByText('Leave without saving?')).toBeVisible();
  await captureState(phone, 'household-discard');
});
