import { readFileSync } from 'node:fs';
import { createLazyLoader } from '../../language/lazy.js';

/** Written by `scripts/packPronunciations.ts`. */
export const DICTIONARY_URL = new URL(
  '../../../../assets/generated/pronunciations.json',
  import.meta.url,
);

/**
 * Each bucket holds the lines "word phonemes" of the words with one key. As an object with a
 * property per word, the dictionary takes 60 MB and doubles the time of each garbage collection.
 */
export type DictionaryBuckets = Record<string, string>;

export function getBucketKey(word: string): string {
  return word.slice(0, 2);
}

const getBuckets = createLazyLoader((): DictionaryBuckets =>
  JSON.parse(readFileSync(DICTIONARY_URL, 'utf8')),
);

/** Returns the CMU Pronouncing Dictionary's phonemes for lower-case `word`, separated by spaces. */
export function findDictionaryEntry(word: string): string | undefined {
  const bucket = getBuckets()[getBucketKey(word)] ?? '';
  const prefix = `\n${word} `;
  const lineIndex = bucket.indexOf(prefix);
  if (lineIndex === -1) return undefined;
  return bucket.slice(lineIndex + prefix.length, bucket.indexOf('\n', lineIndex + 1));
}
