import { hash } from 'node:crypto';
import { and, eq, inArray, isNotNull, isNull, sql } from 'drizzle-orm';
import { subscriptions, type SubscriptionRow } from '../billing/tables.js';
import type { Executor } from '../db/database.js';
import { rooms } from '../rooms/tables.js';
import { retainedBans, users, type UserRow } from './tables.js';

function hashEmail(email: string): string {
  return hash('sha256', email, 'base64url');
}

/** Keeps the effects of a ban past the user's deletion. Call it while their rows still name them. */
export async function retainBan(transaction: Executor, { id, email }: UserRow): Promise<void> {
  // The open list skips a room by its creator's ban, and the deletion removes the creator.
  await transaction
    .update(rooms)
    .set({ hiddenAt: sql`now()` })
    .where(
      and(
        eq(rooms.creatorId, id),
        eq(rooms.visibility, 'open'),
        inArray(rooms.status, ['generating', 'open', 'locked']),
        isNull(rooms.hiddenAt),
      ),
    );

  const isOwnSubscription = eq(subscriptions.userId, id);
  if (email === null && (await transaction.$count(subscriptions, isOwnSubscription)) === 0) return;
  await transaction
    .insert(retainedBans)
    .values({ userId: id, emailHash: email && hashEmail(email) });
  await transaction.update(subscriptions).set({ retainedBanId: id }).where(isOwnSubscription);
}

export async function hasRetainedEmailBan(executor: Executor, email: string): Promise<boolean> {
  return (await executor.$count(retainedBans, eq(retainedBans.emailHash, hashEmail(email)))) > 0;
}

/** Whether the subscription's owner is banned, or was when they deleted their data. */
export async function hasBannedOwner(
  executor: Executor,
  { userId, retainedBanId }: SubscriptionRow,
): Promise<boolean> {
  if (userId === null) return retainedBanId !== null;
  return (await executor.$count(users, and(eq(users.id, userId), isNotNull(users.bannedAt)))) > 0;
}
