import { randomBytes } from 'node:crypto';
import { userInfo } from 'node:os';
import pg from 'pg';

/** Returns the URL of `databaseName` on the PostgreSQL server in `DATABASE_URL`. */
export function getDatabaseUrl(databaseName?: string): string {
  const url = new URL(process.env.DATABASE_URL || 'postgres://localhost:5432');
  url.username ||= process.env.PGUSER ?? userInfo().username;
  url.pathname = databaseName ?? (url.pathname.slice(1) || 'postgres');
  return url.href;
}

/** Runs `statement` outside the project's databases, as `CREATE DATABASE` requires. */
export async function runAdminQuery(statement: string, values?: string[]): Promise<pg.QueryResult> {
  const client = new pg.Client({
    connectionString: getDatabaseUrl(),
    connectionTimeoutMillis: 10_000,
  });
  try {
    await client.connect().catch((error: NodeJS.ErrnoException) => {
      throw new Error(
        `Cannot connect to PostgreSQL at ${client.host}:${client.port} (${error.message || error.code}). ` +
          'Start it, or set DATABASE_URL=postgres://user:password@host:port',
      );
    });
    return await client.query(statement, values);
  } finally {
    await client.end();
  }
}

/** Prints one line and exits if the server in `DATABASE_URL` does not answer. */
export async function requirePostgres(): Promise<void> {
  await runAdminQuery('select 1').catch((error: Error) => {
    console.error(error.message);
    process.exit(1);
  });
}

export async function createTemporaryDatabase(): Promise<{
  url: string;
  drop: () => Promise<void>;
}> {
  const name = `weektide_test_${randomBytes(8).toString('hex')}`;
  await runAdminQuery(`create database ${name}`);
  return {
    url: getDatabaseUrl(name),
    async drop() {
      // `with (force)` fails for a role that may not terminate a running autovacuum worker.
      await runAdminQuery(
        'select pg_terminate_backend(pid) from pg_stat_activity where datname = $1 and usename = current_user',
        [name],
      );
      await runAdminQuery(`drop database ${name}`);
    },
  };
}
