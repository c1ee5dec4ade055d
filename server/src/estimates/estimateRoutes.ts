import type { BillingContext } from '../billing/storeClients';
import type { RouteScope } from '../http/routes';
import type { Estimators } from './estimator';

export function registerEstimateRoutes(
  _scope: RouteScope,
  _context: BillingContext & { estimators: Estimators },
): void {}
