import { expect } from '@playwright/test';
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import type { Room, Schemas, Track } from '@/api/types';

import { createGuest, fetchRoom, getBody, type Guest } from '../support/guest';

/** Real responses about the dev server's demo stories, from which scenes derive their states. */
interface Samples {
  token: string;
  /** A revealed story. */
  story: Room;
  reveal: Schemas['Reveal'];
  track: Track;
  /** All revealed stories, and one track of each. */
  stories: Room[];
  tracks: Track[];
}

const SAMPLES_PATH = path.join(__dirname, '../../.artifacts/screenshot-samples.json');
const DEMO_SONG_COUNT = 5;
const DEMO_TIMEOUT_MS = 300_000;
const FEATURED_SEED_PATTERN = /dragon/;

async function fetchDemoTracks({ api }: Guest): Promise<Track[]> {
  const { items } = await getBody(api.GET('/radio', { params: { query: { sort: 'new' } } }));
  return items.filter(
    (track) => track.writerCount > 0 && track.styleName === null && track.coverUrl,
  );
}

export async function fetchSamples(): Promise<Samples> {
  const guest = await createGuest();
  await expect
    .poll(async () => (await fetchDemoTracks(guest)).length, { timeout: DEMO_TIMEOUT_MS })
    .toBeGreaterThanOrEqual(DEMO_SONG_COUNT);
  const tracks = await fetchDemoTracks(guest);
  const stories = await Promise.all(tracks.map(({ roomId }) => fetchRoom(guest, roomId)));
  const story = stories.find(({ seedText }) => FEATURED_SEED_PATTERN.test(seedText));
  const track = tracks.find(({ roomId }) => roomId === story?.id);
  if (!story || !track)
    throw new Error(`No demo story on the radio matches ${FEATURED_SEED_PATTERN}.`);
  const reveal = await getBody(
    guest.api.GET('/rooms/{id}/reveal', { params: { path: { id: story.id } } }),
  );
  return { token: guest.token, story, reveal, track, stories, tracks };
}

export function writeSamples(samples: Samples): void {
  mkdirSync(path.dirname(SAMPLES_PATH), { recursive: true });
  writeFileSync(SAMPLES_PATH, JSON.stringify(samples));
}

export function readSamples(): Samples {
  return JSON.parse(readFileSync(SAMPLES_PATH, 'utf8'));
}
