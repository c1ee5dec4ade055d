import { requireNativeModule } from 'expo';
import { Platform } from 'react-native';
import type { StoreClient } from './storeClient';

/** Throws where modules/store-billing is not linked, such as in Expo Go. */
export function createNativeStoreClient(): StoreClient {
  const nativeModule = requireNativeModule<Omit<StoreClient, 'store'>>('StoreBilling');
  const store = Platform.OS === 'ios' ? 'apple' : 'google';
  return {
    store,
    getProducts: (productIds) => nativeModule.getProducts(productIds),
    purchaseProduct: (productId, userId) => nativeModule.purchaseProduct(productId, userId),
    restorePurchases: () => nativeModule.restorePurchases(),
    getUnfinishedPurchases: () => nativeModule.getUnfinishedPurchases(),
    async finishPurchase(purchaseId) {
      // The server finishes a Google purchase, by acknowledging it.
      if (store === 'apple') await nativeModule.finishPurchase(purchaseId);
    },
  };
}
