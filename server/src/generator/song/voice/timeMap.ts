import type { TimeSpan } from '../composition/timeline.js';
import { isVowel } from '../lyrics/phonemes.js';
import type { PhonemeSegment } from './flite.js';

/** Consonants are compressed if they would take more of a note than this. */
const MAX_CONSONANT_SHARE = 0.68;
/** A shorter vowel has no clear pitch. */
const MIN_VOWEL_SEC = 0.065;
const MAX_CONSONANT_STRETCH = 2;
/** Consonants take this much more than their spoken share of a syllable, for clear diction. */
const CONSONANT_EMPHASIS = 1.2;
/** Speech kept before the first phoneme and after the last, for their attack and release. */
const MARGIN_SEC = 0.04;

/** A point of the piecewise-linear map from the song's time to the speech's time. */
export interface TimeAnchor {
  sungSec: number;
  spokenSec: number;
}

function mapSyllable(vowel: PhonemeSegment, consonantSec: number, note: TimeSpan): TimeAnchor[] {
  const noteSec = note.endSec - note.startSec;
  const vowelSec = vowel.endSec - vowel.startSec;
  const stretch = Math.min(
    (CONSONANT_EMPHASIS * noteSec) / (vowelSec + consonantSec),
    MAX_CONSONANT_STRETCH,
  );
  const sungConsonantSec = Math.min(
    consonantSec * stretch,
    MAX_CONSONANT_SHARE * noteSec,
    noteSec - MIN_VOWEL_SEC,
  );
  return [
    { sungSec: note.startSec, spokenSec: vowel.startSec },
    { sungSec: note.endSec - sungConsonantSec, spokenSec: vowel.endSec },
  ];
}

/**
 * Starts each vowel on its note, with the consonants before the beat. Vowels are stretched evenly,
 * which is more intelligible than holding their middle.
 */
export function createTimeMap(segments: PhonemeSegment[], notes: TimeSpan[]): TimeAnchor[] {
  const vowels = segments.filter(({ phoneme }) => isVowel(phoneme));
  if (vowels.length !== notes.length) {
    throw new RangeError(`segments has ${vowels.length} vowels for ${notes.length} notes`);
  }
  const speechStartSec = segments[0]!.startSec - MARGIN_SEC;
  const speechEndSec = segments.at(-1)!.endSec;
  return [
    {
      sungSec: notes[0]!.startSec - (vowels[0]!.startSec - speechStartSec),
      spokenSec: speechStartSec,
    },
    ...vowels.flatMap((vowel, index) => {
      const consonantSec = (vowels[index + 1]?.startSec ?? speechEndSec) - vowel.endSec;
      return mapSyllable(vowel, consonantSec, notes[index]!);
    }),
    { sungSec: notes.at(-1)!.endSec, spokenSec: speechEndSec },
    { sungSec: notes.at(-1)!.endSec + MARGIN_SEC, spokenSec: speechEndSec + MARGIN_SEC },
  ];
}

export function convertToSpokenTime(timeMap: TimeAnchor[], sungSec: number): number {
  const nextIndex = timeMap.findIndex((anchor) => anchor.sungSec > sungSec);
  if (nextIndex === -1) return timeMap.at(-1)!.spokenSec;
  if (nextIndex === 0) return timeMap[0]!.spokenSec;
  const [previous, next] = [timeMap[nextIndex - 1]!, timeMap[nextIndex]!];
  const progress = (sungSec - previous.sungSec) / (next.sungSec - previous.sungSec);
  return previous.spokenSec + progress * (next.spokenSec - previous.spokenSec);
}
