import { z } from 'zod';
import { MOODS, SEED_TYPES } from '../generator/generator.js';
import { createPageSchema, pageQuerySchema } from '../http/pagination.js';
import { CAP_RANGE, VISIBLE_COUNT_RANGE } from '../text/limits.js';
import { roomKind, roomStatus, roomVisibility, sentenceKind } from './tables.js';

export const moodSchema = z.enum(MOODS).meta({ id: 'Mood' });
export const roomStatusSchema = z.enum(roomStatus.enumValues).meta({ id: 'RoomStatus' });
const seedTypeSchema = z.enum(SEED_TYPES).meta({ id: 'SeedType' });
const visibilitySchema = z.enum(roomVisibility.enumValues).meta({ id: 'Visibility' });

export const sentenceSchema = z
  .object({
    id: z.uuid(),
    index: z.int().describe('Starts at 0, which is the opener.'),
    kind: z.enum(sentenceKind.enumValues),
    text: z.string().describe('Empty if `isRemoved`.'),
    wordCount: z.int(),
    isTwist: z.boolean(),
    isRemoved: z.boolean(),
    author: z.object({
      displayName: z.string(),
      isCurrentUser: z.boolean(),
      isBlocked: z.boolean(),
    }),
  })
  .meta({ id: 'Sentence' });

export const roomSummarySchema = z
  .object({
    id: z.uuid(),
    kind: z.enum(roomKind.enumValues),
    code: z.string().nullable().describe('For participants only; null in a solo room.'),
    inviteUrl: z.string().nullable(),
    seedType: seedTypeSchema,
    seedText: z.string().describe('The public seed line. May be empty while `generating`.'),
    seedMediaUrl: z.string().nullable(),
    seedLink: z.string().nullable().describe('For the creator only.'),
    cap: z.int(),
    visibleCount: z.int(),
    narratorOn: z.boolean(),
    visibility: visibilitySchema,
    isPublished: z.boolean(),
    status: roomStatusSchema,
    sentenceCount: z.int(),
    participantCount: z.int(),
    writerCount: z.int(),
    writerNames: z.array(z.string()).describe('The first four writers.'),
    isCreator: z.boolean(),
    isParticipant: z.boolean(),
    isLockHolder: z.boolean(),
    isLastAuthor: z.boolean(),
    hasUnreadReveal: z.boolean(),
    notifyOnReveal: z.boolean(),
    notifyOnTurn: z.boolean(),
    title: z.string().nullable().describe('This and the next three are null until `revealed`.'),
    mood: z.union([moodSchema, z.null()]),
    thumbnailUrl: z.string().nullable(),
    placeholderHash: z.string().nullable(),
    lastSentenceAt: z.iso.datetime(),
    createdAt: z.iso.datetime(),
  })
  .meta({ id: 'RoomSummary' });

export const roomSchema = z
  .object({
    ...roomSummarySchema.shape,
    sentences: z
      .array(sentenceSchema)
      .describe('The last `visibleCount` for the lock holder, all once revealed, else none.'),
    ownSentenceIndexes: z.array(z.int()),
  })
  .meta({ id: 'Room' });

export const openRoomPageSchema = createPageSchema(roomSummarySchema).extend({
  waitingCount: z.int().describe('Rooms that the user could write in now, counted up to 100.'),
});

export const ownRoomsQuerySchema = pageQuerySchema.extend({
  status: z.enum(['inProgress', 'revealed']).optional(),
});

export const ownRoomPageSchema = createPageSchema(roomSummarySchema).extend({
  unreadCount: z.int().describe('Reveals that the user has not opened.'),
});

export const createRoomSchema = z
  .object({
    seedType: seedTypeSchema,
    seedText: z.string().nullish().describe('The prompt, the caption, or pasted news text.'),
    seedLink: z.string().nullish().describe('If absent, a link in news text is used.'),
    seedMediaId: z.string().nullish(),
    cap: z.int().min(CAP_RANGE.minimum).max(CAP_RANGE.maximum).default(CAP_RANGE.initial),
    visibleCount: z
      .int()
      .min(VISIBLE_COUNT_RANGE.minimum)
      .max(VISIBLE_COUNT_RANGE.maximum)
      .default(VISIBLE_COUNT_RANGE.initial),
    narratorOn: z.boolean().default(true),
    visibility: visibilitySchema.optional().describe('Default: `invite` for a photo, else `open`.'),
    previousRoomId: z
      .uuid()
      .optional()
      .describe(
        'A revealed invite-only room whose participants join the new one, which is invite-only too.',
      ),
  })
  .meta({ id: 'CreateRoomRequest' });

export const participantSchema = z
  .object({
    id: z.uuid(),
    displayName: z.string(),
    isCurrentUser: z.boolean(),
    isCreator: z.boolean(),
    hasWritten: z.boolean(),
  })
  .meta({ id: 'Participant' });

export type Sentence = z.infer<typeof sentenceSchema>;
export type RoomSummary = z.infer<typeof roomSummarySchema>;
export type Room = z.infer<typeof roomSchema>;
export type OpenRoomPage = z.infer<typeof openRoomPageSchema>;
export type OwnRoomsQuery = z.infer<typeof ownRoomsQuerySchema>;
export type OwnRoomPage = z.infer<typeof ownRoomPageSchema>;
export type CreateRoomRequest = z.infer<typeof createRoomSchema>;
export type Participant = z.infer<typeof participantSchema>;
