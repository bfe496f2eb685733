import * as z from 'zod';

/** The household that this phone has joined. */
export const membershipSchema = z.object({ id: z.string(), code: z.string() });
export type Membership = z.infer<typeof membershipSchema>;

export type EscalationStatus = 'sending' | 'sent' | 'failed' | 'noRecipients';
