import { memoizeByWord } from '../../language/memoize.js';
import { tokenizeText, type Token } from '../../language/tokens.js';
import { getCommonNounSenses, isDictionaryWord } from '../../language/wordNet.js';
import { classifyWord, isGivenName } from '../../names/wordKinds.js';
import { capitalizeText } from '../template.js';
import { repairTags } from './tagRepair.js';

const MAX_UNKNOWN_SHARE = 0.34;
const MIN_CAPITALIZED_SHARE = 0.75;
const MIN_TITLE_WORD_COUNT = 3;
const PRESENT_AUXILIARY_PATTERN =
  /^(?:is|are|am|has|have|do|does|can|will|must|may|['’](?:s|re|m|ve))$/;

export function isCapitalized(word: string): boolean {
  return /^\p{Lu}/u.test(word);
}

const isLowerCaseEntry = memoizeByWord(
  (word): boolean =>
    isDictionaryWord(word, 'verb') ||
    isDictionaryWord(word, 'adv') ||
    getCommonNounSenses(word).length > 0 ||
    (isDictionaryWord(word, 'adj') && !isDictionaryWord(word, 'noun')),
);

/** Returns `true` for a word that the dictionary spells in lower case. */
export function isCommonWord({ isStopWord, lemma, normal }: Token): boolean {
  if (isStopWord || isLowerCaseEntry(lemma)) return true;
  return [normal, normal.replace(/(?:e?s|ed|ing)$/, ''), normal.replace(/[sd]$/, '')].some(
    isLowerCaseEntry,
  );
}

export function isGerund({ normal, lemma }: Token): boolean {
  return normal.endsWith('ing') && !lemma.endsWith('ing');
}

export function isPresentVerb({ normal, lemma, text }: Token): boolean {
  if (PRESENT_AUXILIARY_PATTERN.test(text.toLowerCase())) return true;
  return !/^(?:was|could|would)$/.test(normal) && (normal === lemma || normal.endsWith('s'));
}

export function isEnglish(tokens: readonly Token[]): boolean {
  const words = tokens.filter((token) => token.isWord);
  const unknownWords = words.filter(
    (word) =>
      !/^[A-Z]/.test(word.text) &&
      !isCommonWord(word) &&
      !isDictionaryWord(word.lemma, 'noun') &&
      !isGivenName(word.normal),
  );
  const hasStopWord = words.some((word) => word.isStopWord && word.text.length > 1);
  const maxUnknownShare = hasStopWord ? MAX_UNKNOWN_SHARE : MAX_UNKNOWN_SHARE / 2;
  return words.length > 0 && unknownWords.length <= maxUnknownShare * words.length;
}

export function joinTokens(tokens: readonly Pick<Token, 'text' | 'precedingSpaces'>[]): string {
  return tokens
    .map((token) => token.precedingSpaces + token.text)
    .join('')
    .trim();
}

/** The tokenizer splits at hyphens; a compound takes the tag of its last part. */
function mergeHyphenatedWords(tokens: Token[]): Token[] {
  const mergedTokens: Token[] = [];
  for (const token of tokens) {
    const [prefix, hyphen] = mergedTokens.slice(-2);
    const isCompound =
      token.isWord &&
      prefix?.isWord &&
      hyphen?.text === '-' &&
      hyphen.precedingSpaces + token.precedingSpaces === '';
    if (!isCompound) {
      mergedTokens.push(token);
      continue;
    }
    mergedTokens.splice(-2, 2, {
      ...token,
      text: `${prefix.text}-${token.text}`,
      normal: `${prefix.normal}-${token.normal}`,
      lemma: `${prefix.normal}-${token.lemma}`,
      partOfSpeech: ['NOUN', 'PROPN'].includes(token.partOfSpeech) ? token.partOfSpeech : 'ADJ',
      isStopWord: false,
      precedingSpaces: prefix.precedingSpaces,
    });
  }
  return mergedTokens;
}

/** The tokenizer splits every contraction except "I'm", which the tagger then takes for a name. */
function splitFirstPerson(token: Token): Token | Token[] {
  if (!/^i['’]m$/i.test(token.text)) return token;
  const word = { ...token, isWord: true, isStopWord: true };
  return [
    { ...word, text: 'I', normal: 'i', lemma: 'i', partOfSpeech: 'PRON' },
    {
      ...word,
      text: token.text.slice(1),
      normal: 'am',
      lemma: 'be',
      partOfSpeech: 'AUX',
      precedingSpaces: '',
    },
  ];
}

function hasUninformativeCase(tokens: Token[]): boolean {
  const words = tokens.filter(
    (token) => token.isWord && token.text.length > 3 && token.text !== 'someone',
  );
  const capitalizedWords = words.filter((word) => isCapitalized(word.text));
  const isShouted = words.length > 0 && words.every((word) => !/\p{Ll}/u.test(word.text));
  return (
    isShouted ||
    (capitalizedWords.length >= MIN_CAPITALIZED_SHARE * words.length &&
      capitalizedWords.length >= MIN_TITLE_WORD_COUNT)
  );
}

function restoreCase(token: Token): Token {
  if (token.normal === 'i' || !isCapitalized(token.text)) return token;
  const text = token.text.toLowerCase();
  return { ...token, text: isCommonWord(token) || text.length < 2 ? text : capitalizeText(text) };
}

/** The tagger takes a capitalised first word, such as "Cheese", for a name. */
function isFalseName([first, second]: Token[]): boolean {
  return (
    first?.partOfSpeech === 'PROPN' &&
    !isCapitalized(second?.text ?? '') &&
    classifyWord(first.normal) === 'common'
  );
}

/** Restores the apostrophes and capitals that hasty writers omit. */
function restoreSpelling(text: string): string {
  return text
    .replace(
      /\b((?:ca|do|does|did|is|was|were|are|has|have|had|could|would|should)n)(t)\b/gi,
      "$1'$2",
    )
    .replace(/\b(?:(i)(m|ve)|(you|they)(re|ve)|(that|there|what|he|she)(s))\b/gi, "$1$3$5'$2$4$6")
    .replace(/(?<![\w#.-])i(?=['’ ])/g, 'I')
    .replace(/(?<=^| )(?:mon|tues|wednes|thurs|fri|satur|sun)day/g, capitalizeText);
}

/** Tokenizes `text`, first restoring the apostrophes and the case that the tagger needs. */
export function readTokens(text: string): Token[] {
  let tokens = tokenizeText(restoreSpelling(text));
  if (hasUninformativeCase(tokens)) tokens = tokenizeText(joinTokens(tokens.map(restoreCase)));
  else if (isFalseName(tokens))
    tokens = tokenizeText(joinTokens(tokens.with(0, restoreCase(tokens[0]!))));
  return repairTags(mergeHyphenatedWords(tokens).flatMap(splitFirstPerson));
}
