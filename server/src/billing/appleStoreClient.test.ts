import { decodeJwt, UnsecuredJWT } from 'jose';
import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';
import { createSigner, signPayload } from '../../test/appleSigner';
import { startBillingTestServer } from '../../test/billingTestServer';

let server;
let appStore;
let user;

beforeAll(async () => {
  server = await startBillingTestServer();
  appStore = server.stores.apple;
});
beforeEach(async () => {
  user = await server.createCustomer('apple');
});
afterAll(() => server.close());

/** Returns a signer under another root, whose chain ends in `genuineCount` genuine certificates. */
async function createUntrustedSigner(genuineCount) {
  const intermediate = await createSigner('authority', await createSigner('authority'));
  const { privateKey, certificateChain } = await createSigner('receiptSigner', intermediate);
  const splitIndex = 3 - genuineCount;
  return {
    privateKey,
    certificateChain: [
      ...certificateChain.slice(0, splitIndex),
      ...appStore.signer.certificateChain.slice(splitIndex),
    ],
  };
}

test.each([
  ['another root', () => createUntrustedSigner(0)],
  ['an intermediate that the root did not issue', () => createUntrustedSigner(1)],
  ['a leaf that the intermediate did not issue', () => createUntrustedSigner(2)],
  ["a key other than the leaf's", () => createUntrustedSigner(3)],
  ['a leaf that is not for receipts', () => createSigner('developer', appStore.intermediate)],
])('a real transaction signed with %s is refused', async (_, getSigner) => {
  const transaction = decodeJwt(await user.createReceipt());

  const response = await user.submitReceipt(await signPayload(transaction, await getSigner()));

  expect(response.json().code).toBe('purchase_invalid');
});

test('a real transaction without a signature is refused', async () => {
  const transaction = decodeJwt(await user.createReceipt());

  const response = await user.submitReceipt(new UnsecuredJWT(transaction).encode());

  expect(response.json().code).toBe('purchase_invalid');
});

test.each([
  ['does not know it', undefined],
  ['responds with 401 before the first release', { status: 401 }],
])('a sandbox purchase is granted if production %s', async (_, failure) => {
  await user.purchaseSubscription({ environment: 'Sandbox', failure });

  expect(await user.getEntitlement()).toBe('active');
});

test('a transaction that neither production nor the sandbox knows is refused', async () => {
  const response = await user.submitReceipt(await user.createReceipt({ environment: 'Xcode' }));

  expect(response.json().code).toBe('purchase_invalid');
});

test('an upper-case appAccountToken identifies its buyer', async () => {
  await user.purchaseSubscription({ userId: user.userId.toUpperCase() });

  expect(await user.getEntitlement()).toBe('active');
});

test('a subscription bought again from another account moves to that account', async () => {
  const newBuyer = await server.createCustomer('apple');
  const receipt = await user.purchaseSubscription();
  appStore.updateSubscription(receipt, { userId: newBuyer.userId });

  await newBuyer.submitReceipt(receipt);

  expect([await user.getEntitlement(), await newBuyer.getEntitlement()]).toEqual([
    'none',
    'active',
  ]);
});

test('a subscription bought again from another account expires at its next check', async () => {
  const newBuyer = await server.createCustomer('apple');
  appStore.updateSubscription(await user.purchaseSubscription(), { userId: newBuyer.userId });

  server.advanceClock({ hours: 24 });

  expect(await user.getEntitlement()).toBe('expired');
});
