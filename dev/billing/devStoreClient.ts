import type { StoreClient } from '@/services/billing/storeClient';

export function createDevStoreClient(_serverUrl: string): StoreClient {
  const rejectRequest = (): Promise<never> => Promise.reject(new Error('The store is unreachable'));
  return {
    store: 'apple',
    getProducts: rejectRequest,
    purchaseProduct: rejectRequest,
    restorePurchases: rejectRequest,
    getUnfinishedPurchases: rejectRequest,
    finishPurchase: rejectRequest,
  };
}
