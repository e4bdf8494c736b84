import { estimateSpokenDurationSec, hasPrimaryStress, isVowel } from '../lyrics/phonemes.js';
import type { Word } from '../lyrics/words.js';
import { createRange, findCheapestPath } from '../search.js';
import { STEPS_PER_BAR, type SungNote } from './score.js';

/** A sixteenth note at a medium tempo. Rhythms ignore the real tempo, so that remixes share them. */
const REFERENCE_STEP_SEC = 0.135;
const MIN_VOWEL_DURATION_SEC = 0.06;
const MAX_STRETCH = 2.2;
const ONSET_STEPS = createRange(-2, 24);
/** Lines end by this step, which leaves a breath before the next line's pickup. */
const LINE_END_STEP = 27;
const MIN_FINAL_NOTE_STEPS = 4;
const MAX_FINAL_NOTE_STEPS = 9;
const TEMPLATE_BONUS = 0.35;

/** Onset costs by position in a half bar. */
const STRESSED_ONSET_COSTS = [0, 2.2, 1, 1.5, 0.15, 2.2, 0.8, 1.8];
const UNSTRESSED_ONSET_COSTS = [1.1, 0.7, 0, 0.35, 0.45, 0.7, 0, 0.35];
/** Costs by note length in steps. Other lengths are not used. */
const DURATION_COSTS = new Map([
  [1, 0.15],
  [2, 0],
  [3, 0.15],
  [4, 0],
  [6, 0.2],
  [8, 0.4],
]);

export type RhythmNote = Omit<SungNote, 'pitch'>;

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
    2.5 * Math.log(durationSec / idealSec) ** 2 +
    20 * shortfallSec
  );
}

/**
 * Sets `words` to a two-bar rhythm. Note lengths follow spoken syllable lengths, stressed syllables
 * fall on beats, onsets favour `template`, and the last note is held in the second bar.
 */
export function composeRhythm(words: Word[], template: readonly number[]): RhythmNote[] {
  const syllables = listSyllables(words);
  const lastIndex = syllables.length - 1;
  const spokenSec = syllables
    .slice(0, -1)
    .reduce((sum, { vowelSec, consonantSec }) => sum + vowelSec + consonantSec, 0);
  const templateSec = (template.at(-1)! - template[0]!) * REFERENCE_STEP_SEC;
  const stretch = Math.min(Math.max(templateSec / spokenSec, 1), MAX_STRETCH);

  const onsets = findCheapestPath({
    length: syllables.length,
    states: ONSET_STEPS,
    getStateCost(index, step) {
      if (index === lastIndex && (step < STEPS_PER_BAR || step % 2 !== 0)) return Infinity;
      const costs = syllables[index]!.isStressed ? STRESSED_ONSET_COSTS : UNSTRESSED_ONSET_COSTS;
      return (
        costs.at(step % costs.length)! -
        (template.includes(step) ? TEMPLATE_BONUS : 0) +
        (index === 0 ? 0.1 * Math.abs(step - template[0]!) : 0) +
        (index === lastIndex ? 0.12 * Math.abs(step - template.at(-1)!) : 0)
      );
    },
    getTransitionCost: (index, previousStep, step) =>
      getDurationCost(syllables[index - 1]!, step - previousStep, stretch),
  });

  const finalNoteSteps = Math.max(
    Math.min(LINE_END_STEP - onsets[lastIndex]!, MAX_FINAL_NOTE_STEPS),
    MIN_FINAL_NOTE_STEPS,
  );
  return onsets.map((step, index) => ({
    step,
    durationSteps: index === lastIndex ? finalNoteSteps : onsets[index + 1]! - step,
    isStressed: syllables[index]!.isStressed,
  }));
}
