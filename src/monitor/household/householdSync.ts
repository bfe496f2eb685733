import type { Unsubscribe } from '../../services/deviceServices';
import { createEscalationSender } from './escalationSender';
import { createHouseholdSession } from './householdSession';
import { createInboxReader } from './inboxReader';
import { createMemberRefresher } from './memberRefresher';
import { createMembershipActions, type MembershipActions } from './membershipActions';
import { createStateReporter } from './stateReporter';
import type { SyncContext } from './syncContext';

export interface HouseholdSync extends MembershipActions {
  /** Reports this phone's state and subscribes to device events. Call it after the stores load. */
  start: () => void;
  stop: () => void;
  /** Starts each request that is due, and returns without waiting for any. */
  tick: () => void;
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
  const { actions, retryPendingLeave } = createMembershipActions(context, session, synchronize);
  let subscriptions: Unsubscribe[] = [];

  async function synchronize(): Promise<void> {
    await reporter.run();
    await memberRefresher.run();
  }

  function runAllTasks(): void {
    void reporter.run();
    void memberRefresher.run();
    void inboxReader.run();
  }

  function handleModeChange(): void {
    inboxReader.resetOutage();
    runAllTasks();
  }

  function tick(): void {
    escalationSender.tick();
    retryPendingLeave();
    if (stores.household.getState().membership === null) return;

    const isActive =
      stores.monitor.getState().mode !== 'off' || services.lifecycle.isInForeground();
    // A lost end-of-night report would later ring the phones on standby, so it is always retried.
    if (isActive || reporter.hasFailed()) reporter.runIfDue();
    if (!isActive) return;
    memberRefresher.runIfDue();
    inboxReader.runIfDue();
  }

  function stop(): void {
    subscriptions.forEach((unsubscribe) => unsubscribe());
    subscriptions = [];
  }

  function start(): void {
    stop();
    subscriptions = [
      services.lifecycle.subscribeToForeground(runAllTasks),
      services.battery.subscribe(() => void reporter.reportPowerChange()),
      stores.monitor.subscribe((state, previousState) => {
        if (state.mode !== previousState.mode) handleModeChange();
      }),
    ];
    runAllTasks();
  }

  function acknowledgeIncomingAlert(): void {
    stores.household.getState().clearAlert();
    void inboxReader.run();
  }

  return {
    ...actions,
    start,
    stop,
    tick,
    refreshMembers: memberRefresher.run,
    acknowledgeIncomingAlert,
  };
}
