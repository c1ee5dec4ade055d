import sharp from 'sharp';
import { afterAll, afterEach, beforeAll, beforeEach, expect, test, vi } from 'vitest';
import { createFakeEstimator, FAKE_ESTIMATE } from '../../test/fakeEstimator';
import { buildForm, createImage } from '../../test/images';
import { startTestServer } from '../../test/testServer';

const image = await createImage().jpeg().toBuffer();
const TEXT_REQUEST = { kind: 'text', text: 'two eggs' };

let server;
let estimators;
let user;

beforeAll(async () => {
  server = await startTestServer();
  estimators = server.dependencies.estimators;
  await server.app.listen({ host: '127.0.0.1', port: 0 });
});
beforeEach(async () => {
  for (const kind of ['text', 'label', 'photo']) {
    estimators[kind] = { estimate: vi.fn(createFakeEstimator().estimate) };
  }
  user = await server.createUser();
  await user.request('POST', '/billing/trial');
});
afterEach(() => vi.useRealTimers());
afterAll(() => {
  // After an abort, `fetch` opens a connection that sends nothing and would block `close`.
  server.app.server.closeAllConnections();
  return server.close();
});

const postEstimate = (body) => user.request('POST', '/estimate', body);
const postOverSocket = (fields, signal) =>
  fetch(`${server.app.listeningOrigin}/estimate`, {
    method: 'POST',
    headers: { authorization: `Bearer ${user.token}` },
    body: buildForm(fields),
    signal,
  });
/** Makes the estimator of `kind` never settle. Resolves to its signal once it is called. */
const blockEstimator = (kind) =>
  new Promise((resolve) => {
    estimators[kind].estimate = (_, signal) => new Promise(() => resolve(signal));
  });

test('a description is answered by the text estimator', async () => {
  const response = await postEstimate({ kind: 'text', text: ' two eggs\n' });

  expect(response.json()).toEqual(FAKE_ESTIMATE);
  expect(estimators.text.estimate.mock.lastCall[0]).toEqual({ text: 'two eggs' });
});

test.each(['photo', 'label'])('a %s is answered by its own estimator', async (kind) => {
  const response = await postOverSocket({ kind, image });

  expect(await response.json()).toEqual(FAKE_ESTIMATE);
  expect(estimators[kind].estimate).toHaveBeenCalledOnce();
});

test.each([
  ['before', { kind: 'photo', text: 'half a crêpe', image }],
  ['after', { image, text: 'half a crêpe', kind: 'photo' }],
])('a hint %s the image reaches the photo estimator', async (_, fields) => {
  await postEstimate(buildForm(fields));

  expect(estimators.photo.estimate.mock.lastCall[0].hint).toBe('half a crêpe');
});

test('the estimator receives an upright JPEG', async () => {
  const rotated = await createImage().withMetadata({ orientation: 6 }).webp().toBuffer();

  await postEstimate(buildForm({ kind: 'label', image: rotated }));

  const metadata = await sharp(estimators.label.estimate.mock.lastCall[0].image).metadata();
  expect(metadata).toMatchObject({ format: 'jpeg', width: 48, height: 64 });
});

test.each([
  ['has no result', async () => null],
  ['throws', () => Promise.reject(new Error('connection refused'))],
  ['returns a value out of range', async () => ({ ...FAKE_ESTIMATE, kcal: 5001 })],
])('an estimator that %s gives estimate_failed', async (_, estimate) => {
  estimators.text = { estimate };

  const response = await postEstimate(TEXT_REQUEST);

  expect([response.statusCode, response.json().code]).toEqual([422, 'estimate_failed']);
});

test('an estimator is aborted, with estimate_failed, before the app times out at 20 s', async () => {
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'], shouldClearNativeTimers: true });
  const estimatorCall = blockEstimator('text');
  const response = postEstimate(TEXT_REQUEST).then((result) => result.json());
  const signal = await estimatorCall;

  vi.advanceTimersByTime(19_500);

  expect([signal.aborted, (await response).code]).toEqual([true, 'estimate_failed']);
});

test('an estimator is aborted when the client disconnects', async () => {
  const client = new AbortController();
  const estimatorCall = blockEstimator('label');
  const response = postOverSocket({ kind: 'label', image }, client.signal);
  const signal = await estimatorCall;
  expect(signal.aborted).toBe(false);

  client.abort();

  await expect(response).rejects.toThrow('aborted');
  await expect.poll(() => signal.aborted).toBe(true);
});

test.each([
  ['no body', undefined, 'body'],
  ['a blank description', { kind: 'text', text: '  ' }, 'text'],
  ['a description of 1,001 characters', { kind: 'text', text: 'a'.repeat(1001) }, 'text'],
  ['a photo as JSON', { kind: 'photo', text: 'eggs' }, 'kind'],
  ['an unknown kind', buildForm({ kind: 'menu', image }), 'kind'],
  ['no image', buildForm({ kind: 'label' }), 'image'],
  ['a non-image', buildForm({ kind: 'label', image: Buffer.from('eggs') }), 'image'],
  ['a long hint', buildForm({ kind: 'photo', text: 'a'.repeat(20_000), image }), 'text'],
])('a request with %s gets a 400 that names the field', async (_, body, fieldName) => {
  const response = await postEstimate(body);

  expect(response.statusCode).toBe(400);
  expect(response.json().message).toContain(fieldName);
});

test('a hint of 1,000 three-byte characters is accepted', async () => {
  const response = await postEstimate(buildForm({ kind: 'photo', text: '米'.repeat(1000), image }));

  expect(response.statusCode).toBe(200);
});

test('an account without an entitlement gets 402', async () => {
  const userWithoutTrial = await server.createUser();

  const response = await userWithoutTrial.request('POST', '/estimate', TEXT_REQUEST);

  expect(response.statusCode).toBe(402);
  expect(estimators.text.estimate).not.toHaveBeenCalled();
});

test('the 301st estimate of an hour gets 429', async () => {
  await Promise.all(Array.from({ length: 300 }, () => postEstimate(TEXT_REQUEST)));

  const response = await postEstimate(TEXT_REQUEST);

  expect([response.statusCode, response.headers['retry-after']]).toEqual([429, '3600']);
  expect(estimators.text.estimate).toHaveBeenCalledTimes(300);
});

test('a photo gives estimate_failed if no vision model is configured', async () => {
  estimators.photo = null;

  const response = await postEstimate(buildForm({ kind: 'photo', image }));

  expect([response.statusCode, response.json().code]).toEqual([422, 'estimate_failed']);
});

test.each([
  [true, createFakeEstimator()],
  [false, null],
])('capabilities report hasPhotoEstimator as %s', async (hasPhotoEstimator, photoEstimator) => {
  estimators.photo = photoEstimator;

  const response = await user.request('GET', '/estimate/capabilities');

  expect(response.json()).toEqual({ hasPhotoEstimator });
});
