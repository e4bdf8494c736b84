import type { HasDefault, IsPrimaryKey, NotNull } from 'drizzle-orm';
import {
  timestamp,
  uuid,
  type PgTimestampBuilderInitial,
  type PgUUIDBuilderInitial,
} from 'drizzle-orm/pg-core';

export function createIdColumn(): IsPrimaryKey<NotNull<HasDefault<PgUUIDBuilderInitial<''>>>> {
  return uuid().defaultRandom().primaryKey();
}

/** Millisecond precision, so that a value survives a round trip through `Date` in a cursor. */
export function createTimeColumn(): PgTimestampBuilderInitial<''> {
  return timestamp({ withTimezone: true, precision: 3, mode: 'date' });
}

export function createCreatedAtColumn(): NotNull<HasDefault<PgTimestampBuilderInitial<''>>> {
  return createTimeColumn().defaultNow().notNull();
}
