import { PRODUCT_IDS } from '@weektide/core/account/subscriptionPlans';
import { randomUUID } from 'expo-crypto';
import { Platform } from 'react-native';
import { createStore, type StoreApi } from 'zustand';
import type { StoreClient, StoreProduct, StorePurchase } from '@/services/billing/storeClient';
import { buildDevReceipt } from './devReceipt';

/** The result of the next payment. `unreachable` fails every request, prices included. */
export type StoreBehavior = 'purchased' | 'cancelled' | 'refused' | 'pending' | 'unreachable';

export interface DevStoreClient extends StoreClient {
  settings: StoreApi<{ behavior: StoreBehavior }>;
}

const RESPONSE_DELAY_MS = 300;

const SAMPLE_PRODUCTS: StoreProduct[] = [
  { productId: PRODUCT_IDS.weekly, displayPrice: '$2.99', price: 2.99, currencyCode: 'USD' },
  { productId: PRODUCT_IDS.yearly, displayPrice: '$49.99', price: 49.99, currencyCode: 'USD' },
];

/** The phone's half of the stand-in store. It remembers purchases until the app reloads. */
export function createDevStoreClient(): DevStoreClient {
  const settings = createStore<{ behavior: StoreBehavior }>(() => ({ behavior: 'purchased' }));
  const purchases: StorePurchase[] = [];
  const finishedIds = new Set<string>();

  async function simulateRequest(): Promise<Exclude<StoreBehavior, 'unreachable'>> {
    await new Promise((resolve) => setTimeout(resolve, RESPONSE_DELAY_MS));
    const { behavior } = settings.getState();
    if (behavior === 'unreachable') throw new Error('The dev store is set to unreachable');
    return behavior;
  }

  return {
    settings,
    store: Platform.OS === 'android' ? 'google' : 'apple',
    async getProducts() {
      await simulateRequest();
      return SAMPLE_PRODUCTS;
    },
    async purchaseProduct(productId, userId) {
      const status = await simulateRequest();
      if (status !== 'purchased') return { status };
      const id = randomUUID();
      const purchase = { id, receipt: buildDevReceipt(productId, userId, id) };
      purchases.push(purchase);
      return { status, purchase };
    },
    async restorePurchases() {
      const status = await simulateRequest();
      return status === 'cancelled' ? { status } : { status: 'restored', purchases };
    },
    async getUnfinishedPurchases() {
      await simulateRequest();
      return purchases.filter(({ id }) => !finishedIds.has(id));
    },
    async finishPurchase(purchaseId) {
      await simulateRequest();
      finishedIds.add(purchaseId);
    },
  };
}
