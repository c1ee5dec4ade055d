import type { KeyObject } from 'node:crypto';
import { decodeJwt, SignJWT } from 'jose';
import { z } from 'zod';
import { verifyAppleReceipt } from './appleReceipt';
import type { StoreClient, Subscription } from './storeClient';
import { requestStore, StoreResponseError } from './storeRequest';

interface AppleStoreConfig {
  bundleId: string;
  issuerId: string;
  keyId: string;
  privateKey: KeyObject;
  productionUrl: string;
  sandboxUrl: string;
  /** SHA-256 of the root certificate that receipts must chain to. */
  rootFingerprint: string;
}

const STATUS_ACTIVE = 1;
const STATUS_GRACE_PERIOD = 4;
/** AccountNotFound, OriginalTransactionIdNotFound and TransactionIdNotFound. */
const notFoundErrorSchema = z.object({ errorCode: z.literal([4040001, 4040005, 4040010]) });

/** Decodes without verifying, because the response comes from Apple over TLS. */
const signedPayloadSchema = z.string().transform((jws): unknown => decodeJwt(jws));

const subscriptionStatusSchema = z.object({
  originalTransactionId: z.string(),
  status: z.int(),
  signedTransactionInfo: signedPayloadSchema.pipe(
    z.object({
      productId: z.string(),
      expiresDate: z.number(),
      appAccountToken: z.string().toLowerCase().optional(),
    }),
  ),
  signedRenewalInfo: signedPayloadSchema.pipe(
    z.object({ gracePeriodExpiresDate: z.number().optional() }),
  ),
});
type SubscriptionStatus = z.infer<typeof subscriptionStatusSchema>;

const statusResponseSchema = z.object({
  data: z.array(z.object({ lastTransactions: z.array(subscriptionStatusSchema) })),
});

function getAccessEnd(subscription: SubscriptionStatus): Date | null {
  const { expiresDate } = subscription.signedTransactionInfo;
  const { gracePeriodExpiresDate = expiresDate } = subscription.signedRenewalInfo;
  if (subscription.status === STATUS_ACTIVE) return new Date(expiresDate);
  if (subscription.status === STATUS_GRACE_PERIOD) return new Date(gracePeriodExpiresDate);
  return null;
}

async function readSubscription(response: Response, id: string): Promise<Subscription | undefined> {
  if (response.status === 404 && notFoundErrorSchema.safeParse(await response.json()).success) {
    return undefined;
  }
  if (!response.ok) throw new StoreResponseError(response);

  const subscription = statusResponseSchema
    .parse(await response.json())
    .data.flatMap((group) => group.lastTransactions)
    .find(({ originalTransactionId }) => originalTransactionId === id);
  if (!subscription) return undefined;
  const { productId, appAccountToken } = subscription.signedTransactionInfo;
  return { id, productId, buyerUserId: appAccountToken, accessEndsAt: getAccessEnd(subscription) };
}

function signApiToken(config: AppleStoreConfig): Promise<string> {
  return new SignJWT({ bid: config.bundleId })
    .setProtectedHeader({ alg: 'ES256', kid: config.keyId, typ: 'JWT' })
    .setIssuer(config.issuerId)
    .setAudience('appstoreconnect-v1')
    .setIssuedAt()
    .setExpirationTime('5m')
    .sign(config.privateKey);
}

/** Asks production, then the sandbox, in which App Review and TestFlight users buy. */
async function getSubscription(
  config: AppleStoreConfig,
  id: string,
): Promise<Subscription | undefined> {
  const path = `/inApps/v1/subscriptions/${encodeURIComponent(id)}`;
  const headers = { authorization: `Bearer ${await signApiToken(config)}` };
  const getSandboxSubscription = async (): Promise<Subscription | undefined> =>
    readSubscription(await requestStore(config.sandboxUrl + path, { headers }), id);

  const response = await requestStore(config.productionUrl + path, { headers });
  // Production responds with 401 until the app's first release, which App Review precedes.
  if (response.status === 401) {
    const subscription = await getSandboxSubscription();
    if (!subscription) throw new StoreResponseError(response);
    return subscription;
  }
  return (await readSubscription(response, id)) ?? getSandboxSubscription();
}

/** Creates a client of the App Store Server API's Get All Subscription Statuses endpoint. */
export function createAppleStoreClient(config: AppleStoreConfig): StoreClient {
  const receiptSchema = z.object({
    bundleId: z.literal(config.bundleId),
    originalTransactionId: z.string(),
  });
  return {
    async readSubscriptionId(receipt) {
      const payload = await verifyAppleReceipt(receipt, config.rootFingerprint);
      return receiptSchema.safeParse(payload).data?.originalTransactionId;
    },
    getSubscription: (id) => getSubscription(config, id),
  };
}
