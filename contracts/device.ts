import * as z from 'zod';

import { householdCodeSchema, idSchema } from './household';

const MAX_LABEL_LENGTH = 40;

/** Control characters and unpaired surrogates. PostgreSQL cannot store NUL or the latter. */
const UNPRINTABLE_PATTERN = /[\p{Cc}\p{Cs}]/u;

/** Trims and collapses whitespace. The messages are written for display under a form field. */
export const labelSchema = z
  .string()
  .overwrite((label) => label.replace(/\s+/g, ' ').trim())
  .min(1, 'Enter a name for this phone.')
  .refine(
    (label) => Array.from(label).length <= MAX_LABEL_LENGTH,
    `Use ${MAX_LABEL_LENGTH} characters or fewer.`,
  )
  .refine(
    (label) => !UNPRINTABLE_PATTERN.test(label),
    'This name has a hidden character. Clear it and type it again.',
  );

const monitoringStateSchema = z.enum(['off', 'monitoring', 'standby']);
export type MonitoringState = z.infer<typeof monitoringStateSchema>;

/** `battery` is a fraction from 0 to 1. Null means that the phone could not read the value. */
const powerShape = {
  battery: z.number().min(0).max(1).nullable(),
  charging: z.boolean().nullable(),
};

/** Body of `POST /households/join`. */
export const joinRequestSchema = z.object({
  code: householdCodeSchema,
  device: z.object({ label: labelSchema, ...powerShape }),
});
export type JoinRequest = z.infer<typeof joinRequestSchema>;

/** Body of `PUT /devices/:id`. The server stores its own time in place of `lastSeen`. */
export const deviceReportSchema = z.object({
  ...powerShape,
  lastSeen: z.iso.datetime({ offset: true }),
  label: labelSchema.optional(),
  monitoringState: monitoringStateSchema.optional(),
});
export type DeviceReport = z.infer<typeof deviceReportSchema>;

export const memberSchema = z.object({
  /** Public identifier of the membership. Unlike the device id, it is not a credential. */
  memberId: idSchema,
  label: z.string(),
  ...powerShape,
  monitoringState: monitoringStateSchema,
  lastSeen: z.iso.datetime(),
  /** Measured on the server's clock, so it is independent of each phone's clock. */
  lastSeenAgeSec: z.int().nonnegative(),
  isCurrentDevice: z.boolean(),
});
export type Member = z.infer<typeof memberSchema>;

/** Response of `GET /households/:id/devices`, in order of joining. */
export const memberListSchema = z.array(memberSchema);
