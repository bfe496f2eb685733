import { MAX_MEMBER_COUNT, type ErrorCode } from '@emberwatch/contracts';

export const MAX_BODY_BYTES = 4096;

const ERROR_DEFINITIONS: Record<ErrorCode, [statusCode: number, message: string]> = {
  invalidRequest: [400, 'The URL, a header or the JSON body is malformed'],
  invalidCredential: [401, 'The Authorization header must be "Bearer <device UUID>"'],
  deviceMismatch: [403, 'The device id in the path differs from the Authorization header'],
  codeNotFound: [404, 'No household has this code'],
  notMember: [404, 'The device is not a member of the household'],
  routeNotFound: [404, 'No route matches this method and path'],
  householdFull: [409, `The household already has ${MAX_MEMBER_COUNT} devices`],
  bodyTooLarge: [413, `The body exceeds ${MAX_BODY_BYTES} bytes`],
  rateLimited: [429, 'Too many requests from this address; see the Retry-After header'],
  internalError: [500, 'Unexpected server error'],
  unavailable: [503, 'The database is unavailable'],
};

/** An error that is safe to return: its message contains no value from the request. */
export class ApiError extends Error {
  readonly statusCode: number;

  constructor(
    readonly code: ErrorCode,
    message?: string,
  ) {
    const [statusCode, defaultMessage] = ERROR_DEFINITIONS[code];
    super(message ?? defaultMessage);
    this.statusCode = statusCode;
  }
}
