import { expect, type Page } from '@playwright/test';

import { createSeedDose } from '../../dev/testing/createSeedDose';
import { MINUTE_MS } from '../../src/domain/time/durations';
import {
  captureState,
  LONG_PERSON_NAME,
  switchToLargeText,
  switchToSmallPhone,
} from '../support/captureState';
import { test } from '../support/fixtures';

const DOSE = createSeedDose(4, 37);

function selectChoice(page: Page, name: string): Promise<void> {
  return page.getByRole('radio', { name, exact: true }).click();
}

async function enterAmount(page: Page, text: string): Promise<void> {
  const input = page.getByRole('textbox', { name: 'Amount' });
  await input.fill(text);
  await input.blur();
}

test('each type', async ({ phone, page }) => {
  await phone.launchApp({ path: '/treatment' });
  await expect(page.getByText('grams of carbs')).toBeVisible();
  await captureState(phone, 'treatment-empty');

  await selectChoice(page, '15 g');
  await captureState(phone, 'treatment-fast-carbs');

  await selectChoice(page, 'Meal carbs');
  await selectChoice(page, '45 g');
  await captureState(phone, 'treatment-meal-carbs');

  await selectChoice(page, 'Correction insulin');
  await enterAmount(page, '1.5');
  await expect(page.getByText('48.5 U')).toBeVisible();
  await captureState(phone, 'treatment-correction');

  await selectChoice(page, 'Other');
  await page.getByRole('textbox', { name: 'Note' }).fill('Dinner bolus');
  await expect(page.getByRole('radio', { name: 'Insulin (U)' })).toBeChecked();
  await captureState(phone, 'treatment-other');

  await switchToLargeText(phone);
  await captureState(phone, 'treatment-large-text');
});

test('errors and questions', async ({ phone, page }) => {
  await phone.launchApp({ path: '/treatment' });
  await enterAmount(page, '4.5.1');
  await page.getByRole('textbox', { name: 'Note' }).fill('Apple juice. '.repeat(20));
  await phone.pressButton('Save');
  await expect(page.getByText('Enter a number, such as 4 or 4.5.')).toBeVisible();
  await captureState(phone, 'treatment-errors');

  await page.getByRole('textbox', { name: 'Note' }).fill('');
  await selectChoice(page, 'Correction insulin');
  await enterAmount(page, '45');
  await phone.pressButton('Save');
  await expect(page.getByText(/That’s a large dose/)).toBeVisible();
  await captureState(phone, 'treatment-large-dose');

  await phone.pressButton('Go back');
  await enterAmount(page, '55');
  await phone.pressButton('Save');
  await expect(page.getByText(/more than the pump had left/)).toBeVisible();
  await captureState(phone, 'treatment-above-count');

  await phone.pressButton('Go back');
  await enterAmount(page, '4.5');
  await phone.setState({ isDiskFull: true });
  await phone.pressButton('Save');
  await expect(page.getByText(/Couldn’t save/)).toBeVisible();
  await captureState(phone, 'treatment-save-failed');

  await phone.pressButton('Close');
  await expect(page.getByText('Leave without saving?')).toBeVisible();
  await captureState(phone, 'treatment-discard');
});

test('edit, back-dated dose and unknown id', async ({ phone, page }) => {
  await phone.launchApp({ family: { treatments: [DOSE] }, path: '/history' });
  await phone.pressButton(/^Correction insulin 4 U/);
  await enterAmount(page, '2.5');
  await expect(page.getByText('47.5 U')).toBeVisible();
  await captureState(phone, 'treatment-edit');

  await phone.pressButton(/^Given at/);
  await phone.pressButton('Previous hour');
  await phone.pressButton('Previous hour');
  await expect(page.getByText(/Given before the pump reading/)).toBeVisible();
  await captureState(phone, 'treatment-back-dated');

  await phone.relaunchApp('/treatment?id=unknown');
  await expect(page.getByText('That treatment isn’t here')).toBeVisible();
  await captureState(phone, 'treatment-not-found');
});

test('during a snoozed alert', async ({ phone, page }) => {
  await phone.launchApp({ family: { treatments: [DOSE] } });
  await phone.startNight();
  await phone.setScenario('falling');
  await phone.advanceClock(MINUTE_MS);
  await phone.pressButton(/^Snooze \d+ min/);
  await phone.pressButton('Log treatment');
  await selectChoice(page, '15 g');
  await expect(page.getByText(/snoozed · /).last()).toBeVisible();
  await captureState(phone, 'treatment-snoozed');

  await selectChoice(page, 'Correction insulin');
  await enterAmount(page, '1.5');
  await captureState(phone, 'treatment-snoozed-correction');
});

test('small phone', async ({ phone, page }) => {
  await phone.launchApp({
    family: {
      personName: LONG_PERSON_NAME,
      settings: { unit: 'mmol' },
      pumpReading: null,
      treatments: [DOSE],
    },
    path: '/treatment',
  });
  await switchToSmallPhone(phone);
  await selectChoice(page, '15 g');
  await captureState(phone, 'treatment-small');

  await selectChoice(page, 'Earlier…');
  await page.getByText(/Treatments stay on this phone/).scrollIntoViewIfNeeded();
  await captureState(phone, 'treatment-small-picker');

  await phone.relaunchApp('/history');
  await phone.pressButton(/^Correction insulin 4 U/);
  await expect(page.getByText('No pump reading yet', { exact: true })).toBeVisible();
  await captureState(phone, 'treatment-small-edit');
});
