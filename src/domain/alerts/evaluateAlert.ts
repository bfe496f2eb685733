import type { Settings } from '../settings/settings';
import { MINUTE_MS } from '../time/durations';
import { type AlertReason, isSameGroup } from './alertReason';
import type { ActiveAlert, AlertInput, AlertState, RingingAlert, SnoozedAlert } from './alertState';
import { matchReason } from './matchReason';
import { createRamp, skipSilentStage } from './ramp';
import { isSmartSnoozeInterrupted, startSmartSnooze } from './smartSnooze';
import { getSnoozeDeadline, getSnoozeLimitAt } from './snooze';

const URGENT_FALL_MGDL = 5;

/** Returns the time at which `alert` escalates if it stays unanswered. */
export function getEscalationDueAt(alert: RingingAlert, settings: Settings): number {
  return alert.ramp.firedAt + settings.escalateMin * MINUTE_MS;
}

function fireAlert(reason: AlertReason, { now, settings }: AlertInput): RingingAlert {
  const ramp = createRamp(now, settings.rampSec);
  return {
    status: 'ringing',
    reason,
    ramp: reason === 'urgentLow' ? skipSilentStage(ramp, now) : ramp,
    escalatedAt: null,
    firedAtSnoozeLimit: false,
  };
}

/** Keeps the ramp whatever `reason` is, so a change of reason never lowers the volume. */
function advanceRingingAlert(
  alert: RingingAlert,
  reason: AlertReason,
  { now, settings }: AlertInput,
): RingingAlert {
  const ramp = reason === 'urgentLow' ? skipSilentStage(alert.ramp, now) : alert.ramp;
  const isEscalationDue = now >= getEscalationDueAt(alert, settings);
  const escalatedAt = alert.escalatedAt ?? (isEscalationDue ? now : null);
  const isUnchanged =
    reason === alert.reason && ramp === alert.ramp && escalatedAt === alert.escalatedAt;
  return isUnchanged ? alert : { ...alert, reason, ramp, escalatedAt };
}

function hasFallenSinceSnooze({ snooze }: SnoozedAlert, { readings }: AlertInput): boolean {
  const newest = readings[0];
  if (!newest || !snooze.reading) return false;
  return snooze.reading.mgdl - newest.mgdl >= URGENT_FALL_MGDL;
}

function isSnoozeOverridden(alert: SnoozedAlert, reason: AlertReason, input: AlertInput): boolean {
  if (!isSameGroup(alert.reason, reason)) return true;
  if (reason !== 'urgentLow') return isSmartSnoozeInterrupted(alert.snooze, input);
  return alert.reason !== 'urgentLow' || hasFallenSinceSnooze(alert, input);
}

function advanceSnoozedAlert(
  alert: SnoozedAlert,
  reason: AlertReason,
  input: AlertInput,
): ActiveAlert {
  const updatedAlert = reason === alert.reason ? alert : { ...alert, reason };
  const isExpired = input.now >= getSnoozeDeadline(updatedAlert, input);
  if (!isExpired && !isSnoozeOverridden(alert, reason, input)) return updatedAlert;

  const firedAtSnoozeLimit = input.now >= getSnoozeLimitAt(alert.snooze, input);
  return { ...fireAlert(reason, input), firedAtSnoozeLimit };
}

function advanceAlert(alert: ActiveAlert | null, input: AlertInput): ActiveAlert | null {
  const reason = matchReason(input, alert?.reason ?? null);
  if (reason === null) return null;
  if (alert === null) return fireAlert(reason, input);
  return alert.status === 'ringing'
    ? advanceRingingAlert(alert, reason, input)
    : advanceSnoozedAlert(alert, reason, input);
}

/** Computes the alert state at `input.now`. Pure; returns `state` itself when nothing changed. */
export function evaluateAlert(state: AlertState, input: AlertInput): AlertState {
  const alert = advanceAlert(state.alert, input);
  const smartSnoozedState =
    alert?.status === 'ringing' ? startSmartSnooze(state, alert, input) : null;
  if (smartSnoozedState) return smartSnoozedState;
  return alert === state.alert ? state : { ...state, alert };
}
