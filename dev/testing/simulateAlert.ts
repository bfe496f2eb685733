import type { AlertReason } from '../../src/domain/alerts/alertReason';
import {
  type AlertInput,
  type AlertState,
  INITIAL_ALERT_STATE,
} from '../../src/domain/alerts/alertState';
import { evaluateAlert } from '../../src/domain/alerts/evaluateAlert';
import { getRampStatus } from '../../src/domain/alerts/ramp';
import { getSnoozeDeadline, snoozeAlert } from '../../src/domain/alerts/snooze';
import { DEFAULT_SETTINGS, type Settings } from '../../src/domain/settings/settings';
import { MINUTE_MS } from '../../src/domain/time/durations';
import type { TreatmentType } from '../../src/domain/treatments/treatment';
import { createTreatment, FACTORY_TIME } from './factories';
import { parseTrace } from './parseTrace';

const STEP_MIN = 0.25;
const MINUTES_PER_DAY = 24 * 60;
const NOON_MINUTE_OF_DAY = 12 * 60;

/** Every time is in minutes after the start of the night. */
interface AlertScenario {
  /** In the notation of parseTrace. */
  trace: string;
  /** Maps a reading's minute to the later minute at which it arrives. */
  arrivals?: Record<number, number>;
  /** Maps a minute to the requested length of the snooze at that minute. */
  snoozes?: Record<number, number>;
  /** Maps a minute to the type of the treatment at that minute. */
  treatments?: Record<number, TreatmentType>;
  settings?: Partial<Settings>;
  /** Defaults to noon, outside quiet hours. */
  startMinuteOfDay?: number;
}

type AlertSummary =
  | { reason: AlertReason; firedAt: number; volumePercent: number; escalatedAt: number | null }
  | { reason: AlertReason; snoozedUntil: number; snoozeKind: string };

function convertToMinute(at: number): number {
  return (at - FACTORY_TIME) / MINUTE_MS;
}

export function createAlertInput(scenario: AlertScenario, minute: number): AlertInput {
  const now = FACTORY_TIME + minute * MINUTE_MS;
  const startMinuteOfDay = scenario.startMinuteOfDay ?? NOON_MINUTE_OF_DAY;
  return {
    readings: parseTrace(scenario.trace, FACTORY_TIME).filter(({ at }) => {
      const readingMinute = convertToMinute(at);
      return (scenario.arrivals?.[readingMinute] ?? readingMinute) <= minute;
    }),
    treatments: Object.entries(scenario.treatments ?? {})
      .map(([id, type]) =>
        createTreatment({ id, type, givenAt: FACTORY_TIME + Number(id) * MINUTE_MS }),
      )
      .filter(({ givenAt }) => givenAt <= now)
      .sort((first, second) => second.givenAt - first.givenAt),
    settings: { ...DEFAULT_SETTINGS, ...scenario.settings },
    nightStartedAt: FACTORY_TIME,
    localMinuteOfDay: Math.floor(startMinuteOfDay + minute) % MINUTES_PER_DAY,
    now,
  };
}

/** Evaluates `scenario` every 15 s up to `lastMinute`, and returns the final state. */
export function simulateAlertState(scenario: AlertScenario, lastMinute: number): AlertState {
  let state = INITIAL_ALERT_STATE;
  for (let minute = 0; minute <= lastMinute; minute += STEP_MIN) {
    const input = createAlertInput(scenario, minute);
    state = evaluateAlert(state, input);
    const durationMin = scenario.snoozes?.[minute];
    if (state.alert && durationMin !== undefined) {
      state = snoozeAlert(state, { reason: state.alert.reason, durationMin }, input);
    }
  }
  return state;
}

/** Returns the alert of `scenario` at `minute`, with its times in minutes. */
export function simulateAlert(scenario: AlertScenario, minute: number): AlertSummary | null {
  const { alert } = simulateAlertState(scenario, minute);
  if (alert === null) return null;
  const input = createAlertInput(scenario, minute);
  if (alert.status === 'snoozed') {
    const snoozedUntil = convertToMinute(getSnoozeDeadline(alert, input));
    return { reason: alert.reason, snoozedUntil, snoozeKind: alert.snooze.kind };
  }
  return {
    reason: alert.reason,
    firedAt: convertToMinute(alert.ramp.firedAt),
    volumePercent: Math.round(getRampStatus(alert.ramp, input.now).volume * 100),
    escalatedAt: alert.escalatedAt === null ? null : convertToMinute(alert.escalatedAt),
  };
}
