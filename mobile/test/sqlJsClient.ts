import type { SQLiteDatabase } from 'expo-sqlite';
import type { Database, SqlValue, Statement } from 'sql.js';

export interface SqlJsClient {
  client: SQLiteDatabase;
  /** Returns the database as the bytes of an SQLite file. */
  exportBytes: () => Uint8Array;
}

/** Implements, over sql.js, the part of expo-sqlite's synchronous API that the app and Drizzle call. */
export function createSqlJsClient(database: Database, onWrite?: () => void): SqlJsClient {
  const statements = new Map<string, Statement>();
  let isClosed = false;

  function runStatement(source: string, parameters: SqlValue[]): SqlValue[][] {
    if (isClosed) throw new Error(`The database is closed, and cannot run: ${source}`);
    if (/^(insert|update|delete)/.test(source)) onWrite?.();
    const statement = statements.get(source) ?? database.prepare(source);
    statements.set(source, statement);

    const rows: SqlValue[][] = [];
    statement.bind(parameters);
    while (statement.step()) rows.push(statement.get());
    return rows;
  }

  const client = {
    execSync: (source: string) => void database.exec(source),
    prepareSync: (source: string) => ({
      executeSync(parameters: SqlValue[]) {
        runStatement(source, parameters);
        return { changes: database.getRowsModified() };
      },
      executeForRawResultSync: (parameters: SqlValue[]) => ({
        getAllSync: () => runStatement(source, parameters),
      }),
    }),
    withTransactionSync(task: () => void) {
      database.exec('BEGIN');
      try {
        task();
        database.exec('COMMIT');
      } catch (error) {
        database.exec('ROLLBACK');
        throw error;
      }
    },
    closeSync() {
      isClosed = true;
    },
  };

  return {
    // SQLiteDatabase has many more members, which nothing in the app calls.
    client: client as unknown as SQLiteDatabase,
    exportBytes() {
      // Exporting frees every prepared statement.
      statements.clear();
      return database.export();
    },
  };
}
