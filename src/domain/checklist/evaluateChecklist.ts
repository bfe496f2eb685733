import type { InsulinCount } from '../insulin/insulinCount';
import type { Profile } from '../settings/profile';
import type { Settings } from '../settings/settings';
import type { Supplies } from '../supplies/supplies';
import { evaluateChangeDue } from './changeChecks';
import type { CheckOutcome, CheckRow } from './checkRow';
import { isFailureConfirmed, isSoundConfirmed, type Confirmations } from './confirmations';
import type { DeviceStatus } from './deviceStatus';
import { evaluateCharging, evaluateSecondCarer, type HouseholdStatus } from './householdChecks';
import { evaluateInsulin, evaluatePumpReading } from './insulinChecks';
import { evaluateBackground, evaluateNotifications } from './permissionChecks';
import { evaluateReadings, type ReadingsStatus } from './readingsCheck';
import { evaluateSilentMode, evaluateVolume } from './soundChecks';

export interface ChecklistInput {
  now: number;
  role: Profile['role'];
  settings: Settings;
  supplies: Supplies;
  insulinCount: InsulinCount;
  device: DeviceStatus;
  glucose: ReadingsStatus;
  /** Null when this phone has not joined a household. */
  household: HouseholdStatus | null;
  /** True until this run's first request to the glucose source has completed. */
  isAwaitingReadings: boolean;
  /** True until this run's first request for the member list has completed. */
  isAwaitingMembers: boolean;
  confirmations: Confirmations;
}

interface Check extends Pick<CheckRow, 'key' | 'group' | 'title'> {
  /** Returns null when the row is hidden. */
  evaluateOutcome: (input: ChecklistInput) => CheckOutcome | null;
}

const CHECKS: Check[] = [
  {
    key: 'insulin',
    group: 'insulin',
    title: 'Insulin for tonight',
    evaluateOutcome: ({ insulinCount, settings }) =>
      evaluateInsulin(insulinCount, settings.minInsulinU),
  },
  {
    key: 'charging',
    group: 'phones',
    title: 'All phones charging',
    evaluateOutcome: ({ device, household, now }) =>
      evaluateCharging(device.battery, household, now),
  },
  {
    key: 'silentMode',
    group: 'phones',
    title: 'Not on silent',
    evaluateOutcome: ({ device, confirmations, now }) =>
      evaluateSilentMode(device, isSoundConfirmed(confirmations.sound, device, now)),
  },
  {
    key: 'volume',
    group: 'phones',
    title: 'Volume',
    evaluateOutcome: ({ device, settings }) => evaluateVolume(device.volume, settings.minVolume),
  },
  {
    key: 'notifications',
    group: 'phones',
    title: 'Notifications',
    evaluateOutcome: ({ device }) => evaluateNotifications(device.notificationPermission),
  },
  {
    key: 'background',
    group: 'phones',
    title: 'Runs in background',
    evaluateOutcome: ({ device }) => evaluateBackground(device.backgroundExemption),
  },
  {
    key: 'pumpReading',
    group: 'supplies',
    title: 'Pump reading is recent',
    evaluateOutcome: ({ insulinCount, now }) => evaluatePumpReading(insulinCount.snapshot, now),
  },
  {
    key: 'sensor',
    group: 'supplies',
    title: 'Sensor',
    evaluateOutcome: ({ supplies, now }) => evaluateChangeDue('sensor', supplies, now),
  },
  {
    key: 'pump',
    group: 'supplies',
    title: 'Pump',
    evaluateOutcome: ({ supplies, now }) => evaluateChangeDue('pump', supplies, now),
  },
  {
    key: 'readings',
    group: 'monitoring',
    title: 'Readings arriving',
    evaluateOutcome: ({ glucose, settings, now }) => evaluateReadings(glucose, settings, now),
  },
  {
    key: 'secondCarer',
    group: 'monitoring',
    title: 'Second carer',
    evaluateOutcome: ({ household, now }) => evaluateSecondCarer(household, now),
  },
];

const CHECKS_BY_ROLE: Record<Profile['role'], Check[]> = {
  primary: CHECKS,
  second: CHECKS.filter(({ group }) => group === 'phones'),
};

const CHECKING_OUTCOME: CheckOutcome = {
  status: 'checking',
  detail: 'Checking…',
  hint: null,
  fixAction: null,
  causeKey: null,
};

/**
 * A known failure stays visible during a request. Missing or stale readings are not one unless a
 * request has failed, because nothing polls the source between nights.
 */
function isAwaitingResponse(row: CheckRow, input: ChecklistInput): boolean {
  switch (row.key) {
    case 'readings':
      return (
        input.isAwaitingReadings &&
        (row.status !== 'fail' || input.glucose.lastFetchFailure === null)
      );
    case 'charging':
    case 'secondCarer':
      return input.isAwaitingMembers && input.household !== null && row.status !== 'fail';
    default:
      return false;
  }
}

/** Returns the visible rows in display order. */
export function evaluateChecklist(input: ChecklistInput): CheckRow[] {
  return CHECKS_BY_ROLE[input.role].flatMap(({ evaluateOutcome, ...check }): CheckRow[] => {
    const outcome = evaluateOutcome(input);
    if (outcome === null) return [];

    const row = { ...check, ...outcome };
    if (isFailureConfirmed(row, input.confirmations, input.now)) {
      return [{ ...row, status: 'confirmed' }];
    }
    return [isAwaitingResponse(row, input) ? { ...row, ...CHECKING_OUTCOME } : row];
  });
}
