import type { PushSender } from './push/pushSender';
import type { Repository } from './repository/repository';

export interface Clock {
  /** Returns epoch milliseconds. */
  now(): number;
}

export interface Dependencies {
  repository: Repository;
  pushSender: PushSender;
  clock: Clock;
}
