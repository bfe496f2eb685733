import type { FastifyInstance } from 'fastify';

/**
 * Closes the connection of each request that finishes during shutdown. Fastify closes only the
 * connections that are idle when shutdown starts; another would delay it by the keep-alive timeout.
 */
export function addConnectionDraining(server: FastifyInstance): void {
  let isClosing = false;
  server.addHook('preClose', (done) => {
    isClosing = true;
    done();
  });
  server.addHook('onSend', (_request, reply, payload, done) => {
    if (isClosing) void reply.header('connection', 'close');
    done(null, payload);
  });
}
