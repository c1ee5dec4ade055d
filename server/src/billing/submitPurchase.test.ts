import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { afterAll, beforeAll, beforeEach, describe, expect, test } from 'vitest';
import { startBillingTestServer } from '../../test/billingTestServer';
import { purchases } from '../db/schema/purchases';
import { createPlaceholderUser } from '../restore/lostAccounts';

let server;

beforeAll(async () => {
  server = await startBillingTestServer();
});
afterAll(() => server.close());

const getError = (response) => [response.statusCode, response.json().code];

describe.each(['apple', 'google'])('%s', (store) => {
  let user;
  let otherUser;

  beforeEach(async () => {
    user = await server.createCustomer(store);
    otherUser = await server.createCustomer(store);
  });

  test.each([
    ['a weekly subscription', {}],
    ['a yearly subscription', { productId: 'weektide_yearly' }],
    ['a cancelled subscription with paid time left', { state: 'cancelled' }],
    ['a subscription in its grace period', { state: 'gracePeriod' }],
    ['a subscription bought outside the app', { userId: undefined }],
  ])('%s grants the entitlement', async (_, fields) => {
    const receipt = await user.createReceipt(fields);

    const response = await user.submitReceipt(receipt);

    expect(response.json()).toEqual({
      email: user.email,
      entitlement: 'active',
      trialEndsAt: null,
    });
  });

  test.each(['expired', 'refunded', 'onHold'])(
    'a genuine receipt grants nothing if the store now reports %s',
    async (state) => {
      const receipt = await user.createReceipt();
      server.stores[store].updateSubscription(receipt, { state });

      const response = await user.submitReceipt(receipt);

      expect(response.json().entitlement).toBe('none');
    },
  );

  test.each([
    ['a forged receipt', async () => 'forged.receipt.value'],
    ["another app's receipt", () => user.createReceipt({ appId: 'com.example.other' })],
    ["an unknown product's receipt", () => user.createReceipt({ productId: 'other_product' })],
  ])('%s is refused', async (_, createReceipt) => {
    const response = await user.submitReceipt(await createReceipt());

    expect(getError(response)).toEqual([422, 'purchase_invalid']);
    expect(await user.getEntitlement()).toBe('none');
  });

  test.each(['connectionReset', { status: 401 }, { status: 429 }, { status: 500 }])(
    'the store failure %j grants nothing',
    async (failure) => {
      const response = await user.submitReceipt(await user.createReceipt({ failure }));

      expect(getError(response)).toEqual([503, 'store_unavailable']);
      expect(await user.getEntitlement()).toBe('none');
    },
  );

  test('the log of a store failure has the status and omits the receipt', async () => {
    const lineCount = server.logLines.length;

    const receipt = await user.purchaseSubscription({ failure: { status: 500 } });

    const log = server.logLines.slice(lineCount).join('');
    expect(log).toContain('HTTP_500');
    expect(log).not.toContain(receipt);
  });

  test('a purchase replaces a running trial', async () => {
    await user.request('POST', '/billing/trial');

    await user.purchaseSubscription();

    expect(await user.getEntitlement()).toBe('active');
  });

  test('submitting a receipt again succeeds', async () => {
    const receipt = await user.purchaseSubscription();

    expect((await user.submitReceipt(receipt)).json().entitlement).toBe('active');
  });

  test("another account's receipt is refused, even before its buyer submits it", async () => {
    const response = await user.submitReceipt(await otherUser.createReceipt());

    expect(getError(response)).toEqual([409, 'purchase_other_account']);
    expect(await user.getEntitlement()).toBe('none');
  });

  test('of two concurrent claims on a purchase without a buyer, one succeeds', async () => {
    const receipt = await user.createReceipt({ userId: undefined });

    const responses = await Promise.all([
      user.submitReceipt(receipt),
      otherUser.submitReceipt(receipt),
    ]);

    expect(responses.map(({ statusCode }) => statusCode).sort()).toEqual([200, 409]);
  });

  test('a new account can claim the purchase of a deleted account', async () => {
    const receipt = await otherUser.purchaseSubscription();
    await otherUser.request('DELETE', '/account');

    expect((await user.submitReceipt(receipt)).json().entitlement).toBe('active');
  });

  test('a new account can claim the purchase of an account that a restore lost', async () => {
    const userId = randomUUID();
    await createPlaceholderUser(server.dependencies, userId);

    await user.purchaseSubscription({ userId });

    expect(await user.getEntitlement()).toBe('active');
  });

  test('deleting the account deletes its purchase', async () => {
    const countRows = async () =>
      server.database.$count(purchases, eq(purchases.userId, user.userId));
    await user.purchaseSubscription();
    const rowCountBefore = await countRows();

    await user.request('DELETE', '/account');

    expect([rowCountBefore, await countRows()]).toEqual([1, 0]);
  });
});

test.each([
  ['an unknown store', { store: 'amazon', receipt: 'a' }],
  ['an empty receipt', { store: 'apple', receipt: '' }],
  ['a receipt over 20,000 characters', { store: 'apple', receipt: 'a'.repeat(20_001) }],
])('a request with %s is refused', async (_, body) => {
  const user = await server.createUser();

  expect(getError(await user.request('POST', '/billing/purchases', body))).toEqual([
    400,
    'invalid_request',
  ]);
});

test("an account's 61st receipt in 15 minutes is refused", async () => {
  const user = await server.createCustomer('apple');
  await Promise.all(Array.from({ length: 60 }, () => user.submitReceipt('forged')));

  expect(getError(await user.submitReceipt('forged'))).toEqual([429, 'rate_limited']);
});
