import type { Executor } from '../db/database.js';
import { enqueueJob, type Job } from '../jobs/job.js';
import { findStory, type StoryRevision } from '../reveals/story.js';
import { updateReveal } from '../reveals/updateReveal.js';
import { tracks } from '../tracks/tables.js';
import { findPendingAsset, listPendingAssets, refundAsset, settleAsset } from './pendingAssets.js';
import { getAssetMediaIds, RENDERER_BY_ASSET_KIND } from './renderAsset.js';
import type { AssetKind, AssetRow } from './tables.js';

const renderAssetJob: Job<StoryRevision & { assetId: string }> = {
  name: 'renderAsset',
  queue: 'asset',
  maxAttempts: 3,

  async run(context, { assetId, ...storyRevision }) {
    const asset = await findPendingAsset(context.database, assetId);
    const story = await findStory(context.database, storyRevision);
    if (!asset || !story) return;

    const { content, track } = await RENDERER_BY_ASSET_KIND[asset.kind](context, story, asset);
    await updateReveal(context, storyRevision, {
      mediaIds: track ? [track.audioMediaId] : getAssetMediaIds(content),
      requesterId: asset.requestedBy,
      async apply(transaction, { roomId }) {
        const settled = await settleAsset(transaction, assetId, { ...content, status: 'ready' });
        if (settled && track) {
          await transaction
            .insert(tracks)
            .values({ ...track, id: assetId, roomId, createdBy: settled.requestedBy });
        }
        return settled !== undefined;
      },
    });
  },

  async handleFailure(context, { assetId, ...storyRevision }) {
    const asset = await findPendingAsset(context.database, assetId);
    if (asset) await refundAsset(context, storyRevision, asset);
  },
};

export function enqueueAssetJob(
  transaction: Executor,
  { id: assetId, roomId, requestedBy }: AssetRow,
  revision: number,
): Promise<void> {
  return enqueueJob(
    transaction,
    renderAssetJob,
    { assetId, roomId, revision },
    { userId: requestedBy },
  );
}

/** Restarts the assets that were withdrawn with an earlier revision, at no cost. */
export async function enqueuePendingAssetJobs(
  transaction: Executor,
  { roomId, revision }: StoryRevision,
  kinds: AssetKind[],
): Promise<void> {
  for (const asset of await listPendingAssets(transaction, roomId, kinds)) {
    await enqueueAssetJob(transaction, asset, revision);
  }
}

export const assetJobs: Job[] = [renderAssetJob];
