import { createSqlJsClient } from '@weektide/mobile/test/sqlJsClient';
import { del, get, set } from 'idb-keyval';
import initSqlJs from 'sql.js';
import wasmUrl from 'sql.js/dist/sql-wasm-browser.wasm';
import type { SecureStore } from '@/services/device/secureStore';
import type { SqliteFiles } from '@/services/device/sqliteFiles';

export const browserSecureStore: SecureStore = {
  getItem: async (key) => (await get<string>(key)) ?? null,
  setItem: set,
  deleteItem: del,
};

/** SQLite in WebAssembly. The whole file is saved to IndexedDB after each task that writes to it. */
export const browserSqliteFiles: SqliteFiles = {
  async openDatabase(fileName) {
    const { Database } = await initSqlJs({ locateFile: () => wasmUrl });
    let isSaveQueued = false;

    const { client, exportBytes } = createSqlJsClient(
      new Database(await get<Uint8Array>(fileName)),
      () => {
        if (isSaveQueued) return;
        isSaveQueued = true;
        queueMicrotask(() => {
          isSaveQueued = false;
          void set(fileName, exportBytes());
        });
      },
    );
    return client;
  },
  deleteDatabase: del,
};
