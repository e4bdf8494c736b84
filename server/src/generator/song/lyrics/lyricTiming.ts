import type { LyricLine } from '../../generator.js';
import type { Score } from '../composition/score.js';
import { getNoteSpan, type Timeline } from '../composition/timeline.js';
import { countSyllables, joinWords } from './words.js';

/** A word lasts from the start of its first note to the end of its last. */
export function timeLyrics(score: Score, timeline: Timeline): LyricLine[] {
  return score.lines.map(({ section, words, notes }) => {
    const spans = notes.map((note) => getNoteSpan(timeline, note));
    const wordTimings = words.map((word, index) => ({
      text: word.text,
      startMs: Math.round(1000 * spans[countSyllables(words.slice(0, index))]!.startSec),
      endMs: Math.round(1000 * spans[countSyllables(words.slice(0, index + 1)) - 1]!.endSec),
    }));
    const [startMs, endMs] = [wordTimings[0]!.startMs, wordTimings.at(-1)!.endMs];
    return { text: joinWords(words), section, startMs, endMs, wordTimings };
  });
}
