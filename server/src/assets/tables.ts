import { index, jsonb, pgEnum, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { createCreatedAtColumn, createIdColumn } from '../db/columns.js';
import { reveals } from '../reveals/tables.js';
import { users } from '../users/tables.js';

export const assetKind = pgEnum('asset_kind', ['remix', 'illustration', 'video']);
export const assetStatus = pgEnum('asset_status', ['pending', 'ready', 'failed']);

export interface StoredImage {
  mediaId: string;
  caption: string;
}

/** One purchase with credits. A ready remix has a track with the same id. */
export const assets = pgTable(
  'assets',
  {
    id: createIdColumn(),
    roomId: uuid()
      .notNull()
      .references(() => reveals.roomId, { onDelete: 'cascade' }),
    kind: assetKind().notNull(),
    style: text(),
    status: assetStatus().notNull().default('pending'),
    images: jsonb().$type<StoredImage[]>().notNull().default([]),
    videoMediaId: text(),
    posterMediaId: text(),
    requestedBy: uuid().references(() => users.id, { onDelete: 'set null' }),
    createdAt: createCreatedAtColumn(),
  },
  (table) => [index().on(table.roomId), index().on(table.requestedBy)],
);

export type AssetRow = typeof assets.$inferSelect;
export type AssetKind = AssetRow['kind'];
