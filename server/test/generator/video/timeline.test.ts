import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { SONG_SECTIONS } from '../../../src/generator/generator.js';
import { FRAMES_PER_SECOND, planTimeline } from '../../../src/generator/video/timeline.js';
import { createLyrics } from './songFixtures.js';

describe('planTimeline', () => {
  const lyrics = createLyrics(40_000, [
    'chorus',
    'verse',
    'chorus',
    'chorus',
    'chorus',
    'chorus',
    'outro',
  ]);

  it('starts just before the last chorus', () => {
    expect(planTimeline(lyrics, 72_000).songOffsetMs).toBe(47_300);
  });

  it('moves word timings onto the clip’s clock', () => {
    const [firstLine] = planTimeline(lyrics, 72_000).lyrics;

    expect(firstLine?.wordTimings[1]).toEqual({ text: 'crow', startMs: 1400, endMs: 2100 });
  });

  it('skips the start of the chorus to reach the song’s ending', () => {
    expect(planTimeline(lyrics, 80_000).songOffsetMs).toBe(51_300);
  });

  it('starts on an earlier line if the chorus is too near the end', () => {
    const lateLyrics = createLyrics(40_000, ['verse', 'verse', 'verse', 'chorus', 'chorus']);

    expect(planTimeline(lateLyrics, 65_000).songOffsetMs).toBe(43_300);
  });

  it('lasts 20 to 30 seconds, with shots in order, for any song', () => {
    const sectionLists = fc.array(fc.constantFrom(...SONG_SECTIONS), { maxLength: 30 });
    fc.assert(
      fc.property(sectionLists, fc.integer({ min: 1, max: 40_000 }), (sections, tailMs) => {
        const songLyrics = createLyrics(0, sections);

        const { frameCount, shotStartsMs, closingStartMs } = planTimeline(
          songLyrics,
          (songLyrics.at(-1)?.endMs ?? 0) + tailMs,
        );

        const cutsMs = [...shotStartsMs, closingStartMs];
        expect(frameCount / FRAMES_PER_SECOND).toBeGreaterThanOrEqual(20);
        expect(frameCount / FRAMES_PER_SECOND).toBeLessThanOrEqual(30);
        expect(cutsMs).toEqual(cutsMs.toSorted((first, second) => first - second));
      }),
    );
  });
});
