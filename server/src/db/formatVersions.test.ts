import { readFile } from 'node:fs/promises';
import { PAYLOAD_SCHEMAS } from '@weektide/core/records/recordTypes';
import { afterAll, beforeAll, expect, test } from 'vitest';
import expectedRecords from '../../test/fixtures/records-v1.json';
import { startTestServer } from '../../test/testServer';

// Never edit the fixtures: they are what format version 1 wrote. See docs/operations.md.
const DUMP_URL = new URL('../../test/fixtures/server-v1.sql', import.meta.url);

let server;

beforeAll(async () => {
  server = await startTestServer(undefined, await readFile(DUMP_URL, 'utf8'));
});
afterAll(() => server.close());

async function sendRequest(method, url, payload) {
  const headers = { authorization: 'Bearer version-1-token' };
  return (await server.app.inject({ method, url, payload, headers })).json();
}

test('the dump holds every record type', async () => {
  const { records } = await sendRequest('GET', '/sync');

  const types = records.filter(({ payload }) => payload).map(({ type }) => type);

  expect(new Set(types)).toEqual(new Set(Object.keys(PAYLOAD_SCHEMAS)));
});

test('every table has a row after the migrations', async () => {
  const pool = server.database.$client;

  const { rows } = await pool.query("select tablename from pg_tables where schemaname = 'public'");

  expect(rows).not.toEqual([]);
  for (const { tablename } of rows) {
    expect((await pool.query(`select from ${tablename}`)).rowCount, tablename).toBeGreaterThan(0);
  }
});

test('a stored session pulls every record and tombstone unchanged', async () => {
  expect((await sendRequest('GET', '/sync')).records).toEqual(expectedRecords);
});

test('the trial and the purchase are kept', async () => {
  expect(await sendRequest('GET', '/account')).toEqual({
    email: 'user@example.com',
    entitlement: 'active',
    trialEndsAt: '2027-01-15T15:00:00.000Z',
  });
});

test('every stored record is accepted when a phone resends it', async () => {
  const { results } = await sendRequest('POST', '/sync', { writes: expectedRecords });

  expect(results).toEqual(expectedRecords.map(({ writeId }) => ({ writeId, status: 'accepted' })));
});
