import { randomUUID } from 'node:crypto';
import { mkdir, rm } from 'node:fs/promises';
import path from 'node:path';
import { buildMeal } from '@weektide/core/test/builders';
import { afterAll, beforeAll, beforeEach, expect, onTestFinished, test } from 'vitest';
import { findMediaPaths, pushMeal, uploadPhoto } from '../../test/photos';
import { startTestServer } from '../../test/testServer';
import { deleteUnreferencedPhotos } from './unreferencedPhotos';

const MEAL_ID = randomUUID();

let server;
let user;
let photoKey;

beforeAll(async () => {
  server = await startTestServer();
});
beforeEach(async () => {
  photoKey = randomUUID();
  user = await server.createUser();
  await uploadPhoto(user, { photoKey });
});
afterAll(() => server.close());

/** Advances the clock by each of `dayCounts` in turn, and runs the clean-up after each. */
async function runCleanUpAfterDays(...dayCounts) {
  for (const days of dayCounts) {
    server.advanceClock({ days });
    await deleteUnreferencedPhotos(server.dependencies);
  }
}
const isPhotoStored = async () => (await findMediaPaths(server, photoKey)).length > 0;

test.each([
  ['plain text', 'Soup'],
  ['NUL', 'Soup\0'],
  ['a lone surrogate', 'Soup \ud83c'],
])('the photo of a meal whose name has %s is kept', async (_, name) => {
  await pushMeal(user, MEAL_ID, buildMeal({ name, photoKey }));

  await runCleanUpAfterDays(0, 31);

  expect(await isPhotoStored()).toBe(true);
});

test('a photo that a meal references in upper case is kept', async () => {
  await pushMeal(user, MEAL_ID, buildMeal({ photoKey: photoKey.toUpperCase() }));

  await runCleanUpAfterDays(0, 31);

  expect(await isPhotoStored()).toBe(true);
});

test('a photo whose meal never arrives is deleted, even beside a meal name with NUL', async () => {
  await pushMeal(user, MEAL_ID, buildMeal({ name: 'Soup\0' }));

  await runCleanUpAfterDays(0, 31);

  expect(await isPhotoStored()).toBe(false);
});

test('a photo whose meal arrives during the grace period is kept', async () => {
  await runCleanUpAfterDays(0, 29);

  await pushMeal(user, MEAL_ID, buildMeal({ photoKey }));
  await runCleanUpAfterDays(31);

  expect(await isPhotoStored()).toBe(true);
});

test.each([
  [29, true],
  [30, false],
])('%i days after an old meal is deleted, its photo is stored: %s', async (dayCount, expected) => {
  await pushMeal(user, MEAL_ID, buildMeal({ photoKey }));
  await runCleanUpAfterDays(0, 60);

  await pushMeal(user, MEAL_ID, null);
  await runCleanUpAfterDays(0, 1, dayCount - 1);

  expect(await isPhotoStored()).toBe(expected);
});

test('a meal that is deleted, restored and deleted again gets a new grace period', async () => {
  for (const payload of [null, buildMeal({ photoKey }), null]) {
    await pushMeal(user, MEAL_ID, payload);
    await runCleanUpAfterDays(0, 20);
  }

  expect(await isPhotoStored()).toBe(true);
});

test.each([0, 1])('a photo that two meals share is kept when meal %i is deleted', async (index) => {
  const mealIds = [randomUUID(), randomUUID()];
  for (const id of mealIds) await pushMeal(user, id, buildMeal({ photoKey }));
  await runCleanUpAfterDays(0);

  await pushMeal(user, mealIds[index], null);
  await runCleanUpAfterDays(0, 31);

  expect(await isPhotoStored()).toBe(true);
});

test('a repeated upload restarts the grace period', async () => {
  await runCleanUpAfterDays(0, 29);

  await uploadPhoto(user, { photoKey });
  await runCleanUpAfterDays(2);

  expect(await isPhotoStored()).toBe(true);
});

test("another user's meal does not keep a photo", async () => {
  await pushMeal(await server.createUser(), MEAL_ID, buildMeal({ photoKey }));

  await runCleanUpAfterDays(0, 31);

  expect(await isPhotoStored()).toBe(false);
});

test("a file that cannot be deleted does not stop another user's clean-up", async () => {
  const otherUser = await server.createUser();
  const { photoKey: otherKey } = (await uploadPhoto(otherUser)).json();
  const filePath = path.join(
    server.dependencies.mediaDirectory,
    otherUser.userId,
    `${otherKey}.jpg`,
  );
  await rm(filePath);
  await mkdir(filePath);
  onTestFinished(() => rm(filePath, { recursive: true }));

  await expect(runCleanUpAfterDays(0, 31)).rejects.toThrow('failed for 1 of');

  expect(await isPhotoStored()).toBe(false);
});
