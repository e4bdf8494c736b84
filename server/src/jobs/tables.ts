import { pgTable, text } from 'drizzle-orm/pg-core';
import { createCreatedAtColumn } from '../db/columns.js';

export const workerHeartbeats = pgTable('worker_heartbeats', {
  /** The id under which graphile-worker locks jobs. */
  poolId: text().primaryKey(),
  seenAt: createCreatedAtColumn(),
});
