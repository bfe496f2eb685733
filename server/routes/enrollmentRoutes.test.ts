import {
  createTestDevice,
  createTestHousehold,
  formatFailure,
} from '../../dev/server/apiTestClient';
import { describeEachRepository } from '../../dev/server/serverTestContext';

async function addMembers(server, code, memberCount) {
  return Promise.all(
    Array.from({ length: memberCount }, () => createTestDevice(server).joinHousehold(code)),
  );
}

describeEachRepository((createTestServer) => {
  let server;
  let repository;
  beforeEach(() => {
    ({ server, repository } = createTestServer({ rateLimitPerMinute: 100 }));
  });
  afterEach(() => jest.restoreAllMocks());

  describe('POST /households', () => {
    test('returns 201 with an id and a code without 0, O, 1 or I', async () => {
      const response = await createTestDevice(server).sendRequest('POST', '/households');

      expect(response.statusCode).toBe(201);
      expect(response.json()).toEqual({
        id: expect.stringMatching(/^[0-9a-f-]{36}$/),
        code: expect.stringMatching(/^[A-HJ-NP-Z2-9]{6}$/),
      });
    });

    test('generates another code when the first is in use', async () => {
      const existing = await createTestHousehold(server);
      const { createHousehold } = repository;
      jest
        .spyOn(repository, 'createHousehold')
        .mockImplementationOnce((household, expiresAt) =>
          createHousehold({ ...household, code: existing.code }, expiresAt),
        );
      const device = createTestDevice(server);

      const household = await device.createHousehold();

      expect((await device.joinHousehold(household.code)).json().id).toBe(household.id);
    });
  });

  describe('POST /households/join', () => {
    test('ignores case, spaces and hyphens in the code', async () => {
      const { id, code } = await createTestHousehold(server);
      const typedCode = ` ${code.slice(0, 3)} - ${code.slice(3)} `.toLowerCase();

      const response = await createTestDevice(server).joinHousehold(typedCode);

      expect([response.statusCode, response.json()]).toEqual([200, { id, code }]);
    });

    test('returns 404 for an unknown code', async () => {
      expect(formatFailure(await createTestDevice(server).joinHousehold('O0I1O0'))).toBe(
        '404 codeNotFound',
      );
    });

    test('keeps the membership and monitoring state on a repeated join', async () => {
      const { id, code, first } = await createTestHousehold(server);
      await first.reportState({ monitoringState: 'monitoring' });
      const [{ memberId }] = await first.listMembers(id);

      await first.joinHousehold(code, { label: 'Renamed' });

      expect(await first.listMembers(id)).toMatchObject([
        { memberId, label: 'Renamed', monitoringState: 'monitoring' },
        { label: 'Second' },
      ]);
    });

    test.each(["'); DROP TABLE members; --", '<b>Mum</b> "1" \\ $1', '🌙'.repeat(40)])(
      'stores the label %j unchanged',
      async (label) => {
        const { id, code, first } = await createTestHousehold(server);

        await first.joinHousehold(code, { label });

        expect((await first.listMembers(id))[0].label).toBe(label);
      },
    );

    test.each([{ label: '' }, { label: 'a'.repeat(41) }, { label: 'a\u0000' }, { battery: 80 }])(
      'returns 400 for the device %j',
      async (device) => {
        const { code, first } = await createTestHousehold(server);

        expect(formatFailure(await first.joinHousehold(code, device))).toBe('400 invalidRequest');
      },
    );
  });

  describe('member limit', () => {
    test('returns 409 for an eleventh device', async () => {
      const { code } = await createTestHousehold(server);
      await addMembers(server, code, 8);

      expect(formatFailure(await createTestDevice(server).joinHousehold(code))).toBe(
        '409 householdFull',
      );
    });

    test('accepts a repeated join in a full household', async () => {
      const { code, first } = await createTestHousehold(server);
      await addMembers(server, code, 8);

      expect((await first.joinHousehold(code)).statusCode).toBe(200);
    });

    test('admits exactly 8 of 20 concurrent joins to a household of 2', async () => {
      const { id, code, first } = await createTestHousehold(server);

      const statusCodes = (await addMembers(server, code, 20)).map(({ statusCode }) => statusCode);

      expect(statusCodes.sort()).toEqual([...Array(8).fill(200), ...Array(12).fill(409)]);
      expect(await first.listMembers(id)).toHaveLength(10);
    });
  });

  describe('joining a second household', () => {
    let source;
    let target;
    beforeEach(async () => {
      source = await createTestHousehold(server);
      target = await createTestHousehold(server);
    });

    test('moves the device', async () => {
      await source.first.joinHousehold(target.code);

      expect(await source.second.listMembers(source.id)).toHaveLength(1);
      expect(await source.first.listMembers(target.id)).toHaveLength(3);
    });

    test('discards the pushes of the previous household', async () => {
      await source.second.sendEscalation(source.id);

      await source.first.joinHousehold(target.code);

      expect(await source.first.listPushes()).toEqual([]);
    });

    test('deletes the previous household when it becomes empty', async () => {
      await source.second.leaveHousehold();

      await source.first.joinHousehold(target.code);

      expect(formatFailure(await source.second.joinHousehold(source.code))).toBe(
        '404 codeNotFound',
      );
    });

    test('keeps the membership when the second household is full', async () => {
      await addMembers(server, target.code, 8);

      await source.first.joinHousehold(target.code);

      expect(await source.first.listMembers(source.id)).toHaveLength(2);
    });

    test('lets two devices swap households concurrently', async () => {
      await Promise.all([
        source.first.joinHousehold(target.code),
        target.first.joinHousehold(source.code),
      ]);

      expect(await source.first.listMembers(target.id)).toHaveLength(2);
      expect(await target.first.listMembers(source.id)).toHaveLength(2);
    });

    test('leaves one membership after concurrent joins by one device', async () => {
      const device = createTestDevice(server);

      await Promise.all([device.joinHousehold(source.code), device.joinHousehold(target.code)]);

      const sourceMembers = await source.first.listMembers(source.id);
      const targetMembers = await target.first.listMembers(target.id);
      expect([sourceMembers.length, targetMembers.length].sort()).toEqual([2, 3]);
    });
  });
});
