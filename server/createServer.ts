import rateLimit from '@fastify/rate-limit';
import Fastify, { type FastifyInstance } from 'fastify';
import { serializerCompiler, validatorCompiler } from 'fastify-type-provider-zod';

import { scheduleCleanup } from './cleanup';
import type { Dependencies } from './dependencies';
import { ApiError, MAX_BODY_BYTES } from './http/apiError';
import { addAuthentication } from './http/authentication';
import { addBodyParser } from './http/bodyParser';
import { addConnectionDraining } from './http/connectionDraining';
import { handleError } from './http/errorHandler';
import { addRequestLog, createLoggerOptions, type LogOptions } from './http/logging';
import { addDeviceRoutes } from './routes/deviceRoutes';
import { addEnrollmentRoutes } from './routes/enrollmentRoutes';
import { addHouseholdRoutes } from './routes/householdRoutes';

const DEFAULT_RATE_LIMIT_PER_MINUTE = 10;
const REQUEST_TIMEOUT_MS = 10_000;

export interface ServerOptions {
  log?: LogOptions;
  /** Addresses or CIDR ranges whose X-Forwarded-For header names the client. None by default. */
  trustedProxies?: string[];
  /** Per client address, counted separately for creations and joins. */
  rateLimitPerMinute?: number;
}

export function createServer(
  dependencies: Dependencies,
  {
    log = { level: 'info' },
    trustedProxies,
    rateLimitPerMinute = DEFAULT_RATE_LIMIT_PER_MINUTE,
  }: ServerOptions,
): FastifyInstance {
  const server = Fastify({
    ...createLoggerOptions(log),
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    trustProxy: trustedProxies ?? false,
    frameworkErrors: handleError,
  });

  server.setValidatorCompiler(validatorCompiler);
  server.setSerializerCompiler(serializerCompiler);
  server.setErrorHandler(handleError);
  server.setNotFoundHandler(() => {
    throw new ApiError('routeNotFound');
  });
  server.addHook('onRequest', (_request, reply, done) => {
    void reply.header('cache-control', 'no-store');
    done();
  });
  addBodyParser(server);
  addRequestLog(server);
  addConnectionDraining(server);
  scheduleCleanup(server, dependencies);

  server.get('/health', async () => {
    await dependencies.repository.checkConnection();
    return { status: 'ok' };
  });

  void server.register(async (scope) => {
    await scope.register(rateLimit, {
      global: false,
      max: rateLimitPerMinute,
      timeWindow: '1 minute',
    });
    addAuthentication(scope);
    addEnrollmentRoutes(scope, dependencies);
    addHouseholdRoutes(scope, dependencies);
    addDeviceRoutes(scope, dependencies);
  });

  return server;
}
