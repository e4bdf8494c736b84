import type { Moderator } from '../generator.js';
import { isForeignText } from '../language/foreignText.js';
import { getValence } from '../language/plainWords.js';
import { isDictionaryWord } from '../language/wordNet.js';
import { isMentionToken, maskGroupMentions, mentionsOnlyNations } from './groupMentions.js';
import { AMBIGUOUS_SLURS, HARMLESS_IDIOMS, HATE_PHRASES, SLURS } from './groupTerms.js';
import { computeHateProbability } from './hateClassifier.js';
import { incitesViolence } from './incitement.js';
import { violatesMinorRule } from './minorRule.js';
import { MINOR_RULE_TERMS } from './minorTerms.js';
import { containsPhrase, extractWords, isListedNoun, replacePhrases } from './words.js';

const MAX_HATE_PROBABILITY = 0.5;
/** "The Russians" are more often an army, a government or a team than a people. */
const MAX_NATION_HATE_PROBABILITY = 0.7;
const MAX_PEJORATIVE_VALENCE = -2;

/** An ambiguous slur is often an ordinary word of another language, such as Spanish for "black". */
async function removeHomographs(words: string[], text: string): Promise<string[]> {
  const otherWords = words.filter((word) => !isListedNoun(word, AMBIGUOUS_SLURS));
  return otherWords.length < words.length && (await isForeignText(text)) ? otherWords : words;
}

function isPejorative(word: string): boolean {
  return getValence(word) <= MAX_PEJORATIVE_VALENCE && isDictionaryWord(word, 'adj');
}

function attacksGroup(words: string[]): boolean {
  const tokens = maskGroupMentions(words);
  if (!tokens.some(isMentionToken)) return false;
  const probability = computeHateProbability(tokens);
  return (
    incitesViolence(tokens) ||
    probability > MAX_NATION_HATE_PROBABILITY ||
    (probability > MAX_HATE_PROBABILITY &&
      (!mentionsOnlyNations(words) || words.some(isPejorative)))
  );
}

async function isTextAllowed(text: string): Promise<boolean> {
  const words = replacePhrases(extractWords(text), HARMLESS_IDIOMS);
  return (
    !violatesMinorRule(words, MINOR_RULE_TERMS) &&
    !words.some((word) => isListedNoun(word, SLURS)) &&
    !containsPhrase(words, HATE_PHRASES) &&
    !attacksGroup(await removeHomographs(words, text))
  );
}

/** Runs on the calling thread. An error rejects the promise, so it never lets text through. */
export function createModerator(): Moderator {
  return { moderateText: async ({ text }) => ({ isAllowed: await isTextAllowed(text) }) };
}
