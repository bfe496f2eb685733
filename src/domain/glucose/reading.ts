import * as z from 'zod';

import { timestampSchema } from '../time/timestamp';

export const trendSchema = z.enum([
  'DoubleDown',
  'SingleDown',
  'FortyFiveDown',
  'Flat',
  'FortyFiveUp',
  'SingleUp',
  'DoubleUp',
  'None',
]);
export type Trend = z.infer<typeof trendSchema>;

/** Every list of readings is sorted newest first. */
export const readingSchema = z.object({
  id: z.string(),
  at: timestampSchema,
  mgdl: z.number().int(),
  trend: trendSchema,
});
export type Reading = z.infer<typeof readingSchema>;
