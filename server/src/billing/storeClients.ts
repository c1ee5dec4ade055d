import type { Context } from '../context';

export type StoreClients = Record<string, never>;

export interface BillingContext extends Context {
  storeClients: StoreClients;
}

export function createStoreClients(_environment: NodeJS.ProcessEnv): StoreClients {
  return {};
}
