import { eq, sql } from 'drizzle-orm';
import type { Executor } from '../db/database.js';
import { ORIGINAL_STYLE } from '../generator/generator.js';
import { getMediaUrl, getOptionalMediaUrl } from '../media/mediaStorage.js';
import { reveals } from '../reveals/tables.js';
import type { Track } from './schemas.js';
import { tracks } from './tables.js';

export async function listRoomTracks(executor: Executor, roomId: string): Promise<Track[]> {
  const rows = await executor
    .select({ track: tracks, reveal: reveals })
    .from(tracks)
    .innerJoin(reveals, eq(reveals.roomId, tracks.roomId))
    .where(eq(tracks.roomId, roomId))
    .orderBy(sql`${tracks.style} <> ${ORIGINAL_STYLE}`, tracks.createdAt);
  return rows.map(({ track, reveal }) => ({
    id: track.id,
    roomId: track.roomId,
    title: reveal.title ?? '',
    style: track.style,
    styleName: track.styleName,
    audioUrl: getMediaUrl(track.audioMediaId),
    durationSec: track.durationSec,
    mood: track.mood,
    plays: track.plays,
    writerCount: reveal.writerCount,
    coverUrl: getOptionalMediaUrl(reveal.cover?.imageMediaId),
    thumbnailUrl: getOptionalMediaUrl(reveal.cover?.thumbnailMediaId),
    placeholderHash: reveal.cover?.placeholderHash ?? null,
    dominantColor: reveal.cover?.dominantColor ?? null,
    waveformPeaks: track.waveformPeaks,
    createdAt: track.createdAt.toISOString(),
  }));
}
