import { and, eq, sql, type SQL } from 'drizzle-orm';
import type { AppContext } from '../context.js';
import type { Executor } from '../db/database.js';
import { eventRecipientIds } from '../rooms/access.js';
import { publishProgress } from '../rooms/roomEvents.js';
import { rooms } from '../rooms/tables.js';

type ReleasedLock = {
  roomId: string;
  holderId: string;
  isExpired: boolean;
  sentenceCount: number;
  recipientIds: string[];
};

function publishRelease(context: AppContext, lock: ReleasedLock): void {
  const { roomId, holderId, recipientIds } = lock;
  if (lock.isExpired) {
    const otherIds = recipientIds.filter((userId) => userId !== holderId);
    context.events.publishEvent([holderId], { type: 'lock.expired', roomId, wasLockHolder: true });
    context.events.publishEvent(otherIds, { type: 'lock.expired', roomId, wasLockHolder: false });
  }
  publishProgress(context, { ...lock, status: 'open' });
}

/** Releases the locks that match `condition` and records each as abandoned. */
async function releaseLocks(context: AppContext, condition: SQL): Promise<void> {
  const { rows } = await context.database.execute<ReleasedLock>(sql`
    with held as (
      select id, lock_holder_id as holder_id, lock_expires_at <= now() as is_expired from rooms
      where lock_holder_id is not null and ${condition}
      order by id for no key update
    ), released as (
      update rooms set status = 'open', lock_holder_id = null, lock_expires_at = null
      from held where rooms.id = held.id
      returning rooms.*, held.holder_id, held.is_expired
    ), abandoned as (
      insert into abandoned_locks (room_id, user_id)
      select id, holder_id from released where kind <> 'solo'
    )
    select id as "roomId", holder_id as "holderId", is_expired as "isExpired",
      sentence_count as "sentenceCount", ${eventRecipientIds} as "recipientIds"
    from released rooms`);
  for (const lock of rows) publishRelease(context, lock);
}

export function releaseLock(context: AppContext, userId: string, roomId: string): Promise<void> {
  return releaseLocks(context, sql`id = ${roomId} and lock_holder_id = ${userId}`);
}

/** Releases the user's lock, unless it is on `exceptRoomId`. */
export function releaseUserLock(
  context: AppContext,
  userId: string,
  exceptRoomId: string | null = null,
): Promise<void> {
  return releaseLocks(
    context,
    sql`lock_holder_id = ${userId} and id is distinct from ${exceptRoomId}`,
  );
}

/** Releases the expired lock of `roomId`, or every expired lock. */
export function releaseExpiredLocks(context: AppContext, roomId?: string): Promise<void> {
  const roomCondition = roomId ? sql`id = ${roomId}` : sql`true`;
  return releaseLocks(context, sql`lock_expires_at <= now() and ${roomCondition}`);
}

/**
 * Ends the user's lock as part of another change, if its room matches `condition`, and does not
 * count it as abandoned. Returns the room's id; the caller publishes its progress.
 */
export async function revokeLock(
  transaction: Executor,
  userId: string,
  condition: SQL,
): Promise<string | undefined> {
  const [room] = await transaction
    .update(rooms)
    .set({ status: 'open', lockHolderId: null, lockExpiresAt: null })
    .where(and(eq(rooms.lockHolderId, userId), condition))
    .returning({ id: rooms.id });
  return room?.id;
}
