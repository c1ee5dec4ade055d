import { randomUUID } from 'node:crypto';
import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { buildMeal } from '@weektide/core/test/builders';
import { eq } from 'drizzle-orm';
import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';
import { findMediaPaths, pushMeal, uploadPhoto } from '../../test/photos';
import { runScript } from '../../test/runScript';
import { startTestServer } from '../../test/testServer';
import { createSignInCode } from '../auth/signInCodes';
import { photos } from '../db/schema/photos';
import { users } from '../db/schema/users';
import { writePhotoFile } from '../media/photoFiles';
import { deleteUnreferencedPhotos } from '../media/unreferencedPhotos';
import { finishRestore } from './finishRestore';

// Each test removes the rows that a backup would lack. mobile/test/node/faults.test.ts uses pg_dump.

let server;
let user;
let photoKey;

beforeAll(async () => {
  server = await startTestServer();
});
beforeEach(async () => {
  user = await server.createUser();
  ({ photoKey } = (await uploadPhoto(user)).json());
});
afterAll(() => server.close());

const getPhotoStatus = async (owner) =>
  (await owner.request('GET', `/media/${photoKey}`)).statusCode;
const getEpoch = async () => (await user.request('GET', '/sync')).json().databaseEpoch;
const deleteUserRow = () => server.database.delete(users).where(eq(users.id, user.userId));
const verifyCode = (payload) => server.app.inject({ method: 'POST', url: '/auth/verify', payload });

/** Signs in from a phone that holds the account of `user`. */
async function signInAgain(email = user.email) {
  const code = await createSignInCode(server.dependencies, email);
  await verifyCode({ email, code, previousUserId: user.userId });
  return server.createUser(email);
}

async function cleanUpAfter(duration) {
  await deleteUnreferencedPhotos(server.dependencies);
  server.advanceClock(duration);
  await deleteUnreferencedPhotos(server.dependencies);
}

test('changes the epoch', async () => {
  const previousEpoch = await getEpoch();

  await finishRestore(server.dependencies, []);

  expect(await getEpoch()).not.toBe(previousEpoch);
});

test('invalidates the sign-in codes of the backup', async () => {
  const code = await createSignInCode(server.dependencies, user.email);

  await finishRestore(server.dependencies, []);

  expect((await verifyCode({ email: user.email, code })).json().code).toBe('code_expired');
});

test.each([
  ['is in the backup', async () => {}],
  ['was created after the backup', deleteUserRow],
])('removes the files of a deleted account that %s', async (_, revertToBackup) => {
  await revertToBackup();

  await finishRestore(server.dependencies, [user.userId]);

  expect(await findMediaPaths(server, user.userId)).toEqual([]);
});

test('removes files that an older media backup holds of an account deleted before the dump', async () => {
  await user.request('DELETE', '/account');
  const photoId = { userId: user.userId, photoKey };
  await writePhotoFile(server.dependencies.mediaDirectory, photoId, Buffer.from('jpeg'));

  await finishRestore(server.dependencies, []);

  expect(await findMediaPaths(server, user.userId)).toEqual([]);
});

test('keeps a photo from after the backup whose meal is resent', async () => {
  await server.database.delete(photos);
  await finishRestore(server.dependencies, []);

  await pushMeal(user, 'meal', buildMeal({ photoKey }));
  await cleanUpAfter({ days: 31 });

  expect(await getPhotoStatus(user)).toBe(200);
});

test.each([
  ['whose meal is never resent', () => server.database.delete(photos)],
  ['whose lost account never signs in again', deleteUserRow],
])('the clean-up removes a photo from after the backup %s', async (_, revertToBackup) => {
  await revertToBackup();
  await finishRestore(server.dependencies, []);

  await cleanUpAfter({ days: 31 });

  expect(await findMediaPaths(server, photoKey)).toEqual([]);
});

test('restarts the grace period of a photo that had no meal in the backup', async () => {
  await cleanUpAfter({ days: 29 });

  await finishRestore(server.dependencies, []);
  await cleanUpAfter({ days: 29 });

  expect(await getPhotoStatus(user)).toBe(200);
});

test("moves a lost account's photos to its new user id at sign-in", async () => {
  await deleteUserRow();
  await finishRestore(server.dependencies, []);

  const newUser = await signInAgain();

  expect(await getPhotoStatus(newUser)).toBe(200);
  expect(await findMediaPaths(server, user.userId)).toEqual([]);
});

test("does not move an existing account's photos to a user who names its id", async () => {
  await finishRestore(server.dependencies, []);

  const otherUser = await signInAgain(`other-${user.email}`);

  expect([await getPhotoStatus(user), await getPhotoStatus(otherUser)]).toEqual([200, 404]);
});

test("does not move a lost account's photos to another address that names its id", async () => {
  await deleteUserRow();
  await finishRestore(server.dependencies, []);

  const otherUser = await signInAgain(`other-${user.email}`);
  const owner = await signInAgain();

  expect([await getPhotoStatus(owner), await getPhotoStatus(otherUser)]).toEqual([200, 404]);
});

test('registers no file that is not a photo', async () => {
  const { mediaDirectory } = server.dependencies;
  await finishRestore(server.dependencies, []);
  await mkdir(path.join(mediaDirectory, 'lost+found'));
  await writeFile(path.join(mediaDirectory, user.userId, `${randomUUID()}.jpg.tmp`), '');

  expect(await finishRestore(server.dependencies, [])).toEqual({ registeredPhotoCount: 0 });
});

test('the command deletes again an account that the log on standard input names', async () => {
  const input = JSON.stringify({ level: 30, deletedUserId: user.userId });

  const result = runScript('restore/finishRestore.cli.ts', server.environment, { input });

  expect(result).toMatchObject({ status: 0, stdout: expect.stringContaining('replayed: 1\n') });
  expect((await user.request('GET', '/sync')).json().code).toBe('account_deleted');
});

test('the command fails without a log, and changes nothing', async () => {
  const previousEpoch = await getEpoch();

  const result = runScript('restore/finishRestore.cli.ts', server.environment, { input: '' });

  expect(result).toMatchObject({ status: 1, stderr: expect.stringContaining("server's log") });
  expect(await getEpoch()).toBe(previousEpoch);
});
