import { DETERMINERS, HONORIFICS, NAME_PARTICLES, TWO_WORD_NAMES } from './nameWords.js';
import { classifyWord, isNonPersonProperNoun, type WordKind } from './wordKinds.js';

/** A handle or hashtag, or a word (group 1) with an optional clitic (group 2). */
const WORD_PATTERN =
  /[@#][\p{L}\d_]+|(\d*\p{L}[\p{L}\p{M}\d]*?(?:['’]\p{L}{3,})?)(n['’]t|['’](?:s|d|m|ll|re|ve))?(?![\p{L}\p{M}\d])/giu;
const NUMBER_WITH_UNIT_PATTERN = /^\d+(?:st|nd|rd|th|s|k|m|bn|am|pm|ft|kg|km|lb|mph)$/;
/** What may separate the parts of one name: "Jean-Luc", "J. K. Rowling". */
const NAME_SEPARATOR_PATTERN = /^(?:\s+|-)$/;
const ABBREVIATION_SEPARATOR_PATTERN = /^\s*\.\s*$/;

export interface Word {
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

/** Marks a listed name of two ordinary words, and a particle next to a name. */
function markNameCompounds(words: Word[]): void {
  for (const [index, word] of words.entries()) {
    const previous = words[index - 1];
    if (previous === undefined || !word.isAdjacent) continue;
    const isAfterDeterminer = DETERMINERS.has(words[index - 2]?.normal ?? '');
    if (TWO_WORD_NAMES.has(`${previous.normal} ${word.normal}`) && !isAfterDeterminer) {
      previous.kind = word.kind = 'name';
    } else if (NAME_PARTICLES.has(previous.normal) && word.kind === 'name') {
      previous.kind = 'name';
    } else if (previous.kind === 'name' && NAME_PARTICLES.has(word.normal)) {
      word.kind = 'name';
    }
  }
}

/** Splits `text` into words, each with the kind that the dictionaries give it. */
export function readWords(text: string): Word[] {
  const words = splitWords(text);
  markProperCompounds(words);
  markNameCompounds(words);
  return words;
}
