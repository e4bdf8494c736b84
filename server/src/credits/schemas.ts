import { z } from 'zod';
import { assetKindSchema } from '../assets/schemas.js';
import { ledgerReason } from './tables.js';

export const ledgerEntrySchema = z
  .object({
    id: z.uuid(),
    delta: z.int(),
    reason: z.enum(ledgerReason.enumValues),
    createdAt: z.iso.datetime(),
  })
  .meta({ id: 'LedgerEntry' });

export const creditCatalogSchema = z
  .object({
    monthlyAllowance: z.object({ free: z.int(), pro: z.int() }),
    costs: z.object({ remix: z.int(), illustration: z.int(), video: z.int() }),
    remixStyles: z.array(z.object({ id: z.string(), name: z.string(), description: z.string() })),
  })
  .meta({ id: 'CreditCatalog' });

export const spendRequestSchema = z.object({
  roomId: z.uuid(),
  kind: assetKindSchema,
  style: z.string().nullish().describe('Required for a remix.'),
});

export const spendResultSchema = z
  .object({ assetId: z.uuid(), credits: z.int().describe('The balance after the debit.') })
  .meta({ id: 'SpendResult' });

export type LedgerEntry = z.infer<typeof ledgerEntrySchema>;
export type SpendRequest = z.infer<typeof spendRequestSchema>;
export type SpendResult = z.infer<typeof spendResultSchema>;
