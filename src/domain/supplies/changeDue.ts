import { DAY_MS, HOUR_MS, MINUTE_MS } from '../time/durations';
import { formatMinutes } from '../time/formatDuration';

type ChangeDue =
  | { status: 'noDate' }
  | {
      /** `dueSoon`: at most 24 h remain. */
      status: 'notDue' | 'dueSoon' | 'overdue';
      dueAt: number;
      /** Negative when overdue. */
      remainingMs: number;
    };

/** The interval is `intervalDays` * 24 h of elapsed time, regardless of daylight saving. */
export function getChangeDue(
  changedAt: number | null,
  intervalDays: number,
  now: number,
): ChangeDue {
  if (changedAt === null) return { status: 'noDate' };
  const dueAt = changedAt + intervalDays * DAY_MS;
  const remainingMs = dueAt - now;
  if (remainingMs < 0) return { status: 'overdue', dueAt, remainingMs };
  return { status: remainingMs <= DAY_MS ? 'dueSoon' : 'notDue', dueAt, remainingMs };
}

/** Formats the time until or since a change is due: whole hours from 1 h, and at least 1 min. */
export function formatDueDuration(remainingMs: number): string {
  const durationMs = Math.abs(remainingMs);
  const stepMs = durationMs < HOUR_MS ? MINUTE_MS : HOUR_MS;
  return formatMinutes((Math.max(1, Math.round(durationMs / stepMs)) * stepMs) / MINUTE_MS);
}
