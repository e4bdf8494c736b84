/** Phonemes are lowercase ARPAbet. A vowel may end in a stress digit: 1 primary, 0 none. */

const DIPHTHONGS = new Set(['aw', 'ay', 'ey', 'ow', 'oy']);
const SONORANT_CONSONANTS = new Set(['l', 'm', 'n', 'ng', 'r', 'w', 'y']);
const VOICELESS_CONSONANTS = new Set(['ch', 'f', 'hh', 'k', 'p', 's', 'sh', 't', 'th']);

export function isVowel(phoneme: string): boolean {
  return /^[aeiou]/.test(phoneme);
}

export function hasPrimaryStress(phoneme: string): boolean {
  return phoneme.endsWith('1');
}

export function removeStress(phoneme: string): string {
  return phoneme.replace(/\d$/, '');
}

export function isSonorant(phoneme: string): boolean {
  return isVowel(phoneme) || SONORANT_CONSONANTS.has(phoneme);
}

/** Approximates the length of `phoneme` in Flite's speech. */
export function estimateSpokenDurationSec(phoneme: string): number {
  if (DIPHTHONGS.has(removeStress(phoneme))) return 0.15;
  if (isVowel(phoneme)) return hasPrimaryStress(phoneme) ? 0.11 : 0.06;
  return VOICELESS_CONSONANTS.has(phoneme) ? 0.095 : 0.065;
}
