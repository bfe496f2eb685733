import * as z from 'zod';

const FORMAT_VERSION = 1;

const envelopeSchema = z.object({ version: z.int().positive(), data: z.unknown() });

type DecodeResult<Value> =
  { ok: true; value: Value } | { ok: false; cause: 'invalidData' | 'newerFormat' };

export function encodeStoredValue(data: unknown): string {
  return JSON.stringify({ version: FORMAT_VERSION, data });
}

export function decodeStoredValue<Value>(
  text: string,
  schema: z.ZodType<Value>,
): DecodeResult<Value> {
  try {
    const { version, data } = envelopeSchema.parse(JSON.parse(text));
    if (version > FORMAT_VERSION) return { ok: false, cause: 'newerFormat' };
    return { ok: true, value: schema.parse(data) };
  } catch {
    return { ok: false, cause: 'invalidData' };
  }
}
