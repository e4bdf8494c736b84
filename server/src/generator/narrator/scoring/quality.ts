/** Rates a sentence by its punchline: a comic word, unlike its neighbours, placed late. */
import { isForeignText } from '../../language/foreignText.js';
import { getValence, selectContentWords, splitWords } from '../../language/plainWords.js';
import {
  applySigmoid,
  computeCosineSimilarity,
  computeNorm,
  computeWeightedSum,
} from '../../language/vectorMath.js';
import { addWordVector, getWordRank, sumWordVectors } from '../../language/wordVectors.js';
import { measureCliche } from './cliches.js';
import { scoreComedy } from './comedy.js';
import { isEnglishSentence, isRepetitive } from './flaws.js';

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
/** The judge cannot read another language, so it gives about the median score of English prose. */
const FOREIGN_SCORE = 0.35;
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

/** Ranges from 0 to 1, and assumes that `text` is an English sentence. */
export function scoreHumor(text: string): number {
  const allWords = splitWords(text);
  const words = [...new Set(selectContentWords(allWords))].filter(
    (word) => getWordRank(word) !== undefined,
  );
  const sentenceVector = sumWordVectors(words);
  const features = {
    punchline: scorePunchline(words, sentenceVector),
    cohesion: computeNorm(sentenceVector) / (words.length || 1),
    grimness: -Math.min(0, ...words.map(getValence)),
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
