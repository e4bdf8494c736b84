/** Rates a sentence by its punchline: a comic word, unlike its neighbours, placed late. */
import { isForeignText } from '../../language/foreignText.js';
import { memoizeByWord } from '../../language/memoize.js';
import { getValence, selectContentWords, splitWords } from '../../language/plainWords.js';
import { getSubtitleFrequency } from '../../language/subtitleWords.js';
import {
  addScaledVector,
  applySigmoid,
  computeDotProduct,
  computeNorm,
  computeWeightedSum,
} from '../../language/vectorMath.js';
import {
  getWordVector,
  getWrittenFrequency,
  VECTOR_DIMENSIONS,
} from '../../language/wordVectors.js';
import { measureCliche } from './cliches.js';
import { scoreComedy } from './comedy.js';
import { isEnglishSentence, isRepetitive } from './flaws.js';

const PUNCHLINE_WEIGHTS = { comedy: 1, incongruity: 0.3, position: 0.25 };
const SENTENCE_WEIGHTS = {
  punchline: 4,
  cohesion: 1.6,
  colloquialism: 0.25,
  functionWordShare: 0.8,
  possessive: 0.3,
  grimness: -0.08,
  cliche: -1.5,
  brevity: -2.5,
};
const BIAS = -4.75;
/** Flawed entries score below this and all others above it. */
const MAX_FLAWED_SCORE = 0.1;
/** The judge cannot read another language, so it gives about the median score of English prose. */
const FOREIGN_SCORE = 0.35;
/** A sentence with fewer content words has no setup for its punchline. */
const MIN_CONTENT_WORD_COUNT = 4;
/** Below this, the rest of a sentence is only quantisation error. */
const MIN_REST_SQUARED_NORM = 0.1;
/** Limits the log ratio of a word's frequency in speech to its frequency in writing. */
const MAX_COLLOQUIALISM = 2;
const POSSESSIVE_PATTERN = /\b(?:my|your|his|her|our|their|own)\b/i;

const describeWord = memoizeByWord((word) => {
  const vector = getWordVector(word);
  const logRatio = Math.log(getSubtitleFrequency(word) / getWrittenFrequency(word));
  const colloquialism = Math.max(-MAX_COLLOQUIALISM, Math.min(MAX_COLLOQUIALISM, logRatio));
  return vector && { vector, colloquialism, comedy: scoreComedy(word), valence: getValence(word) };
});

/** Returns the cosine similarity of unit `vector` to the rest of `sum`, which includes it. */
function measureSimilarityToRest(vector: Float32Array, sum: Float32Array, sumNorm: number): number {
  const product = computeDotProduct(vector, sum);
  const restSquaredNorm = sumNorm ** 2 - 2 * product + 1;
  return restSquaredNorm < MIN_REST_SQUARED_NORM ? 0 : (product - 1) / Math.sqrt(restSquaredNorm);
}

/** Ranges from 0 to 1, and assumes that `text` is an English sentence. */
export function scoreHumor(text: string): number {
  const allWords = splitWords(text);
  const contentWords = selectContentWords(allWords);
  const words = [...new Set(contentWords)].map(describeWord).filter((word) => word !== undefined);
  const sum = new Float32Array(VECTOR_DIMENSIONS);
  for (const { vector } of words) addScaledVector(sum, vector, 1);
  const sumNorm = computeNorm(sum);
  const punchlineScores = words.map(({ vector, comedy }, index) => {
    const incongruity = 1 - measureSimilarityToRest(vector, sum, sumNorm);
    const position = (index + 1) / words.length;
    return computeWeightedSum({ comedy, incongruity, position }, PUNCHLINE_WEIGHTS);
  });
  const features = {
    punchline: Math.max(0, ...punchlineScores),
    cohesion: sumNorm / (words.length || 1),
    colloquialism:
      words.reduce((total, word) => total + word.colloquialism, 0) / (words.length || 1),
    functionWordShare: 1 - contentWords.length / (allWords.length || 1),
    possessive: Number(POSSESSIVE_PATTERN.test(text)),
    grimness: -Math.min(0, ...words.map(({ valence }) => valence)),
    cliche: measureCliche(allWords),
    brevity: Math.max(0, 1 - words.length / MIN_CONTENT_WORD_COUNT),
  };
  return applySigmoid(BIAS + computeWeightedSum(features, SENTENCE_WEIGHTS));
}

export async function scoreQuality(
  text: string,
  previousSentences: readonly string[],
): Promise<number> {
  const humor = scoreHumor(text);
  if (isRepetitive(text, previousSentences)) return MAX_FLAWED_SCORE * humor;
  if (isEnglishSentence(text)) return MAX_FLAWED_SCORE + (1 - MAX_FLAWED_SCORE) * humor;
  return (await isForeignText(text)) ? FOREIGN_SCORE : MAX_FLAWED_SCORE * humor;
}
