import type { CheckStatus } from './checkResult';

export type CheckKey =
  | 'insulin'
  | 'pumpReading'
  | 'charging'
  | 'silentMode'
  | 'volume'
  | 'notifications'
  | 'background'
  | 'sensor'
  | 'pump'
  | 'readings'
  | 'secondCarer';

export type CheckGroup = 'insulin' | 'phones' | 'supplies' | 'monitoring';

export type FixAction =
  | 'updateInsulin'
  | 'changeSensor'
  | 'changePump'
  | 'openSupplies'
  | 'checkAgain'
  | 'testSound'
  | 'raiseVolume'
  | 'requestPermission'
  | 'openAppSettings'
  | 'openSoundSettings'
  | 'openBatterySettings'
  | 'openSource'
  | 'openHousehold';

/** `checking` means that the row's request has not completed. It neither passes nor blocks. */
export type RowStatus = CheckStatus | 'checking';

/** `hint` and `fixAction` are null only when there is nothing to fix. */
export interface CheckOutcome {
  status: RowStatus;
  detail: string;
  hint: string | null;
  fixAction: FixAction | null;
  /** Identifies what failed, without any percentage or age. Null unless the check failed. */
  causeKey: string | null;
}

export interface CheckRow extends CheckOutcome {
  key: CheckKey;
  group: CheckGroup;
  title: string;
}

export interface Remedy {
  hint: string;
  fixAction: FixAction;
}

interface Problem extends Remedy {
  detail: string;
}

export function createPass(detail: string): CheckOutcome {
  return { status: 'pass', detail, hint: null, fixAction: null, causeKey: null };
}

export function createWarning(problem: Problem): CheckOutcome {
  return { status: 'warn', causeKey: null, ...problem };
}

export function createFailure(problem: Problem & { causeKey: string }): CheckOutcome {
  return { status: 'fail', ...problem };
}
