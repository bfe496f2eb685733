import { randomUUID } from 'node:crypto';

import {
  createTestDevice,
  createTestHousehold,
  formatFailure,
} from '../../dev/server/apiTestClient';
import { FakePushSender } from '../../dev/server/FakePushSender';
import { describeEachRepository } from '../../dev/server/serverTestContext';

const ESCALATION_ID = randomUUID();

describeEachRepository((createTestServer) => {
  describe('with the inbox PushSender', () => {
    let server, advanceClock, id, code, first, second;
    beforeEach(async () => {
      ({ server, advanceClock } = createTestServer());
      ({ id, code, first, second } = await createTestHousehold(server));
    });

    test('delivers a push to the other member', async () => {
      const response = await first.sendEscalation(id);

      expect([response.statusCode, response.json()]).toEqual([200, { status: 'sent' }]);
      expect(await second.listPushes()).toEqual([
        {
          id: expect.any(String),
          title: 'An alert needs you',
          body: 'Nobody has answered an alert on another phone. Please check now.',
          sentAt: '2026-03-01T22:00:00.000Z',
        },
      ]);
    });

    test('delivers no push to the caller', async () => {
      await first.sendEscalation(id);

      expect(await first.listPushes()).toEqual([]);
    });

    test('returns noRecipients for the only member', async () => {
      await second.leaveHousehold();

      expect((await first.sendEscalation(id)).json()).toEqual({ status: 'noRecipients' });
    });

    test('sends a repeated noRecipients escalation once a device has joined', async () => {
      await second.leaveHousehold();
      await first.sendEscalation(id, ESCALATION_ID);
      await second.joinHousehold(code);

      expect((await first.sendEscalation(id, ESCALATION_ID)).json()).toEqual({ status: 'sent' });
    });

    test('pushes nothing more for a repeated escalationId', async () => {
      await first.sendEscalation(id, ESCALATION_ID);

      const response = await first.sendEscalation(id, ESCALATION_ID);

      expect(response.json()).toEqual({ status: 'sent' });
      expect(await second.listPushes()).toHaveLength(1);
    });

    test('pushes once for concurrent requests with one escalationId', async () => {
      const responses = await Promise.all(
        Array.from({ length: 10 }, () => first.sendEscalation(id, ESCALATION_ID)),
      );

      expect(responses.map((response) => response.json().status)).toEqual(Array(10).fill('sent'));
      expect(await second.listPushes()).toHaveLength(1);
    });

    test('lists the pushes of two escalations newest first', async () => {
      await first.sendEscalation(id);
      advanceClock(60_000);
      await first.sendEscalation(id);

      expect(await second.listPushes()).toMatchObject([
        { sentAt: '2026-03-01T22:01:00.000Z' },
        { sentAt: '2026-03-01T22:00:00.000Z' },
      ]);
    });

    test.each([
      [899_999, 1],
      [900_000, 0],
    ])('lists, %i ms after sending, %i pushes', async (ageMs, expectedPushCount) => {
      await first.sendEscalation(id);

      advanceClock(ageMs);

      expect(await second.listPushes()).toHaveLength(expectedPushCount);
    });

    test('removes an acknowledged push from that inbox only', async () => {
      const third = createTestDevice(server);
      await third.joinHousehold(code);
      await first.sendEscalation(id);
      const [push] = await second.listPushes();

      const response = await second.sendRequest(
        'DELETE',
        `/devices/${second.id}/pushes/${push.id}`,
      );

      expect(response.statusCode).toBe(204);
      expect(await second.listPushes()).toEqual([]);
      expect(await third.listPushes()).toHaveLength(1);
    });

    test('returns 404 for the inbox of a non-member', async () => {
      await second.leaveHousehold();

      const response = await second.sendRequest('GET', `/devices/${second.id}/pushes`);

      expect(formatFailure(response)).toBe('404 notMember');
    });

    test('returns 400 when escalationId is not a UUID', async () => {
      expect(formatFailure(await first.sendEscalation(id, '42'))).toBe('400 invalidRequest');
    });
  });

  describe('when an inbox write commits but is reported as failed', () => {
    let repository, id, first, second;
    beforeEach(async () => {
      let server;
      ({ server, repository } = createTestServer());
      ({ id, first, second } = await createTestHousehold(server));
      const { addPushes } = repository;
      jest.spyOn(repository, 'addPushes').mockImplementation(async (pushes) => {
        await addPushes(pushes);
        throw new Error('connection lost');
      });
    });
    afterEach(() => jest.restoreAllMocks());

    test('stores one push for the three attempts', async () => {
      await first.sendEscalation(id);

      expect(await second.listPushes()).toHaveLength(1);
    });

    test('reuses the id of an acknowledged push when the escalation is repeated', async () => {
      await first.sendEscalation(id, ESCALATION_ID);
      const [push] = await second.listPushes();
      await second.sendRequest('DELETE', `/devices/${second.id}/pushes/${push.id}`);

      await first.sendEscalation(id, ESCALATION_ID);

      expect(await second.listPushes()).toEqual([push]);
    });
  });

  describe('with a failing PushSender', () => {
    let pushSender, id, first;
    beforeEach(async () => {
      pushSender = new FakePushSender();
      ({ id, first } = await createTestHousehold(createTestServer({ pushSender }).server));
    });

    test('returns sent when the third attempt succeeds', async () => {
      pushSender.queueOutcomes('fail', 'fail');

      expect((await first.sendEscalation(id)).json()).toEqual({ status: 'sent' });
      expect(pushSender.sentMessages).toHaveLength(1);
    });

    test('returns failed after three failed attempts', async () => {
      pushSender.queueOutcomes('fail', 'fail', 'fail');

      expect((await first.sendEscalation(id)).json()).toEqual({ status: 'failed' });
      expect(pushSender.attemptCount).toBe(3);
    });

    test('sends exactly once when a failed escalationId is repeated twice', async () => {
      pushSender.queueOutcomes('fail', 'fail', 'fail');
      await first.sendEscalation(id, ESCALATION_ID);

      await first.sendEscalation(id, ESCALATION_ID);
      await first.sendEscalation(id, ESCALATION_ID);

      expect(pushSender.sentMessages).toHaveLength(1);
    });
  });
});
