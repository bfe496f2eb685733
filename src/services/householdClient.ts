import type { Push } from '../domain/household/incomingAlert';
import type { Member } from '../domain/household/member';
import type { EscalationStatus, Membership } from '../domain/household/membership';

/**
 * `notMember` and `codeNotFound` are reported only when the backend itself says so.
 * `unavailable` covers a timeout, a network error, a server error and a malformed response.
 */
export type HouseholdFailure =
  'codeNotFound' | 'householdFull' | 'rateLimited' | 'notMember' | 'unavailable';

export type HouseholdResult<Value = null> =
  { ok: true; value: Value } | { ok: false; failure: HouseholdFailure };

type DeviceDetails = Pick<Member, 'label' | 'battery' | 'charging'>;
export type DeviceReport = DeviceDetails & Pick<Member, 'monitoringState' | 'lastSeen'>;
type FetchedMember = Omit<Member, 'fetchedAt'>;
type EscalationOutcome = Exclude<EscalationStatus, 'sending'>;

/** `deviceId` is the caller's credential. No method rejects, and each request ends within 10 s. */
export interface HouseholdClient {
  createHousehold: (deviceId: string) => Promise<HouseholdResult<Membership>>;
  joinHousehold: (
    deviceId: string,
    code: string,
    device: DeviceDetails,
  ) => Promise<HouseholdResult<Membership>>;
  leaveHousehold: (deviceId: string) => Promise<HouseholdResult>;
  reportDevice: (deviceId: string, report: DeviceReport) => Promise<HouseholdResult>;
  fetchMembers: (
    deviceId: string,
    householdId: string,
  ) => Promise<HouseholdResult<FetchedMember[]>>;
  removeMember: (
    deviceId: string,
    householdId: string,
    memberId: string,
  ) => Promise<HouseholdResult>;
  sendEscalation: (
    deviceId: string,
    householdId: string,
    escalationId: string,
  ) => Promise<HouseholdResult<EscalationOutcome>>;
  fetchPushes: (deviceId: string) => Promise<HouseholdResult<Push[]>>;
  acknowledgePush: (deviceId: string, pushId: string) => Promise<HouseholdResult>;
}
