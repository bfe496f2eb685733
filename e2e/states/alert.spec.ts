import { expect } from '@playwright/test';

import type { Preview } from '../../dev/preview/startPreview';
import { MINUTE_MS, SECOND_MS } from '../../src/domain/time/durations';
import {
  captureState,
  LONG_PERSON_NAME,
  switchToLargeText,
  switchToSmallPhone,
} from '../support/captureState';
import { test } from '../support/fixtures';
import { createHousehold, joinSecondPhone, updateSecondPhone } from '../support/householdSteps';
import type { PreviewPhone } from '../support/PreviewPhone';
import { serveReadings } from '../support/serveReadings';

declare const emberwatchPreview: Preview;

async function captureWithText(phone: PreviewPhone, text: string | RegExp, name: string) {
  const alert = phone.page.getByRole('alertdialog');
  await expect(alert.getByText(text, { exact: true })).toBeVisible();
  for (const button of await alert.getByRole('button').all()) {
    await expect(button).toBeInViewport({ ratio: 1 });
  }
  await captureState(phone, `alert-${name}`);
}

async function launchWithSecondPhone(phone: PreviewPhone) {
  await phone.launchApp({ path: '/household' });
  await joinSecondPhone(phone.page, await createHousehold(phone, 'Alex’s phone'));
}

// Reduced motion holds the flash in its lit phase, so the red phase is captured after the flash.
test('predicted low: ramping, sounding, the snooze lengths and large text', async ({ phone }) => {
  await launchWithSecondPhone(phone);
  await serveReadings(phone, [110, 100, 90, 82], { trend: 'FortyFiveDown' });
  await phone.startNight();
  await phone.advanceClock(35 * SECOND_MS);
  await captureWithText(phone, /^Sound starts in [12]\d s/, 'ramping');

  await phone.advanceClock(45 * SECOND_MS);
  await captureWithText(phone, /^Full volume in/, 'predicted-low');

  await phone.pressButton('Snooze for…');
  await captureWithText(phone, '60 min', 'snooze-for');

  await phone.pressButton('Back');
  await switchToLargeText(phone);
  await captureWithText(phone, 'Predicted low', 'large-text');
});

test('low, urgent low, high and stale data', async ({ phone }) => {
  await phone.launchApp();
  await serveReadings(phone, [72, 69, 66, 64]);
  await phone.startNight();
  await phone.advanceClock(80 * SECOND_MS);
  await captureWithText(phone, 'Low', 'low');

  await serveReadings(phone, [80, 66, 52, 39], { trend: 'DoubleDown' });
  await captureWithText(phone, 'Urgent low', 'urgent-low');

  await serveReadings(phone, [262, 266, 270, 273, 277, 280, 284, 288], { trend: 'FortyFiveUp' });
  await phone.advanceClock(80 * SECOND_MS);
  await captureWithText(phone, 'High', 'high');

  await serveReadings(phone, [118], { ageMin: 21 });
  await expect(phone.page.getByText('Stale data')).toBeVisible();
  await phone.advanceClock(80 * SECOND_MS);
  await captureWithText(phone, 'Stale data', 'stale');
});

test('escalation: sending, failed, sent and may not ring', async ({ phone, page }) => {
  await launchWithSecondPhone(phone);
  await phone.setScenario('low');
  await phone.startNight();
  await phone.advanceClock(3 * MINUTE_MS);
  await captureWithText(phone, /^Your household is alerted in/, 'full-volume');

  await page.route('**/escalate', () => undefined);
  await phone.advanceClock(2 * MINUTE_MS);
  await captureWithText(phone, 'Alerting your household…', 'escalation-sending');
  await captureWithText(phone, 'Couldn’t alert your household', 'escalation-failed');

  await page.unroute('**/escalate');
  await phone.advanceClock(20 * SECOND_MS);
  await captureWithText(phone, 'Sent to Sam’s phone', 'escalation-sent');

  await updateSecondPhone(page, { monitoringState: 'off' });
  await captureWithText(phone, 'Sent, but it may not ring', 'escalation-may-not-ring');
});

test('nobody to alert, failing sound and a small phone', async ({ phone, page }) => {
  await phone.launchApp({
    family: { personName: LONG_PERSON_NAME, settings: { unit: 'mmol', maxSnoozeMin: 120 } },
  });
  await serveReadings(phone, [110, 100, 90, 82], { trend: 'DoubleDown' });
  await phone.startNight();
  await phone.advanceClock(5 * MINUTE_MS + 10 * SECOND_MS);
  await captureWithText(phone, 'No other phone to alert', 'escalation-nobody');

  await switchToSmallPhone(phone);
  await captureWithText(phone, 'Predicted low', 'small');
  await phone.pressButton('Snooze for…');
  await captureWithText(phone, '120 min', 'small-snooze-for');
  await phone.pressButton('Back');

  await page.setViewportSize({ width: 390, height: 844 });
  await page.evaluate(() => {
    emberwatchPreview.runtime.services.audio.playTone = () => Promise.reject(new Error('busy'));
  });
  await captureWithText(phone, 'The alarm may not be audible', 'sound-failing');
});

test('a double tap on Snooze does not press the button beneath it', async ({ phone, page }) => {
  await phone.launchApp();
  await phone.startNight();
  const coveredButton = await page.getByRole('button', { name: 'Log treatment' }).boundingBox();
  await phone.setScenario('low');
  await page.getByRole('button', { name: 'Snooze 15 min' }).click({ trial: true });

  await page.mouse.dblclick(coveredButton.x + 100, coveredButton.y + 10, { delay: 100 });

  await expect(page.getByTestId('tap-guard')).toBeHidden();
  await expect(page.getByText('Low snoozed · 15 min remaining')).toBeVisible();
  await expect(page).toHaveURL('/night');
});

test('preview', async ({ phone, page }) => {
  await phone.launchApp();
  await page.evaluate(() => emberwatchPreview.runtime.monitor.startPreview());
  await captureWithText(phone, 'Not a real alert', 'preview');
});

test('a push and a silent phone', async ({ phone, page }) => {
  await launchWithSecondPhone(phone);
  await updateSecondPhone(page, { monitoringState: 'monitoring' });
  await page.evaluate(async () => {
    emberwatchPreview.runtime.monitor.startStandby();
    await emberwatchPreview.secondPhone?.sendEscalation();
  });
  await phone.advanceClock(20 * SECOND_MS);
  await expect(page.getByRole('alertdialog')).toBeVisible();
  await phone.advanceClock(70 * SECOND_MS);
  await captureWithText(phone, 'An alert needs you', 'push');
  await phone.pressButton('I’m up');

  const { clockOffsetMs } = await phone.getState();
  await updateSecondPhone(page, { silentSince: Date.now() + clockOffsetMs - 21 * MINUTE_MS });
  await phone.advanceClock(70 * SECOND_MS);
  await captureWithText(phone, 'A phone has gone quiet', 'silent-phone');

  await switchToSmallPhone(phone);
  await captureWithText(phone, 'A phone has gone quiet', 'small-silent-phone');
});
