import { listAssets } from '../assets/assetView.js';
import type { AppContext } from '../context.js';
import type { AwardName } from '../generator/generator.js';
import { ApiError } from '../http/problem.js';
import { getOptionalMediaUrl } from '../media/mediaStorage.js';
import { getVisibleRoom } from '../rooms/access.js';
import { getStoryUrl } from '../sharing/links.js';
import { listRoomTracks } from '../tracks/trackView.js';
import { listLikes } from './likes.js';
import type { Reveal } from './schemas.js';
import { getRevealRow, listAwards } from './story.js';
import type { awards, RevealRow } from './tables.js';

const NO_AWARDS = { gold: null, silver: null, bronze: null };

/** What a `complete` room shows: nothing that derives from the hidden sentences. */
const PENDING_REVEAL: Omit<Reveal, 'roomId'> = {
  status: 'pending',
  coverStatus: 'pending',
  songStatus: 'pending',
  title: null,
  recap: null,
  mood: null,
  coverUrl: null,
  artworkUrl: null,
  placeholderHash: null,
  dominantColor: null,
  awards: NO_AWARDS,
  citations: NO_AWARDS,
  likes: [],
  tracks: [],
  assets: [],
  shareUrl: null,
};

function getRevealStatus({ coverStatus, songStatus }: RevealRow): Reveal['status'] {
  if (coverStatus === 'failed' || songStatus === 'failed') return 'partialFailed';
  return coverStatus === 'ready' && songStatus === 'ready' ? 'ready' : 'pending';
}

function indexByAwardName(
  rows: (typeof awards.$inferSelect)[],
  column: 'sentenceId' | 'citation',
): Record<AwardName, string | null> {
  return { ...NO_AWARDS, ...Object.fromEntries(rows.map((row) => [row.name, row[column]])) };
}

export async function getReveal(
  { database, config }: AppContext,
  userId: string,
  roomId: string,
): Promise<Reveal> {
  const room = await getVisibleRoom(database, roomId, userId);
  if (room.status === 'complete') return { roomId, ...PENDING_REVEAL };
  if (room.status !== 'revealed') {
    throw new ApiError(
      'ROOM_NOT_REVEALED',
      `status is ${room.status}; expected complete or revealed`,
    );
  }

  // Read first, so that the lists below contain whatever its statuses call ready.
  const reveal = await getRevealRow(database, roomId);
  const assets = await listAssets(database, roomId, userId);
  const [awardRows, likes, tracks] = await Promise.all([
    listAwards(database, roomId),
    listLikes(database, roomId, userId),
    listRoomTracks(database, roomId),
  ]);
  return {
    roomId,
    status: getRevealStatus(reveal),
    coverStatus: reveal.coverStatus,
    songStatus: reveal.songStatus,
    title: reveal.title,
    recap: reveal.recap,
    mood: reveal.mood,
    coverUrl: getOptionalMediaUrl(reveal.cover?.imageMediaId),
    artworkUrl: getOptionalMediaUrl(reveal.cover?.artworkMediaId),
    placeholderHash: reveal.cover?.placeholderHash ?? null,
    dominantColor: reveal.cover?.dominantColor ?? null,
    awards: indexByAwardName(awardRows, 'sentenceId'),
    citations: indexByAwardName(awardRows, 'citation'),
    likes,
    tracks,
    assets,
    shareUrl: room.isListed ? getStoryUrl(config, roomId) : null,
  };
}
