import { readFileSync } from 'node:fs';
import { createLazyLoader } from './lazy.js';

export const VECTOR_DIMENSIONS = 100;
export const VOCABULARY_SIZE = 100_000;
/** The packed components are signed bytes; dividing by this gives a unit vector. */
export const QUANTIZATION_SCALE = 254;
/** Zipf's law: the frequency of a word is about this constant divided by its rank. */
const ZIPF_CONSTANT = 0.1;

const GENERATED_DIRECTORY = new URL('../../../assets/generated/', import.meta.url);
/** One lower-case word per line, most frequent first. */
export const VOCABULARY_URL = new URL('vocabulary.txt', GENERATED_DIRECTORY);
/** `VECTOR_DIMENSIONS` signed bytes per word, in vocabulary order. */
export const VECTORS_URL = new URL('wordVectors.bin', GENERATED_DIRECTORY);

const getRanks = createLazyLoader(() => {
  const words = readFileSync(VOCABULARY_URL, 'utf8').split('\n');
  return new Map(words.map((word, rank) => [word, rank]));
});

const getComponents = createLazyLoader(() => new Int8Array(readFileSync(VECTORS_URL)));

/** Returns the corpus frequency rank of lower-case `word` (0 is "the"), if it is in the vocabulary. */
export function getWordRank(word: string): number | undefined {
  return getRanks().get(word);
}

/** Estimates the share of GloVe's corpus, which is news and Wikipedia, that is `word`. */
export function getWrittenFrequency(word: string): number {
  return ZIPF_CONSTANT / ((getWordRank(word) ?? VOCABULARY_SIZE) + 2);
}

/** Adds the GloVe unit vector of lower-case `word`, times `weight`, to `sum`; `false` if unknown. */
export function addWordVector(sum: Float32Array, word: string, weight = 1): boolean {
  const rank = getWordRank(word);
  if (rank === undefined) return false;
  const components = getComponents();
  const offset = rank * VECTOR_DIMENSIONS;
  const scale = weight / QUANTIZATION_SCALE;
  for (let index = 0; index < VECTOR_DIMENSIONS; index++) {
    sum[index]! += components[offset + index]! * scale;
  }
  return true;
}

export function getWordVector(word: string): Float32Array | undefined {
  const vector = new Float32Array(VECTOR_DIMENSIONS);
  return addWordVector(vector, word) ? vector : undefined;
}

/** Returns the sum of the vectors of the known `words`: the zero vector if there is none. */
export function sumWordVectors(words: readonly string[]): Float32Array {
  const sum = new Float32Array(VECTOR_DIMENSIONS);
  for (const word of words) addWordVector(sum, word);
  return sum;
}
