import { callWithTimeout } from '../../services/callWithTimeout';
import type { Unsubscribe } from '../../services/deviceServices';
import { createEscalationSender } from './escalationSender';
import { createHouseholdSession, REQUEST_TIMEOUT_MS } from './householdSession';
import { createInboxReader } from './inboxReader';
import { createMemberRefresher } from './memberRefresher';
import { createMembershipActions, type MembershipActions } from './membershipActions';
import { createStateReporter } from './stateReporter';
import type { SyncContext } from './syncContext';

export interface HouseholdSync extends MembershipActions {
  /** Reports this phone's state and subscribes to device events. Call it after the stores load. */
  startSync: () => void;
  stopSync: () => void;
  /** Starts each request that is due, and returns without waiting for any. */
  runDueTasks: () => void;
  /** Starts each request that is due, and waits for at most REQUEST_TIMEOUT_MS. Never rejects. */
  completeDueTasks: () => Promise<void>;
  /** Never rejects. A failure sets `connection` to `offline` and keeps the last-known list. */
  refreshMembers: () => Promise<void>;
  /** Stops the incoming alert at once, without waiting for storage or the backend. */
  acknowledgeIncomingAlert: () => void;
}

export function createHouseholdSync(context: SyncContext): HouseholdSync {
  const { services, stores } = context;
  const session = createHouseholdSession(context);
  const reporter = createStateReporter(context, session);
  const memberRefresher = createMemberRefresher(context, session);
  const inboxReader = createInboxReader(context, session);
  const escalationSender = createEscalationSender(context, session);
  const { actions, retryPendingLeave } = createMembershipActions(context, session, syncMembers);
  let subscriptions: Unsubscribe[] = [];

  async function syncMembers(): Promise<void> {
    await reporter.requestRun();
    await memberRefresher.requestRun();
  }

  function runAllTasks(): void {
    void reporter.requestRun();
    void memberRefresher.requestRun();
    void inboxReader.requestRun();
  }

  function runDueTasks(): void {
    escalationSender.sendEscalationIfDue();
    retryPendingLeave();
    if (stores.household.getState().membership === null) return;

    const isActive =
      stores.monitor.getState().mode !== 'off' || services.lifecycle.isInForeground();
    // A lost end-of-night report would later ring the phones on standby, so it is always retried.
    if (isActive || reporter.hasFailed()) reporter.requestRunIfDue();
    if (!isActive) return;
    memberRefresher.requestRunIfDue();
    inboxReader.requestRunIfDue();
  }

  async function completeDueTasks(): Promise<void> {
    runDueTasks();
    const tasks = [escalationSender, reporter, memberRefresher, inboxReader];
    const runs = Promise.all(tasks.map((task) => task.waitForRun()));
    await callWithTimeout(() => runs, REQUEST_TIMEOUT_MS, []);
  }

  function stopSync(): void {
    subscriptions.forEach((unsubscribe) => unsubscribe());
    subscriptions = [];
  }

  function startSync(): void {
    stopSync();
    subscriptions = [
      services.lifecycle.subscribeToForeground(runAllTasks),
      services.battery.subscribe(() => void reporter.reportPowerChange()),
      stores.monitor.subscribe((state, previousState) => {
        if (state.mode !== previousState.mode) runAllTasks();
      }),
    ];
    runAllTasks();
  }

  function acknowledgeIncomingAlert(): void {
    stores.household.getState().clearAlert();
    void inboxReader.requestRun();
  }

  return {
    ...actions,
    startSync,
    stopSync,
    runDueTasks,
    completeDueTasks,
    refreshMembers: memberRefresher.requestRun,
    acknowledgeIncomingAlert,
  };
}
