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
  return { text, tokens, phrases: phrases.filter(isOwnPhrase), predicates, isNarrated };
}

export function analyzeStory(texts: readonly string[]): AnalyzedSentence[] {
  return texts.map(analyzeSentence).map((sentence, index, story) => {
    const pronoun = sentence.tokens.find(({ normal }) => normal === 'he' || normal === 'she');
    const antecedent = pronoun && findAntecedent(pronoun.normal, story.slice(0, index));
    return { ...sentence, antecedent };
  });
}
