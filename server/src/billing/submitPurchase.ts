import { PRODUCT_IDS } from '@weektide/core/account/subscriptionPlans';
import type { PurchaseRequest } from '@weektide/core/api/billing';
import { eq } from 'drizzle-orm';
import type { FastifyBaseLogger } from 'fastify';
import { purchases } from '../db/schema/purchases';
import { HttpError } from '../http/errors';
import {
  getPurchaseState,
  getRetryTime,
  isBoughtByOtherUser,
  updatePurchase,
  type PurchaseKey,
} from './purchaseState';
import type { Subscription } from './storeClient';
import type { BillingContext } from './storeClients';

async function verifyPurchase(
  { storeClients }: BillingContext,
  { store, receipt }: PurchaseRequest,
  logger: FastifyBaseLogger,
): Promise<Subscription> {
  const client = storeClients[store];
  if (!client) throw new HttpError(503, 'store_not_configured', `store ${store} is not configured`);

  const invalidError = new HttpError(
    422,
    'purchase_invalid',
    'receipt must be a Weektide subscription',
  );
  const subscriptionId = await client.readSubscriptionId(receipt);
  if (!subscriptionId) throw invalidError;

  const subscription = await client.getSubscription(subscriptionId).catch((error: unknown) => {
    logger.error({ err: error, store }, 'verifying a purchase failed');
    throw new HttpError(503, 'store_unavailable', `store ${store} is unavailable`);
  });
  if (!subscription || !Object.values(PRODUCT_IDS).includes(subscription.productId)) {
    throw invalidError;
  }
  if (subscription.isPending)
    throw new HttpError(409, 'purchase_pending', 'The payment is pending');
  return subscription;
}

/**
 * Stores the purchase for `key.userId`, or returns false if it is another account's. A purchase
 * belongs to its buyer. If the buyer is unknown or deleted, it belongs to the first to claim it.
 */
async function claimPurchase(
  context: BillingContext,
  key: PurchaseKey,
  subscription: Subscription,
): Promise<boolean> {
  if (await isBoughtByOtherUser(context, subscription, key.userId)) return false;

  const isBuyer = subscription.buyerUserId === key.userId;
  const purchase = { ...key, ...getPurchaseState(subscription, context.getNow()) };
  const { rowCount } = await context.database
    .insert(purchases)
    .values(purchase)
    .onConflictDoUpdate({
      target: [purchases.store, purchases.subscriptionId],
      set: purchase,
      setWhere: isBuyer ? undefined : eq(purchases.userId, key.userId),
    });
  return rowCount === 1;
}

/** Grants `userId` the subscription in `request` if its store reports it as active. */
export async function submitPurchase(
  context: BillingContext,
  userId: string,
  request: PurchaseRequest,
  logger: FastifyBaseLogger,
): Promise<void> {
  const subscription = await verifyPurchase(context, request, logger);
  const key = { store: request.store, subscriptionId: subscription.id, userId };
  const state = getPurchaseState(subscription, context.getNow());
  if (!state.isActive) return updatePurchase(context, key, state);

  if (!(await claimPurchase(context, key, subscription))) {
    throw new HttpError(409, 'purchase_other_account', 'receipt belongs to another account');
  }
  try {
    await subscription.acknowledge?.();
  } catch (error) {
    logger.error({ err: error, store: key.store }, 'acknowledging a purchase failed');
    await updatePurchase(context, key, { nextCheckAt: getRetryTime(context.getNow()) });
  }
}
