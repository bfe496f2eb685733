import {
  createTestDevice,
  createTestHousehold,
  formatFailure,
} from '../../dev/server/apiTestClient';
import { describeEachRepository } from '../../dev/server/serverTestContext';

describeEachRepository((createTestServer) => {
  let server, advanceClock, id, code, first, second;
  beforeEach(async () => {
    ({ server, advanceClock } = createTestServer());
    ({ id, code, first, second } = await createTestHousehold(server));
  });

  test('GET /health returns 200 without a credential', async () => {
    expect((await server.inject('/health')).statusCode).toBe(200);
  });

  describe('GET /households/:id/devices', () => {
    test('lists the members in order of joining and marks the caller', async () => {
      advanceClock(90_500);
      const sharedFields = {
        memberId: expect.any(String),
        battery: 0.8,
        charging: true,
        monitoringState: 'off',
        lastSeen: '2026-03-01T22:00:00.000Z',
        lastSeenAgeSec: 90,
      };

      expect(await second.listMembers(id)).toEqual([
        { ...sharedFields, label: 'First', isCurrentDevice: false },
        { ...sharedFields, label: 'Second', isCurrentDevice: true },
      ]);
    });

    test('contains no device id', async () => {
      const body = JSON.stringify(await first.listMembers(id));

      expect(body).not.toMatch(new RegExp(`${first.id}|${second.id}`));
    });

    test('reports an age of 0 after the server clock moves back', async () => {
      advanceClock(-5000);

      expect((await first.listMembers(id))[0].lastSeenAgeSec).toBe(0);
    });
  });

  describe('PUT /devices/:id', () => {
    test('stores the reported fields and returns 204', async () => {
      const fields = { battery: 0.07, charging: false, label: 'Dad', monitoringState: 'standby' };

      const response = await first.reportState(fields);

      expect(response.statusCode).toBe(204);
      expect(await second.listMembers(id)).toMatchObject([fields, { label: 'Second' }]);
    });

    test('stores the server time instead of lastSeen', async () => {
      advanceClock(60_000);

      await first.reportState({ lastSeen: '2099-01-01T00:00:00+13:00' });

      expect((await first.listMembers(id))[0].lastSeen).toBe('2026-03-01T22:01:00.000Z');
    });

    test('stores null for an unknown battery and charging state', async () => {
      await first.reportState({ battery: null, charging: null });

      expect((await first.listMembers(id))[0]).toMatchObject({ battery: null, charging: null });
    });

    test('keeps an omitted label and monitoringState', async () => {
      const fields = { label: 'Dad', monitoringState: 'monitoring' };
      await first.reportState(fields);

      await first.reportState();

      expect((await first.listMembers(id))[0]).toMatchObject(fields);
    });

    test.each([
      { battery: -1 },
      { battery: 1.01 },
      { charging: 'yes' },
      { lastSeen: 'yesterday' },
      { label: '\u0000' },
      { monitoringState: 'asleep' },
    ])('returns 400 for %j', async (fields) => {
      expect(formatFailure(await first.reportState(fields))).toBe('400 invalidRequest');
    });

    test('returns 404 for a non-member', async () => {
      expect(formatFailure(await createTestDevice(server).reportState())).toBe('404 notMember');
    });
  });

  describe('DELETE /devices/:id', () => {
    test('removes the caller and returns 204', async () => {
      expect((await first.leaveHousehold()).statusCode).toBe(204);
      expect(await second.listMembers(id)).toMatchObject([{ label: 'Second' }]);
    });

    test('deletes the household when the last two members leave concurrently', async () => {
      await Promise.all([first.leaveHousehold(), second.leaveHousehold()]);

      expect(formatFailure(await first.joinHousehold(code))).toBe('404 codeNotFound');
    });

    test('returns 404 for a device that has already left', async () => {
      await first.leaveHousehold();

      expect(formatFailure(await first.leaveHousehold())).toBe('404 notMember');
    });
  });

  describe('DELETE /households/:id/members/:memberId', () => {
    let url;
    beforeEach(async () => {
      url = `/households/${id}/members/${(await first.listMembers(id))[0].memberId}`;
    });

    test('lets any member remove another', async () => {
      expect((await second.sendRequest('DELETE', url)).statusCode).toBe(204);
      expect(formatFailure(await first.reportState())).toBe('404 notMember');
    });

    test('returns 204 for a member that is already removed', async () => {
      await second.sendRequest('DELETE', url);

      expect((await second.sendRequest('DELETE', url)).statusCode).toBe(204);
    });

    test('returns 400 for a malformed memberId', async () => {
      const response = await first.sendRequest('DELETE', `/households/${id}/members/%00`);

      expect(formatFailure(response)).toBe('400 invalidRequest');
    });
  });
});
