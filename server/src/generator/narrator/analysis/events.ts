/** Restates the main clause of a sentence in the past tense, for recaps. */
import type { Token } from '../../language/tokens.js';
import { detachPhrase, type Predicate } from './actions.js';
import { conjugateVerb } from './inflection.js';
import type { AnalyzedSentence } from './story.js';

const PRONOUN_SUBJECTS: Record<string, string> = {
  i: 'our hero',
  you: 'our hero',
  he: 'someone',
  she: 'someone',
  we: 'the group',
  they: 'the group',
  everyone: 'everyone',
  everybody: 'everybody',
  nobody: 'nobody',
  someone: 'someone',
};
const CLAUSE_START_PATTERN = /^(?:,|but|so|then|suddenly|finally|meanwhile|eventually|now)$/;
const SPEECH_VERB_PATTERN = /^(?:say|ask|reply|answer|think|know|shout|whisper|yell|mutter|do)$/;

interface Subject {
  text: string;
  startIndex: number;
  isPlural: boolean;
}

function findSubject(sentence: AnalyzedSentence, endIndex: number): Subject | undefined {
  const { tokens, phrases } = sentence;
  const pronoun = tokens[endIndex - 1]?.normal ?? '';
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
  return { text: `${isBareSingular ? 'the ' : ''}${detachPhrase(words)}`, startIndex, isPlural };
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

function formatEvent(sentence: AnalyzedSentence, predicate: Predicate): string | undefined {
  const { tokens } = sentence;
  const { verb, verbIndex, complement } = predicate;
  if (verb.normal.endsWith('ing') || SPEECH_VERB_PATTERN.test(verb.lemma)) return undefined;
  const adverb = tokens[verbIndex - 1]?.partOfSpeech === 'ADV' ? tokens[verbIndex - 1] : undefined;
  const subject = findSubject(sentence, verbIndex - (adverb ? 1 : 0));
  if (subject === undefined || !isMainClauseStart(tokens, subject.startIndex)) return undefined;
  const isVague = sentence.phrases.every(
    ({ kind, startIndex }) =>
      kind === undefined ||
      startIndex < subject.startIndex ||
      startIndex > verbIndex + predicate.complementWordCount,
  );
  if (isVague || verb.precedingSpaces === '') return undefined;
  const pastOfBe = subject.isPlural ? 'were' : 'was';
  const pastVerb = verb.lemma === 'be' ? pastOfBe : conjugateVerb(verb.lemma).PastTense;
  return [subject.text, adverb?.normal, pastVerb, complement].filter(Boolean).join(' ');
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
