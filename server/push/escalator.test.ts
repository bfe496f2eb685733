import { FakePushSender } from '../../dev/server/FakePushSender';
import { createInMemoryRepository } from '../../dev/server/inMemoryRepository';
import { createEscalator } from './escalator';

const KEY = { householdId: 'household', escalationId: 'escalation' };

let pushSender, repository, sendEscalation;
beforeEach(() => {
  jest.useFakeTimers({ now: 0 });
  pushSender = new FakePushSender();
  repository = createInMemoryRepository();
  const dependencies = { repository, getPushSender: () => pushSender, clock: Date };
  sendEscalation = createEscalator(dependencies, { warn: jest.fn() });
});
afterEach(() => jest.useRealTimers());

async function runEscalation() {
  const result = sendEscalation(KEY, ['target']).then((status) => ({
    status,
    elapsedMs: Date.now(),
  }));
  await jest.runAllTimersAsync();
  return result;
}

test('retries an attempt that times out after 2500 ms', async () => {
  pushSender.queueOutcomes('timeout');

  expect(await runEscalation()).toEqual({ status: 'sent', elapsedMs: 2500 });
});

test('returns failed after three timeouts', async () => {
  pushSender.queueOutcomes('timeout', 'timeout', 'timeout');

  expect(await runEscalation()).toEqual({ status: 'failed', elapsedMs: 7500 });
});

test('marks the escalation failed in the repository', async () => {
  pushSender.queueOutcomes('fail', 'timeout', 'fail');

  await runEscalation();

  expect(await repository.getEscalationStatus(KEY)).toBe('failed');
});

test('returns within 10 s when each attempt and the save hang', async () => {
  pushSender.queueOutcomes('timeout', 'timeout', 'timeout');
  jest.spyOn(repository, 'saveEscalationStatus').mockReturnValue(new Promise(() => undefined));

  expect(await runEscalation()).toEqual({ status: 'failed', elapsedMs: 8500 });
});

test('returns sent when the push succeeds and the save fails', async () => {
  jest.spyOn(repository, 'saveEscalationStatus').mockRejectedValue(new Error('connection lost'));

  expect((await runEscalation()).status).toBe('sent');
});

test('runs again after the status lookup rejected', async () => {
  jest.spyOn(repository, 'getEscalationStatus').mockRejectedValueOnce(new Error('connection lost'));
  await expect(sendEscalation(KEY, ['target'])).rejects.toThrow('connection lost');

  expect((await runEscalation()).status).toBe('sent');
});
