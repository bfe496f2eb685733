import {
  createChecklistInput,
  createDeviceStatus,
  evaluateRow,
} from '../../../dev/testing/checklistFactories';
import { createMember } from '../../../dev/testing/createMember';
import { FACTORY_TIME } from '../../../dev/testing/factories';
import { DEFAULT_SUPPLIES } from '../supplies/supplies';
import { DAY_MS } from '../time/durations';
import { convertToCheckResults, findBlockingRow } from './checklistSummary';
import { addFailureConfirmation, NO_CONFIRMATIONS } from './confirmations';
import { UNKNOWN_DEVICE_STATUS } from './deviceStatus';
import { evaluateChecklist } from './evaluateChecklist';

const household = { members: [createMember()], isBackendUnreachable: false };
const noReadings = { readings: [], lastFetchFailure: null, hasFutureReadings: false };
const evaluateRows = (overrides) => evaluateChecklist(createChecklistInput(overrides));

describe('rows', () => {
  test('are returned in display order for a primary carer', () => {
    expect(evaluateRows({ household }).map(({ title }) => title)).toEqual([
      'Insulin for tonight',
      'All phones charging',
      'Not on silent',
      'Volume',
      'Notifications',
      'Runs in background',
      'Pump reading is recent',
      'Sensor',
      'Pump',
      'Readings arriving',
      'Second carer',
    ]);
  });

  test('are limited to the phone checks for a second carer', () => {
    expect(evaluateRows({ role: 'second', household }).map(({ key }) => key)).toEqual([
      'charging',
      'silentMode',
      'volume',
      'notifications',
      'background',
    ]);
  });

  test('never pass on unknown values', () => {
    const rows = evaluateRows({
      device: UNKNOWN_DEVICE_STATUS,
      supplies: DEFAULT_SUPPLIES,
      insulinCount: { status: 'noSnapshot', snapshot: null },
      glucose: noReadings,
    });

    expect(new Set(rows.map(({ status }) => status))).toEqual(new Set(['warn', 'fail']));
  });
});

describe('while a request is pending', () => {
  const pending = { household, isAwaitingReadings: true, isAwaitingMembers: true };

  test('only the network rows are checking', () => {
    const checkingRows = evaluateRows(pending).filter(({ status }) => status === 'checking');

    expect(checkingRows.map(({ key }) => key)).toEqual(['charging', 'readings', 'secondCarer']);
  });

  test('the charging row is evaluated without a household', () => {
    expect(evaluateRow('charging', { ...pending, household: null }).status).toBe('pass');
  });

  test('an unplugged phone still fails', () => {
    const device = createDeviceStatus({ battery: { level: 0.5, charging: false } });

    expect(evaluateRow('charging', { ...pending, device }).status).toBe('fail');
  });

  test('readings from the previous night are checking', () => {
    const row = evaluateRow('readings', { ...pending, now: FACTORY_TIME + DAY_MS });

    expect(row.status).toBe('checking');
  });

  test.each(['tokenRefused', 'timeout'])('missing readings fail after %s', (lastFetchFailure) => {
    const glucose = { ...noReadings, lastFetchFailure };

    expect(evaluateRow('readings', { ...pending, glucose }).status).toBe('fail');
  });

  test('a confirmed row stays confirmed', () => {
    const failingRow = evaluateRow('readings', { glucose: noReadings });
    const confirmations = addFailureConfirmation(NO_CONFIRMATIONS, failingRow, FACTORY_TIME);

    const row = evaluateRow('readings', { ...pending, glucose: noReadings, confirmations });

    expect(row.status).toBe('confirmed');
  });

  test('no row blocks the night', () => {
    expect(findBlockingRow(evaluateRows(pending))).toBeNull();
  });

  test('a checking row is stored as a warning', () => {
    expect(convertToCheckResults(evaluateRows(pending))).toContainEqual({
      key: 'readings',
      status: 'warn',
      detail: 'Still being checked',
    });
  });
});

describe('findBlockingRow', () => {
  test('returns the first failing row', () => {
    const device = createDeviceStatus({ volume: 0.3 });

    expect(findBlockingRow(evaluateRows({ device, glucose: noReadings })).key).toBe('volume');
  });

  test('returns null when rows only warn', () => {
    expect(findBlockingRow(evaluateRows({ device: UNKNOWN_DEVICE_STATUS }))).toBeNull();
  });
});
