import { generateKeyPairSync } from 'node:crypto';
import { expect, onTestFinished, test } from 'vitest';
import { startTestServer } from '../../test/testServer';
import { createStoreClients } from './storeClients';

const generatePem = (type, options) =>
  generateKeyPairSync(type, options).privateKey.export({ type: 'pkcs8', format: 'pem' });

const APP_STORE = {
  APP_STORE_BUNDLE_ID: 'com.example.weektide',
  APP_STORE_ISSUER_ID: 'issuer-id',
  APP_STORE_KEY_ID: 'KEYID12345',
  APP_STORE_PRIVATE_KEY: generatePem('ec', { namedCurve: 'P-256' }),
};
const PLAY_STORE = {
  PLAY_STORE_PACKAGE_NAME: 'com.example.weektide',
  PLAY_STORE_CLIENT_EMAIL: 'billing@example.com',
  PLAY_STORE_PRIVATE_KEY: generatePem('rsa', { modulusLength: 2048 }).replaceAll('\n', '\\n'),
};

test.each([
  [[], {}],
  [[], { APP_STORE_KEY_ID: '' }],
  [['apple'], APP_STORE],
  [['google'], PLAY_STORE],
  [['apple', 'google'], { ...APP_STORE, ...PLAY_STORE }],
])('creates clients only for the configured stores %j', (expectedStores, environment) => {
  const clients = createStoreClients(environment);

  expect(Object.keys(clients).filter((store) => clients[store])).toEqual(expectedStores);
});

test.each([
  ['APP_STORE_KEY_ID is not set', { ...APP_STORE, APP_STORE_KEY_ID: undefined }],
  ['PLAY_STORE_PRIVATE_KEY is invalid', { ...PLAY_STORE, PLAY_STORE_PRIVATE_KEY: 'key.json' }],
  [
    'APP_STORE_PRIVATE_KEY is invalid: must be an EC private key',
    { ...APP_STORE, APP_STORE_PRIVATE_KEY: PLAY_STORE.PLAY_STORE_PRIVATE_KEY },
  ],
])('throws "%s"', (expectedMessage, environment) => {
  expect(() => createStoreClients(environment)).toThrow(expectedMessage);
});

test.each(['apple', 'google'])('the unconfigured store %s grants nothing', async (store) => {
  const server = await startTestServer(() => ({ storeClients: {} }));
  onTestFinished(() => server.close());
  const user = await server.createUser();

  const response = await user.request('POST', '/billing/purchases', { store, receipt: 'receipt' });

  expect([response.statusCode, response.json().code]).toEqual([503, 'store_not_configured']);
  expect((await user.request('GET', '/account')).json().entitlement).toBe('none');
});
