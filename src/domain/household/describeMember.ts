import { formatElapsedTime } from '../time/formatDuration';
import { getLastSeenAgeMs, isRecentlySeen, type Member } from './member';

export const MONITORING_STATE_LABELS: Record<Member['monitoringState'], string> = {
  off: 'Alarms off',
  monitoring: 'Watching',
  standby: 'On standby',
};

export function describeCharging(charging: boolean | null): string {
  if (charging === null) return 'Charging unknown';
  return charging ? 'Charging' : 'Unplugged';
}

/** Returns "seen just now", "seen 3 min ago" or, beyond 5 min, "last seen 2 h ago". */
export function describeLastSeen(member: Member, now: number): string {
  const elapsedTime = formatElapsedTime(now - getLastSeenAgeMs(member, now), now);
  return `${isRecentlySeen(member, now) ? 'seen' : 'last seen'} ${elapsedTime}`;
}
