import { z } from 'zod';
import { billingStore } from './tables.js';

const MAX_RECEIPT_LENGTH = 12_000;

const storeSchema = z.enum(billingStore.enumValues);

export const receiptRequestSchema = z.object({
  store: storeSchema,
  receipt: z
    .string()
    .min(1)
    .max(MAX_RECEIPT_LENGTH)
    .describe("StoreKit's signed transaction, or Google Play's purchase token."),
  canTransfer: z
    .boolean()
    .describe('Whether to move an active subscription from another account to this one.'),
});

const subscriptionSchema = z
  .object({
    store: storeSchema,
    planId: z.string(),
    expiresAt: z.iso.datetime(),
    willRenew: z.boolean(),
  })
  .meta({ id: 'Subscription' });

export const subscriptionListSchema = z.object({ items: z.array(subscriptionSchema) });

export type ReceiptRequest = z.infer<typeof receiptRequestSchema>;
export type Subscription = z.infer<typeof subscriptionSchema>;
