import type { FastifyInstance } from 'fastify';

import { createServer, type ServerOptions } from './createServer';
import { applyMigrations } from './postgres/applyMigrations';
import { openDatabase } from './postgres/database';
import { createPostgresRepository } from './postgres/postgresRepository';
import { createInboxPushSenderFactory } from './push/inboxPushSender';

/** Migrates the database and composes the production server. Closing it closes the pool. */
export async function createPostgresServer(
  databaseUrl: string,
  options: ServerOptions,
): Promise<FastifyInstance> {
  await applyMigrations(databaseUrl);
  const database = openDatabase(databaseUrl);
  const repository = createPostgresRepository(database);
  const getPushSender = createInboxPushSenderFactory(repository, Date);
  const server = createServer({ repository, getPushSender, clock: Date }, options);
  server.addHook('onClose', () => database.close());
  return server;
}
