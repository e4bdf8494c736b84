import { dictionary } from 'cmu-pronouncing-dictionary';
import { predictPhonemes } from '../voice/flite.js';
import { hasPrimaryStress, isVowel } from './phonemes.js';

const MAX_INITIALISM_LENGTH = 4;
const MAX_PREDICTED_WORD_LENGTH = 24;

function findDictionaryPhonemes(word: string): string[] | undefined {
  if (!Object.hasOwn(dictionary, word)) return undefined;
  const phonemes = dictionary[word]!.replace(/ #.*/, '')
    .toLowerCase()
    .replaceAll('ah0', 'ax0')
    .replaceAll('2', '0')
    .split(' ');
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

/** Returns the phonemes of a word from `convertToSpokenWords`, with at least one vowel. */
export function pronounceWord(spokenWord: string): string[] {
  const word = spokenWord.toLowerCase();
  const withoutElongation = (replacement: string): string =>
    word.replace(/(.)\1{2,}/g, replacement);
  const knownPhonemes =
    findDictionaryPhonemes(word) ??
    findDictionaryPhonemes(withoutElongation('$1')) ??
    findDictionaryPhonemes(withoutElongation('$1$1'));
  if (knownPhonemes) return knownPhonemes;
  if (spokenWord === spokenWord.toUpperCase() && word.length <= MAX_INITIALISM_LENGTH) {
    return spellLetters(word);
  }
  const phonemes = predictPhonemes(withoutElongation('$1$1').slice(0, MAX_PREDICTED_WORD_LENGTH));
  return phonemes.some(isVowel) ? addStress(phonemes) : [...phonemes, 'ah1'];
}

/** Returns the phonemes from the last stressed vowel on; equal results make a perfect rhyme. */
export function getRhymePhonemes(phonemes: string[]): string[] {
  const stressIndex = phonemes.findLastIndex(hasPrimaryStress);
  return phonemes.slice(stressIndex >= 0 ? stressIndex : phonemes.findLastIndex(isVowel));
}
