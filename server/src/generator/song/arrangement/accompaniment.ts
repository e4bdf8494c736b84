import type { RandomSource } from '../../random.js';
import {
  computeModulo,
  convertDegreeToSemitones,
  getChordAtStep,
  getNoteChord,
  SEMITONES_PER_OCTAVE,
} from '../composition/harmony.js';
import {
  type Chord,
  type Note,
  type Score,
  STEPS_PER_BAR,
  STEPS_PER_BEAT,
  STEPS_PER_CHORD,
} from '../composition/score.js';
import { assignPatterns, type BandNote, getSymbolAccent } from './patterns.js';
import type { AccompanimentPart } from './style.js';

/** Degrees above the chord root. */
const VOICING_DEGREES: Record<AccompanimentPart['voicing'], number[]> = {
  triad: [0, 2, 4],
  seventh: [0, 2, 4, 6],
  ninth: [2, 4, 6, 8],
  open: [0, 4, 7, 9],
  power: [0, 4, 7],
};
const SYMBOL_DEGREES: Record<string, number> = { R: 0, r: 0, T: 2, F: 4, S: 6, O: 7, L: -3 };
const CHORD_SYMBOLS = /[Xxo]/;
const MINOR_NINTH_SEMITONES = 13;

/** A pattern symbol with its ties. */
interface Stroke extends Omit<Note, 'pitch'> {
  symbol: string;
}

function getSemitonesAboveRoot(chord: Chord, degree: number): number {
  const semitones =
    convertDegreeToSemitones(chord, chord.rootDegree + degree) - chord.scale[chord.rootDegree]!;
  return semitones === MINOR_NINTH_SEMITONES ? SEMITONES_PER_OCTAVE : semitones;
}

/** Transposes `pitch` into the octave that starts at `lowestPitch`. */
function foldPitch(pitch: number, lowestPitch: number): number {
  return lowestPitch + computeModulo(pitch - lowestPitch, SEMITONES_PER_OCTAVE);
}

function getRootPitch(score: Score, part: AccompanimentPart, chord: Chord): number {
  return foldPitch(score.tonicPitch + chord.scale[chord.rootDegree]!, part.lowestPitch);
}

/** Close voicings are folded into one octave, which keeps each voice's motion small. */
function voiceChord(score: Score, part: AccompanimentPart, chord: Chord): number[] {
  const rootPitch = getRootPitch(score, part, chord);
  const pitches = VOICING_DEGREES[part.voicing].map(
    (degree) => rootPitch + getSemitonesAboveRoot(chord, degree),
  );
  if (part.voicing === 'open' || part.voicing === 'power') return pitches;
  return pitches.map((pitch) => foldPitch(pitch, part.lowestPitch)).sort((a, b) => a - b);
}

function resolvePitches(score: Score, part: AccompanimentPart, stroke: Stroke): number[] {
  const { symbol, step, durationSteps } = stroke;
  const chord = getNoteChord(score.chords, stroke);
  if (symbol in SYMBOL_DEGREES) {
    const semitones = getSemitonesAboveRoot(chord, SYMBOL_DEGREES[symbol]!);
    return [getRootPitch(score, part, chord) + semitones];
  }
  if (symbol === 'A') {
    const nextChord = getChordAtStep(score.chords, step + durationSteps + 1);
    const approachChord = { ...chord, rootDegree: nextChord.rootDegree };
    return [getRootPitch(score, part, nextChord) + getSemitonesAboveRoot(approachChord, -1)];
  }
  const voicing = voiceChord(score, part, chord);
  if (CHORD_SYMBOLS.test(symbol)) return voicing;
  const voiceIndex = Number(symbol) - 1;
  const octave = Math.floor(voiceIndex / voicing.length);
  return [voicing[voiceIndex % voicing.length]! + octave * SEMITONES_PER_OCTAVE];
}

/** Repeats `pattern` from `startStep` to `endStep`. A tie across a chord change is struck again. */
function listStrokes(score: Score, pattern: string, startStep: number, endStep: number): Stroke[] {
  const strokes: Stroke[] = [];
  for (let step = startStep; step < endStep; step++) {
    const symbol = pattern[(step - startStep) % pattern.length]!;
    const previous = strokes.at(-1);
    if (symbol !== '-') {
      strokes.push({ symbol, step, durationSteps: 1 });
    } else if (previous) {
      const heldChord = getNoteChord(score.chords, { ...previous, durationSteps: STEPS_PER_CHORD });
      const isChordChange =
        step % STEPS_PER_CHORD === 0 &&
        JSON.stringify(heldChord) !== JSON.stringify(getChordAtStep(score.chords, step));
      if (isChordChange) strokes.push({ symbol: previous.symbol, step, durationSteps: 1 });
      else previous.durationSteps++;
    }
  }
  return strokes.filter(({ symbol }) => symbol !== '.');
}

/** Plays the part's patterns, stops for half a bar before the final chorus, and holds the last chord. */
export function arrangeAccompaniment(
  score: Score,
  part: AccompanimentPart,
  random: RandomSource,
): BandNote[] {
  const strokes = assignPatterns(score, part.patterns, random).flatMap((section) => {
    const { id, pattern, startStep, endStep } = section;
    const breakSteps = id === 'bridge' ? STEPS_PER_CHORD - 2 : 0;
    const sectionStrokes = listStrokes(score, pattern, startStep, endStep - breakSteps);
    if (id !== 'outro') return sectionStrokes;
    const symbol = CHORD_SYMBOLS.test(pattern) ? 'X' : 'R';
    return [...sectionStrokes, { symbol, step: endStep, durationSteps: STEPS_PER_BAR }];
  });

  return strokes.flatMap((stroke) => {
    const pitches = resolvePitches(score, part, stroke);
    const isUpstroke = stroke.step % STEPS_PER_BEAT !== 0;
    return (isUpstroke ? pitches.toReversed() : pitches).map((pitch, index) => ({
      step: stroke.step,
      durationSteps: stroke.durationSteps * part.gate,
      pitch,
      accent: getSymbolAccent(stroke.symbol) * (isUpstroke ? 0.93 : 1),
      delaySec: (index * part.strumMs) / 1000,
    }));
  });
}
