import { startTestServer } from '@weektide/server/test/testServer';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { buildDevReceipt } from './devReceipt';
import { createDevStore } from './devStore';

let server;

beforeAll(async () => {
  server = await startTestServer(({ database }) => ({
    storeClients: createDevStore(database).storeClients,
    getNow: () => new Date(),
  }));
  createDevStore(server.database).registerRoutes(server.app, server.dependencies);
});
afterAll(() => server.close());

async function submitReceipt(user) {
  const receipt = buildDevReceipt('weektide_weekly', user.userId, '1');
  return (await user.request('POST', '/billing/purchases', { store: 'apple', receipt })).json();
}

test('a receipt of the stand-in store grants access', async () => {
  const user = await server.createUser();

  expect((await submitReceipt(user)).entitlement).toBe('active');
});

test.each([
  ['none', 'none'],
  ['trial', 'trial'],
  ['trialEnding', 'trial'],
  ['active', 'active'],
  ['expired', 'expired'],
])("the preset %s makes a subscriber's entitlement %s", async (preset, expected) => {
  const user = await server.createUser();
  await submitReceipt(user);

  await user.request('PUT', '/dev/entitlement', { preset });

  expect((await user.request('GET', '/account')).json().entitlement).toBe(expected);
});

test('a subscription that a preset ended cannot be restored', async () => {
  const user = await server.createUser();
  await submitReceipt(user);

  await user.request('PUT', '/dev/entitlement', { preset: 'expired' });

  expect((await submitReceipt(user)).entitlement).toBe('expired');
});
