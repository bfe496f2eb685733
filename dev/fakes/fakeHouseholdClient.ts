import { MAX_MEMBER_COUNT, normalizeHouseholdCode } from '@emberwatch/contracts';

import type { Push } from '../../src/domain/household/incomingAlert';
import type { Member } from '../../src/domain/household/member';
import type { Membership } from '../../src/domain/household/membership';
import { SECOND_MS } from '../../src/domain/time/durations';
import type {
  DeviceReport,
  HouseholdClient,
  HouseholdFailure,
  HouseholdResult,
} from '../../src/services/householdClient';

export const FAKE_HOUSEHOLD: Membership = { id: 'household-1', code: 'K7M4RX' };
const FAKE_PUSH_TEXT = {
  title: 'An alert needs you',
  body: 'Nobody has answered an alert on another phone.',
};

const CURRENT_MEMBER_ID = 'member-current';

type Method = keyof HouseholdClient;
/** `hang` never settles, which is worse than the real client's 10 s deadline allows. */
type Fault = HouseholdFailure | 'hang';

/** A null `lastSeen` means that the phone keeps reporting, so it is always seen just now. */
type Phone = Pick<Member, 'label' | 'battery' | 'charging' | 'monitoringState'> & {
  lastSeen: number | null;
};

/** One household, seen from the phone under test. */
export interface FakeHouseholdBackend {
  client: HouseholdClient;
  /** Adds another phone, by default "Sam’s phone", charging and on standby. Returns its memberId. */
  addPhone: (overrides?: Partial<Phone>) => string;
  updatePhone: (memberId: string, changes: Partial<Phone>) => void;
  /** Removes the phone under test, as another member would. */
  removeCurrentPhone: () => void;
  /** Adds a push to the inbox of the phone under test. */
  sendPush: () => void;
  /** Applies `fault` to `methods`, or to every method. Null restores normal responses. */
  setFault: (fault: Fault | null, methods?: Method[]) => void;
  getLabels: () => string[];
  /** The unacknowledged pushes of the phone under test. */
  getInbox: () => Push[];
  /** Each call, including those that failed. */
  calls: Method[];
  reports: DeviceReport[];
  /** The id of each escalation that was pushed to the other phones. */
  escalationIds: string[];
}

const DEFAULT_PHONE: Phone = {
  label: 'Sam’s phone',
  battery: 0.8,
  charging: true,
  monitoringState: 'standby',
  lastSeen: null,
};

function createSuccess<Value>(value: Value): HouseholdResult<Value> {
  return { ok: true, value };
}

function createFailure(failure: HouseholdFailure): HouseholdResult<never> {
  return { ok: false, failure };
}

export function createFakeHouseholdBackend(): FakeHouseholdBackend {
  const phones = new Map<string, Phone>();
  const calls: Method[] = [];
  const reports: DeviceReport[] = [];
  const escalationIds: string[] = [];
  let inbox: Push[] = [];
  let activeFault: { fault: Fault; methods?: Method[] } | null = null;
  let nextId = 1;

  function handleRequest<Value>(
    method: Method,
    getResponse: () => HouseholdResult<Value>,
  ): Promise<HouseholdResult<Value>> {
    calls.push(method);
    if (!activeFault || activeFault.methods?.includes(method) === false) {
      return Promise.resolve(getResponse());
    }
    const { fault } = activeFault;
    return fault === 'hang' ? new Promise(() => undefined) : Promise.resolve(createFailure(fault));
  }

  function handleMemberRequest<Value>(
    method: Method,
    getResponse: () => Value,
  ): Promise<HouseholdResult<Value>> {
    return handleRequest(method, () =>
      phones.has(CURRENT_MEMBER_ID) ? createSuccess(getResponse()) : createFailure('notMember'),
    );
  }

  function removePhone(memberId: string): null {
    phones.delete(memberId);
    return null;
  }

  const client: HouseholdClient = {
    createHousehold: () => handleRequest('createHousehold', () => createSuccess(FAKE_HOUSEHOLD)),
    joinHousehold: (_deviceId, code, device) =>
      handleRequest('joinHousehold', () => {
        if (normalizeHouseholdCode(code) !== FAKE_HOUSEHOLD.code)
          return createFailure('codeNotFound');
        if (phones.size >= MAX_MEMBER_COUNT) return createFailure('householdFull');
        phones.set(CURRENT_MEMBER_ID, { ...device, monitoringState: 'off', lastSeen: Date.now() });
        return createSuccess({ ...FAKE_HOUSEHOLD });
      }),
    leaveHousehold: () =>
      handleMemberRequest('leaveHousehold', () => removePhone(CURRENT_MEMBER_ID)),
    reportDevice: (_deviceId, report) =>
      handleMemberRequest('reportDevice', () => {
        reports.push(report);
        phones.set(CURRENT_MEMBER_ID, { ...report, lastSeen: Date.now() });
        return null;
      }),
    fetchMembers: () =>
      handleMemberRequest('fetchMembers', () =>
        Array.from(phones, ([memberId, phone]) => {
          const lastSeen = phone.lastSeen ?? Date.now();
          const lastSeenAgeSec = Math.floor((Date.now() - lastSeen) / SECOND_MS);
          const isCurrentDevice = memberId === CURRENT_MEMBER_ID;
          return { ...phone, memberId, lastSeen, lastSeenAgeSec, isCurrentDevice };
        }),
      ),
    removeMember: (_deviceId, _householdId, memberId) =>
      handleMemberRequest('removeMember', () => removePhone(memberId)),
    sendEscalation: (_deviceId, _householdId, escalationId) =>
      handleMemberRequest('sendEscalation', () => {
        if (phones.size === 1) return 'noRecipients';
        if (!escalationIds.includes(escalationId)) escalationIds.push(escalationId);
        return 'sent';
      }),
    fetchPushes: () => handleMemberRequest('fetchPushes', () => inbox),
    acknowledgePush: (_deviceId, pushId) =>
      handleMemberRequest('acknowledgePush', () => {
        inbox = inbox.filter((push) => push.id !== pushId);
        return null;
      }),
  };

  return {
    client,
    calls,
    reports,
    escalationIds,
    addPhone(overrides) {
      const memberId = `member-${nextId++}`;
      phones.set(memberId, { ...DEFAULT_PHONE, ...overrides });
      return memberId;
    },
    updatePhone(memberId, changes) {
      const phone = phones.get(memberId);
      if (!phone) throw new RangeError(`No phone has memberId ${memberId}`);
      phones.set(memberId, { ...phone, ...changes });
    },
    removeCurrentPhone() {
      removePhone(CURRENT_MEMBER_ID);
    },
    sendPush() {
      inbox = [{ id: `push-${nextId++}`, ...FAKE_PUSH_TEXT }, ...inbox];
    },
    setFault(fault, methods) {
      activeFault = fault === null ? null : { fault, methods };
    },
    getLabels: () => Array.from(phones.values(), (phone) => phone.label),
    getInbox: () => inbox,
  };
}
