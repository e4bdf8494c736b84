import type { LyricLine, SongSection } from '../../../src/generator/generator.js';
import { encodeM4a } from '../../../src/generator/song/audio/encoding.js';
import { SAMPLE_RATE } from '../../../src/generator/song/audio/signal.js';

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

/** Returns an M4A of a steady tone. */
export function encodeTone(durationSec: number): Promise<Uint8Array> {
  const samples = Float32Array.from(
    { length: durationSec * SAMPLE_RATE },
    (_, index) => 0.2 * Math.sin(index / 20),
  );
  return encodeM4a([samples, samples]);
}
