import { randomBytes } from 'node:crypto';

import { Client, type QueryResultRow } from 'pg';

const DEFAULT_TEST_DATABASE_URL =
  'postgres://emberwatch_test:emberwatch_test@127.0.0.1:5432/postgres';
const CONNECTION_TIMEOUT_MS = 10_000;

export interface TestDatabase {
  url: string;
  /** Runs `sql` in this database on a connection of its own. */
  runSql(sql: string): Promise<QueryResultRow[]>;
  /** Terminates every connection to this database and refuses new ones. */
  startOutage(): Promise<void>;
  endOutage(): Promise<void>;
  dropDatabase(): Promise<void>;
}

async function runSql(databaseUrl: string, sql: string): Promise<QueryResultRow[]> {
  const client = new Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  await client.connect();
  try {
    return (await client.query<QueryResultRow>(sql)).rows;
  } finally {
    await client.end();
  }
}

/** Creates an empty database with a unique name. The server applies its own migrations. */
export async function createTestDatabase(
  adminUrl = process.env.TEST_DATABASE_URL ?? DEFAULT_TEST_DATABASE_URL,
): Promise<TestDatabase> {
  const name = `emberwatch_test_${randomBytes(6).toString('hex')}`;
  const url = new URL(adminUrl);
  url.pathname = name;

  try {
    await runSql(adminUrl, `CREATE DATABASE ${name}`);
  } catch (error) {
    throw new Error(
      `Cannot create a test database on PostgreSQL at ${url.host} as "${url.username}" ` +
        `(${String(error)}). Start PostgreSQL and create the test login as the README describes, ` +
        'or set TEST_DATABASE_URL to a login with the CREATEDB privilege.',
      { cause: error },
    );
  }

  async function startOutage(): Promise<void> {
    await runSql(adminUrl, `ALTER DATABASE ${name} ALLOW_CONNECTIONS false`);
    await runSql(
      adminUrl,
      `SELECT pg_terminate_backend(pid, ${CONNECTION_TIMEOUT_MS}) FROM pg_stat_activity
       WHERE datname = '${name}' AND usename = current_user`,
    );
  }

  return {
    url: url.href,
    runSql: (sql) => runSql(url.href, sql),
    startOutage,
    async endOutage() {
      await runSql(adminUrl, `ALTER DATABASE ${name} ALLOW_CONNECTIONS true`);
    },
    async dropDatabase() {
      // DROP DATABASE WITH (FORCE) fails for a non-superuser while autovacuum is connected.
      await startOutage();
      await runSql(adminUrl, `DROP DATABASE ${name}`);
    },
  };
}
