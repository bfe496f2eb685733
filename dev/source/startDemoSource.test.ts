import { createGlucoseSourceClient } from '../../src/services/source/createGlucoseSourceClient';
import { createFakeDeviceServices } from '../fakes/fakeDeviceServices';
import { DEMO_SOURCE_TOKEN, getFeedControlUrl, getFeedReadingsUrl } from './demoCredentials';
import { startDemoSource } from './startDemoSource';

const client = createGlucoseSourceClient(createFakeDeviceServices());
let server;

beforeEach(async () => {
  server = await startDemoSource({ port: 0 });
});

afterEach(() => server.close());

function controlFeed(feedId, control) {
  return fetch(getFeedControlUrl(server.url, feedId), {
    method: 'PUT',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify(control),
  });
}

function fetchFeed(feedId, token = DEMO_SOURCE_TOKEN) {
  const url = getFeedReadingsUrl(server.url, feedId);
  return client.fetchReadings({ kind: 'standard', url }, token);
}

test('serves a new scenario on the next request', async () => {
  await controlFeed('first', { scenario: 'urgentLow' });

  expect((await fetchFeed('first')).readings[0].mgdl).toBeLessThan(55);
});

test('keeps feeds independent', async () => {
  await controlFeed('first', { scenario: 'outage' });

  expect((await fetchFeed('second')).ok).toBe(true);
});

test('dates rows by the clock offset of the feed', async () => {
  await controlFeed('first', { clockOffsetMs: 60 * 60_000 });

  expect((await fetchFeed('first')).readings[0].at).toBeGreaterThan(Date.now() + 50 * 60_000);
});

test.each([
  ['outage', 'serverError'],
  ['tokenRefused', 'tokenRefused'],
  ['wrongFormat', 'wrongFormat'],
])('the scenario %s causes the failure %s', async (scenario, failure) => {
  await controlFeed('first', { scenario });

  expect(await fetchFeed('first')).toEqual({ ok: false, failure });
});

test('refuses a wrong token', async () => {
  expect(await fetchFeed('first', 'wrong')).toEqual({ ok: false, failure: 'tokenRefused' });
});

test('answers 400 to an unknown scenario', async () => {
  expect((await controlFeed('first', { scenario: 'unknown' })).status).toBe(400);
});

test('is detected as a Nightscout site at its root', async () => {
  const result = await client.detectSource(`${server.url}/`, DEMO_SOURCE_TOKEN);

  expect(result.source).toEqual({ kind: 'nightscout', url: server.url });
});

test('is unreachable after close', async () => {
  await server.close();

  expect(await fetchFeed('first')).toEqual({ ok: false, failure: 'unreachable' });
});
