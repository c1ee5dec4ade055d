import { drizzle } from 'drizzle-orm/expo-sqlite/driver';
import { migrate } from 'drizzle-orm/expo-sqlite/migrator';
import type { SQLiteDatabase } from 'expo-sqlite';
import migrations from './migrations/migrations';

/**
 * Drizzle's Expo driver never finalizes a statement. Prepare each query once, with placeholders,
 * and open transactions with `$client.withTransactionSync`.
 */
export type Database = ReturnType<typeof drizzle<Record<string, never>>>;

export async function initializeDatabase(client: SQLiteDatabase): Promise<Database> {
  client.execSync('PRAGMA journal_mode = WAL');
  const database = drizzle(client, { casing: 'snake_case' });
  await migrate(database, migrations);
  return database;
}
