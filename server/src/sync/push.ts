import type { Write } from '@weektide/core/api/sync';
import { eq, sql } from 'drizzle-orm';
import type { Database } from '../db/database';
import { records } from '../db/schema/sync';
import { users } from '../db/schema/users';

function isNewerWrite(write: Write, other: Write): boolean {
  if (write.updatedAt !== other.updatedAt) return write.updatedAt > other.updatedAt;
  return write.writeId > other.writeId;
}

/** One `INSERT … ON CONFLICT` cannot update a row twice. */
function keepNewestWritePerRecord(writes: Write[]): Write[] {
  const writesByKey = new Map<string, Write>();
  for (const write of writes) {
    const key = `${write.type}/${write.id}`;
    const other = writesByKey.get(key);
    if (!other || isNewerWrite(write, other)) writesByKey.set(key, write);
  }
  return [...writesByKey.values()];
}

/**
 * Prepares the push as one statement, and so one transaction. Reserving the versions locks the
 * user's row until commit, so versions become visible in ascending order and a pull skips none.
 */
export function preparePush(
  database: Database,
): (userId: string, writes: Write[]) => Promise<void> {
  const writeCount = sql.placeholder('writeCount');
  const lockedUser = database.$with('locked_user').as(
    database
      .update(users)
      .set({ lastSyncVersion: sql`${users.lastSyncVersion} + ${writeCount}` })
      .where(eq(users.id, sql.placeholder('userId')))
      .returning({ id: users.id, lastSyncVersion: users.lastSyncVersion }),
  );

  const statement = database
    .with(lockedUser)
    .insert(records)
    .select(
      sql`select locked_user.id, write.type, write.id, write.updated_at, write.write_id, write.payload,
            locked_user.last_sync_version - ${writeCount} + write.ordinal
          from locked_user, unnest(
            ${sql.placeholder('types')}::text[],
            ${sql.placeholder('ids')}::text[],
            ${sql.placeholder('timestamps')}::bigint[],
            ${sql.placeholder('writeIds')}::text[],
            ${sql.placeholder('payloads')}::json[]
          ) with ordinality as write (type, id, updated_at, write_id, payload, ordinal)`,
    )
    .onConflictDoUpdate({
      target: [records.userId, records.type, records.id],
      set: {
        updatedAt: sql`excluded.updated_at`,
        writeId: sql`excluded.write_id`,
        payload: sql`excluded.payload`,
        syncVersion: sql`excluded.sync_version`,
      },
      setWhere: sql`(excluded.updated_at, excluded.write_id collate "C")
        > (${records.updatedAt}, ${records.writeId})`,
    })
    .prepare('push_writes');

  return async (userId, writes) => {
    const rows = keepNewestWritePerRecord(writes);
    await statement.execute({
      userId,
      writeCount: rows.length,
      types: rows.map((write) => write.type),
      ids: rows.map((write) => write.id),
      timestamps: rows.map((write) => write.updatedAt),
      writeIds: rows.map((write) => write.writeId),
      payloads: rows.map((write) => write.payload && JSON.stringify(write.payload)),
    });
  };
}
