import type { Token } from '../../language/tokens.js';
import { isDictionaryWord } from '../../language/wordNet.js';
import { conjugateVerb } from './inflection.js';
import { IGNORED_VERBS, MASS_NOUNS } from './lexicon.js';
import { isSensitiveWord } from './nounKinds.js';
import { isDeterminer, isVerb, type NounPhrase } from './nounPhrases.js';
import { isGerund, joinTokens } from './words.js';

/** A verb with the words that complete it, which can be quoted outside its sentence. */
export interface Predicate {
  verbIndex: number;
  verb: Token;
  /** Empty for an intransitive verb. */
  complement: Token[];
  /** The noun phrases inside `complement`. */
  phrases: NounPhrase[];
}

const POSSESSIVE_PATTERN = /^(?:my|your|his|her|its|our|their|this|these|those)$/;
const BOUNDARY_PATTERN =
  /^(?:[,.;:!?…—–"”]+|and|but|so|then|because|while|when|until|before|after|who|which|as)$/;
const PARTICLE_PATTERN = /^(?:up|down|out|off|away|back|home|again|twice|forever|anyway)$/;
const COMPLEMENT_TAGS = new Set(['DET', 'ADJ', 'NOUN', 'PROPN', 'ADP', 'NUM', 'ADV']);
const MAX_ACTION_WORD_COUNT = 6;
const MAX_COMPLEMENT_WORD_COUNT = 10;

function isInfinitiveStart(tokens: readonly Token[], index: number): boolean {
  return tokens[index]?.normal === 'to' && isVerb(tokens[index + 1]);
}

/** Returns the end of the verb's clause, or `undefined` if the clause is not a simple one. */
function findComplementEnd(
  tokens: readonly Token[],
  verbIndex: number,
  phrases: readonly NounPhrase[],
): number | undefined {
  let index = verbIndex + (isInfinitiveStart(tokens, verbIndex + 1) ? 3 : 1);
  while (index < tokens.length) {
    const token = tokens[index]!;
    const phrase = phrases.find(({ startIndex }) => startIndex === index);
    if (phrase === undefined) {
      if (BOUNDARY_PATTERN.test(token.normal) || isInfinitiveStart(tokens, index)) break;
      const isAllowed = COMPLEMENT_TAGS.has(token.partOfSpeech) || token.normal === 'to';
      if (!isAllowed || !token.isWord) return undefined;
    }
    index = phrase?.endIndex ?? index + 1;
  }
  return index;
}

/** Headlines and hasty writers drop articles: "forgets umbrella". */
function lacksArticle({ kind, lemma, isName, isPlural, hasDeterminer }: NounPhrase): boolean {
  const isBareSingular = !isName && !isPlural && !hasDeterminer;
  return isBareSingular && kind !== undefined && kind !== 'concept' && !MASS_NOUNS.has(lemma);
}

/** A possessive or demonstrative would lose its referent, so it becomes "the". */
function formatComplement({ verbIndex, complement, phrases: [phrase] }: Predicate): string {
  const objectIndex = Number(PARTICLE_PATTERN.test(complement[0]?.normal ?? ''));
  const needsArticle = phrase?.startIndex === verbIndex + 1 + objectIndex && lacksArticle(phrase);
  return joinTokens(
    complement.map((token, index) => {
      if (POSSESSIVE_PATTERN.test(token.normal)) return { ...token, text: 'the' };
      return needsArticle && index === objectIndex
        ? { ...token, text: `the ${token.text}` }
        : token;
    }),
  );
}

function isUnusableWord({ normal, lemma }: Token): boolean {
  return (
    /^(?:someone|own|here|there|now|that|no|other|such)$/.test(normal) || isSensitiveWord(lemma)
  );
}

function readPredicate(
  tokens: readonly Token[],
  verbIndex: number,
  allPhrases: readonly NounPhrase[],
): Predicate | undefined {
  const verb = tokens[verbIndex]!;
  if (!isVerb(verb) || !isDictionaryWord(verb.lemma, 'verb')) return undefined;
  // "The hinged door" and "in hinged armor" use a participle as an adjective.
  const previous = tokens[verbIndex - 1];
  const isAdjective = previous?.partOfSpeech === 'ADP' && verb.normal.endsWith('ed');
  if (isAdjective || isDeterminer(previous) || isSensitiveWord(verb.lemma)) return undefined;
  const endIndex = findComplementEnd(tokens, verbIndex, allPhrases);
  if (endIndex === undefined) return undefined;
  const words = tokens.slice(verbIndex + 1, endIndex);
  if (words.length > MAX_COMPLEMENT_WORD_COUNT || words.some(isUnusableWord)) return undefined;
  const phrases = allPhrases.filter(
    (phrase) => phrase.startIndex > verbIndex && phrase.endIndex <= endIndex,
  );
  const lastWord = words.at(-1);
  const isBeforeStop = /^[.!]*$/.test(tokens[endIndex]?.text ?? '');
  const isComplete =
    phrases.at(-1)?.endIndex === endIndex ||
    (PARTICLE_PATTERN.test(lastWord?.normal ?? '') && tokens[endIndex]?.normal !== 'then') ||
    (isBeforeStop && ['ADJ', 'ADV', 'VERB'].includes((lastWord ?? verb).partOfSpeech));
  if (!isComplete) return undefined;
  return { verbIndex, verb, complement: words, phrases };
}

export function findPredicates(
  tokens: readonly Token[],
  phrases: readonly NounPhrase[],
): Predicate[] {
  return tokens.flatMap((_, index) => readPredicate(tokens, index, phrases) ?? []);
}

/** Returns `true` for a short, active, affirmative deed that involves a concrete noun. */
export function isAction(tokens: readonly Token[], predicate: Predicate): boolean {
  const { verb, verbIndex, phrases, complement } = predicate;
  const precedingTokens = tokens.slice(Math.max(0, verbIndex - 3), verbIndex);
  const isNegated = precedingTokens.some(({ normal }) => /^(?:not|never|nobody)$/.test(normal));
  const isPassive =
    !isGerund(verb) &&
    (precedingTokens.some(({ lemma }) => lemma === 'be' || lemma === 'get') ||
      /^(?:by|of)$/.test(complement[0]?.normal ?? ''));
  return (
    verb.partOfSpeech === 'VERB' &&
    !IGNORED_VERBS.has(verb.lemma) &&
    !isNegated &&
    !isPassive &&
    complement.length <= MAX_ACTION_WORD_COUNT &&
    !isVerb(complement[1]) &&
    phrases.some(({ kind, isName }) => kind !== undefined && kind !== 'concept' && !isName)
  );
}

export function formatInfinitive(predicate: Predicate): string {
  return `${predicate.verb.lemma} ${formatComplement(predicate)}`;
}

export function formatGerund(predicate: Predicate): string {
  return `${conjugateVerb(predicate.verb.lemma).Gerund} ${formatComplement(predicate)}`;
}
