import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';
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

const runSlowQuery = (executor) => executor.execute('select pg_sleep(60)');

test.each([
  ['query', runSlowQuery],
  ['transaction', (executor) => runTransaction(executor, runSlowQuery)],
])('a %s that times out fails, and its connection is not reused', async (_, runOperation) => {
  const limitedDatabase = connectDatabase(temporaryDatabase.url, () => {}, 100);
  onTestFinished(() => limitedDatabase.$client.end());

  await expect(runOperation(limitedDatabase)).rejects.toMatchObject({
    cause: { message: 'Query read timeout' },
  });

  expect(limitedDatabase.$client.totalCount).toBe(0);
});

test('a transaction has an idle timeout, so that a lost instance cannot hold its locks', async () => {
  const { rows } = await runTransaction(database, (transaction) =>
    transaction.execute('show idle_in_transaction_session_timeout'),
  );

  expect(rows).toEqual([{ idle_in_transaction_session_timeout: '1min' }]);
});
