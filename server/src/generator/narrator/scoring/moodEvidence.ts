/** Measures how strongly one word suggests each mood. */
import { MOODS } from '../../generator.js';
import { createLazyLoader } from '../../language/lazy.js';
import { memoizeByWord } from '../../language/memoize.js';
import { getRarity } from '../../language/subtitleWords.js';
import { measureNeighborSimilarity } from '../../language/vectorMath.js';
import { MOOD_WORDS } from './moodWords.js';
import { computeWhitenedVector } from './whitening.js';

const NEIGHBOR_COUNT = 5;
/** Relative to a match in a mood's vocabulary. */
const NEIGHBOR_WEIGHT = 1.4;

const getVocabularyVectors = createLazyLoader(() =>
  MOODS.map((mood) => [...MOOD_WORDS[mood]].flatMap((word) => computeWhitenedVector(word) ?? [])),
);

export function countListingMoods(word: string): number {
  return MOODS.filter((mood) => MOOD_WORDS[mood].has(word)).length;
}

/** Returns a value for each of `MOODS`. A frequent word, such as "year", counts for little. */
export const measureMoodEvidence = memoizeByWord((word): number[] => {
  const vector = computeWhitenedVector(word);
  return MOODS.map((mood, index) => {
    const match = MOOD_WORDS[mood].has(word) ? 1 / countListingMoods(word) : 0;
    const similarity = vector
      ? measureNeighborSimilarity(vector, getVocabularyVectors()[index]!, NEIGHBOR_COUNT)
      : 0;
    return getRarity(word) * (match + NEIGHBOR_WEIGHT * similarity);
  });
});
