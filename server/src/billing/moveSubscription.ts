import { eq } from 'drizzle-orm';
import { lockCreditAccount } from '../credits/ledger.js';
import type { Executor } from '../db/database.js';
import {
  depositAllowance,
  hasCurrentAllowance,
  updateProStatus,
  withdrawAllowance,
} from './allowance.js';
import { subscriptions, type SubscriptionRow } from './tables.js';

async function listSubscriptionsWithAllowance(
  transaction: Executor,
  userId: string,
): Promise<SubscriptionRow[]> {
  const rows = await transaction
    .select()
    .from(subscriptions)
    .where(eq(subscriptions.userId, userId));
  return rows.filter((row) => hasCurrentAllowance(row, new Date()));
}

/**
 * Moves the subscriptions of `fromUserId`, if any, with the balance and the reset time.
 * The caller has locked both users.
 */
export async function moveSubscription(
  transaction: Executor,
  fromUserId: string,
  toUserId: string,
): Promise<void> {
  const currentRows = await listSubscriptionsWithAllowance(transaction, fromUserId);
  await transaction
    .update(subscriptions)
    .set({ userId: toUserId })
    .where(eq(subscriptions.userId, fromUserId));
  if (currentRows.length === 0) return;

  await depositAllowance(transaction, toUserId, await withdrawAllowance(transaction, fromUserId));
  await updateProStatus(transaction, fromUserId);
  await updateProStatus(transaction, toUserId);
}

/** Saves the balance with the subscription before the user is deleted. The caller has locked them. */
export async function detachSubscription(transaction: Executor, userId: string): Promise<void> {
  const currentRows = await listSubscriptionsWithAllowance(transaction, userId);
  const { credits, creditsResetAt } = await lockCreditAccount(transaction, userId);
  for (const [index, { id }] of currentRows.entries()) {
    await transaction
      .update(subscriptions)
      .set({
        userId: null,
        status: 'lapsed',
        allowanceEndsAt: creditsResetAt,
        // Two subscriptions must not each carry the same balance.
        detachedCredits: index === 0 ? credits : 0,
      })
      .where(eq(subscriptions.id, id));
  }
}
