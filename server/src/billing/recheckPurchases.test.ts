import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, beforeEach, describe, expect, test } from 'vitest';
import { startBillingTestServer } from '../../test/billingTestServer';
import { getAccount } from './account';
import { recheckActivePurchases, recheckUserPurchases } from './recheckPurchases';

let server;

beforeAll(async () => {
  server = await startBillingTestServer();
});
afterAll(() => server.close());

describe.each(['apple', 'google'])('%s', (store) => {
  let user;

  beforeEach(async () => {
    user = await server.createCustomer(store);
  });

  const updateSubscription = (receipt, fields) =>
    server.stores[store].updateSubscription(receipt, fields);
  const purchaseOneHour = () =>
    user.purchaseSubscription({ expiresAt: server.getTimeAfter({ hours: 1 }) });
  const getStoredEntitlement = async () =>
    (await getAccount(server.dependencies, user.userId)).entitlement;

  test.each(['active', 'gracePeriod'])(
    'at expiry, a subscription extended as %s stays active',
    async (state) => {
      const receipt = await purchaseOneHour();
      updateSubscription(receipt, { state, expiresAt: server.getTimeAfter({ days: 7 }) });

      server.advanceClock({ hours: 1 });

      expect(await user.getEntitlement()).toBe('active');
    },
  );

  test.each(['expired', 'cancelled', 'onHold'])(
    'at expiry, a subscription reported as %s expires',
    async (state) => {
      updateSubscription(await purchaseOneHour(), { state });

      server.advanceClock({ hours: 1 });

      expect(await user.getEntitlement()).toBe('expired');
    },
  );

  test.each([
    [23, 'active'],
    [24, 'expired'],
  ])('%i hours after the last check, a refunded subscription is %s', async (hours, expected) => {
    updateSubscription(await user.purchaseSubscription(), { state: 'refunded' });

    server.advanceClock({ hours });

    expect(await user.getEntitlement()).toBe(expected);
  });

  test('a refund during the trial leaves the rest of the trial', async () => {
    await user.request('POST', '/billing/trial');
    updateSubscription(await user.purchaseSubscription(), { state: 'refunded' });

    server.advanceClock({ hours: 24 });

    expect(await user.getEntitlement()).toBe('trial');
  });

  test('a subscription on hold is active again after its payment succeeds', async () => {
    const receipt = await user.purchaseSubscription();
    updateSubscription(receipt, { state: 'onHold' });
    const entitlementOnHold = (await user.submitReceipt(receipt)).json().entitlement;

    updateSubscription(receipt, { state: 'active' });
    server.advanceClock({ minutes: 15 });

    expect([entitlementOnHold, await user.getEntitlement()]).toEqual(['expired', 'active']);
  });

  test.each(['connectionReset', { status: 401 }, { status: 404, body: {} }, { status: 500 }])(
    'the store failure %j leaves the last known entitlement',
    async (failure) => {
      updateSubscription(await purchaseOneHour(), { state: 'expired', failure });

      server.advanceClock({ days: 3 });

      expect(await user.getEntitlement()).toBe('active');
    },
  );

  test.each([
    [14, 'active'],
    [15, 'expired'],
  ])(
    '%i minutes after a failed check, an expired subscription is %s',
    async (minutes, expected) => {
      const receipt = await purchaseOneHour();
      updateSubscription(receipt, { state: 'expired', failure: { status: 500 } });
      server.advanceClock({ hours: 1 });
      await user.getEntitlement();

      updateSubscription(receipt, { failure: undefined });
      server.advanceClock({ minutes });

      expect(await user.getEntitlement()).toBe(expected);
    },
  );

  test('a purchase claimed from a deleted account stays active after a check', async () => {
    await user.purchaseSubscription({ userId: randomUUID() });

    server.advanceClock({ hours: 24 });

    expect(await user.getEntitlement()).toBe('active');
  });

  test('the hourly job expires a subscription whose user sends no request', async () => {
    updateSubscription(await purchaseOneHour(), { state: 'expired' });
    server.advanceClock({ hours: 1 });

    await recheckActivePurchases(server.dependencies, server.app.log);

    expect(await getStoredEntitlement()).toBe('expired');
  });

  test('a purchase expires at its next check if its store is no longer configured', async () => {
    await user.purchaseSubscription();
    server.advanceClock({ hours: 24 });

    await recheckUserPurchases(
      { ...server.dependencies, storeClients: {} },
      user.userId,
      server.app.log,
    );

    expect(await getStoredEntitlement()).toBe('expired');
  });

  test('an entry made before expiry syncs after it', async () => {
    updateSubscription(await purchaseOneHour(), { state: 'expired' });
    const write = {
      type: 'water',
      id: randomUUID(),
      updatedAt: server.dependencies.getNow().getTime(),
      writeId: randomUUID(),
      payload: { date: '2027-01-08', ml: 250 },
    };
    server.advanceClock({ days: 1 });
    expect(await user.getEntitlement()).toBe('expired');

    await user.request('POST', '/sync', { writes: [write] });

    expect((await user.request('GET', '/sync')).json().records).toEqual([write]);
  });
});
