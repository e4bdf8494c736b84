import { and, eq } from 'drizzle-orm';
import type { Executor } from '../db/database.js';
import type { TrackDetail } from '../tracks/schemas.js';
import { tracks } from '../tracks/tables.js';
import { canViewTrack, createTrackNotFoundError } from '../tracks/trackAccess.js';
import { listRoomTracks } from '../tracks/trackView.js';
import { favorites } from './tables.js';

export async function getTrackDetail(
  executor: Executor,
  userId: string,
  trackId: string,
): Promise<TrackDetail> {
  const [row] = await executor
    .select({
      id: tracks.id,
      roomId: tracks.roomId,
      lyrics: tracks.lyrics,
      favoritedAt: favorites.createdAt,
    })
    .from(tracks)
    .leftJoin(favorites, and(eq(favorites.trackId, tracks.id), eq(favorites.userId, userId)))
    .where(and(eq(tracks.id, trackId), canViewTrack(userId)));
  if (!row) throw createTrackNotFoundError();

  const versions = await listRoomTracks(executor, row.roomId);
  const track = versions.find(({ id }) => id === row.id);
  if (!track) throw createTrackNotFoundError();
  return { ...track, lyrics: row.lyrics, isFavorite: row.favoritedAt !== null, versions };
}
