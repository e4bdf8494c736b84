import { and, eq, isNull, sql } from 'drizzle-orm';
import { assets } from '../assets/tables.js';
import { moveSubscription } from '../billing/moveSubscription.js';
import type { Executor } from '../db/database.js';
import { uploads } from '../media/tables.js';
import { moveListeningData } from '../radio/moveListeningData.js';
import { rooms, sentences } from '../rooms/tables.js';
import { tracks } from '../tracks/tables.js';
import { revokeLock } from '../turns/releaseLocks.js';
import { abandonedLocks } from '../turns/tables.js';
import { isRoomJoinedBy } from './deleteUser.js';
import { users, type UserRow } from './tables.js';

/**
 * Releases the account's lock on a room whose last sentence is the guest's, since one person
 * would otherwise write twice in a row. Returns that room's id.
 */
export function releaseConflictingLock(
  transaction: Executor,
  guestId: string,
  accountId: string,
): Promise<string | undefined> {
  return revokeLock(transaction, accountId, eq(rooms.lastAuthorId, guestId));
}

async function moveOwnership(
  transaction: Executor,
  guestId: string,
  accountId: string,
): Promise<void> {
  await transaction.update(rooms).set({ creatorId: accountId }).where(eq(rooms.creatorId, guestId));
  await transaction
    .update(sentences)
    .set({ authorId: accountId })
    .where(eq(sentences.authorId, guestId));
  await transaction.update(uploads).set({ ownerId: accountId }).where(eq(uploads.ownerId, guestId));
  await transaction
    .update(assets)
    .set({ requestedBy: accountId })
    .where(eq(assets.requestedBy, guestId));
  await transaction
    .update(tracks)
    .set({ createdBy: accountId })
    .where(eq(tracks.createdBy, guestId));
}

async function moveMemberships(
  transaction: Executor,
  guestId: string,
  accountId: string,
): Promise<void> {
  await transaction
    .update(rooms)
    .set({ lastAuthorId: accountId })
    .where(and(isRoomJoinedBy([guestId]), eq(rooms.lastAuthorId, guestId)));
  await transaction
    .update(abandonedLocks)
    .set({ userId: accountId })
    .where(eq(abandonedLocks.userId, guestId));
  await transaction.execute(sql`
    insert into participants
      (id, room_id, user_id, has_written, has_seen_reveal, notify_on_reveal, notify_on_turn, joined_at)
    select id, room_id, ${accountId}, has_written, has_seen_reveal, notify_on_reveal, notify_on_turn,
      joined_at
    from participants where user_id = ${guestId}
    on conflict (room_id, user_id) do update set
      has_written = participants.has_written or excluded.has_written,
      has_seen_reveal = participants.has_seen_reveal or excluded.has_seen_reveal,
      notify_on_reveal = participants.notify_on_reveal or excluded.notify_on_reveal,
      notify_on_turn = participants.notify_on_turn or excluded.notify_on_turn`);
}

/** One person has one like, block or report per target, and never blocks themselves. */
async function moveReactions(
  transaction: Executor,
  guestId: string,
  accountId: string,
): Promise<void> {
  await transaction.execute(sql`
    insert into likes (sentence_id, user_id)
    select sentence_id, ${accountId} from likes where user_id = ${guestId}
    on conflict do nothing`);
  await transaction.execute(sql`
    insert into blocks (blocker_id, blocked_id, created_at)
    select ${accountId}::uuid, blocked_id, created_at from blocks
    where blocker_id = ${guestId} and blocked_id <> ${accountId}
    union all
    select blocker_id, ${accountId}::uuid, created_at from blocks
    where blocked_id = ${guestId} and blocker_id <> ${accountId}
    on conflict do nothing`);
  await transaction.execute(sql`
    delete from reports where reporter_id = ${guestId} and (target_type, target_id) in
      (select target_type, target_id from reports where reporter_id = ${accountId})`);
  await transaction.execute(
    sql`update reports set reporter_id = ${accountId} where reporter_id = ${guestId}`,
  );
}

/** Gives the account all that should outlive the guest. The caller has locked both users. */
export async function moveGuestData(
  transaction: Executor,
  { id: guestId, rulesAcceptedAt }: UserRow,
  accountId: string,
): Promise<void> {
  // This finds the guest's rooms through sentences that `moveOwnership` then reassigns.
  await moveMemberships(transaction, guestId, accountId);
  await moveOwnership(transaction, guestId, accountId);
  await moveReactions(transaction, guestId, accountId);
  await moveListeningData(transaction, guestId, accountId);
  await moveSubscription(transaction, guestId, accountId);
  await transaction
    .update(users)
    .set({ rulesAcceptedAt })
    .where(and(eq(users.id, accountId), isNull(users.rulesAcceptedAt)));
}
