import { expect } from '@playwright/test';

import { captureState } from '../support/captureState';
import { test } from '../support/fixtures';

test('unknown link', async ({ phone, page }) => {
  await phone.launch({ path: '/no-such-screen' });
  await expect(page.getByText('That link doesn’t lead anywhere')).toBeVisible();
  await captureState(phone, 'app-unknown-link');
});

test('unreadable stored data', async ({ phone, page }) => {
  await phone.launch();
  await page.evaluate(() => {
    localStorage.setItem('settings', '{"version":1,"da');
    localStorage.setItem('supplies', '{"version":1,"da');
  });
  await phone.relaunch();
  await expect(page.getByText('Some data couldn’t be read')).toBeVisible();
  await captureState(phone, 'app-unreadable-data');
});
