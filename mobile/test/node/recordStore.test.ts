import { buildSideEffect, buildTargets } from '@weektide/core/test/builders';
import { beforeEach, expect, test } from 'vitest';
import { openUserDatabase } from '@/db/userDatabase';
import { createTestPhone } from '../testPhone';

let phone;
let database;

beforeEach(async () => {
  phone = createTestPhone();
  database = await openUserDatabase(
    await phone.services.sqliteFiles.openDatabase('user.db'),
    phone.services,
  );
});

const buildWater = (id, fields) => ({
  type: 'water',
  id,
  payload: { date: '2027-01-08', ml: 250, ...fields },
});
const listPendingWrites = () => database.syncStore.listPendingWrites(10);

function pullRecord(change, updatedAt = 1) {
  const records = [{ ...change, updatedAt, writeId: 'remote' }];
  database.syncStore.storePulledPage({
    records,
    cursor: 1,
    hasMore: false,
    databaseEpoch: 'epoch',
  });
}

test('the queue follows the order of the latest writes', () => {
  for (const id of ['a', 'b', 'c', 'a']) database.writeRecords([buildWater(id)]);

  expect(listPendingWrites().map(({ id }) => id)).toEqual(['b', 'c', 'a']);
});

test('an edit wins over a record from a phone whose clock is ahead', () => {
  const futureMs = phone.now.getTime() + 60_000;
  pullRecord(buildWater('a'), futureMs);

  database.writeRecords([buildWater('a', { ml: 500 })]);

  expect(listPendingWrites()[0].updatedAt).toBe(futureMs + 1);
});

test('a record that is edited while in flight stays queued', () => {
  database.writeRecords([buildWater('a')]);
  const [sentWrite] = listPendingWrites();
  database.writeRecords([buildWater('a', { ml: 500 })]);

  database.syncStore.storePushResults(
    [sentWrite],
    [{ writeId: sentWrite.writeId, status: 'accepted' }],
  );

  expect(listPendingWrites()).toMatchObject([{ payload: { ml: 500 } }]);
});

test('an older pulled record does not revive a deleted one', () => {
  database.writeRecords([{ type: 'water', id: 'a', payload: null }]);

  pullRecord(buildWater('a'));

  expect(database.records.listAll('water')).toEqual([]);
});

test('an edit keeps the fields that a newer app added', () => {
  pullRecord(buildWater('a', { isSparkling: true }));

  database.writeRecords([buildWater('a', { ml: 500 })]);

  expect(database.records.getById('water', 'a')).toEqual({
    date: '2027-01-08',
    ml: 500,
    isSparkling: true,
  });
});

test('a record type that a newer app added is stored', () => {
  pullRecord({ type: 'waist', id: 'a', payload: { date: '2027-01-08', cm: 90 } });

  expect(phone.listPayloads('waist')).toEqual([{ date: '2027-01-08', cm: 90 }]);
});

test('one invalid change stores none of its batch', () => {
  expect(() => database.writeRecords([buildWater('a'), buildWater('b', { ml: 2001 })])).toThrow();

  expect(phone.listPayloads('water')).toEqual([]);
});

test('the returned changes undo a batch', () => {
  database.writeRecords([buildWater('a')]);
  const undoChanges = database.writeRecords([
    buildWater('a', { ml: 1 }),
    buildWater('a', { ml: 2 }),
    buildWater('b'),
  ]);

  database.writeRecords(undoChanges);

  expect(phone.listPayloads('water')).toEqual([{ date: '2027-01-08', ml: 250 }]);
});

test('a write changes the version of its own type only', () => {
  database.writeRecords([buildWater('a')]);

  expect([['water'], ['meal']].map(database.changeTracker.getVersion)).toEqual([1, 0]);
});

test.each([
  ['ends today', ['06', '07', '08'], 3],
  ['ends yesterday', ['06', '07'], 2],
  ['ended two days ago', ['05', '06'], 0],
  ['follows a gap', ['05', '06', '08'], 1],
])('counts a streak that %s', (_, daysOfMonth, expected) => {
  database.writeRecords(daysOfMonth.map((day) => buildWater(day, { date: `2027-01-${day}` })));

  expect(database.records.countStreakDays('2027-01-08')).toBe(expected);
});

test.each([
  [
    'another kind of log',
    { type: 'sideEffect', id: 'a', payload: buildSideEffect({ date: '2027-01-07' }) },
    2,
  ],
  ['a change of targets', { type: 'targets', id: '2027-01-07', payload: buildTargets() }, 1],
  ['a deleted log', { type: 'weight', id: '2027-01-07', payload: null }, 1],
])('counts the streak after a day with only %s', (_, change, expected) => {
  database.writeRecords([change, buildWater('today')]);

  expect(database.records.countStreakDays('2027-01-08')).toBe(expected);
});
