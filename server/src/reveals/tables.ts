import {
  index,
  integer,
  jsonb,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { createCreatedAtColumn } from '../db/columns.js';
import { AWARD_NAMES, MOODS } from '../generator/generator.js';
import { rooms, sentences } from '../rooms/tables.js';
import { users } from '../users/tables.js';

export const mood = pgEnum('mood', MOODS);
export const awardName = pgEnum('award_name', AWARD_NAMES);
export const mediaStatus = pgEnum('media_status', ['pending', 'retrying', 'ready', 'failed']);

export interface StoredCover {
  imageMediaId: string;
  artworkMediaId: string;
  thumbnailMediaId: string;
  placeholderHash: string;
  dominantColor: string;
}

export const reveals = pgTable('reveals', {
  roomId: uuid()
    .primaryKey()
    .references(() => rooms.id, { onDelete: 'cascade' }),
  /** Increases when a sentence is removed. A job discards a result for an older revision. */
  revision: integer().notNull().default(0),
  writerCount: integer().notNull(),
  title: text(),
  recap: text(),
  mood: mood(),
  cover: jsonb().$type<StoredCover>(),
  coverStatus: mediaStatus().notNull().default('pending'),
  songStatus: mediaStatus().notNull().default('pending'),
  createdAt: createCreatedAtColumn(),
});

export const awards = pgTable(
  'awards',
  {
    roomId: uuid()
      .notNull()
      .references(() => reveals.roomId, { onDelete: 'cascade' }),
    name: awardName().notNull(),
    sentenceId: uuid()
      .notNull()
      .unique()
      .references(() => sentences.id, { onDelete: 'cascade' }),
    citation: text().notNull(),
  },
  (table) => [primaryKey({ columns: [table.roomId, table.name] })],
);

export const likes = pgTable(
  'likes',
  {
    sentenceId: uuid()
      .notNull()
      .references(() => sentences.id, { onDelete: 'cascade' }),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
  },
  (table) => [primaryKey({ columns: [table.sentenceId, table.userId] }), index().on(table.userId)],
);

export type RevealRow = typeof reveals.$inferSelect;
