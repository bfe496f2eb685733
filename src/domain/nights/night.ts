import * as z from 'zod';

import { alertReasonSchema } from '../alerts/alertReason';
import { checkResultSchema } from '../checklist/checkResult';
import { timestampSchema } from '../time/timestamp';

/** One alert of a night, from its first firing until it clears or its reason changes group. */
const alertRecordSchema = z.object({
  id: z.string(),
  /** The most severe reason that the alert reached. */
  reason: alertReasonSchema,
  raisedAt: timestampSchema,
  readingId: z.string().nullable(),
  escalatedAt: timestampSchema.nullable(),
  /** Null while the alert is active, and when the night ended or another group took over first. */
  clearedAt: timestampSchema.nullable(),
});
export type AlertRecord = z.infer<typeof alertRecordSchema>;

/** An interval of a night in which the monitor did not run. */
export const monitoringGapSchema = z.object({
  startedAt: timestampSchema,
  endedAt: timestampSchema,
});
export type MonitoringGap = z.infer<typeof monitoringGapSchema>;

export const nightSchema = z.object({
  id: z.string(),
  startedAt: timestampSchema,
  endedAt: timestampSchema.nullable(),
  /** Empty until the checklist has been run for this night. */
  checklist: z.array(checkResultSchema),
  alerts: z.array(alertRecordSchema),
  gaps: z.array(monitoringGapSchema),
});
export type Night = z.infer<typeof nightSchema>;
