import cors from '@fastify/cors';
import type { FastifyInstance } from 'fastify';

import { createPostgresServer } from '../../server/createPostgresServer';
import { createServer, type ServerOptions } from '../../server/createServer';
import { createInboxPushSenderFactory } from '../../server/push/inboxPushSender';
import { createInMemoryRepository } from './inMemoryRepository';

// All preview and test traffic comes from one address, so the production rate limit is too low.
const SERVER_OPTIONS: ServerOptions = { log: { level: 'warn' }, rateLimitPerMinute: 1000 };

interface DevBackendOptions {
  /** 0 selects an unused port. */
  port: number;
  /** Selects PostgreSQL. Without it the data is in memory and lasts until `close`. */
  databaseUrl?: string;
}

interface DevBackend {
  url: string;
  close: () => Promise<void>;
}

function createInMemoryServer(): FastifyInstance {
  const repository = createInMemoryRepository();
  const getPushSender = createInboxPushSenderFactory(repository, Date);
  return createServer({ repository, getPushSender, clock: Date }, SERVER_OPTIONS);
}

/** Serves the production routes and PushSender on loopback, with CORS for the browser preview. */
export async function startDevBackend({
  port,
  databaseUrl,
}: DevBackendOptions): Promise<DevBackend> {
  const server = databaseUrl
    ? await createPostgresServer(databaseUrl, SERVER_OPTIONS)
    : createInMemoryServer();
  try {
    await server.register(cors, { methods: ['GET', 'POST', 'PUT', 'DELETE'] });
    const url = await server.listen({ host: '127.0.0.1', port });
    return { url, close: () => server.close() };
  } catch (error) {
    await server.close();
    throw error;
  }
}
