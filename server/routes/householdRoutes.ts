import {
  escalationRequestSchema,
  escalationResponseSchema,
  idSchema,
  memberListSchema,
} from '@emberwatch/contracts';
import type { FastifyInstance } from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import * as z from 'zod';

import type { Dependencies } from '../dependencies';
import { createEscalator } from '../push/escalator';
import { requireMembership } from './membership';

// A malformed householdId gets the same 404 as that of another household.
const householdParamsSchema = z.object({ householdId: z.string().toLowerCase() });

/** The routes on which a member acts on its household. */
export function addHouseholdRoutes(scope: FastifyInstance, dependencies: Dependencies): void {
  const { repository, clock } = dependencies;
  const routes = scope.withTypeProvider<ZodTypeProvider>();
  const sendEscalation = createEscalator(dependencies, scope.log);

  routes.get(
    '/households/:householdId/devices',
    { schema: { params: householdParamsSchema, response: { 200: memberListSchema } } },
    async ({ params: { householdId }, deviceIdHash }) => {
      const { caller, members } = await requireMembership(repository, deviceIdHash, householdId);
      const now = clock.now();
      return members.map((member) => ({
        memberId: member.id,
        label: member.label,
        battery: member.battery,
        charging: member.charging,
        monitoringState: member.monitoringState,
        lastSeen: new Date(member.lastSeenAt).toISOString(),
        lastSeenAgeSec: Math.max(0, Math.floor((now - member.lastSeenAt) / 1000)),
        isCurrentDevice: member === caller,
      }));
    },
  );

  routes.delete(
    '/households/:householdId/members/:memberId',
    { schema: { params: householdParamsSchema.extend({ memberId: idSchema }) } },
    async ({ params: { householdId, memberId }, deviceIdHash }, reply) => {
      await requireMembership(repository, deviceIdHash, householdId);
      await repository.removeMember(householdId, memberId);
      return reply.code(204).send();
    },
  );

  routes.post(
    '/households/:householdId/escalate',
    {
      schema: {
        params: householdParamsSchema,
        body: escalationRequestSchema,
        response: { 200: escalationResponseSchema },
      },
    },
    async ({ params: { householdId }, body: { escalationId }, deviceIdHash }) => {
      const { caller, members } = await requireMembership(repository, deviceIdHash, householdId);
      const targets = members
        .filter((member) => member !== caller)
        .map((member) => member.pushTarget);
      return { status: await sendEscalation({ householdId, escalationId }, targets) };
    },
  );
}
