import { and, eq } from 'drizzle-orm';
import { getSingleRow, type Executor } from '../db/database.js';
import { idempotencyKeys } from './tables.js';

export interface IdempotentRequest {
  userId: string;
  scope: string;
  key: string | undefined;
}

/**
 * Stores `result` for the key, or returns the result of an earlier request with the same key.
 * A concurrent duplicate waits here until the first transaction ends.
 */
export async function claimIdempotencyKey<Result extends object>(
  transaction: Executor,
  { userId, scope, key }: IdempotentRequest,
  result: Result,
): Promise<Result | undefined> {
  if (key === undefined) return undefined;
  const insertedRows = await transaction
    .insert(idempotencyKeys)
    .values({ userId, scope, key, result })
    .onConflictDoNothing()
    .returning({ key: idempotencyKeys.key });
  if (insertedRows.length > 0) return undefined;

  const storedRows = await transaction
    .select({ result: idempotencyKeys.result })
    .from(idempotencyKeys)
    .where(
      and(
        eq(idempotencyKeys.userId, userId),
        eq(idempotencyKeys.scope, scope),
        eq(idempotencyKeys.key, key),
      ),
    );
  return getSingleRow(storedRows).result as Result;
}
