import { createInsulinSnapshot, FACTORY_TIME } from '../../../dev/testing/factories';
import { HOUR_MS } from '../time/durations';
import { getSnapshotAge } from './insulinSufficiency';

test.each([
  [12 * HOUR_MS, 'recent'],
  [12 * HOUR_MS + 1, 'old'],
  [24 * HOUR_MS, 'old'],
  [24 * HOUR_MS + 1, 'expired'],
])('a snapshot aged %d ms is %s', (ageMs, expectedStatus) => {
  expect(getSnapshotAge(createInsulinSnapshot(), FACTORY_TIME + ageMs).status).toBe(expectedStatus);
});

test('a snapshot dated after now has age 0', () => {
  expect(getSnapshotAge(createInsulinSnapshot(), FACTORY_TIME - HOUR_MS).ageMs).toBe(0);
});
