import { eq, sql } from 'drizzle-orm';
import type { AppContext } from '../context.js';
import { runInTransaction, type Executor } from '../db/database.js';
import { createRoomNotFoundError, getVisibleRoom, lockRoomRow } from '../rooms/access.js';
import { getVisibleSentence } from '../rooms/sentenceAccess.js';
import { rooms } from '../rooms/tables.js';
import { updateRadioListing } from '../tracks/radioListing.js';
import { tracks } from '../tracks/tables.js';
import type { ReportRequest } from './schemas.js';
import { reports } from './tables.js';

const REPORTER_COUNT_TO_HIDE = 3;

/** Guests are free to create, so a report counts only if its account has some history. */
const isEstablishedReporter = sql`users.banned_at is null
  and users.created_at <= reports.created_at - interval '1 day'
  and exists (select from sentences where sentences.author_id = users.id)`;

/** Call it with the room's row locked, after a report is added or resolved. */
export async function updateHiddenState(transaction: Executor, roomId: string): Promise<void> {
  const reporterCount = sql`(select count(distinct users.id)
    from reports join users on users.id = reports.reporter_id
    where reports.room_id = rooms.id and reports.resolved_at is null and ${isEstablishedReporter})`;
  await transaction
    .update(rooms)
    .set({
      hiddenAt: sql`case when ${reporterCount} >= ${REPORTER_COUNT_TO_HIDE}
        then coalesce(rooms.hidden_at, now()) end`,
    })
    .where(eq(rooms.id, roomId));
  await updateRadioListing(transaction, roomId);
}

async function getTargetRoomId(
  executor: Executor,
  userId: string,
  { targetType, targetId }: ReportRequest,
): Promise<string> {
  if (targetType === 'sentence')
    return (await getVisibleSentence(executor, targetId, userId)).roomId;
  if (targetType !== 'track') return (await getVisibleRoom(executor, targetId, userId)).id;

  const [track] = await executor
    .select({ roomId: tracks.roomId })
    .from(tracks)
    .where(eq(tracks.id, targetId));
  if (!track) throw createRoomNotFoundError();
  return (await getVisibleRoom(executor, track.roomId, userId)).id;
}

export async function createReport(
  { database }: AppContext,
  reporterId: string,
  request: ReportRequest,
): Promise<void> {
  const roomId = await getTargetRoomId(database, reporterId, request);
  await runInTransaction(database, async (transaction) => {
    await lockRoomRow(transaction, roomId);
    await transaction
      .insert(reports)
      .values({ ...request, reporterId, roomId })
      .onConflictDoNothing();
    await updateHiddenState(transaction, roomId);
  });
}
