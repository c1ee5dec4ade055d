import { getTrialEntitlement, isEntitled } from '@weektide/core/account/entitlement';
import type { Account, Entitlement } from '@weektide/core/api/account';
import { eq, sql } from 'drizzle-orm';
import { purchases } from '../db/schema/purchases';
import { users } from '../db/schema/users';
import { HttpError } from '../http/errors';
import type { BillingContext } from './storeClients';

/** `hasActivePurchase` is null if the user has no purchase. */
function getEntitlement(
  trialEntitlement: Entitlement,
  hasActivePurchase: boolean | null,
): Entitlement {
  if (hasActivePurchase) return 'active';
  if (hasActivePurchase === false && trialEntitlement === 'none') return 'expired';
  return trialEntitlement;
}

/** Reads the last known state, and never waits for a store. */
export async function getAccount(
  { database, getNow }: BillingContext,
  userId: string,
): Promise<Account> {
  const [user] = await database
    .select({
      email: users.email,
      trialEndsAt: users.trialEndsAt,
      hasActivePurchase: sql<boolean | null>`bool_or(${purchases.isActive})`,
    })
    .from(users)
    .leftJoin(purchases, eq(purchases.userId, users.id))
    .where(eq(users.id, userId))
    .groupBy(users.id);
  if (!user) throw new HttpError(401, 'account_deleted', 'The account was deleted');

  const trialEntitlement = getTrialEntitlement(user.trialEndsAt, getNow());
  return {
    email: user.email,
    entitlement: getEntitlement(trialEntitlement, user.hasActivePurchase),
    trialEndsAt: user.trialEndsAt?.toISOString() ?? null,
  };
}

export async function requireEntitlement(context: BillingContext, userId: string): Promise<void> {
  const { entitlement } = await getAccount(context, userId);
  if (!isEntitled(entitlement)) {
    throw new HttpError(
      402,
      'entitlement_required',
      `entitlement must be trial or active, found ${entitlement}`,
    );
  }
}
