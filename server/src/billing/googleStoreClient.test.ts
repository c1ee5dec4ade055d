import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';
import { startBillingTestServer } from '../../test/billingTestServer';
import { recheckActivePurchases } from './recheckPurchases';

let server;
let playStore;
let user;

beforeAll(async () => {
  server = await startBillingTestServer();
  playStore = server.stores.google;
});
beforeEach(async () => {
  user = await server.createCustomer('google');
});
afterAll(() => server.close());

test('a granted purchase is acknowledged', async () => {
  const receipt = await user.purchaseSubscription();

  expect(playStore.isAcknowledged(receipt)).toBe(true);
});

test("another account's purchase is not acknowledged", async () => {
  const buyer = await server.createCustomer('google');

  const receipt = await user.purchaseSubscription({ userId: buyer.userId });

  expect(playStore.isAcknowledged(receipt)).toBe(false);
});

test('a purchase is granted even if its acknowledgement fails', async () => {
  const receipt = await user.createReceipt({ failsAcknowledgement: true });

  expect((await user.submitReceipt(receipt)).json().entitlement).toBe('active');
});

test('the hourly job retries a failed acknowledgement', async () => {
  const receipt = await user.purchaseSubscription({ failsAcknowledgement: true });
  playStore.updateSubscription(receipt, { failsAcknowledgement: false });
  server.advanceClock({ hours: 1 });

  await recheckActivePurchases(server.dependencies, server.app.log);

  expect(playStore.isAcknowledged(receipt)).toBe(true);
});

test('a pending purchase grants nothing', async () => {
  const response = await user.submitReceipt(await user.createReceipt({ state: 'pending' }));

  expect(response.json().code).toBe('purchase_pending');
  expect(await user.getEntitlement()).toBe('none');
});

test('a pending purchase is granted once it is paid', async () => {
  const receipt = await user.purchaseSubscription({ state: 'pending' });
  playStore.updateSubscription(receipt, { state: 'active' });

  expect((await user.submitReceipt(receipt)).json().entitlement).toBe('active');
});

test.each([
  ['is paused', { state: 'paused' }],
  ['is too old to query', { failure: { status: 410 } }],
])('a subscription that %s expires', async (_, fields) => {
  playStore.updateSubscription(await user.purchaseSubscription(), fields);

  server.advanceClock({ hours: 24 });

  expect(await user.getEntitlement()).toBe('expired');
});

test.each(['TOKEN?copy=1', 'TOKEN#copy', '../tokens/TOKEN', '..'])(
  'the receipt %s is refused, because it is not one path segment',
  async (template) => {
    const receipt = template.replace('TOKEN', await user.createReceipt());

    expect((await user.submitReceipt(receipt)).json().code).toBe('purchase_invalid');
  },
);

test('requests share one access token', async () => {
  await user.purchaseSubscription();
  await user.purchaseSubscription();

  expect(playStore.accessTokens).toHaveLength(1);
});
