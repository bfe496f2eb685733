import * as z from 'zod';

import { timestampSchema } from '../time/timestamp';

export const MAX_TREATMENT_AMOUNT = 500;
export const MAX_NOTE_LENGTH = 200;

export const treatmentSchema = z.object({
  id: z.string(),
  type: z.enum(['fastCarbs', 'mealCarbs', 'correctionInsulin', 'other']),
  amount: z.number().positive().max(MAX_TREATMENT_AMOUNT),
  unit: z.enum(['g', 'U', 'other']),
  note: z.string().max(MAX_NOTE_LENGTH).optional(),
  givenAt: timestampSchema,
  createdAt: timestampSchema,
});
export type Treatment = z.infer<typeof treatmentSchema>;
export type TreatmentType = Treatment['type'];
export type TreatmentUnit = Treatment['unit'];
