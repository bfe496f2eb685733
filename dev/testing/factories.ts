import type { Reading } from '../../src/domain/glucose/reading';
import type { InsulinSnapshot } from '../../src/domain/insulin/insulinSnapshot';
import type { Night } from '../../src/domain/nights/night';
import type { Treatment } from '../../src/domain/treatments/treatment';

/** The default instant of every factory: 21:00 local time. */
export const FACTORY_TIME = new Date(2026, 0, 12, 21).getTime();

let lastIdNumber = 0;

function createId(prefix: string): string {
  lastIdNumber += 1;
  return `${prefix}-${lastIdNumber}`;
}

/** Defaults to a 4 U correction. `createdAt` defaults to `givenAt`. */
export function createTreatment(overrides: Partial<Treatment> = {}): Treatment {
  const givenAt = overrides.givenAt ?? FACTORY_TIME;
  return {
    id: createId('treatment'),
    type: 'correctionInsulin',
    amount: 4,
    unit: 'U',
    givenAt,
    createdAt: givenAt,
    ...overrides,
  };
}

export function createReading(overrides: Partial<Reading> = {}): Reading {
  return { id: createId('reading'), at: FACTORY_TIME, mgdl: 110, trend: 'Flat', ...overrides };
}

/** Defaults to a running night. */
export function createNight(overrides: Partial<Night> = {}): Night {
  return {
    id: createId('night'),
    startedAt: FACTORY_TIME,
    endedAt: null,
    checklist: [],
    alerts: [],
    gaps: [],
    ...overrides,
  };
}

export function createInsulinSnapshot(overrides: Partial<InsulinSnapshot> = {}): InsulinSnapshot {
  return {
    id: createId('snapshot'),
    origin: 'pumpReading',
    insulinU: 100,
    enteredAt: FACTORY_TIME,
    unreadableTreatmentIds: [],
    ...overrides,
  };
}
