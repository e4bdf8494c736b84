/** Sentence vectors, cheap enough to compute for every turn and its context. */
import { createLazyLoader } from '../../language/lazy.js';
import { normalizeVector } from '../../language/vectorMath.js';
import {
  addWordVector,
  getWordRank,
  sumWordVectors,
  VECTOR_DIMENSIONS,
  VOCABULARY_SIZE,
} from '../../language/wordVectors.js';
import { createWordSet } from '../../language/wordSet.js';

/** A spread of everyday vocabulary, whose mean vector stands for prose in general. */
const ORDINARY_WORDS = createWordSet(`
  looked turned asked walked opened waited tried felt knew thought wanted started stopped smiled
  remember believe happen leave bring talk watch hold guess wonder suddenly slowly finally maybe
  really almost already quite anyway sorry sure strange small dark quiet ready wrong beautiful
  tired crazy door room hand eyes face voice moment morning friend mother girl guy kid doctor car
  phone table window street job money story idea trouble dinner dog shirt bed water plan
`);

/** Smooth inverse frequency (Arora et al., 2017): a word of this rank has weight 0.5. */
const HALF_WEIGHT_RANK = 600;
/** The words of a story are more varied than `ORDINARY_WORDS`, so their mean is shorter. */
const MEAN_SCALE = 0.65;

/** Ranges from 0 for the most frequent words to 1 for rare and unknown ones. */
export function getWordWeight(word: string): number {
  const rank = getWordRank(word) ?? VOCABULARY_SIZE;
  return rank / (rank + HALF_WEIGHT_RANK);
}

const getMeanVector = createLazyLoader(() =>
  sumWordVectors([...ORDINARY_WORDS]).map(
    (component) => (MEAN_SCALE * component) / ORDINARY_WORDS.size,
  ),
);

/** Adds the rarity-weighted vectors of `words` to `sum`, less the mean that all prose shares. */
export function addCenteredVectors(sum: Float32Array, words: Iterable<string>, scale = 1): void {
  let totalWeight = 0;
  for (const word of words) {
    const weight = scale * getWordWeight(word);
    if (addWordVector(sum, word, weight)) totalWeight += weight;
  }
  const meanVector = getMeanVector();
  for (let index = 0; index < VECTOR_DIMENSIONS; index++) {
    sum[index]! -= totalWeight * meanVector[index]!;
  }
}

/** Returns a unit vector, or the zero vector if no word is known. */
export function embedWords(words: Iterable<string>): Float32Array {
  const vector = new Float32Array(VECTOR_DIMENSIONS);
  addCenteredVectors(vector, words);
  return normalizeVector(vector);
}
