import { sql } from 'drizzle-orm';
import { boolean, index, integer, pgEnum, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
import { createCreatedAtColumn, createIdColumn, createTimeColumn } from '../db/columns.js';
import { retainedBans, users } from '../users/tables.js';

export const billingStore = pgEnum('billing_store', ['appStore', 'playStore']);

/** `replaced`: Google Play has issued a new purchase token, so this one is refused. */
export const subscriptionStatus = pgEnum('subscription_status', ['active', 'lapsed', 'replaced']);

/** A row outlives its user, so that restoring it on a new account cannot refill credits. */
export const subscriptions = pgTable(
  'subscriptions',
  {
    id: createIdColumn(),
    store: billingStore().notNull(),
    /** The store's identifier, which stays the same across renewals. */
    storeId: text().notNull(),
    userId: uuid().references(() => users.id, { onDelete: 'set null' }),
    status: subscriptionStatus().notNull(),
    planId: text().notNull(),
    expiresAt: createTimeColumn().notNull(),
    willRenew: boolean().notNull(),
    nextCheckAt: createTimeColumn(),
    /** The user's reset time at the lapse or deletion. No new allowance is granted before it. */
    allowanceEndsAt: createTimeColumn(),
    /** The balance of the deleted user, which the next owner receives. */
    detachedCredits: integer().notNull().default(0),
    /** Set from a banned user's deletion until the subscription has an owner again. */
    retainedBanId: uuid().references(() => retainedBans.userId, { onDelete: 'set null' }),
    createdAt: createCreatedAtColumn(),
  },
  (table) => [
    unique().on(table.store, table.storeId),
    index().on(table.userId),
    index().on(table.nextCheckAt),
    index()
      .on(table.expiresAt)
      .where(sql`${table.status} = 'active'`),
  ],
);

export type Store = (typeof billingStore.enumValues)[number];
export type SubscriptionRow = typeof subscriptions.$inferSelect;
