import { getTrialEntitlement, isEntitled } from '@weektide/core/account/entitlement';
import type { Account } from '@weektide/core/api/account';
import { eq } from 'drizzle-orm';
import { users } from '../db/schema/users';
import { HttpError } from '../http/errors';
import type { BillingContext } from './storeClients';

export async function getAccount(
  { database, getNow }: BillingContext,
  userId: string,
): Promise<Account> {
  const [user] = await database.select().from(users).where(eq(users.id, userId));
  if (!user) throw new HttpError(401, 'account_deleted', 'The account was deleted');
  return {
    email: user.email,
    entitlement: getTrialEntitlement(user.trialEndsAt, getNow()),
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
