import assert from 'node:assert';
import { randomUUID } from 'node:crypto';
import type { Database } from '../db/database';
import { databaseEpoch } from '../db/schema/sync';

export async function getDatabaseEpoch(database: Database): Promise<string> {
  const [row] = await database.select().from(databaseEpoch);
  assert(row, 'The database_epoch table must hold one row, found none');
  return row.epoch;
}

/** Call after a restore: each phone then resends its records and pulls from cursor 0. */
export async function rotateDatabaseEpoch(database: Database): Promise<void> {
  await database.update(databaseEpoch).set({ epoch: randomUUID() });
}
