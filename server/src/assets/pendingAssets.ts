import { and, eq, inArray } from 'drizzle-orm';
import type { AppContext } from '../context.js';
import { addLedgerEntry, lockCreditAccount } from '../credits/ledger.js';
import { CREDIT_COSTS } from '../credits/prices.js';
import type { Executor } from '../db/database.js';
import type { StoryRevision } from '../reveals/story.js';
import { updateReveal } from '../reveals/updateReveal.js';
import { assets, type AssetKind, type AssetRow } from './tables.js';

export function listPendingAssets(
  executor: Executor,
  roomId: string,
  kinds: AssetKind[],
): Promise<AssetRow[]> {
  return executor
    .select()
    .from(assets)
    .where(
      and(eq(assets.roomId, roomId), eq(assets.status, 'pending'), inArray(assets.kind, kinds)),
    );
}

export async function findPendingAsset(
  executor: Executor,
  assetId: string,
): Promise<AssetRow | undefined> {
  const [asset] = await executor
    .select()
    .from(assets)
    .where(and(eq(assets.id, assetId), eq(assets.status, 'pending')));
  return asset;
}

/** Returns `undefined` if the asset is no longer pending, so each is settled exactly once. */
export async function settleAsset(
  transaction: Executor,
  assetId: string,
  columns: Partial<AssetRow> & { status: 'ready' | 'failed' },
): Promise<AssetRow | undefined> {
  const [asset] = await transaction
    .update(assets)
    .set(columns)
    .where(and(eq(assets.id, assetId), eq(assets.status, 'pending')))
    .returning();
  return asset;
}

export async function refundAsset(
  context: AppContext,
  storyRevision: StoryRevision,
  { id: assetId, roomId, kind, requestedBy }: AssetRow,
): Promise<void> {
  const amount = CREDIT_COSTS[kind];
  const isRefunded = await updateReveal(context, storyRevision, {
    requesterId: requestedBy,
    async apply(transaction) {
      const asset = await settleAsset(transaction, assetId, { status: 'failed' });
      const userId = asset?.requestedBy;
      if (userId) {
        await lockCreditAccount(transaction, userId);
        await addLedgerEntry(transaction, { userId, delta: amount, reason: 'refund', assetId });
      }
      return asset !== undefined;
    },
  });
  if (isRefunded && requestedBy) {
    context.events.publishEvent([requestedBy], { type: 'credits.refunded', roomId, kind, amount });
  }
}
