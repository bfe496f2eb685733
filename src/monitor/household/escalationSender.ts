import type { EscalationStatus } from '../../domain/household/membership';
import { SECOND_MS } from '../../domain/time/durations';
import type { HouseholdSession } from './householdSession';
import type { SyncContext } from './syncContext';
import { createSyncTask, type SyncTask } from './syncTask';

const RETRY_INTERVAL_MS = 15 * SECOND_MS;

interface EscalationSender extends Pick<SyncTask, 'waitForRun'> {
  /** Sends a new escalation at once, and repeats one that has not reached another phone. */
  sendEscalationIfDue: () => void;
}

export function createEscalationSender(
  { services, stores }: SyncContext,
  session: HouseholdSession,
): EscalationSender {
  let currentId: string | null = null;

  function setStatus(escalationStatus: EscalationStatus | null): void {
    stores.household.setState({ escalationStatus });
  }

  const task = createSyncTask(services.clock, RETRY_INTERVAL_MS, async () => {
    const escalationId = currentId;
    if (escalationId === null) return;
    const result = await session.sendMemberRequest((client, deviceId, householdId) =>
      client.sendEscalation(deviceId, householdId, escalationId),
    );
    if (escalationId !== currentId) return;
    if (result.ok) setStatus(result.value);
    else setStatus(result.failure === 'notMember' ? 'noRecipients' : 'failed');
  });

  function sendEscalationIfDue(): void {
    const { escalationId } = stores.monitor.getState();
    if (escalationId !== currentId) {
      currentId = escalationId;
      setStatus(escalationId === null ? null : 'sending');
      void task.requestRun();
    } else if (escalationId !== null && stores.household.getState().escalationStatus !== 'sent') {
      task.requestRunIfDue();
    }
  }

  return { sendEscalationIfDue, waitForRun: task.waitForRun };
}
