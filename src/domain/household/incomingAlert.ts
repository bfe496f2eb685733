import * as z from 'zod';

import { MINUTE_MS, SECOND_MS } from '../time/durations';
import { formatMinutes } from '../time/formatDuration';
import { timestampSchema } from '../time/timestamp';
import { getMonitoringMembers, type Member } from './member';

/** The time without a report from a monitoring phone after which a phone on standby rings. */
const OUTAGE_THRESHOLD_MS = 20 * MINUTE_MS;

export const incomingAlertSchema = z.object({
  kind: z.enum(['push', 'silentPhone']),
  firedAt: timestampSchema,
  title: z.string(),
  body: z.string(),
});
export type IncomingAlert = z.infer<typeof incomingAlertSchema>;

/** A cause of an incoming alert. Each `id` fires at most once. */
export interface AlertTrigger extends Omit<IncomingAlert, 'firedAt'> {
  id: string;
}

export interface Push {
  id: string;
  title: string;
  body: string;
}

/**
 * Returns one trigger per monitoring phone that had not reported for OUTAGE_THRESHOLD_MS at the time
 * of the fetch. The id contains `lastSeen`, which is constant within one outage.
 */
export function getSilentPhoneTriggers(members: readonly Member[]): AlertTrigger[] {
  return getMonitoringMembers(members)
    .filter((member) => member.lastSeenAgeSec * SECOND_MS >= OUTAGE_THRESHOLD_MS)
    .map((member) => {
      const outageMinutes = Math.floor((member.lastSeenAgeSec * SECOND_MS) / MINUTE_MS);
      return {
        id: `silentPhone:${member.memberId}:${member.lastSeen}`,
        kind: 'silentPhone',
        title: 'A phone has gone quiet',
        body: `${member.label} has not been in touch for ${formatMinutes(outageMinutes)}, so its alarms may be off. Please go and check.`,
      };
    });
}

/**
 * Returns the alert after `trigger` fires. A ringing alert keeps its `firedAt`, so the ramp never
 * restarts, and a ringing push keeps its text, which is the most urgent.
 */
export function applyAlertTrigger(
  ringingAlert: IncomingAlert | null,
  { kind, title, body }: AlertTrigger,
  now: number,
): IncomingAlert {
  if (ringingAlert?.kind === 'push') return ringingAlert;
  return { kind, title, body, firedAt: ringingAlert?.firedAt ?? now };
}
