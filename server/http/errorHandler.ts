import type { ErrorResponse } from '@emberwatch/contracts';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';

import { RepositoryUnavailableError } from '../repository/repository';
import { ApiError } from './apiError';

/** Fastify's and the driver's own messages can quote a URL or a value, so they are replaced. */
function convertToApiError(error: FastifyError): ApiError {
  if (error instanceof ApiError) return error;
  if (error instanceof RepositoryUnavailableError) return new ApiError('unavailable');
  if (error.validation) {
    const issues = error.validation.map(
      (issue) => `${error.validationContext ?? ''}${issue.instancePath}: ${issue.message ?? ''}`,
    );
    return new ApiError('invalidRequest', issues.join('; '));
  }
  const { statusCode = 500 } = error;
  if (statusCode === 413) return new ApiError('bodyTooLarge');
  if (statusCode === 429) return new ApiError('rateLimited');
  return new ApiError(statusCode < 500 ? 'invalidRequest' : 'internalError');
}

export function handleError(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const { statusCode, code, message } = convertToApiError(error);
  if (statusCode >= 500) request.log.error({ err: error }, 'request failed');
  void reply.code(statusCode).send({ error: code, message } satisfies ErrorResponse);
}
