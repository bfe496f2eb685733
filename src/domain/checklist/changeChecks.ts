import { formatDueDuration, getChangeDue } from '../supplies/changeDue';
import type { Supplies, SupplyKind } from '../supplies/supplies';
import { HOUR_MS } from '../time/durations';
import { createFailure, createPass, createWarning, type CheckOutcome } from './checkRow';

/** With less time left than this, the change falls due before morning. */
const OVERNIGHT_DURATION_MS = 8 * HOUR_MS;

export function evaluateChangeDue(kind: SupplyKind, supplies: Supplies, now: number): CheckOutcome {
  const due = getChangeDue(supplies[`${kind}ChangedAt`], supplies[`${kind}Days`], now);
  if (due.status === 'noDate') {
    return createWarning({
      detail: 'No change date yet',
      hint: `Add when the ${kind} was last changed, to be told when it’s due.`,
      fixAction: 'openSupplies',
    });
  }

  const duration = formatDueDuration(due.remainingMs);
  if (due.status === 'notDue') return createPass(`Next change in ${duration}`);

  const subject = kind === 'sensor' ? 'Sensor change' : 'Pump change';
  const fixAction = kind === 'sensor' ? 'changeSensor' : 'changePump';
  if (due.status === 'overdue') {
    return createFailure({
      detail: `${subject} overdue by ${duration}`,
      hint: 'Change it before bed, then record it here.',
      fixAction,
      causeKey: `overdue:${due.dueAt}`,
    });
  }
  if (due.remainingMs < OVERNIGHT_DURATION_MS) {
    return createWarning({
      detail: `${subject} due in ${duration}`,
      hint: 'That may be during the night. Changing it now could save you getting up.',
      fixAction,
    });
  }
  return createWarning({
    detail: `${subject} due tomorrow, in ${duration}`,
    hint: kind === 'sensor' ? 'Have a new sensor ready.' : 'Have a new set ready.',
    fixAction,
  });
}
