import type { AxiosInstance } from 'axios';
import { createStore, type StoreApi } from 'zustand';
import type { UserDatabase } from '@/db/userDatabase';
import type { ApiError } from '../api/apiError';
import { createHttpClient } from '../api/httpClient';
import type { Services } from '../services';
import { createSyncEngine, type SyncEngine } from '../sync/syncEngine';
import type { Credentials } from './credentials';

/** Everything that exists only while one user is signed in. */
export interface Session extends Credentials {
  database: UserDatabase;
  /** Sends the bearer token, and ends the session if the server refuses it. */
  http: AxiosInstance;
  sync: SyncEngine;
  connectivity: StoreApi<{ isOnline: boolean }>;
  /** Updated by `uploadQueuedPhotos`. */
  photoQueue: StoreApi<{ photoCount: number }>;
  /** Stops syncing and aborts requests. The database stays open. */
  stop: () => void;
}

/** Syncs now, after each local write, on foreground and on reconnect, until `stop` is called. */
export function startSession(
  services: Services,
  credentials: Credentials,
  database: UserDatabase,
  onUnauthorized: (error: ApiError) => void,
): Session {
  const abortController = new AbortController();
  const http = createHttpClient(services, {
    token: credentials.token,
    signal: abortController.signal,
    onUnauthorized,
  });
  const sync = createSyncEngine(http, database.syncStore);
  const connectivity = createStore(() => ({ isOnline: true }));
  const photoQueue = createStore(() => ({ photoCount: 0 }));

  const unsubscribers = [
    database.changeTracker.subscribe((origin) => {
      if (origin === 'local') void sync.run();
    }),
    services.subscribeToForeground(() => void sync.run()),
    services.subscribeToConnectivity((isOnline) => {
      connectivity.setState({ isOnline });
      if (isOnline) void sync.run();
    }),
  ];

  function stop(): void {
    for (const unsubscribe of unsubscribers) unsubscribe();
    sync.stop();
    abortController.abort();
  }

  return { ...credentials, database, http, sync, connectivity, photoQueue, stop };
}
