import { expect, type Request } from '@playwright/test';

import { DEMO_SOURCE_TOKEN } from '../dev/source/demoCredentials';
import { HOUR_MS, MINUTE_MS } from '../src/domain/time/durations';
import { test } from './support/fixtures';
import { createHousehold, joinSecondPhone } from './support/householdSteps';

const PERSON_NAME = 'Wilhelmina';
const TREATMENT_NOTE = 'Pineapple juice';

/** Returns the path of every leaf of a JSON value, such as `device.label`. */
function getLeafPaths(value: unknown, path = ''): string[] {
  if (typeof value !== 'object' || value === null) return [path];
  return Object.entries(value).flatMap(([key, child]) =>
    getLeafPaths(child, path === '' ? key : `${path}.${key}`),
  );
}

test('a whole night contacts only the source and the backend, which gets no health data', async ({
  phone,
  page,
  addresses,
  baseURL,
}) => {
  const requests: Request[] = [];
  page.context().on('request', (request) => requests.push(request));

  await phone.launchApp({ family: { personName: PERSON_NAME }, path: '/household' });
  await joinSecondPhone(page, await createHousehold(phone, 'Alex’s phone'));
  await phone.startNight();
  await phone.advanceClock(4 * HOUR_MS);
  await phone.setScenario('urgentLow');
  const escalation = page.waitForResponse(/\/escalate$/);
  await phone.advanceClock(6 * MINUTE_MS);
  await escalation;
  await phone.pressButton('Snooze 15 min');
  await phone.pressButton('Log treatment');
  await page.getByRole('radio', { name: '15 g' }).click();
  await page.getByRole('textbox', { name: 'Note' }).fill(TREATMENT_NOTE);
  await phone.pressButton('Save');
  await phone.setScenario('steady');
  await phone.advanceClock(5 * HOUR_MS);
  await phone.pressButton('End night');
  await phone.pressButton('End night');
  await expect(page.getByText('Bedtime check')).toBeVisible();

  // The preview's own origin serves the bundle, the fonts and the tone.
  const origins = new Set(requests.map((request) => new URL(request.url()).origin));
  expect(origins).toEqual(new Set([baseURL, addresses.sourceOrigin, addresses.backendUrl]));

  const backendRequests = requests.filter((request) =>
    request.url().startsWith(addresses.backendUrl),
  );
  const sentFields = backendRequests
    .filter((request) => request.postData() !== null)
    .flatMap((request) => getLeafPaths(request.postDataJSON()));
  expect([...new Set(sentFields)].sort()).toEqual([
    'battery',
    'charging',
    'code',
    'device.battery',
    'device.charging',
    'device.label',
    'escalationId',
    'label',
    'lastSeen',
    'monitoringState',
  ]);

  const sentText = JSON.stringify(
    backendRequests.map((request) => [request.url(), request.headers(), request.postData()]),
  );
  const privateTexts = [PERSON_NAME, TREATMENT_NOTE, DEMO_SOURCE_TOKEN];
  expect(privateTexts.filter((text) => sentText.includes(text))).toEqual([]);
  expect(backendRequests.filter((request) => new URL(request.url()).search !== '')).toEqual([]);
});
