import * as z from 'zod';

/** The form in which a checklist row is stored with its night. */
export const checkResultSchema = z.object({
  key: z.string(),
  status: z.enum(['pass', 'warn', 'fail', 'confirmed']),
  detail: z.string(),
});
export type CheckResult = z.infer<typeof checkResultSchema>;
export type CheckStatus = CheckResult['status'];
