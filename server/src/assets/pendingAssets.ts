import { and, eq, inArray } from 'drizzle-orm';
import type { AppContext } from '../context.js';
import { addLedgerEntry, lockCreditAccount } from '../credits/ledger.js';
import { CREDIT_COSTS } from '../credits/prices.js';
import type { Executor } from '../db/database.js';
import type { StoryRevision } from '../reveals/story.js';
import { updateReveal } from '../reveals/updateReveal.js';
import { assets, type AssetKind, type AssetRow } from './tables.js';

/** Ordered by requester, which is the order in which a transaction must lock several users. */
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
    )
    .orderBy(assets.requestedBy);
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

/** Call it with the room's row locked. Returns `undefined` if the asset is no longer pending. */
export async function failAsset(
  transaction: Executor,
  assetId: string,
): Promise<AssetRow | undefined> {
  const asset = await settleAsset(transaction, assetId, { status: 'failed' });
  if (asset?.requestedBy) {
    const { requestedBy: userId, kind } = asset;
    await lockCreditAccount(transaction, userId);
    await addLedgerEntry(transaction, {
      userId,
      delta: CREDIT_COSTS[kind],
      reason: 'refund',
      assetId,
    });
  }
  return asset;
}

export function publishRefund(
  { events }: AppContext,
  { roomId, kind, requestedBy }: AssetRow,
): void {
  if (!requestedBy) return;
  events.publishEvent([requestedBy], {
    type: 'credits.refunded',
    roomId,
    kind,
    amount: CREDIT_COSTS[kind],
  });
}

export async function refundAsset(
  context: AppContext,
  storyRevision: StoryRevision,
  asset: AssetRow,
): Promise<void> {
  const isRefunded = await updateReveal(context, storyRevision, {
    requesterId: asset.requestedBy,
    apply: async (transaction) => (await failAsset(transaction, asset.id)) !== undefined,
  });
  if (isRefunded) publishRefund(context, asset);
}
