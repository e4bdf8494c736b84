import { and, eq, isNull, sql } from 'drizzle-orm';
import type { AppContext } from '../context.js';
import { runInTransaction, type Executor } from '../db/database.js';
import { getVisibleRoom, lockRoomRow } from '../rooms/access.js';
import { getVisibleSentence } from '../rooms/sentenceAccess.js';
import { rooms } from '../rooms/tables.js';
import { updateRadioListing } from '../tracks/radioListing.js';
import { getVisibleTrack } from '../tracks/trackAccess.js';
import type { ReportRequest } from './schemas.js';
import { reports } from './tables.js';

const REPORTER_COUNT_TO_HIDE = 3;

/** Guests are free to create, so a report counts only if its account has some history. */
const isEstablishedReporter = sql`users.banned_at is null
  and users.created_at <= reports.created_at - interval '1 day'
  and exists (select from sentences where sentences.author_id = users.id)`;

export const hasEnoughReportsToHide = sql`((select count(distinct users.id)
  from reports join users on users.id = reports.reporter_id
  where reports.room_id = rooms.id and reports.resolved_at is null and ${isEstablishedReporter})
  >= ${REPORTER_COUNT_TO_HIDE})`;

async function getTargetRoomId(
  executor: Executor,
  userId: string,
  { targetType, targetId }: ReportRequest,
): Promise<string> {
  if (targetType === 'sentence')
    return (await getVisibleSentence(executor, targetId, userId)).roomId;
  if (targetType === 'track') return (await getVisibleTrack(executor, targetId, userId)).roomId;
  return (await getVisibleRoom(executor, targetId, userId)).id;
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
    // Only an operator's review lists the story again.
    await transaction
      .update(rooms)
      .set({ hiddenAt: sql`now()` })
      .where(and(eq(rooms.id, roomId), isNull(rooms.hiddenAt), hasEnoughReportsToHide));
    await updateRadioListing(transaction, roomId);
  });
}
