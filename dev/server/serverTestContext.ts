import type { FastifyInstance } from 'fastify';

import { createServer, type ServerOptions } from '../../server/createServer';
import { applyMigrations } from '../../server/postgres/applyMigrations';
import { type Database, openDatabase } from '../../server/postgres/database';
import { createPostgresRepository } from '../../server/postgres/postgresRepository';
import { createInboxPushSenderFactory } from '../../server/push/inboxPushSender';
import type { PushSender } from '../../server/push/pushSender';
import type { Repository } from '../../server/repository/repository';
import { createInMemoryRepository } from './inMemoryRepository';
import { createTestDatabase, type TestDatabase } from './testDatabase';

const START_TIME = Date.parse('2026-03-01T22:00:00Z');

interface TestServer {
  server: FastifyInstance;
  repository: Repository;
  logLines: string[];
  /** The server's clock starts at 2026-03-01T22:00:00Z and moves only with this function. */
  advanceClock: (durationMs: number) => void;
}

type TestServerOptions = ServerOptions & { pushSender?: PushSender };
type CreateTestServer = (options?: TestServerOptions) => TestServer;

/** Registers a Jest hook that closes each server after its test. */
export function setUpServers(getRepository: () => Repository): CreateTestServer {
  const servers: FastifyInstance[] = [];
  afterEach(() => Promise.all(servers.splice(0).map((server) => server.close())));

  return ({ pushSender, ...options } = {}) => {
    const repository = getRepository();
    const logLines: string[] = [];
    let now = START_TIME;
    const clock = { now: () => now };
    const getPushSender = pushSender
      ? () => pushSender
      : createInboxPushSenderFactory(repository, clock);
    const server = createServer(
      { repository, clock, getPushSender },
      { log: { level: 'info', stream: { write: (line) => logLines.push(line) } }, ...options },
    );
    servers.push(server);
    return { server, repository, logLines, advanceClock: (durationMs) => (now += durationMs) };
  };
}

/** Registers Jest hooks that create a migrated database for the enclosing suite and drop it. */
export function setUpPostgres(): () => { database: TestDatabase; repository: Repository } {
  let database: TestDatabase | undefined;
  let pool: Database | undefined;

  beforeAll(async () => {
    database = await createTestDatabase();
    await applyMigrations(database.url);
    pool = openDatabase(database.url);
  });
  afterAll(async () => {
    await pool?.close();
    await database?.dropDatabase();
  });

  return () => {
    if (!database || !pool) {
      throw new Error('The test database was not created; see the preceding error');
    }
    return { database, repository: createPostgresRepository(pool) };
  };
}

/** Defines the same tests once for each repository. */
export function describeEachRepository(
  defineTests: (createTestServer: CreateTestServer) => void,
): void {
  describe('in-memory repository', () => {
    defineTests(setUpServers(createInMemoryRepository));
  });
  describe('PostgreSQL repository', () => {
    const getPostgres = setUpPostgres();
    defineTests(setUpServers(() => getPostgres().repository));
  });
}
