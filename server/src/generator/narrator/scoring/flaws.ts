/** Detects entries that are not an attempt at a sentence. */
import { tokenizeText } from '../../language/tokens.js';
import { getWordRank } from '../../language/wordVectors.js';
import { MIN_COMIC_SCORE, scoreComedy } from './comedy.js';
import {
  FUNCTION_WORDS,
  selectContentWords,
  splitWords,
  stemWord,
} from '../../language/plainWords.js';

const MIN_UNKNOWN_SHARE = 0.5;
/** The vocabulary lists most pairs of letters, but only frequent ones are words. */
const MAX_SHORT_WORD_RANK = 3000;
const MAX_DISTINCT_SHARE = 0.5;
const MIN_COMIC_SHARE = 0.6;
const MIN_KEYWORD_RUN = 5;
const MIN_BARE_WORD_COUNT = 6;
const MIN_COPIED_SHARE = 0.8;
const MIN_PADDED_COPY_SHARE = 0.55;
const REPEATED_SYLLABLE_PATTERN = /(..?)\1\1/u;
const BROKEN_SYNTAX_PATTERN =
  /\b(the|an|my|your|our|their) (?!\1)(?:the|an|my|your|our|their|of|to|and|or|but|with|at|from|is|was|were|he|she|they|we)(?![\w'’-])|\b(?:the|an|my|your|our|their)[.!?]?$/;

function isKnownWord(word: string): boolean {
  if (FUNCTION_WORDS.has(word)) return true;
  const rank = getWordRank(word) ?? getWordRank(stemWord(word)) ?? Infinity;
  return rank < (word.length > 2 ? Infinity : MAX_SHORT_WORD_RANK);
}

function isGibberish(text: string, words: readonly string[]): boolean {
  const unknownWords = words.filter((word) => !isKnownWord(word));
  if (unknownWords.length === words.length || BROKEN_SYNTAX_PATTERN.test(text)) return true;
  if (unknownWords.length === 0) return false;
  const names = new Set(text.match(/\b\p{Lu}\p{Ll}+/gu)?.map((name) => name.toLowerCase()));
  const unknownCount = unknownWords.filter((word) => !names.has(word)).length;
  return unknownCount >= MIN_UNKNOWN_SHARE * words.length;
}

function isComicWord(word: string): boolean {
  return scoreComedy(word) >= MIN_COMIC_SCORE;
}

function hasKeywordRun(words: readonly string[]): boolean {
  let runLength = 0;
  return words.some((word) => {
    runLength = isComicWord(word) ? runLength + 1 : 0;
    return runLength >= MIN_KEYWORD_RUN;
  });
}

function hasVerb(text: string): boolean {
  return tokenizeText(text).some(({ partOfSpeech }) => ['VERB', 'AUX'].includes(partOfSpeech));
}

function hasPastTenseVerb(text: string): boolean {
  return tokenizeText(text).some(
    ({ partOfSpeech, normal, lemma }) =>
      partOfSpeech === 'VERB' && normal !== lemma && !/(?:s|ing)$/.test(normal),
  );
}

function isKeywordStuffing(text: string, words: readonly string[]): boolean {
  const contentWords = selectContentWords(words);
  const isBareList =
    words.length >= MIN_BARE_WORD_COUNT &&
    contentWords.length === words.length &&
    !/\p{Ll}.* \p{Lu}/u.test(text) &&
    !hasPastTenseVerb(text);
  if (isBareList || hasKeywordRun(words)) return true;
  const comicCount = contentWords.filter(isComicWord).length;
  return comicCount > 2 && comicCount >= MIN_COMIC_SHARE * contentWords.length && !hasVerb(text);
}

/** Catches a copy with a word changed, and a whole copy with a few words added. */
function isCopy(words: readonly string[], previousSentence: string): boolean {
  const previousWords = splitWords(previousSentence);
  const sharedCount = words.filter((word) => previousWords.includes(word)).length;
  if (sharedCount < MIN_PADDED_COPY_SHARE * words.length) return false;
  const isPadded = previousWords.length > 2 && words.join(' ').includes(previousWords.join(' '));
  return isPadded || sharedCount >= MIN_COPIED_SHARE * Math.max(words.length, previousWords.length);
}

/** Returns `true` if `text` repeats itself or an earlier sentence, in any language. */
export function isRepetitive(text: string, previousSentences: readonly string[]): boolean {
  const words = splitWords(text);
  return (
    (words.length > 2 && new Set(words).size <= MAX_DISTINCT_SHARE * words.length) ||
    words.every((word) => REPEATED_SYLLABLE_PATTERN.test(word)) ||
    previousSentences.some((sentence) => isCopy(words, sentence))
  );
}

/** Returns `false` for a single word, gibberish, a keyword list, and most text in another language. */
export function isEnglishSentence(text: string): boolean {
  const words = splitWords(text);
  return words.length > 1 && !isGibberish(text, words) && !isKeywordStuffing(text, words);
}
