import { and, eq, lte } from 'drizzle-orm';
import type { FastifyBaseLogger } from 'fastify';
import { purchases } from '../db/schema/purchases';
import {
  getPurchaseState,
  getRetryTime,
  isBoughtByOtherUser,
  updatePurchase,
  type PurchaseKey,
} from './purchaseState';
import type { BillingContext } from './storeClients';

async function recheckPurchase(context: BillingContext, key: PurchaseKey): Promise<void> {
  const subscription = await context.storeClients[key.store]?.getSubscription(key.subscriptionId);
  // Apple keeps the subscription id when its customer subscribes again from another account.
  const hasNewBuyer =
    subscription && (await isBoughtByOtherUser(context, subscription, key.userId));
  const state = getPurchaseState(hasNewBuyer ? undefined : subscription, context.getNow());
  if (state.isActive) await subscription?.acknowledge?.();
  await updatePurchase(context, key, state);
}

/** Asks the stores about `userId`'s due purchases. If a check fails, the last known state stays. */
export async function recheckUserPurchases(
  context: BillingContext,
  userId: string,
  logger: FastifyBaseLogger,
): Promise<void> {
  const now = context.getNow();
  // Scheduling the retry first stops concurrent requests and instances from repeating the check.
  const duePurchases = await context.database
    .update(purchases)
    .set({ nextCheckAt: getRetryTime(now) })
    .where(and(eq(purchases.userId, userId), lte(purchases.nextCheckAt, now)))
    .returning();

  await Promise.all(
    duePurchases.map((purchase) =>
      recheckPurchase(context, purchase).catch((error: unknown) =>
        logger.error({ err: error, store: purchase.store }, 'rechecking a purchase failed'),
      ),
    ),
  );
}

/** Skips users without an active purchase, who are rechecked when they read their account. */
export async function recheckActivePurchases(
  context: BillingContext,
  logger: FastifyBaseLogger,
): Promise<void> {
  const dueUsers = await context.database
    .selectDistinct({ userId: purchases.userId })
    .from(purchases)
    .where(and(eq(purchases.isActive, true), lte(purchases.nextCheckAt, context.getNow())));
  for (const { userId } of dueUsers) await recheckUserPurchases(context, userId, logger);
}
