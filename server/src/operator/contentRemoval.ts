import { and, eq, gt, ne, or, sql } from 'drizzle-orm';
import { listPendingAssets, refundAsset } from '../assets/pendingAssets.js';
import { assetKind, assets } from '../assets/tables.js';
import type { AppContext } from '../context.js';
import { enqueueJob } from '../jobs/job.js';
import { enqueueMediaDeletion } from '../media/jobs.js';
import { uploads } from '../media/tables.js';
import { reports } from '../reports/tables.js';
import { writeSummaryJob } from '../reveals/summaryJob.js';
import { withdrawDerivedContent } from '../reveals/withdrawContent.js';
import { lockRoomRow } from '../rooms/access.js';
import { publishCurrentProgress } from '../rooms/roomEvents.js';
import { rooms, sentences } from '../rooms/tables.js';
import { tracks } from '../tracks/tables.js';
import { getTargetRow, runAuditedAction, type OperatorRequest } from './audit.js';
import { resolveReports } from './reportReview.js';

/** Regenerates the summary, awards, cover, songs, illustrations and clips without the sentence. */
export async function removeSentence(context: AppContext, request: OperatorRequest): Promise<void> {
  const { targetId } = request;
  const roomId = await runAuditedAction(context, 'removeSentence', request, async (transaction) => {
    const { roomId, index } = getTargetRow(
      await transaction.select().from(sentences).where(eq(sentences.id, targetId)),
      'sentence',
      targetId,
    );
    await lockRoomRow(transaction, roomId);
    // The narrator's later sentences can repeat the removed words.
    const isLaterNarratorSentence = and(gt(sentences.index, index), ne(sentences.kind, 'human'));
    await transaction
      .update(sentences)
      .set({ removedAt: sql`now()` })
      .where(
        and(eq(sentences.roomId, roomId), or(eq(sentences.id, targetId), isLaterNarratorSentence)),
      );
    const newRevision = await withdrawDerivedContent(transaction, roomId);
    if (newRevision) await enqueueJob(transaction, writeSummaryJob, newRevision);
    await resolveReports(transaction, roomId, 'removed', eq(reports.targetId, targetId));
    return roomId;
  });
  await publishCurrentProgress(context, roomId);
}

/** Removes the room for everyone, deletes its media and refunds its unfinished purchases. */
export async function removeStory(context: AppContext, request: OperatorRequest): Promise<void> {
  const roomId = request.targetId;
  const { pendingAssets, newRevision } = await runAuditedAction(
    context,
    'removeStory',
    request,
    async (transaction) => {
      const { seedMediaId } = getTargetRow(
        await transaction
          .update(rooms)
          .set({ removedAt: sql`now()` })
          .where(eq(rooms.id, roomId))
          .returning(),
        'room',
        roomId,
      );
      if (seedMediaId) {
        await transaction.delete(uploads).where(eq(uploads.mediaId, seedMediaId));
        await enqueueMediaDeletion(transaction, [seedMediaId]);
      }
      await resolveReports(transaction, roomId, 'removed');
      return {
        pendingAssets: await listPendingAssets(transaction, roomId, assetKind.enumValues),
        newRevision: await withdrawDerivedContent(transaction, roomId),
      };
    },
  );
  if (!newRevision) return;
  for (const asset of pendingAssets) await refundAsset(context, newRevision, asset);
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
