import * as z from 'zod';

/** The read token is not part of the source: it is kept in secure storage only. */
export const glucoseSourceSchema = z.object({
  kind: z.enum(['standard', 'nightscout']),
  url: z.string(),
});
export type GlucoseSource = z.infer<typeof glucoseSourceSchema>;

export type SourceFailure =
  | 'tokenRefused'
  | 'unreachable'
  | 'timeout'
  | 'notFound'
  | 'serverError'
  | 'redirected'
  | 'wrongFormat'
  | 'tooLarge';
