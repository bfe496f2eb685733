import { expect } from '@playwright/test';

import {
  captureState,
  LONG_PERSON_NAME,
  switchToLargeText,
  switchToSmallPhone,
} from '../support/captureState';
import { test } from '../support/fixtures';

const EDITOR_TITLES = [
  'Urgent low',
  'Low',
  'High',
  'Look ahead',
  'Stale data',
  'Ramp length',
  'Quiet hours',
  'Wake second carer',
  'Default snooze',
  'Longest snooze',
  'Insulin for the night',
  'Volume',
];

test('list and About', async ({ phone, page }) => {
  await phone.launchApp({ path: '/settings' });
  await expect(page.getByText('70 mg/dL')).toBeVisible();
  await captureState(phone, 'settings-top');
  await page.getByText('Longest snooze').scrollIntoViewIfNeeded();
  await captureState(phone, 'settings-middle');
  await page.getByText('About Emberwatch').scrollIntoViewIfNeeded();
  await captureState(phone, 'settings-bottom');

  await phone.pressButton(/^About Emberwatch/);
  await expect(page.getByText('Not a medical device')).toBeVisible();
  await captureState(phone, 'settings-about');
});

test('each editor', async ({ phone, page }) => {
  await phone.launchApp({ path: '/settings' });
  for (const title of EDITOR_TITLES) {
    await phone.pressButton(new RegExp(`^${title}`));
    await expect(page.getByRole('dialog', { name: title })).toBeVisible();
    await captureState(phone, `settings-editor-${title.toLowerCase().replaceAll(' ', '-')}`);
    await phone.pressButton('Close');
  }
});

test('mmol/L and an invalid threshold', async ({ phone, page }) => {
  const family = { personName: LONG_PERSON_NAME, settings: { unit: 'mmol' as const } };
  await phone.launchApp({ path: '/settings', family });
  await expect(page.getByText('13.9 mmol/L')).toBeVisible();
  await captureState(phone, 'settings-mmol');

  await switchToSmallPhone(phone);
  await captureState(phone, 'settings-small');
  await phone.pressButton(/^Urgent low/);
  await page.getByRole('textbox').fill('4,2');
  await phone.pressButton('Save');
  await expect(page.getByText('It must stay below Low (3.9).')).toBeVisible();
  await captureState(phone, 'settings-invalid-threshold-small');
  await phone.pressButton('Close');
  await expect(page.getByText('Leave without saving?')).toBeVisible();
  await captureState(phone, 'settings-editor-discard-small');
});

test('an invalid threshold above the keyboard', async ({ phone, page }) => {
  await phone.launchApp({ path: '/settings' });
  await switchToSmallPhone(phone);
  await phone.pressButton(/^Urgent low/);
  await page.setViewportSize({ width: 320, height: 315 });
  await page.getByRole('textbox').fill('90');
  await phone.pressButton('Save');
  await expect(page.getByText(/It must stay below Low/)).toBeInViewport();
  await captureState(phone, 'settings-editor-keyboard');
});

test('large text', async ({ phone, page }) => {
  await phone.launchApp({ path: '/settings' });
  await switchToLargeText(phone);
  await captureState(phone, 'settings-large-text');
  await phone.pressButton(/^Urgent low/);
  await expect(page.getByRole('button', { name: 'Save' })).toBeInViewport();
  await captureState(phone, 'settings-editor-large-text');
});

test('during a night', async ({ phone, page }) => {
  await phone.launchApp();
  await phone.startNight();
  await phone.pressButton('Checklist');
  await page.getByRole('tab', { name: 'Settings' }).click();
  await expect(page.getByText('70 mg/dL')).toBeVisible();
  await captureState(phone, 'settings-during-night');
});
