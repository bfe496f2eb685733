import type { Push } from '../../domain/household/incomingAlert';
import { SECOND_MS } from '../../domain/time/durations';
import type { HouseholdSession } from './householdSession';
import type { SyncContext } from './syncContext';
import { createSyncTask, type SyncTask } from './syncTask';

const INBOX_INTERVAL_MS = 15 * SECOND_MS;

/**
 * Rings for each new push. A push that has rung and is no longer ringing was acknowledged, so each
 * read deletes it until the backend stops returning it.
 */
export function createInboxReader(
  { services, stores }: SyncContext,
  session: HouseholdSession,
): SyncTask {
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

  return createSyncTask(services.clock, INBOX_INTERVAL_MS, async () => {
    const result = await session.sendMemberRequest((client, deviceId) =>
      client.fetchPushes(deviceId),
    );
    if (result.ok) await handlePushes(result.value);
  });
}
