import { SECOND_MS } from '../../domain/time/durations';
import { callWithTimeout } from '../../services/callWithTimeout';
import type { HouseholdClient, HouseholdResult } from '../../services/householdClient';
import { createDeviceIdLoader } from './deviceId';
import type { SyncContext } from './syncContext';

/** Longer than the client's own deadline, because it also covers the secure storage read. */
export const REQUEST_TIMEOUT_MS = 12 * SECOND_MS;

const UNAVAILABLE: HouseholdResult<never> = { ok: false, failure: 'unavailable' };
const NOT_MEMBER: HouseholdResult<never> = { ok: false, failure: 'notMember' };

/** Supplies the credential to each request. No method rejects. */
export interface HouseholdSession {
  sendRequest: <Value>(
    callClient: (client: HouseholdClient, deviceId: string) => Promise<HouseholdResult<Value>>,
  ) => Promise<HouseholdResult<Value>>;
  /** Fails with `notMember` when this phone has no household, and records a removal. */
  sendMemberRequest: <Value>(
    callClient: (
      client: HouseholdClient,
      deviceId: string,
      householdId: string,
    ) => Promise<HouseholdResult<Value>>,
  ) => Promise<HouseholdResult<Value>>;
}

export function createHouseholdSession({ services, stores }: SyncContext): HouseholdSession {
  const loadDeviceId = createDeviceIdLoader(services);

  const sendRequest: HouseholdSession['sendRequest'] = async (callClient) => {
    const client = services.household;
    if (client === null) return UNAVAILABLE;
    return callWithTimeout(
      async () => callClient(client, await loadDeviceId()),
      REQUEST_TIMEOUT_MS,
      UNAVAILABLE,
    );
  };

  const sendMemberRequest: HouseholdSession['sendMemberRequest'] = async (callClient) => {
    const { membership } = stores.household.getState();
    if (membership === null) return NOT_MEMBER;
    const result = await sendRequest((client, deviceId) =>
      callClient(client, deviceId, membership.id),
    );
    // Discards a response that belongs to a membership which ended while it was in flight.
    if (stores.household.getState().membership !== membership) return NOT_MEMBER;
    if (!result.ok && result.failure === 'notMember') stores.household.getState().markRemoved();
    return result;
  };

  return { sendRequest, sendMemberRequest };
}
