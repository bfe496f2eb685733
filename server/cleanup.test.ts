import { randomUUID } from 'node:crypto';

import { createTestDevice, createTestHousehold } from '../dev/server/apiTestClient';
import { describeEachRepository } from '../dev/server/serverTestContext';
import { hashDeviceId } from './http/authentication';

const MINUTE_MS = 60_000;
const DAY_MS = 86_400_000;
/** Fastify and pg depend on these. Only the cleanup interval needs to be fake. */
const REAL_TIMER_FUNCTIONS = [
  'nextTick',
  'queueMicrotask',
  'setImmediate',
  'setTimeout',
  'clearTimeout',
];

describeEachRepository((createTestServer) => {
  let server, repository, advanceClock, logLines, deleteExpired;
  beforeEach(async () => {
    jest.useFakeTimers({ doNotFake: REAL_TIMER_FUNCTIONS });
    ({ server, repository, advanceClock, logLines } = createTestServer());
    await server.ready();
    deleteExpired = jest.spyOn(repository, 'deleteExpired');
  });
  afterEach(() => {
    jest.restoreAllMocks();
    jest.useRealTimers();
  });

  async function runCleanupAfter(durationMs) {
    advanceClock(durationMs);
    jest.advanceTimersByTime(5 * MINUTE_MS);
    await Promise.allSettled([deleteExpired.mock.results.at(-1).value]);
  }

  test.each([
    [DAY_MS - 1, 200],
    [DAY_MS, 404],
  ])('answers a first join %i ms after creation with %i', async (ageMs, expectedStatusCode) => {
    const device = createTestDevice(server);
    const { code } = await device.createHousehold();

    await runCleanupAfter(ageMs);

    expect((await device.joinHousehold(code)).statusCode).toBe(expectedStatusCode);
  });

  test('keeps a household that has members', async () => {
    const { id, first } = await createTestHousehold(server);

    await runCleanupAfter(365 * DAY_MS);

    expect(await first.listMembers(id)).toHaveLength(2);
  });

  test.each([
    [15 * MINUTE_MS - 1, 1],
    [15 * MINUTE_MS, 0],
  ])('stores, %i ms after sending, %i pushes', async (ageMs, expectedPushCount) => {
    const { id, first, second } = await createTestHousehold(server);
    await first.sendEscalation(id);

    await runCleanupAfter(ageMs);

    expect(await repository.listPushes(hashDeviceId(second.id), 0)).toHaveLength(expectedPushCount);
  });

  test.each([
    [DAY_MS - 1, 'sent'],
    [DAY_MS, null],
  ])('stores, %i ms after an escalation, the status %s', async (ageMs, expectedStatus) => {
    const { id, first } = await createTestHousehold(server);
    const key = { householdId: id, escalationId: randomUUID() };
    await first.sendEscalation(id, key.escalationId);

    await runCleanupAfter(ageMs);

    expect(await repository.getEscalationStatus(key)).toBe(expectedStatus);
  });

  test('logs a failed cleanup', async () => {
    deleteExpired.mockRejectedValueOnce(new Error('connection lost'));

    await runCleanupAfter(0);

    expect(logLines.at(-1)).toContain('cleanup failed');
  });
});
