import { expect } from '@playwright/test';

import { startDevBackend } from '../dev/server/startDevBackend';
import { createTestDatabase } from '../dev/server/testDatabase';
import { MINUTE_MS } from '../src/domain/time/durations';
import { test as previewTest } from './support/fixtures';
import { createHousehold, submitJoinForm } from './support/householdSteps';
import { PreviewPhone } from './support/PreviewPhone';

/** Longer than the 15 s between two reads of the inbox. */
const PUSH_TIMEOUT_MS = 30_000;

const test = previewTest.extend<{ postgresBackendUrl: string; secondPhone: PreviewPhone }>({
  postgresBackendUrl: async ({ context }, provide) => {
    const database = await createTestDatabase();
    const backend = await startDevBackend({ port: 0, databaseUrl: database.url });
    await provide(backend.url);
    await context.close();
    await backend.close();
    await database.dropDatabase();
  },
  secondPhone: async ({ browser, addresses, postgresBackendUrl }, provide) => {
    const context = await browser.newContext();
    const page = await context.newPage();
    await provide(new PreviewPhone(page, { ...addresses, backendUrl: postgresBackendUrl }));
    await context.close();
  },
});

test('an unplugged second phone fails the checklist, and an unanswered alert rings it', async ({
  phone,
  secondPhone,
  postgresBackendUrl,
}) => {
  const chargingRow = phone.page.getByRole('group', { name: /^All phones charging/ });
  const pushTitle = secondPhone.page.getByText('An alert needs you');
  const getSecondToneVolume = async () => (await secondPhone.getState()).toneVolume;

  await test.step('the second carer joins from Welcome', async () => {
    await phone.launchApp({ backendUrl: postgresBackendUrl, path: '/household' });
    const code = await createHousehold(phone, 'Alex’s phone');
    await secondPhone.launchApp({ family: null });
    await secondPhone.pressButton('I’m the second carer');
    await submitJoinForm(secondPhone, code.toLowerCase(), 'Sam’s phone');
    await expect(secondPhone.page.getByRole('button', { name: 'Start standby' })).toBeVisible();
  });

  await test.step('the checklist names the unplugged phone', async () => {
    await secondPhone.setState({ battery: { level: 0.41, charging: false } });
    await expect(phone.page.getByText('Unplugged · seen just now')).toBeVisible();
    await phone.relaunchApp('/');
    await expect(chargingRow).toContainText('Plug in Sam’s phone (41%)');
    await expect(phone.page.getByRole('button', { name: /^Start night/ })).toBeDisabled();
  });

  await test.step('the checklist passes once that phone is plugged in and on standby', async () => {
    await secondPhone.setState({ battery: { level: 0.41, charging: true } });
    await secondPhone.pressButton('Start standby');
    await expect(secondPhone.page.getByText('Waiting for the night to start')).toBeVisible();
    await phone.relaunchApp('/');
    await expect(phone.page.getByText('Sam’s phone will ring if you don’t answer')).toBeVisible();
    await phone.pressButton('Start night');
  });

  await test.step('an alert that is unanswered for 5 min rings the second phone', async () => {
    await phone.setScenario('low');
    await phone.advanceClock(4 * MINUTE_MS);
    await secondPhone.advanceClock(MINUTE_MS);
    await expect(pushTitle).toBeHidden();

    await phone.advanceClock(MINUTE_MS);
    await expect(pushTitle).toBeVisible({
      timeout: PUSH_TIMEOUT_MS,
    });
    await secondPhone.advanceClock(2 * MINUTE_MS);
    await expect.poll(getSecondToneVolume).toBe(1);
  });

  await test.step('acknowledging silences only the second phone', async () => {
    await secondPhone.pressButton('I’m up');
    await expect.poll(getSecondToneVolume).toBeNull();
    expect((await phone.getState()).toneVolume).toBe(1);
  });

  expect([...phone.errors, ...secondPhone.errors]).toEqual([]);
});
