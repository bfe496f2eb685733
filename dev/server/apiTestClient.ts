import { randomUUID } from 'node:crypto';

import type { Household, JoinRequest, Member, Push } from '@emberwatch/contracts';
import type { FastifyInstance, InjectOptions, LightMyRequestResponse } from 'fastify';

type Response = Promise<LightMyRequestResponse>;

interface TestDevice {
  id: string;
  request(method: InjectOptions['method'], url: string, options?: InjectOptions): Response;
  createHousehold(): Promise<Household>;
  join(code: string, device?: Partial<JoinRequest['device']>): Response;
  report(fields?: object): Response;
  leave(): Response;
  escalate(householdId: string, escalationId?: string): Response;
  listMembers(householdId: string): Promise<Member[]>;
  listPushes(): Promise<Push[]>;
}

/** A device with a new id, whose requests are injected into `server`. */
export function createTestDevice(server: FastifyInstance): TestDevice {
  const id = randomUUID();
  const request: TestDevice['request'] = (method, url, options = {}) =>
    server.inject({
      ...options,
      method,
      url,
      headers: { authorization: `Bearer ${id}`, ...options.headers },
    });

  return {
    id,
    request,
    createHousehold: async () => (await request('POST', '/households')).json(),
    join: (code, device) =>
      request('POST', '/households/join', {
        body: { code, device: { label: 'Phone', battery: 0.8, charging: true, ...device } },
      }),
    report: (fields) =>
      request('PUT', `/devices/${id}`, {
        body: { battery: 0.5, charging: false, lastSeen: '2020-01-01T00:00:00Z', ...fields },
      }),
    leave: () => request('DELETE', `/devices/${id}`),
    escalate: (householdId, escalationId = randomUUID()) =>
      request('POST', `/households/${householdId}/escalate`, { body: { escalationId } }),
    listMembers: async (householdId) =>
      (await request('GET', `/households/${householdId}/devices`)).json(),
    listPushes: async () => (await request('GET', `/devices/${id}/pushes`)).json(),
  };
}

/** Creates a household of two devices, labelled First and Second. */
export async function createTestHousehold(
  server: FastifyInstance,
): Promise<Household & { first: TestDevice; second: TestDevice }> {
  const first = createTestDevice(server);
  const second = createTestDevice(server);
  const household = await first.createHousehold();
  await first.join(household.code, { label: 'First' });
  await second.join(household.code, { label: 'Second' });
  return { ...household, first, second };
}

/** Returns the status and the error code, such as "404 notMember". */
export function formatFailure(response: LightMyRequestResponse): string {
  return `${response.statusCode} ${response.json<{ error: string }>().error}`;
}
