import { randomUUID } from 'node:crypto';

import type { Clock } from '../dependencies';
import type { Repository } from '../repository/repository';
import type { PushSender } from './pushSender';

/** Stores the message in each target's inbox, which the phone polls. */
export function createInboxPushSender(repository: Repository, clock: Clock): PushSender {
  return {
    send(targets, title, body) {
      const sentAt = clock.now();
      return repository.addPushes(
        targets.map((pushTarget) => ({ id: randomUUID(), pushTarget, title, body, sentAt })),
      );
    },
  };
}
