import { sql } from 'drizzle-orm';
import { index, integer, pgEnum, pgTable, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { createIdColumn, createTimeColumn } from '../db/columns.js';
import { users } from '../users/tables.js';

export const ledgerReason = pgEnum('ledger_reason', [
  'monthly',
  'remix',
  'illustration',
  'video',
  'refund',
]);

export const creditLedger = pgTable(
  'credit_ledger',
  {
    id: createIdColumn(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    delta: integer().notNull(),
    reason: ledgerReason().notNull(),
    assetId: uuid(),
    createdAt: createTimeColumn()
      .notNull()
      .default(sql`clock_timestamp()`),
  },
  (table) => [
    index().on(table.userId, table.createdAt, table.id),
    // An asset has at most one debit and one refund.
    uniqueIndex().on(table.assetId, table.reason),
  ],
);

export type LedgerReason = (typeof ledgerReason.enumValues)[number];
