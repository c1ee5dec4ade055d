import { MAX_RECORDS_PER_PAGE, type PullResponse } from '@weektide/core/api/sync';
import { and, eq, gt } from 'drizzle-orm';
import type { Database } from '../db/database';
import { records } from '../db/schema/sync';
import { getDatabaseEpoch } from './databaseEpoch';

/** Returns the first page of the user's records whose `syncVersion` is greater than `since`. */
export async function pullRecords(
  database: Database,
  userId: string,
  since: number,
): Promise<PullResponse> {
  const { type, id, updatedAt, writeId, payload, syncVersion } = records;
  const rows = await database
    .select({ record: { type, id, updatedAt, writeId, payload }, syncVersion })
    .from(records)
    .where(and(eq(records.userId, userId), gt(syncVersion, since)))
    .orderBy(syncVersion)
    .limit(MAX_RECORDS_PER_PAGE + 1);
  const page = rows.slice(0, MAX_RECORDS_PER_PAGE);

  return {
    records: page.map((row) => row.record),
    cursor: page.at(-1)?.syncVersion ?? since,
    hasMore: rows.length > page.length,
    databaseEpoch: await getDatabaseEpoch(database),
  };
}
