import { and, eq, inArray, sql } from 'drizzle-orm';
import { failAsset, listPendingAssets, publishRefund } from '../assets/pendingAssets.js';
import { assetKind, assets } from '../assets/tables.js';
import type { AppContext } from '../context.js';
import type { Executor } from '../db/database.js';
import { enqueueJob } from '../jobs/job.js';
import { enqueueMediaDeletion } from '../media/jobs.js';
import { uploads } from '../media/tables.js';
import { reports } from '../reports/tables.js';
import { listStorySentences, type StorySentence } from '../reveals/story.js';
import { writeSummaryJob } from '../reveals/summaryJob.js';
import { withdrawDerivedContent } from '../reveals/withdrawContent.js';
import { lockRoomRow } from '../rooms/access.js';
import { publishCurrentProgress } from '../rooms/roomEvents.js';
import { rooms, sentences, type RoomRow } from '../rooms/tables.js';
import { tracks } from '../tracks/tables.js';
import { getTargetRow, OperatorError, runAuditedAction, type OperatorRequest } from './audit.js';
import { findEchoes } from './narratorEchoes.js';
import { resolveReports } from './reportReview.js';

async function lockUnremovedRoom(transaction: Executor, roomId: string): Promise<RoomRow> {
  await lockRoomRow(transaction, roomId);
  const rows = await transaction.select().from(rooms).where(eq(rooms.id, roomId));
  const room = getTargetRow(rows, 'room', roomId);
  if (room.removedAt) throw new OperatorError(`The room ${roomId} is already removed`);
  return room;
}

/** Returns the ids of the narrator's later sentences that may repeat words of `source`. */
async function listEchoIds(transaction: Executor, source: StorySentence): Promise<string[]> {
  const laterNarratorSentences = (await listStorySentences(transaction, source.roomId)).filter(
    ({ index, kind }) => index > source.index && kind !== 'human',
  );
  return findEchoes(source.text, laterNarratorSentences).map(({ id }) => id);
}

/** Regenerates the summary, awards, cover, songs, illustrations and clips without the sentence. */
export async function removeSentence(context: AppContext, request: OperatorRequest): Promise<void> {
  const { targetId } = request;
  const roomId = await runAuditedAction(context, 'removeSentence', request, async (transaction) => {
    const sentence = getTargetRow(
      await transaction.select().from(sentences).where(eq(sentences.id, targetId)),
      'sentence',
      targetId,
    );
    const { roomId } = sentence;
    await lockUnremovedRoom(transaction, roomId);
    const removedIds = [targetId, ...(await listEchoIds(transaction, sentence))];
    await transaction
      .update(sentences)
      .set({ removedAt: sql`now()` })
      .where(inArray(sentences.id, removedIds));
    const newRevision = await withdrawDerivedContent(transaction, roomId);
    if (newRevision) await enqueueJob(transaction, writeSummaryJob, newRevision);
    await resolveReports(transaction, roomId, 'removed', inArray(reports.targetId, removedIds));
    return roomId;
  });
  await publishCurrentProgress(context, roomId);
}

/** Removes the room for everyone, deletes its media and refunds its unfinished purchases. */
export async function removeStory(context: AppContext, request: OperatorRequest): Promise<void> {
  const roomId = request.targetId;
  const refundedAssets = await runAuditedAction(
    context,
    'removeStory',
    request,
    async (transaction) => {
      const { seedMediaId } = await lockUnremovedRoom(transaction, roomId);
      await transaction
        .update(rooms)
        .set({ removedAt: sql`now()` })
        .where(eq(rooms.id, roomId));
      if (seedMediaId) {
        await transaction.delete(uploads).where(eq(uploads.mediaId, seedMediaId));
        await enqueueMediaDeletion(transaction, [seedMediaId]);
      }
      await resolveReports(transaction, roomId, 'removed');
      const pendingAssets = await listPendingAssets(transaction, roomId, assetKind.enumValues);
      for (const { id } of pendingAssets) await failAsset(transaction, id);
      await withdrawDerivedContent(transaction, roomId);
      return pendingAssets;
    },
  );
  for (const asset of refundedAssets) publishRefund(context, asset);
}

export function removeRemix(context: AppContext, request: OperatorRequest): Promise<void> {
  const { targetId } = request;
  return runAuditedAction(context, 'removeRemix', request, async (transaction) => {
    const isTarget = and(eq(assets.id, targetId), eq(assets.kind, 'remix'));
    const { roomId } = getTargetRow(
      await transaction.select().from(assets).where(isTarget),
      'remix',
      targetId,
    );
    await lockRoomRow(transaction, roomId);
    await transaction.delete(assets).where(isTarget);
    const deletedTracks = await transaction
      .delete(tracks)
      .where(eq(tracks.id, targetId))
      .returning();
    await enqueueMediaDeletion(
      transaction,
      deletedTracks.map(({ audioMediaId }) => audioMediaId),
    );
    await resolveReports(transaction, roomId, 'removed', eq(reports.targetId, targetId));
  });
}
