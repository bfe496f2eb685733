import { getSilentPhoneTriggers } from '../../domain/household/incomingAlert';
import { haveMembersChanged } from '../../domain/household/member';
import { MINUTE_MS } from '../../domain/time/durations';
import type { HouseholdSession } from './householdSession';
import type { SyncContext } from './syncContext';
import { createSyncTask, type SyncTask } from './syncTask';

const REFRESH_INTERVAL_MS = MINUTE_MS;

/** Fetches the member list. On standby it also rings for a monitoring phone that is silent. */
export function createMemberRefresher(
  { services, stores }: SyncContext,
  session: HouseholdSession,
): SyncTask {
  return createSyncTask(services.clock, REFRESH_INTERVAL_MS, async () => {
    const result = await session.sendMemberRequest((client, deviceId, householdId) =>
      client.fetchMembers(deviceId, householdId),
    );
    const household = stores.household.getState();
    if (household.membership === null) return;
    stores.household.setState({ connection: result.ok ? 'online' : 'offline' });
    if (!result.ok) return;

    const now = services.clock.getTime();
    const { mode } = stores.monitor.getState();
    const members = result.value.map((member) => ({ ...member, fetchedAt: now }));
    // During a night, a new age or battery level alone is not worth a storage write.
    const shouldPersist = mode === 'off' || haveMembersChanged(household.members, members);
    household.setMembers(members, { shouldPersist });
    if (mode !== 'standby') return;
    for (const trigger of getSilentPhoneTriggers(members)) household.fireAlert(trigger, now);
  });
}
