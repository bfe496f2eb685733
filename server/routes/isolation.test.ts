import { randomUUID } from 'node:crypto';

import { createTestHousehold, formatFailure } from '../../dev/server/apiTestClient';
import { describeEachRepository } from '../../dev/server/serverTestContext';

describeEachRepository((createTestServer) => {
  let own, other;
  beforeEach(async () => {
    const { server } = createTestServer();
    own = await createTestHousehold(server);
    other = await createTestHousehold(server);
  });

  test('refuses to list the members of another household', async () => {
    const response = await own.first.sendRequest('GET', `/households/${other.id}/devices`);

    expect(formatFailure(response)).toBe('404 notMember');
  });

  test('refuses to escalate for another household', async () => {
    expect(formatFailure(await own.first.sendEscalation(other.id))).toBe('404 notMember');
    expect(await other.second.listPushes()).toEqual([]);
  });

  test('refuses to remove a member through the id of another household', async () => {
    const [{ memberId }] = await other.first.listMembers(other.id);

    const url = `/households/${other.id}/members/${memberId}`;
    const response = await own.first.sendRequest('DELETE', url);

    expect(formatFailure(response)).toBe('404 notMember');
    expect(await other.first.listMembers(other.id)).toHaveLength(2);
  });

  test('does not remove a member of another household through the own household id', async () => {
    const [{ memberId }] = await other.first.listMembers(other.id);

    await own.first.sendRequest('DELETE', `/households/${own.id}/members/${memberId}`);

    expect(await other.first.listMembers(other.id)).toHaveLength(2);
  });

  test.each([
    ['PUT', ''],
    ['DELETE', ''],
    ['GET', '/pushes'],
    ['DELETE', '/pushes/3f0c1d52-7b1e-4c55-9a52-0d6f4f1e8a10'],
  ])('returns 403 for %s /devices/:id%s with the id of another device', async (method, suffix) => {
    const response = await own.first.sendRequest(method, `/devices/${other.first.id}${suffix}`);

    expect(formatFailure(response)).toBe('403 deviceMismatch');
  });

  test('does not acknowledge the push of another device', async () => {
    await other.first.sendEscalation(other.id);
    const [push] = await other.second.listPushes();

    await own.first.sendRequest('DELETE', `/devices/${own.first.id}/pushes/${push.id}`);

    expect(await other.second.listPushes()).toHaveLength(1);
  });

  test('does not accept a memberId as a credential', async () => {
    const [{ memberId }] = await own.first.listMembers(own.id);

    const response = await own.first.sendRequest('GET', `/households/${own.id}/devices`, {
      headers: { authorization: `Bearer ${memberId}` },
    });

    expect(formatFailure(response)).toBe('404 notMember');
  });

  test('sends an escalationId that another household has used', async () => {
    const escalationId = randomUUID();
    await own.first.sendEscalation(own.id, escalationId);

    await other.first.sendEscalation(other.id, escalationId);

    expect(await other.second.listPushes()).toHaveLength(1);
  });
});
