import * as z from 'zod';

export const MAX_PERSON_NAME_LENGTH = 40;

/** A primary carer's phone has a glucose source. A second carer's phone only joins a household. */
export const profileSchema = z.discriminatedUnion('role', [
  z.object({
    role: z.literal('primary'),
    personName: z.string().min(1).max(MAX_PERSON_NAME_LENGTH),
  }),
  z.object({ role: z.literal('second') }),
]);
export type Profile = z.infer<typeof profileSchema>;
