import * as z from 'zod';

/**
 * Body of every error response. Clients branch on `error`, not on the HTTP status alone: only
 * `notMember` means that the device has left or was removed, whereas a proxy can also return 404.
 */
export const errorResponseSchema = z.object({
  error: z.enum([
    'invalidRequest', // 400
    'invalidCredential', // 401
    'deviceMismatch', // 403
    'codeNotFound', // 404
    'notMember', // 404
    'routeNotFound', // 404
    'householdFull', // 409
    'bodyTooLarge', // 413
    'rateLimited', // 429
    'internalError', // 500
    'unavailable', // 503
  ]),
  message: z.string(),
});
export type ErrorResponse = z.infer<typeof errorResponseSchema>;
export type ErrorCode = ErrorResponse['error'];
