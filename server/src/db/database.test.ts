import { afterAll, beforeAll, expect, test } from 'vitest';
import { createTemporaryDatabase } from '../../test/localPostgres';
import { connectDatabase, runTransaction } from './database';

let temporaryDatabase;
let database;

beforeAll(async () => {
  temporaryDatabase = await createTemporaryDatabase();
  database = connectDatabase(temporaryDatabase.url, () => {});
});
afterAll(async () => {
  await database.$client.end();
  await temporaryDatabase.drop();
});

test('a transaction whose connection drops before BEGIN frees its slot in the pool', async () => {
  const pool = database.$client;
  pool.once('acquire', (client) => client.connection.stream.destroy());

  await expect(runTransaction(database, async () => {})).rejects.toThrow('begin');

  expect(pool.totalCount).toBe(0);
});
