const PRODUCTS = [
  { productId: 'weektide_weekly', displayPrice: '$2.99', price: 2.99, currencyCode: 'USD' },
  { productId: 'weektide_yearly', displayPrice: '$59.99', price: 59.99, currencyCode: 'USD' },
];

/** A store in which every payment succeeds. A test replaces a method for any other result. */
export function createFakeStoreClient() {
  const purchases = [];
  const finishedIds = new Set();
  return {
    store: 'apple',
    purchases,
    getProducts: async () => PRODUCTS,
    async purchaseProduct(productId) {
      const purchase = { id: String(purchases.length), receipt: `receipt-${productId}` };
      purchases.push(purchase);
      return { status: 'purchased', purchase };
    },
    restorePurchases: async () => ({ status: 'restored', purchases }),
    getUnfinishedPurchases: async () => purchases.filter(({ id }) => !finishedIds.has(id)),
    finishPurchase: async (id) => void finishedIds.add(id),
  };
}
