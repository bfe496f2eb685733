import { types } from 'node:util';

import { LogController } from 'fastify';
import type { FastifyInstance, FastifyServerOptions } from 'fastify';

export interface LogOptions {
  level: 'info' | 'warn' | 'silent';
  /** Defaults to standard output. */
  stream?: { write(line: string): void };
}

interface SerializedError {
  [field: string]: unknown;
  type: string;
  message: string;
  stack: string;
}

/** Omits `message` and driver fields such as `detail`, which can quote an id, code or label. */
function serializeError(error: unknown): SerializedError {
  if (!types.isNativeError(error)) return { type: typeof error, message: '[omitted]', stack: '' };
  const stackLines = error.stack?.split('\n') ?? [];
  return {
    type: error.name,
    message: '[omitted]',
    stack: stackLines.filter((line) => line.startsWith('    at ')).join('\n'),
    code: 'code' in error ? error.code : undefined,
    cause: error.cause === undefined ? undefined : serializeError(error.cause),
  };
}

/** Turns off Fastify's request log, because URLs contain device ids. */
export function createLoggerOptions(
  options: LogOptions,
): Pick<FastifyServerOptions, 'logger' | 'logController'> {
  return {
    logger: { ...options, serializers: { err: serializeError } },
    logController: new LogController({ disableRequestLogging: true }),
  };
}

export function addRequestLog(server: FastifyInstance): void {
  server.addHook('onResponse', (request, reply, done) => {
    request.log.info(
      {
        method: request.method,
        route: request.routeOptions.url,
        statusCode: reply.statusCode,
        durationMs: Math.round(reply.elapsedTime),
      },
      'request completed',
    );
    done();
  });
}
