import { ALERT_REASON_LABELS, type AlertReason } from '../../domain/alerts/alertReason';
import type { Ringing } from '../../domain/alerts/ringing';
import type { Reading } from '../../domain/glucose/reading';
import { formatGlucoseWithUnit } from '../../domain/glucose/units';
import type { GlucoseUnit } from '../../domain/settings/settings';
import type { AlertNotification } from '../../services/deviceServices';

export type NotificationContent = Omit<AlertNotification, 'isAudible'>;

function formatBody(reason: AlertReason, newest: Reading | undefined, unit: GlucoseUnit): string {
  if (!newest) return 'No readings are arriving.';
  const glucose = formatGlucoseWithUnit(newest.mgdl, unit);
  if (reason === 'stale') return `Readings have stopped. The last one was ${glucose}.`;
  if (reason === 'predictedLow') return `Glucose is ${glucose} and heading low.`;
  return `Glucose is ${glucose}.`;
}

/** Returns null when nothing rings, and for the preview, which must not look like a real alert. */
export function getNotificationContent(
  ringing: Ringing | null,
  readings: readonly Reading[],
  unit: GlucoseUnit,
): NotificationContent | null {
  if (ringing === null || ringing.kind === 'preview') return null;
  if (ringing.kind === 'household') {
    return { title: ringing.alert.title, body: ringing.alert.body, snoozeReason: null };
  }
  const { reason } = ringing.alert;
  return {
    title: ALERT_REASON_LABELS[reason],
    body: formatBody(reason, readings[0], unit),
    snoozeReason: reason,
  };
}
