import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { createCreatedAtColumn } from '../db/columns.js';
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
