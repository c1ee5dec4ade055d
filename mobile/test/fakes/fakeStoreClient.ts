export function createFakeStoreClient() {
  return { store: 'apple', getUnfinishedPurchases: async () => [] };
}
