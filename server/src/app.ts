import type { FastifyBaseLogger } from 'fastify';
import { registerAccountDeletionRoute } from './account/deletionRoute';
import { registerSignInRoutes, registerSignOutRoute } from './auth/authRoutes';
import { deleteExpiredAuthRows } from './auth/expiredRows';
import type { Mailer } from './auth/mailer';
import { requireSession } from './auth/sessions';
import { registerBillingRoutes } from './billing/billingRoutes';
import type { BillingContext } from './billing/storeClients';
import { registerEstimateRoutes } from './estimates/estimateRoutes';
import type { Estimators } from './estimates/estimator';
import type { FoodCatalog } from './foods/foodEntry';
import { registerFoodRoutes } from './foods/foodRoutes';
import { registerHealthRoute } from './health/healthRoute';
import { scheduleHourlyJob } from './http/hourlyJob';
import { createHttpServer } from './http/httpServer';
import type { RouteScope } from './http/routes';
import { registerMediaRoutes } from './media/mediaRoutes';
import { registerPageRoutes } from './pages/pageRoutes';
import { registerSyncRoutes } from './sync/syncRoutes';

export interface AppDependencies extends BillingContext {
  logger: FastifyBaseLogger;
  mailer: Mailer;
  foodCatalog: FoodCatalog;
  estimators: Estimators;
  /** The operator's email address, shown on the public pages. */
  contactAddress: string;
  trustedProxies?: string[];
}

export function buildApp(dependencies: AppDependencies): RouteScope {
  const app = createHttpServer(dependencies.logger, dependencies.trustedProxies);

  app.register((publicScope: RouteScope) => {
    registerHealthRoute(publicScope, dependencies);
    registerSignInRoutes(publicScope, dependencies);
    registerPageRoutes(publicScope, dependencies);
  });

  app.register((authenticatedScope: RouteScope) => {
    requireSession(authenticatedScope, dependencies);
    registerSignOutRoute(authenticatedScope, dependencies);
    registerAccountDeletionRoute(authenticatedScope, dependencies);
    registerBillingRoutes(authenticatedScope, dependencies);
    registerSyncRoutes(authenticatedScope, dependencies);
    registerMediaRoutes(authenticatedScope, dependencies);
    registerEstimateRoutes(authenticatedScope, dependencies);
    registerFoodRoutes(authenticatedScope, dependencies.foodCatalog);
  });

  scheduleHourlyJob(app, 'deleteExpiredAuthRows', () => deleteExpiredAuthRows(dependencies));
  return app;
}
