import * as z from 'zod';

export const alertReasonSchema = z.enum(['stale', 'urgentLow', 'low', 'predictedLow', 'high']);
export type AlertReason = z.infer<typeof alertReasonSchema>;

export const ALERT_REASON_LABELS: Record<AlertReason, string> = {
  stale: 'Stale data',
  urgentLow: 'Urgent low',
  low: 'Low',
  predictedLow: 'Predicted low',
  high: 'High',
};

type AlertGroup = 'stale' | 'low' | 'high';

const ALERT_GROUPS: Record<AlertReason, AlertGroup> = {
  stale: 'stale',
  urgentLow: 'low',
  low: 'low',
  predictedLow: 'low',
  high: 'high',
};

export function isSameGroup(first: AlertReason, second: AlertReason): boolean {
  return ALERT_GROUPS[first] === ALERT_GROUPS[second];
}
