/** Restates the main clause of a sentence in the past tense, for recaps. */
import type { Token } from '../../language/tokens.js';
import type { Predicate } from './actions.js';
import { conjugateVerb } from './inflection.js';
import { formatDefinite } from './nounPhrases.js';
import type { AnalyzedSentence } from './story.js';
import { isGerund, joinTokens } from './words.js';

const HERO = 'our hero';
const PRONOUN_SUBJECTS: Record<string, string> = {
  i: HERO,
  you: HERO,

  we: 'the group',
  they: 'the group',
  everyone: 'everyone',
  everybody: 'everybody',
  nobody: 'nobody',
  someone: 'someone',
};
const CLAUSE_START_PATTERN = /^(?:,|but|so|then|suddenly|finally|meanwhile|eventually|now)$/;
const UNEVENTFUL_VERB_PATTERN =
  /^(?:say|reply|answer|think|know|shout|whisper|yell|mutter|do|seem|like|swear|sigh|nod|look|feel|begin)$/;

/** The recap is not spoken by a character, so these words need another form. */
const REPORTED_WORDS = new Map([
  ...['our', 'this', 'these', 'those'].map((word) => [word, 'the'] as const),
  ...['my', 'your'].map((word) => [word, `${HERO}’s`] as const),
  ['now', 'promptly'],
]);

interface Subject {
  text: string;
  startIndex: number;
  isPlural: boolean;
}

function reportPhrase(tokens: readonly Token[]): string {
  return joinTokens(
    tokens.map((token) => ({ ...token, text: REPORTED_WORDS.get(token.normal) ?? token.text })),
  );
}

function findSubject(sentence: AnalyzedSentence, endIndex: number): Subject | undefined {
  const { tokens, phrases } = sentence;
  const pronoun = tokens[endIndex - 1]?.normal ?? '';
  if (sentence.antecedent !== undefined && /^s?he$/.test(pronoun)) {
    return { text: formatDefinite(sentence.antecedent), startIndex: endIndex - 1, isPlural: false };
  }
  // Later in a sentence, "they" often stands for things that it has just named.
  if (pronoun === 'they' && endIndex > 2) return undefined;
  if (Object.hasOwn(PRONOUN_SUBJECTS, pronoun)) {
    return { text: PRONOUN_SUBJECTS[pronoun]!, startIndex: endIndex - 1, isPlural: false };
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

function isMainClauseStart(tokens: readonly Token[], index: number): boolean {
  const previous = tokens[index - 1];
  if (previous?.normal === 'and') return index === 1 || tokens[index - 2]?.text === ',';
  return (
    previous === undefined ||
    CLAUSE_START_PATTERN.test(previous.normal) ||
    (index === 1 && previous.partOfSpeech === 'ADV')
  );
}

function formatPastTense({ normal, lemma }: Token, subject: Subject): string {
  if (lemma === 'be') return subject.isPlural ? 'were' : 'was';
  return normal === lemma || normal.endsWith('s') ? conjugateVerb(lemma).PastTense : normal;
}

function formatEvent(sentence: AnalyzedSentence, predicate: Predicate): string | undefined {
  const { tokens } = sentence;
  const { verb, verbIndex, complement } = predicate;
  if (isGerund(verb) || UNEVENTFUL_VERB_PATTERN.test(verb.lemma)) return undefined;
  const adverb = tokens[verbIndex - 1]?.partOfSpeech === 'ADV' ? tokens[verbIndex - 1] : undefined;
  const subject = findSubject(sentence, verbIndex - (adverb ? 1 : 0));
  if (subject === undefined || !isMainClauseStart(tokens, subject.startIndex)) return undefined;
  const isVague = sentence.phrases.every(
    ({ kind, startIndex }) =>
      kind === undefined ||
      startIndex < subject.startIndex ||
      startIndex > verbIndex + complement.length,
  );
  if (isVague || verb.precedingSpaces === '') return undefined;
  const pastVerb = formatPastTense(verb, subject);
  const object = reportPhrase(complement);
  const ownedObject = subject.text === HERO ? object.replaceAll(`${HERO}’s`, 'their') : object;
  return [subject.text, adverb && reportPhrase([adverb]), pastVerb, ownedObject]
    .filter(Boolean)
    .join(' ');
}

/** Returns a clause such as "the penguin stole the moon", if the sentence states one plainly. */
export function findEvent(sentence: AnalyzedSentence): string | undefined {
  if (/[?"“”]/.test(sentence.text)) return undefined;
  for (const predicate of sentence.predicates) {
    const event = formatEvent(sentence, predicate);
    if (event !== undefined) return event;
  }
  return undefined;
}
