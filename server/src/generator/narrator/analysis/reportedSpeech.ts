/** Rewords the first and second person for a recap. */
import type { Token } from '../../language/tokens.js';
import { formatDefinite } from './nounPhrases.js';
import type { AnalyzedSentence } from './story.js';
import { joinTokens } from './words.js';

const HERO = 'our hero';
const HEROES = 'our heroes';
const PRONOUN_SUBJECTS: Record<string, string> = {
  i: HERO,
  you: HERO,
  we: HEROES,
  they: 'they',
  everyone: 'everyone',
  everybody: 'everybody',
  nobody: 'nobody',
  someone: 'someone',
};

/** The recap is not spoken by a character, so these words need another form. */
const REPORTED_WORDS = new Map([
  ...['our', 'this', 'these', 'those'].map((word) => [word, 'the'] as const),
  ...['my', 'your'].map((word) => [word, `${HERO}’s`] as const),
  ['now', 'by then'],
  ['me', HERO],
  ['us', HEROES],
]);

export interface Subject {
  text: string;
  startIndex: number;
  isPlural: boolean;
}

export function reportPhrase(tokens: readonly Token[]): string {
  return joinTokens(
    tokens.map((token) => ({ ...token, text: REPORTED_WORDS.get(token.normal) ?? token.text })),
  );
}

export function reportPredicate(tokens: readonly Token[], subject: Subject): string {
  const text = reportPhrase(tokens);
  return subject.text === HERO ? text.replaceAll(`${HERO}’s`, 'their') : text;
}

export function findSubject(sentence: AnalyzedSentence, endIndex: number): Subject | undefined {
  const { tokens, phrases } = sentence;
  const pronoun = tokens[endIndex - 1]?.normal ?? '';
  if (sentence.antecedent !== undefined && /^s?he$/.test(pronoun)) {
    return { text: formatDefinite(sentence.antecedent), startIndex: endIndex - 1, isPlural: false };
  }
  // Later in a sentence, "they" often stands for things that it has just named.
  if (pronoun === 'they' && endIndex > 2) return undefined;
  // "You" and "I" cannot both be the hero.
  if (pronoun === 'you' && tokens.some(({ normal }) => /^(?:i|me|my)$/.test(normal)))
    return undefined;
  if (Object.hasOwn(PRONOUN_SUBJECTS, pronoun)) {
    return {
      text: PRONOUN_SUBJECTS[pronoun]!,
      startIndex: endIndex - 1,
      isPlural: /^(?:we|they)$/.test(pronoun),
    };
  }
  const phrase = phrases.find((candidate) => candidate.endIndex === endIndex);
  if (phrase?.kind === undefined) return undefined;
  const { startIndex, isPlural } = phrase;
  if (phrase.isName) return { text: phrase.noun, startIndex, isPlural };
  const words = tokens
    .slice(startIndex, endIndex)
    .map((token, index) => (index === 0 ? { ...token, text: token.text.toLowerCase() } : token));
  const isBareSingular = !phrase.hasDeterminer && !isPlural;
  if (isBareSingular && words.length > 1) return undefined;
  return { text: `${isBareSingular ? 'the ' : ''}${reportPhrase(words)}`, startIndex, isPlural };
}
