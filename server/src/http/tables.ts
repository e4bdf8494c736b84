import {
  bigint,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { createCreatedAtColumn } from '../db/columns.js';

/** rate-limiter-flexible fixes the names and order of the columns. `expire` is in epoch ms. */
export const rateLimits = pgTable('rate_limits', {
  key: text().primaryKey(),
  points: integer().notNull().default(0),
  expire: bigint({ mode: 'number' }),
});

export const idempotencyKeys = pgTable(
  'idempotency_keys',
  {
    userId: uuid().notNull(),
    /** The operation and its target, so that a key reused elsewhere cannot replay this result. */
    scope: text().notNull(),
    key: text().notNull(),
    result: jsonb().notNull(),
    createdAt: createCreatedAtColumn(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.scope, table.key] }),
    index().using('brin', table.createdAt),
  ],
);
