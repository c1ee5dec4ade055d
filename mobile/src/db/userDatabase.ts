import type { SQLiteDatabase } from 'expo-sqlite';
import { createChangeTracker, type ChangeTracker } from './changeTracker';
import { initializeDatabase } from './database';
import { createLocalValues, type LocalValues } from './localValues';
import { createRecordReader, type RecordReader } from './recordReader';
import { prepareWriteRecords, type WriteRecords } from './recordWriter';
import { createSyncStore, type SyncStore } from './syncStore';

/** One user's SQLite file. */
export interface UserDatabase {
  records: RecordReader;
  writeRecords: WriteRecords;
  changeTracker: ChangeTracker;
  localValues: LocalValues;
  syncStore: SyncStore;
  close: () => void;
}

export async function openUserDatabase(
  client: SQLiteDatabase,
  sources: { getNow: () => Date; createId: () => string },
): Promise<UserDatabase> {
  const database = await initializeDatabase(client);
  const changeTracker = createChangeTracker();
  const localValues = createLocalValues(database);
  return {
    records: createRecordReader(database),
    writeRecords: prepareWriteRecords(database, changeTracker, sources),
    changeTracker,
    localValues,
    syncStore: createSyncStore(database, localValues, changeTracker),
    close: () => client.closeSync(),
  };
}
