import pg from 'pg';
import { onTestFinished, vi } from 'vitest';

/** Locks every user's row, so that each push waits inside PostgreSQL until `release` is called. */
export async function blockPushes(databaseUrl) {
  const client = new pg.Client(databaseUrl);
  await client.connect();
  onTestFinished(() => client.end());
  await client.query('begin; select from users for update');

  async function selectOtherConnections(columns) {
    // A transaction otherwise keeps the first snapshot that it read.
    await client.query('select pg_stat_clear_snapshot()');
    const { rows } = await client.query(`select ${columns} from pg_stat_activity
      where datname = current_database() and usename = current_user and pid <> pg_backend_pid()`);
    return rows;
  }

  async function countBlockedPushes() {
    const connections = await selectOtherConnections('wait_event_type');
    return connections.filter((connection) => connection.wait_event_type === 'Lock').length;
  }

  return {
    waitForPushes: (pushCount) =>
      vi.waitUntil(async () => (await countBlockedPushes()) >= pushCount, { timeout: 30_000 }),
    terminateOtherConnections: () => selectOtherConnections('pg_terminate_backend(pid)'),
    release: () => client.query('rollback'),
  };
}
