import { and, eq, sql } from 'drizzle-orm';
import type { AppContext } from '../context.js';
import { runInTransaction, type Executor } from '../db/database.js';
import { enqueueMediaDeletion } from '../media/jobs.js';
import { enqueueRevealNotifications } from '../notifications/jobs.js';
import { lockRoomRow } from '../rooms/access.js';
import { getRoomProgress } from '../rooms/roomEvents.js';
import { rooms } from '../rooms/tables.js';
import { updateRadioListing } from '../tracks/radioListing.js';
import { getRevealRow, type StoryRevision } from './story.js';
import { reveals, type RevealRow } from './tables.js';

/** A long song queue must not withhold the story. */
export const REVEAL_DEADLINE_SEC = 15;

async function revealRoomIfReady(transaction: Executor, roomId: string): Promise<boolean> {
  const isReady = sql`exists (select from reveals where room_id = rooms.id and title is not null and (
    (song_status = 'ready' and cover_status <> 'pending')
    or song_status in ('retrying', 'failed')
    or reveals.created_at <= now() - make_interval(secs => ${REVEAL_DEADLINE_SEC})))`;
  const revealedRows = await transaction
    .update(rooms)
    .set({ status: 'revealed' })
    .where(and(eq(rooms.id, roomId), eq(rooms.status, 'complete'), isReady))
    .returning({ id: rooms.id });
  if (revealedRows.length === 0) return false;

  await enqueueRevealNotifications(transaction, roomId);
  return true;
}

export async function setRevealColumns(
  transaction: Executor,
  roomId: string,
  columns: Partial<RevealRow>,
): Promise<void> {
  await transaction.update(reveals).set(columns).where(eq(reveals.roomId, roomId));
}

interface RevealUpdate {
  /** Runs with the room locked. Returns `false` if an earlier run has already made the change. */
  apply(transaction: Executor, reveal: RevealRow): Promise<boolean>;
  /** New media objects, deleted if the change is not made. */
  mediaIds?: string[];
  /** A reader to notify besides the participants. */
  requesterId?: string | null;
}

/**
 * Applies a change unless the revision is outdated, reveals the room if it is now ready, and
 * notifies the readers. Returns whether the change was made.
 */
export async function updateReveal(
  context: AppContext,
  { roomId, revision }: StoryRevision,
  { apply, mediaIds = [], requesterId }: RevealUpdate,
): Promise<boolean> {
  const outcome = await runInTransaction(context.database, async (transaction) => {
    await lockRoomRow(transaction, roomId);
    const reveal = await getRevealRow(transaction, roomId);
    if (reveal.revision !== revision || !(await apply(transaction, reveal))) {
      await enqueueMediaDeletion(transaction, mediaIds);
      return null;
    }
    const isNewlyRevealed = await revealRoomIfReady(transaction, roomId);
    await updateRadioListing(transaction, roomId);
    return { isNewlyRevealed, ...(await getRoomProgress(transaction, roomId)) };
  });
  if (outcome?.status === 'revealed') {
    const { recipientIds, isNewlyRevealed } = outcome;
    context.events.publishEvent(requesterId ? [...recipientIds, requesterId] : recipientIds, {
      type: isNewlyRevealed ? 'room.revealed' : 'reveal.updated',
      roomId,
    });
  }
  return outcome !== null;
}
