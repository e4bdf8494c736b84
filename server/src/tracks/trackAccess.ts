import { and, eq, sql, type SQL } from 'drizzle-orm';
import type { Executor } from '../db/database.js';
import { ApiError } from '../http/problem.js';
import { canViewRoom } from '../rooms/access.js';
import { tracks } from './tables.js';

/** The access predicate of every route that names a track. */
export function canViewTrack(userId: string): SQL<boolean> {
  return sql`exists (select from rooms
    where rooms.id = tracks.room_id and rooms.status = 'revealed' and ${canViewRoom(userId)})`;
}

/** A hidden track and a missing track give the same error. */
export function createTrackNotFoundError(): ApiError {
  return new ApiError('NOT_FOUND', 'No track that this user can view has this id');
}

export type VisibleTrack = Pick<
  typeof tracks.$inferSelect,
  'id' | 'roomId' | 'mood' | 'durationSec'
>;

export async function getVisibleTrack(
  executor: Executor,
  trackId: string,
  userId: string,
): Promise<VisibleTrack> {
  const [track] = await executor
    .select({
      id: tracks.id,
      roomId: tracks.roomId,
      mood: tracks.mood,
      durationSec: tracks.durationSec,
    })
    .from(tracks)
    .where(and(eq(tracks.id, trackId), canViewTrack(userId)));
  if (!track) throw createTrackNotFoundError();
  return track;
}
