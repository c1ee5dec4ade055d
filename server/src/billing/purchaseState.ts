import { addHours } from 'date-fns/addHours';
import { addMinutes } from 'date-fns/addMinutes';
import { min } from 'date-fns/min';
import { and, eq, not } from 'drizzle-orm';
import { z } from 'zod';
import type { Context } from '../context';
import { purchases } from '../db/schema/purchases';
import { users } from '../db/schema/users';
import { IS_PLACEHOLDER_USER } from '../restore/lostAccounts';
import type { Subscription } from './storeClient';

type Purchase = typeof purchases.$inferSelect;
export type PurchaseKey = Pick<Purchase, 'store' | 'subscriptionId' | 'userId'>;
type PurchaseState = Pick<Purchase, 'isActive' | 'nextCheckAt'>;

const CHECK_INTERVAL_HOURS = 24;
const RETRY_INTERVAL_MINUTES = 15;

export function getRetryTime(now: Date): Date {
  return addMinutes(now, RETRY_INTERVAL_MINUTES);
}

export function getPurchaseState(subscription: Subscription | undefined, now: Date): PurchaseState {
  const accessEndsAt = subscription?.accessEndsAt;
  if (!accessEndsAt || accessEndsAt <= now) {
    return { isActive: false, nextCheckAt: getRetryTime(now) };
  }
  return { isActive: true, nextCheckAt: min([accessEndsAt, addHours(now, CHECK_INTERVAL_HOURS)]) };
}

/** Returns whether an existing account other than `userId` bought `subscription`. */
export async function isBoughtByOtherUser(
  { database }: Context,
  subscription: Subscription,
  userId: string,
): Promise<boolean> {
  const buyerUserId = z.uuid().safeParse(subscription.buyerUserId).data;
  if (!buyerUserId || buyerUserId === userId) return false;
  const isBuyer = and(eq(users.id, buyerUserId), not(IS_PLACEHOLDER_USER));
  return (await database.$count(users, isBuyer)) > 0;
}

/** Does nothing unless `key.userId` holds the purchase. */
export async function updatePurchase(
  { database }: Context,
  key: PurchaseKey,
  state: Partial<PurchaseState>,
): Promise<void> {
  await database
    .update(purchases)
    .set(state)
    .where(
      and(
        eq(purchases.store, key.store),
        eq(purchases.subscriptionId, key.subscriptionId),
        eq(purchases.userId, key.userId),
      ),
    );
}
