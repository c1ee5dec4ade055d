import { TRIAL_DAYS } from '@weektide/core/account/entitlement';
import { accountSchema } from '@weektide/core/api/account';
import { addHours } from 'date-fns/addHours';
import { and, eq, isNull } from 'drizzle-orm';
import type { Context } from '../context';
import { users } from '../db/schema/users';
import type { RouteScope } from '../http/routes';
import { getAccount } from './account';
import type { BillingContext } from './storeClients';

/** Does nothing if the user has already had the trial. */
async function startTrial({ database, getNow }: Context, userId: string): Promise<void> {
  await database
    .update(users)
    .set({ trialEndsAt: addHours(getNow(), TRIAL_DAYS * 24) })
    .where(and(eq(users.id, userId), isNull(users.trialEndsAt)));
}

export function registerBillingRoutes(scope: RouteScope, context: BillingContext): void {
  const schema = { response: { 200: accountSchema } };

  scope.get('/account', { schema }, ({ userId }) => getAccount(context, userId));

  scope.post('/billing/trial', { schema }, async ({ userId }) => {
    await startTrial(context, userId);
    return getAccount(context, userId);
  });
}
