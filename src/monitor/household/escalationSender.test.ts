import { launchAsMember, launchWithoutHousehold } from '../../../dev/testing/householdSyncHarness';
import { installFakeTimers } from '../../../dev/testing/monitorHarness';
import { MINUTE_MS, SECOND_MS } from '../../domain/time/durations';

installFakeTimers();

async function launchEscalation(fault: 'hang' | 'unavailable' | null = null) {
  const harness = await launchAsMember('monitoring');
  harness.backend.addPhone();
  harness.backend.setFault(fault);
  harness.stores.monitor.setState({ escalationId: 'first' });
  await harness.advanceTime(SECOND_MS);
  return harness;
}

test('sets sent on the first tick', async () => {
  const { getHousehold } = await launchEscalation();
  expect(getHousehold().escalationStatus).toBe('sent');
});

test('sends one request for a successful escalation', async () => {
  const { backend, advanceTime } = await launchEscalation();
  await advanceTime(2 * MINUTE_MS);
  expect(backend.calls.filter((method) => method === 'sendEscalation')).toHaveLength(1);
});

test.each([
  [0, 'sending'],
  [13, 'failed'],
])('after the backend hangs for %i s sets %s', async (seconds, expectedStatus) => {
  const { getHousehold, advanceTime } = await launchEscalation('hang');
  await advanceTime(seconds * SECOND_MS);
  expect(getHousehold().escalationStatus).toBe(expectedStatus);
});

test('repeats a failed escalation with the same id', async () => {
  const { backend, advanceTime } = await launchEscalation('unavailable');
  await advanceTime(MINUTE_MS);
  backend.setFault(null);
  await advanceTime(15 * SECOND_MS);
  expect(backend.escalationIds).toEqual(['first']);
});

test('stops repeating once the alert is answered', async () => {
  const { backend, stores, advanceTime } = await launchEscalation('unavailable');
  stores.monitor.setState({ escalationId: null });
  backend.setFault(null);
  await advanceTime(MINUTE_MS);
  expect(backend.escalationIds).toEqual([]);
});

test('ignores a response that arrives after the alert is answered', async () => {
  const { stores, getHousehold, advanceTime } = await launchEscalation('hang');
  stores.monitor.setState({ escalationId: null });
  await advanceTime(MINUTE_MS);
  expect(getHousehold().escalationStatus).toBeNull();
});

test('sends the next firing as a new escalation', async () => {
  const { backend, stores, advanceTime } = await launchEscalation();
  stores.monitor.setState({ escalationId: 'second' });
  await advanceTime(SECOND_MS);
  expect(backend.escalationIds).toEqual(['first', 'second']);
});

test.each([
  ['alone in the household', launchAsMember],
  ['without a household', launchWithoutHousehold],
])('sets noRecipients when %s', async (_case, launch) => {
  const { stores, getHousehold, advanceTime } = await launch();
  stores.monitor.setState({ escalationId: 'first' });
  await advanceTime(SECOND_MS);
  expect(getHousehold().escalationStatus).toBe('noRecipients');
});
