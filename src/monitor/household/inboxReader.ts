import {
  createOfflineTrigger,
  OUTAGE_THRESHOLD_MS,
  type Push,
} from '../../domain/household/incomingAlert';
import { SECOND_MS } from '../../domain/time/durations';
import type { HouseholdSession } from './householdSession';
import type { SyncContext } from './syncContext';
import { createSyncTask, type SyncTask } from './syncTask';

const INBOX_INTERVAL_MS = 15 * SECOND_MS;

interface InboxReader extends SyncTask {
  /** Restarts the count towards OUTAGE_THRESHOLD_MS, which covers one standby only. */
  resetOutage: () => void;
}

/**
 * Rings for each new push. A push that has rung and is no longer ringing was acknowledged, so each
 * read deletes it until the backend stops returning it.
 */
export function createInboxReader(
  { services, stores }: SyncContext,
  session: HouseholdSession,
): InboxReader {
  let offlineSince: number | null = null;

  function trackStandbyOutage(isOffline: boolean): void {
    const isOnStandby = stores.monitor.getState().mode === 'standby';
    if (!isOffline || !isOnStandby) {
      offlineSince = null;
      return;
    }
    const now = services.clock.getTime();
    offlineSince ??= now;
    if (now - offlineSince < OUTAGE_THRESHOLD_MS) return;
    stores.household.getState().fireAlert(createOfflineTrigger(offlineSince), now);
  }

  async function handlePushes(pushes: Push[]): Promise<void> {
    for (const push of pushes) {
      stores.household.getState().fireAlert({ ...push, kind: 'push' }, services.clock.getTime());
    }
    if (stores.household.getState().incomingAlert !== null) return;
    await Promise.all(
      pushes.map((push) =>
        session.sendMemberRequest((client, deviceId) => client.acknowledgePush(deviceId, push.id)),
      ),
    );
  }

  const task = createSyncTask(services.clock, INBOX_INTERVAL_MS, async () => {
    const result = await session.sendMemberRequest((client, deviceId) =>
      client.fetchPushes(deviceId),
    );
    trackStandbyOutage(!result.ok && result.failure !== 'notMember');
    if (result.ok) await handlePushes(result.value);
  });

  function resetOutage(): void {
    offlineSince = null;
  }

  return { ...task, resetOutage };
}
