import { updateAlertRecords } from '../domain/alerts/alertRecords';
import { type AlertState, INITIAL_ALERT_STATE, shiftAlertState } from '../domain/alerts/alertState';
import {
  EMPTY_READING_BUFFER,
  hasFutureReadings,
  mergeReadings,
} from '../domain/glucose/mergeReadings';
import type { MonitoringGap, Night } from '../domain/nights/night';
import { MINUTE_MS } from '../domain/time/durations';
import type { MonitorData } from '../store/monitorStore';
import type { PollResponse } from './poller';

/** Longer than the 60 s by which a stored `savedAt` can precede the end of the previous launch. */
export const MIN_GAP_MS = 3 * MINUTE_MS;
/** A smaller clock correction is within the skew that mergeReadings accepts. */
const MIN_READING_SHIFT_MS = 5 * MINUTE_MS;

type Changes = Partial<MonitorData>;

const NO_ALERT = { alertState: INITIAL_ALERT_STATE, escalationId: null } satisfies Changes;

export function enterNight(night: Night): Changes {
  return { ...NO_ALERT, mode: 'monitoring', night };
}

export function leaveNight({ night, endedNight }: MonitorData, now: number): Changes {
  return {
    ...NO_ALERT,
    mode: 'off',
    night: null,
    endedNight: night ? { ...night, endedAt: Math.max(now, night.startedAt) } : endedNight,
  };
}

/**
 * Reconciles the loaded state with `savedNights`, since either write can have failed or be
 * unreadable. The latest night resumes unless one of the two copies records its end.
 */
export function resumeNight(state: MonitorData, savedNights: readonly Night[]): Changes {
  const isSavedAsEnded = (night: Night): boolean =>
    savedNights.some(({ id, endedAt }) => id === night.id && endedAt !== null);
  const endedNight =
    state.endedNight && !isSavedAsEnded(state.endedNight) ? state.endedNight : null;
  if (state.night && !isSavedAsEnded(state.night)) return { endedNight };

  const [latestNight] = savedNights;
  if (latestNight?.endedAt === null && latestNight.id !== endedNight?.id) {
    return { ...enterNight(latestNight), endedNight, previousLaunchSavedAt: null };
  }
  return state.night ? { ...NO_ALERT, mode: 'off', night: null, endedNight } : { endedNight };
}

/** Applies `alertState` to the running `night`, and records the transition with it. */
export function applyAlertState(
  state: MonitorData,
  night: Night,
  alertState: AlertState,
  now: number,
): Changes {
  const { alert } = alertState;
  const context = { readings: state.readings, now };
  const alerts = updateAlertRecords(night.alerts, state.alertState.alert, alert, context);
  return {
    alertState,
    night: alerts === night.alerts ? night : { ...night, alerts },
    escalationId: alert?.status === 'ringing' ? state.escalationId : null,
  };
}

/** The readings of a previous source stay until the new one answers, and are then replaced. */
export function applyPollResponse(
  state: MonitorData,
  { sourceUrl, result }: PollResponse,
  now: number,
): Changes {
  if (!result.ok) return { lastFetchFailure: result.failure };
  const previousBuffer = sourceUrl === state.readingsSourceUrl ? state : EMPTY_READING_BUFFER;
  const buffer = mergeReadings(previousBuffer, result.readings, now);
  return {
    readings: buffer.readings,
    rejectedRows: buffer.rejectedRows,
    readingsSourceUrl: sourceUrl,
    hasFutureReadings: hasFutureReadings(buffer, now),
    lastFetchFailure: null,
  };
}

/** A brief run between two gaps, such as the background task's, does not separate them. */
function joinGaps(earlier: MonitoringGap | null, later: MonitoringGap): MonitoringGap | null {
  if (earlier === null || Math.abs(later.startedAt - earlier.endedAt) >= MIN_GAP_MS) return null;
  return { startedAt: earlier.startedAt, endedAt: later.endedAt };
}

export function recordGap({ night, gapNotice }: MonitorData, gap: MonitoringGap): Changes {
  const changes = { gapNotice: joinGaps(gapNotice, gap) ?? gap };
  if (night === null) return changes;
  const joinedGap = joinGaps(night.gaps[0] ?? null, gap);
  const gaps = joinedGap ? [joinedGap, ...night.gaps.slice(1)] : [gap, ...night.gaps];
  return { ...changes, night: { ...night, gaps } };
}

/**
 * Keeps elapsed times true after the clock moved by the negative `offsetMs`. Readings that are now
 * far ahead move back too, and their originals are rejected, or old values would look fresh.
 */
export function compensateClockChange(state: MonitorData, offsetMs: number, now: number): Changes {
  const { night, readings, rejectedRows } = state;
  const changes = {
    alertState: shiftAlertState(state.alertState, offsetMs),
    night: night && night.startedAt > now ? { ...night, startedAt: now } : night,
  };
  const isNewestInFuture = readings[0] !== undefined && readings[0].at > now;
  if (-offsetMs < MIN_READING_SHIFT_MS || !isNewestInFuture) return changes;
  return {
    ...changes,
    readings: readings.map((reading) => ({ ...reading, at: reading.at + offsetMs })),
    rejectedRows: [...rejectedRows, ...readings.map(({ at, mgdl }) => ({ at, mgdl }))],
  };
}
