import * as z from 'zod';

export const HOUSEHOLD_CODE_LENGTH = 6;
/** Omits 0, O, 1 and I, which are easily confused when a code is read out or copied. */
export const HOUSEHOLD_CODE_ALPHABET = 'ABCDEFGHJKLMNPQRSTUVWXYZ23456789';
export const MAX_MEMBER_COUNT = 10;

/** Converts to upper case and removes whitespace, hyphens and the dashes that keyboards insert. */
export function normalizeHouseholdCode(input: string): string {
  return input.replace(/[\s\u2010-\u2015-]/g, '').toUpperCase();
}

/** Accepts any letter or digit, so that a mistyped code is reported as not found. */
export const householdCodeSchema = z
  .string()
  .overwrite(normalizeHouseholdCode)
  .regex(
    new RegExp(`^[A-Z0-9]{${HOUSEHOLD_CODE_LENGTH}}$`),
    `The code has ${HOUSEHOLD_CODE_LENGTH} letters and numbers.`,
  );

/** A UUID in lower case, the form in which the server compares and returns it. */
export const idSchema = z.uuid().toLowerCase();

/** Response of `POST /households` and `POST /households/join`. */
export const householdSchema = z.object({ id: idSchema, code: householdCodeSchema });
export type Household = z.infer<typeof householdSchema>;
