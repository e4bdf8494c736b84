import { randomUUID } from 'node:crypto';
import { enqueueAssetJob } from '../assets/jobs.js';
import { assets } from '../assets/tables.js';
import type { AppContext } from '../context.js';
import { getSingleRow, runInTransaction } from '../db/database.js';
import { claimIdempotencyKey } from '../http/idempotency.js';
import { ApiError } from '../http/problem.js';
import { getRevealRow } from '../reveals/story.js';
import { getRevealedRoom, lockRoomRow } from '../rooms/access.js';
import { addLedgerEntry, lockCreditAccount } from './ledger.js';
import { CREDIT_COSTS } from './prices.js';
import type { SpendRequest, SpendResult } from './schemas.js';

async function parseRemixStyle({ generator }: AppContext, style: unknown): Promise<string> {
  const styleIds = (await generator.listRemixStyles()).map(({ id }) => id);
  const styleId = styleIds.find((id) => id === style);
  if (!styleId) throw new ApiError('REQUEST_INVALID', `style: expected ${styleIds.join(', ')}`);
  return styleId;
}

/** The debit, its ledger entry and the job commit together or not at all. */
export async function spendCredits(
  context: AppContext,
  userId: string,
  request: SpendRequest,
  idempotencyKey: string | undefined,
): Promise<SpendResult> {
  const { roomId, kind } = request;
  const cost = CREDIT_COSTS[kind];
  const style = kind === 'remix' ? await parseRemixStyle(context, request.style) : null;
  await getRevealedRoom(context.database, roomId, userId);

  return runInTransaction(context.database, async (transaction) => {
    await lockRoomRow(transaction, roomId);
    const user = await lockCreditAccount(transaction, userId);
    const result = { assetId: randomUUID(), credits: user.credits - cost };
    const earlierResult = await claimIdempotencyKey(
      transaction,
      { userId, scope: `spend:${roomId}:${kind}`, key: idempotencyKey },
      result,
    );
    if (earlierResult) return earlierResult;

    if (!user.pro) throw new ApiError('PRO_REQUIRED', `kind ${kind} requires a Pro subscription`);
    if (user.credits < cost) {
      throw new ApiError('INSUFFICIENT_CREDITS', `cost is ${cost}; credits is ${user.credits}`);
    }
    const reveal = await getRevealRow(transaction, roomId);
    if (reveal.title === null || (kind === 'video' && reveal.songStatus !== 'ready')) {
      throw new ApiError('SONG_NOT_READY', `songStatus is ${reveal.songStatus}; expected ready`);
    }

    const asset = getSingleRow(
      await transaction
        .insert(assets)
        .values({ id: result.assetId, roomId, kind, style, requestedBy: userId })
        .returning(),
    );
    await addLedgerEntry(transaction, { userId, delta: -cost, reason: kind, assetId: asset.id });
    await enqueueAssetJob(transaction, asset, reveal.revision);
    return result;
  });
}
