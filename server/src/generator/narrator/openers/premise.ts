/** Works out what kind of text a creator's prompt is, so that the opener can embed it. */
import type { Token } from '../../language/tokens.js';
import { addArticle, isCountableNoun } from '../analysis/inflection.js';
import { MASS_NOUNS, PLURAL_ONLY_NOUNS } from '../analysis/lexicon.js';
import { classifyNoun } from '../analysis/nounKinds.js';
import { findNounPhrases, isDeterminer, isVerb, type NounPhrase } from '../analysis/nounPhrases.js';
import {
  isCommonWord,
  isEnglish,
  isGerund,
  isPresentVerb,
  joinTokens,
  readTokens,
} from '../analysis/words.js';
import { capitalizeText } from '../template.js';

export interface ClausePremise {
  form: 'clause';
  text: string;
  isPresentTense: boolean;
  /** `true` if the clause opens with its subject and says that something happens. */
  isEvent: boolean;
  /** `true` if it has several sentences or ends in an emoji, so that no clause can be joined to it. */
  isClosed: boolean;
}

export type Premise =
  ClausePremise | { form: 'nounPhrase' | 'question'; text: string } | { form: 'other' };

const MAX_CLAUSE_WORD_COUNT = 25;
const MAX_PHRASE_WORD_COUNT = 16;
const INSTRUCTION_PATTERN =
  /^(?:please |let['’]?s )?(?:(?:write|tell)(?: me| us)?(?: an? (?:\w+ )?(?:story|tale))? (?:about|of|where|in which)|(?:an? )?(?:story|tale) (?:about|where)|imagine(?: that| if)?|describe) /i;
/** "The day the internet died" gives the clause that follows "the day". */
const OCCASION_PATTERN =
  /^(?:the|that) (?:day|night|time|year)(?: that| when)? (?=(?:the|an?|my|our|i|we) )/i;
const WHAT_IF_PATTERN = /^what if ((?:(?!\b(?:were|would)\b)[^?])+)\??$/i;
/** A prompt that breaks off in mid-phrase can only be quoted. */
const TRAILING_OFF_PATTERN =
  /\b(?:an?|the|and|but|or|to|of|is|was|until|when|then) ?(?:\.{2,}|…)$/i;
const QUESTION_START_PATTERN =
  /^(?:(?:who|what|why|how|whose|which)\b(?! (?:i|we|to)\b)|(?:where|when) (?:is|are|was|were|do|does|did|will)\b|(?:is|are|can|does|did|has) )/i;
const RELATIVE_WORD_PATTERN = /^(?:who|that|which|where|whose|when)$/;
const PARTICIPLE_PATTERN = /^(?:named|called|made|filled|covered|trapped|stuck|gone)$/;
/** A clause may follow these words, so that a later verb is not the main one. */
const CLAUSE_OPENING_PATTERN =
  /^(?:and|but|or|because|if|until|while|think|believe|say|know|claim|swear|insist|realize|discover|learn|find|wish|hope|forget|pretend|sure)$/;
const CLAUSE_BOUNDARY_PATTERN =
  /^(?:[;—–]|and|but|because|so|until|while|which|where|who|even|although|unless)$/;
const STATE_VERB_PATTERN = /^(?:have|live|know|like|love|hate|need|want|own|share|run|exist)$/;
const SUBORDINATOR_PATTERN = /^(?:when|if|because|while|after|before|until|where|how|why|what)$/;
const SUBJECT_PRONOUN_PATTERN = /^(?:i|you|we|they|he|she|it|there|everyone|nobody|someone)$/;

function isSentenceEnd({ text }: Token): boolean {
  return /^[.!?]+$/.test(text);
}

function countWords(tokens: readonly Token[]): number {
  return joinTokens(tokens).split(' ').length;
}

function isParticiple(tokens: readonly Token[], index: number): boolean {
  const [previous, token, next] = [tokens[index - 1]!, tokens[index]!, tokens[index + 1]];
  return (
    isGerund(token) ||
    (isDeterminer(previous) && previous.partOfSpeech !== 'PRON') ||
    PARTICIPLE_PATTERN.test(token.normal) ||
    next?.normal === 'by' ||
    (token.normal === 'set' && /^(?:in|on|at)$/.test(next?.normal ?? ''))
  );
}

/** In "a dragon who hates gold opens a bank", "opens" follows a relative clause that is complete. */
function resumesMainClause(
  tokens: readonly Token[],
  relativeIndex: number,
  index: number,
): boolean {
  const clause = tokens.slice(relativeIndex + 1, index);
  return (
    clause.some(isVerb) &&
    ['NOUN', 'PROPN', 'ADJ'].includes(clause.at(-1)!.partOfSpeech) &&
    !clause.some(({ lemma }) => CLAUSE_OPENING_PATTERN.test(lemma)) &&
    tokens[index]!.normal.endsWith('s')
  );
}

/** Returns the finite verb of the main clause, if there is one. */
function findMainVerb(tokens: readonly Token[]): Token | undefined {
  const isImperative = tokens[0]?.partOfSpeech === 'VERB' && tokens[0].normal === tokens[0].lemma;
  if (isImperative) return undefined;
  let relativeIndex: number | undefined;
  for (const [index, token] of tokens.entries()) {
    if (index === 0) continue;
    const isInfinitiveMarker = token.normal === 'to' && isVerb(tokens[index + 1]);
    if (isInfinitiveMarker || RELATIVE_WORD_PATTERN.test(token.normal)) relativeIndex = index;
    if (token.text === ',') relativeIndex = undefined;
    if (!isVerb(token) || isParticiple(tokens, index)) continue;
    if (relativeIndex === undefined || resumesMainClause(tokens, relativeIndex, index))
      return token;
  }
  return undefined;
}

/** Returns the longest run of whole sentences, or else of whole clauses, that is short enough. */
function shortenClause(tokens: Token[]): Token[] | undefined {
  if (countWords(tokens) <= MAX_CLAUSE_WORD_COUNT) return tokens;
  const findPrefix = (isBoundary: (token: Token, index: number) => boolean): Token[] | undefined =>
    tokens
      .flatMap((token, index) => (isBoundary(token, index) ? [tokens.slice(0, index)] : []))
      .findLast((prefix) => countWords(prefix) <= MAX_CLAUSE_WORD_COUNT && findMainVerb(prefix));
  return (
    findPrefix(isSentenceEnd) ?? findPrefix(({ normal }) => CLAUSE_BOUNDARY_PATTERN.test(normal))
  );
}

/** Returns the text as it is written in the middle of a sentence. */
function formatInline(tokens: readonly Token[], phrases: readonly NounPhrase[]): string {
  const names = phrases.filter(({ isName }) => isName);
  const inlineTokens = tokens.map((token, index) => {
    const isName = names.some((name) => index >= name.startIndex && index < name.endIndex);
    if (isName || token.normal === 'i') return { ...token, text: capitalizeText(token.text) };
    const isLowered = index === 0 && isCommonWord(token) && !/\p{Lu}.*\p{Lu}/u.test(token.text);
    return isLowered ? { ...token, text: token.text.toLowerCase() } : token;
  });
  return joinTokens(inlineTokens)
    .replace(/(?<=\p{L}{3}[.!?] )\p{Ll}/gu, (letter) => letter.toUpperCase())
    .replace(/[\s.!,;:…]+$/, '');
}

function addDeterminer(text: string, phrase: NounPhrase): string {
  if (phrase.hasDeterminer || phrase.isName || phrase.isPlural) return text;
  if (MASS_NOUNS.has(phrase.lemma) || PLURAL_ONLY_NOUNS.has(phrase.lemma)) return text;
  const kind = classifyNoun(phrase.lemma);
  const isConcrete = kind !== undefined && kind !== 'concept';
  return isConcrete || isCountableNoun(phrase.lemma) ? addArticle(text) : text;
}

function isSubordinateClause(tokens: readonly Token[]): boolean {
  return SUBORDINATOR_PATTERN.test(tokens[0]?.normal ?? '') && tokens.filter(isVerb).length < 2;
}

/** "Running late for my own funeral" and "Stranded on an island" leave out their subject. */
function lacksSubject(tokens: readonly Token[]): boolean {
  const [first, second] = tokens;
  if (first?.partOfSpeech !== 'VERB' || second === undefined || tokens.slice(1).some(isVerb)) {
    return false;
  }
  if (isGerund(first)) return second.isWord && !['NOUN', 'PROPN'].includes(second.partOfSpeech);
  return (
    /^(?:\w+ed|stuck|lost)$/.test(first.normal) && /^(?:in|on|at|by|inside)$/.test(second.normal)
  );
}

function parseStatement(tokens: Token[]): Premise {
  if (lacksSubject(tokens)) {
    const subject = tokens.some(({ normal }) => /^(?:my|me)$/.test(normal)) ? 'I am' : 'you are';
    return parseStatement(
      readTokens(`${subject} ${tokens[0]!.normal} ${joinTokens(tokens.slice(1))}`),
    );
  }
  if (isSubordinateClause(tokens)) return { form: 'other' };
  const phrases = findNounPhrases(tokens);
  const mainVerb = findMainVerb(tokens);
  const clause = mainVerb && shortenClause(tokens);
  if (mainVerb && clause) {
    const text = formatInline(clause, phrases);
    const lastSentenceIndex = clause.slice(0, -1).findLastIndex(isSentenceEnd) + 1;
    const lastVerb = findMainVerb(clause.slice(lastSentenceIndex));
    const isEvent =
      mainVerb.partOfSpeech === 'VERB' &&
      !STATE_VERB_PATTERN.test(mainVerb.lemma) &&
      !['ADP', 'SCONJ', 'ADV'].includes(clause[0]!.partOfSpeech);
    return {
      form: 'clause',
      text,
      isPresentTense: isPresentVerb(lastVerb ?? mainVerb),
      isEvent,
      isClosed: lastSentenceIndex > 0 || /\p{Extended_Pictographic}\p{M}?$/u.test(text),
    };
  }
  const [firstPhrase] = phrases;
  const isNounPhrase =
    firstPhrase !== undefined &&
    (firstPhrase.startIndex === 0 || isDeterminer(tokens[0])) &&
    !SUBJECT_PRONOUN_PATTERN.test(tokens[0]!.normal) &&
    !tokens.slice(0, -1).some(isSentenceEnd) &&
    countWords(tokens) <= MAX_PHRASE_WORD_COUNT;
  if (!isNounPhrase) return { form: 'other' };
  const text = formatInline(tokens, phrases);
  return {
    form: 'nounPhrase',
    text: firstPhrase.startIndex === 0 ? addDeterminer(text, firstPhrase) : text,
  };
}

export function parsePremise(prompt: string): Premise {
  const text = prompt
    .replace(/^["“]([^"“”]*)["”]$/, '$1')
    .replace(/[\s,]+(?:lol|lmao|haha+)$/i, '')
    .replace(/^\[ ?[A-Z]{2} ?\] /, '')
    .replace(INSTRUCTION_PATTERN, '')
    .replace(OCCASION_PATTERN, '')
    .replace(/^(?:best|worst) /i, (superlative) => `the ${superlative.toLowerCase()}`)
    .replace(WHAT_IF_PATTERN, '$1');
  const tokens = readTokens(text);
  const isQuestion = /^[^.!]+\?$/.test(text);
  if (isQuestion) return { form: 'question', text: capitalizeText(text) };
  if (!isEnglish(tokens) || TRAILING_OFF_PATTERN.test(text)) return { form: 'other' };
  if (QUESTION_START_PATTERN.test(text) && /^[^.!?"“”]+$/.test(text)) {
    return { form: 'question', text: `${capitalizeText(text)}?` };
  }
  // A closing question, such as "What do you do?", is left out.
  const statementLength = tokens.slice(0, -1).findLastIndex(isSentenceEnd) + 1;
  return parseStatement(text.endsWith('?') ? tokens.slice(0, statementLength) : tokens);
}
