import { PitchDetector } from 'pitchy';
import { AudioFiles } from 'spessasynth_core';
import { convertPitchToFrequency } from '../../../src/generator/song/audio/signal.js';
import { computeModulo, getChordAtStep } from '../../../src/generator/song/composition/harmony.js';
import { type Score, STEPS_PER_CHORD } from '../../../src/generator/song/composition/score.js';
import { getNoteSpan } from '../../../src/generator/song/composition/timeline.js';
import type { SongPlan } from '../../../src/generator/song/songPlan.js';

const PITCH_WINDOW_SIZE = 1536;
const PITCH_HOP_SEC = 0.01;
const MIN_PITCH_CLARITY = 0.85;

/**
 * Returns each lead note's pitch error in cents: the median over its pitched frames by McLeod's
 * method, or `Infinity` if it has none.
 */
export function measurePitchErrors(vocalStem: Uint8Array, { score, timeline }: SongPlan): number[] {
  const { audioData, sampleRate } = AudioFiles.readWAV(vocalStem);
  const detector = PitchDetector.forFloat32Array(PITCH_WINDOW_SIZE);
  return score.lines
    .flatMap(({ notes }) => notes)
    .map((note) => {
      const { startSec, endSec } = getNoteSpan(timeline, note);
      const errors: number[] = [];
      for (let timeSec = startSec; timeSec < endSec; timeSec += PITCH_HOP_SEC) {
        const startIndex = Math.round(timeSec * sampleRate) - PITCH_WINDOW_SIZE / 2;
        const window = audioData[0]!.subarray(startIndex, startIndex + PITCH_WINDOW_SIZE);
        const [frequencyHz, clarity] = detector.findPitch(window, sampleRate);
        if (clarity < MIN_PITCH_CLARITY) continue;
        errors.push(1200 * Math.log2(frequencyHz / convertPitchToFrequency(note.pitch)));
      }
      return Math.abs(errors.sort((a, b) => a - b)[Math.floor(errors.length / 2)] ?? Infinity);
    });
}

/** Returns, for each melody note on the first or third beat, whether it is in the bar's triad. */
export function checkStrongBeatNotes({ lines, chords, tonicPitch }: Score): boolean[] {
  return lines
    .flatMap(({ notes }) => notes)
    .filter(({ step }) => step % STEPS_PER_CHORD === 0)
    .map(({ step, pitch }) => {
      const { scale, rootDegree } = getChordAtStep(chords, step);
      const triad = [0, 2, 4].map((degree) => scale[(rootDegree + degree) % scale.length]);
      return triad.includes(computeModulo(pitch - tonicPitch, 12));
    });
}

/** Identifies the chorus melody by its intervals alone, ignoring key and rhythm. */
export function getChorusSignature({ lines }: Score): string {
  const pitches = lines
    .filter(({ section }) => section === 'chorus')
    .flatMap(({ notes }) => notes.map(({ pitch }) => pitch));
  return pitches.map((pitch) => pitch - pitches[0]!).join();
}

/** The Levenshtein distance between two word sequences. */
export function countWordErrors(expectedWords: string[], actualWords: string[]): number {
  let previousRow = Array.from({ length: actualWords.length + 1 }, (_, index) => index);
  expectedWords.forEach((expectedWord, rowIndex) => {
    const row = [rowIndex + 1];
    actualWords.forEach((actualWord, index) => {
      const substitutionCost = previousRow[index]! + Number(expectedWord !== actualWord);
      row.push(Math.min(substitutionCost, previousRow[index + 1]! + 1, row[index]! + 1));
    });
    previousRow = row;
  });
  return previousRow.at(-1)!;
}
