/** A receipt of the stand-in store carries the whole purchase, unsigned. */
export function buildDevReceipt(
  productId: string,
  buyerUserId: string,
  purchaseId: string,
): string {
  return [productId, buyerUserId, purchaseId].join(':');
}

export function parseDevReceipt(receipt: string): { productId: string; buyerUserId?: string } {
  const [productId = '', buyerUserId] = receipt.split(':');
  return { productId, buyerUserId };
}
