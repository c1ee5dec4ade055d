import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { writeFile } from 'node:fs/promises';
import http from 'node:http';
import path from 'node:path';
import sharp from 'sharp';
import { afterAll, beforeAll, beforeEach, expect, onTestFinished, test } from 'vitest';
import { createImage } from '../../test/images';
import { findMediaPaths, uploadPhoto } from '../../test/photos';
import { startTestServer } from '../../test/testServer';

const FIVE_MB = 5 * 1024 * 1024;
const FILE_PART_HEADER =
  '--boundary\r\nContent-Disposition: form-data; name="image"; filename="photo.jpg"\r\n\r\n';
const jpeg = await createImage({ width: 640, height: 480 }).jpeg().toBuffer();

let server;
let user;
let photoKey;

beforeAll(async () => {
  server = await startTestServer();
  await server.app.listen({ host: '127.0.0.1', port: 0 });
});
beforeEach(async () => {
  user = await server.createUser();
  photoKey = randomUUID();
});
afterAll(() => server.close());

const getPhotoMetadata = async (key) =>
  sharp((await user.request('GET', `/media/${key}`)).rawPayload).metadata();

/** Opens an upload over a socket. The caller writes the file's bytes. */
function startUpload() {
  const request = http.request(`${server.app.listeningOrigin}/media`, {
    method: 'POST',
    headers: {
      authorization: `Bearer ${user.token}`,
      'content-type': 'multipart/form-data; boundary=boundary',
    },
  });
  onTestFinished(() => void request.destroy());
  request.write(FILE_PART_HEADER);
  return request;
}

test('an upload returns the photoKey that the phone chose', async () => {
  const response = await uploadPhoto(user, { photoKey });

  expect(response.json()).toEqual({ photoKey });
});

test('an upload without a photoKey is stored under a new one', async () => {
  const response = await uploadPhoto(user, { image: jpeg });

  expect((await getPhotoMetadata(response.json().photoKey)).width).toBe(640);
});

test('a stored photo is upright and has no EXIF data', async () => {
  const image = await createImage().withMetadata({ orientation: 6 }).jpeg().toBuffer();

  await uploadPhoto(user, { photoKey, image });

  const { width, height, exif } = await getPhotoMetadata(photoKey);
  expect([width, height, exif]).toEqual([48, 64, undefined]);
});

test('a photo is served as a JPEG that HTTP caches do not store', async () => {
  await uploadPhoto(user, { photoKey });

  const { headers } = await user.request('GET', `/media/${photoKey}`);

  expect(headers).toMatchObject({
    'content-type': 'image/jpeg',
    'cache-control': 'private, no-store',
  });
});

test('concurrent repeats of an upload all succeed and leave one file', async () => {
  const responses = await Promise.all(
    Array.from({ length: 12 }, () => uploadPhoto(user, { photoKey })),
  );

  expect(responses.map((response) => response.statusCode)).toEqual(Array(12).fill(200));
  expect(await findMediaPaths(server, photoKey)).toEqual([
    path.join(user.userId, `${photoKey}.jpg`),
  ]);
});

test("another user's key is 404", async () => {
  await uploadPhoto(await server.createUser(), { photoKey });

  const response = await user.request('GET', `/media/${photoKey}`);

  expect(response.statusCode).toBe(404);
});

test("a relative path to another user's photo is 404", async () => {
  const owner = await server.createUser();
  await uploadPhoto(owner, { photoKey });

  const response = await user.request('GET', `/media/..%2F${owner.userId}%2F${photoKey}`);

  expect(response.statusCode).toBe(404);
});

test("an upload with another user's key does not replace their photo", async () => {
  await uploadPhoto(user, { photoKey, image: jpeg });

  await uploadPhoto(await server.createUser(), { photoKey });

  expect((await getPhotoMetadata(photoKey)).width).toBe(640);
});

test.each([
  ['a photoKey that is not a UUID', 400, 'invalid_request', { photoKey: '../photo' }],
  ['text in place of a file', 400, 'invalid_request', { image: 'photo.jpg' }],
  ['a second file', 400, 'invalid_request', { thumbnail: jpeg }],
  ['a non-image', 400, 'invalid_image', { image: Buffer.from('not an image') }],
  ['a truncated JPEG', 400, 'invalid_image', { image: jpeg.subarray(0, -100) }],
  ['one byte over 5 MB', 413, 'image_too_large', { image: Buffer.concat([jpeg], FIVE_MB + 1) }],
])('an upload with %s gets %i %s and stores nothing', async (_, statusCode, code, fields) => {
  const response = await uploadPhoto(user, fields);

  expect([response.statusCode, response.json().code]).toEqual([statusCode, code]);
  expect(await findMediaPaths(server, user.userId)).toEqual([]);
});

test('a file of exactly 5 MB is accepted', async () => {
  const response = await uploadPhoto(user, { image: Buffer.concat([jpeg], FIVE_MB) });

  expect(response.statusCode).toBe(200);
});

test('an oversized upload is refused before it ends', async () => {
  const upload = startUpload();

  upload.write(Buffer.alloc(FIVE_MB + 1024));

  const [response] = await once(upload, 'response');
  expect(response.statusCode).toBe(413);
});

test('a client that sends all of an oversized upload before reading gets the 413', async () => {
  const upload = startUpload();

  upload.end(Buffer.alloc(8 * FIVE_MB));

  const [[response]] = await Promise.all([once(upload, 'response'), once(upload, 'finish')]);
  expect(response.statusCode).toBe(413);
});

test('a form without its closing boundary gets 400', async () => {
  const upload = startUpload();

  upload.end(jpeg);

  const [response] = await once(upload, 'response');
  expect(response.statusCode).toBe(400);
});

test('an upload whose connection drops stores nothing, and its retry succeeds', async () => {
  const upload = startUpload();
  upload.write(Buffer.concat([jpeg], FIVE_MB), () => upload.destroy());
  await once(upload, 'error');

  await uploadPhoto(user, { photoKey });

  expect(await findMediaPaths(server, photoKey)).toEqual([
    path.join(user.userId, `${photoKey}.jpg`),
  ]);
});

test('a JSON body gets 400', async () => {
  const response = await user.request('POST', '/media', { photoKey });

  expect(response.statusCode).toBe(400);
});

test('an unwritable media directory gives a 503 that names the variable', async () => {
  // A file at the directory's path blocks the write even for root, which permissions would not.
  await writeFile(path.join(server.dependencies.mediaDirectory, user.userId), '');

  const response = await uploadPhoto(user);

  expect(response.statusCode).toBe(503);
  expect(response.json()).toEqual({
    code: 'media_unavailable',
    message: expect.stringContaining('MEDIA_DIRECTORY'),
  });
});
