import type { EscalationStatus } from '@emberwatch/contracts';
import type { FastifyBaseLogger } from 'fastify';

import type { Dependencies } from '../dependencies';
import type { EscalationKey } from '../repository/repository';
import type { PushSender } from './pushSender';

// Three attempts and the save take at most 8.5 s, inside the app's 10 s request timeout.
const MAX_SEND_ATTEMPT_COUNT = 3;
const SEND_TIMEOUT_MS = 2500;
const SAVE_TIMEOUT_MS = 1000;

// A lock screen shows this text, so it holds no name, reason or glucose value.
const PUSH_TITLE = 'An alert needs you';
const PUSH_BODY = 'Nobody has answered an alert on another phone. Please check now.';

type SendEscalation = (key: EscalationKey, targets: string[]) => Promise<EscalationStatus>;

class TimeoutError extends Error {
  override readonly name = 'TimeoutError';
}

async function awaitWithTimeout(operation: Promise<void>, timeoutMs: number): Promise<void> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const timeout = new Promise<never>((_resolve, reject) => {
    timer = setTimeout(() => reject(new TimeoutError(`Exceeded ${timeoutMs} ms`)), timeoutMs);
  });
  try {
    await Promise.race([operation, timeout]);
  } finally {
    clearTimeout(timer);
  }
}

/** Returns a function that pushes `targets` unless the escalation has already been sent. */
export function createEscalator(
  { repository, getPushSender, clock }: Dependencies,
  logger: Pick<FastifyBaseLogger, 'warn'>,
): SendEscalation {
  const pendingEscalations = new Map<string, Promise<EscalationStatus>>();

  async function sendWithRetries(
    pushSender: PushSender,
    targets: string[],
  ): Promise<EscalationStatus> {
    for (let attempt = 1; attempt <= MAX_SEND_ATTEMPT_COUNT; attempt += 1) {
      try {
        await awaitWithTimeout(pushSender.send(targets, PUSH_TITLE, PUSH_BODY), SEND_TIMEOUT_MS);
        return 'sent';
      } catch (error) {
        logger.warn({ err: error, attempt }, 'push attempt failed');
      }
    }
    return 'failed';
  }

  async function runEscalation(key: EscalationKey, targets: string[]): Promise<EscalationStatus> {
    if ((await repository.getEscalationStatus(key)) === 'sent') return 'sent';
    if (targets.length === 0) return 'noRecipients';

    // Sending precedes saving, so a failure between the two can repeat a push but not lose it.
    const status = await sendWithRetries(getPushSender(key.escalationId), targets);
    try {
      const save = repository.saveEscalationStatus(key, status, clock.now());
      await awaitWithTimeout(save, SAVE_TIMEOUT_MS);
    } catch (error) {
      logger.warn({ err: error, status }, 'escalation status was not saved');
    }
    return status;
  }

  // Concurrent requests with one key share a single run and its result.
  return (key, targets) => {
    const pendingKey = `${key.householdId}/${key.escalationId}`;
    const escalation =
      pendingEscalations.get(pendingKey) ??
      runEscalation(key, targets).finally(() => pendingEscalations.delete(pendingKey));
    pendingEscalations.set(pendingKey, escalation);
    return escalation;
  };
}
