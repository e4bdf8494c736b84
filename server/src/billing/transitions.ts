import { lockCreditAccount } from '../credits/ledger.js';
import type { Executor } from '../db/database.js';
import {
  createFullAllowance,
  depositAllowance,
  hasCurrentAllowance,
  updateProStatus,
  withdrawAllowance,
  type Allowance,
} from './allowance.js';
import { updateSubscription } from './subscriptionRows.js';
import type { SubscriptionRow } from './tables.js';

/** A subscription grants one allowance a month, however often its owner changes. */
async function takeAllowance(transaction: Executor, row: SubscriptionRow): Promise<Allowance> {
  const now = new Date();
  if (hasCurrentAllowance(row, now)) {
    if (row.userId) return withdrawAllowance(transaction, row.userId);
    if (row.allowanceEndsAt) {
      const resetAt = row.allowanceEndsAt;
      return { credits: row.detachedCredits, creditsAnchorAt: resetAt, creditsResetAt: resetAt };
    }
  }
  return createFullAllowance(now);
}

/** Makes `userId` the only user who is Pro through the locked `row`. */
export async function activateSubscription(
  transaction: Executor,
  row: SubscriptionRow,
  userId: string,
): Promise<void> {
  const hasAllowance = row.userId === userId && hasCurrentAllowance(row, new Date());
  if (!hasAllowance) {
    await depositAllowance(transaction, userId, await takeAllowance(transaction, row));
  }
  await updateSubscription(transaction, row.id, {
    userId,
    status: 'active',
    allowanceEndsAt: null,
    detachedCredits: 0,
    retainedBanId: null,
  });
  if (row.userId) await updateProStatus(transaction, row.userId);
  await updateProStatus(transaction, userId);
}

/** The balance stays until the next reset. Only a reset before `expiresAt` grants Pro credits. */
export async function lapseSubscription(
  transaction: Executor,
  { id, status, userId }: SubscriptionRow,
  expiresAt: Date,
): Promise<void> {
  if (status !== 'active' || !userId) return;
  const user = await lockCreditAccount(transaction, userId, expiresAt);
  await updateSubscription(transaction, id, {
    status: 'lapsed',
    allowanceEndsAt: user.creditsResetAt,
  });
  await updateProStatus(transaction, userId);
}
