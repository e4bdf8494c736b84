import { sql, type NotNull } from 'drizzle-orm';
import {
  check,
  index,
  numeric,
  pgTable,
  primaryKey,
  uuid,
  type AnyPgColumn,
  type PgUUIDBuilderInitial,
} from 'drizzle-orm/pg-core';
import { createCreatedAtColumn, createTimeColumn } from '../db/columns.js';
import { mood } from '../reveals/tables.js';
import { tracks } from '../tracks/tables.js';
import { users } from '../users/tables.js';

function createReferenceColumn(target: AnyPgColumn): NotNull<PgUUIDBuilderInitial<''>> {
  return uuid()
    .notNull()
    .references(() => target, { onDelete: 'cascade' });
}

/** The primary key admits one play per listener, track and clock hour. */
export const playEvents = pgTable(
  'play_events',
  {
    userId: createReferenceColumn(users.id),
    trackId: createReferenceColumn(tracks.id),
    hourStartAt: createTimeColumn()
      .notNull()
      .default(sql`date_trunc('hour', now(), 'UTC')`),
    createdAt: createCreatedAtColumn(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.trackId, table.hourStartAt] }),
    index().on(table.trackId, table.createdAt),
  ],
);

/** A mood without a row has the default weight. */
export const tasteWeights = pgTable(
  'taste_weights',
  {
    userId: createReferenceColumn(users.id),
    mood: mood().notNull(),
    /** Decimal, so that steps of 0.1 accumulate no rounding error. */
    weight: numeric({ precision: 2, scale: 1, mode: 'number' }).notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.mood] }),
    check('taste_weights_in_range', sql`weight between 0.1 and 3`),
  ],
);

export const listeningHistories = pgTable('listening_histories', {
  userId: createReferenceColumn(users.id).primaryKey(),
  /** The tracks last played by the listener or picked by Auto-DJ, oldest first. */
  trackIds: uuid().array().notNull(),
});

export const favorites = pgTable(
  'favorites',
  {
    userId: createReferenceColumn(users.id),
    trackId: createReferenceColumn(tracks.id),
    createdAt: createCreatedAtColumn(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.trackId] }),
    index().on(table.userId, table.createdAt, table.trackId),
    index().on(table.trackId),
  ],
);
