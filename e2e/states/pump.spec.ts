import { expect } from '@playwright/test';

import { createSeedDose } from '../../dev/testing/createSeedDose';
import {
  captureState,
  LONG_PERSON_NAME,
  switchToLargeText,
  switchToSmallPhone,
} from '../support/captureState';
import { test } from '../support/fixtures';

const FAMILY = {
  pumpReading: { insulinU: 52.5, ageMin: 122 },
  treatments: [createSeedDose(4, 87), createSeedDose(2.5, 37)],
  sensorAgeHours: 228.2,
};

test('nothing entered', async ({ phone, page }) => {
  const family = { pumpReading: null, pumpAgeHours: null, sensorAgeHours: null };
  await phone.launchApp({ path: '/pump', family });
  await expect(page.getByText('How much is in the pump?')).toBeVisible();
  await captureState(phone, 'pump-nothing-entered');

  await phone.pressButton(/Last pump or site change/);
  await phone.pressButton('Previous day');
  await expect(page.getByText(/^Yesterday/)).toBeVisible();
  await captureState(phone, 'pump-date-sheet');

  await phone.pressButton('Save date');
  await expect(page.getByText('Pump date saved')).toBeVisible();
  await captureState(phone, 'pump-change-dates');
});

test('enough, sheets and undo', async ({ phone, page }) => {
  await phone.launchApp({ path: '/pump', family: FAMILY });
  await expect(page.getByText('26 U above your 20 U minimum')).toBeVisible();
  await captureState(phone, 'pump-enough-sensor-due');

  await phone.pressButton('Update from pump');
  await page.getByRole('textbox', { name: 'Units in the pump' }).fill('41,5');
  await captureState(phone, 'pump-update-sheet');

  await page.getByRole('textbox', { name: 'Units in the pump' }).fill('415');
  await phone.pressButton('Save reading');
  await expect(page.getByText(/The reservoir holds 200 U/)).toBeVisible();
  await captureState(phone, 'pump-update-sheet-error');

  await phone.pressButton('Close');
  await captureState(phone, 'pump-update-sheet-discard');
  await phone.pressButton('Discard changes');
  await phone.pressButton('Pump changed now');
  await expect(page.getByText('Site only, same insulin')).toBeVisible();
  await captureState(phone, 'pump-change-sheet');

  await phone.pressButton('Save pump change');
  await expect(page.getByRole('button', { name: 'Undo' })).toBeVisible();
  await captureState(phone, 'pump-undo');
});

test('old pump reading', async ({ phone, page }) => {
  const family = { pumpReading: { insulinU: 50, ageMin: 14 * 60 }, pumpAgeHours: 69 };
  await phone.launchApp({ path: '/pump', family });
  await expect(page.getByText('Pump last read 14 h ago')).toBeVisible();
  await captureState(phone, 'pump-old-reading');
});

test('expired pump reading and overdue', async ({ phone, page }) => {
  const pumpReading = { insulinU: 50, ageMin: 27 * 60 };
  const family = { pumpReading, pumpAgeHours: 77, sensorAgeHours: 14 * 24 };
  await phone.launchApp({ path: '/pump', family });
  await expect(page.getByText('overdue', { exact: true })).toHaveCount(2);
  await captureState(phone, 'pump-expired-reading-overdue');
});

test('short, with many doses', async ({ phone, page }) => {
  const treatments = [6, 4.5, 3, 5, 2, 1.55].map((amount, index) =>
    createSeedDose(amount, 500 - index * 90),
  );
  const family = { pumpReading: { insulinU: 42, ageMin: 560 }, treatments };
  await phone.launchApp({ path: '/pump', family });
  await expect(page.getByText('0.05 U short of your 20 U minimum')).toBeVisible();
  await captureState(phone, 'pump-short');

  await switchToLargeText(phone);
  await captureState(phone, 'pump-large-text');
});

test('negative, then unreadable', async ({ phone, page }) => {
  const family = {
    pumpReading: { insulinU: 30, ageMin: 60 },
    treatments: [createSeedDose(45, 20)],
  };
  await phone.launchApp({ path: '/pump', family });
  await expect(page.getByText('More is logged than the pump held')).toBeVisible();
  await captureState(phone, 'pump-negative');

  await page.evaluate(() => {
    const key = Object.keys(localStorage).find((name) => name.startsWith('treatment:'));
    localStorage.setItem(key, '{"version":1,"da');
  });
  await phone.relaunchApp('/pump');
  await phone.pressButton('Close');
  await expect(page.getByText('The count is unknown')).toBeVisible();
  await captureState(phone, 'pump-unreadable-treatment');
});

test('during a night', async ({ phone, page }) => {
  await phone.launchApp({ family: FAMILY });
  await phone.startNight();
  await phone.pressButton('Checklist');
  await page.getByRole('tab', { name: 'Pump' }).click();
  await expect(page.getByText('Left now')).toBeVisible();
  await captureState(phone, 'pump-during-night');
});

test('small phone', async ({ phone, page }) => {
  const family = { ...FAMILY, personName: LONG_PERSON_NAME, settings: { unit: 'mmol' } };
  await phone.launchApp({ path: '/pump', family, phone: { uses24HourClock: false } });
  await switchToSmallPhone(phone);
  await phone.relaunchApp('/pump');
  await expect(page.getByText('Left now')).toBeVisible();
  await captureState(phone, 'pump-small');

  await page.getByText('Last pump or site change').scrollIntoViewIfNeeded();
  await captureState(phone, 'pump-small-dates');

  await phone.pressButton('Pump changed now');
  await expect(page.getByText('Site only, same insulin')).toBeVisible();
  await captureState(phone, 'pump-small-change-sheet');
});
