import { expect } from '@playwright/test';

import { DEMO_SOURCE_TOKEN } from '../dev/source/demoCredentials';
import { MINUTE_MS, SECOND_MS } from '../src/domain/time/durations';
import { test } from './support/fixtures';

test('a carer goes from a fresh install through a night with a predicted low', async ({
  phone,
  page,
}) => {
  const insulinCard = page.getByRole('group', { name: /^Insulin for tonight/ });
  const amountField = page.getByRole('textbox', { name: 'Amount' });
  const openTab = (name: string) => page.getByRole('tab', { name }).click();
  const getToneVolume = async () => (await phone.getState()).toneVolume;
  const getBrightness = async () => (await phone.getState()).brightness;

  await test.step('connects the glucose source', async () => {
    await phone.launchApp({ family: null, phone: { volume: 0.3 } });
    await phone.pressButton('Get started');
    await page.getByLabel('Their name').fill('Maya');
    await phone.pressButton('Continue');
    await page.getByLabel('Source address').fill(phone.sourceUrl);
    await page.getByLabel('Read token').fill(DEMO_SOURCE_TOKEN);
    await phone.pressButton('Test connection');
    await expect(page.getByText('Connected', { exact: true })).toBeVisible();
    await phone.pressButton('Start watching');
    await expect(page.getByText('Checklist not run')).toBeVisible();
    await phone.pressButton('End night');
    await phone.pressButton('End night');
  });

  await test.step('fixes the failing rows', async () => {
    await expect(page.getByRole('button', { name: /^Start night.*2\sto\sfix/ })).toBeDisabled();
    await phone.pressButton('Raise volume: Volume');
    await phone.pressButton('Update from pump: Insulin for tonight');
    await page.getByRole('textbox', { name: 'Units in the pump' }).fill('22');
    await phone.pressButton('Save reading');
    await expect(insulinCard).toContainText(/22U left.*Enough/);
  });

  await test.step('logs a dose, and confirms the shortfall', async () => {
    await phone.pressButton('Log treatment');
    await page.getByRole('radio', { name: 'Correction insulin' }).click();
    await amountField.fill('4');
    await phone.pressButton('Save');
    await expect(insulinCard).toContainText(/18U left.*2 U short/);
    await phone.pressButton('Continue anyway: Insulin for tonight');
  });

  await test.step('starts the night', async () => {
    await phone.pressButton('Start night');
    await expect(page).toHaveURL('/night');
    await expect.poll(getBrightness).toBe(0.01);
  });

  await test.step('is woken by light, then by a rising tone', async () => {
    await phone.setScenario('falling');
    await expect(page.getByText('Predicted low', { exact: true })).toBeVisible();
    expect(await phone.getState()).toMatchObject({ brightness: 1, toneVolume: null });
    await phone.advanceClock(MINUTE_MS);
    expect(await getToneVolume()).toBeGreaterThanOrEqual(0.1);
    expect(await getToneVolume()).toBeLessThan(1);
    await phone.advanceClock(60 * SECOND_MS);
    expect(await getToneVolume()).toBe(1);
  });

  await test.step('snoozes', async () => {
    await phone.pressButton('Snooze 15 min');
    await expect(page.getByText(/snoozed · 15 min remaining/)).toBeVisible();
    expect(await phone.getState()).toMatchObject({ brightness: 0.01, toneVolume: null });
  });

  await test.step('logs 15 g of fast carbs in three taps', async () => {
    await phone.pressButton('Log treatment');
    await page.getByRole('radio', { name: '15 g' }).click();
    await phone.pressButton('Save');
    await expect(page.getByText('carbs 15 g · just now')).toBeVisible();
  });

  await test.step('resumes the snooze after a relaunch', async () => {
    await phone.relaunchApp();
    await expect(page.getByText(/snoozed · \d+ min remaining/)).toBeVisible();
  });

  await test.step('sees the count follow an edit', async () => {
    await phone.pressButton(/^insulin 4 U/);
    await amountField.fill('1,5');
    await phone.pressButton(/^Save/);
    await phone.pressButton('Checklist');
    await expect(insulinCard).toContainText(/20\.5U left.*Enough/);
  });

  await test.step('sees the count follow a delete and its undo', async () => {
    await openTab('History');
    await phone.pressButton(/^Correction insulin 1\.5 U/);
    await phone.pressButton(/^Delete/);
    await expect(page.getByText(/Insulin left: 22 U/).last()).toBeVisible();
    await phone.pressButton('Undo');
    await openTab('Checklist');
    await expect(insulinCard).toContainText('20.5U left');
  });

  expect(phone.errors).toEqual([]);
});
