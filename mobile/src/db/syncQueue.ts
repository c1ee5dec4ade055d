import type { Write, WriteResult } from '@weektide/core/api/sync';
import { and, count, eq, isNotNull, sql } from 'drizzle-orm';
import type { Database } from './database';
import { deserializeWrite, MATCHES_KEY } from './recordRows';
import { records } from './schema';

export interface SyncQueue {
  /** In write order. */
  listPendingWrites: (maxCount: number) => Write[];
  countPendingWrites: () => number;
  /** Writes that the server refused. They stay on the phone, outside the queue. */
  listRejectedWrites: () => Write[];
  /** Queues the rejected writes again, unchanged, for a server that has since been updated. */
  requeueRejectedWrites: () => void;
  /** Dequeues each of `writes` that has a result, unless its record was edited while in flight. */
  storePushResults: (writes: Write[], results: WriteResult[]) => void;
}

export function createSyncQueue(database: Database): SyncQueue {
  const isPending = isNotNull(records.queueIndex);
  const selectPending = database
    .select()
    .from(records)
    .where(isPending)
    .orderBy(records.queueIndex)
    .limit(sql.placeholder('maxCount'))
    .prepare();
  const selectPendingCount = database
    .select({ rowCount: count() })
    .from(records)
    .where(isPending)
    .prepare();
  const selectRejected = database
    .select()
    .from(records)
    .where(isNotNull(records.rejectionCode))
    .prepare();
  const requeueRejected = database
    .update(records)
    .set({ queueIndex: sql`rowid`, rejectionCode: null })
    .where(isNotNull(records.rejectionCode))
    .prepare();
  const dequeueWrite = database
    .update(records)
    .set({ queueIndex: null, rejectionCode: sql`${sql.placeholder('rejectionCode')}` })
    .where(and(MATCHES_KEY, eq(records.writeId, sql.placeholder('writeId'))))
    .prepare();

  return {
    listPendingWrites: (maxCount) => selectPending.all({ maxCount }).map(deserializeWrite),
    countPendingWrites: () => selectPendingCount.get()?.rowCount ?? 0,
    listRejectedWrites: () => selectRejected.all().map(deserializeWrite),
    requeueRejectedWrites: () => requeueRejected.run(),
    storePushResults(writes, results) {
      const resultsByWriteId = new Map(results.map((result) => [result.writeId, result]));
      database.$client.withTransactionSync(() => {
        for (const { type, id, writeId } of writes) {
          const result = resultsByWriteId.get(writeId);
          if (result) dequeueWrite.run({ type, id, writeId, rejectionCode: result.code ?? null });
        }
      });
    },
  };
}
