import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { readdir } from 'node:fs/promises';
import { buildForm, createImage } from './images';

/** Uploads a small photo as `user` and returns the response. */
export async function uploadPhoto(user, fields = {}) {
  const image = await createImage().jpeg().toBuffer();
  return user.request('POST', '/media', buildForm({ image, ...fields }));
}

let lastUpdatedAt = 0;

/** Pushes a write that is newer than every earlier one. A null `payload` deletes the meal. */
export async function pushMeal(user, id, payload) {
  const write = { type: 'meal', id, payload, updatedAt: ++lastUpdatedAt, writeId: randomUUID() };
  const response = await user.request('POST', '/sync', { writes: [write] });
  assert.equal(response.json().results?.[0].status, 'accepted', response.body);
}

/** Returns the files and directories under the media directory whose path includes `text`. */
export async function findMediaPaths(server, text) {
  const paths = await readdir(server.dependencies.mediaDirectory, { recursive: true });
  return paths.filter((relativePath) => relativePath.includes(text));
}
