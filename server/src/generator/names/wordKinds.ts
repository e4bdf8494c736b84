import { createLazyLoader } from '../language/lazy.js';
import { memoizeByWord } from '../language/memoize.js';
import { getSubtitleEntries } from '../language/subtitleWords.js';
import { tokenizeText } from '../language/tokens.js';
import { getNounSenses, isCommonLemma, type NounCategory } from '../language/wordNet.js';
import { computeCosineSimilarity } from '../language/vectorMath.js';
import { getWordRank, getWordVector, sumWordVectors } from '../language/wordVectors.js';
import {
  COMMON_WORD_ANCHORS,
  GIVEN_NAME_ANCHORS,
  OCCUPATION_TITLES,
  PROMINENT_NAMES,
  RECENT_WORDS,
  SURNAME_ANCHORS,
  WORD_NAMES,
} from './nameWords.js';

/**
 * - `function`: a stop word.
 * - `common`: a dictionary word.
 * - `proper`: a known proper noun that is not a person, such as a country or a weekday.
 * - `ambiguous`: a dictionary word that is also a name.
 * - `name`: a person's name, or a word that no dictionary lists.
 */
export type WordKind = 'function' | 'common' | 'proper' | 'ambiguous' | 'name';

/** Thresholds of `computeNameScore`. */
const MIN_AMBIGUOUS_SCORE = 0.03;
const MIN_NAME_SCORE = 0.1;
const MIN_GIVEN_NAME_SIMILARITY = 0.5;
/** Rarer lower-case SUBTLEX entries include misspelt and uncapitalised names. */
const MIN_SUBTITLE_COUNT = 20;
/** A word that SUBTLEX capitalises this often is the name of some character. */
const MIN_CAPITALIZED_COUNT = 200;
/** A rarer proper noun is as likely to be a person as the place that WordNet lists. */
const MAX_PROPER_NOUN_RANK = 12_000;
const PROPER_NOUN_CATEGORIES = new Set<NounCategory>([
  'location',
  'object',
  'time',
  'group',
  'person',
]);
// prettier-ignore
const INFLECTIONS: [RegExp, string][] = [
  [/s$/, ''], [/(?:es|ed|ing)$/, ''], [/(?:ed|ing)$/, 'e'], [/ie[sd]$/, 'y'], [/(.)\1(?:ed|ing)$/, '$1'],
];

const getCentroids = createLazyLoader(() => ({
  surname: sumWordVectors([...SURNAME_ANCHORS]),
  givenName: sumWordVectors([...GIVEN_NAME_ANCHORS]),
  commonWord: sumWordVectors([...COMMON_WORD_ANCHORS]),
}));

function computeSimilarity(word: string, centroid: Float32Array): number {
  const vector = getWordVector(word);
  return vector === undefined ? 0 : computeCosineSimilarity(vector, centroid);
}

/** Returns how much nearer `word` is to names than to ordinary words; -1 if it is far from names. */
function computeNameScore(word: string): number {
  const minNameSimilarity = 0.3;
  const { surname, givenName, commonWord } = getCentroids();
  const similarity = Math.max(computeSimilarity(word, surname), computeSimilarity(word, givenName));
  return similarity < minNameSimilarity ? -1 : similarity - computeSimilarity(word, commonWord);
}

function listLemmaCandidates(word: string): string[] {
  const stems = INFLECTIONS.map(([suffix, ending]) => word.replace(suffix, ending));
  return [word, ...stems.filter((stem) => stem.length > 2)];
}

function isCommonWord(word: string): boolean {
  if (RECENT_WORDS.has(word)) return true;
  const entry = getSubtitleEntries().get(word);
  // WordNet also lists words so rare that they are more often met as names.
  if (entry === undefined && getWordRank(word) === undefined) return false;
  if (entry?.word === word && entry.count >= MIN_SUBTITLE_COUNT) return true;
  const isFrequentProperNoun = entry !== undefined && entry.count >= MIN_SUBTITLE_COUNT;
  return (isFrequentProperNoun ? [word] : listLemmaCandidates(word)).some(
    (lemma) => RECENT_WORDS.has(lemma) || isCommonLemma(lemma),
  );
}

function isAnimal(word: string): boolean {
  return getNounSenses(word).some(({ category }) => category === 'animal');
}

function isKnownPerson(word: string): boolean {
  return getNounSenses(word).some((sense) => sense.isInstance && sense.category === 'person');
}

/** Returns `true` if the main sense of `phrase` is a proper noun of a place, a date or a people. */
export function isNonPersonProperNoun(phrase: string): boolean {
  const [sense] = [...getNounSenses(phrase), ...getNounSenses(phrase.replace(/s$/, ''))];
  if (sense === undefined || sense.words.includes(phrase)) return false;
  return (
    PROPER_NOUN_CATEGORIES.has(sense.category) && !(sense.category === 'person' && sense.isInstance)
  );
}

/** `word` is in lower case, without a possessive or contraction suffix. */
export const classifyWord = memoizeByWord((word): WordKind => {
  if (PROMINENT_NAMES.has(word) || PROMINENT_NAMES.has(word.replace(/s$/, ''))) return 'name';
  if (WORD_NAMES.has(word)) return 'ambiguous';
  if (OCCUPATION_TITLES.has(word)) return 'common';
  if (tokenizeText(word)[0]?.isStopWord) return 'function';

  const entry = getSubtitleEntries().get(word);
  const isUsuallyCapitalized = entry?.word !== word;
  // A final "s" may be a possessive typed without its apostrophe.
  const stem = isUsuallyCapitalized ? word.replace(/s$/, '') : word;
  const nameScore = Math.max(computeNameScore(word), computeNameScore(stem));
  if (nameScore >= MIN_NAME_SCORE && isUsuallyCapitalized) return 'name';
  const isFrequent =
    [word, stem].some((form) => (getWordRank(form) ?? Infinity) < MAX_PROPER_NOUN_RANK) &&
    word.length > 2;
  if (isUsuallyCapitalized && isFrequent && isNonPersonProperNoun(word)) return 'proper';
  if (!isCommonWord(word)) return 'name';
  const isAlsoName =
    nameScore >= MIN_AMBIGUOUS_SCORE ||
    (isUsuallyCapitalized && isKnownPerson(word)) ||
    (isUsuallyCapitalized && (entry?.count ?? 0) >= MIN_CAPITALIZED_COUNT && !isAnimal(word));
  return isAlsoName ? 'ambiguous' : 'common';
});

/** Returns 0 for a word that is more like a surname. */
const measureGivenNameSimilarity = memoizeByWord((word): number => {
  const { surname, givenName } = getCentroids();
  const similarity = computeSimilarity(word, givenName);
  return similarity > computeSimilarity(word, surname) - 0.05 ? similarity : 0;
});

/** Returns `true` if lower-case `word`, a name, is more like a given name than a surname. */
export function isGivenName(word: string, minSimilarity = MIN_GIVEN_NAME_SIMILARITY): boolean {
  return measureGivenNameSimilarity(word) >= minSimilarity;
}
