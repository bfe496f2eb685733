import path from 'node:path';

import { runner } from 'node-pg-migrate';

const CONNECTION_TIMEOUT_MS = 10_000;

/** Applies the pending migrations in one transaction. Concurrent callers wait for each other. */
export async function applyMigrations(databaseUrl: string): Promise<void> {
  await runner({
    databaseUrl: { connectionString: databaseUrl, connectionTimeoutMillis: CONNECTION_TIMEOUT_MS },
    dir: path.join(__dirname, 'migrations'),
    migrationsTable: 'migrations',
    direction: 'up',
    singleTransaction: true,
    advisoryLockMode: 'wait',
    // A failure rejects, and the caller reports it.
    log: () => undefined,
  });
}
