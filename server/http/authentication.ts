import { createHash } from 'node:crypto';

import { idSchema } from '@emberwatch/contracts';
import type { FastifyInstance } from 'fastify';

import { ApiError } from './apiError';

declare module 'fastify' {
  interface FastifyRequest {
    /** Hash of the device id in the Authorization header. */
    deviceIdHash: string;
  }
}

/** A device id has 122 random bits, so it needs neither a salt nor a slow hash. */
export function hashDeviceId(deviceId: string): string {
  return createHash('sha256').update(deviceId).digest('base64url');
}

/** Requires a device id on each route of `scope`, equal to the `:deviceId` parameter if any. */
export function addAuthentication(scope: FastifyInstance): void {
  scope.decorateRequest('deviceIdHash', '');
  scope.addHook<{ Params: { deviceId?: string } }>(
    'preParsing',
    (request, _reply, payload, done) => {
      const token = /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
      const { data: deviceId } = idSchema.safeParse(token);
      if (deviceId === undefined) throw new ApiError('invalidCredential');

      const pathDeviceId = request.params.deviceId?.toLowerCase();
      if (pathDeviceId !== undefined && pathDeviceId !== deviceId) {
        throw new ApiError('deviceMismatch');
      }
      request.deviceIdHash = hashDeviceId(deviceId);
      done(null, payload);
    },
  );
}
