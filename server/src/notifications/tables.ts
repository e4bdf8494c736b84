import { boolean, pgEnum, pgTable, text } from 'drizzle-orm/pg-core';
import { authTokens } from '../auth/tables.js';
import { createIdColumn } from '../db/columns.js';

export const pushPlatform = pgEnum('push_platform', ['ios', 'android']);

/** A device belongs to a bearer token, so it follows a sign-in and ends with a sign-out. */
export const pushDevices = pgTable('push_devices', {
  id: createIdColumn(),
  authTokenHash: text()
    .notNull()
    .unique('push_devices_auth_token_hash_unique')
    .references(() => authTokens.tokenHash, { onDelete: 'cascade', onUpdate: 'cascade' }),
  platform: pushPlatform().notNull(),
  token: text().notNull().unique(),
  notifyOnReveal: boolean().notNull().default(true),
  notifyOnTurn: boolean().notNull().default(true),
});
