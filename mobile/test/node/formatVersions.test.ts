import { readFile } from 'node:fs/promises';
import { PAYLOAD_SCHEMAS } from '@weektide/core/records/recordTypes';
import initSqlJs from 'sql.js';
import { beforeEach, expect, test } from 'vitest';
import { openUserDatabase } from '@/db/userDatabase';
import syncedRecords from '../../../server/test/fixtures/records-v1.json';
import { createSqlJsClient } from '../sqlJsClient';
import { createTestPhone } from '../testPhone';

// Never edit the fixtures: they are what format version 1 wrote. See docs/operations.md.
const FILE_URL = new URL('../fixtures/phone-v1.sqlite', import.meta.url);

let database;

beforeEach(async () => {
  const { Database } = await initSqlJs();
  const { client } = createSqlJsClient(new Database(await readFile(FILE_URL)));
  database = await openUserDatabase(client, createTestPhone().services);
});

test.each(Object.keys(PAYLOAD_SCHEMAS))('the file holds a %s, which reads unchanged', (type) => {
  const { id, payload } =
    syncedRecords.find((record) => record.type === type && record.payload) ?? {};

  expect(database.records.listAll(type)).toContainEqual({ id, payload });
});

test("the day's totals include synced and queued records", () => {
  const intake = database.records.listDailyIntake({ from: '2027-01-01', to: '2027-01-08' });

  expect(intake).toMatchObject([{ date: '2027-01-08', kcal: 300, waterMl: 750 }]);
});

test('the unsent write is still queued', () => {
  expect(database.syncStore.listPendingWrites(500)).toMatchObject([
    { type: 'water', payload: { date: '2027-01-08', ml: 500 } },
  ]);
});

test('the pull cursor is kept', () => {
  expect(database.syncStore.getPullState()).toMatchObject({
    cursor: 15,
    isFirstPullComplete: true,
  });
});

test('the tombstone still defeats an older write', () => {
  const date = '2027-01-07';
  const olderWrite = {
    type: 'weight',
    id: date,
    updatedAt: 1,
    writeId: 'a',
    payload: { date, kg: 89 },
  };

  database.syncStore.storePulledPage({
    ...database.syncStore.getPullState(),
    records: [olderWrite],
  });

  expect(database.records.getById('weight', date)).toBeUndefined();
});
