import { and, eq, exists } from 'drizzle-orm';
import { addLedgerEntry, lockCreditAccount } from '../credits/ledger.js';
import { MONTHLY_ALLOWANCE } from '../credits/prices.js';
import { getNextResetTime } from '../credits/resetSchedule.js';
import type { Executor } from '../db/database.js';
import { users, type UserRow } from '../users/tables.js';
import { subscriptions, type SubscriptionRow } from './tables.js';

/** What is left of one month's Pro credits, and when they reset. */
export type Allowance = Pick<UserRow, 'credits' | 'creditsAnchorAt' | 'creditsResetAt'>;

export function createFullAllowance(now: Date): Allowance {
  return {
    credits: MONTHLY_ALLOWANCE.pro,
    creditsAnchorAt: now,
    creditsResetAt: getNextResetTime(now, now),
  };
}

/** Whether this month's credits have already been granted for `subscription`. */
export function hasCurrentAllowance(subscription: SubscriptionRow, now: Date): boolean {
  const { status, allowanceEndsAt } = subscription;
  return status === 'active' || (allowanceEndsAt !== null && allowanceEndsAt > now);
}

/** Empties the user's balance and returns what it held. */
export async function withdrawAllowance(transaction: Executor, userId: string): Promise<Allowance> {
  const { credits, creditsAnchorAt, creditsResetAt } = await lockCreditAccount(transaction, userId);
  await addLedgerEntry(transaction, { userId, delta: -credits, reason: 'monthly' });
  return { credits, creditsAnchorAt, creditsResetAt };
}

/** Balances are never added: a user who is already Pro keeps the larger one and their reset time. */
export async function depositAllowance(
  transaction: Executor,
  userId: string,
  { credits, ...schedule }: Allowance,
): Promise<void> {
  const user = await lockCreditAccount(transaction, userId);
  const balance = user.pro ? Math.max(user.credits, credits) : credits;
  await addLedgerEntry(transaction, { userId, delta: balance - user.credits, reason: 'monthly' });
  if (!user.pro) await transaction.update(users).set(schedule).where(eq(users.id, userId));
}

export async function updateProStatus(transaction: Executor, userId: string): Promise<void> {
  const activeSubscriptions = transaction
    .select({ id: subscriptions.id })
    .from(subscriptions)
    .where(and(eq(subscriptions.userId, userId), eq(subscriptions.status, 'active')));
  await transaction
    .update(users)
    .set({ pro: exists(activeSubscriptions) })
    .where(eq(users.id, userId));
}
