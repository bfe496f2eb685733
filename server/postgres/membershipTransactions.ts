import { MAX_MEMBER_COUNT, type Household } from '@emberwatch/contracts';

import type { JoinResult, NewMember } from '../repository/repository';
import type { RunQuery } from './database';

// Each function here must run in a transaction. It locks a household's row before it changes the
// members, so the member limit and the deletion of an empty household hold under concurrency.

export async function removeMember(
  runQuery: RunQuery,
  householdId: string,
  memberId: string,
): Promise<void> {
  await runQuery({
    text: 'SELECT FROM households WHERE id = $1 FOR UPDATE',
    values: [householdId],
  });
  await runQuery({
    text: 'DELETE FROM members WHERE household_id = $1 AND id = $2',
    values: [householdId, memberId],
  });
  await runQuery({
    text: `DELETE FROM households
           WHERE id = $1 AND NOT EXISTS (SELECT FROM members WHERE household_id = $1)`,
    values: [householdId],
  });
}

export async function joinHousehold(
  runQuery: RunQuery,
  code: string,
  member: NewMember,
): Promise<JoinResult> {
  // Serializes the joins of one device, which may not have a row to lock yet.
  await runQuery({
    text: 'SELECT pg_advisory_xact_lock(hashtextextended($1, 0))',
    values: [member.deviceIdHash],
  });
  const [previous] = await runQuery<{ id: string; householdId: string }>({
    text: 'SELECT id, household_id AS "householdId" FROM members WHERE device_id_hash = $1',
    values: [member.deviceIdHash],
  });
  // Locking in id order prevents a deadlock between two devices that swap households.
  const lockedHouseholds = await runQuery<Household>({
    text: 'SELECT id, code FROM households WHERE code = $1 OR id = $2 ORDER BY id FOR UPDATE',
    values: [code, previous?.householdId],
  });
  const household = lockedHouseholds.find((candidate) => candidate.code === code);
  if (!household) return 'codeNotFound';

  const otherMembers = await runQuery({
    text: 'SELECT FROM members WHERE household_id = $1 AND device_id_hash <> $2',
    values: [household.id, member.deviceIdHash],
  });
  if (otherMembers.length >= MAX_MEMBER_COUNT) return 'householdFull';

  if (previous && previous.householdId !== household.id) {
    await removeMember(runQuery, previous.householdId, previous.id);
  }
  await upsertMember(runQuery, household.id, member);
  await runQuery({
    text: 'UPDATE households SET expires_at = NULL WHERE id = $1',
    values: [household.id],
  });
  return household;
}

async function upsertMember(
  runQuery: RunQuery,
  householdId: string,
  member: NewMember,
): Promise<void> {
  await runQuery({
    text: `INSERT INTO members
             (id, household_id, device_id_hash, push_target, label, battery, charging, last_seen_at)
           VALUES ($1, $2, $3, $4, $5, $6, $7, $8)
           ON CONFLICT (device_id_hash) DO UPDATE
           SET label = $5, battery = $6, charging = $7, last_seen_at = $8`,
    values: [
      member.id,
      householdId,
      member.deviceIdHash,
      member.pushTarget,
      member.label,
      member.battery,
      member.charging,
      new Date(member.lastSeenAt),
    ],
  });
}
