import { sql } from 'drizzle-orm';
import { boolean, check, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { createCreatedAtColumn, createIdColumn, createTimeColumn } from '../db/columns.js';

export const users = pgTable(
  'users',
  {
    id: createIdColumn(),
    displayName: text().notNull(),
    /** Trimmed and lower-case. A user without one is a guest. */
    email: text().unique(),
    pro: boolean().notNull().default(false),
    credits: integer().notNull().default(0),
    /** Resets fall on monthly anniversaries of this time, so a short month does not shift them. */
    creditsAnchorAt: createCreatedAtColumn(),
    creditsResetAt: createCreatedAtColumn(),
    rulesAcceptedAt: createTimeColumn(),
    bannedAt: createTimeColumn(),
    createdAt: createCreatedAtColumn(),
  },
  (table) => [
    index('users_banned_index')
      .on(table.id)
      .where(sql`banned_at is not null`),
    check('users_credits_not_negative', sql`${table.credits} >= 0`),
  ],
);

/** What remains of a banned user who deleted their data. */
export const retainedBans = pgTable('retained_bans', {
  /** The id in the audit record, by which an operator lifts the ban. */
  userId: uuid().primaryKey(),
  emailHash: text().unique(),
});

export type UserRow = typeof users.$inferSelect;
