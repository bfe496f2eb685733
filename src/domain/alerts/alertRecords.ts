import type { AlertRecord } from '../nights/night';
import { type AlertReason, alertReasonSchema, isSameGroup } from './alertReason';
import type { ActiveAlert, AlertInput } from './alertState';

/** Within a group, alertReasonSchema lists the reasons from the most to the least severe. */
function getMoreSevereReason(first: AlertReason, second: AlertReason): AlertReason {
  const { options } = alertReasonSchema;
  return options.indexOf(first) <= options.indexOf(second) ? first : second;
}

function getEscalatedAt(alert: ActiveAlert | null): number | null {
  return alert?.status === 'ringing' ? alert.escalatedAt : null;
}

/**
 * Applies the transition from `previous` to `next` to a night's `records`, which are newest first.
 * Returns `records` itself when the transition changes nothing that is recorded.
 */
export function updateAlertRecords(
  records: AlertRecord[],
  previous: ActiveAlert | null,
  next: ActiveAlert | null,
  { readings, now }: Pick<AlertInput, 'readings' | 'now'>,
): AlertRecord[] {
  if (previous === next) return records;
  const [current, ...older] = records;
  if (next === null) return current ? [{ ...current, clearedAt: now }, ...older] : records;

  const newEscalatedAt = getEscalatedAt(previous) === null ? getEscalatedAt(next) : null;
  if (!current || previous === null || !isSameGroup(previous.reason, next.reason)) {
    const record: AlertRecord = {
      id: `${now}-${records.length}`,
      reason: next.reason,
      raisedAt: now,
      readingId: readings[0]?.id ?? null,
      escalatedAt: newEscalatedAt,
      clearedAt: null,
    };
    return [record, ...records];
  }

  const reason = getMoreSevereReason(current.reason, next.reason);
  const escalatedAt = current.escalatedAt ?? newEscalatedAt;
  if (reason === current.reason && escalatedAt === current.escalatedAt) return records;
  return [{ ...current, reason, escalatedAt }, ...older];
}
