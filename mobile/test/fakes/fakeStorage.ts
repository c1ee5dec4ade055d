import initSqlJs from 'sql.js';
import { createSqlJsClient } from '../sqlJsClient';

export function createFakeSecureStore() {
  const items = new Map();
  return {
    items,
    getItem: async (key) => items.get(key) ?? null,
    setItem: async (key, value) => void items.set(key, value),
    deleteItem: async (key) => void items.delete(key),
  };
}

/** Real SQLite databases in memory. They outlive a restart of the app. Set `isFull` to fail writes. */
export function createMemorySqliteFiles() {
  const sqliteFiles = {
    databases: new Map(),
    isFull: false,
    async openDatabase(fileName) {
      const database = sqliteFiles.databases.get(fileName) ?? new (await initSqlJs()).Database();
      sqliteFiles.databases.set(fileName, database);
      return createSqlJsClient(database, () => {
        if (sqliteFiles.isFull) throw new Error('database or disk is full');
      }).client;
    },
    async deleteDatabase(fileName) {
      if (!sqliteFiles.databases.delete(fileName))
        throw new Error(`Database ${fileName} not found`);
    },
  };
  return sqliteFiles;
}
