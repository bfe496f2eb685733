import { randomInt, randomUUID } from 'node:crypto';

import {
  HOUSEHOLD_CODE_ALPHABET,
  HOUSEHOLD_CODE_LENGTH,
  householdSchema,
  joinRequestSchema,
} from '@emberwatch/contracts';
import type { FastifyInstance } from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';

import type { Dependencies } from '../dependencies';
import { ApiError } from '../http/apiError';
import { UNJOINED_HOUSEHOLD_TTL_MS } from '../repository/retention';

const MAX_CODE_ATTEMPT_COUNT = 5;

/** Gives a route its own counter with the limit of the rate-limit plugin. */
const RATE_LIMITED = { rateLimit: {} };

function generateHouseholdCode(): string {
  return Array.from({ length: HOUSEHOLD_CODE_LENGTH }, () =>
    HOUSEHOLD_CODE_ALPHABET.charAt(randomInt(HOUSEHOLD_CODE_ALPHABET.length)),
  ).join('');
}

/** Creating and joining a household: the routes that a non-member can use. */
export function addEnrollmentRoutes(
  scope: FastifyInstance,
  { repository, clock }: Dependencies,
): void {
  const routes = scope.withTypeProvider<ZodTypeProvider>();

  routes.post(
    '/households',
    { config: RATE_LIMITED, schema: { response: { 201: householdSchema } } },
    async (_request, reply) => {
      const expiresAt = clock.now() + UNJOINED_HOUSEHOLD_TTL_MS;
      for (let attempt = 1; attempt <= MAX_CODE_ATTEMPT_COUNT; attempt += 1) {
        const household = { id: randomUUID(), code: generateHouseholdCode() };
        if (await repository.createHousehold(household, expiresAt)) {
          return reply.code(201).send(household);
        }
      }
      throw new Error(`No unused household code in ${MAX_CODE_ATTEMPT_COUNT} attempts`);
    },
  );

  routes.post(
    '/households/join',
    {
      config: RATE_LIMITED,
      schema: { body: joinRequestSchema, response: { 200: householdSchema } },
    },
    async ({ body, deviceIdHash }) => {
      const result = await repository.joinHousehold(body.code, {
        ...body.device,
        id: randomUUID(),
        deviceIdHash,
        pushTarget: randomUUID(),
        lastSeenAt: clock.now(),
      });
      if (typeof result === 'string') throw new ApiError(result);
      return result;
    },
  );
}
