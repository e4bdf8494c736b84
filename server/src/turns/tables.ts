import { index, pgTable, primaryKey, uuid } from 'drizzle-orm/pg-core';
import { createCreatedAtColumn } from '../db/columns.js';
import { rooms } from '../rooms/tables.js';

/** Locks that were released or expired without a sentence. */
export const abandonedLocks = pgTable(
  'abandoned_locks',
  {
    roomId: uuid()
      .notNull()
      .references(() => rooms.id, { onDelete: 'cascade' }),
    userId: uuid().notNull(),
    createdAt: createCreatedAtColumn(),
  },
  (table) => [index().on(table.userId, table.roomId)],
);

/** Strangers who were refused a held lock. They receive the room's events for a few minutes. */
export const lockWaiters = pgTable(
  'lock_waiters',
  {
    roomId: uuid()
      .notNull()
      .references(() => rooms.id, { onDelete: 'cascade' }),
    userId: uuid().notNull(),
    refusedAt: createCreatedAtColumn(),
  },
  (table) => [primaryKey({ columns: [table.roomId, table.userId] })],
);
