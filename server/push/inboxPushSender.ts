import type { Clock, Dependencies } from '../dependencies';
import type { Repository } from '../repository/repository';

/**
 * Each sender stores its message in the targets' inboxes, which the phones poll. The push id is the
 * escalation id, so a retry after a write that completed late cannot ring a phone twice.
 */
export function createInboxPushSenderFactory(
  repository: Repository,
  clock: Clock,
): Dependencies['getPushSender'] {
  return (escalationId) => ({
    send(targets, title, body) {
      const push = { id: escalationId, title, body, sentAt: clock.now() };
      return repository.addPushes(targets.map((pushTarget) => ({ ...push, pushTarget })));
    },
  });
}
