import { and, desc, eq } from 'drizzle-orm';
import type { Executor } from '../db/database.js';
import { buildPage, createCursorCondition, PAGE_SIZE, type Page } from '../http/pagination.js';
import { reveals } from '../reveals/tables.js';
import type { Track } from '../tracks/schemas.js';
import { tracks } from '../tracks/tables.js';
import { canViewTrack, getVisibleTrack } from '../tracks/trackAccess.js';
import { buildTrack, trackColumns } from '../tracks/trackView.js';
import { favorites } from './tables.js';

export async function setFavorite(
  executor: Executor,
  userId: string,
  trackId: string,
  isFavorite: boolean,
): Promise<void> {
  await getVisibleTrack(executor, trackId, userId);
  if (isFavorite) {
    await executor.insert(favorites).values({ userId, trackId }).onConflictDoNothing();
  } else {
    await executor
      .delete(favorites)
      .where(and(eq(favorites.userId, userId), eq(favorites.trackId, trackId)));
  }
}

/** A favorite of a withdrawn story stays stored, and is listed again if the story returns. */
export async function listFavorites(
  executor: Executor,
  userId: string,
  cursor: string | undefined,
): Promise<Page<Track>> {
  const rows = await executor
    .select({ track: trackColumns, favoritedAt: favorites.createdAt })
    .from(favorites)
    .innerJoin(tracks, eq(tracks.id, favorites.trackId))
    .innerJoin(reveals, eq(reveals.roomId, tracks.roomId))
    .where(
      and(
        eq(favorites.userId, userId),
        canViewTrack(userId),
        createCursorCondition(favorites.createdAt, favorites.trackId, cursor),
      ),
    )
    .orderBy(desc(favorites.createdAt), desc(favorites.trackId))
    .limit(PAGE_SIZE + 1);
  return buildPage(
    rows,
    ({ track, favoritedAt }) => [favoritedAt, track.id],
    ({ track }) => buildTrack(track),
  );
}
