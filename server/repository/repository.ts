import type { EscalationStatus, Household, MonitoringState } from '@emberwatch/contracts';

/** The fields that a device reports. An omitted field keeps its stored value. */
interface MemberUpdate {
  label?: string;
  battery: number | null;
  charging: boolean | null;
  monitoringState?: MonitoringState;
  lastSeenAt: number;
}

export interface MemberRecord extends Required<MemberUpdate> {
  id: string;
  householdId: string;
  /** SHA-256 of the device id. The id itself is a credential and is never stored. */
  deviceIdHash: string;
  pushTarget: string;
}

export type NewMember = Omit<MemberRecord, 'householdId' | 'monitoringState'>;

export type JoinResult = Household | 'codeNotFound' | 'householdFull';

export interface PushRecord {
  id: string;
  pushTarget: string;
  title: string;
  body: string;
  sentAt: number;
}

export interface EscalationKey {
  householdId: string;
  escalationId: string;
}

/** Each method is atomic. Instants are epoch milliseconds. */
export interface Repository {
  /** Returns false when the code is in use. The first join cancels `expiresAt`. */
  createHousehold(household: Household, expiresAt: number): Promise<boolean>;
  /**
   * An existing member keeps its id, push target and monitoring state. A member of another
   * household is moved out of it, unless the join is refused.
   */
  joinHousehold(code: string, member: NewMember): Promise<JoinResult>;
  /** Returns false when the device is not a member. */
  updateMember(deviceIdHash: string, update: MemberUpdate): Promise<boolean>;
  /** Returns the members of the device's household in order of joining, or [] for a non-member. */
  listHouseholdMembers(deviceIdHash: string): Promise<MemberRecord[]>;
  /** Also deletes the member's pushes, and the household when no member remains. */
  removeMember(householdId: string, memberId: string): Promise<void>;
  /** Replaces a push with the same id and target. Skips a target that is no longer a member. */
  addPushes(pushes: PushRecord[]): Promise<void>;
  /** Returns the device's pushes newest first, or null for a non-member. */
  listPushes(deviceIdHash: string, sentAfter: number): Promise<PushRecord[] | null>;
  deletePush(pushTarget: string, pushId: string): Promise<void>;
  getEscalationStatus(key: EscalationKey): Promise<EscalationStatus | null>;
  saveEscalationStatus(key: EscalationKey, status: EscalationStatus, now: number): Promise<void>;
  /** Deletes the households, pushes and escalations whose instant is at or before its cutoff. */
  deleteExpired(cutoffs: { expiresAt: number; sentAt: number; attemptedAt: number }): Promise<void>;
  checkConnection(): Promise<void>;
}

/** The storage is unreachable or timed out. The same call can succeed later. */
export class RepositoryUnavailableError extends Error {
  override readonly name = 'RepositoryUnavailableError';

  constructor(cause: unknown) {
    super('The repository is unavailable', { cause });
  }
}
