import { and, desc, eq, sql } from 'drizzle-orm';
import { getSingleRow, type Executor } from '../db/database.js';
import { buildPage, createCursorCondition, PAGE_SIZE, type Page } from '../http/pagination.js';
import { ApiError } from '../http/problem.js';
import { users, type UserRow } from '../users/tables.js';
import { MONTHLY_ALLOWANCE } from './prices.js';
import { getNextResetTime } from './resetSchedule.js';
import type { LedgerEntry } from './schemas.js';
import { creditLedger, type LedgerReason } from './tables.js';

/** The only writer of `users.credits`, so the ledger always sums to the balance. */
export async function addLedgerEntry(
  transaction: Executor,
  entry: { userId: string; delta: number; reason: LedgerReason; assetId?: string },
): Promise<UserRow> {
  if (entry.delta !== 0) await transaction.insert(creditLedger).values(entry);
  return getSingleRow(
    await transaction
      .update(users)
      .set({ credits: sql`${users.credits} + ${entry.delta}` })
      .where(eq(users.id, entry.userId))
      .returning(),
  );
}

/** Locks the user's row and applies a reset that is due. Call it before any ledger entry. */
export async function lockCreditAccount(
  transaction: Executor,
  userId: string,
  now: Date = new Date(),
): Promise<UserRow> {
  const [user] = await transaction
    .select()
    .from(users)
    .where(eq(users.id, userId))
    .for('no key update');
  if (!user) throw new ApiError('UNAUTHENTICATED', 'The user has been deleted');
  if (user.creditsResetAt > now) return user;

  await transaction
    .update(users)
    .set({ creditsResetAt: getNextResetTime(user.creditsAnchorAt, now) })
    .where(eq(users.id, userId));
  const allowance = user.pro ? MONTHLY_ALLOWANCE.pro : MONTHLY_ALLOWANCE.free;
  return addLedgerEntry(transaction, {
    userId,
    delta: allowance - user.credits,
    reason: 'monthly',
  });
}

export async function listLedgerEntries(
  executor: Executor,
  userId: string,
  cursor: string | undefined,
): Promise<Page<LedgerEntry>> {
  const rows = await executor
    .select()
    .from(creditLedger)
    .where(
      and(
        eq(creditLedger.userId, userId),
        createCursorCondition(creditLedger.createdAt, creditLedger.id, cursor),
      ),
    )
    .orderBy(desc(creditLedger.createdAt), desc(creditLedger.id))
    .limit(PAGE_SIZE + 1);
  return buildPage(
    rows,
    (row) => [row.createdAt, row.id],
    ({ id, delta, reason, createdAt }) => ({
      id,
      delta,
      reason,
      createdAt: createdAt.toISOString(),
    }),
  );
}
