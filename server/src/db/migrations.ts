import { fileURLToPath } from 'node:url';
import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { runMigrations } from 'graphile-worker';
import { ConfigError } from '../config.js';
import { silentWorkerLogger } from '../jobs/silentWorkerLogger.js';
import type { Database } from './database.js';

const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../../migrations', import.meta.url));
const MIGRATION_ADVISORY_LOCK_ID = 1;

export function throwUnreachableDatabase(error: NodeJS.ErrnoException): never {
  throw new ConfigError(
    `Cannot connect to the PostgreSQL server at DATABASE_URL: ${error.message || error.code}`,
  );
}

/** Holds an advisory lock, so that instances that start together migrate one at a time. */
export async function migrateDatabase(database: Database): Promise<void> {
  const client = await database.$client.connect().catch(throwUnreachableDatabase);
  try {
    await client.query('select pg_advisory_lock($1)', [MIGRATION_ADVISORY_LOCK_ID]);
    await migrate(drizzle(client), { migrationsFolder: MIGRATIONS_DIRECTORY });
    await runMigrations({ pgPool: database.$client, logger: silentWorkerLogger });
  } finally {
    // Closing the connection releases the advisory lock.
    client.release(true);
  }
}
