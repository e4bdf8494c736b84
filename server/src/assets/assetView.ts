import { and, eq, ne, or } from 'drizzle-orm';
import type { Executor } from '../db/database.js';
import { getMediaUrl, getOptionalMediaUrl } from '../media/mediaStorage.js';
import type { Asset } from './schemas.js';
import { assets } from './tables.js';

export async function listAssets(
  executor: Executor,
  roomId: string,
  userId: string,
): Promise<Asset[]> {
  const rows = await executor
    .select()
    .from(assets)
    .where(
      and(
        eq(assets.roomId, roomId),
        or(ne(assets.status, 'failed'), eq(assets.requestedBy, userId)),
      ),
    )
    .orderBy(assets.createdAt);
  return rows.map((row) => ({
    id: row.id,
    kind: row.kind,
    style: row.style,
    status: row.status,
    isRequester: row.requestedBy === userId,
    url: getOptionalMediaUrl(row.videoMediaId ?? row.images[0]?.mediaId),
    posterUrl: getOptionalMediaUrl(row.posterMediaId),
    images: row.images.map(({ mediaId, caption }) => ({ url: getMediaUrl(mediaId), caption })),
    createdAt: row.createdAt.toISOString(),
  }));
}
