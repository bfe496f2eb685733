import { DatabaseError, Pool, type QueryConfig, type QueryResultRow } from 'pg';

import { RepositoryUnavailableError } from '../repository/repository';

const CONNECTION_TIMEOUT_MS = 2000;
const STATEMENT_TIMEOUT_MS = 2000;
/** Enforced by the client, for a connection on which the server's timeout never arrives. */
const QUERY_TIMEOUT_MS = 2500;
/** Releases the locks of a transaction whose client has become unreachable. */
const IDLE_TRANSACTION_TIMEOUT_MS = 10_000;

/** SQLSTATE classes of a defect in this code: data exception, constraint violation, bad SQL. */
const DEFECT_SQLSTATE_PATTERN = /^(22|23|42)/;

export type RunQuery = <Row extends QueryResultRow>(query: QueryConfig) => Promise<Row[]>;

export interface Database {
  runQuery: RunQuery;
  runTransaction: <Result>(operation: (runQuery: RunQuery) => Promise<Result>) => Promise<Result>;
  close: () => Promise<void>;
}

function rethrowDriverError(error: unknown): never {
  const isDefect = error instanceof DatabaseError && DEFECT_SQLSTATE_PATTERN.test(error.code ?? '');
  throw isDefect ? error : new RepositoryUnavailableError(error);
}

function createQueryRunner(connection: Pick<Pool, 'query'>): RunQuery {
  return async <Row extends QueryResultRow>(query: QueryConfig) => {
    const result = await connection.query<Row>(query).catch(rethrowDriverError);
    return result.rows;
  };
}

export function openDatabase(databaseUrl: string): Database {
  const pool = new Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    statement_timeout: STATEMENT_TIMEOUT_MS,
    query_timeout: QUERY_TIMEOUT_MS,
    idle_in_transaction_session_timeout: IDLE_TRANSACTION_TIMEOUT_MS,
  });
  // A dropped connection emits 'error', which ends the process unless it has a listener. The pool
  // replaces the connection, and any query that was using it rejects.
  pool.on('error', () => undefined);
  pool.on('connect', (client) => client.on('error', () => undefined));

  return {
    runQuery: createQueryRunner(pool),

    async runTransaction(operation) {
      const client = await pool.connect().catch(rethrowDriverError);
      const runQuery = createQueryRunner(client);
      try {
        await runQuery({ text: 'BEGIN' });
        const result = await operation(runQuery);
        await runQuery({ text: 'COMMIT' });
        client.release();
        return result;
      } catch (error) {
        // Destroying the connection rolls back without waiting for a server that may not respond.
        client.release(true);
        throw error;
      }
    },

    close: () => pool.end(),
  };
}
