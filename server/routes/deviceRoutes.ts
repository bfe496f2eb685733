import { deviceReportSchema, idSchema, pushListSchema } from '@emberwatch/contracts';
import type { FastifyInstance } from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import * as z from 'zod';

import type { Dependencies } from '../dependencies';
import { ApiError } from '../http/apiError';
import { PUSH_TTL_MS } from '../repository/retention';
import { requireMembership } from './membership';

/** The routes on which a device acts on itself. Authentication has checked `:deviceId`. */
export function addDeviceRoutes(scope: FastifyInstance, { repository, clock }: Dependencies): void {
  const routes = scope.withTypeProvider<ZodTypeProvider>();

  routes.put(
    '/devices/:deviceId',
    { schema: { body: deviceReportSchema } },
    async ({ body: { label, battery, charging, monitoringState }, deviceIdHash }, reply) => {
      const update = { label, battery, charging, monitoringState, lastSeenAt: clock.now() };
      if (!(await repository.updateMember(deviceIdHash, update))) throw new ApiError('notMember');
      return reply.code(204).send();
    },
  );

  routes.delete('/devices/:deviceId', async ({ deviceIdHash }, reply) => {
    const { caller } = await requireMembership(repository, deviceIdHash);
    await repository.removeMember(caller.householdId, caller.id);
    return reply.code(204).send();
  });

  routes.get(
    '/devices/:deviceId/pushes',
    { schema: { response: { 200: pushListSchema } } },
    async ({ deviceIdHash }) => {
      const pushes = await repository.listPushes(deviceIdHash, clock.now() - PUSH_TTL_MS);
      if (pushes === null) throw new ApiError('notMember');
      return pushes.map(({ id, title, body, sentAt }) => ({
        id,
        title,
        body,
        sentAt: new Date(sentAt).toISOString(),
      }));
    },
  );

  routes.delete(
    '/devices/:deviceId/pushes/:pushId',
    { schema: { params: z.object({ pushId: idSchema }) } },
    async ({ params: { pushId }, deviceIdHash }, reply) => {
      const { caller } = await requireMembership(repository, deviceIdHash);
      await repository.deletePush(caller.pushTarget, pushId);
      return reply.code(204).send();
    },
  );
}
