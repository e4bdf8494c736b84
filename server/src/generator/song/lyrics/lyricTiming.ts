import type { LyricLine, TimedText } from '../../generator.js';
import type { Score, SungLine } from '../composition/score.js';
import { getNoteSpan, type Timeline } from '../composition/timeline.js';
import { estimateSpokenDurationSec, isVowel } from './phonemes.js';
import { countSyllables, joinWords, type Word } from './words.js';

/** The largest share of the previous note that a word's initial consonants are assumed to take. */
const MAX_ONSET_SHARE = 0.5;

function estimateOnsetSec({ pronunciations }: Word): number {
  const phonemes = pronunciations.flat();
  return phonemes
    .slice(0, phonemes.findIndex(isVowel))
    .reduce((sum, phoneme) => sum + estimateSpokenDurationSec(phoneme), 0);
}

/** A word starts with its initial consonants, which are sung before its first note. */
function timeWords({ words, notes }: SungLine, timeline: Timeline): TimedText[] {
  const spans = notes.map((note) => getNoteSpan(timeline, note));
  const startsSec = words.map((word, index) => {
    const noteIndex = countSyllables(words.slice(0, index));
    const { startSec } = spans[noteIndex]!;
    const previousNoteSec = startSec - (spans[noteIndex - 1]?.startSec ?? -Infinity);
    return startSec - Math.min(estimateOnsetSec(word), MAX_ONSET_SHARE * previousNoteSec);
  });
  return words.map(({ text }, index) => ({
    text,
    startMs: Math.round(1000 * startsSec[index]!),
    endMs: Math.round(1000 * (startsSec[index + 1] ?? spans.at(-1)!.endSec)),
  }));
}

export function timeLyrics(score: Score, timeline: Timeline): LyricLine[] {
  const timedLines = score.lines.map((line) => timeWords(line, timeline));
  return score.lines.map(({ section, words }, index) => {
    const wordTimings = timedLines[index]!;
    const lastWord = wordTimings.at(-1)!;
    // At a fast tempo, a long consonant cluster can begin before the previous line has ended.
    lastWord.endMs = Math.min(lastWord.endMs, timedLines[index + 1]?.[0]?.startMs ?? Infinity);
    const { startMs } = wordTimings[0]!;
    return { text: joinWords(words), section, startMs, endMs: lastWord.endMs, wordTimings };
  });
}
