import { z } from 'zod';
import { SONG_SECTIONS } from '../generator/generator.js';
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
    trendScore: z.number(),
    writerCount: z.int().describe("0 for one of the narrator's starter stories."),
    coverUrl: z.string().nullable(),
    thumbnailUrl: z.string().nullable(),
    placeholderHash: z.string().nullable(),
    dominantColor: z.string().nullable(),
    waveformPeaks: z.array(z.number()),
    createdAt: z.iso.datetime(),
  })
  .meta({ id: 'Track' });

const timedTextSchema = z.object({ text: z.string(), startMs: z.number(), endMs: z.number() });

const lyricLineSchema = z
  .object({
    ...timedTextSchema.shape,
    section: z.enum(SONG_SECTIONS),
    wordTimings: z.array(timedTextSchema),
  })
  .meta({ id: 'LyricLine' });

export const trackDetailSchema = z
  .object({
    ...trackSchema.shape,
    lyrics: z.array(lyricLineSchema),
    isFavorite: z.boolean(),
    versions: z.array(trackSchema).describe('Every track of the story, the original first.'),
  })
  .meta({ id: 'TrackDetail' });

export type TrackDetail = z.infer<typeof trackDetailSchema>;
export type Track = z.infer<typeof trackSchema>;
