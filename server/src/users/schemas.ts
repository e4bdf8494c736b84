import { z } from 'zod';
import { tasteVectorSchema } from '../radio/schemas.js';

export const userSchema = z
  .object({
    id: z.uuid(),
    isGuest: z.boolean(),
    displayName: z.string(),
    email: z.string().nullable(),
    pro: z.boolean(),
    credits: z.int(),
    creditsResetAt: z.iso.datetime(),
    tasteVector: tasteVectorSchema,
    hasAcceptedRules: z.boolean(),
    createdAt: z.iso.datetime(),
  })
  .meta({ id: 'User' });

export const userChangesSchema = z.object({
  displayName: z.string().optional(),
  hasAcceptedRules: z.literal(true).optional(),
});

export const statisticsSchema = z
  .object({
    sentenceCount: z.int(),
    storyCount: z.int().describe('Rooms in which the user has a sentence.'),
    likeCount: z.int().describe("Other users' likes of the user's sentences."),
    awardCounts: z.object({ gold: z.int(), silver: z.int(), bronze: z.int() }),
  })
  .meta({ id: 'Statistics' });

export type UserChanges = z.infer<typeof userChangesSchema>;
export type Statistics = z.infer<typeof statisticsSchema>;
export type User = z.infer<typeof userSchema>;
