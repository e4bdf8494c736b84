import type { Moderator } from '../generator.js';
import { maskGroupMentions } from './groupMentions.js';
import { HATE_PHRASES, SLURS } from './groupTerms.js';
import { computeHateProbability } from './hateClassifier.js';
import { incitesViolence } from './incitement.js';
import { violatesMinorRule } from './minorRule.js';
import { MINOR_RULE_TERMS } from './minorTerms.js';
import { containsPhrase, extractWords, isListedNoun } from './words.js';

const MAX_HATE_PROBABILITY = 0.5;

function isTextAllowed(text: string): boolean {
  const words = extractWords(text);
  const tokens = maskGroupMentions(words);
  return (
    !violatesMinorRule(words, MINOR_RULE_TERMS) &&
    !words.some((word) => isListedNoun(word, SLURS)) &&
    !containsPhrase(words, HATE_PHRASES) &&
    !incitesViolence(tokens) &&
    computeHateProbability(tokens) <= MAX_HATE_PROBABILITY
  );
}

/** Runs on the calling thread. An error rejects the promise, so it never lets text through. */
export function createModerator(): Moderator {
  return { moderateText: async ({ text }) => ({ isAllowed: isTextAllowed(text) }) };
}
