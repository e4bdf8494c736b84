import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import {
  checkStrongBeatNotes,
  getChorusSignature,
} from '../../../scripts/evaluation/song/measurements.js';
import { computeMean } from '../../../scripts/evaluation/statistics.js';
import { MOODS, type SongInput } from '../../../src/generator/generator.js';
import type { Score } from '../../../src/generator/song/composition/score.js';
import { planSong } from '../../../src/generator/song/songPlan.js';
import { createSongInput } from './songInput.js';

function listLines(score: Score, section: string) {
  return score.lines.filter((line) => line.section === section);
}

function listPitches(score: Score, section: string) {
  return listLines(score, section).flatMap(({ notes }) => notes.map(({ pitch }) => pitch));
}

async function expectValidPlan(input: SongInput) {
  const { lyrics, timeline } = await planSong(input);
  const timesMs = lyrics.flatMap(({ wordTimings }) =>
    wordTimings.flatMap(({ startMs, endMs }) => [startMs, endMs]),
  );
  expect(timeline.durationSec).toBeGreaterThanOrEqual(60);
  expect(timeline.durationSec).toBeLessThanOrEqual(120);
  expect(timesMs).toEqual(timesMs.toSorted((first, second) => first - second));
  expect(timesMs.at(-1)).toBeLessThan(timeline.durationSec * 1000);
}

describe.each(MOODS)('a %s song', async (mood) => {
  const { score } = await planSong(createSongInput({ mood, randomSeed: MOODS.indexOf(mood) }));
  const notes = score.lines.flatMap((line) => line.notes);

  test('puts chord tones on at least 80% of strong beats', () => {
    expect(computeMean(checkStrongBeatNotes(score).map(Number))).toBeGreaterThanOrEqual(0.8);
  });

  test('puts stressed syllables on beats at least twice as often as unstressed ones', () => {
    const getOnBeatShare = (isStressed: boolean) =>
      computeMean(
        notes
          .filter((note) => note.isStressed === isStressed)
          .map(({ step }) => Number(step % 4 === 0)),
      );

    expect(getOnBeatShare(true)).toBeGreaterThan(2 * getOnBeatShare(false));
  });

  test('sings the chorus higher than the verses', () => {
    expect(computeMean(listPitches(score, 'chorus'))).toBeGreaterThan(
      computeMean(listPitches(score, 'verse')) + 2,
    );
  });

  test('sings the opening melody of the chorus at least four times', () => {
    const melodies = listLines(score, 'chorus').map((line) =>
      line.notes.map(({ pitch }) => pitch).join(),
    );

    expect(melodies.filter((melody) => melody === melodies[0]).length).toBeGreaterThanOrEqual(4);
  });

  test('holds a stressed last syllable for at least a beat', () => {
    const durations = score.lines
      .map((line) => line.notes.at(-1)!)
      .filter(({ isStressed }) => isStressed)
      .map(({ durationSteps }) => durationSteps);

    expect(Math.min(...durations)).toBeGreaterThanOrEqual(4);
  });

  test('rests for at least an eighth note between lines', () => {
    const restSteps = score.lines.slice(1).map((line, index) => {
      const { step, durationSteps } = score.lines[index]!.notes.at(-1)!;
      return line.notes[0]!.step - step - durationSteps;
    });

    expect(Math.min(...restSteps)).toBeGreaterThanOrEqual(2);
  });

  test('ends on the tonic', () => {
    expect(notes.at(-1)!.pitch).toBe(score.tonicPitch);
  });
});

describe('planSong', () => {
  test('keeps the lyrics and melody in a remix', async () => {
    const original = await planSong(createSongInput());

    const remix = await planSong(createSongInput({ style: 'metal', arrangementSeed: 9 }));

    expect(remix.score).toEqual(original.score);
  });

  test('writes a different chorus for each randomSeed', async () => {
    const plans = await Promise.all(
      Array.from({ length: 20 }, (_, randomSeed) => planSong(createSongInput({ randomSeed }))),
    );

    expect(new Set(plans.map(({ score }) => getChorusSignature(score))).size).toBe(plans.length);
  });

  test('rejects an unknown style', async () => {
    await expect(planSong(createSongInput({ style: '../originals/dark' }))).rejects.toThrow(
      /style must be one of/,
    );
  });

  test.each([
    ['one-word sentences', Array(5).fill('No.'), 'metal'],
    ['50 sentences of 30 long words', Array(50).fill('unbelievable '.repeat(30)), 'lofi'],
    ['one 300-character word', Array(5).fill('9'.repeat(300)), 'jazz'],
    ['Chinese without spaces', Array(5).fill('从前有一只猫它住在月亮上'.repeat(25)), 'lofi'],
    ['nothing pronounceable', Array(5).fill('?!'), 'reggae'],
  ])('plans a song of 60 to 120 s for %s', async (_, sentences, style) => {
    await expectValidPlan(createSongInput({ sentences, title: sentences[0], style }));
  });

  test('plans a song of 60 to 120 s for arbitrary text', async () => {
    const textArbitrary = fc.string({ unit: 'grapheme', maxLength: 12 });
    await fc.assert(
      fc.asyncProperty(
        fc.array(textArbitrary, { minLength: 1, maxLength: 6 }),
        textArbitrary,
        (sentences, title) => expectValidPlan(createSongInput({ sentences, title })),
      ),
      { numRuns: 15, seed: 1 },
    );
  });
});
