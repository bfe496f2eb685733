import type { PushSender } from './push/pushSender';
import type { Repository } from './repository/repository';

export interface Clock {
  /** Returns epoch milliseconds. */
  now(): number;
}

export interface Dependencies {
  repository: Repository;
  /** Returns the sender for one escalation. Each attempt at it has the same `escalationId`. */
  getPushSender: (escalationId: string) => PushSender;
  clock: Clock;
}
