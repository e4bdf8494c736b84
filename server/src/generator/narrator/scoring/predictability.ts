/** Estimates how expected a sentence is after the ones before it, by logistic regression. */
import {
  computeDotProduct,
  getWordRank,
  VECTOR_DIMENSIONS,
  VOCABULARY_SIZE,
} from '../../language/wordVectors.js';
import { measureCliche } from './cliches.js';
import { measureQuotationAgreement, measureStyleAgreement } from './style.js';
import {
  addCenteredVectors,
  applySigmoid,
  computeWeightedSum,
  embedWords,
  measureRepetition,
  normalizeVector,
  selectContentWords,
  splitWords,
  stemWord,
} from './terms.js';

const MAX_CONTEXT_SENTENCE_COUNT = 10;
const RECENCY_DECAY = 0.85;
/** The cache language model: the share of words drawn from the context, and its smoothing. */
const CACHE_PROBABILITY = 0.05;
const CACHE_PSEUDO_COUNT = 20;
/** Zipf's law: the frequency of a word is about this constant divided by its rank. */
const ZIPF_CONSTANT = 0.1;

const WEIGHTS = {
  topicSimilarity: 2.1,
  wordReuse: 0.9,
  styleAgreement: 0.8,
  quotationAgreement: 1.2,
  contentLength: -0.8,
  cliche: 6,
  repetition: 4,
};
/** Calibrated so that a typical story of 20 sentences gets one or two twists. */
const BIAS = -1;

function measureTopicSimilarity(words: Set<string>, context: readonly string[][]): number {
  const contextVector = new Float32Array(VECTOR_DIMENSIONS);
  context.forEach((sentenceWords, index) =>
    addCenteredVectors(contextVector, sentenceWords, RECENCY_DECAY ** (context.length - 1 - index)),
  );
  return computeDotProduct(embedWords(words), normalizeVector(contextVector));
}

/** The log-likelihood ratio of a cache language model to word frequency alone, compressed. */
function measureWordReuse(words: Set<string>, context: readonly string[][]): number {
  const contextStems = context.flat().map(stemWord);
  let logRatio = 0;
  for (const word of words) {
    const stem = stemWord(word);
    const count = contextStems.filter((contextStem) => contextStem === stem).length;
    const cacheFrequency = count / (contextStems.length + CACHE_PSEUDO_COUNT);
    const frequency = ZIPF_CONSTANT / (getWordRank(word) ?? VOCABULARY_SIZE);
    logRatio += Math.log(1 - CACHE_PROBABILITY + (CACHE_PROBABILITY * cacheFrequency) / frequency);
  }
  return Math.asinh(logRatio);
}

export function scorePredictability(text: string, previousSentences: readonly string[]): number {
  const context = previousSentences.slice(-MAX_CONTEXT_SENTENCE_COUNT);
  const words = splitWords(text);
  const contextWords = context.map(splitWords);
  const contentWords = new Set(selectContentWords(words));
  const contextContentWords = contextWords.map(selectContentWords);
  const contentLength = Math.log1p(contentWords.size);
  const features = {
    topicSimilarity:
      measureTopicSimilarity(contentWords, contextContentWords) * Math.sqrt(contentLength),
    wordReuse: measureWordReuse(contentWords, contextContentWords),
    styleAgreement: measureStyleAgreement(text, context),
    quotationAgreement: measureQuotationAgreement(text, context),
    contentLength,
    cliche: Math.sqrt(measureCliche(words)),
    repetition: measureRepetition(words, contextWords) ** 4,
  };
  return applySigmoid(BIAS + computeWeightedSum(features, WEIGHTS));
}
