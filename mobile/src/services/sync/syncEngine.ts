import type { AxiosInstance } from 'axios';
import { createStore, type StoreApi } from 'zustand';
import type { SyncStore } from '@/db/syncStore';
import { createRetryingTask, type RetryingTask } from './retryingTask';
import { runSyncPass } from './syncPass';

interface StoredStatus {
  pendingCount: number;
  rejectedCount: number;
  isFirstPullComplete: boolean;
}

export interface SyncStatus extends StoredStatus {
  isSyncing: boolean;
  /** Records received since the session opened. */
  pulledCount: number;
  /** The error of the last finished pass, or null if it succeeded. */
  error: unknown;
}

export interface SyncEngine extends RetryingTask {
  status: StoreApi<SyncStatus>;
}

function readStoredStatus(syncStore: SyncStore): StoredStatus {
  return {
    pendingCount: syncStore.countPendingWrites(),
    rejectedCount: syncStore.listRejectedWrites().length,
    isFirstPullComplete: syncStore.getPullState()?.isFirstPullComplete ?? false,
  };
}

export function createSyncEngine(http: AxiosInstance, syncStore: SyncStore): SyncEngine {
  const status = createStore<SyncStatus>(() => ({
    ...readStoredStatus(syncStore),
    isSyncing: false,
    pulledCount: 0,
    error: null,
  }));

  function onProgress(recordCount: number): void {
    status.setState(({ pulledCount }) => ({
      ...readStoredStatus(syncStore),
      pulledCount: pulledCount + recordCount,
    }));
  }

  const task = createRetryingTask(
    async () => {
      status.setState({ isSyncing: true });
      await runSyncPass({ http, syncStore, onProgress });
      status.setState({ isSyncing: false, error: null });
    },
    (error) => status.setState({ isSyncing: false, error }),
  );

  return {
    status,
    run() {
      status.setState(readStoredStatus(syncStore));
      return task.run();
    },
    stop: task.stop,
  };
}
