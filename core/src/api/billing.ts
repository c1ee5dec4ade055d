import { z } from 'zod';

/** Apple's signed transaction embeds a certificate chain and has about 6,000 characters. */
const MAX_RECEIPT_LENGTH = 20_000;

export const purchaseRequestSchema = z.object({
  store: z.enum(['apple', 'google']),
  /** Apple's signed transaction or Google's purchase token. */
  receipt: z.string().min(1).max(MAX_RECEIPT_LENGTH),
});
export type PurchaseRequest = z.infer<typeof purchaseRequestSchema>;
export type Store = PurchaseRequest['store'];
