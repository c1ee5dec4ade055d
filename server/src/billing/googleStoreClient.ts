import { z } from 'zod';
import { createAccessTokenGetter, type GoogleServiceAccount } from './googleAccessToken';
import type { StoreClient, Subscription } from './storeClient';
import { requestStore, StoreResponseError } from './storeRequest';

interface GoogleStoreConfig extends GoogleServiceAccount {
  packageName: string;
  apiUrl: string;
}

/** One URL path segment. The first character excludes `.` and `..`. */
const PURCHASE_TOKEN_PATTERN = /^[\w-][\w.-]{0,1999}$/;

/** A canceled subscription does not renew, but stays paid until its `expiryTime`. */
const STATES_WITH_ACCESS = [
  'SUBSCRIPTION_STATE_ACTIVE',
  'SUBSCRIPTION_STATE_IN_GRACE_PERIOD',
  'SUBSCRIPTION_STATE_CANCELED',
];

const lineItemSchema = z.object({ productId: z.string(), expiryTime: z.coerce.date().optional() });
const subscriptionPurchaseSchema = z.object({
  subscriptionState: z.string(),
  acknowledgementState: z.string().optional(),
  lineItems: z.tuple([lineItemSchema], lineItemSchema),
  externalAccountIdentifiers: z
    .object({ obfuscatedExternalAccountId: z.string().optional() })
    .optional(),
});

/**
 * 400 is a forged token or another app's, and 410 one that expired over 60 days ago.
 * A 404 can also mean a wrong `packageName`, which says nothing about the token.
 */
async function isTokenRejected(response: Response): Promise<boolean> {
  if (response.status === 404) return (await response.text()).includes('purchaseTokenNotFound');
  return response.status === 400 || response.status === 410;
}

/** Creates a client of the Google Play Developer API's subscription purchases. */
export function createGoogleStoreClient(config: GoogleStoreConfig): StoreClient {
  const getAccessToken = createAccessTokenGetter(config);
  const purchasesUrl = `${config.apiUrl}/androidpublisher/v3/applications/${config.packageName}/purchases`;

  async function requestApi(method: 'GET' | 'POST', path: string): Promise<Response> {
    const headers = { authorization: `Bearer ${await getAccessToken()}` };
    return requestStore(purchasesUrl + path, { method, headers });
  }

  async function acknowledgePurchase(productId: string, token: string): Promise<void> {
    const path = `/subscriptions/${productId}/tokens/${token}:acknowledge`;
    const response = await requestApi('POST', path);
    if (!response.ok) throw new StoreResponseError(response);
  }

  async function getSubscription(token: string): Promise<Subscription | undefined> {
    const response = await requestApi('GET', `/subscriptionsv2/tokens/${token}`);
    if (await isTokenRejected(response)) return undefined;
    if (!response.ok) throw new StoreResponseError(response);

    const purchase = subscriptionPurchaseSchema.parse(await response.json());
    const [{ productId, expiryTime = null }] = purchase.lineItems;
    const isAcknowledged = purchase.acknowledgementState === 'ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED';
    return {
      id: token,
      productId,
      buyerUserId: purchase.externalAccountIdentifiers?.obfuscatedExternalAccountId,
      accessEndsAt: STATES_WITH_ACCESS.includes(purchase.subscriptionState) ? expiryTime : null,
      isPending: purchase.subscriptionState === 'SUBSCRIPTION_STATE_PENDING',
      acknowledge: isAcknowledged ? undefined : () => acknowledgePurchase(productId, token),
    };
  }

  return {
    readSubscriptionId: (receipt) =>
      Promise.resolve(PURCHASE_TOKEN_PATTERN.test(receipt) ? receipt : undefined),
    getSubscription,
  };
}
