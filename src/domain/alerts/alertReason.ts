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
