import { parseISO } from 'date-fns/parseISO';
import * as z from 'zod';

import { timestampSchema } from '../time/timestamp';
import { type Reading, type Trend, trendSchema } from './reading';
import type { GlucoseSource } from './source';

/** Without a UTC offset the instant, and so the age of the reading, is unknown. */
const TIME_WITH_OFFSET_PATTERN = /[T ][\d:.,]+(Z|[+-]\d\d(:?\d\d)?)$/;

/** Sources return values as they were uploaded, so 110.4 and "100" occur. */
const roundedNumberSchema = z
  .union([z.number(), z.string().trim().regex(z.regexes.number).transform(Number)])
  .transform(Math.round);

const mgdlSchema = roundedNumberSchema.pipe(z.number().int().nonnegative());

const sourceTrendSchema = z
  .union([
    trendSchema,
    z.literal('TripleDown').transform((): Trend => 'DoubleDown'),
    z.literal('TripleUp').transform((): Trend => 'DoubleUp'),
  ])
  .default('None')
  .catch('None');

const ROW_SCHEMAS: Record<GlucoseSource['kind'], z.ZodType<Omit<Reading, 'id'>>> = {
  standard: z.object({
    at: z
      .string()
      .regex(TIME_WITH_OFFSET_PATTERN)
      .transform((text) => parseISO(text).getTime())
      .pipe(timestampSchema),
    mgdl: mgdlSchema,
    trend: sourceTrendSchema,
  }),
  nightscout: z
    .object({
      date: roundedNumberSchema.pipe(timestampSchema),
      sgv: mgdlSchema,
      direction: sourceTrendSchema,
    })
    .transform(({ date, sgv, direction }) => ({ at: date, mgdl: sgv, trend: direction })),
};

/**
 * Parses a response body row by row, dropping invalid rows. Status codes, duplicates and
 * future-dated rows are left to mergeReadings.
 * Returns null when `body` is not an array, or has rows of which none is valid.
 */
export function parseSourceRows(body: unknown, kind: GlucoseSource['kind']): Reading[] | null {
  if (!Array.isArray(body)) return null;
  const readings = body.flatMap((row: unknown) => {
    const { data } = ROW_SCHEMAS[kind].safeParse(row);
    return data ? [{ id: String(data.at), ...data }] : [];
  });
  return body.length > 0 && readings.length === 0 ? null : readings;
}
