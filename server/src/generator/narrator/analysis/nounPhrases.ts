import type { Token } from '../../language/tokens.js';
import { getNounSenses, isDictionaryWord, type NounCategory } from '../../language/wordNet.js';
import { OCCUPATION_TITLES } from '../../names/nameWords.js';
import { classifyWord, isGivenName } from '../../names/wordKinds.js';
import { capitalizeText } from '../template.js';
import { IGNORED_MODIFIERS, NON_NAMES, PLURAL_ONLY_NOUNS } from './lexicon.js';
import { classifyNoun, isSensitiveWord, type NounKind } from './nounKinds.js';
import { isCapitalized, isCommonWord } from './words.js';

export interface NounPhrase {
  /** Token indexes; `startIndex` includes the determiner, and `endIndex` is exclusive. */
  startIndex: number;
  endIndex: number;
  kind: NounKind | undefined;
  /** The lower-case singular head, which identifies the referent across sentences. */
  lemma: string;
  /** The name, or the singular head with its nearest modifier: "rubber duck". */
  noun: string;
  /** `noun` in the number that the writer used. */
  writtenNoun: string;
  isName: boolean;
  isPlural: boolean;
  hasDeterminer: boolean;
}

const DETERMINER_PATTERN =
  /^(?:an?|the|this|these|those|my|your|his|her|its|our|their|every|each|another|some|whose|['’]s)$/;
const PLAIN_WORD_PATTERN = /^\p{L}[\p{L}-]{1,19}$/u;
const FAMILY_NAME_PATTERN = /^(?:grandma|grandpa|granny|mom|mum|dad|nana)$/;
const TITLE_PATTERN = /^(?:Mr|Mrs|Ms|Dr)\.?$/;
/** Such as "HR" or "TV"; a longer one, such as "NASA", can act like a person. */
const ACRONYM_PATTERN = /^[A-Z]{2}$/;
const MAX_NAME_WORD_COUNT = 3;
/** A capitalised word of these categories, such as "Humanity", is not a character's name. */
const ABSTRACT_CATEGORIES = new Set<NounCategory | undefined>(['attribute', 'feeling', 'state']);

/** Rejects words inside markup, handles and similar, such as `#name#` or `{{name}}`. */
function isPlainWord(tokens: readonly Token[], index: number): boolean {
  const token = tokens[index];
  if (token === undefined || !PLAIN_WORD_PATTERN.test(token.text)) return false;
  return index === 0 || token.precedingSpaces !== '' || /["“‘'(—]$/.test(tokens[index - 1]!.text);
}

export function isDeterminer(token: Token | undefined): boolean {
  return token !== undefined && DETERMINER_PATTERN.test(token.text.toLowerCase());
}

export function isVerb(token: Token | undefined): boolean {
  return token?.partOfSpeech === 'VERB' || token?.partOfSpeech === 'AUX';
}

/** "bob sighed" has no article, which the noun "bob" would need. */
function isBareSubject(tokens: readonly Token[], index: number): boolean {
  const previous = tokens[index - 1];
  const isModified = isDeterminer(previous) || isModifier(tokens, index - 1);
  const isSubject = isNoun(tokens[index]) && isVerb(tokens[index + 1]) && !isVerb(previous);
  return isSubject && (!isModified || OCCUPATION_TITLES.has(previous!.normal));
}

function isNameWord(tokens: readonly Token[], index: number): boolean {
  const token = tokens[index];
  if (token === undefined || token.isStopWord) return false;
  if (TITLE_PATTERN.test(token.text)) return true;
  if (!isPlainWord(tokens, index) || NON_NAMES.has(token.normal)) return false;
  if (FAMILY_NAME_PATTERN.test(token.normal)) return !isDeterminer(tokens[index - 1]);
  if (!isCapitalized(token.text)) {
    if (!isGivenName(token.normal)) return false;
    if (isBareSubject(tokens, index)) return true;
    const isMostlyName = classifyWord(token.normal) === 'name' && !isDeterminer(tokens[index - 1]);
    return isMostlyName || !isCommonWord(token);
  }
  const isMidSentence = tokens[index - 1]?.isWord === true;
  const isProper = token.partOfSpeech === 'PROPN';
  if (isProper && (isMidSentence || tokens[index + 1]?.partOfSpeech === 'PROPN')) return true;
  if (!isCommonWord(token)) return true;
  return classifyWord(token.normal) !== 'common' && isVerb(tokens[index + 1]);
}

function classifyName(tokens: readonly Token[], start: number, end: number): NounKind | undefined {
  const words = tokens.slice(start, end).map((token) => token.normal);
  if (isDeterminer(tokens[start - 1]) || words.length > MAX_NAME_WORD_COUNT) return undefined;
  if (words.some(isSensitiveWord) || TITLE_PATTERN.test(tokens[end - 1]!.text)) return undefined;
  const isActor = isVerb(tokens[end]) || /^['’]s$/.test(tokens[end]?.text ?? '');
  const isPersonName = isGivenName(words[0]!) || FAMILY_NAME_PATTERN.test(words[0]!);
  const [sense] = getNounSenses(words.join(' '));
  const isPlaceName = sense?.isInstance && ['location', 'object'].includes(sense.category);
  if (isPlaceName && (!isPersonName || /^(?:in|to)$/.test(tokens[start - 1]?.normal ?? ''))) {
    if (tokens[end]?.partOfSpeech === 'VERB' && start === 0) return 'character';
    return sense.category === 'location' && !isPersonName ? 'location' : undefined;
  }
  if (words.length === 1 && ACRONYM_PATTERN.test(tokens[start]!.text)) return undefined;
  const isAbstraction = words.length === 1 && ABSTRACT_CATEGORIES.has(sense?.category);
  return isPersonName || (isActor && !isAbstraction) ? 'character' : undefined;
}

function readName(tokens: readonly Token[], startIndex: number): NounPhrase | undefined {
  let endIndex = startIndex;
  while (isNameWord(tokens, endIndex)) endIndex += 1;
  if (endIndex === startIndex) return undefined;
  const words = tokens.slice(startIndex, endIndex);
  const noun = words.map((word) => capitalizeText(word.text)).join(' ');
  return {
    startIndex,
    endIndex,
    kind: classifyName(tokens, startIndex, endIndex),
    lemma: words.at(-1)!.normal,
    noun,
    writtenNoun: noun,
    isName: true,
    isPlural: false,
    hasDeterminer: false,
  };
}

function isNoun(token: Token | undefined): boolean {
  return token?.partOfSpeech === 'NOUN' || token?.partOfSpeech === 'PROPN';
}

function isModifier(tokens: readonly Token[], index: number): boolean {
  const token = tokens[index];
  if (token === undefined || !isPlainWord(tokens, index)) return false;
  const isParticiple = token.partOfSpeech === 'VERB' && isDeterminer(tokens[index - 1]);
  return isParticiple || token.partOfSpeech === 'ADJ' || isNoun(token);
}

function isPluralNoun({ normal, lemma }: Token): boolean {
  return normal !== lemma.toLowerCase() || PLURAL_ONLY_NOUNS.has(normal);
}

/** Returns the index of the head of the modifiers and nouns that start at `startIndex`. */
function findHeadIndex(tokens: readonly Token[], startIndex: number): number | undefined {
  let headIndex: number | undefined;
  for (let index = startIndex; isModifier(tokens, index); index++) {
    const token = tokens[index]!;
    if (headIndex !== undefined && (!isNoun(token) || isNameWord(tokens, index))) break;
    if (!isNoun(token)) continue;
    headIndex = index;
    if (isPluralNoun(token)) break;
  }
  return headIndex;
}

function isUsableModifier({ normal, text }: Token): boolean {
  return (
    !isCapitalized(text) &&
    !IGNORED_MODIFIERS.has(normal) &&
    !NON_NAMES.has(normal) &&
    !isSensitiveWord(normal)
  );
}

/** Keeps the modifier next to the head, or both words of a compound such as "health care". */
function selectModifiers(words: readonly Token[]): Token[] {
  const lastTwoWords = words.slice(-2);
  const isCompound = isDictionaryWord(lastTwoWords.map(({ normal }) => normal).join(' '), 'noun');
  const modifiers = isCompound ? lastTwoWords : words.slice(-1);
  return modifiers.every(isUsableModifier) ? modifiers : [];
}

function readCommonPhrase(tokens: readonly Token[], startIndex: number): NounPhrase | undefined {
  const firstToken = tokens[startIndex]!;
  const hasDeterminer = isDeterminer(firstToken) || firstToken.partOfSpeech === 'NUM';
  const firstWordIndex = startIndex + Number(hasDeterminer);
  const headIndex = findHeadIndex(tokens, firstWordIndex);
  if (headIndex === undefined) return undefined;
  const head = tokens[headIndex]!;
  const modifiers = selectModifiers(tokens.slice(firstWordIndex, headIndex));
  const prefix = modifiers.map(({ normal }) => `${normal} `).join('');
  const isPluralOnly = PLURAL_ONLY_NOUNS.has(head.normal);
  const kind = classifyNoun(head.lemma, modifiers.at(-1)?.normal);
  return {
    startIndex,
    endIndex: headIndex + 1,
    kind: isPluralOnly ? 'object' : kind,
    lemma: isPluralOnly ? head.normal : head.lemma,
    noun: isPluralOnly ? `pair of ${head.normal}` : prefix + head.lemma,
    writtenNoun: prefix + head.normal,
    isName: false,
    isPlural: isPluralNoun(head) && !isPluralOnly,
    hasDeterminer,
  };
}

/** Returns the names and base noun phrases of a sentence, in order. */
export function findNounPhrases(tokens: readonly Token[]): NounPhrase[] {
  const phrases: NounPhrase[] = [];
  let index = 0;
  while (index < tokens.length) {
    const phrase = readName(tokens, index) ?? readCommonPhrase(tokens, index);
    if (phrase !== undefined) phrases.push(phrase);
    index = phrase?.endIndex ?? index + 1;
  }
  return phrases;
}

/** Every template is singular, so one member stands for a plural: "one of the raccoons". */
export function formatDefinite({ noun, writtenNoun, isName, isPlural }: NounPhrase): string {
  if (isName) return noun;
  return isPlural ? `one of the ${writtenNoun}` : `the ${noun}`;
}
