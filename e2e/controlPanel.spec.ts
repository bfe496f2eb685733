import { expect } from '@playwright/test';

import { test } from './support/fixtures';

test('the control panel drives the app in a wide window', async ({ phone, page }) => {
  await page.setViewportSize({ width: 1280, height: 900 });
  await phone.launchApp({ family: null });

  await phone.pressButton('Load demo family');
  await phone.pressButton('Continue anyway: Insulin for tonight');
  await phone.pressButton('Start night');
  await phone.pressButton('Urgent low');

  await expect(page.getByText(/Brightness 100% · Tone \d+%/)).toBeVisible();
});

test('only the app shows at phone width', async ({ phone, page }) => {
  await phone.launchApp({ family: null });

  await expect(page.getByRole('button', { name: 'Get started' })).toBeVisible();
  await expect(page.getByText('Load demo family')).toHaveCount(0);
});
