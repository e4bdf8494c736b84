import { randomUUID } from 'node:crypto';

import type { Asset } from '@/api/assets';
import type { Reveal } from '@/api/reveals';
import type { Schemas } from '@/api/types';

import type { FakeServer } from './fakeServer';
import { appendSentence, type StoredRoom, type StoredSentence } from './storedRoom';

export const STORY_TITLE = 'The Invoice at Sea';

const revealsByRoom = new WeakMap<StoredRoom, Reveal>();

export interface RevealedStory {
  room: StoredRoom;
  reveal: Reveal;
}

/** Returns the room's mutable reveal, which is pending until a test fills it in. */
export function getStoredReveal(room: StoredRoom): Reveal {
  const reveal = revealsByRoom.get(room) ?? {
    roomId: room.id,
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
    awards: { gold: null, silver: null, bronze: null },
    citations: { gold: null, silver: null, bronze: null },
    likes: [],
    tracks: [],
    assets: [],
    shareUrl: null,
  };
  revealsByRoom.set(room, reveal);
  return reveal;
}

/** `position` starts at 1, as on the screen. */
export function getSentence(room: StoredRoom, position: number): StoredSentence {
  const sentence = room.sentences[position - 1];
  if (!sentence) throw new RangeError(`position ${position} exceeds the room's sentence count.`);
  return sentence;
}

export function buildStoryTrack(
  roomId: string,
  overrides: Partial<Schemas['Track']> = {},
): Schemas['Track'] {
  return {
    id: randomUUID(),
    roomId,
    title: STORY_TITLE,
    style: 'original',
    styleName: null,
    audioUrl: '/media/song.m4a',
    durationSec: 92,
    mood: 'absurd',
    plays: 0,
    trendScore: 0,
    writerCount: 4,
    coverUrl: '/media/cover.jpg',
    thumbnailUrl: '/media/thumbnail.jpg',
    placeholderHash: null,
    dominantColor: '#5B21B6',
    waveformPeaks: [0.2, 0.8, 0.5],
    createdAt: new Date().toISOString(),
    ...overrides,
  };
}

export function buildAsset(overrides: Partial<Asset> & Pick<Asset, 'kind'>): Asset {
  return {
    id: randomUUID(),
    style: null,
    status: 'ready',
    isRequester: true,
    url: null,
    posterUrl: null,
    images: [],
    createdAt: new Date().toISOString(),
    ...overrides,
  };
}

/** Reveals a five-sentence `room`, with gold, silver and bronze on sentences 2, 3 and 4. */
export function revealStory(room: StoredRoom, overrides: Partial<Reveal> = {}): Reveal {
  const content: Partial<Reveal> = {
    status: 'ready',
    coverStatus: 'ready',
    songStatus: 'ready',
    title: STORY_TITLE,
    recap: 'Nobody paid.',
    mood: 'absurd',
    coverUrl: '/media/cover.jpg',
    artworkUrl: '/media/artwork.jpg',
    awards: {
      gold: getSentence(room, 2).id,
      silver: getSentence(room, 3).id,
      bronze: getSentence(room, 4).id,
    },
    citations: { gold: 'For nerve.', silver: 'For timing.', bronze: 'For attending.' },
    tracks: [buildStoryTrack(room.id)],
    shareUrl: `https://balladry.test/stories/${room.id}`,
  };
  const reveal = Object.assign(getStoredReveal(room), content, overrides);
  Object.assign(room, { status: 'revealed', title: reveal.title, mood: reveal.mood });
  return reveal;
}

/** Adds a `complete` room of five sentences, the last of them by `server.user`. */
export function addCompleteRoom(
  server: FakeServer,
  overrides: Partial<StoredRoom> = {},
): StoredRoom {
  const room = server.addRoom({ cap: 5, sentenceCount: 4, status: 'complete', ...overrides });
  appendSentence(room, 'Sentence 5.', server.user);
  return room;
}

export function addRevealedStory(
  server: FakeServer,
  overrides: { room?: Partial<StoredRoom>; reveal?: Partial<Reveal> } = {},
): RevealedStory {
  const room = addCompleteRoom(server, overrides.room);
  return { room, reveal: revealStory(room, overrides.reveal) };
}
