import { expect } from '@playwright/test';

import { DEMO_SOURCE_TOKEN } from '../../dev/source/demoCredentials';
import {
  captureState,
  LONG_PERSON_NAME,
  switchToLargeText,
  switchToSmallPhone,
} from '../support/captureState';
import { test } from '../support/fixtures';
import type { PreviewPhone } from '../support/PreviewPhone';

async function captureWithText(phone: PreviewPhone, text: string, name: string) {
  await expect(phone.page.getByText(text).last()).toBeInViewport();
  await captureState(phone, name);
}

async function fillSource({ page, sourceUrl }: PreviewPhone) {
  await page.getByLabel('Source address').fill(sourceUrl);
  await page.getByLabel('Read token').fill(DEMO_SOURCE_TOKEN);
}

async function openSourceStep(phone: PreviewPhone) {
  await phone.launchApp({ family: null, path: '/setup' });
  await phone.page.getByLabel('Their name').fill('Maya');
  await phone.pressButton('Continue');
}

test('welcome to night', async ({ phone, page }) => {
  await phone.launchApp({ family: null });
  await captureWithText(phone, 'Sleep well.', 'welcome');

  await phone.pressButton('Get started');
  await captureWithText(phone, 'Step 1 of 2', 'setup-details');

  await page.getByLabel('Pump or site change every').fill('30');
  await phone.pressButton('Continue');
  await captureWithText(phone, 'Enter whole days', 'setup-details-errors');

  await page.getByLabel('Their name').fill('Maya');
  await page.getByLabel('Pump or site change every').fill('3');
  await phone.pressButton('Continue');
  await captureWithText(phone, 'Not tested yet', 'setup-source-empty');

  await fillSource(phone);
  await phone.pressButton('Test connection');
  await captureWithText(phone, 'Connected', 'setup-source-connected');

  await phone.pressButton('Start watching');
  await expect(page).toHaveURL('/night');
});

test('source field errors and connection failures', async ({ phone, page }) => {
  await openSourceStep(phone);
  await page.getByLabel('Read token').fill('token–with–dashes');
  await phone.pressButton('Test connection');
  await captureWithText(phone, 'Enter the address', 'setup-source-errors');

  await fillSource(phone);
  await page.getByLabel('Source address').fill('http://maya.example.org');
  await captureWithText(phone, 'must start with https://', 'setup-source-not-https');

  await fillSource(phone);
  await page.route(phone.sourceUrl, (route) => route.abort());
  await phone.pressButton('Test connection');
  await captureWithText(phone, 'Couldn’t reach the source', 'setup-source-unreachable');

  await page.route(phone.sourceUrl, () => undefined);
  await phone.pressButton('Test again');
  await captureWithText(phone, 'Testing…', 'setup-source-testing');
  await captureWithText(phone, 'The source took too long', 'setup-source-timeout');
});

test('source answers', async ({ phone }) => {
  await openSourceStep(phone);
  await fillSource(phone);
  const states = [
    ['tokenRefused', 'Token refused', 'token-refused'],
    ['wrongFormat', 'These aren’t glucose readings', 'wrong-format'],
    ['empty', 'no readings yet', 'no-readings'],
    ['old', 'the reading is old', 'old-reading'],
  ] as const;

  for (const [scenario, text, name] of states) {
    await phone.setScenario(scenario);
    await phone.pressButton(/^Test/);
    await captureWithText(phone, text, `setup-source-${name}`);
  }
});

test('small phone', async ({ phone, page }) => {
  await phone.launchApp({ family: null });
  await switchToSmallPhone(phone);
  await captureWithText(phone, 'Sleep well.', 'welcome-small');

  await phone.pressButton('Get started');
  await page.getByLabel('Their name').fill(LONG_PERSON_NAME);
  await captureWithText(phone, 'Step 1 of 2', 'setup-details-small');

  await phone.pressButton('Continue');
  await fillSource(phone);
  await page.getByRole('radio', { name: 'mmol/L' }).click();
  await phone.pressButton('Test connection');
  await captureWithText(phone, 'Connected', 'setup-source-connected-small');
});

test('large text', async ({ phone }) => {
  await phone.launchApp({ family: null });
  await switchToLargeText(phone);
  await captureWithText(phone, 'Sleep well.', 'welcome-large-text');
  await phone.pressButton('Get started');
  await captureWithText(phone, 'Step 1 of 2', 'setup-details-large-text');
});

test('person settings', async ({ phone, page }) => {
  await phone.launchApp({ path: '/person' });
  await captureWithText(phone, 'Person and pump', 'settings-person');

  await page.getByLabel('Their name').fill('Leo');
  await phone.pressButton('Back');
  await captureWithText(phone, 'Leave without saving?', 'settings-person-discard');
});

test('source settings', async ({ phone, page }) => {
  await phone.launchApp({ path: '/source' });
  await captureWithText(phone, 'Not tested yet', 'settings-source');

  await phone.startNight();
  await phone.pressButton('Checklist');
  await page.getByRole('tab', { name: 'Settings' }).click();
  await phone.pressButton(/^Glucose source/);
  await phone.pressButton('Test connection');
  await captureWithText(phone, 'Connected', 'settings-source-during-night');
});
