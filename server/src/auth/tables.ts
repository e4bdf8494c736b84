import { index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { createCreatedAtColumn, createTimeColumn } from '../db/columns.js';
import { users } from '../users/tables.js';

export const authTokens = pgTable(
  'auth_tokens',
  {
    tokenHash: text().primaryKey(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    createdAt: createCreatedAtColumn(),
  },
  (table) => [index().on(table.userId)],
);

/** A code belongs to the user who requested it, so that nobody else can use up its attempts. */
export const emailCodes = pgTable('email_codes', {
  userId: uuid()
    .primaryKey()
    .references(() => users.id, { onDelete: 'cascade' }),
  email: text().notNull(),
  salt: text().notNull(),
  codeHash: text().notNull(),
  attemptCount: integer().notNull().default(0),
  expiresAt: createTimeColumn().notNull(),
});
