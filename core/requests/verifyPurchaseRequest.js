import { z } from 'zod';

/** An App Store receipt embeds three certificates. */
export const MAX_RECEIPT_LENGTH = 20000;

export const verifyPurchaseRequestSchema = z.strictObject({
  store: z.string().min(1).max(32),
  receipt: z.string().min(1).max(MAX_RECEIPT_LENGTH),
});
