import type { IncomingAlert } from '../household/incomingAlert';
import type { RingingAlert } from './alertState';
import type { Ramp } from './ramp';

/** What the Alert screen shows. getRampStatus(ramp, now) gives its stage and volume. */
export type Ringing =
  | { kind: 'glucose'; ramp: Ramp; alert: RingingAlert }
  | { kind: 'household'; ramp: Ramp; alert: IncomingAlert }
  | { kind: 'preview'; ramp: Ramp };
