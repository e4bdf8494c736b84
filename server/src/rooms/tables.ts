import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  date,
  index,
  integer,
  pgEnum,
  pgTable,
  primaryKey,
  real,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { createCreatedAtColumn, createIdColumn, createTimeColumn } from '../db/columns.js';
import { SEED_TYPES } from '../generator/generator.js';
import { uploads } from '../media/tables.js';
import { users } from '../users/tables.js';

export const roomKind = pgEnum('room_kind', ['standard', 'daily', 'solo', 'starter']);
export const seedType = pgEnum('seed_type', SEED_TYPES);
export const roomVisibility = pgEnum('room_visibility', ['invite', 'open']);
export const roomStatus = pgEnum('room_status', [
  'generating',
  'open',
  'locked',
  'complete',
  'revealed',
  'failed',
]);
export const sentenceKind = pgEnum('sentence_kind', ['opener', 'human', 'twist', 'continuation']);

export const ROOM_CODE_INDEX = 'rooms_code_index';
export const DAILY_DATE_INDEX = 'rooms_daily_date_index';
export const LOCK_HOLDER_INDEX = 'rooms_lock_holder_index';

/** Rooms that strangers are offered. Queries repeat this condition to use the partial indexes. */
export const isOfferedRoom = sql`(rooms.visibility = 'open' and rooms.status in ('open', 'locked')
  and rooms.hidden_at is null and rooms.removed_at is null)`;

export const rooms = pgTable(
  'rooms',
  {
    id: createIdColumn(),
    code: text().notNull(),
    kind: roomKind().notNull().default('standard'),
    dailyDate: date(),
    creatorId: uuid().references(() => users.id, { onDelete: 'set null' }),
    seedType: seedType().notNull(),
    /** As entered. News text can contain real names, so responses use `seedLine`. */
    seedText: text().notNull(),
    seedLine: text().notNull(),
    seedMediaId: text().references(() => uploads.mediaId, { onDelete: 'set null' }),
    seedLink: text(),
    cap: integer().notNull(),
    visibleCount: integer().notNull(),
    narratorOn: boolean().notNull(),
    visibility: roomVisibility().notNull(),
    isPublished: boolean().notNull().default(false),
    status: roomStatus().notNull().default('generating'),
    sentenceCount: integer().notNull().default(0),
    humanSentenceCount: integer().notNull().default(0),
    /** Keeps counting a writer who is later removed or deleted. */
    writerCount: integer().notNull().default(0),
    twistCount: integer().notNull().default(0),
    lastSentenceKind: sentenceKind(),
    lastSentenceAt: createCreatedAtColumn(),
    /** The last human author, or null after a narrator continuation. */
    lastAuthorId: uuid(),
    lockHolderId: uuid(),
    lockExpiresAt: createTimeColumn(),
    /** Set while reports keep the story out of public lists. */
    hiddenAt: createTimeColumn(),
    /** Set when an operator removes the story for everyone. */
    removedAt: createTimeColumn(),
    createdAt: createCreatedAtColumn(),
  },
  (table) => [
    uniqueIndex(ROOM_CODE_INDEX).on(table.code),
    uniqueIndex(LOCK_HOLDER_INDEX)
      .on(table.lockHolderId)
      .where(sql`lock_holder_id is not null`),
    uniqueIndex(DAILY_DATE_INDEX)
      .on(table.dailyDate)
      .where(sql`daily_date is not null`),
    index().on(table.creatorId),
    index()
      .on(table.seedMediaId)
      .where(sql`seed_media_id is not null`),
    index('rooms_offered_by_time_index').on(table.lastSentenceAt, table.id).where(isOfferedRoom),
    index('rooms_offered_by_id_index').on(table.id).where(isOfferedRoom),
    index('rooms_idle_index')
      .on(table.lastSentenceAt)
      .where(sql`status = 'open' and narrator_on and last_sentence_kind in ('human', 'twist')`),
    check('rooms_settings_in_range', sql`cap between 5 and 50 and visible_count between 1 and 5`),
    check('rooms_counts_in_range', sql`sentence_count <= cap and twist_count <= 3`),
    check(
      'rooms_complete_at_cap',
      sql`(status in ('complete', 'revealed')) = (sentence_count = cap)`,
    ),
    check(
      'rooms_lock_matches_status',
      sql`num_nonnulls(lock_holder_id, lock_expires_at) = case when status = 'locked' then 2 else 0 end`,
    ),
    check('rooms_no_consecutive_author', sql`lock_holder_id <> last_author_id`),
  ],
);

export const sentences = pgTable(
  'sentences',
  {
    id: createIdColumn(),
    roomId: uuid()
      .notNull()
      .references(() => rooms.id, { onDelete: 'cascade' }),
    index: integer().notNull(),
    kind: sentenceKind().notNull(),
    /** Null for the narrator and for a deleted user. */
    authorId: uuid().references(() => users.id, { onDelete: 'set null' }),
    text: text().notNull(),
    wordCount: integer().notNull(),
    predictabilityScore: real(),
    qualityScore: real(),
    removedAt: createTimeColumn(),
    createdAt: createCreatedAtColumn(),
  },
  (table) => [
    uniqueIndex().on(table.roomId, table.index),
    index().on(table.authorId),
    check('sentences_within_limits', sql`word_count between 1 and 30 and char_length(text) <= 300`),
    check('sentences_author_is_human', sql`kind = 'human' or author_id is null`),
  ],
);

/** Users who created a room, wrote in it or joined it by code. */
export const participants = pgTable(
  'participants',
  {
    /** Identifies the participant to the room's creator without exposing the user id. */
    id: uuid().notNull().defaultRandom(),
    roomId: uuid()
      .notNull()
      .references(() => rooms.id, { onDelete: 'cascade' }),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    hasWritten: boolean().notNull().default(false),
    hasSeenReveal: boolean().notNull().default(false),
    notifyOnReveal: boolean().notNull().default(false),
    notifyOnTurn: boolean().notNull().default(false),
    joinedAt: createCreatedAtColumn(),
  },
  (table) => [primaryKey({ columns: [table.roomId, table.userId] }), index().on(table.userId)],
);

export type RoomRow = typeof rooms.$inferSelect;
export type SentenceKind = (typeof sentenceKind.enumValues)[number];
