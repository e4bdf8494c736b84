import { getNounSenses, isCommonLemma } from '../language/wordNet.js';
import {
  DETERMINERS,
  HONORIFICS,
  NAME_PARTICLES,
  OCCUPATION_TITLES,
  REPORTING_VERBS,
  TWO_WORD_NAMES,
} from './nameWords.js';
import { classifyWord, isGivenName, isNonPersonProperNoun, type WordKind } from './wordKinds.js';

const REPLACEMENT = 'someone';
/** A handle or hashtag, or a word (group 1) with an optional clitic (group 2). */
const WORD_PATTERN =
  /[@#][\p{L}\d_]+|(\d*\p{L}[\p{L}\p{M}\d]*?(?:['’]\p{L}{3,})?)(n['’]t|['’](?:s|d|m|ll|re|ve))?(?![\p{L}\p{M}\d])/giu;
const NUMBER_WITH_UNIT_PATTERN = /^\d+(?:st|nd|rd|th|s|k|m|bn|am|pm|ft|kg|km|lb|mph)$/;
/** What may separate the parts of one name: "Jean-Luc", "J. K. Rowling". */
const NAME_SEPARATOR_PATTERN = /^(?:\s+|-)$/;
const ABBREVIATION_SEPARATOR_PATTERN = /^\s*\.\s*$/;
/** Title Case leaves short words in lower case. */
const MAX_MINOR_WORD_LENGTH = 3;
/** Low, so that a rare given name counts: a lost noun costs less than a leaked surname. */
const MIN_PREFIX_SIMILARITY = 0.25;

interface Word {
  /** Lower case, without accents or the clitic. */
  normal: string;
  kind: WordKind;
  startIndex: number;
  /** Excludes the clitic, so that a possessive survives. */
  endIndex: number;
  isCapitalized: boolean;
  isPossessive: boolean;
  isSentenceStart: boolean;
  /** `true` if no punctuation separates this word from the previous one. */
  isAdjacent: boolean;
}

function getWordKind(normal: string, clitic: string): WordKind {
  if (/^n/i.test(clitic) || NUMBER_WITH_UNIT_PATTERN.test(normal)) return 'function';
  if (/^[@#]/.test(normal) || HONORIFICS.has(normal)) return 'name';
  return classifyWord(normal);
}

function splitWords(text: string): Word[] {
  const words: Word[] = [];
  let separatorIndex = 0;
  for (const match of text.matchAll(WORD_PATTERN)) {
    const [matchedText, stem = matchedText, clitic = ''] = match;
    const normal = stem.toLowerCase().normalize('NFD').replace(/\p{M}/gu, '');
    const previous = words.at(-1);
    const separator = text.slice(separatorIndex, match.index);
    const isAfterAbbreviation =
      previous !== undefined &&
      (previous.normal.length === 1 || HONORIFICS.has(previous.normal)) &&
      ABBREVIATION_SEPARATOR_PATTERN.test(separator);
    words.push({
      normal,
      kind: getWordKind(normal, clitic),
      startIndex: match.index,
      endIndex: match.index + stem.length,
      isCapitalized: stem !== stem.toLowerCase(),
      isPossessive: /s$/i.test(clitic),
      isSentenceStart: !previous || (/[.!?:|"“‘\n]/.test(separator) && !isAfterAbbreviation),
      isAdjacent: isAfterAbbreviation || NAME_SEPARATOR_PATTERN.test(separator),
    });
    separatorIndex = match.index + matchedText.length;
  }
  return words;
}

/** Marks both words of a two-word proper noun, such as "North Korea" or "White House". */
function markProperCompounds(words: Word[]): void {
  for (const [index, word] of words.entries()) {
    const previous = words[index - 1];
    if (previous === undefined || !word.isAdjacent || !word.isCapitalized) continue;
    if (
      previous.kind !== 'function' &&
      isNonPersonProperNoun(`${previous.normal} ${word.normal}`)
    ) {
      previous.kind = word.kind = 'proper';
    }
  }
}

/** Marks a listed name of two ordinary words, and a particle before a name. */
function markNameCompounds(words: Word[]): void {
  for (const [index, word] of words.entries()) {
    const previous = words[index - 1];
    if (previous === undefined || !word.isAdjacent) continue;
    const isAfterDeterminer = DETERMINERS.has(words[index - 2]?.normal ?? '');
    if (TWO_WORD_NAMES.has(`${previous.normal} ${word.normal}`) && !isAfterDeterminer) {
      previous.kind = word.kind = 'name';
    } else if (NAME_PARTICLES.has(previous.normal) && word.kind === 'name') {
      previous.kind = 'name';
    }
  }
}

/** Returns `true` for Title Case and for capitals, where a capital letter does not mark a name. */
function isTitleCase(words: Word[]): boolean {
  const commonWords = words.filter((word) => word.kind === 'common' && !word.isSentenceStart);
  return (
    commonWords.length > 1 &&
    commonWords.every((word) => word.isCapitalized || word.normal.length <= MAX_MINOR_WORD_LENGTH)
  );
}

/** Returns `true` if the writer capitalises names, so that a lower-case word is not one. */
function areNamesCapitalized(words: Word[]): boolean {
  return (
    words.some((word) => word.isCapitalized && word.normal !== 'i') &&
    words.every((word) => word.kind !== 'name' || word.isCapitalized)
  );
}

function isAgentNoun(noun: string): boolean {
  return getNounSenses(noun.replace(/s$/, '')).some(
    ({ category }, index) => index < 2 && ['person', 'animal', 'group'].includes(category),
  );
}

/** Decides from its neighbours whether `word`, whose case tells nothing, is a name. */
function isNameInContext(word: Word, previous?: Word, next?: Word): boolean {
  if (word.kind === 'ambiguous') {
    const isAuxiliary = ['will', 'may'].includes(word.normal) && !word.isPossessive;
    if (isAuxiliary && previous !== undefined && next?.kind === 'common') return false;
    const isNounPhraseHead = next === undefined || next.kind === 'function';
    return !(previous !== undefined && DETERMINERS.has(previous.normal) && isNounPhraseHead);
  }
  const isInflected = /(?:s|ed|ing)$/.test(word.normal);
  if (previous !== undefined) {
    return OCCUPATION_TITLES.has(previous.normal) && !isInflected && !isAgentNoun(word.normal);
  }
  // A bare word that opens a clause before a surname may be a given name.
  if (next?.kind === 'name' && !isInflected && !word.isPossessive) return true;
  const isSubject = word.isPossessive || (next !== undefined && REPORTING_VERBS.has(next.normal));
  return isSubject && !isAgentNoun(word.normal);
}

/** Returns `true` if the word is the first part of a longer name, such as "Jeff" or "Dr". */
function isNamePrefix({ normal, isPossessive }: Word): boolean {
  const isRareGivenName = !isCommonLemma(normal) && isGivenName(normal, MIN_PREFIX_SIMILARITY);
  return !isPossessive && (HONORIFICS.has(normal) || isGivenName(normal) || isRareGivenName);
}

function findNames(words: Word[]): Set<Word> {
  const isCapitalInformative = !isTitleCase(words);
  const isLowerCaseInformative = areNamesCapitalized(words);
  const names = new Set<Word>();

  function isName(word: Word, previous?: Word, next?: Word): boolean {
    if (word.kind === 'name') return true;
    if (word.kind === 'function' || OCCUPATION_TITLES.has(word.normal)) return false;
    if (!word.isCapitalized && isLowerCaseInformative) return false;
    if (previous !== undefined && names.has(previous) && isNamePrefix(previous)) return true;
    if (word.kind === 'proper') return false;
    if (word.isCapitalized && isCapitalInformative && !word.isSentenceStart) return true;
    return isNameInContext(word, previous, next);
  }

  for (const [index, word] of words.entries()) {
    const previous = word.isAdjacent ? words[index - 1] : undefined;
    const next = words[index + 1]?.isAdjacent ? words[index + 1] : undefined;
    if (isName(word, previous, next)) names.add(word);
  }
  // A word that is a name once is a name wherever it is written the same way.
  const isSameWord = (first: Word, second: Word): boolean =>
    first.normal === second.normal && first.isCapitalized === second.isCapitalized;
  return new Set(words.filter((word) => [...names].some((name) => isSameWord(name, word))));
}

/**
 * Replaces each person name in `text` with "someone". It works from an allow-list: a word stays
 * only if it is a dictionary word that does not act as a name, so unknown words are replaced too.
 */
export function redactPersonNames(text: string): string {
  const words = splitWords(text);
  markProperCompounds(words);
  markNameCompounds(words);
  const names = findNames(words);
  let redactedText = '';
  let copiedLength = 0;
  for (const [index, word] of words.entries()) {
    if (!names.has(word)) continue;
    const previous = words[index - 1];
    const isContinuation =
      word.isAdjacent && previous && names.has(previous) && !previous.isPossessive;
    if (!isContinuation) redactedText += text.slice(copiedLength, word.startIndex) + REPLACEMENT;
    copiedLength = word.endIndex;
  }
  return redactedText + text.slice(copiedLength);
}
