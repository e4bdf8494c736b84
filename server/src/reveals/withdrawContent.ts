import { and, eq, sql } from 'drizzle-orm';
import { getAssetMediaIds } from '../assets/renderAsset.js';
import { assets } from '../assets/tables.js';
import type { Executor } from '../db/database.js';
import { enqueueMediaDeletion } from '../media/jobs.js';
import { tracks } from '../tracks/tables.js';
import { getCoverMediaIds } from './coverJob.js';
import type { StoryRevision } from './story.js';
import { awards, reveals } from './tables.js';

/**
 * Deletes all that was generated from a story's text and starts a new revision, which makes the
 * jobs in progress discard their results. Call it with the room's row locked. Returns `null` if
 * the story is not complete.
 */
export async function withdrawDerivedContent(
  transaction: Executor,
  roomId: string,
): Promise<StoryRevision | null> {
  const [reveal] = await transaction.select().from(reveals).where(eq(reveals.roomId, roomId));
  if (!reveal) return null;

  const isReadyAsset = and(eq(assets.roomId, roomId), eq(assets.status, 'ready'));
  const readyAssets = await transaction.select().from(assets).where(isReadyAsset);
  const deletedTracks = await transaction
    .delete(tracks)
    .where(eq(tracks.roomId, roomId))
    .returning();
  await transaction.delete(awards).where(eq(awards.roomId, roomId));
  await transaction
    .update(assets)
    .set({ status: 'pending', images: [], videoMediaId: null, posterMediaId: null })
    .where(isReadyAsset);
  await transaction
    .update(reveals)
    .set({
      revision: sql`${reveals.revision} + 1`,
      title: null,
      recap: null,
      cover: null,
      coverStatus: 'pending',
      songStatus: 'pending',
    })
    .where(eq(reveals.roomId, roomId));
  await enqueueMediaDeletion(transaction, [
    ...(reveal.cover ? getCoverMediaIds(reveal.cover) : []),
    ...deletedTracks.map(({ audioMediaId }) => audioMediaId),
    ...readyAssets.flatMap(getAssetMediaIds),
  ]);
  return { roomId, revision: reveal.revision + 1 };
}
