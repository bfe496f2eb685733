import { seedFamily } from '../../dev/demo/seedFamily';
import { createFakeHouseholdBackend, FAKE_HOUSEHOLD } from '../../dev/fakes/fakeHouseholdClient';
import { createFakeServices } from '../../dev/fakes/fakeServices';
import { advanceSeconds, installFakeTimers, moveClock } from '../../dev/testing/monitorHarness';
import { parseTrace } from '../../dev/testing/parseTrace';
import { createRuntime } from './createRuntime';

const RESPONSE_DELAY_MS = 2000;

installFakeTimers();

async function launchMember() {
  const backend = createFakeHouseholdBackend();
  backend.addPhone();
  const services = { ...createFakeServices(), household: backend.client };
  services.glucoseSource.readings = parseTrace('65@0', Date.now());
  await seedFamily(services, {});
  const runtime = createRuntime(services);
  await runtime.loaded;
  await runtime.householdSync.joinHousehold(FAKE_HOUSEHOLD.code, 'Alex’s phone');
  return { runtime, backend, getPhone: services.phone.getState };
}

function delayResponses(client, method) {
  const sendRequest = client[method];
  client[method] = async (...args) => {
    await new Promise((resolve) => setTimeout(resolve, RESPONSE_DELAY_MS));
    return sendRequest(...args);
  };
}

/** Returns the result of `readState` at the moment when the cycle resolves. */
async function readAfterCycle(runtime, readState) {
  const result = runtime.runBackgroundCycle().then(readState);
  await advanceSeconds(30);
  return result;
}

describe('runBackgroundCycle', () => {
  async function suspendWithUnansweredAlert() {
    const member = await launchMember();
    member.runtime.monitor.startNight([]);
    await advanceSeconds(1);
    moveClock(15);
    return member;
  }

  test('has sent a due escalation when it resolves', async () => {
    const { runtime, backend } = await suspendWithUnansweredAlert();
    delayResponses(backend.client, 'sendEscalation');
    expect(await readAfterCycle(runtime, () => backend.escalationIds.length)).toBe(1);
  });

  test('resolves within 15 s when the backend hangs', async () => {
    const { runtime, backend } = await suspendWithUnansweredAlert();
    backend.setFault('hang');
    const startedAt = Date.now();
    expect(await readAfterCycle(runtime, () => Date.now() - startedAt)).toBeLessThan(15_000);
  });

  test('has notified audibly of a push on standby when it resolves', async () => {
    const { runtime, backend, getPhone } = await launchMember();
    runtime.monitor.startStandby();
    await advanceSeconds(1);
    moveClock(10);
    backend.sendPush();
    delayResponses(backend.client, 'fetchPushes');
    expect(await readAfterCycle(runtime, () => getPhone().alertNotification)).toMatchObject({
      title: 'An alert needs you',
      isAudible: true,
    });
  });
});
