import type { FastifyInstance } from 'fastify';

import type { Dependencies } from './dependencies';
import { CLEANUP_INTERVAL_MS, deleteExpiredRecords } from './repository/retention';

/** Deletes expired records when `server` starts, then on an interval until it closes. */
export function scheduleCleanup(
  server: FastifyInstance,
  { repository, clock }: Dependencies,
): void {
  let timer: ReturnType<typeof setInterval> | undefined;

  async function runCleanup(): Promise<void> {
    try {
      await deleteExpiredRecords(repository, clock.now());
    } catch (error) {
      server.log.warn({ err: error }, 'cleanup failed');
    }
  }

  server.addHook('onReady', async () => {
    await runCleanup();
    timer = setInterval(() => void runCleanup(), CLEANUP_INTERVAL_MS);
  });
  server.addHook('onClose', (_instance, done) => {
    clearInterval(timer);
    done();
  });
}
