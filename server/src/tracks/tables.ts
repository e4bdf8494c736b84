import { sql } from 'drizzle-orm';
import {
  boolean,
  doublePrecision,
  index,
  integer,
  jsonb,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { createCreatedAtColumn, createIdColumn } from '../db/columns.js';
import type { LyricLine } from '../generator/generator.js';
import { mood, reveals } from '../reveals/tables.js';
import { users } from '../users/tables.js';

/** Queries repeat this condition to use the partial indexes. */
export const isRadioTrack = sql`tracks.is_on_radio`;

export const tracks = pgTable(
  'tracks',
  {
    id: createIdColumn(),
    roomId: uuid()
      .notNull()
      .references(() => reveals.roomId, { onDelete: 'cascade' }),
    style: text().notNull(),
    /** Null for the original song. */
    styleName: text(),
    audioMediaId: text().notNull(),
    durationSec: integer().notNull(),
    mood: mood().notNull(),
    lyrics: jsonb().$type<LyricLine[]>().notNull(),
    waveformPeaks: jsonb().$type<number[]>().notNull(),
    plays: integer().notNull().default(0),
    /** Derived from `play_events` in radio/trends.ts, as is `trendScore`. */
    recentPlayCount: integer().notNull().default(0),
    trendScore: doublePrecision().notNull().default(0),
    /** Derived from the room by `updateRadioListing`, so that radio queries need no join. */
    isOnRadio: boolean().notNull().default(false),
    createdBy: uuid().references(() => users.id, { onDelete: 'set null' }),
    createdAt: createCreatedAtColumn(),
  },
  (table) => [
    index().on(table.roomId),
    index().on(table.createdBy),
    uniqueIndex('tracks_one_original_index')
      .on(table.roomId)
      .where(sql`style = 'original'`),
    index('tracks_newest_index').on(table.createdAt, table.id).where(isRadioTrack),
    index('tracks_newest_by_mood_index')
      .on(table.mood, table.createdAt, table.id)
      .where(isRadioTrack),
    index('tracks_trending_index').on(table.trendScore, table.id).where(isRadioTrack),
    index('tracks_trending_by_mood_index')
      .on(table.mood, table.trendScore, table.id)
      .where(isRadioTrack),
    index('tracks_sampling_index').on(table.mood, table.id).where(isRadioTrack),
  ],
);
