import type { LyricLine, SongSection } from '../../../src/generator/generator.js';

const LINE_INTERVAL_MS = 4000;
const WORD_DURATION_MS = 700;

/** Returns one line per entry of `sections`, at a constant interval from `firstStartMs`. */
export function createLyrics(firstStartMs: number, sections: SongSection[]): LyricLine[] {
  const words = ['The', 'crow', 'paid', 'in', 'full'];
  return sections.map((section, lineIndex) => {
    const startMs = firstStartMs + lineIndex * LINE_INTERVAL_MS;
    return {
      section,
      text: words.join(' '),
      startMs,
      endMs: startMs + words.length * WORD_DURATION_MS,
      wordTimings: words.map((text, index) => ({
        text,
        startMs: startMs + index * WORD_DURATION_MS,
        endMs: startMs + (index + 1) * WORD_DURATION_MS,
      })),
    };
  });
}
