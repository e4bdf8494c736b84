/** Estimates how expected a sentence is after the ones before it, by logistic regression. */
import { memoizeByWord } from '../../language/memoize.js';
import {
  FUNCTION_WORDS,
  selectContentWords,
  splitWords,
  stemWord,
} from '../../language/plainWords.js';
import { getRarity, getSubtitleFrequency } from '../../language/subtitleWords.js';
import {
  addScaledVector,
  applySigmoid,
  computeCosineSimilarity,
  computeWeightedSum,
} from '../../language/vectorMath.js';
import { getWrittenFrequency, VECTOR_DIMENSIONS } from '../../language/wordVectors.js';
import { measureCliche } from './cliches.js';
import { measureQuotationAgreement, measureStyleAgreement } from './style.js';
import { computeWhitenedVector } from './whitening.js';

const MAX_CONTEXT_SENTENCE_COUNT = 10;
const RECENCY_DECAY = 0.85;
/** The cache language model: the share of words drawn from the context, and its smoothing. */
const CACHE_PROBABILITY = 0.05;
const CACHE_PSEUDO_COUNT = 20;
/** Words that agree in this many letters, such as "detect" and "detective", count as one. */
const MAX_STEM_LENGTH = 5;
const NAME_PATTERN = /(?<=[a-z,] )[A-Z][a-z]{2,}/g;

const WEIGHTS = {
  topicSimilarity: 3.4,
  wordReuse: 0.75,
  nameReuse: 1,
  phraseReuse: 0.45,
  styleAgreement: 0.8,
  quotationAgreement: 1.2,
  contentLength: -0.55,
  cliche: 6,
  repetition: 4,
};
/** Calibrated so that a typical story of 20 sentences gets one or two twists. */
const BIAS = -1.65;

interface ContentWord {
  stem: string;
  /** The mean of its frequencies in subtitles and in GloVe's corpus. */
  frequency: number;
  vector: Float32Array | undefined;
  rarity: number;
}

const describeWord = memoizeByWord((word): ContentWord => ({
  stem: stemWord(word).slice(0, MAX_STEM_LENGTH),
  frequency: (getSubtitleFrequency(word) + getWrittenFrequency(word)) / 2,
  vector: computeWhitenedVector(word),
  rarity: getRarity(word),
}));

interface Passage {
  vector: Float32Array;
  countsByStem: Map<string, number>;
  wordCount: number;
}

/** Each sentence counts `RECENCY_DECAY` times as much as the one after it. */
function summarizePassage(sentences: readonly (readonly ContentWord[])[]): Passage {
  const vector = new Float32Array(VECTOR_DIMENSIONS);
  const countsByStem = new Map<string, number>();
  let wordCount = 0;
  sentences.forEach((words, index) => {
    const weight = RECENCY_DECAY ** (sentences.length - 1 - index);
    for (const word of words) {
      if (word.vector) addScaledVector(vector, word.vector, weight * word.rarity);
      countsByStem.set(word.stem, (countsByStem.get(word.stem) ?? 0) + weight);
      wordCount += weight;
    }
  });
  return { vector, countsByStem, wordCount };
}

/** The log-likelihood ratio of a cache language model to word frequency alone, compressed. */
function measureWordReuse(words: readonly ContentWord[], context: Passage): number {
  let logRatio = 0;
  for (const { stem, frequency } of words) {
    const count = context.countsByStem.get(stem) ?? 0;
    const cacheFrequency = count / (context.wordCount + CACHE_PSEUDO_COUNT);
    logRatio += Math.log(1 - CACHE_PROBABILITY + (CACHE_PROBABILITY * cacheFrequency) / frequency);
  }
  return Math.asinh(logRatio);
}

function hasReusedName(text: string, context: readonly string[][]): boolean {
  return (text.match(NAME_PATTERN) ?? [])
    .map((name) => name.toLowerCase())
    .some((name) => !FUNCTION_WORDS.has(name) && context.some((words) => words.includes(name)));
}

/** Returns `true` if two consecutive `words` are consecutive in the context too. */
function hasReusedPhrase(words: readonly string[], context: readonly string[][]): boolean {
  return context.some((previousWords) =>
    previousWords.some((word, index) => {
      const wordIndex = words.indexOf(word);
      const nextWord = wordIndex === -1 ? undefined : words[wordIndex + 1];
      return nextWord !== undefined && nextWord === previousWords[index + 1];
    }),
  );
}

/** Returns the largest share of `words` that one earlier sentence has too, if that is most of it. */
function measureRepetition(words: readonly string[], context: readonly string[][]): number {
  if (words.length === 0) return 0;
  const shares = context.map((previousWords) => {
    const sharedCount = words.filter((word) => previousWords.includes(word)).length;
    const isSubstantial = 2 * sharedCount >= previousWords.length;
    return isSubstantial ? sharedCount / words.length : 0;
  });
  return Math.max(0, ...shares);
}

export function scorePredictability(text: string, previousSentences: readonly string[]): number {
  const context = previousSentences.slice(-MAX_CONTEXT_SENTENCE_COUNT);
  const words = splitWords(text);
  const contextWords = context.map(splitWords);
  const contentWords = [...new Set(selectContentWords(words))].map(describeWord);
  const passage = summarizePassage(
    contextWords.map((sentenceWords) => selectContentWords(sentenceWords).map(describeWord)),
  );
  const contentLength = Math.log1p(contentWords.length);
  const similarity = computeCosineSimilarity(
    summarizePassage([contentWords]).vector,
    passage.vector,
  );
  const features = {
    topicSimilarity: similarity * Math.sqrt(contentLength),
    wordReuse: measureWordReuse(contentWords, passage),
    nameReuse: Number(hasReusedName(text, contextWords)),
    phraseReuse: Number(hasReusedPhrase(words, contextWords)),
    styleAgreement: measureStyleAgreement(text, context),
    quotationAgreement: measureQuotationAgreement(text, context),
    contentLength,
    cliche: Math.sqrt(measureCliche(words)),
    repetition: measureRepetition(words, contextWords) ** 4,
  };
  return applySigmoid(BIAS + computeWeightedSum(features, WEIGHTS));
}
