import type { Store } from '@weektide/core/api/billing';

export interface StoreProduct {
  productId: string;
  /** The price of one period as the store formats it, such as "$4.99". */
  displayPrice: string;
  /** The same price in major units of `currencyCode`, such as 4.99. */
  price: number;
  currencyCode: string;
}

export interface StorePurchase {
  /** Apple's transaction id or Google's purchase token. */
  id: string;
  /** Apple's signed transaction or Google's purchase token. */
  receipt: string;
}

export type StorePurchaseResult =
  | { status: 'purchased'; purchase: StorePurchase }
  | { status: 'alreadyOwned' | 'cancelled' | 'pending' | 'refused' };

export type StoreRestoreResult =
  { status: 'restored'; purchases: StorePurchase[] } | { status: 'cancelled' };

/** The phone's app store. Every method rejects if the store is unreachable. */
export interface StoreClient {
  store: Store;
  /** Omits the ids that the store does not sell. */
  getProducts: (productIds: string[]) => Promise<StoreProduct[]>;
  /** Shows the store's payment sheet, and tags the purchase with `userId`. */
  purchaseProduct: (productId: string, userId: string) => Promise<StorePurchaseResult>;
  /** Returns the store account's current subscriptions. The store may ask the user to sign in. */
  restorePurchases: () => Promise<StoreRestoreResult>;
  /** Returns the paid purchases that are not finished yet. Never prompts the user. */
  getUnfinishedPurchases: () => Promise<StorePurchase[]>;
  finishPurchase: (purchaseId: string) => Promise<void>;
}
