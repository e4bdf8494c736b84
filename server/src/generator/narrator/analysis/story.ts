import { VISIBLE_COUNT_RANGE } from '../../../text/limits.js';
import type { Token } from '../../language/tokens.js';
import { findPredicates, type Predicate } from './actions.js';
import { findNarratorWording } from './narratorWording.js';
import { findNounPhrases, type NounPhrase } from './nounPhrases.js';
import { findAntecedent } from './pronouns.js';
import { isEnglish, readTokens } from './words.js';

export interface AnalyzedSentence {
  text: string;
  tokens: Token[];
  /** Without the narrator's own wording; empty if the sentence is not in English. */
  phrases: NounPhrase[];
  predicates: Predicate[];
  /** `true` if the sentence came from one of the narrator's templates. */
  isNarrated: boolean;
  /** The character that the first "he" or "she" refers to. */
  antecedent?: NounPhrase;
}

/** The most that a writer can see. */
const RECENT_SENTENCE_COUNT = VISIBLE_COUNT_RANGE.maximum;

/** "The cat is secretly a lawyer" has one character, not two. */
function isPredicateNoun(tokens: Token[], phrases: NounPhrase[], phrase: NounPhrase): boolean {
  if (phrase.kind !== 'character' || phrase.isName) return false;
  const verbIndex = tokens.findLastIndex(
    ({ partOfSpeech }, index) => index < phrase.startIndex && partOfSpeech !== 'ADV',
  );
  return (
    ['be', 'become'].includes(tokens[verbIndex]?.lemma ?? '') &&
    phrases.some(({ kind, endIndex }) => kind === 'character' && endIndex === verbIndex)
  );
}

export function analyzeSentence(text: string): AnalyzedSentence {
  const tokens = readTokens(text);
  const narratorWords = findNarratorWording(text);
  const isNarrated = narratorWords !== undefined;
  if (!isEnglish(tokens)) return { text, tokens, phrases: [], predicates: [], isNarrated };
  const isOwnPhrase = (phrase: NounPhrase): boolean =>
    !narratorWords?.has(tokens[phrase.endIndex - 1]!.normal);
  const phrases = findNounPhrases(tokens);
  const predicates = findPredicates(tokens, phrases).filter(
    (predicate) =>
      !narratorWords?.has(predicate.verb.normal) && predicate.phrases.every(isOwnPhrase),
  );
  const mentions = phrases.filter(
    (phrase) => isOwnPhrase(phrase) && !isPredicateNoun(tokens, phrases, phrase),
  );
  return { text, tokens, phrases: mentions, predicates, isNarrated };
}

/** Analyses the last few of `texts`, or all of them if those few mention nothing usable. */
export function analyzeRecentSentences(texts: readonly string[]): AnalyzedSentence[] {
  const sentences = analyzeStory(texts.slice(-RECENT_SENTENCE_COUNT));
  const hasMention = sentences.some(({ phrases }) =>
    phrases.some(({ kind }) => kind === 'character' || kind === 'object'),
  );
  return hasMention || sentences.length === texts.length ? sentences : analyzeStory(texts);
}

export function analyzeStory(texts: readonly string[]): AnalyzedSentence[] {
  return texts.map(analyzeSentence).map((sentence, index, story) => {
    const pronoun = sentence.tokens.find(({ normal }) => normal === 'he' || normal === 'she');
    const antecedent = pronoun && findAntecedent(pronoun.normal, story.slice(0, index));
    return { ...sentence, antecedent };
  });
}
