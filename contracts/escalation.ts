import * as z from 'zod';

import { idSchema } from './household';

/** Body of `POST /households/:id/escalate`. */
export const escalationRequestSchema = z.object({ escalationId: idSchema });

export const escalationResponseSchema = z.object({
  status: z.enum(['sent', 'failed', 'noRecipients']),
});
export type EscalationStatus = z.infer<typeof escalationResponseSchema>['status'];

const pushSchema = z.object({
  /** The escalation id. A phone rings once per id, even when the push is delivered again. */
  id: idSchema,
  title: z.string(),
  body: z.string(),
  sentAt: z.iso.datetime(),
});
export type Push = z.infer<typeof pushSchema>;

/** Response of `GET /devices/:id/pushes`: unacknowledged, under 15 minutes old, newest first. */
export const pushListSchema = z.array(pushSchema);
