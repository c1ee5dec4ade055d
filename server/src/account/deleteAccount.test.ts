import { randomUUID } from 'node:crypto';
import path from 'node:path';
import { buildMeal } from '@weektide/core/test/builders';
import { afterAll, beforeAll, beforeEach, expect, onTestFinished, test } from 'vitest';
import { findMediaPaths, pushMeal, uploadPhoto } from '../../test/photos';
import { runScript } from '../../test/runScript';
import { startTestServer } from '../../test/testServer';
import { purchases } from '../db/schema/purchases';
import { deleteAccount } from './deleteAccount';

let server;
let user;

beforeAll(async () => {
  server = await startTestServer();
});
beforeEach(async () => {
  user = await server.createUser();
  const { photoKey } = (await uploadPhoto(user)).json();
  await pushMeal(user, randomUUID(), buildMeal({ photoKey }));
});
afterAll(() => server.close());

const requestDeletion = async () => user.request('DELETE', '/account');
const queryRows = async (...query) => (await server.database.$client.query(...query)).rows;

async function signIn(email) {
  await server.app.inject({ method: 'POST', url: '/auth/code', payload: { email } });
  const payload = { email, code: server.inbox.getLatestCode(email) };
  return (await server.app.inject({ method: 'POST', url: '/auth/verify', payload })).json();
}

/** Searches the text of every row of every table. */
async function findTablesNamingUser({ userId, email }) {
  const tables = await queryRows(`
    select format('%I.%I', table_schema, table_name) as name from information_schema.tables
    where table_schema not in ('pg_catalog', 'information_schema')`);
  const tableNames = [];
  for (const { name } of tables) {
    const rows = await queryRows(`select from ${name} as entry where entry::text ilike any($1)`, [
      [`%${userId}%`, `%${email}%`],
    ]);
    if (rows.length > 0) tableNames.push(name);
  }
  return tableNames;
}

/** Pauses each transaction at its first use of `tableName`, until the returned function is called. */
async function lockTable(tableName) {
  const client = await server.database.$client.connect();
  onTestFinished(() => client.release(true));
  await client.query(`begin; lock table ${tableName}`);
  return () => client.query('commit');
}

function waitForBlockedQueries(queryCount) {
  const query = `select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`;
  return expect.poll(() => queryRows(query), { timeout: 20_000 }).toHaveLength(queryCount);
}

test('every token of a deleted account gets 401 account_deleted', async () => {
  const secondPhone = await server.createUser(user.email);

  const deletion = await requestDeletion();

  expect(deletion.statusCode).toBe(204);
  for (const phone of [user, secondPhone]) {
    const response = await phone.request('GET', '/sync');
    expect([response.statusCode, response.json().code]).toEqual([401, 'account_deleted']);
  }
});

test('signing in after a deletion gives a new user without records', async () => {
  await requestDeletion();

  const { userId, token } = await signIn(user.email);

  const pull = await server.app.inject({
    url: '/sync',
    headers: { authorization: `Bearer ${token}` },
  });
  expect(userId).not.toBe(user.userId);
  expect(pull.json().records).toEqual([]);
});

test('no file or directory of a deleted account remains', async () => {
  expect(await findMediaPaths(server, user.userId)).toContainEqual(expect.stringMatching(/\.jpg$/));

  await requestDeletion();

  expect(await findMediaPaths(server, user.userId)).toEqual([]);
});

test('no table names a deleted user', async () => {
  await signIn(user.email);
  await user.request('POST', '/billing/trial');
  await user.request('POST', '/estimate', { kind: 'text', text: 'two eggs' });
  await server.database.insert(purchases).values({
    userId: user.userId,
    store: 'apple',
    subscriptionId: '1000',
    isActive: true,
    nextCheckAt: new Date(),
  });
  expect(await findTablesNamingUser(user)).toEqual(
    expect.arrayContaining([
      'public.photos',
      'public.purchases',
      'public.records',
      'public.sessions',
    ]),
  );

  await requestDeletion();

  expect(await findTablesNamingUser(user)).toEqual([]);
});

test("a deletion keeps another user's photos", async () => {
  const otherUser = await server.createUser();
  const { photoKey } = (await uploadPhoto(otherUser)).json();

  await requestDeletion();

  expect((await otherUser.request('GET', `/media/${photoKey}`)).statusCode).toBe(200);
});

test('the id of a deleted user is logged', async () => {
  await requestDeletion();

  expect(server.logLines.map((line) => JSON.parse(line).deletedUserId)).toContain(user.userId);
});

test('a deletion waits for an upload in progress and removes its file', async () => {
  const unlockTable = await lockTable('photos');
  const upload = uploadPhoto(user);
  await waitForBlockedQueries(1);
  const deletion = requestDeletion();
  await waitForBlockedQueries(2);

  await unlockTable();

  expect([(await upload).statusCode, (await deletion).statusCode]).toEqual([200, 204]);
  expect(await findMediaPaths(server, user.userId)).toEqual([]);
});

test('an upload during a deletion gets account_deleted and writes no file', async () => {
  const unlockTable = await lockTable('sign_in_codes');
  const deletion = requestDeletion();
  await waitForBlockedQueries(1);
  const upload = uploadPhoto(user);
  await waitForBlockedQueries(2);

  await Promise.all([unlockTable(), deletion]);

  expect((await upload).json().code).toBe('account_deleted');
  expect(await findMediaPaths(server, user.userId)).toEqual([]);
});

test('an account whose files cannot be deleted remains, so that the user can retry', async () => {
  const mediaDirectory = path.join(import.meta.filename, 'not-a-directory');

  const deletion = deleteAccount({ ...server.dependencies, mediaDirectory }, user.userId);

  await expect(deletion).rejects.toMatchObject({ statusCode: 503 });
  expect((await user.request('GET', '/account')).statusCode).toBe(200);
});

test("the operator's command deletes an account by address and prints its log line", async () => {
  const scriptArguments = [user.email.toUpperCase()];

  const { stdout } = runScript('account/deleteAccount.cli.ts', server.environment, {
    scriptArguments,
  });

  expect(JSON.parse(stdout).deletedUserId).toBe(user.userId);
  expect((await user.request('GET', '/sync')).json().code).toBe('account_deleted');
});
