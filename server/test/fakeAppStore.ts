import { generateKeyPairSync } from 'node:crypto';
import { fastify } from 'fastify';
import { decodeJwt, jwtVerify } from 'jose';
import { createAppleStoreClient } from '../src/billing/appleStoreClient';
import { createSigner, signPayload } from './appleSigner';

const APP = { bundleId: 'com.example.weektide', issuerId: 'issuer-id', keyId: 'KEYID12345' };
const STATUSES = { active: 1, cancelled: 1, expired: 2, onHold: 3, gracePeriod: 4, refunded: 5 };
const NOT_FOUND_ERROR = { errorCode: 4040010, errorMessage: 'Transaction id not found.' };

async function isAuthorized(request, publicKey) {
  const token = request.headers.authorization.replace('Bearer ', '');
  const { payload, protectedHeader } = await jwtVerify(token, publicKey, {
    issuer: APP.issuerId,
    audience: 'appstoreconnect-v1',
    typ: 'JWT',
    requiredClaims: ['iat', 'exp'],
  });
  return payload.bid === APP.bundleId && protectedHeader.kid === APP.keyId;
}

function buildTransaction({ id, appId, productId, userId, state, expiresAt, environment }) {
  return {
    transactionId: id,
    originalTransactionId: id,
    bundleId: appId,
    productId,
    type: 'Auto-Renewable Subscription',
    appAccountToken: userId,
    // In a grace period the paid period is over, and the renewal info holds `expiresAt`.
    expiresDate: state === 'gracePeriod' ? 0 : expiresAt.getTime(),
    environment,
  };
}

async function buildStatusResponse(subscription, signer) {
  const { id, appId, state, expiresAt, environment } = subscription;
  const renewalInfo = {
    originalTransactionId: id,
    autoRenewStatus: state === 'cancelled' ? 0 : 1,
    gracePeriodExpiresDate: state === 'gracePeriod' ? expiresAt.getTime() : undefined,
  };
  const lastTransaction = {
    originalTransactionId: id,
    status: STATUSES[state],
    signedTransactionInfo: await signPayload(buildTransaction(subscription), signer),
    signedRenewalInfo: await signPayload(renewalInfo, signer),
  };
  const group = { subscriptionGroupIdentifier: '20000001', lastTransactions: [lastTransaction] };
  return { environment, bundleId: appId, data: [group] };
}

/** Starts a loopback App Store Server API, and returns it with the real client pointed at it. */
export async function startFakeAppStore() {
  const { publicKey, privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const root = await createSigner('authority');
  const intermediate = await createSigner('authority', root);
  const signer = await createSigner('receiptSigner', intermediate);
  const subscriptions = new Map();

  const app = fastify({ forceCloseConnections: true });
  app.get('/:environment/inApps/v1/subscriptions/:id', async (request, reply) => {
    if (!(await isAuthorized(request, publicKey))) return reply.code(401).send('Unauthenticated');
    const { environment, id } = request.params;
    const subscription = subscriptions.get(id);
    const failure = environment === 'Production' && subscription?.failure;
    if (failure === 'connectionReset') return request.socket.destroy();
    if (failure) return reply.code(failure.status).send(failure.body);
    if (subscription?.environment !== environment) return reply.code(404).send(NOT_FOUND_ERROR);
    return buildStatusResponse(subscription, signer);
  });
  const url = await app.listen({ host: '127.0.0.1', port: 0 });

  return {
    intermediate,
    signer,
    client: createAppleStoreClient({
      ...APP,
      privateKey,
      productionUrl: `${url}/Production`,
      sandboxUrl: `${url}/Sandbox`,
      rootFingerprint: root.fingerprint,
    }),
    /** Returns the receipt. */
    createSubscription(fields) {
      const id = String(2_000_000_000 + subscriptions.size);
      subscriptions.set(id, { id, appId: APP.bundleId, environment: 'Production', ...fields });
      return signPayload(buildTransaction(subscriptions.get(id)), signer);
    },
    updateSubscription(receipt, fields) {
      Object.assign(subscriptions.get(decodeJwt(receipt).originalTransactionId), fields);
    },
    close: () => app.close(),
  };
}
