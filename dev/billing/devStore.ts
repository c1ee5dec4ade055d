import { randomUUID } from 'node:crypto';
import { TRIAL_DAYS } from '@weektide/core/account/entitlement';
import { PRODUCT_IDS } from '@weektide/core/account/subscriptionPlans';
import type { AppDependencies } from '@weektide/server/app';
import { requireSession } from '@weektide/server/auth/sessions';
import type { StoreClient } from '@weektide/server/billing/storeClient';
import type { Database } from '@weektide/server/db/database';
import { purchases } from '@weektide/server/db/schema/purchases';
import { users } from '@weektide/server/db/schema/users';
import type { RouteScope } from '@weektide/server/http/routes';
import { addDays } from 'date-fns/addDays';
import { addMinutes } from 'date-fns/addMinutes';
import { eq } from 'drizzle-orm';
import { z } from 'zod';
import { buildDevReceipt, parseDevReceipt } from './devReceipt';
import { ENTITLEMENT_PRESETS, type EntitlementPreset } from './entitlementPresets';

interface DevStore {
  storeClients: AppDependencies['storeClients'];
  registerRoutes: (app: RouteScope, dependencies: AppDependencies) => void;
}

/** A subscription renews until `applyPreset` ends it. Its id is its receipt. */
function createStoreClient(database: Database): StoreClient {
  return {
    readSubscriptionId: (receipt) => Promise.resolve(receipt),
    async getSubscription(id) {
      const [purchase] = await database
        .select()
        .from(purchases)
        .where(eq(purchases.subscriptionId, id));
      const accessEndsAt = purchase?.isActive === false ? null : addDays(new Date(), 7);
      return { id, ...parseDevReceipt(id), accessEndsAt };
    },
  };
}

async function applyPreset(
  { database, getNow }: AppDependencies,
  userId: string,
  preset: EntitlementPreset,
): Promise<void> {
  const trialEnds: Record<EntitlementPreset, Date | null> = {
    none: null,
    trial: addDays(getNow(), TRIAL_DAYS),
    trialEnding: addMinutes(getNow(), 2),
    active: getNow(),
    expired: getNow(),
  };
  await database.update(users).set({ trialEndsAt: trialEnds[preset] }).where(eq(users.id, userId));

  const isOwnPurchase = eq(purchases.userId, userId);
  // An account with an ended purchase is `expired`, never `none`.
  if (preset === 'none') await database.delete(purchases).where(isOwnPurchase);
  else await database.update(purchases).set({ isActive: false }).where(isOwnPurchase);

  if (preset === 'active') {
    await database.insert(purchases).values({
      store: 'apple',
      subscriptionId: buildDevReceipt(PRODUCT_IDS.yearly, userId, randomUUID()),
      userId,
      isActive: true,
      nextCheckAt: getNow(),
    });
  }
}

/** The server's half of the stand-in store, and the dev panel's `PUT /dev/entitlement`. */
export function createDevStore(database: Database): DevStore {
  const storeClient = createStoreClient(database);
  const body = z.object({ preset: z.enum(ENTITLEMENT_PRESETS.map(({ name }) => name)) });
  return {
    storeClients: { apple: storeClient, google: storeClient },
    registerRoutes(app, dependencies) {
      app.register((scope: RouteScope) => {
        requireSession(scope, dependencies);
        scope.put('/dev/entitlement', { schema: { body } }, async (request, reply) => {
          await applyPreset(dependencies, request.userId, request.body.preset);
          return reply.code(204).send();
        });
      });
    },
  };
}
