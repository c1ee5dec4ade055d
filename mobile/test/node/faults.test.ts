import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { rename, rm, writeFile } from 'node:fs/promises';
import { promisify } from 'node:util';
import { blockPushes } from '@weektide/server/test/blockedPushes';
import { createDeployment } from '@weektide/server/test/deployment';
import { createTemporaryDatabase } from '@weektide/server/test/localPostgres';
import { runScript } from '@weektide/server/test/runScript';
import { afterAll, beforeAll, describe, expect, onTestFinished, test, vi } from 'vitest';
import { getSignInErrorMessage } from '@/features/signIn/signInErrorMessage';
import { getRequestErrorMessage } from '@/services/api/errorMessage';
import { createSimulatedPhone } from './simulatedPhone';

// Two server processes share one PostgreSQL database. Each of 25 accounts has two phones.
const ACCOUNT_COUNT = 25;
/** One instance has 10 database connections, so this many blocked pushes involve both. */
const BLOCKED_PUSH_COUNT = 11;

vi.setConfig({ testTimeout: 180_000, hookTimeout: 180_000 });

let deployment;
let instances;
let phones;
let requestCount = 0;
const createdPhones = [];
const loggedMeals = [];
const syncErrorMessages = new Set();

const startInstance = (variables) =>
  deployment.startInstance({ TRUSTED_PROXIES: '127.0.0.1', ...variables });

function createPhone(email = `${randomUUID()}@example.com`) {
  const getInstanceUrl = () => instances[requestCount++ % instances.length].url;
  const phone = createSimulatedPhone({ email, inbox: deployment.inbox, getInstanceUrl });
  createdPhones.push(phone);
  return phone;
}

async function createSignedInPhone(email) {
  const phone = createPhone(email);
  await phone.signIn();
  phone.getSession().sync.status.subscribe(({ error }) => {
    if (error) syncErrorMessages.add(getRequestErrorMessage(error));
  });
  return phone;
}

function logMealOnEveryPhone() {
  for (const phone of phones) loggedMeals.push({ email: phone.email, name: phone.logMeal().name });
}

async function expectEveryMealOnceOnEveryPhone() {
  // The first round pushes, and the second delivers it to the account's other phone.
  await Promise.all(phones.map((phone) => phone.sync()));
  await Promise.all(phones.map((phone) => phone.sync()));

  for (const phone of phones) {
    const accountMeals = loggedMeals.filter(({ email }) => email === phone.email);
    expect(phone.listMealNames()).toEqual(accountMeals.map(({ name }) => name).sort());
    expect(phone.device.countQueuedWrites()).toBe(0);
  }
}

beforeAll(async () => {
  deployment = await createDeployment();
  instances = await Promise.all([startInstance(), startInstance()]);
  const emails = Array.from({ length: ACCOUNT_COUNT }, (_, index) => `user${index}@example.com`);
  const signInToEveryAccount = () => Promise.all(emails.map(createSignedInPhone));
  phones = [...(await signInToEveryAccount()), ...(await signInToEveryAccount())];
});
afterAll(() => {
  for (const phone of createdPhones) phone.getSession()?.stop();
  return deployment.close();
});

test('an instance killed mid-push loses and duplicates nothing', async () => {
  const blockedPushes = await blockPushes(deployment.environment.DATABASE_URL);
  syncErrorMessages.clear();
  logMealOnEveryPhone();
  await blockedPushes.waitForPushes(BLOCKED_PUSH_COUNT);

  await instances.pop().stop('SIGKILL');
  onTestFinished(async () => void instances.push(await startInstance()));
  await blockedPushes.release();

  await expectEveryMealOnceOnEveryPhone();
  expect(syncErrorMessages).toContain("Can't reach Weektide. Check your connection and try again.");
});

test('database connections dropped mid-push lose and duplicate nothing', async () => {
  const blockedPushes = await blockPushes(deployment.environment.DATABASE_URL);
  syncErrorMessages.clear();
  logMealOnEveryPhone();
  await blockedPushes.waitForPushes(BLOCKED_PUSH_COUNT);

  await blockedPushes.terminateOtherConnections();
  await blockedPushes.release();

  await expectEveryMealOnceOnEveryPhone();
  expect(syncErrorMessages).toContain(
    'Something went wrong on our side. Please try again in a moment.',
  );
});

describe('while SMTP is down', () => {
  beforeAll(() => deployment.inbox.setAvailable(false));
  afterAll(() => deployment.inbox.setAvailable(true));

  test('signed-in phones keep syncing', async () => {
    logMealOnEveryPhone();

    await expectEveryMealOnceOnEveryPhone();
  });

  test('a sign-in says that the email could not be sent', async () => {
    const { manager, email } = createPhone();

    const message = await manager.requestCode(email).catch(getSignInErrorMessage);

    expect(message).toMatch("We couldn't send the email.");
  });
});

test('with an unwritable media directory, a meal syncs and its photo arrives later', async () => {
  const phone = await createSignedInPhone();
  const { MEDIA_DIRECTORY } = deployment.environment;
  // A file in place of the directory also stops root, which ignores permission bits.
  await rename(MEDIA_DIRECTORY, `${MEDIA_DIRECTORY}.original`);
  await writeFile(MEDIA_DIRECTORY, '');

  const { name, photoKey } = phone.logPhotoMeal();
  await phone.sync();
  await expect(phone.uploadPhotos()).rejects.toMatchObject({ code: 'media_unavailable' });
  const otherPhone = await createSignedInPhone(phone.email);
  expect(otherPhone.listMealNames()).toEqual([name]);

  await rm(MEDIA_DIRECTORY);
  await rename(`${MEDIA_DIRECTORY}.original`, MEDIA_DIRECTORY);
  await phone.uploadPhotos();
  expect((await otherPhone.downloadPhoto(photoKey)).status).toBe(200);
});

describe('after a restore by the procedure in docs/operations.md', () => {
  const runProgram = promisify(execFile);
  let restoredDatabase;
  let keptAccount;
  let lostAccount;
  let deletedAccount;

  async function storePhotoMeal(phone) {
    const meal = phone.logPhotoMeal();
    await Promise.all([phone.sync(), phone.uploadPhotos()]);
    return { phone, meal };
  }

  async function restoreBackup(dumpPath) {
    await Promise.all(instances.splice(0).map((instance) => instance.stop('SIGTERM')));
    restoredDatabase = await createTemporaryDatabase();
    const DATABASE_URL = restoredDatabase.url;
    const flags = ['--no-owner', '--no-privileges', '--single-transaction'];
    await runProgram('pg_restore', [...flags, `--dbname=${DATABASE_URL}`, dumpPath]);
    const variables = { ...deployment.environment, DATABASE_URL };
    const input = await deployment.readLogs();
    expect(runScript('restore/finishRestore.cli.ts', variables, { input })).toMatchObject({
      status: 0,
      stderr: '',
    });
    instances = await Promise.all([startInstance(variables), startInstance(variables)]);
  }

  beforeAll(async () => {
    const { DATABASE_URL, MEDIA_DIRECTORY } = deployment.environment;
    const dumpPath = `${MEDIA_DIRECTORY}.dump`;
    const keptPhone = await createSignedInPhone();
    const earlyPhone = await createSignedInPhone();
    await storePhotoMeal(earlyPhone);
    await runProgram('pg_dump', ['--format=custom', `--file=${dumpPath}`, DATABASE_URL]);

    logMealOnEveryPhone();
    await expectEveryMealOnceOnEveryPhone();
    keptAccount = await storePhotoMeal(keptPhone);
    lostAccount = await storePhotoMeal(await createSignedInPhone());
    deletedAccount = { earlyPhone, latePhone: await createSignedInPhone(earlyPhone.email) };
    await (await createSignedInPhone(earlyPhone.email)).manager.deleteAccount();

    await restoreBackup(dumpPath);
  });
  afterAll(() => restoredDatabase?.drop());

  test('the phones refill the server, so that a new phone receives every entry', async () => {
    logMealOnEveryPhone();
    const emails = new Set(phones.map(({ email }) => email));

    phones.push(...(await Promise.all([...emails].map(createSignedInPhone))));

    await expectEveryMealOnceOnEveryPhone();
  });

  test('a meal and its photo from after the backup reach a new phone', async () => {
    const { phone, meal } = keptAccount;

    await phone.sync();

    const newPhone = await createSignedInPhone(phone.email);
    expect(newPhone.listMealNames()).toEqual([meal.name]);
    expect((await newPhone.downloadPhoto(meal.photoKey)).status).toBe(200);
  });

  test('an account created after the backup regains its meal and photo by signing in', async () => {
    const { phone, meal } = lostAccount;
    await phone.sync();
    expect(phone.getSession()).toBeNull();

    await phone.signIn();

    const newPhone = await createSignedInPhone(phone.email);
    expect(newPhone.listMealNames()).toEqual([meal.name]);
    expect((await newPhone.downloadPhoto(meal.photoKey)).status).toBe(200);
  });

  test("a deleted account's phone whose session is in the backup erases its records", async () => {
    const { earlyPhone } = deletedAccount;
    expect(earlyPhone.listMealNames()).toHaveLength(1);

    await earlyPhone.sync();

    await expect.poll(earlyPhone.listMealNames).toEqual([]);
  });

  test("a deleted account's phone whose session was lost erases its records at sign-in", async () => {
    const { latePhone } = deletedAccount;
    await latePhone.sync();
    expect(latePhone.listMealNames()).toHaveLength(1);

    await latePhone.signIn();

    expect(latePhone.listMealNames()).toEqual([]);
  });
});
