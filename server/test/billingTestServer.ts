import { add } from 'date-fns/add';
import { startFakeAppStore } from './fakeAppStore';
import { startFakePlayStore } from './fakePlayStore';
import { startTestServer } from './testServer';

/** Starts a test server whose real store clients call loopback stores. */
export async function startBillingTestServer(getOverrides = () => ({})) {
  const stores = { apple: await startFakeAppStore(), google: await startFakePlayStore() };
  const server = await startTestServer((defaults) => ({
    ...getOverrides(defaults),
    storeClients: { apple: stores.apple.client, google: stores.google.client },
  }));
  const getTimeAfter = (duration) => add(server.dependencies.getNow(), duration);

  return {
    ...server,
    stores,
    getTimeAfter,
    /** Returns a signed-in user whose phone uses `store`. */
    async createCustomer(store) {
      const user = await server.createUser();
      /** Pays in the store without telling the server, and returns the receipt. */
      const createReceipt = (fields) =>
        stores[store].createSubscription({
          userId: user.userId,
          productId: 'weektide_weekly',
          state: 'active',
          expiresAt: getTimeAfter({ days: 7 }),
          ...fields,
        });
      const submitReceipt = (receipt) =>
        user.request('POST', '/billing/purchases', { store, receipt });
      return {
        ...user,
        createReceipt,
        submitReceipt,
        async purchaseSubscription(fields) {
          const receipt = await createReceipt(fields);
          await submitReceipt(receipt);
          return receipt;
        },
        getEntitlement: async () => (await user.request('GET', '/account')).json().entitlement,
      };
    },
    close: () => Promise.all([server.close(), stores.apple.close(), stores.google.close()]),
  };
}
