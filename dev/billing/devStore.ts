import type { AppDependencies } from '@weektide/server/app';
import type { Database } from '@weektide/server/db/database';
import type { RouteScope } from '@weektide/server/http/routes';

interface DevStore {
  storeClients: AppDependencies['storeClients'];
  registerRoutes: (app: RouteScope, dependencies: AppDependencies) => void;
}

export function createDevStore(_database: Database): DevStore {
  return { storeClients: {}, registerRoutes: () => undefined };
}
