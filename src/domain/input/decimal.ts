import * as z from 'zod';

const DECIMAL_PATTERN = /^(\d+[.,]?\d*|[.,]\d+)$/;
const MAX_DECIMAL_LENGTH = 20;

/**
 * Parses an unsigned decimal with "." or "," as the separator, ignoring surrounding whitespace.
 * There is no thousands separator: "1,000" is 1. Returns null for any other text.
 */
export function parseDecimal(text: string): number | null {
  const trimmedText = text.trim();
  if (trimmedText.length > MAX_DECIMAL_LENGTH || !DECIMAL_PATTERN.test(trimmedText)) return null;
  return Number(trimmedText.replace(',', '.'));
}

/** Returns a schema from a text field's value to a number. Add limits with `.pipe` or `.refine`. */
export function createDecimalFieldSchema(emptyMessage: string): z.ZodType<number, string> {
  return z
    .string()
    .trim()
    .min(1, emptyMessage)
    .transform(parseDecimal)
    .pipe(z.number('Enter a number, such as 4 or 4.5.'));
}
