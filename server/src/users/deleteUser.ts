import { and, eq, inArray, sql, type SQL } from 'drizzle-orm';
import { detachSubscription } from '../billing/moveSubscription.js';
import type { AppContext } from '../context.js';
import { runInTransaction, type Executor } from '../db/database.js';
import { idempotencyKeys } from '../http/tables.js';
import { enqueueMediaDeletion } from '../media/jobs.js';
import { uploads } from '../media/tables.js';
import { rooms } from '../rooms/tables.js';
import { releaseUserLock } from '../turns/releaseLocks.js';
import { abandonedLocks, lockWaiters } from '../turns/tables.js';
import { retainBan } from './retainedBans.js';
import { users, type UserRow } from './tables.js';

/** Includes rooms that removed the user. It also stands in for an index on `last_author_id`. */
export function isRoomJoinedBy(userIds: string[]): SQL {
  return sql`rooms.id in (select room_id from participants where user_id in ${userIds}
    union select room_id from sentences where author_id in ${userIds})`;
}

/** Locks the users' rooms and then the users, which blocks every new reference to them. */
export async function lockUsersAndRooms(
  transaction: Executor,
  userIds: string[],
): Promise<UserRow[]> {
  await transaction
    .select({ id: rooms.id })
    .from(rooms)
    .where(isRoomJoinedBy(userIds))
    .orderBy(rooms.id)
    .for('no key update');
  return transaction
    .select()
    .from(users)
    .where(inArray(users.id, userIds))
    .orderBy(users.id)
    .for('update');
}

/** Foreign keys delete or anonymise the user's other rows. These columns have none. */
export async function deleteUserRow(transaction: Executor, userId: string): Promise<void> {
  await transaction
    .update(rooms)
    .set({ lastAuthorId: null })
    .where(and(isRoomJoinedBy([userId]), eq(rooms.lastAuthorId, userId)));
  for (const table of [abandonedLocks, lockWaiters, idempotencyKeys]) {
    await transaction.delete(table).where(eq(table.userId, userId));
  }
  await transaction.delete(users).where(eq(users.id, userId));
}

/** The user's sentences and tracks stay, without an author. */
export async function deleteUser(context: AppContext, userId: string): Promise<void> {
  await releaseUserLock(context, userId);
  await runInTransaction(context.database, async (transaction) => {
    const [user] = await lockUsersAndRooms(transaction, [userId]);
    if (user?.bannedAt) await retainBan(transaction, user);
    await detachSubscription(transaction, userId);
    const photos = await transaction.delete(uploads).where(eq(uploads.ownerId, userId)).returning();
    await enqueueMediaDeletion(
      transaction,
      photos.map(({ mediaId }) => mediaId),
    );
    await deleteUserRow(transaction, userId);
  });
  context.events.disconnectUser(userId);
}
