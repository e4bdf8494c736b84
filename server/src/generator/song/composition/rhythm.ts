import { estimateSpokenDurationSec, hasPrimaryStress, isVowel } from '../lyrics/phonemes.js';
import type { Word } from '../lyrics/words.js';
import { clampValue } from '../audio/signal.js';
import { createRange, findCheapestPath } from '../search.js';
import type { SungNote } from './score.js';

/** A sixteenth note at a medium tempo. Rhythms ignore the real tempo, so that remixes share them. */
const REFERENCE_STEP_SEC = 0.145;
const MIN_VOWEL_DURATION_SEC = 0.06;
const FIRST_PICKUP_STEP = -2;
/** A line ends this long before the next downbeat, which leaves a breath before its pickup. */
const BREATH_STEPS = 4;
const MIN_FINAL_NOTE_STEPS = 4;
/** A line that ends on an unstressed syllable, as in "morning", releases it sooner. */
const UNSTRESSED_HOLD_RATIO = 0.7;
/** Added if a stressed syllable is only a sixteenth note long. */
const CLIPPED_STRESS_COST = 0.8;
const TEMPLATE_BONUS = 0.5;
/** Words stay intelligible only while notes keep close to their spoken lengths. */
const DURATION_MISMATCH_WEIGHT = 6;

/** Onset costs by position in a half bar. */
const STRESSED_ONSET_COSTS = [0, 2.2, 1, 1.5, 0.15, 2.2, 0.8, 1.8];
const UNSTRESSED_ONSET_COSTS = [1.1, 0.7, 0, 0.35, 0.45, 0.7, 0, 0.35];
/** Costs by note length in steps. Other lengths are not used. */
const DURATION_COSTS = new Map([
  [1, 0.35],
  [2, 0],
  [3, 0.15],
  [4, 0],
  [6, 0.2],
  [8, 0.4],
]);

export type RhythmNote = Omit<SungNote, 'pitch'>;

export interface RhythmOptions {
  /** The preferred onsets. The last one is where the line should land. */
  template: readonly number[];
  /** The steps until the next line's downbeat. */
  stepCount: number;
  /** How many times slower than speech a short line may be sung. */
  maxStretch: number;
  finalNoteSteps: number;
}

/** Spans from one vowel onset to the next, as a sung note does. */
interface Syllable {
  isStressed: boolean;
  vowelSec: number;
  consonantSec: number;
}

function listSyllables(words: Word[]): Syllable[] {
  const syllables: Syllable[] = [];
  for (const { pronunciations, isFunctionWord, text } of words) {
    for (const phoneme of pronunciations.flat()) {
      const durationSec = estimateSpokenDurationSec(phoneme);
      if (isVowel(phoneme)) {
        const isStressed = hasPrimaryStress(phoneme) && !isFunctionWord;
        const vowelSec = isFunctionWord ? 0.7 * durationSec : durationSec;
        syllables.push({ isStressed, vowelSec, consonantSec: 0 });
      } else if (syllables.length > 0) {
        syllables.at(-1)!.consonantSec += durationSec;
      }
    }
    if (/[,;:.!?]$/.test(text)) syllables.at(-1)!.vowelSec *= 2;
  }
  return syllables;
}

function getDurationCost(syllable: Syllable, durationSteps: number, stretch: number): number {
  if (!DURATION_COSTS.has(durationSteps)) return Infinity;
  const durationSec = durationSteps * REFERENCE_STEP_SEC;
  const idealSec = stretch * (syllable.vowelSec + syllable.consonantSec);
  const shortfallSec = Math.max(0, syllable.consonantSec + MIN_VOWEL_DURATION_SEC - durationSec);
  return (
    DURATION_COSTS.get(durationSteps)! +
    DURATION_MISMATCH_WEIGHT * Math.log(durationSec / idealSec) ** 2 +
    20 * shortfallSec +
    (syllable.isStressed && durationSteps === 1 ? CLIPPED_STRESS_COST : 0)
  );
}

/**
 * Sets `words` to a rhythm. Note lengths follow spoken syllable lengths, stressed syllables fall on
 * beats, onsets favour the template, and the last note is held.
 */
export function composeRhythm(words: Word[], options: RhythmOptions): RhythmNote[] {
  const { template, stepCount, maxStretch, finalNoteSteps } = options;
  const syllables = listSyllables(words);
  const lastIndex = syllables.length - 1;
  const endStep = stepCount - BREATH_STEPS;
  const spokenSec = syllables
    .slice(0, -1)
    .reduce((sum, { vowelSec, consonantSec }) => sum + vowelSec + consonantSec, 0);
  const templateSec = (template.at(-1)! - template[0]!) * REFERENCE_STEP_SEC;
  const stretch = clampValue(templateSec / spokenSec, 1, maxStretch);

  const onsets = findCheapestPath({
    length: syllables.length,
    states: createRange(FIRST_PICKUP_STEP, endStep - MIN_FINAL_NOTE_STEPS),
    getStateCost(index, step) {
      if (index === lastIndex && (step < stepCount / 2 || step % 2 !== 0)) return Infinity;
      const costs = syllables[index]!.isStressed ? STRESSED_ONSET_COSTS : UNSTRESSED_ONSET_COSTS;
      return (
        costs.at(step % costs.length)! -
        (template.includes(step) ? TEMPLATE_BONUS : 0) +
        (index === 0 ? 0.06 * Math.abs(step - template[0]!) : 0) +
        (index === lastIndex ? 0.12 * Math.abs(step - template.at(-1)!) : 0)
      );
    },
    getTransitionCost: (index, previousStep, step) =>
      getDurationCost(syllables[index - 1]!, step - previousStep, stretch),
  });

  const holdSteps = syllables[lastIndex]!.isStressed
    ? finalNoteSteps
    : Math.round(UNSTRESSED_HOLD_RATIO * finalNoteSteps);
  return onsets.map((step, index) => ({
    step,
    durationSteps: (onsets[index + 1] ?? Math.min(step + holdSteps, endStep)) - step,
    isStressed: syllables[index]!.isStressed,
  }));
}
