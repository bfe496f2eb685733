import { MAX_MEMBER_COUNT, type EscalationStatus, type Household } from '@emberwatch/contracts';

import type {
  EscalationKey,
  JoinResult,
  MemberRecord,
  NewMember,
  PushRecord,
  Repository,
} from '../../server/repository/repository';

type HouseholdRecord = Household & { expiresAt: number | null };
type EscalationRecord = EscalationKey & { status: EscalationStatus; attemptedAt: number };

/** Each method changes the state synchronously, which makes it atomic. */
export function createInMemoryRepository(): Repository {
  let households: HouseholdRecord[] = [];
  let members: MemberRecord[] = [];
  let pushes: PushRecord[] = [];
  let escalations: EscalationRecord[] = [];

  function findMember(deviceIdHash: string): MemberRecord | undefined {
    return members.find((member) => member.deviceIdHash === deviceIdHash);
  }

  function listMembers(householdId: string): MemberRecord[] {
    return members.filter((member) => member.householdId === householdId);
  }

  function findEscalation(key: EscalationKey): EscalationRecord | undefined {
    return escalations.find(
      ({ householdId, escalationId }) =>
        householdId === key.householdId && escalationId === key.escalationId,
    );
  }

  function deletePush(pushTarget: string, pushId: string): void {
    pushes = pushes.filter((push) => push.pushTarget !== pushTarget || push.id !== pushId);
  }

  function removeMember(householdId: string, memberId: string): void {
    const removedMember = listMembers(householdId).find((member) => member.id === memberId);
    if (!removedMember) return;
    members = members.filter((member) => member !== removedMember);
    pushes = pushes.filter((push) => push.pushTarget !== removedMember.pushTarget);
    if (listMembers(householdId).length > 0) return;
    households = households.filter((household) => household.id !== householdId);
    escalations = escalations.filter((escalation) => escalation.householdId !== householdId);
  }

  function joinHousehold(code: string, member: NewMember): JoinResult {
    const household = households.find((candidate) => candidate.code === code);
    if (!household) return 'codeNotFound';

    const previous = findMember(member.deviceIdHash);
    if (previous?.householdId === household.id) {
      const { label, battery, charging, lastSeenAt } = member;
      Object.assign(previous, { label, battery, charging, lastSeenAt });
    } else {
      if (listMembers(household.id).length >= MAX_MEMBER_COUNT) return 'householdFull';
      if (previous) removeMember(previous.householdId, previous.id);
      members.push({ ...member, householdId: household.id, monitoringState: 'off' });
    }
    household.expiresAt = null;
    return { id: household.id, code };
  }

  return {
    createHousehold(household, expiresAt) {
      const isCodeUnused = households.every(({ code }) => code !== household.code);
      if (isCodeUnused) households.push({ ...household, expiresAt });
      return Promise.resolve(isCodeUnused);
    },

    joinHousehold: (code, member) => Promise.resolve(joinHousehold(code, member)),

    removeMember(householdId, memberId) {
      removeMember(householdId, memberId);
      return Promise.resolve();
    },

    updateMember(deviceIdHash, update) {
      const member = findMember(deviceIdHash);
      if (!member) return Promise.resolve(false);
      Object.assign(member, update, {
        label: update.label ?? member.label,
        monitoringState: update.monitoringState ?? member.monitoringState,
      });
      return Promise.resolve(true);
    },

    listHouseholdMembers(deviceIdHash) {
      const caller = findMember(deviceIdHash);
      const householdMembers = caller ? listMembers(caller.householdId) : [];
      return Promise.resolve(householdMembers.map((member) => ({ ...member })));
    },

    addPushes(newPushes) {
      for (const push of newPushes) {
        deletePush(push.pushTarget, push.id);
        if (members.some((member) => member.pushTarget === push.pushTarget)) pushes.unshift(push);
      }
      return Promise.resolve();
    },

    listPushes(deviceIdHash, sentAfter) {
      const member = findMember(deviceIdHash);
      if (!member) return Promise.resolve(null);
      return Promise.resolve(
        pushes.filter((push) => push.pushTarget === member.pushTarget && push.sentAt > sentAfter),
      );
    },

    deletePush(pushTarget, pushId) {
      deletePush(pushTarget, pushId);
      return Promise.resolve();
    },

    getEscalationStatus: (key) => Promise.resolve(findEscalation(key)?.status ?? null),

    saveEscalationStatus(key, status, now) {
      const previous = findEscalation(key);
      escalations = escalations.filter((escalation) => escalation !== previous);
      escalations.push({ ...key, status, attemptedAt: now });
      return Promise.resolve();
    },

    deleteExpired(cutoffs) {
      households = households.filter(
        ({ expiresAt }) => expiresAt === null || expiresAt > cutoffs.expiresAt,
      );
      pushes = pushes.filter(({ sentAt }) => sentAt > cutoffs.sentAt);
      escalations = escalations.filter(({ attemptedAt }) => attemptedAt > cutoffs.attemptedAt);
      return Promise.resolve();
    },

    checkConnection: () => Promise.resolve(),
  };
}
