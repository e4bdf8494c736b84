import { predictPhonemes } from '../voice/flite.js';
import { findDictionaryEntry } from './dictionary.js';
import { hasPrimaryStress, isVowel } from './phonemes.js';

const MAX_INITIALISM_LENGTH = 4;
const MAX_PREDICTED_WORD_LENGTH = 24;

function findDictionaryPhonemes(word: string): string[] | undefined {
  const entry = findDictionaryEntry(word);
  if (entry === undefined) return undefined;
  const phonemes = entry.toLowerCase().replaceAll('ah0', 'ax0').replaceAll('2', '0').split(' ');
  // Interjections such as "hmm" and "shh" have no vowel to hold a note.
  return phonemes.some(isVowel) ? phonemes : phonemes.toSpliced(1, 0, 'ah1');
}

/** Stresses the first unreduced vowel, the most common pattern in English. */
function addStress(phonemes: string[]): string[] {
  const stressIndex = phonemes.findIndex((phoneme) => isVowel(phoneme) && phoneme !== 'ax');
  return phonemes.map((phoneme, index) =>
    isVowel(phoneme) ? `${phoneme}${index === stressIndex ? 1 : 0}` : phoneme,
  );
}

function spellLetters(word: string): string[] {
  return Array.from(word).flatMap((letter) => findDictionaryPhonemes(`${letter}.`) ?? []);
}

/** Shortens each run of three or more equal letters, as in "sooooo", to `runLength`. */
function removeElongation(word: string, runLength: number): string {
  return word.replace(/(.)\1{2,}/g, '$1'.repeat(runLength));
}

function findKnownPhonemes(spokenWord: string): string[] | undefined {
  const word = spokenWord.toLowerCase();
  const isInitialism =
    spokenWord === spokenWord.toUpperCase() && word.length <= MAX_INITIALISM_LENGTH;
  return (
    findDictionaryPhonemes(word) ??
    findDictionaryPhonemes(removeElongation(word, 1)) ??
    findDictionaryPhonemes(removeElongation(word, 2)) ??
    (isInitialism ? spellLetters(word) : undefined)
  );
}

/** Maps each of `spokenWords`, from `convertToSpokenWords`, to phonemes with at least one vowel. */
export function createLexicon(spokenWords: string[]): Map<string, string[]> {
  const lexicon = new Map(spokenWords.map((word) => [word, findKnownPhonemes(word) ?? []]));
  const unknownWords = [...lexicon.keys()].filter((word) => lexicon.get(word)!.length === 0);
  const predictions = predictPhonemes(
    unknownWords.map((word) =>
      removeElongation(word.toLowerCase(), 2).slice(0, MAX_PREDICTED_WORD_LENGTH),
    ),
  );
  predictions.forEach((phonemes, index) => {
    lexicon.set(
      unknownWords[index]!,
      phonemes.some(isVowel) ? addStress(phonemes) : [...phonemes, 'ah1'],
    );
  });
  return lexicon;
}

/** Returns the phonemes from the last stressed vowel on; equal results make a perfect rhyme. */
export function getRhymePhonemes(phonemes: string[]): string[] {
  const stressIndex = phonemes.findLastIndex(hasPrimaryStress);
  return phonemes.slice(stressIndex >= 0 ? stressIndex : phonemes.findLastIndex(isVowel));
}
