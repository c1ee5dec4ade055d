import { randomUUID } from 'node:crypto';
import { buildSideEffect } from '@weektide/core/test/builders';
import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';
import { startTestServer } from '../../test/testServer';

let server;
let user;

beforeAll(async () => {
  server = await startTestServer();
});
beforeEach(async () => {
  user = await server.createUser();
});
afterAll(() => server.close());

const WATER = { date: '2027-01-08', ml: 250 };
const buildWrite = (fields) => ({
  type: 'water',
  id: randomUUID(),
  updatedAt: 1000,
  writeId: randomUUID(),
  payload: WATER,
  ...fields,
});
const pushWrites = (writes, sender = user) => sender.request('POST', '/sync', { writes });
const pullPage = async (since = 0) => (await user.request('GET', `/sync?since=${since}`)).json();

test.each([
  ['a record', {}],
  ['a deletion', { payload: null }],
  ['an unknown payload field', { payload: { ...WATER, temperature: { celsius: 4 } } }],
  [
    'a note with NUL, a lone surrogate and quotes',
    { type: 'sideEffect', payload: buildSideEffect({ note: '\0 \ud83d "\'\\' }) },
  ],
])('%s is pulled as it was pushed', async (_, fields) => {
  const write = buildWrite(fields);

  await pushWrites([write]);

  expect((await pullPage()).records).toEqual([write]);
});

test.each([
  ['updatedAt', { updatedAt: 2, writeId: 'a' }, { updatedAt: 1, writeId: 'b' }],
  ['writeId at equal times', { writeId: 'a' }, { writeId: 'B' }],
])('the greater %s wins over a write that arrives later', async (_, winnerFields, loserFields) => {
  const winner = buildWrite(winnerFields);

  await pushWrites([winner]);
  await pushWrites([buildWrite({ id: winner.id, ...loserFields })]);

  expect((await pullPage()).records).toEqual([winner]);
});

test('the newer of two writes to one record in one push wins', async () => {
  const winner = buildWrite({ updatedAt: 2 });

  await pushWrites([winner, buildWrite({ id: winner.id, updatedAt: 1 })]);

  expect((await pullPage()).records).toEqual([winner]);
});

test('a repeated write is not pulled again', async () => {
  const write = buildWrite();
  await pushWrites([write]);
  const { cursor } = await pullPage();

  await pushWrites([write]);

  expect((await pullPage(cursor)).records).toEqual([]);
});

test.each([
  ['invalid_payload', { payload: { ...WATER, ml: 2001 } }],
  ['invalid_payload', { payload: { ...WATER, date: '2027-02-30' } }],
  ['unknown_type', { type: 'constructor' }],
  ['invalid_write', { updatedAt: 'yesterday' }],
  ['invalid_write', { id: 'a\0b' }],
  ['payload_too_large', { payload: { ...WATER, extra: 'x'.repeat(40_000) } }],
])('a write rejected as %s does not block the next one', async (code, fields) => {
  const [invalidWrite, validWrite] = [buildWrite(fields), buildWrite()];

  const response = await pushWrites([invalidWrite, validWrite]);

  expect(response.json().results).toEqual([
    { writeId: invalidWrite.writeId, status: 'rejected', code },
    { writeId: validWrite.writeId, status: 'accepted' },
  ]);
  expect((await pullPage()).records).toEqual([validWrite]);
});

test.each(['{"__proto__":{"isAdmin":true}}', '{"constructor":{"prototype":{"isAdmin":true}}}'])(
  'a payload is stored without the key of %s',
  async (json) => {
    await pushWrites([buildWrite({ payload: { ...WATER, extra: JSON.parse(json) } })]);

    expect((await pullPage()).records[0].payload).toEqual({ ...WATER, extra: {} });
  },
);

test('a push of 501 writes is refused', async () => {
  const response = await pushWrites(Array.from({ length: 501 }, () => buildWrite()));

  expect(response.statusCode).toBe(400);
});

test('1,001 records arrive in two pages', async () => {
  for (const length of [500, 500, 1]) await pushWrites(Array.from({ length }, () => buildWrite()));

  const firstPage = await pullPage();
  const secondPage = await pullPage(firstPage.cursor);

  expect([firstPage.records.length, firstPage.hasMore]).toEqual([1000, true]);
  expect([secondPage.records.length, secondPage.hasMore]).toEqual([1, false]);
});

test('pulls during parallel pushes skip no record', async () => {
  const pushes = Array.from({ length: 40 }, () => pushWrites([buildWrite()]));
  const pulledIds = new Set();
  let cursor = 0;

  for (const push of [...pushes, Promise.all(pushes)]) {
    await push;
    const page = await pullPage(cursor);
    page.records.forEach((record) => pulledIds.add(record.id));
    cursor = page.cursor;
  }

  expect(pulledIds.size).toBe(40);
});

test("a user cannot read another user's records", async () => {
  await pushWrites([buildWrite()], await server.createUser());

  expect((await pullPage()).records).toEqual([]);
});

test("a user cannot overwrite another user's record", async () => {
  const write = buildWrite();
  await pushWrites([write]);

  await pushWrites(
    [{ ...write, userId: user.userId, updatedAt: 2000, payload: null }],
    await server.createUser(),
  );

  expect((await pullPage()).records).toEqual([write]);
});
