import { randomUUID } from 'node:crypto';

import { expect, type Page } from '@playwright/test';

import { GRANTED_PERMISSION } from '../../dev/fakes/fakePhone';
import type { Preview } from '../../dev/preview/startPreview';
import { createSeedDose } from '../../dev/testing/createSeedDose';
import {
  captureState,
  LONG_PERSON_NAME,
  switchToLargeText,
  switchToSmallPhone,
} from '../support/captureState';
import { test } from '../support/fixtures';

declare const emberwatchPreview: Preview;

const SHORT_FAMILY = {
  pumpReading: { insulinU: 22, ageMin: 122 },
  treatments: [createSeedDose(4)],
};

/** Creates a household on the preview phone, and joins a second phone to it over HTTP. */
async function addSecondPhone(page: Page, backendUrl: string, device: object) {
  const code = await page.evaluate(async () => {
    const { householdSync, stores } = emberwatchPreview.runtime;
    await householdSync.createHousehold('My phone');
    return stores.household.getState().membership?.code;
  });
  await page.request.post(`${backendUrl}/households/join`, {
    headers: { Authorization: `Bearer ${randomUUID()}` },
    data: { code, device: { label: 'Sam’s phone', battery: 0.41, ...device } },
    failOnStatusCode: true,
  });
  await page.evaluate(() => emberwatchPreview.runtime.householdSync.refreshMembers());
}

async function scrollToText(page: Page, text: string) {
  await page
    .getByText(text, { exact: true })
    .first()
    .evaluate((element) => element.scrollIntoView({ block: 'start' }));
}

test('all pass, then a running night', async ({ phone, page }) => {
  await phone.launchApp({ family: { treatments: [createSeedDose(4)] } });
  await expect(page.getByText('All clear')).toBeVisible();
  await captureState(phone, 'checklist-all-pass');
  await scrollToText(page, 'Pump and sensor');
  await captureState(phone, 'checklist-all-pass-end');

  await phone.pressButton('Start night');
  await phone.pressButton('Checklist');
  await phone.setState({ volume: 0.3 });
  await expect(page.getByText('1 to fix', { exact: true })).toBeVisible();
  await scrollToText(page, 'Bedtime check');
  await captureState(phone, 'checklist-night-running');
});

test('first run and permission denied', async ({ phone, page }) => {
  await phone.launchApp({
    family: { pumpReading: null, pumpAgeHours: null, sensorAgeHours: null },
    phone: { notificationPermission: { ...GRANTED_PERMISSION, status: 'undetermined' } },
  });
  await expect(page.getByText('No pump reading yet')).toBeVisible();
  await captureState(phone, 'checklist-first-run');

  await phone.pressButton('Continue anyway: Insulin for tonight');
  await phone.setState({ notificationPermission: { ...GRANTED_PERMISSION, status: 'denied' } });
  await page.evaluate(() =>
    emberwatchPreview.runtime.stores.deviceStatus.getState().refreshStatus(),
  );
  await phone.pressButton('Show what to fix: Notifications');
  await expect(page.getByText('Turned off or silenced for Emberwatch')).toBeInViewport();
  await captureState(phone, 'checklist-permission-denied');
});

test('failures and confirmations', async ({ phone, page, addresses }) => {
  await phone.launchApp({ family: SHORT_FAMILY });
  await addSecondPhone(page, addresses.backendUrl, { charging: false });
  await expect(page.getByText('2 to fix', { exact: true })).toBeVisible();
  await captureState(phone, 'checklist-failures');

  await phone.pressButton('Continue anyway: Insulin for tonight');
  await phone.pressButton('Continue anyway: All phones charging');
  await expect(page.getByRole('button', { name: 'Start night', exact: true })).toBeEnabled();
  await captureState(phone, 'checklist-confirmed');
});

test('warnings and a negative count', async ({ phone, page }) => {
  await phone.launchApp({
    family: {
      pumpReading: { insulinU: 50, ageMin: 14 * 60 },
      sensorAgeHours: 228,
      pumpAgeHours: 69,
    },
  });
  await expect(page.getByText('3 to note')).toBeVisible();
  await captureState(phone, 'checklist-old-pump-reading');
  await phone.pressButton(/^Show note 1 of 3/);
  await expect(page.getByText('Have a new sensor ready.')).toBeInViewport();
  await captureState(phone, 'checklist-warnings');
  await switchToLargeText(phone);
  await scrollToText(page, 'Bedtime check');
  await captureState(phone, 'checklist-large-text');

  await phone.launchApp({ family: { treatments: [createSeedDose(65)] } });
  await expect(page.getByText('Check doses')).toBeVisible();
  await captureState(phone, 'checklist-negative-count');
});

test('test sound', async ({ phone, page }) => {
  await phone.launchApp({ phone: { ringerMode: 'hidden', isExemptFromOptimization: null } });
  await phone.pressButton('Test sound: Not on silent');
  await expect(page.getByText('I heard it')).toBeVisible();
  await captureState(phone, 'checklist-i-heard-it');
  await phone.pressButton('No, or not from this phone');
  await expect(page.getByText('Bring the sound back to this phone')).toBeVisible();
  await captureState(phone, 'checklist-test-sound-not-heard');

  // The real playback ends before both themes are captured.
  await page.evaluate(() => {
    emberwatchPreview.runtime.monitor.playTestSound = () => new Promise(() => undefined);
  });
  await phone.pressButton('Play again');
  await expect(page.getByText('Playing the alarm tone')).toBeVisible();
  await captureState(phone, 'checklist-test-sound-playing');
});

test('checking and backend unreachable', async ({ phone, page, addresses }) => {
  await phone.launchApp();
  await addSecondPhone(page, addresses.backendUrl, { charging: true });
  await page.route(`${addresses.backendUrl}/**`, (route) => route.abort());
  await phone.relaunchApp();
  await expect(page.getByRole('group', { name: /Can’t reach your household/ })).toBeVisible();
  await captureState(phone, 'checklist-backend-unreachable');

  await page.route(`${addresses.backendUrl}/**`, () => undefined);
  await phone.relaunchApp();
  await expect(page.getByText('Checking…').first()).toBeVisible();
  await captureState(phone, 'checklist-checking');
});

test('second carer', async ({ phone, page, addresses }) => {
  await phone.launchApp({ family: null });
  await page.evaluate(() =>
    emberwatchPreview.runtime.stores.settings.getState().saveProfile({ role: 'second' }),
  );
  await phone.relaunchApp();
  await expect(page.getByText('This phone isn’t in a household')).toBeVisible();
  await captureState(phone, 'checklist-second-carer-no-household');
  await addSecondPhone(page, addresses.backendUrl, { charging: true });
  await expect(page.getByText('Start standby', { exact: true })).toBeVisible();
  await captureState(phone, 'checklist-second-carer');
});

test('small phone', async ({ phone, page, addresses }) => {
  await phone.launchApp({
    family: {
      personName: LONG_PERSON_NAME,
      settings: { unit: 'mmol' },
      pumpReading: { insulinU: 24, ageMin: 122 },
      treatments: [createSeedDose(4.05)],
    },
  });
  await addSecondPhone(page, addresses.backendUrl, { label: LONG_PERSON_NAME, charging: false });
  await switchToSmallPhone(phone);
  await expect(page.getByText('0.05 U short')).toBeVisible();
  await captureState(phone, 'checklist-small');
  await phone.pressButton('Continue anyway: Insulin for tonight');
  await phone.pressButton('Show what to fix: All phones charging');
  await expect(page.getByText(/^Plug in Maximiliana/)).toBeInViewport();
  await captureState(phone, 'checklist-small-failing-row');
  await phone.pressButton('Continue anyway: All phones charging');
  await expect(page.getByRole('button', { name: /^Show note/ })).toBeVisible();
  await captureState(phone, 'checklist-small-warning');
});
