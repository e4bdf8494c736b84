/** Estimates how expected a sentence is after the ones before it, by logistic regression. */
import { memoizeByWord } from '../../language/memoize.js';
import { selectContentWords, splitWords, stemWord } from '../../language/plainWords.js';
import {
  applySigmoid,
  computeDotProduct,
  computeWeightedSum,
  normalizeVector,
} from '../../language/vectorMath.js';
import { getWordRank, VECTOR_DIMENSIONS, VOCABULARY_SIZE } from '../../language/wordVectors.js';
import { measureCliche } from './cliches.js';
import { measureQuotationAgreement, measureStyleAgreement } from './style.js';
import { addCenteredVectors, embedWords, getWordWeight } from './embedding.js';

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
  wordAssociation: 2,
  phraseReuse: 0.5,
  styleAgreement: 0.8,
  quotationAgreement: 1.2,
  contentLength: -0.8,
  cliche: 6,
  repetition: 4,
};
/** Calibrated so that a typical story of 20 sentences gets one or two twists. */
const BIAS = -2.15;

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

const embedWeightedWord = memoizeByWord((word): Float32Array => {
  const weight = getWordWeight(word);
  return embedWords([word]).map((component) => component * weight);
});

/** Lexical cohesion: the closest link of a new word to one of the context, as "oar" to "boat". */
function measureWordAssociation(words: Set<string>, context: readonly string[][]): number {
  const contextWords = new Set(context.flat());
  const contextVectors = [...contextWords].map(embedWeightedWord);
  let maxSimilarity = 0;
  for (const word of words) {
    if (contextWords.has(word)) continue;
    const vector = embedWeightedWord(word);
    for (const contextVector of contextVectors) {
      maxSimilarity = Math.max(maxSimilarity, computeDotProduct(vector, contextVector));
    }
  }
  return maxSimilarity;
}

/** Returns `true` if two consecutive `words` are consecutive in the context too. */
function hasReusedPhrase(words: readonly string[], context: readonly string[][]): boolean {
  const contextText = ` ${context.map((sentenceWords) => sentenceWords.join(' ')).join(' . ')} `;
  return words.slice(1).some((word, index) => contextText.includes(` ${words[index]} ${word} `));
}

/** Returns the largest share of `words` that one earlier sentence has too, if that is most of it. */
function measureRepetition(
  words: readonly string[],
  previousSentences: readonly (readonly string[])[],
): number {
  if (words.length === 0) return 0;
  const shares = previousSentences.map((previousWords) => {
    const previousSet = new Set(previousWords);
    const sharedCount = words.filter((word) => previousSet.has(word)).length;
    const isSubstantial = 2 * sharedCount >= previousSet.size;
    return isSubstantial ? sharedCount / words.length : 0;
  });
  return Math.max(0, ...shares);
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
    wordAssociation: measureWordAssociation(contentWords, contextContentWords),
    phraseReuse: Number(hasReusedPhrase(words, contextWords)),
    styleAgreement: measureStyleAgreement(text, context),
    quotationAgreement: measureQuotationAgreement(text, context),
    contentLength,
    cliche: Math.sqrt(measureCliche(words)),
    repetition: measureRepetition(words, contextWords) ** 4,
  };
  return applySigmoid(BIAS + computeWeightedSum(features, WEIGHTS));
}
