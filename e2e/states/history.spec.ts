import { expect } from '@playwright/test';

import type { FamilyOptions } from '../../dev/demo/seedFamily';
import { MINUTE_MS } from '../../src/domain/time/durations';
import {
  captureState,
  LONG_PERSON_NAME,
  switchToLargeText,
  switchToSmallPhone,
} from '../support/captureState';
import { test } from '../support/fixtures';

const TREATMENTS: FamilyOptions['treatments'] = [
  { type: 'correctionInsulin', amount: 2.5, unit: 'U', ageMin: 37 },
  { type: 'correctionInsulin', amount: 4, unit: 'U', ageMin: 87, note: 'After pizza' },
];
const FAMILY = { treatments: TREATMENTS, pastNightCount: 5 };
/** Beyond the two weeks that are loaded at launch. */
const SECOND_PAGE_OFFSET_PX = 8000;

test('empty', async ({ phone, page }) => {
  await phone.launchApp({ path: '/history' });
  await expect(page.getByText('Nothing here yet')).toBeVisible();
  await captureState(phone, 'history-empty');
});

test('several nights, a quiet night, delete and undo', async ({ phone, page }) => {
  await phone.launchApp({ family: FAMILY, path: '/history' });
  await expect(page.getByText('Tonight', { exact: true })).toBeVisible();
  await captureState(phone, 'history-several-nights');

  await phone.pressButton(/^Correction insulin 4 U/);
  await phone.pressButton('Delete');
  await expect(page.getByText('Deleted 4 U. Insulin left: 47.5 U')).toBeVisible();
  await captureState(phone, 'history-undo');

  await phone.relaunchApp('/history');
  await page.getByText('A quiet night').evaluate((row) => row.scrollIntoView({ block: 'center' }));
  await captureState(phone, 'history-quiet-night');

  await switchToLargeText(phone);
  await page.getByText('Tonight', { exact: true }).scrollIntoViewIfNeeded();
  await captureState(phone, 'history-large-text');
});

test('a dose before the pump reading, and a monitoring gap', async ({ phone, page }) => {
  await phone.launchApp({
    family: { treatments: TREATMENTS, pumpReading: { insulinU: 50, ageMin: 60 } },
    path: '/history',
  });
  await expect(page.getByText('Not counted: before the pump reading')).toBeVisible();
  await captureState(phone, 'history-before-pump-reading');

  await phone.startNight();
  await phone.suspendApp(12 * MINUTE_MS);
  await phone.pressButton('Checklist');
  await page
    .getByRole('tab', { name: /^History/ })
    .last()
    .click();
  await expect(page.getByText(/^Not watching \d/).last()).toBeVisible();
  await captureState(phone, 'history-gap');
});

test('a year of data', async ({ phone, page }) => {
  await phone.launchApp({ family: { pastNightCount: 365 }, path: '/history' });
  const list = page.getByTestId('history-list');
  await list.hover();
  await expect(async () => {
    await page.mouse.wheel(0, 700);
    const offsetPx = await list.evaluate((element) => element.scrollTop);
    expect(offsetPx).toBeGreaterThan(SECOND_PAGE_OFFSET_PX);
  }).toPass({ intervals: [200], timeout: 60_000 });

  expect(await list.getByRole('button').count()).toBeLessThan(100);
  await captureState(phone, 'history-year');
});

test('small phone', async ({ phone, page }) => {
  await phone.launchApp({
    family: { ...FAMILY, personName: LONG_PERSON_NAME, settings: { unit: 'mmol' } },
    phone: { uses24HourClock: false },
    path: '/history',
  });
  await switchToSmallPhone(phone);
  await expect(page.getByText('Tonight', { exact: true })).toBeVisible();
  await captureState(phone, 'history-small');

  await page.getByText('A quiet night').scrollIntoViewIfNeeded();
  await captureState(phone, 'history-small-scrolled');
});
