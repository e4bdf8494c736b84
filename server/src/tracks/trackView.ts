import { eq, sql, type SQL } from 'drizzle-orm';
import type { Executor } from '../db/database.js';
import { ORIGINAL_STYLE } from '../generator/generator.js';
import { getMediaUrl, getOptionalMediaUrl } from '../media/mediaStorage.js';
import { reveals, type RevealRow } from '../reveals/tables.js';
import type { Track } from './schemas.js';
import { tracks } from './tables.js';

/** Needs a join with `reveals`. Leaves out the lyrics, which are most of a row's size. */
export const trackColumns = {
  id: tracks.id,
  roomId: tracks.roomId,
  style: tracks.style,
  styleName: tracks.styleName,
  audioMediaId: tracks.audioMediaId,
  durationSec: tracks.durationSec,
  mood: tracks.mood,
  plays: tracks.plays,
  trendScore: tracks.trendScore,
  waveformPeaks: tracks.waveformPeaks,
  createdAt: tracks.createdAt,
  title: reveals.title,
  writerCount: reveals.writerCount,
  cover: reveals.cover,
};

export type TrackRow = Pick<typeof tracks.$inferSelect & RevealRow, keyof typeof trackColumns>;

export function buildTrack({ audioMediaId, cover, title, createdAt, ...fields }: TrackRow): Track {
  return {
    ...fields,
    title: title ?? '',
    audioUrl: getMediaUrl(audioMediaId),
    coverUrl: getOptionalMediaUrl(cover?.imageMediaId),
    thumbnailUrl: getOptionalMediaUrl(cover?.thumbnailMediaId),
    placeholderHash: cover?.placeholderHash ?? null,
    dominantColor: cover?.dominantColor ?? null,
    createdAt: createdAt.toISOString(),
  };
}

interface TrackSelection {
  where: SQL | undefined;
  orderBy?: SQL[];
  limit?: number;
}

/** Checks no access: the caller does, or `where` selects radio tracks only. */
export function selectTrackRows(
  executor: Executor,
  { where, orderBy = [], limit }: TrackSelection,
): Promise<TrackRow[]> {
  const query = executor
    .select(trackColumns)
    .from(tracks)
    .innerJoin(reveals, eq(reveals.roomId, tracks.roomId))
    .where(where)
    .orderBy(...orderBy);
  return limit === undefined ? query : query.limit(limit);
}

export async function listRoomTracks(executor: Executor, roomId: string): Promise<Track[]> {
  const rows = await selectTrackRows(executor, {
    where: eq(tracks.roomId, roomId),
    orderBy: [sql`${tracks.style} <> ${ORIGINAL_STYLE}`, sql`${tracks.createdAt}`],
  });
  return rows.map(buildTrack);
}
