import { randomUUID } from 'node:crypto';
import { buildDose } from '@weektide/core/test/builders';
import { sessions } from '@weektide/server/db/schema/auth';
import { users } from '@weektide/server/db/schema/users';
import { rotateDatabaseEpoch } from '@weektide/server/sync/databaseEpoch';
import { startTestServer } from '@weektide/server/test/testServer';
import { afterAll, beforeAll, beforeEach, expect, onTestFinished, test, vi } from 'vitest';
import { createSessionManager } from '@/services/session/sessionManager';
import { CAMERA_PHOTO_URI } from '../fakes/fakeCameraServices';
import { createTestPhone } from '../testPhone';

let server;
let serverUrl;
let email;

beforeAll(async () => {
  server = await startTestServer();
  serverUrl = await server.app.listen({ host: '127.0.0.1', port: 0 });
});
beforeEach(() => {
  email = `${randomUUID()}@example.com`;
});
afterAll(() => server.close());

const getSession = (phone) => phone.manager.state.getState().session;
const listWaterMl = (phone) =>
  phone
    .listPayloads('water')
    .map(({ ml }) => ml)
    .sort();
const writeRecord = (phone, change) => getSession(phone).database.writeRecords([change]);
const addWater = (phone, ml) =>
  writeRecord(phone, { type: 'water', id: randomUUID(), payload: { date: '2027-01-08', ml } });

function addOversizedWater(phone) {
  const payload = { date: '2027-01-08', ml: 500, importedField: 'x'.repeat(20_000_000) };
  writeRecord(phone, { type: 'water', id: randomUUID(), payload });
}

async function syncInOrder(...phones) {
  for (const phone of phones) {
    phone.isOnline = true;
    await getSession(phone).sync.run();
  }
}

async function signIn(phone, address = email) {
  phone.isOnline = true;
  await phone.manager.requestCode(address);
  await phone.manager.signIn(address, server.inbox.getLatestCode(address));
  await syncInOrder(phone);
}

/** Returns a phone that has signed in and synced, and is now offline. */
async function createOfflinePhone() {
  const phone = createTestPhone({ serverUrl });
  phone.manager = createSessionManager(phone.services);
  onTestFinished(() => getSession(phone)?.stop());
  await signIn(phone);
  phone.setOnline(false);
  return phone;
}

test('two offline phones that add 250 ml and 500 ml both end with both', async () => {
  const [first, second] = [await createOfflinePhone(), await createOfflinePhone()];
  addWater(first, 250);
  addWater(second, 500);

  await syncInOrder(first, second, first);

  expect([listWaterMl(first), listWaterMl(second)]).toEqual([
    [250, 500],
    [250, 500],
  ]);
});

test('a phone that was long offline does not undo a deletion', async () => {
  const [first, second] = [await createOfflinePhone(), await createOfflinePhone()];
  writeRecord(first, { type: 'dose', id: 'dose', payload: buildDose() });
  await syncInOrder(first, second);

  writeRecord(first, { type: 'dose', id: 'dose', payload: null });
  await syncInOrder(first, second, first);

  expect([first.listPayloads('dose'), second.listPayloads('dose')]).toEqual([[], []]);
});

test.each([
  ['signing out offline', (phone) => phone.manager.signOut()],
  ['a refused token', (phone) => server.database.delete(sessions).then(() => syncInOrder(phone))],
])('an entry left unsent by %s is sent at the next sign-in', async (_, endSession) => {
  const phone = await createOfflinePhone();
  addWater(phone, 250);
  await endSession(phone);
  expect(getSession(phone)).toBeNull();

  await signIn(phone);

  expect(listWaterMl(await createOfflinePhone())).toEqual([250]);
});

test('signing out erases a database that the server has in full', async () => {
  const phone = await createOfflinePhone();
  addWater(phone, 250);
  await syncInOrder(phone);

  await phone.manager.signOut();

  expect(phone.services.sqliteFiles.databases.size).toBe(0);
});

test.each([
  [
    'a rejected entry',
    (phone) => {
      addOversizedWater(phone);
      return syncInOrder(phone);
    },
  ],
  [
    'a queued photo',
    (phone) =>
      phone.services.photoFiles.enqueue(getSession(phone).storageKey, 'photo', CAMERA_PHOTO_URI),
  ],
  ['a failed sync', (phone) => getSession(phone).sync.run()],
])('signing out with %s keeps the database', async (_, preparePhone) => {
  const phone = await createOfflinePhone();
  await preparePhone(phone);

  await phone.manager.signOut();

  expect(phone.services.sqliteFiles.databases.size).toBe(1);
});

test("another user of the same phone does not see the first user's records", async () => {
  const phone = await createOfflinePhone();
  addWater(phone, 250);
  await phone.manager.signOut();

  await signIn(phone, `other-${email}`);

  expect(getSession(phone).database.records.listAll('water')).toEqual([]);
});

test('a phone erases its database when it learns that the account was deleted', async () => {
  const [first, second] = [await createOfflinePhone(), await createOfflinePhone()];
  await syncInOrder(first);
  await first.manager.deleteAccount();

  await syncInOrder(second);

  await vi.waitFor(() => expect(second.services.sqliteFiles.databases.size).toBe(0));
});

test('a signed-out phone does not resend the records of a deleted account', async () => {
  const [first, second] = [await createOfflinePhone(), await createOfflinePhone()];
  addWater(second, 250);
  await second.manager.signOut();
  await syncInOrder(first);
  await first.manager.deleteAccount();

  await signIn(second);

  expect(listWaterMl(second)).toEqual([]);
});

test('an oversized record does not block the records behind it', async () => {
  const phone = await createOfflinePhone();
  addOversizedWater(phone);
  addWater(phone, 250);

  await syncInOrder(phone);

  expect(getSession(phone).sync.status.getState().rejectedCount).toBe(1);
  expect(listWaterMl(await createOfflinePhone())).toEqual([250]);
});

test('a phone refills an account that a server restore lost', async () => {
  const phone = await createOfflinePhone();
  addWater(phone, 250);
  await syncInOrder(phone);
  await server.database.delete(sessions);
  await server.database.delete(users);
  await rotateDatabaseEpoch(server.database);
  await syncInOrder(phone);

  await signIn(phone);

  expect(listWaterMl(await createOfflinePhone())).toEqual([250]);
});

test('a token that outlived its database, as after an iOS reinstall, opens no session', async () => {
  const phone = await createOfflinePhone();
  getSession(phone).stop();
  phone.services.sqliteFiles.databases.clear();
  phone.manager = createSessionManager(phone.services);

  await phone.manager.restoreSession();

  expect(getSession(phone)).toBeNull();
});

test('an iOS reinstall can sign in after its account was deleted elsewhere', async () => {
  const [first, second] = [await createOfflinePhone(), await createOfflinePhone()];
  getSession(second).stop();
  second.services.sqliteFiles.databases.clear();
  await syncInOrder(first);
  await first.manager.deleteAccount();
  second.manager = createSessionManager(second.services);

  await signIn(second);

  expect(getSession(second).email).toBe(email);
});
