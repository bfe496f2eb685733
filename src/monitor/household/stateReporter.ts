import { MINUTE_MS, SECOND_MS } from '../../domain/time/durations';
import { callWithTimeout } from '../../services/callWithTimeout';
import type { BatteryService, BatteryStatus } from '../../services/deviceServices';
import type { HouseholdSession } from './householdSession';
import type { SyncContext } from './syncContext';
import { createSyncTask, type SyncTask } from './syncTask';

const REPORT_INTERVAL_MS = MINUTE_MS;
const BATTERY_TIMEOUT_MS = 2 * SECOND_MS;
const UNKNOWN_BATTERY: BatteryStatus = { level: null, charging: null };

interface StateReporter extends SyncTask {
  /** Reports when the phone was plugged in or unplugged. A change of level alone does not count. */
  reportPowerChange: () => Promise<void>;
  hasFailed: () => boolean;
}

export function readBatteryStatus(battery: BatteryService): Promise<BatteryStatus> {
  return callWithTimeout(() => battery.getStatus(), BATTERY_TIMEOUT_MS, UNKNOWN_BATTERY);
}

export function createStateReporter(
  { services, stores }: SyncContext,
  session: HouseholdSession,
): StateReporter {
  let lastCharging: boolean | null = null;
  let hasFailed = false;

  const task = createSyncTask(services.clock, REPORT_INTERVAL_MS, async () => {
    if (stores.household.getState().membership === null) return;
    const { level, charging } = await readBatteryStatus(services.battery);
    lastCharging = charging;
    const result = await session.sendMemberRequest((client, deviceId) =>
      client.reportDevice(deviceId, {
        label: stores.household.getState().deviceLabel,
        battery: level,
        charging,
        monitoringState: stores.monitor.getState().mode,
        lastSeen: services.clock.getTime(),
      }),
    );
    hasFailed = !result.ok;
  });

  async function reportPowerChange(): Promise<void> {
    const { charging } = await readBatteryStatus(services.battery);
    if (charging !== lastCharging) await task.requestRun();
  }

  return { ...task, reportPowerChange, hasFailed: () => hasFailed };
}
