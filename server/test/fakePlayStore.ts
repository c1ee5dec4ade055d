import { generateKeyPairSync, randomBytes, randomUUID } from 'node:crypto';
import { fastify } from 'fastify';
import { jwtVerify } from 'jose';
import { createGoogleStoreClient } from '../src/billing/googleStoreClient';

const APP = { packageName: 'com.example.weektide', clientEmail: 'billing@example.com' };
const STATES = {
  active: 'SUBSCRIPTION_STATE_ACTIVE',
  cancelled: 'SUBSCRIPTION_STATE_CANCELED',
  expired: 'SUBSCRIPTION_STATE_EXPIRED',
  gracePeriod: 'SUBSCRIPTION_STATE_IN_GRACE_PERIOD',
  onHold: 'SUBSCRIPTION_STATE_ON_HOLD',
  paused: 'SUBSCRIPTION_STATE_PAUSED',
  pending: 'SUBSCRIPTION_STATE_PENDING',
  refunded: 'SUBSCRIPTION_STATE_EXPIRED',
};

function sendError(reply, code, reason) {
  return reply.code(code).send({ error: { code, errors: [{ reason }] } });
}

function buildSubscriptionPurchase({ productId, userId, state, expiresAt, isAcknowledged }) {
  return {
    kind: 'androidpublisher#subscriptionPurchaseV2',
    subscriptionState: STATES[state],
    acknowledgementState: `ACKNOWLEDGEMENT_STATE_${isAcknowledged ? 'ACKNOWLEDGED' : 'PENDING'}`,
    externalAccountIdentifiers: userId && { obfuscatedExternalAccountId: userId },
    lineItems: [{ productId, expiryTime: state === 'pending' ? undefined : expiresAt }],
  };
}

function registerTokenRoute(app, publicKey, accessTokens) {
  app.addContentTypeParser(
    'application/x-www-form-urlencoded',
    { parseAs: 'string' },
    async (_, body) => new URLSearchParams(body),
  );
  app.post('/token', async ({ body }, reply) => {
    const { payload } = await jwtVerify(body.get('assertion'), publicKey, {
      issuer: APP.clientEmail,
      audience: `${app.listeningOrigin}/token`,
      requiredClaims: ['iat', 'exp'],
    });
    const isValid =
      body.get('grant_type') === 'urn:ietf:params:oauth:grant-type:jwt-bearer' &&
      payload.scope === 'https://www.googleapis.com/auth/androidpublisher';
    if (!isValid) return reply.code(400).send({ error: 'invalid_grant' });
    accessTokens.push(randomUUID());
    return { access_token: accessTokens.at(-1), expires_in: 3599, token_type: 'Bearer' };
  });
}

function registerPurchaseRoutes(scope, subscriptions, accessTokens) {
  scope.addHook('onRequest', async (request, reply) => {
    const accessToken = request.headers.authorization.replace('Bearer ', '');
    if (!accessTokens.includes(accessToken)) return sendError(reply, 401, 'authError');
    const { appId, failure } = subscriptions.get(request.params.token) ?? {};
    if (!appId) return sendError(reply, 400, 'invalid');
    if (appId !== request.params.packageName) {
      return sendError(reply, 400, 'purchaseTokenDoesNotMatchPackageName');
    }
    if (failure === 'connectionReset') return request.socket.destroy();
    if (failure) return reply.code(failure.status).send(failure.body);
  });
  scope.get('/subscriptionsv2/tokens/:token', async ({ params }) =>
    buildSubscriptionPurchase(subscriptions.get(params.token)),
  );
  scope.post('/subscriptions/:productId/tokens/:token([^:]+)::acknowledge', ({ params }, reply) => {
    const subscription = subscriptions.get(params.token);
    if (subscription.productId !== params.productId) return sendError(reply, 400, 'invalid');
    if (subscription.failsAcknowledgement) return sendError(reply, 503, 'backendError');
    subscription.isAcknowledged = true;
    return reply.code(204).send();
  });
}

/** Starts a loopback Play Developer API, and returns it with the real client pointed at it. */
export async function startFakePlayStore() {
  const { publicKey, privateKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });
  const subscriptions = new Map();
  const accessTokens = [];

  const app = fastify({ forceCloseConnections: true, routerOptions: { maxParamLength: 4096 } });
  registerTokenRoute(app, publicKey, accessTokens);
  app.register(async (scope) => registerPurchaseRoutes(scope, subscriptions, accessTokens), {
    prefix: '/androidpublisher/v3/applications/:packageName/purchases',
  });
  const url = await app.listen({ host: '127.0.0.1', port: 0 });

  return {
    accessTokens,
    client: createGoogleStoreClient({ ...APP, privateKey, apiUrl: url, tokenUrl: `${url}/token` }),
    /** Returns the receipt. */
    async createSubscription(fields) {
      const token = `abcdefgh.${randomBytes(48).toString('base64url')}`;
      subscriptions.set(token, { appId: APP.packageName, isAcknowledged: false, ...fields });
      return token;
    },
    updateSubscription(receipt, fields) {
      Object.assign(subscriptions.get(receipt), fields);
    },
    isAcknowledged: (receipt) => subscriptions.get(receipt).isAcknowledged,
    close: () => app.close(),
  };
}
