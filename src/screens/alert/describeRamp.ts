import { getFullVolumeAt, getRampStatus, type Ramp } from '../../domain/alerts/ramp';
import { MINUTE_MS, SECOND_MS } from '../../domain/time/durations';

const MAX_COUNTDOWN_IN_SECONDS_MS = 90 * SECOND_MS;

export interface RampStep {
  key: 'light' | 'sound' | 'fullVolume' | 'escalation';
  /** 0..1. */
  progress: number;
  hasStarted: boolean;
}

interface RampDescription {
  steps: RampStep[];
  /** What happens next. */
  caption: string;
}

function createStep(key: RampStep['key'], startAt: number, endAt: number, now: number): RampStep {
  if (now >= endAt) return { key, progress: 1, hasStarted: true };
  if (now < startAt) return { key, progress: 0, hasStarted: false };
  return { key, progress: (now - startAt) / (endAt - startAt), hasStarted: true };
}

function formatCountdown(remainingMs: number): string {
  return remainingMs > MAX_COUNTDOWN_IN_SECONDS_MS
    ? `${Math.ceil(remainingMs / MINUTE_MS)} min`
    : `${Math.ceil(remainingMs / SECOND_MS)} s`;
}

function describeNextEvent(ramp: Ramp, escalationDueAt: number | null, now: number): string {
  const { stage, timeToNextStageMs } = getRampStatus(ramp, now);
  if (timeToNextStageMs !== null) {
    const countdown = formatCountdown(timeToNextStageMs);
    return stage === 'ramping' ? `Sound starts in ${countdown}` : `Full volume in ${countdown}`;
  }
  return escalationDueAt !== null && now < escalationDueAt
    ? `Your household is alerted in ${formatCountdown(escalationDueAt - now)}`
    : 'At full volume';
}

/** `escalationDueAt` is null when no other phone would be alerted. */
export function describeRamp(
  ramp: Ramp,
  escalationDueAt: number | null,
  now: number,
): RampDescription {
  const fullVolumeAt = getFullVolumeAt(ramp);
  return {
    steps: [
      createStep('light', ramp.firedAt, ramp.soundStartsAt, now),
      createStep('sound', ramp.soundStartsAt, fullVolumeAt, now),
      escalationDueAt === null
        ? createStep('fullVolume', fullVolumeAt, fullVolumeAt, now)
        : createStep('escalation', fullVolumeAt, escalationDueAt, now),
    ],
    caption: describeNextEvent(ramp, escalationDueAt, now),
  };
}
