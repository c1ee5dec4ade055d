import {
  isPayloadTooLarge,
  MAX_WRITES_PER_PUSH,
  pullResponseSchema,
  pushResponseSchema,
  type Write,
  type WriteResult,
} from '@weektide/core/api/sync';
import type { AxiosInstance } from 'axios';
import type { SyncStore } from '@/db/syncStore';

interface SyncPassOptions {
  http: AxiosInstance;
  syncStore: SyncStore;
  /** Called after each response is stored, with the number of records that it delivered. */
  onProgress: (pulledCount: number) => void;
}

/** Rejects an oversized write without sending it, because the server could refuse the whole body. */
async function pushWrites(http: AxiosInstance, writes: Write[]): Promise<WriteResult[]> {
  const oversizedWrites = writes.filter(isPayloadTooLarge);
  if (oversizedWrites.length > 0) {
    return oversizedWrites.map(({ writeId }) => ({
      writeId,
      status: 'rejected',
      code: 'payload_too_large',
    }));
  }
  return pushResponseSchema.parse((await http.post('/sync', { writes })).data).results;
}

async function pushPendingWrites({ http, syncStore, onProgress }: SyncPassOptions): Promise<void> {
  let writes = syncStore.listPendingWrites(MAX_WRITES_PER_PUSH);
  while (writes.length > 0) {
    syncStore.storePushResults(writes, await pushWrites(http, writes));
    onProgress(0);
    writes = syncStore.listPendingWrites(MAX_WRITES_PER_PUSH);
  }
}

/** Pushes the queue, then pulls to the last page. Starts over if the server was restored. */
export async function runSyncPass(options: SyncPassOptions): Promise<void> {
  const { http, syncStore, onProgress } = options;
  await pushPendingWrites(options);

  let hasMore = true;
  while (hasMore) {
    const pullState = syncStore.getPullState();
    const response = await http.get('/sync', { params: { since: pullState?.cursor ?? 0 } });
    const page = pullResponseSchema.parse(response.data);
    if (page.databaseEpoch !== pullState?.databaseEpoch) {
      syncStore.startEpoch(page.databaseEpoch);
      return runSyncPass(options);
    }
    syncStore.storePulledPage(page);
    onProgress(page.records.length);
    hasMore = page.hasMore;
  }
}
