/** Restates a sentence, or else its main clause, in the past tense, for recaps. */
import type { Token } from '../../language/tokens.js';
import { getWordRank } from '../../language/wordVectors.js';
import type { Predicate } from './actions.js';
import { conjugateVerb } from './inflection.js';
import { capitalizeText } from '../template.js';
import { isVerb } from './nounPhrases.js';
import { findSubject, reportPhrase, reportPredicate, type Subject } from './reportedSpeech.js';
import type { AnalyzedSentence } from './story.js';
import { isEnglish, isGerund, isPresentVerb, joinTokens } from './words.js';

const CLAUSE_START_PATTERN = /^(?:,|but|so|then|suddenly|finally|meanwhile|eventually|now)$/;
const UNEVENTFUL_VERB_PATTERN =
  /^(?:say|reply|answer|think|know|shout|whisper|yell|mutter|do|seem|like|swear|sigh|nod|look|feel|begin|urge|persuade|allow|force)$/;

const CONNECTIVE_PATTERN = /^(?:,|and|but|so|then|suddenly|finally|meanwhile|eventually|anyway)$/;
const TIME_PHRASE_PATTERN =
  /^(?:(?:on|at|by|the|that|one|last|next|every) ){1,2}(?:\w+ )?(?:\w*day|\w*night|morning|evening|week|year|dawn|last)(?: \w+)?,?$/i;
/** A "this" that stood alone, and has become an article with no noun. */
const STRANDED_ARTICLE_PATTERN = /\bthe(?:$|,| (?:was|were|of|to|in|on|and)\b)/;
const CLAUSE_END_PATTERN = /^(?:[.!…;]+|lol|lmao|haha+)$/;
const CONJUNCTION_PATTERN = /^(?:,|and|but|so|because|while|until|which)$/;
/** These have no referent once their sentence stands alone. */
const DEPENDENT_WORD_PATTERN =
  /^(?:i|we|you|it|him|them|he|she|they|here|myself|ourselves|mine|too|either)$/;
const MAX_CLAUSE_LENGTH = 64;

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
  const object = reportPredicate(complement, subject);
  return [subject.text, adverb && reportPhrase([adverb]), pastVerb, object]
    .filter(Boolean)
    .join(' ');
}

/** Returns the subject that fills `tokens` from `startIndex` to `verbIndex`, as the recap says it. */
function readWholeSubject(
  sentence: AnalyzedSentence,
  startIndex: number,
  verbIndex: number,
): Subject | undefined {
  const words = sentence.tokens.slice(startIndex, verbIndex);
  if (words.length === 1 && words[0]!.normal === 'there') {
    return { text: 'there', startIndex, isPlural: false };
  }
  const subject = findSubject(sentence, verbIndex);
  if (subject?.startIndex === startIndex) return subject;
  const opening = joinTokens(sentence.tokens.slice(startIndex, subject?.startIndex));
  if (TIME_PHRASE_PATTERN.test(opening)) return subject;
  // A compound subject: "Sarah and Tom", "two raccoons in a coat".
  const firstPhrase = sentence.phrases.find((phrase) => phrase.startIndex === startIndex);
  const isCompound = /^(?:and|in|of|with|from)$/.test(
    sentence.tokens[firstPhrase?.endIndex ?? -1]?.normal ?? '',
  );
  if (!isCompound || subject === undefined || !words.every(isReportableWord)) return undefined;
  const firstSubject = findSubject(sentence, firstPhrase!.endIndex);
  const remainder = reportPhrase(sentence.tokens.slice(firstPhrase!.endIndex, verbIndex));
  return firstSubject && { ...firstSubject, text: `${firstSubject.text} ${remainder}` };
}

/** Rejects markup, emoji, misspellings and pronouns, which only a quotation can carry. */
function isReportableWord({ text, normal, isWord, isStopWord, partOfSpeech }: Token): boolean {
  if (!isWord) return /^(?:,|\d+|['’]s)$/.test(text);
  const isKnown =
    isStopWord ||
    partOfSpeech === 'PROPN' ||
    normal.split('-').every((part) => getWordRank(part) !== undefined);
  return isKnown && !DEPENDENT_WORD_PATTERN.test(normal);
}

/** Returns the predicate that starts at `verbIndex`, then each shorter one that ends at a clause. */
function listPredicateSpans(tokens: readonly Token[], verbIndex: number): Token[][] {
  const stopIndex = tokens.findIndex(
    ({ normal }, index) => index > verbIndex && CLAUSE_END_PATTERN.test(normal),
  );
  const predicate = tokens.slice(verbIndex, stopIndex === -1 ? undefined : stopIndex);
  const shorterSpans = predicate.flatMap(({ normal }, index) => {
    const startsClause =
      CONJUNCTION_PATTERN.test(normal) && predicate.slice(index + 1, index + 4).some(isVerb);
    return index > 2 && startsClause && predicate[index - 1]!.isWord
      ? [predicate.slice(0, index)]
      : [];
  });
  return [predicate, ...shorterSpans.reverse()];
}

function isPastClause(span: readonly Token[]): boolean {
  return span.every((token, index) => {
    const isInfinitive = /^(?:to|not|did|could|would)$/.test(span[index - 1]?.normal ?? '');
    return !isVerb(token) || isInfinitive || !isPresentVerb(token);
  });
}

/** Keeps a past-tense sentence as it was written, less its opening connective. */
function reportSentence(writtenSentence: AnalyzedSentence): string | undefined {
  const { phrases } = writtenSentence;
  const tokens = writtenSentence.tokens.map((token, index) =>
    phrases.some(
      ({ isName, startIndex, endIndex }) => isName && index >= startIndex && index < endIndex,
    )
      ? { ...token, text: capitalizeText(token.text) }
      : token,
  );
  const startIndex = tokens.findIndex(({ normal }) => !CONNECTIVE_PATTERN.test(normal));
  const verbIndex = tokens.findIndex(isVerb);
  const verb = tokens[verbIndex];
  if (verb === undefined || verbIndex <= startIndex || isGerund(verb)) return undefined;
  const subject = readWholeSubject({ ...writtenSentence, tokens }, startIndex, verbIndex);
  if (subject === undefined || verb.precedingSpaces === '') return undefined;
  return listPredicateSpans(tokens, verbIndex)
    .filter((span) => span.every(isReportableWord) && isPastClause(span) && hasCompleteEnding(span))
    .map((span) => `${subject.text} ${reportPredicate(span, subject)}`)
    .find((clause) => clause.length <= MAX_CLAUSE_LENGTH);
}

/** "Dave did not" and "the goose said" need their surroundings. */
function hasCompleteEnding(span: readonly Token[]): boolean {
  const lastWord = span.at(-1)!;
  const isDangling = ['AUX', 'PART', 'DET', 'CCONJ', 'SCONJ', 'PUNCT'].includes(
    lastWord.partOfSpeech,
  );
  const isCutPhrase = lastWord.partOfSpeech === 'ADJ' && span.at(-2)?.partOfSpeech === 'DET';
  return !isDangling && !isCutPhrase && !UNEVENTFUL_VERB_PATTERN.test(lastWord.lemma);
}

/** Returns a clause such as "the penguin stole the moon", if the sentence states one plainly. */
export function findEvent(sentence: AnalyzedSentence): string | undefined {
  if (/[?"“”]/.test(sentence.text) || !isEnglish(sentence.tokens)) return undefined;
  const wholeEvent = sentence.isNarrated ? undefined : reportSentence(sentence);
  const mainEvents = sentence.predicates.map((predicate) => formatEvent(sentence, predicate));
  return [wholeEvent, ...mainEvents].find(
    (event) => event !== undefined && !STRANDED_ARTICLE_PATTERN.test(event),
  );
}
