import { MAX_SENTENCE_WORDS } from '../../text/sentence.js';
import type { RandomSource } from '../random.js';
import { findUsedTemplates } from './analysis/narratorWording.js';
import type { NounKind } from './analysis/nounKinds.js';
import { isVerb, type NounPhrase } from './analysis/nounPhrases.js';
import { analyzeRecentSentences, type AnalyzedSentence } from './analysis/story.js';
import { formatQuotation } from './quotation.js';
import { collectEntities, createStorySlots } from './storySlots.js';
import { hasSlot, renderTemplate, tryRenderTemplate, type Slots } from './template.js';
import {
  ACTION_CONTINUATIONS,
  ACTOR_CONTINUATIONS,
  CHARACTER_CONTINUATIONS,
  FRAGMENT_CONTINUATIONS,
  GENERIC_CONTINUATIONS,
  OBJECT_CONTINUATIONS,
  QUESTION_CONTINUATIONS,
  SETTING_CONTINUATIONS,
  SPEECH_CONTINUATIONS,
} from './templates/continuations.js';

const RECENCY_DECAY = 0.4;
/** How often a line that also uses the last sentence's action or object is preferred. */
const DETAILED_LINE_PROBABILITY = 0.6;

/** How often a question or a remark is answered as such, although it has a noun to pick up. */
const REPLY_PROBABILITY = 0.6;
const MAX_FRAGMENT_WORD_COUNT = 2;
/** Words such as "then" and "but", which may precede a subject. */
const CONNECTIVE_TAGS = new Set(['ADV', 'CCONJ', 'INTJ']);

const TEMPLATES_BY_KIND: Record<NounKind, readonly string[]> = {
  character: CHARACTER_CONTINUATIONS,
  object: OBJECT_CONTINUATIONS,
  location: SETTING_CONTINUATIONS.filter((template) => !hasSlot(template, 'topic')),
  concept: SETTING_CONTINUATIONS.filter((template) => hasSlot(template, 'topic')),
};
const STORY_TEMPLATES = Object.values(TEMPLATES_BY_KIND).flat();

/** Returns the subject of `sentence`, or failing that the first thing that it mentions. */
function findFocus(sentence: AnalyzedSentence): NounPhrase | undefined {
  const mentions = collectEntities([sentence]).map(({ phrase }) => phrase);
  const firstMention = mentions.find(({ kind }) => kind !== 'concept') ?? mentions[0];
  const hasPronounSubject = sentence.tokens
    .slice(0, firstMention?.startIndex)
    .some(({ normal }) => normal === 'he' || normal === 'she');
  return (hasPronounSubject ? sentence.antecedent : undefined) ?? firstMention;
}

/** Returns the pronoun that opens `sentence` if the story has no noun to replace it with. */
function findPronounSubject({ tokens, antecedent }: AnalyzedSentence): string | undefined {
  const word = tokens.find(({ partOfSpeech }) => !CONNECTIVE_TAGS.has(partOfSpeech))?.normal ?? '';
  const isUnresolved = /^s?he$/.test(word) && antecedent === undefined;
  return isUnresolved || /^(?:i|we|you|they)$/.test(word) ? word : undefined;
}

/** A pronoun fits only as the opening subject, where no verb depends on its number. */
function acceptsPronoun(template: string): boolean {
  return (
    template.lastIndexOf('{hero') === 0 && !/^\{hero\} and |(?:\}|and) was |^\{heroP/.test(template)
  );
}

/** Returns the templates that answer the form of `sentence`, whatever it mentions. */
function listReplies({ text, tokens }: AnalyzedSentence): readonly string[] {
  if (/\?["”]?$/.test(text)) return QUESTION_CONTINUATIONS;
  if (/["“].+["”]/.test(text)) return SPEECH_CONTINUATIONS;
  const isFragment = text.split(' ').length <= MAX_FRAGMENT_WORD_COUNT && !tokens.some(isVerb);
  return isFragment ? FRAGMENT_CONTINUATIONS : [];
}

/** Returns the templates about the character who is the subject of `sentence`. */
function listCharacterTiers(
  random: RandomSource,
  sentence: AnalyzedSentence,
  isActor: boolean,
): (readonly string[])[] {
  const hasObject = collectEntities([sentence]).some(({ phrase }) => phrase.kind === 'object');
  const detailedTemplates = [
    ...(isActor ? ACTOR_CONTINUATIONS : ACTION_CONTINUATIONS),
    ...CHARACTER_CONTINUATIONS.filter((template) => hasObject && hasSlot(template, 'object')),
  ];
  return random() < DETAILED_LINE_PROBABILITY
    ? [detailedTemplates, CHARACTER_CONTINUATIONS]
    : [CHARACTER_CONTINUATIONS];
}

/** Returns the templates that answer `sentence`, most specific first. */
function listAnswerTiers(
  random: RandomSource,
  sentence: AnalyzedSentence,
  focus: NounPhrase | undefined,
): (readonly string[])[] {
  if (focus?.kind === undefined) return [ACTION_CONTINUATIONS];
  if (focus.kind === 'concept') return [ACTION_CONTINUATIONS, TEMPLATES_BY_KIND.concept];
  if (focus.kind !== 'character') return [TEMPLATES_BY_KIND[focus.kind]];
  const isSubject = sentence.predicates.every(({ verbIndex }) => verbIndex >= focus.endIndex);
  return listCharacterTiers(random, sentence, isSubject || focus === sentence.antecedent);
}

/** Answers the form of the last sentence, or else follows its pronoun, if it is suited to either. */
function listDirectAnswers(
  random: RandomSource,
  sentence: AnalyzedSentence,
  slots: Slots,
): { tiers: (readonly string[])[]; slots: Slots } {
  const replies = listReplies(sentence);
  const isReply =
    replies.length > 0 &&
    (findFocus(sentence) === undefined ||
      (replies !== FRAGMENT_CONTINUATIONS && random() < REPLY_PROBABILITY));
  if (isReply) {
    return {
      tiers: [replies],
      slots: { quote: formatQuotation(sentence.text, MAX_SENTENCE_WORDS) },
    };
  }
  const pronoun = findPronounSubject(sentence);
  if (pronoun === undefined) return { tiers: [], slots };
  return {
    tiers: listCharacterTiers(random, sentence, true).map((tier) => tier.filter(acceptsPronoun)),
    slots: { ...slots, hero: pronoun, other: slots.hero },
  };
}

export function writeContinuation(random: RandomSource, sentences: readonly string[]): string {
  const story = analyzeRecentSentences(sentences);
  const lastSentence = story.at(-1);
  if (lastSentence === undefined) return renderTemplate(random, { tiers: [GENERIC_CONTINUATIONS] });
  const usedTemplates = findUsedTemplates(sentences);
  const removeUsed = (templates: readonly string[]): string[] =>
    templates.filter((template) => !usedTemplates.has(template));
  const focus = findFocus(lastSentence);
  const slots = createStorySlots(random, {
    entities: collectEntities(story, RECENCY_DECAY),
    actionSentences: [lastSentence],
    focus,
  });
  const answers = listDirectAnswers(random, lastSentence, slots);
  const tiers = [
    ...listAnswerTiers(random, lastSentence, focus),
    STORY_TEMPLATES,
    GENERIC_CONTINUATIONS,
  ];
  return (
    tryRenderTemplate(random, { tiers: answers.tiers.map(removeUsed), slots: answers.slots }) ??
    renderTemplate(random, { tiers: [...tiers.map(removeUsed), GENERIC_CONTINUATIONS], slots })
  );
}
