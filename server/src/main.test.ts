import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, expect, test, vi } from 'vitest';
import { blockPushes } from '../test/blockedPushes';
import { createDeployment } from '../test/deployment';

let deployment;
let instance;

beforeAll(async () => {
  deployment = await createDeployment();
  instance = await deployment.startInstance();
});
afterAll(() => deployment.close());

const sendJson = (method, url, body, token) =>
  fetch(url, {
    method,
    headers: { 'content-type': 'application/json', authorization: `Bearer ${token}` },
    body: JSON.stringify(body),
  });

async function signIn() {
  const email = `${randomUUID()}@example.com`;
  await sendJson('POST', `${instance.url}/auth/code`, { email });
  const code = deployment.inbox.getLatestCode(email);
  const response = await sendJson('POST', `${instance.url}/auth/verify`, { email, code });
  return (await response.json()).token;
}

test('migrates an empty database and reports itself healthy', async () => {
  const response = await fetch(`${instance.url}/health`);

  expect([response.status, await response.json()]).toEqual([200, { status: 'ok' }]);
});

test("does not serve the dev server's entitlement route", async () => {
  const url = `${instance.url}/dev/entitlement`;

  const response = await sendJson('PUT', url, { preset: 'active' }, await signIn());

  expect(response.status).toBe(404);
});

test('grants no purchase while no store is configured', async () => {
  const purchase = { store: 'apple', receipt: 'receipt' };

  const response = await sendJson(
    'POST',
    `${instance.url}/billing/purchases`,
    purchase,
    await signIn(),
  );

  expect(await response.json()).toMatchObject({ code: 'store_not_configured' });
});

test('exits with code 1 and one line per missing or invalid variable', async () => {
  await expect(deployment.startInstance({ SMTP_URL: '', PORT: 'http' })).rejects.toThrow(
    /\(exit code 1\): SMTP_URL is not set\nPORT is invalid: must be a number\n$/,
  );
});

test('names DATABASE_URL if its database does not exist', async () => {
  const DATABASE_URL = new URL(deployment.environment.DATABASE_URL);
  DATABASE_URL.pathname += '_missing';

  await expect(deployment.startInstance({ DATABASE_URL })).rejects.toThrow(
    /Cannot migrate the database in DATABASE_URL: .*_missing/,
  );
});

test('names PORT if it is in use', async () => {
  await expect(deployment.startInstance({ PORT: new URL(instance.url).port })).rejects.toThrow(
    'Cannot listen on HOST and PORT: listen EADDRINUSE',
  );
});

test('on SIGTERM, answers the push in progress and exits with code 0', async () => {
  const token = await signIn();
  const stoppingInstance = await deployment.startInstance();
  const blockedPushes = await blockPushes(deployment.environment.DATABASE_URL);
  const push = sendJson('POST', `${stoppingInstance.url}/sync`, { writes: [] }, token);
  await blockedPushes.waitForPushes(1);

  const exitCode = stoppingInstance.stop('SIGTERM');
  await vi.waitUntil(async () => (await deployment.readLogs()).includes('shutting down'), 30_000);
  await blockedPushes.release();

  expect([(await push).status, await exitCode]).toEqual([200, 0]);
});
