import { createInsulinSnapshot, FACTORY_TIME } from '../../../dev/testing/factories';
import { HOUR_MS } from '../time/durations';
import { getSnapshotStatus } from './insulinSufficiency';

test.each([
  [12 * HOUR_MS, 'recent'],
  [12 * HOUR_MS + 1, 'old'],
  [24 * HOUR_MS, 'old'],
  [24 * HOUR_MS + 1, 'expired'],
])('a snapshot aged %d ms is %s', (ageMs, expectedStatus) => {
  expect(getSnapshotStatus(createInsulinSnapshot(), FACTORY_TIME + ageMs)).toBe(expectedStatus);
});

test('a snapshot dated after now is old, because new doses would not be counted', () => {
  expect(getSnapshotStatus(createInsulinSnapshot(), FACTORY_TIME - HOUR_MS)).toBe('old');
});
