import { z } from 'zod';
import { roomKind } from '../rooms/tables.js';
import { sentenceSchema } from '../rooms/schemas.js';

export const lockSchema = z
  .object({
    roomId: z.uuid(),
    roomKind: z.enum(roomKind.enumValues),
    remainingMs: z.int(),
    cap: z.int(),
    sentenceCount: z.int(),
    sentences: z.array(sentenceSchema).describe('The last `visibleCount` sentences.'),
  })
  .meta({ id: 'Lock' });

export const submissionSchema = z
  .object({
    id: z.uuid(),
    index: z.int(),
    wordCount: z.int(),
    sentenceCount: z.int().describe('Includes a sentence that the narrator added in reply.'),
    isStoryComplete: z.boolean(),
  })
  .meta({ id: 'Submission' });

export type Lock = z.infer<typeof lockSchema>;
export type Submission = z.infer<typeof submissionSchema>;
