import { randomUUID } from 'node:crypto';

import { startDevBackend } from '../../../dev/server/startDevBackend';
import { startHttpServer } from '../../../dev/testing/startHttpServer';
import { createHouseholdClient } from './createHouseholdClient';

const DEVICE = { label: 'Alex’s phone', battery: 0.5, charging: true };
const REPORT = { ...DEVICE, monitoringState: 'standby', lastSeen: 0 } as const;

describe('with the real server', () => {
  let backend;
  let client;

  beforeAll(async () => {
    backend = await startDevBackend({ port: 0 });
    client = createHouseholdClient(`${backend.url}/`);
  });
  afterAll(() => backend.close());

  async function createHousehold(memberCount: number) {
    const deviceIds = Array.from({ length: memberCount }, () => randomUUID());
    const { value: household } = await client.createHousehold(deviceIds[0]);
    for (const deviceId of deviceIds) await client.joinHousehold(deviceId, household.code, DEVICE);
    return { ...household, deviceIds };
  }

  test('lists the state that a device reported', async () => {
    const { id, deviceIds } = await createHousehold(1);
    await client.reportDevice(deviceIds[0], { ...REPORT, label: '<b>Bed</b> & “co” 🌙' });

    expect((await client.fetchMembers(deviceIds[0], id)).value).toEqual([
      {
        memberId: expect.any(String),
        label: '<b>Bed</b> & “co” 🌙',
        battery: 0.5,
        charging: true,
        monitoringState: 'standby',
        lastSeen: expect.any(Number),
        lastSeenAgeSec: expect.any(Number),
        isCurrentDevice: true,
      },
    ]);
  });

  test('returns codeNotFound for an unknown code', async () => {
    const result = await client.joinHousehold(randomUUID(), '000000', DEVICE);
    expect(result).toEqual({ ok: false, failure: 'codeNotFound' });
  });

  test('returns householdFull for an eleventh device', async () => {
    const { code } = await createHousehold(10);
    const result = await client.joinHousehold(randomUUID(), code, DEVICE);
    expect(result).toEqual({ ok: false, failure: 'householdFull' });
  });

  test('returns notMember to a removed device', async () => {
    const { id, deviceIds } = await createHousehold(2);
    const { value: members } = await client.fetchMembers(deviceIds[0], id);
    await client.removeMember(deviceIds[0], id, members[1].memberId);
    expect(await client.fetchPushes(deviceIds[1])).toEqual({ ok: false, failure: 'notMember' });
  });

  test('omits a device that left', async () => {
    const { id, deviceIds } = await createHousehold(2);
    await client.leaveHousehold(deviceIds[1]);
    expect((await client.fetchMembers(deviceIds[0], id)).value).toHaveLength(1);
  });

  test('returns noRecipients for an escalation in a household of one', async () => {
    const { id, deviceIds } = await createHousehold(1);
    const result = await client.sendEscalation(deviceIds[0], id, randomUUID());
    expect(result).toEqual({ ok: true, value: 'noRecipients' });
  });

  test('lists an escalation in the other inbox until it is acknowledged', async () => {
    const { id, deviceIds } = await createHousehold(2);
    await client.sendEscalation(deviceIds[0], id, randomUUID());
    const { value: pushes } = await client.fetchPushes(deviceIds[1]);
    expect(pushes).toHaveLength(1);

    await client.acknowledgePush(deviceIds[1], pushes[0].id);
    expect((await client.fetchPushes(deviceIds[1])).value).toEqual([]);
  });
});

describe('with a faulty server', () => {
  const UNAVAILABLE = { ok: false, failure: 'unavailable' };
  let server;

  afterEach(() => {
    jest.useRealTimers();
    return server.close();
  });

  async function connectClient(handleRequest) {
    server = await startHttpServer(handleRequest);
    return createHouseholdClient(server.origin);
  }

  test.each([
    ['a server error', 500, '{"error":"internalError","message":"Failed"}'],
    ['malformed JSON', 200, '[{"memberId":'],
    ['JSON of another shape', 200, '[{"memberId":7}]'],
    ['a captive portal page', 200, '<html>Sign in</html>'],
    ['a 404 page from a proxy', 404, '<html>Not found</html>'],
    ['a JSON 404 from a proxy', 404, '{"error":"Not Found","message":"No route"}'],
    ['an unknown route', 404, '{"error":"routeNotFound","message":"No route"}'],
  ])('returns unavailable from every method for %s', async (_case, status, body) => {
    const client = await connectClient((_request, response) =>
      response.writeHead(status).end(body),
    );

    const results = await Promise.all([
      client.createHousehold('device'),
      client.joinHousehold('device', 'K7M4RX', DEVICE),
      client.leaveHousehold('device'),
      client.reportDevice('device', REPORT),
      client.fetchMembers('device', 'household'),
      client.removeMember('device', 'household', 'member'),
      client.sendEscalation('device', 'household', 'escalation'),
      client.fetchPushes('device'),
      client.acknowledgePush('device', 'push'),
    ]);

    expect(results).toEqual(Array(9).fill(UNAVAILABLE));
  });

  test('returns rateLimited for a 429 from the backend', async () => {
    const body = '{"error":"rateLimited","message":"Too many requests"}';
    const client = await connectClient((_request, response) => response.writeHead(429).end(body));
    expect(await client.createHousehold('device')).toEqual({ ok: false, failure: 'rateLimited' });
  });

  test('returns unavailable after the server hangs for 10 s', async () => {
    const client = await connectClient(() => jest.advanceTimersByTime(10_000));
    jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] });
    expect(await client.fetchPushes('device')).toEqual(UNAVAILABLE);
  });
});
