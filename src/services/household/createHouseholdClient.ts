import {
  errorResponseSchema,
  escalationResponseSchema,
  householdSchema,
  memberListSchema,
  pushListSchema,
  type DeviceReport,
  type ErrorCode,
  type JoinRequest,
} from '@emberwatch/contracts';
import * as z from 'zod';

import type { HouseholdClient, HouseholdFailure, HouseholdResult } from '../householdClient';
import { sendHttpRequest, type HttpRequest, type HttpResponse } from '../httpClient';

const FAILURES_BY_ERROR_CODE: Partial<Record<ErrorCode, HouseholdFailure>> = {
  codeNotFound: 'codeNotFound',
  householdFull: 'householdFull',
  rateLimited: 'rateLimited',
  notMember: 'notMember',
};

function createResponseSchema<Value>(status: number, body: z.ZodType<Value>): z.ZodType<Value> {
  return z.object({ status: z.literal(status), body }).transform((response) => response.body);
}

// The status must match exactly: a captive portal answers every request with 200.
const emptyResponseSchema = z.object({ status: z.literal(204) }).transform(() => null);
const createdResponseSchema = createResponseSchema(201, householdSchema);
const joinedResponseSchema = createResponseSchema(200, householdSchema);
const pushesResponseSchema = createResponseSchema(
  200,
  pushListSchema.transform((pushes) => pushes.map(({ id, title, body }) => ({ id, title, body }))),
);
const membersResponseSchema = createResponseSchema(
  200,
  memberListSchema.transform((members) =>
    members.map((member) => ({ ...member, lastSeen: Date.parse(member.lastSeen) })),
  ),
);
const escalatedResponseSchema = createResponseSchema(
  200,
  escalationResponseSchema.transform(({ status }) => status),
);

/** Reads the backend's error code and ignores the status, because a proxy can also return 404. */
function getFailure(response: HttpResponse): HouseholdFailure {
  const errorCode = errorResponseSchema.safeParse(response.body).data?.error;
  return (errorCode && FAILURES_BY_ERROR_CODE[errorCode]) ?? 'unavailable';
}

export function createHouseholdClient(baseUrl: string): HouseholdClient {
  const rootUrl = baseUrl.replace(/\/+$/, '');

  async function sendRequest<Value>(
    deviceId: string,
    { method, path, body }: Pick<HttpRequest, 'method' | 'body'> & { path: string },
    responseSchema: z.ZodType<Value>,
  ): Promise<HouseholdResult<Value>> {
    const headers = { Authorization: `Bearer ${deviceId}` };
    const result = await sendHttpRequest({ method, url: `${rootUrl}${path}`, headers, body });
    if (!result.ok) return { ok: false, failure: 'unavailable' };
    const parsed = responseSchema.safeParse(result.response);
    return parsed.success
      ? { ok: true, value: parsed.data }
      : { ok: false, failure: getFailure(result.response) };
  }

  return {
    createHousehold: (deviceId) =>
      sendRequest(deviceId, { method: 'POST', path: '/households' }, createdResponseSchema),

    joinHousehold: (deviceId, code, device) => {
      const body: JoinRequest = { code, device };
      const path = '/households/join';
      return sendRequest(deviceId, { method: 'POST', path, body }, joinedResponseSchema);
    },

    leaveHousehold: (deviceId) => {
      const path = `/devices/${deviceId}`;
      return sendRequest(deviceId, { method: 'DELETE', path }, emptyResponseSchema);
    },

    reportDevice: (deviceId, report) => {
      const body: DeviceReport = { ...report, lastSeen: new Date(report.lastSeen).toISOString() };
      const path = `/devices/${deviceId}`;
      return sendRequest(deviceId, { method: 'PUT', path, body }, emptyResponseSchema);
    },

    fetchMembers: (deviceId, householdId) => {
      const path = `/households/${householdId}/devices`;
      return sendRequest(deviceId, { method: 'GET', path }, membersResponseSchema);
    },

    removeMember: (deviceId, householdId, memberId) => {
      const path = `/households/${householdId}/members/${memberId}`;
      return sendRequest(deviceId, { method: 'DELETE', path }, emptyResponseSchema);
    },

    sendEscalation: (deviceId, householdId, escalationId) => {
      const body = { escalationId };
      const path = `/households/${householdId}/escalate`;
      return sendRequest(deviceId, { method: 'POST', path, body }, escalatedResponseSchema);
    },

    fetchPushes: (deviceId) => {
      const path = `/devices/${deviceId}/pushes`;
      return sendRequest(deviceId, { method: 'GET', path }, pushesResponseSchema);
    },

    acknowledgePush: (deviceId, pushId) => {
      const path = `/devices/${deviceId}/pushes/${pushId}`;
      return sendRequest(deviceId, { method: 'DELETE', path }, emptyResponseSchema);
    },
  };
}
