import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import pg from 'pg';
import type { Logger } from 'pino';
import { isDatabaseUnavailable } from './errors.js';

const CONNECTION_TIMEOUT_MS = 10_000;
/** Without it, a query to a host that stopped answering holds its connection until TCP gives up. */
const QUERY_TIMEOUT_MS = 60_000;
const COLUMN_CASING = 'snake_case';

/** The database or a transaction on it. */
export type Queryable = Omit<NodePgDatabase, 'transaction'>;

export type Database = Queryable & { $client: pg.Pool };

export function getConnectionOptions(databaseUrl: string): pg.ClientConfig {
  return {
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    keepAlive: true,
    keepAliveInitialDelayMillis: CONNECTION_TIMEOUT_MS,
  };
}

/** Creates a pool that replaces lost connections on demand. End it with `$client.end()`. */
export function createDatabase(databaseUrl: string, logger: Logger): Database {
  const pool = new pg.Pool({
    ...getConnectionOptions(databaseUrl),
    query_timeout: QUERY_TIMEOUT_MS,
  });
  // An `error` event with no listener ends the process. The pool emits it for an idle connection,
  // and the client itself while it is checked out.
  const logLostConnection = (error: Error) => logger.warn({ error }, 'Database connection lost');
  pool.on('error', logLostConnection);
  pool.on('connect', (client) => client.on('error', logLostConnection));
  return drizzle({ client: pool, casing: COLUMN_CASING });
}

/**
 * Runs `action` in a transaction, which is rolled back if it throws. Drizzle's `transaction` on a
 * pool never releases a connection on which `BEGIN` failed, so outages would exhaust the pool.
 */
export async function runTransaction<Result>(
  database: Database,
  action: (transaction: Queryable) => Promise<Result>,
): Promise<Result> {
  const client = await database.$client.connect();
  try {
    const result = await drizzle({ client, casing: COLUMN_CASING }).transaction(action);
    client.release();
    return result;
  } catch (error) {
    // After a timeout the transaction may still be open, so the connection must not be reused.
    const shouldDestroy = isDatabaseUnavailable(error);
    client.release(shouldDestroy);
    throw error;
  }
}

/** Returns the first row of a statement that always yields one. */
export function getOnlyRow<Row>([row]: Row[]): Row {
  if (row === undefined) throw new Error('Expected one row, received none');
  return row;
}
