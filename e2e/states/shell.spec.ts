import { expect } from '@playwright/test';

import type { Preview } from '../../dev/preview/startPreview';
import { captureState } from '../support/captureState';
import { test } from '../support/fixtures';

declare const emberwatchPreview: Preview;

test('splash', async ({ phone, page }) => {
  await phone.launchApp();
  // The preview publishes itself before the first render. Its data then never finishes loading.
  await page.addInitScript(() => {
    let stalledPreview: Preview | undefined;
    Object.defineProperty(globalThis, 'emberwatchPreview', {
      get: () => stalledPreview,
      set: (preview: Preview) => {
        preview.runtime.loaded = new Promise(() => undefined);
        stalledPreview = preview;
      },
    });
  });
  await page.reload();
  await expect(page.getByRole('progressbar', { name: 'Opening Emberwatch' })).toBeVisible();
  await captureState(phone, 'app-splash');
});

test('unexpected error', async ({ phone, page }) => {
  await phone.launchApp();
  await page.evaluate(() => {
    emberwatchPreview.runtime.services.clock.uses24HourClock = () => {
      throw new Error('uses24HourClock failed');
    };
  });
  await page.getByRole('tab', { name: 'Settings' }).dispatchEvent('click');
  await expect(page.getByText('Something went wrong')).toBeVisible();
  // React logs the error that the boundary caught.
  phone.errors.length = 0;
  await captureState(phone, 'app-unexpected-error');
});

test('unknown link', async ({ phone, page }) => {
  await phone.launchApp({ path: '/no-such-screen' });
  await expect(page.getByText('That link doesn’t lead anywhere')).toBeVisible();
  await captureState(phone, 'app-unknown-link');
});

test('unreadable stored data', async ({ phone, page }) => {
  await phone.launchApp();
  await page.evaluate(() => {
    localStorage.setItem('settings', '{"version":1,"da');
    localStorage.setItem('supplies', '{"version":1,"da');
  });
  await phone.relaunchApp();
  await expect(page.getByText('Some data couldn’t be read')).toBeVisible();
  await captureState(phone, 'app-unreadable-data');
});
