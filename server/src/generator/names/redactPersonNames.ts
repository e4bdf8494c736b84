import { getNounSenses, isCommonLemma } from '../language/wordNet.js';
import { DETERMINERS, HONORIFICS, OCCUPATION_TITLES, REPORTING_VERBS } from './nameWords.js';
import { readWords, type Word } from './newsWords.js';
import { findPossibleNicknames } from './nicknames.js';
import { isGivenName } from './wordKinds.js';

const REPLACEMENT = 'someone';
/** Title Case leaves short words in lower case. */
const MAX_MINOR_WORD_LENGTH = 3;
/** Low, so that a rare given name counts: a lost noun costs less than a leaked surname. */
const MIN_PREFIX_SIMILARITY = 0.25;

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
  const nicknames = findPossibleNicknames(words);
  const isCapitalInformative = !isTitleCase(words);
  const isLowerCaseInformative = areNamesCapitalized(words);
  const names = new Set<Word>();

  function isName(word: Word, previous?: Word, next?: Word): boolean {
    if (word.kind === 'name' || nicknames.has(word)) return true;
    if (word.kind === 'function' || OCCUPATION_TITLES.has(word.normal)) return false;
    if (!word.isCapitalized && isLowerCaseInformative) return false;
    if (previous !== undefined && names.has(previous) && isNamePrefix(previous)) return true;
    if (word.kind === 'proper') return false;
    if (word.isCapitalized && next !== undefined && nicknames.has(next)) return true;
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
  const words = readWords(text);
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
