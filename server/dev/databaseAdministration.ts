import pg from 'pg';
import { throwUnreachableDatabase } from '../src/db/migrations.js';
// Sets the default role.
import '../src/db/database.js';

export const DEV_DATABASE_URL = process.env.DATABASE_URL || 'postgres://localhost:5432/balladry';

export function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = databaseName;
  return url.href;
}

async function runOnMaintenanceDatabase(
  databaseUrl: string,
  run: (client: pg.Client, databaseName: string) => Promise<unknown>,
): Promise<void> {
  const client = new pg.Client({
    connectionString: replaceDatabaseName(databaseUrl, 'postgres'),
    connectionTimeoutMillis: 5000,
  });
  await client.connect().catch(throwUnreachableDatabase);
  try {
    await run(client, new URL(databaseUrl).pathname.slice(1));
  } finally {
    await client.end();
  }
}

export function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  return runOnMaintenanceDatabase(databaseUrl, async (client, name) => {
    const { rowCount } = await client.query('select from pg_database where datname = $1', [name]);
    if (rowCount === 0) await client.query(`create database ${pg.escapeIdentifier(name)}`);
  });
}

export function dropDatabase(databaseUrl: string): Promise<void> {
  return runOnMaintenanceDatabase(databaseUrl, (client, name) =>
    client.query(`drop database if exists ${pg.escapeIdentifier(name)} with (force)`),
  );
}
