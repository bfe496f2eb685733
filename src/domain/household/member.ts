import * as z from 'zod';

import { MINUTE_MS, SECOND_MS } from '../time/durations';
import { timestampSchema } from '../time/timestamp';

const RECENTLY_SEEN_MAX_AGE_MS = 5 * MINUTE_MS;

/** One phone of the household, as the backend last described it. */
export const memberSchema = z.object({
  memberId: z.string(),
  label: z.string(),
  /** 0..1, or null when unknown. */
  battery: z.number().nullable(),
  charging: z.boolean().nullable(),
  monitoringState: z.enum(['off', 'monitoring', 'standby']),
  /** Time of the member's last report on the server's clock. Never compare it with the local clock. */
  lastSeen: timestampSchema,
  /** Age of the member's last report at `fetchedAt`, measured by the server. */
  lastSeenAgeSec: z.number(),
  /** Time of the fetch on this phone's clock. */
  fetchedAt: timestampSchema,
  isCurrentDevice: z.boolean(),
});
export type Member = z.infer<typeof memberSchema>;

/** Adds the local time since the fetch to the server's age, so a clock offset has no effect. */
export function getLastSeenAgeMs(member: Member, now: number): number {
  return member.lastSeenAgeSec * SECOND_MS + Math.max(0, now - member.fetchedAt);
}

/** Returns true when the member reported within the last 5 min. */
export function isRecentlySeen(member: Member, now: number): boolean {
  return getLastSeenAgeMs(member, now) <= RECENTLY_SEEN_MAX_AGE_MS;
}

export function getOtherMembers(members: readonly Member[]): Member[] {
  return members.filter((member) => !member.isCurrentDevice);
}

/** Returns the other phones that a push would ring: in a night or on standby, and recently seen. */
export function getListeningMembers(members: readonly Member[], now: number): Member[] {
  return getOtherMembers(members).filter(
    (member) => member.monitoringState !== 'off' && isRecentlySeen(member, now),
  );
}

/** Compares two lists, ignoring the values that change at every report: times and battery level. */
export function haveMembersChanged(previous: readonly Member[], next: readonly Member[]): boolean {
  const serializeMembers = (members: readonly Member[]): string =>
    JSON.stringify(
      members.map((member) => [
        member.memberId,
        member.label,
        member.charging,
        member.monitoringState,
      ]),
    );
  return serializeMembers(previous) !== serializeMembers(next);
}

/** Returns the other phones that were last known to be running a night, however long ago. */
export function getMonitoringMembers(members: readonly Member[]): Member[] {
  return getOtherMembers(members).filter((member) => member.monitoringState === 'monitoring');
}
