import { describe, expect, test } from 'vitest';
import { MOODS, ORIGINAL_STYLE } from '../../../src/generator/generator.js';
import { arrangeBand, type Track } from '../../../src/generator/song/arrangement/arranger.js';
import { DRUM_KEYS } from '../../../src/generator/song/arrangement/drumKit.js';
import { listRemixStyles } from '../../../src/generator/song/arrangement/style.js';
import { convertStepToSeconds } from '../../../src/generator/song/composition/timeline.js';
import { planSong, type SongPlan } from '../../../src/generator/song/songPlan.js';
import { createSongInput } from './songInput.js';

const remixIds = (await listRemixStyles()).map(({ id }) => id);

/** Returns the events of a section's first bar. The margin allows for humanised timing. */
function listFirstBarEvents(plan: SongPlan, tracks: Track[], sectionId: string) {
  const { startStep } = plan.score.sections.find(({ id }) => id === sectionId)!;
  const startSec = convertStepToSeconds(plan.timeline, startStep - 0.4);
  const endSec = convertStepToSeconds(plan.timeline, startStep + 15.6);
  return tracks
    .flatMap(({ events }) => events)
    .filter((event) => event.startSec >= startSec && event.startSec < endSec);
}

function findTracks(plan: SongPlan, name: string) {
  return arrangeBand(plan).filter(({ part }) => part.name === name);
}

test('lists the eight remix styles', () => {
  expect(remixIds).toEqual(
    expect.arrayContaining([
      'jazz',
      'metal',
      'lofi',
      'synthwave',
      'country',
      'reggae',
      'orchestral',
      'chiptune',
    ]),
  );
});

describe.each([
  ...MOODS.map((mood) => ({ style: ORIGINAL_STYLE, mood })),
  ...remixIds.map((style) => ({ style, mood: 'dark' as const })),
])('$style, $mood', async (version) => {
  const plan = await planSong(createSongInput(version));
  const tracks = arrangeBand(plan);

  test('plays valid MIDI notes inside the song', () => {
    const invalidEvents = tracks
      .flatMap(({ events }) => events)
      .filter(
        ({ pitch, startSec, endSec }) =>
          !(Number.isInteger(pitch) && pitch >= 21 && pitch <= 108) ||
          !(startSec >= 0 && endSec > startSec && endSec < plan.timeline.durationSec),
      );

    expect(invalidEvents).toEqual([]);
  });

  test('plays more notes in the final chorus than in the first verse', () => {
    expect(listFirstBarEvents(plan, tracks, 'finalChorus').length).toBeGreaterThan(
      listFirstBarEvents(plan, tracks, 'verse').length,
    );
  });
});

test('opens with the hook on the lead instrument', async () => {
  const plan = await planSong(createSongInput());
  const hook = plan.score.lines.find(({ section }) => section === 'chorus')!.notes.slice(-4);

  const [lead] = findTracks(plan, 'hook');

  const pitchClasses = lead!.events.slice(0, 13).map(({ pitch }) => pitch % 12);
  expect(pitchClasses.join()).toContain(hook.map(({ pitch }) => pitch % 12).join());
});

test('swings the offbeat eighth notes in jazz', async () => {
  const { timeline } = await planSong(createSongInput({ style: 'jazz' }));

  const [beatSec, offbeatSec, nextBeatSec] = [0, 2, 4].map((step) =>
    convertStepToSeconds(timeline, step),
  );

  expect((offbeatSec! - beatSec!) / (nextBeatSec! - beatSec!)).toBeGreaterThan(0.6);
});

test('plays the kick drum on every sixteenth note of a metal chorus', async () => {
  const plan = await planSong(createSongInput({ style: 'metal' }));

  const events = listFirstBarEvents(plan, findTracks(plan, 'drums'), 'chorus');

  expect(events.filter(({ pitch }) => pitch === DRUM_KEYS.kick)).toHaveLength(16);
});

test('varies the arrangement with arrangementSeed', async () => {
  const first = await planSong(createSongInput({ arrangementSeed: 1 }));
  const second = await planSong(createSongInput({ arrangementSeed: 2 }));

  expect(arrangeBand(second)).not.toEqual(arrangeBand(first));
});
