import { sql } from 'drizzle-orm';
import { index, pgEnum, pgTable, text, unique, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { createCreatedAtColumn, createIdColumn, createTimeColumn } from '../db/columns.js';
import { rooms } from '../rooms/tables.js';
import { users } from '../users/tables.js';

export const reportTargetType = pgEnum('report_target_type', [
  'sentence',
  'seed',
  'story',
  'track',
]);
export const reportReason = pgEnum('report_reason', [
  'hate',
  'sexual',
  'harassment',
  'personalInformation',
  'spam',
  'other',
]);

export const reports = pgTable(
  'reports',
  {
    id: createIdColumn(),
    reporterId: uuid().references(() => users.id, { onDelete: 'set null' }),
    roomId: uuid()
      .notNull()
      .references(() => rooms.id, { onDelete: 'cascade' }),
    targetType: reportTargetType().notNull(),
    targetId: uuid().notNull(),
    reason: reportReason().notNull(),
    resolution: text(),
    resolvedAt: createTimeColumn(),
    createdAt: createCreatedAtColumn(),
  },
  (table) => [
    uniqueIndex().on(table.reporterId, table.targetType, table.targetId),
    index()
      .on(table.roomId)
      .where(sql`resolved_at is null`),
  ],
);

export const blocks = pgTable(
  'blocks',
  {
    id: createIdColumn(),
    blockerId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    blockedId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    createdAt: createCreatedAtColumn(),
  },
  (table) => [unique().on(table.blockerId, table.blockedId), index().on(table.blockedId)],
);

export const auditRecords = pgTable('audit_records', {
  id: createIdColumn(),
  operator: text().notNull(),
  action: text().notNull(),
  targetId: uuid().notNull(),
  note: text().notNull(),
  createdAt: createCreatedAtColumn(),
});
