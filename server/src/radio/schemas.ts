import { z } from 'zod';
import { MOODS, type Mood } from '../generator/generator.js';
import { createPageSchema } from '../http/pagination.js';
import { moodSchema } from '../rooms/schemas.js';
import { trackSchema } from '../tracks/schemas.js';

/** The sort value of a page's last track (`trendScore` or epoch milliseconds), and its id. */
const RADIO_CURSOR =
  /^\d{1,13}(\.\d{1,24})?(e-\d{1,2})?_[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/;

export const radioQuerySchema = z.object({
  mood: z
    .preprocess((value) => (value === '' ? undefined : value), moodSchema.optional())
    .describe('Absent or empty for every mood.'),
  sort: z.enum(['trending', 'new']).default('trending'),
  cursor: z.string().regex(RADIO_CURSOR).optional(),
});

export const trackPageSchema = createPageSchema(trackSchema).meta({ id: 'TrackPage' });

const listenedSecSchema = z
  .number()
  .min(0)
  .describe('The time heard, less what seeks passed over.');

export const playRequestSchema = z
  .discriminatedUnion('event', [
    z.object({
      event: z.literal('started'),
      isAutoDjPick: z
        .boolean()
        .optional()
        .describe('Whether `GET /radio/auto-dj` queued the track.'),
    }),
    z.object({ event: z.literal('completed'), listenedSec: listenedSecSchema }),
    z.object({ event: z.literal('skipped'), listenedSec: listenedSecSchema }),
  ])
  .meta({ id: 'PlayRequest' });

export const tasteVectorSchema = z
  .object(Object.fromEntries(MOODS.map((mood) => [mood, z.number()])) as Record<Mood, z.ZodNumber>)
  .meta({ id: 'TasteVector', description: 'A weight from 0.1 to 3 for each mood.' });

export type PlayRequest = z.infer<typeof playRequestSchema>;
export type RadioQuery = z.infer<typeof radioQuerySchema>;
export type TasteVector = z.infer<typeof tasteVectorSchema>;
