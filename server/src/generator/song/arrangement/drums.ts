import { pickItem, type RandomSource } from '../../random.js';
import { type Score, STEPS_PER_BAR, STEPS_PER_BEAT } from '../composition/score.js';
import { DRUM_KEYS, type DrumName } from './drumKit.js';
import { assignPatterns, type BandNote, getSymbolAccent } from './patterns.js';
import type { DrumPart } from './style.js';

const STEPS_PER_PHRASE = 4 * STEPS_PER_BAR;
const PHRASE_FILL_PROBABILITY = 0.6;
const HIT_DURATION_STEPS = 2;

type DrumPattern = Partial<Record<DrumName, string>>;

function createHit(drumName: DrumName, step: number, accent: number): BandNote {
  return { step, durationSteps: HIT_DURATION_STEPS, pitch: DRUM_KEYS[drumName], accent };
}

function repeatPattern(pattern: DrumPattern, startStep: number, endStep: number): BandNote[] {
  return Object.entries(pattern).flatMap(([drumName, symbols]) =>
    Array.from({ length: endStep - startStep }).flatMap((_, offset) => {
      const symbol = symbols[offset % symbols.length]!;
      if (symbol === '.') return [];
      return createHit(drumName as DrumName, startStep + offset, getSymbolAccent(symbol));
    }),
  );
}

/** Replaces the groove before `endStep` with at most the last `maxStepCount` steps of `fill`. */
function insertFill(
  notes: BandNote[],
  fill: DrumPattern,
  endStep: number,
  maxStepCount: number,
): BandNote[] {
  const fillStepCount = Math.max(...Object.values(fill).map((symbols) => symbols.length));
  const startStep = endStep - Math.min(fillStepCount, maxStepCount);
  return [
    ...notes.filter(({ step }) => step < startStep || step >= endStep),
    ...repeatPattern(fill, endStep - fillStepCount, endStep).filter(
      ({ step }) => step >= startStep,
    ),
  ];
}

/** Plays the grooves, with a fill into every section and one-beat fills between phrases. */
export function arrangeDrums(score: Score, part: DrumPart, random: RandomSource): BandNote[] {
  const sections = assignPatterns(score, part.patterns, random);
  let notes = sections.flatMap(({ pattern, startStep, endStep }) =>
    repeatPattern(pattern, startStep, endStep),
  );
  for (const { startStep, endStep } of sections) {
    for (let step = startStep + STEPS_PER_PHRASE; step < endStep; step += STEPS_PER_PHRASE) {
      if (random() > PHRASE_FILL_PROBABILITY) continue;
      notes = insertFill(notes, pickItem(random, part.fills), step, STEPS_PER_BEAT);
    }
  }

  const entries = sections.filter(({ id }) => id !== 'intro' && id !== 'outro');
  for (const entryStep of [...entries.map(({ startStep }) => startStep), score.finalChordStep]) {
    const accents = part.accents.map((drumName) => createHit(drumName, entryStep, 0.9));
    notes = insertFill(notes, pickItem(random, part.fills), entryStep, STEPS_PER_BAR)
      .filter(
        (note) => !accents.some(({ step, pitch }) => step === note.step && pitch === note.pitch),
      )
      .concat(accents);
  }
  return notes;
}
