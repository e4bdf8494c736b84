/** Rates a sentence by its punchline: a comic word, unlike its neighbours, placed late. */

import {
  addWordVector,
  computeCosineSimilarity,
  computeDotProduct,
  getWordRank,
  sumWordVectors,
} from '../../language/wordVectors.js';
import { measureCliche } from './cliches.js';
import { scoreComedy } from './comedy.js';
import { hasFlaw } from './flaws.js';
import {
  applySigmoid,
  computeWeightedSum,
  getValence,
  selectContentWords,
  splitWords,
} from './terms.js';

const PUNCHLINE_WEIGHTS = { comedy: 1, incongruity: 0.3, position: 0.25 };
const SENTENCE_WEIGHTS = {
  punchline: 4,
  cohesion: 1.6,
  grimness: -0.08,
  cliche: -1.5,
  brevity: -2.5,
};
const BIAS = -4.2;
/** Flawed entries score below this and all others above it. */
const MAX_FLAWED_SCORE = 0.1;
/** A sentence with fewer content words has no setup for its punchline. */
const MIN_CONTENT_WORD_COUNT = 4;

function scorePunchline(words: readonly string[], sentenceVector: Float32Array): number {
  const scores = words.map((word, index) => {
    const setupVector = sentenceVector.slice();
    addWordVector(setupVector, word, -1);
    const features = {
      comedy: scoreComedy(word),
      incongruity: 1 - computeCosineSimilarity(sumWordVectors([word]), setupVector),
      position: (index + 1) / words.length,
    };
    return computeWeightedSum(features, PUNCHLINE_WEIGHTS);
  });
  return Math.max(0, ...scores);
}

export function scoreQuality(text: string, previousSentences: readonly string[]): number {
  const allWords = splitWords(text);
  const words = [...new Set(selectContentWords(allWords))].filter(
    (word) => getWordRank(word) !== undefined,
  );
  const sentenceVector = sumWordVectors(words);
  const features = {
    punchline: scorePunchline(words, sentenceVector),
    cohesion: Math.sqrt(computeDotProduct(sentenceVector, sentenceVector)) / (words.length || 1),
    grimness: -Math.min(0, ...words.map(getValence)),
    cliche: measureCliche(allWords),
    brevity: Math.max(0, 1 - words.length / MIN_CONTENT_WORD_COUNT),
  };
  const score = applySigmoid(BIAS + computeWeightedSum(features, SENTENCE_WEIGHTS));
  return hasFlaw(text, previousSentences)
    ? MAX_FLAWED_SCORE * score
    : MAX_FLAWED_SCORE + (1 - MAX_FLAWED_SCORE) * score;
}
