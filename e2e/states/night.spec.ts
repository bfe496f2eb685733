import { expect } from '@playwright/test';

import type { FamilyOptions } from '../../dev/demo/seedFamily';
import type { Preview } from '../../dev/preview/startPreview';
import { MINUTE_MS } from '../../src/domain/time/durations';
import {
  captureState,
  LONG_PERSON_NAME,
  switchToLargeText,
  switchToSmallPhone,
} from '../support/captureState';
import { test } from '../support/fixtures';
import type { PreviewPhone } from '../support/PreviewPhone';
import { serveReadings } from '../support/serveReadings';

declare const emberwatchPreview: Preview;

const FAMILY: Partial<FamilyOptions> = {
  pumpReading: { insulinU: 48.5, ageMin: 360 },
  treatments: [
    { type: 'fastCarbs', amount: 15, unit: 'g', note: 'Apple juice', ageMin: 42 },
    { type: 'correctionInsulin', amount: 2.5, unit: 'U', ageMin: 309 },
  ],
};
// prettier-ignore
const RECOVERY_MGDL = [
  142, 139, 137, 133, 129, 126, 120, 114, 109, 102, 95, 88,
  81, 75, 70, 66, 63, 62, 63, 66, 72, 76, 80, 84,
];

function startCheckedNight({ page }: PreviewPhone) {
  return page.evaluate(() =>
    emberwatchPreview.runtime.monitor.startNight([{ key: 'volume', status: 'pass', detail: '' }]),
  );
}

async function captureWithText(phone: PreviewPhone, text: string | RegExp, name: string) {
  await expect(phone.page.getByText(text).last()).toBeVisible();
  await captureState(phone, `night-${name}`);
}

test('normal, end confirmation, no forecast and old reading', async ({ phone }) => {
  await phone.launchApp({ family: FAMILY });
  await serveReadings(phone, RECOVERY_MGDL, { trend: 'FortyFiveUp', ageMin: 2 });
  await startCheckedNight(phone);
  await captureWithText(phone, '100 in 20 min', 'normal');

  await phone.pressButton('End night');
  await captureWithText(phone, 'End the night?', 'end-confirmation');
  await phone.pressButton('Keep watching');

  await phone.advanceClock(12 * MINUTE_MS);
  await captureWithText(phone, /^Old reading/, 'old-reading');

  await serveReadings(phone, [112, 114]);
  await captureWithText(phone, /^No forecast/, 'no-forecast');
});

test('waiting, checklist not run and future readings', async ({ phone }) => {
  await phone.launchApp();
  await serveReadings(phone, []);
  await startCheckedNight(phone);
  await captureWithText(phone, 'Waiting for the first reading', 'waiting');

  await serveReadings(phone, RECOVERY_MGDL.slice(0, 8));
  await phone.startNight();
  await captureWithText(phone, 'Checklist not run', 'checklist-not-run');

  await startCheckedNight(phone);
  await serveReadings(phone, Array(12).fill(120), { ageMin: -30 });
  await captureWithText(phone, 'Some readings are dated in the future', 'future-readings');
});

test('offline, token refused, gap and unplugged', async ({ phone }) => {
  await phone.launchApp({ family: FAMILY });
  await startCheckedNight(phone);
  await phone.setScenario('steady');
  await phone.setScenario('outage');
  await captureWithText(phone, /glucose source/, 'offline');

  await phone.setScenario('tokenRefused');
  await captureWithText(phone, 'Token refused', 'token-refused');

  await phone.setScenario('steady');
  await phone.suspendApp(25 * MINUTE_MS);
  await captureWithText(phone, 'Alarms were off for 25 min', 'gap');

  await phone.pressButton(/^Dismiss/);
  await phone.setState({ battery: { level: 0.41, charging: false }, isDiskFull: true });
  await phone.advanceClock(MINUTE_MS);
  await expect(phone.page.getByText('Tonight couldn’t be saved')).toBeVisible();
  await captureWithText(phone, 'This phone is unplugged', 'unplugged-and-not-saved');
});

test('snoozed, smart snooze and large text', async ({ phone }) => {
  await phone.launchApp({
    family: { treatments: [{ type: 'fastCarbs', amount: 15, unit: 'g', ageMin: 14 }] },
  });
  await serveReadings(phone, RECOVERY_MGDL.slice(0, 17), { trend: 'FortyFiveDown' });
  await startCheckedNight(phone);
  await phone.pressButton('Snooze 15 min');
  await captureWithText(phone, 'Low snoozed · 15 min remaining', 'snoozed');

  await phone.page.evaluate(() => emberwatchPreview.runtime.monitor.endNight());
  await serveReadings(phone, [104, 98, 90, 81, 72, 64, 57, 52, 56, 62, 68], {
    trend: 'FortyFiveUp',
  });
  await startCheckedNight(phone);
  await captureWithText(phone, /^Smart snooze/, 'smart-snooze');

  await switchToLargeText(phone);
  await captureWithText(phone, /^Smart snooze/, 'large-text');
});

test('mmol/L, a long name and a small phone', async ({ phone }) => {
  await phone.launchApp({
    family: { ...FAMILY, personName: LONG_PERSON_NAME, settings: { unit: 'mmol' } },
    phone: { uses24HourClock: false },
  });
  await serveReadings(
    phone,
    RECOVERY_MGDL.map((mgdl) => mgdl + 120),
    { trend: 'DoubleUp' },
  );
  await startCheckedNight(phone);
  await captureWithText(phone, /^mmol\/L/, 'mmol');

  await switchToSmallPhone(phone);
  await captureWithText(phone, /^mmol\/L/, 'small');

  await phone.setState({ battery: { level: 0.41, charging: false } });
  await captureWithText(phone, 'This phone is unplugged', 'small-unplugged');
});
