import path from 'node:path';
import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';
import { SERVER_DIRECTORY } from '../paths';

export type Database = NodePgDatabase & { $client: pg.Pool };

const DRIZZLE_CONFIG = { casing: 'snake_case' } as const;
const CONNECTION_TIMEOUT_MS = 10_000;
const MIGRATION_LOCK_ID = 1;

/** Without `queryTimeoutMs`, a query on a connection that has stopped answering never ends. */
export function connectDatabase(
  databaseUrl: string,
  onConnectionError: (error: Error) => void,
  queryTimeoutMs?: number,
): Database {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    query_timeout: queryTimeoutMs,
  });
  // A dropped connection emits `error` on the pool if idle, and on the client if checked out.
  // Without a listener, either event terminates the process.
  pool.on('error', onConnectionError);
  pool.on('connect', (client) => client.on('error', onConnectionError));
  return drizzle(pool, DRIZZLE_CONFIG);
}

/**
 * Use this in place of `database.transaction`, which never returns its connection to the pool if
 * `BEGIN` fails, as it does on a connection that has just been dropped.
 */
export async function runTransaction<Result>(
  database: Database,
  operation: (transaction: NodePgDatabase) => Promise<Result>,
): Promise<Result> {
  const client = await database.$client.connect();
  try {
    const result = await drizzle(client, DRIZZLE_CONFIG).transaction(async (transaction) => {
      // Frees the transaction's row locks if this instance loses its network before the commit.
      await transaction.execute("set local idle_in_transaction_session_timeout = '60s'");
      return operation(transaction);
    });
    client.release();
    return result;
  } catch (error) {
    // The connection is destroyed, because its transaction is still open if `ROLLBACK` timed out.
    client.release(true);
    throw error;
  }
}

/** Applies pending migrations under an advisory lock, so that instances can start together. */
export async function migrateDatabase(database: Database): Promise<void> {
  const client = await database.$client.connect();
  try {
    await client.query('select pg_advisory_lock($1)', [MIGRATION_LOCK_ID]);
    await migrate(drizzle(client), { migrationsFolder: path.join(SERVER_DIRECTORY, 'migrations') });
  } finally {
    // Destroying the connection releases the lock.
    client.release(true);
  }
}
