import { z } from 'zod';
import { moodSchema } from '../rooms/schemas.js';

export const trackSchema = z
  .object({
    id: z.uuid(),
    roomId: z.uuid(),
    title: z.string(),
    style: z.string().describe('`original` or the id of a remix style.'),
    styleName: z.string().nullable().describe('Null for the original song.'),
    audioUrl: z.string(),
    durationSec: z.int(),
    mood: moodSchema,
    plays: z.int(),
    writerCount: z.int().describe("0 for one of the narrator's starter stories."),
    coverUrl: z.string().nullable(),
    thumbnailUrl: z.string().nullable(),
    placeholderHash: z.string().nullable(),
    dominantColor: z.string().nullable(),
    waveformPeaks: z.array(z.number()),
    createdAt: z.iso.datetime(),
  })
  .meta({ id: 'Track' });

export type Track = z.infer<typeof trackSchema>;
