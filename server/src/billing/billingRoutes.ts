import { TRIAL_DAYS } from '@weektide/core/account/entitlement';
import { accountSchema } from '@weektide/core/api/account';
import { purchaseRequestSchema } from '@weektide/core/api/billing';
import { addHours } from 'date-fns/addHours';
import { and, eq, isNull } from 'drizzle-orm';
import { enforceRateLimit, type RateLimit } from '../auth/rateLimit';
import type { Context } from '../context';
import { users } from '../db/schema/users';
import { scheduleHourlyJob } from '../http/hourlyJob';
import type { RouteScope } from '../http/routes';
import { getAccount } from './account';
import { recheckActivePurchases, recheckUserPurchases } from './recheckPurchases';
import type { BillingContext } from './storeClients';
import { submitPurchase } from './submitPurchase';

/** Keeps one account from using up the stores' API quotas. */
const PURCHASES_PER_USER: RateLimit = {
  name: 'purchasesPerUser',
  maxRequestCount: 60,
  windowMinutes: 15,
};

/** Does nothing if the user has already had the trial. */
async function startTrial({ database, getNow }: Context, userId: string): Promise<void> {
  await database
    .update(users)
    .set({ trialEndsAt: addHours(getNow(), TRIAL_DAYS * 24) })
    .where(and(eq(users.id, userId), isNull(users.trialEndsAt)));
}

export function registerBillingRoutes(scope: RouteScope, context: BillingContext): void {
  const schema = { response: { 200: accountSchema } };

  scope.get('/account', { schema }, async ({ userId, log }) => {
    await recheckUserPurchases(context, userId, log);
    return getAccount(context, userId);
  });

  scope.post('/billing/trial', { schema }, async ({ userId }) => {
    await startTrial(context, userId);
    return getAccount(context, userId);
  });

  scope.post(
    '/billing/purchases',
    { schema: { ...schema, body: purchaseRequestSchema } },
    async ({ userId, body, log }) => {
      await enforceRateLimit(context, PURCHASES_PER_USER, userId);
      await submitPurchase(context, userId, body, log);
      return getAccount(context, userId);
    },
  );

  scheduleHourlyJob(scope, 'recheckActivePurchases', () =>
    recheckActivePurchases(context, scope.log),
  );
}
