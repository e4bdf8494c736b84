import { createRange, findCheapestPath } from '../search.js';
import { convertDegreeToSemitones, getNoteChord, isChordDegree } from './harmony.js';
import type { Motif } from './motifs.js';
import type { RhythmNote } from './rhythm.js';
import { type Chord, STEPS_PER_CHORD, type SungNote } from './score.js';

const MELODY_DEGREES = createRange(-3, 7);
/** Costs by melodic interval in semitones. The tritone and leaps past a sixth are not used. */
const INTERVAL_COSTS = [0.25, 0, 0, 0.1, 0.15, 0.5, Infinity, 0.9, 1.8, 1.8];
/** Leaps from a sixteenth note are harder to sing. */
const FAST_LEAP_WEIGHT = 2.5;
const UNRESOLVED_DISSONANCE_COST = 1.5;
/** Costs by interval between the voices in semitones: thirds and sixths are preferred. */
const HARMONY_INTERVAL_COSTS = new Map([
  [3, 0],
  [4, 0],
  [5, 0.7],
  [7, 0.7],
  [8, 0],
  [9, 0],
  [12, 1],
]);

export interface Phrase {
  motif: Motif;
  /** The scale degree that `motif` moves around. */
  centerDegree: number;
  /** The scale degree that the line ends near. */
  targetDegree: number;
  /** Requires the last note to be exactly `targetDegree`. */
  isCadence?: boolean;
}

export interface HarmonicContext {
  chords: Chord[];
  tonicPitch: number;
}

/** Returns the ideal degree of each note: the motif, fitted to the line, then the target. */
function drawContour(
  rhythm: RhythmNote[],
  { motif, centerDegree, targetDegree }: Phrase,
): number[] {
  const firstStep = rhythm[0]!.step;
  const stepCount = rhythm.at(-1)!.step - firstStep;
  const motifDegrees = motif.map((offset) => centerDegree + offset);
  const contour = [...motifDegrees, (motifDegrees.at(-1)! + targetDegree) / 2];
  return rhythm.map(({ step }) => {
    return contour[Math.floor(((step - firstStep) / stepCount) * contour.length)] ?? targetDegree;
  });
}

function getDissonanceCost(note: RhythmNote): number {
  if (note.step % STEPS_PER_CHORD === 0 || note.durationSteps >= 4) return 4;
  return note.isStressed ? 0.8 : 0.05;
}

/**
 * Pitches `rhythm` as closely to the phrase's contour as the chords allow: strong beats and long
 * notes take chord tones, and other tones resolve by step.
 */
export function composeMelody(
  rhythm: RhythmNote[],
  phrase: Phrase,
  { chords, tonicPitch }: HarmonicContext,
): SungNote[] {
  const contour = drawContour(rhythm, phrase);
  const noteChords = rhythm.map((note) => getNoteChord(chords, note));
  const getPitch = (index: number, degree: number): number =>
    tonicPitch + convertDegreeToSemitones(noteChords[index]!, degree);

  const degrees = findCheapestPath({
    length: rhythm.length,
    states: MELODY_DEGREES,
    getStateCost(index, degree) {
      const isConsonant = isChordDegree(noteChords[index]!, degree);
      if (index === rhythm.length - 1) {
        if (!isConsonant || (phrase.isCadence && degree !== phrase.targetDegree)) return Infinity;
      }
      const dissonanceCost = isConsonant ? 0 : getDissonanceCost(rhythm[index]!);
      return 0.3 * (degree - contour[index]!) ** 2 + dissonanceCost;
    },
    getTransitionCost(index, previousDegree, degree) {
      const semitones = Math.abs(getPitch(index, degree) - getPitch(index - 1, previousDegree));
      const motion = degree - previousDegree;
      const isUnresolved =
        !isChordDegree(noteChords[index - 1]!, previousDegree) && Math.abs(motion) > 1;
      const leapWeight = rhythm[index - 1]!.durationSteps === 1 ? FAST_LEAP_WEIGHT : 1;
      return (
        leapWeight * (INTERVAL_COSTS[semitones] ?? Infinity) +
        0.25 * Math.abs(motion - (contour[index]! - contour[index - 1]!)) +
        (isUnresolved ? UNRESOLVED_DISSONANCE_COST : 0)
      );
    },
  });
  return rhythm.map((note, index) => ({ ...note, pitch: getPitch(index, degrees[index]!) }));
}

/** Writes a smooth second voice of chord tones about `intervalSemitones` from `melody`. */
export function composeHarmony(
  melody: SungNote[],
  intervalSemitones: number,
  { chords, tonicPitch }: HarmonicContext,
): SungNote[] {
  const noteChords = melody.map((note) => getNoteChord(chords, note));
  const getPitch = (index: number, degree: number): number =>
    tonicPitch + convertDegreeToSemitones(noteChords[index]!, degree);

  const degrees = findCheapestPath({
    length: melody.length,
    states: createRange(-7, 12),
    getStateCost(index, degree) {
      const semitones = getPitch(index, degree) - melody[index]!.pitch;
      const intervalCost = HARMONY_INTERVAL_COSTS.get(Math.abs(semitones)) ?? 10;
      const isConsonant = isChordDegree(noteChords[index]!, degree);
      const dissonanceCost = isConsonant ? 0 : getDissonanceCost(melody[index]!);
      return intervalCost + dissonanceCost + 0.2 * Math.abs(semitones - intervalSemitones);
    },
    getTransitionCost: (_, previousDegree, degree) => 0.15 * Math.abs(degree - previousDegree),
  });
  return melody.map((note, index) => ({ ...note, pitch: getPitch(index, degrees[index]!) }));
}
