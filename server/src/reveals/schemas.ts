import { z } from 'zod';
import { assetSchema } from '../assets/schemas.js';
import { moodSchema } from '../rooms/schemas.js';
import { trackSchema } from '../tracks/schemas.js';
import { mediaStatus } from './tables.js';

const mediaStatusSchema = z.enum(mediaStatus.enumValues).meta({ id: 'MediaStatus' });
const stringByAwardSchema = z.object({
  gold: z.string().nullable(),
  silver: z.string().nullable(),
  bronze: z.string().nullable(),
});

export const revealSchema = z
  .object({
    roomId: z.uuid(),
    status: z.enum(['pending', 'ready', 'partialFailed']),
    coverStatus: mediaStatusSchema,
    songStatus: mediaStatusSchema,
    title: z.string().nullable(),
    recap: z.string().nullable(),
    mood: z.union([moodSchema, z.null()]),
    coverUrl: z.string().nullable(),
    artworkUrl: z.string().nullable().describe('The cover without its title.'),
    placeholderHash: z.string().nullable().describe('A Base64 ThumbHash.'),
    dominantColor: z.string().nullable(),
    awards: stringByAwardSchema.describe('Sentence ids.'),
    citations: stringByAwardSchema,
    likes: z
      .array(z.object({ sentenceId: z.uuid(), likeCount: z.int(), isLiked: z.boolean() }))
      .describe('Sentences with at least one like, most liked first, then in story order.'),
    tracks: z.array(trackSchema).describe('The original song, then remixes from oldest.'),
    assets: z.array(assetSchema),
    shareUrl: z.string().nullable().describe('Null while the story is private.'),
  })
  .meta({ id: 'Reveal', description: 'Content is null or empty until the room is `revealed`.' });

export type Reveal = z.infer<typeof revealSchema>;
