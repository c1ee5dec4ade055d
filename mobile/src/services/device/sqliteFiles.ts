import { deleteDatabaseAsync, openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';

export interface SqliteFiles {
  /** Creates the file if it does not exist. */
  openDatabase: (fileName: string) => Promise<SQLiteDatabase>;
  /** The file must exist and be closed. */
  deleteDatabase: (fileName: string) => Promise<void>;
}

export const expoSqliteFiles: SqliteFiles = {
  openDatabase: openDatabaseAsync,
  deleteDatabase: deleteDatabaseAsync,
};
