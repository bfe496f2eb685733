import { FACTORY_TIME } from '../../dev/testing/factories';
import {
  advanceMinutes,
  advanceSeconds,
  installFakeTimers,
  launchNight,
} from '../../dev/testing/monitorHarness';
import { createFlatTrace } from '../../dev/testing/parseTrace';
import { MINUTE_MS } from '../domain/time/durations';

installFakeTimers();

function getSavedAlerts({ stores }) {
  return stores.nights.getState().nights[0].alerts;
}

test('stores an alert with its reading, escalation and clearing', async () => {
  const harness = await launchNight('120@0 65@1 120@8');
  await advanceMinutes(8);
  expect(getSavedAlerts(harness)).toEqual([
    {
      id: expect.any(String),
      reason: 'low',
      readingId: '65@1',
      raisedAt: FACTORY_TIME + MINUTE_MS,
      escalatedAt: FACTORY_TIME + 6 * MINUTE_MS,
      clearedAt: FACTORY_TIME + 8 * MINUTE_MS,
    },
  ]);
});

test('stores the most severe reason that an alert reached', async () => {
  const harness = await launchNight('65@0 50@1 60@2');
  await advanceMinutes(2);
  expect(getSavedAlerts(harness)).toMatchObject([{ reason: 'urgentLow' }]);
});

test('stores one alert for several firings', async () => {
  const harness = await launchNight(createFlatTrace(65, 10));
  harness.monitor.snoozeAlert('low', 5);
  await advanceMinutes(6);
  expect(getSavedAlerts(harness)).toHaveLength(1);
});

test('stores a new alert, without a second escalation, when the group changes', async () => {
  const harness = await launchNight('45@0');
  await advanceMinutes(21);
  expect(getSavedAlerts(harness)).toMatchObject([
    { reason: 'stale', escalatedAt: null },
    { reason: 'urgentLow', escalatedAt: FACTORY_TIME + 5 * MINUTE_MS, clearedAt: null },
  ]);
});

test('stores a new alert after the previous one cleared', async () => {
  const harness = await launchNight('65@0 120@1 65@2');
  await advanceMinutes(2);
  expect(getSavedAlerts(harness)).toMatchObject([
    { clearedAt: null },
    { clearedAt: FACTORY_TIME + MINUTE_MS },
  ]);
});

test('does not store an alert as cleared when the night ends first', async () => {
  const harness = await launchNight('65@0');
  harness.monitor.endNight();
  await advanceSeconds(1);
  expect(getSavedAlerts(harness)).toMatchObject([{ clearedAt: null }]);
});
