import { ApiError } from '../http/apiError';
import type { MemberRecord, Repository } from '../repository/repository';

interface Membership {
  caller: MemberRecord;
  /** Includes the caller. */
  members: MemberRecord[];
}

/** Throws `notMember` unless the device is in a household, and in `householdId` when given. */
export async function requireMembership(
  repository: Repository,
  deviceIdHash: string,
  householdId?: string,
): Promise<Membership> {
  const members = await repository.listHouseholdMembers(deviceIdHash);
  const caller = members.find((member) => member.deviceIdHash === deviceIdHash);
  if (!caller || (householdId !== undefined && caller.householdId !== householdId)) {
    throw new ApiError('notMember');
  }
  return { caller, members };
}
