import { z } from 'zod';
import { assetKind, assetStatus } from './tables.js';

export const assetKindSchema = z.enum(assetKind.enumValues).meta({ id: 'AssetKind' });

export const assetSchema = z
  .object({
    id: z.uuid().describe('A ready remix is the track with this id.'),
    kind: assetKindSchema,
    style: z.string().nullable(),
    status: z.enum(assetStatus.enumValues).describe('Only its requester sees a failed asset.'),
    isRequester: z.boolean(),
    url: z.string().nullable().describe('The video, or the first illustration.'),
    posterUrl: z.string().nullable(),
    images: z.array(z.object({ url: z.string(), caption: z.string() })),
    createdAt: z.iso.datetime(),
  })
  .meta({ id: 'Asset' });

export type Asset = z.infer<typeof assetSchema>;
