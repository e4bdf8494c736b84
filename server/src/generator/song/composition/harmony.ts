import { Interval, RomanNumeral, Scale } from 'tonal';
import { clampValue } from '../audio/signal.js';
import { type Chord, type Note, STEPS_PER_CHORD } from './score.js';

export const DEGREES_PER_OCTAVE = 7;
export const SEMITONES_PER_OCTAVE = 12;
/** A note that starts this close to a chord change and is held across it takes the new chord. */
const ANTICIPATION_STEPS = 2;

/** Like `%`, but the result is never negative. */
export function computeModulo(value: number, modulus: number): number {
  return ((value % modulus) + modulus) % modulus;
}

function parseChord(numeral: string, modeScale: number[]): Chord {
  const { step: rootDegree, interval, major } = RomanNumeral.get(numeral);
  if (rootDegree === undefined || !interval) {
    throw new RangeError(`numeral must be a Roman numeral; received "${numeral}"`);
  }
  const rootSemitones = Interval.semitones(interval);
  const scale = [...modeScale];
  [0, major ? 4 : 3, 7].forEach((semitones, index) => {
    scale[(rootDegree + 2 * index) % DEGREES_PER_OCTAVE] =
      (rootSemitones + semitones) % SEMITONES_PER_OCTAVE;
  });
  return { rootDegree, scale };
}

/** Parses bars of one or two Roman numerals, such as "IV V | I", into half-bar chords. */
export function parseProgression(progression: string, modeName: string): Chord[] {
  const modeScale = Scale.get(modeName).intervals.map(Interval.semitones);
  return progression.split('|').flatMap((bar) => {
    const numerals = bar.trim().split(' ');
    return [numerals[0]!, numerals.at(-1)!].map((numeral) => parseChord(numeral, modeScale));
  });
}

export function getChordAtStep(chords: Chord[], step: number): Chord {
  const chordIndex = Math.floor(step / STEPS_PER_CHORD);
  return chords[clampValue(chordIndex, 0, chords.length - 1)]!;
}

export function getNoteChord(chords: Chord[], note: Omit<Note, 'pitch'>): Chord {
  return getChordAtStep(chords, note.step + Math.min(ANTICIPATION_STEPS, note.durationSteps - 1));
}

/** Returns semitones above the tonic. `degree` may lie in any octave. */
export function convertDegreeToSemitones(chord: Chord, degree: number): number {
  const octave = Math.floor(degree / DEGREES_PER_OCTAVE);
  return octave * SEMITONES_PER_OCTAVE + chord.scale[computeModulo(degree, DEGREES_PER_OCTAVE)]!;
}

export function isChordDegree(chord: Chord, degree: number): boolean {
  return [0, 2, 4].includes(computeModulo(degree - chord.rootDegree, DEGREES_PER_OCTAVE));
}
