import type { CheckKey, CheckRow } from '../../src/domain/checklist/checkRow';
import { NO_CONFIRMATIONS } from '../../src/domain/checklist/confirmations';
import type { DeviceStatus } from '../../src/domain/checklist/deviceStatus';
import {
  evaluateChecklist,
  type ChecklistInput,
} from '../../src/domain/checklist/evaluateChecklist';
import { calculateInsulinCount, type InsulinCount } from '../../src/domain/insulin/insulinCount';
import { DEFAULT_SETTINGS } from '../../src/domain/settings/settings';
import { DEFAULT_SUPPLIES } from '../../src/domain/supplies/supplies';
import { MINUTE_MS } from '../../src/domain/time/durations';
import { GRANTED_PERMISSION } from '../fakes/fakePhone';
import { createInsulinSnapshot, createReading, createTreatment, FACTORY_TIME } from './factories';

/** Defaults to an Android phone on which every check passes. */
export function createDeviceStatus(overrides: Partial<DeviceStatus> = {}): DeviceStatus {
  return {
    battery: { level: 0.82, charging: true },
    volume: 0.8,
    ringerMode: 'normal',
    notificationPermission: GRANTED_PERMISSION,
    backgroundExemption: 'exempt',
    ...overrides,
  };
}

export function createInsulinCount(snapshotU: number, dosesU: number[] = []): InsulinCount {
  return calculateInsulinCount({
    snapshot: createInsulinSnapshot({ insulinU: snapshotU }),
    treatments: dosesU.map((amount) => createTreatment({ amount })),
  });
}

/** Defaults to a primary carer without a household, for whom every row passes at FACTORY_TIME. */
export function createChecklistInput(overrides: Partial<ChecklistInput> = {}): ChecklistInput {
  const readings = [0, 5, 10].map((ageMin) =>
    createReading({ at: FACTORY_TIME - ageMin * MINUTE_MS }),
  );
  return {
    now: FACTORY_TIME,
    role: 'primary',
    settings: DEFAULT_SETTINGS,
    supplies: { ...DEFAULT_SUPPLIES, sensorChangedAt: FACTORY_TIME, pumpChangedAt: FACTORY_TIME },
    insulinCount: createInsulinCount(50),
    device: createDeviceStatus(),
    glucose: { readings, lastFetchFailure: null, hasFutureReadings: false },
    household: null,
    isAwaitingReadings: false,
    isAwaitingMembers: false,
    confirmations: NO_CONFIRMATIONS,
    ...overrides,
  };
}

/** Returns undefined when the row is hidden. */
export function evaluateRow(
  key: CheckKey,
  overrides: Partial<ChecklistInput> = {},
): CheckRow | undefined {
  return evaluateChecklist(createChecklistInput(overrides)).find((row) => row.key === key);
}
