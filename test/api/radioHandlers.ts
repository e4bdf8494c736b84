import { randomUUID } from 'node:crypto';

import type { LyricLine } from '@/api/tracks';
import type { Track, User } from '@/api/types';

import { FAKE_AUDIO_DURATION_SEC } from '../fakeAudio';
import type { FakeServer } from './fakeServer';
import { defineHandler, Refusal } from './handler';
import { buildStoryTrack, getStoredReveal } from './revealedStory';

export const RADIO_PAGE_SIZE = 5;
const AUTO_DJ_BATCH_SIZE = 2;

interface StoredRadio {
  /** Newest first. */
  tracks: Track[];
  favoriteIds: Set<string>;
  autoDjPickCount: number;
}

const radiosByServer = new WeakMap<FakeServer, StoredRadio>();

export function buildDefaultTaste(): User['tasteVector'] {
  return { happy: 1, dark: 1, absurd: 1, tender: 1, epic: 1, chill: 1 };
}

/** Each word lasts one second. */
function buildLyricLine(text: string, startSec: number): LyricLine {
  const wordTimings = text.split(' ').map((word, index) => ({
    text: word,
    startMs: (startSec + index) * 1000,
    endMs: (startSec + index + 1) * 1000,
  }));
  const startMs = startSec * 1000;
  return {
    text,
    section: 'verse',
    startMs,
    endMs: startMs + wordTimings.length * 1000,
    wordTimings,
  };
}

const LYRICS = [
  buildLyricLine('Eight arms and a clipboard', 2),
  buildLyricLine('She counted every teapot', 10),
];

function getStoredRadio(server: FakeServer): StoredRadio {
  const radio = radiosByServer.get(server) ?? {
    tracks: [],
    favoriteIds: new Set(),
    autoDjPickCount: 0,
  };
  radiosByServer.set(server, radio);
  return radio;
}

/** Appends "Song 1", then "Song 2" and so on, with the audio path `/media/song-1.m4a`. */
export function addRadioTrack(server: FakeServer, overrides: Partial<Track> = {}): Track {
  const { tracks } = getStoredRadio(server);
  const track = buildStoryTrack(randomUUID(), {
    title: `Song ${tracks.length + 1}`,
    audioUrl: `/media/song-${tracks.length + 1}.m4a`,
    durationSec: FAKE_AUDIO_DURATION_SEC,
    ...overrides,
  });
  tracks.push(track);
  return track;
}

function listAllTracks(server: FakeServer): Track[] {
  const storyTracks = [...server.rooms.values()].flatMap((room) => getStoredReveal(room).tracks);
  return [...getStoredRadio(server).tracks, ...storyTracks];
}

function buildPage(tracks: Track[], query: URLSearchParams) {
  const start = Number(query.get('cursor'));
  const end = start + RADIO_PAGE_SIZE;
  return { items: tracks.slice(start, end), nextCursor: end < tracks.length ? String(end) : null };
}

export const radioHandlers = [
  defineHandler('get', '/radio', ({ server, query }) => {
    const tracks = getStoredRadio(server).tracks.filter(
      ({ mood }) => mood === (query.get('mood') ?? mood),
    );
    if (query.get('sort') === 'trending')
      tracks.sort((first, second) => second.trendScore - first.trendScore);
    return buildPage(tracks, query);
  }),
  defineHandler('get', '/radio/auto-dj', ({ server, user }) => {
    if (!user.pro) throw new Refusal(403, 'PRO_REQUIRED');
    const radio = getStoredRadio(server);
    const picks = Array.from(
      { length: AUTO_DJ_BATCH_SIZE },
      () => radio.tracks[radio.autoDjPickCount++ % radio.tracks.length],
    );
    return { items: picks.filter((track) => track !== undefined) };
  }),
  defineHandler('get', '/tracks/{id}', ({ server, params }) => {
    const tracks = listAllTracks(server);
    const track = tracks.find(({ id }) => id === params.id);
    if (!track) throw new Refusal(404, 'NOT_FOUND');
    return {
      ...track,
      lyrics: LYRICS,
      isFavorite: getStoredRadio(server).favoriteIds.has(track.id),
      versions: tracks.filter(({ roomId }) => roomId === track.roomId),
    };
  }),
  defineHandler('post', '/tracks/{id}/plays', () => undefined),
  defineHandler('put', '/tracks/{id}/favorite', ({ server, params, body }) => {
    const { favoriteIds } = getStoredRadio(server);
    if (body.isFavorite) favoriteIds.add(params.id);
    else favoriteIds.delete(params.id);
    return undefined;
  }),
  defineHandler('get', '/me/favorites', ({ server, query }) =>
    buildPage(
      listAllTracks(server).filter(({ id }) => getStoredRadio(server).favoriteIds.has(id)),
      query,
    ),
  ),
  defineHandler('delete', '/me/taste', ({ user }) => {
    user.tasteVector = buildDefaultTaste();
    return undefined;
  }),
];
