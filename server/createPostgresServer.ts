import type { FastifyInstance } from 'fastify';

import { createServer, type ServerOptions } from './createServer';
import { applyMigrations } from './postgres/applyMigrations';
import { openDatabase } from './postgres/database';
import { createPostgresRepository } from './postgres/postgresRepository';
import { createInboxPushSender } from './push/inboxPushSender';

/** Migrates the database and composes the production server. Closing it closes the pool. */
export async function createPostgresServer(
  databaseUrl: string,
  options: ServerOptions,
): Promise<FastifyInstance> {
  await applyMigrations(databaseUrl);
  const database = openDatabase(databaseUrl);
  const repository = createPostgresRepository(database);
  const pushSender = createInboxPushSender(repository, Date);
  const server = createServer({ repository, pushSender, clock: Date }, options);
  server.addHook('onClose', () => database.close());
  return server;
}
