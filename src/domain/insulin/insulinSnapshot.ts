import * as z from 'zod';

import { timestampSchema } from '../time/timestamp';

/** The units that the pump held at `enteredAt`. Users see it as the "pump reading". */
export const insulinSnapshotSchema = z.object({
  id: z.string(),
  origin: z.enum(['pumpReading', 'pumpChange']),
  insulinU: z.number().nonnegative(),
  enteredAt: timestampSchema,
  /** Treatments that were already unreadable at `enteredAt`, and that `insulinU` thus includes. */
  unreadableTreatmentIds: z.array(z.string()),
});
export type InsulinSnapshot = z.infer<typeof insulinSnapshotSchema>;
