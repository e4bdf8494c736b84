import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { createCreatedAtColumn } from '../db/columns.js';
import { users } from '../users/tables.js';

export const uploads = pgTable(
  'uploads',
  {
    mediaId: text().primaryKey(),
    ownerId: uuid().references(() => users.id, { onDelete: 'set null' }),
    createdAt: createCreatedAtColumn(),
  },
  (table) => [index().on(table.ownerId)],
);
