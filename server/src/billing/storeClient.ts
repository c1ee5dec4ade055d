/** A subscription as its store reports it now. */
export interface Subscription {
  /** Apple's original transaction id or Google's purchase token. */
  id: string;
  productId: string;
  /** The user id that the app gave the store. A purchase made outside the app has none. */
  buyerUserId?: string;
  /** The end of the paid or grace period. Null if pending, expired, on hold or refunded. */
  accessEndsAt: Date | null;
  isPending?: boolean;
  /** Present while the store awaits confirmation that the purchase was granted. */
  acknowledge?: () => Promise<void>;
}

/** A store's server API. */
export interface StoreClient {
  /** Returns undefined if `receipt` is malformed, forged or issued to another app. */
  readSubscriptionId: (receipt: string) => Promise<string | undefined>;
  /** Returns undefined if this app has no such subscription. Rejects if the store is unavailable. */
  getSubscription: (subscriptionId: string) => Promise<Subscription | undefined>;
}
