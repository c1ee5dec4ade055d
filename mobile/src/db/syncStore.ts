import type { PullResponse } from '@weektide/core/api/sync';
import { sql } from 'drizzle-orm';
import type { ChangeTracker } from './changeTracker';
import type { Database } from './database';
import type { LocalValues } from './localValues';
import { REPLACE_ROW, serializeWrite, WRITE_PLACEHOLDERS } from './recordRows';
import { records } from './schema';
import { createSyncQueue, type SyncQueue } from './syncQueue';

interface PullState {
  databaseEpoch: string;
  cursor: number;
  isFirstPullComplete: boolean;
}

export interface SyncStore extends SyncQueue {
  /** Undefined until `startEpoch` is first called. */
  getPullState: () => PullState | undefined;
  /** Queues every record and resets the cursor, so that this phone refills a restored server. */
  startEpoch: (databaseEpoch: string) => void;
  /** Stores the records of `page` that win, together with its cursor. */
  storePulledPage: (page: PullResponse) => void;
}

const PULL_STATE_KEY = 'pullState';

export function createSyncStore(
  database: Database,
  localValues: LocalValues,
  changeTracker: ChangeTracker,
): SyncStore {
  const enqueueAll = database
    .update(records)
    .set({ queueIndex: sql`rowid`, rejectionCode: null })
    .prepare();
  const upsertIfNewer = database
    .insert(records)
    .values(WRITE_PLACEHOLDERS)
    .onConflictDoUpdate({
      ...REPLACE_ROW,
      setWhere: sql`(excluded.updated_at, excluded.write_id) > (${records.updatedAt}, ${records.writeId})`,
    })
    .prepare();

  const getPullState = (): PullState | undefined => localValues.getValue(PULL_STATE_KEY);

  function setPullState(databaseEpoch: string, cursor: number, isLastPage: boolean): void {
    const isFirstPullComplete = isLastPage || getPullState()?.isFirstPullComplete === true;
    localValues.setValue(PULL_STATE_KEY, { databaseEpoch, cursor, isFirstPullComplete });
  }

  return {
    ...createSyncQueue(database),
    getPullState,
    startEpoch(databaseEpoch) {
      database.$client.withTransactionSync(() => {
        enqueueAll.run();
        setPullState(databaseEpoch, 0, false);
      });
    },
    storePulledPage(page) {
      const storedWrites: PullResponse['records'] = [];
      database.$client.withTransactionSync(() => {
        for (const write of page.records) {
          if (upsertIfNewer.run(serializeWrite(write)).changes > 0) storedWrites.push(write);
        }
        setPullState(page.databaseEpoch, page.cursor, !page.hasMore);
      });
      changeTracker.publishChanges(storedWrites, 'remote');
    },
  };
}
