import { userInfo } from 'node:os';
import { fillPlaceholders, type SQL } from 'drizzle-orm';
import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import { PgDialect } from 'drizzle-orm/pg-core';
import pg from 'pg';
import type { Logger } from 'pino';

const CASING = 'snake_case';
const CONNECTION_TIMEOUT_MS = 5000;

// pg reads the default role from $USER, which containers often lack. psql uses the account name.
pg.defaults.user ??= userInfo().username;

export type Database = NodePgDatabase & { $client: pg.Pool };

/** The database or an open transaction. */
export type Executor = NodePgDatabase & { $client: pg.Pool | pg.PoolClient };

export function createDatabase(databaseUrl: string, poolSize: number, logger: Logger): Database {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: poolSize,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  // Without these listeners, a dropped connection is an uncaught exception.
  const logConnectionError = (error: Error): void =>
    logger.warn({ err: error }, 'Database connection lost');
  pool.on('error', logConnectionError);
  pool.on('connect', (client) => client.on('error', logConnectionError));
  return drizzle(pool, { casing: CASING });
}

/** Unlike `database.transaction`, passes an executor that can run prepared statements. */
export async function runInTransaction<Result>(
  database: Database,
  run: (transaction: Executor) => Promise<Result>,
): Promise<Result> {
  const client = await database.$client.connect();
  try {
    const transaction = drizzle(client, { casing: CASING });
    return await transaction.transaction(() => run(transaction));
  } finally {
    client.release();
  }
}

/** Compiles `statement` once. PostgreSQL then plans it once per connection. */
export function prepareStatement<Values extends object, Row extends pg.QueryResultRow>(
  name: string,
  statement: SQL,
): (executor: Executor, values: Values) => Promise<Row[]> {
  const { sql: text, params } = new PgDialect({ casing: CASING }).sqlToQuery(statement);
  return async (executor, values) => {
    const result = await executor.$client.query<Row>({
      name,
      text,
      values: fillPlaceholders(params, values as Record<string, unknown>),
    });
    return result.rows;
  };
}

/** Returns the only row of a statement that must produce one. */
export function getSingleRow<Row>(rows: Row[]): Row {
  const [row] = rows;
  if (row === undefined) throw new Error('Expected 1 row; received 0');
  return row;
}
