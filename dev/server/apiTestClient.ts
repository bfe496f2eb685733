import { randomUUID } from 'node:crypto';

import type { Household, JoinRequest, Member, Push } from '@emberwatch/contracts';
import type { FastifyInstance, InjectOptions, LightMyRequestResponse } from 'fastify';

type Response = Promise<LightMyRequestResponse>;

interface TestDevice {
  id: string;
  sendRequest(method: InjectOptions['method'], url: string, options?: InjectOptions): Response;
  createHousehold(): Promise<Household>;
  joinHousehold(code: string, device?: Partial<JoinRequest['device']>): Response;
  reportState(fields?: object): Response;
  leaveHousehold(): Response;
  sendEscalation(householdId: string, escalationId?: string): Response;
  listMembers(householdId: string): Promise<Member[]>;
  listPushes(): Promise<Push[]>;
}

/** A device with a new id, whose requests are injected into `server`. */
export function createTestDevice(server: FastifyInstance): TestDevice {
  const id = randomUUID();
  const sendRequest: TestDevice['sendRequest'] = (method, url, options = {}) =>
    server.inject({
      ...options,
      method,
      url,
      headers: { authorization: `Bearer ${id}`, ...options.headers },
    });

  return {
    id,
    sendRequest,
    createHousehold: async () => (await sendRequest('POST', '/households')).json(),
    joinHousehold: (code, device) =>
      sendRequest('POST', '/households/join', {
        body: { code, device: { label: 'Phone', battery: 0.8, charging: true, ...device } },
      }),
    reportState: (fields) =>
      sendRequest('PUT', `/devices/${id}`, {
        body: { battery: 0.5, charging: false, lastSeen: '2020-01-01T00:00:00Z', ...fields },
      }),
    leaveHousehold: () => sendRequest('DELETE', `/devices/${id}`),
    sendEscalation: (householdId, escalationId = randomUUID()) =>
      sendRequest('POST', `/households/${householdId}/escalate`, { body: { escalationId } }),
    listMembers: async (householdId) =>
      (await sendRequest('GET', `/households/${householdId}/devices`)).json(),
    listPushes: async () => (await sendRequest('GET', `/devices/${id}/pushes`)).json(),
  };
}

/** Creates a household of two devices, labelled First and Second. */
export async function createTestHousehold(
  server: FastifyInstance,
): Promise<Household & { first: TestDevice; second: TestDevice }> {
  const first = createTestDevice(server);
  const second = createTestDevice(server);
  const household = await first.createHousehold();
  await first.joinHousehold(household.code, { label: 'First' });
  await second.joinHousehold(household.code, { label: 'Second' });
  return { ...household, first, second };
}

/** Returns the status and the error code, such as "404 notMember". */
export function formatFailure(response: LightMyRequestResponse): string {
  return `${response.statusCode} ${response.json<{ error: string }>().error}`;
}
