import { MINUTE_MS } from '../../domain/time/durations';
import type { HouseholdResult } from '../../services/householdClient';
import type { HouseholdSession } from './householdSession';
import { readBatteryStatus } from './stateReporter';
import type { SyncContext } from './syncContext';
import { createSyncTask } from './syncTask';

const LEAVE_RETRY_INTERVAL_MS = MINUTE_MS;
const SUCCESS: HouseholdResult = { ok: true, value: null };

/** A backend failure is a result. An action rejects only when its storage write fails. */
export interface MembershipActions {
  createHousehold: (label: string) => Promise<HouseholdResult>;
  joinHousehold: (code: string, label: string) => Promise<HouseholdResult>;
  /** Works offline: every state report carries the label. */
  renameDevice: (label: string) => Promise<HouseholdResult>;
  removeMember: (memberId: string) => Promise<HouseholdResult>;
  /** Works offline: the request is repeated until the backend accepts it. */
  leaveHousehold: () => Promise<void>;
}

/** `syncMembers` reports this phone's state and then refreshes the member list. */
export function createMembershipActions(
  { services, stores }: SyncContext,
  session: HouseholdSession,
  syncMembers: () => Promise<void>,
): { actions: MembershipActions; retryPendingLeave: () => void } {
  const getHousehold = stores.household.getState;

  const leaveTask = createSyncTask(services.clock, LEAVE_RETRY_INTERVAL_MS, async () => {
    if (!getHousehold().isLeavePending) return;
    const result = await session.sendRequest((client, deviceId) => client.leaveHousehold(deviceId));
    if (result.ok || result.failure === 'notMember') {
      await getHousehold().saveEnrollment({ isLeavePending: false });
    }
  });

  async function joinHousehold(code: string, label: string): Promise<HouseholdResult> {
    // A leave request that completed after the join would end the new membership.
    await leaveTask.requestRun();
    if (getHousehold().isLeavePending) return { ok: false, failure: 'unavailable' };

    const { level, charging } = await readBatteryStatus(services.battery);
    const result = await session.sendRequest((client, deviceId) =>
      client.joinHousehold(deviceId, code, { label, battery: level, charging }),
    );
    if (!result.ok) return result;
    await getHousehold().saveEnrollment({
      membership: result.value,
      deviceLabel: label,
      wasRemoved: false,
    });
    void syncMembers();
    return SUCCESS;
  }

  async function createHousehold(label: string): Promise<HouseholdResult> {
    const result = await session.sendRequest((client, deviceId) =>
      client.createHousehold(deviceId),
    );
    return result.ok ? joinHousehold(result.value.code, label) : result;
  }

  async function renameDevice(label: string): Promise<HouseholdResult> {
    await getHousehold().saveEnrollment({ deviceLabel: label });
    void syncMembers();
    return SUCCESS;
  }

  async function removeMember(memberId: string): Promise<HouseholdResult> {
    const result = await session.sendMemberRequest((client, deviceId, householdId) =>
      client.removeMember(deviceId, householdId, memberId),
    );
    if (result.ok) {
      const members = getHousehold().members.filter((member) => member.memberId !== memberId);
      getHousehold().setMembers(members, { shouldPersist: true });
      void syncMembers();
    }
    return result;
  }

  async function leaveHousehold(): Promise<void> {
    await getHousehold().saveEnrollment({ membership: null, isLeavePending: true });
    void leaveTask.requestRun();
  }

  function retryPendingLeave(): void {
    if (getHousehold().isLeavePending) leaveTask.requestRunIfDue();
  }

  return {
    actions: { createHousehold, joinHousehold, renameDevice, removeMember, leaveHousehold },
    retryPendingLeave,
  };
}
