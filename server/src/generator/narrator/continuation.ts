import type { RandomSource } from '../random.js';
import { findUsedTemplates } from './analysis/narratorWording.js';
import type { NounKind } from './analysis/nounKinds.js';
import type { NounPhrase } from './analysis/nounPhrases.js';
import { analyzeRecentSentences, type AnalyzedSentence } from './analysis/story.js';
import { collectEntities, createStorySlots } from './storySlots.js';
import { hasSlot, renderTemplate } from './template.js';
import {
  ACTION_CONTINUATIONS,
  ACTOR_CONTINUATIONS,
  CHARACTER_CONTINUATIONS,
  GENERIC_CONTINUATIONS,
  OBJECT_CONTINUATIONS,
  SETTING_CONTINUATIONS,
} from './templates/continuations.js';

const RECENCY_DECAY = 0.4;
/** How often a line that also uses the last sentence's action or object is preferred. */
const DETAILED_LINE_PROBABILITY = 0.6;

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

/** Returns the templates that answer `sentence`, most specific first. */
function listAnswerTiers(
  random: RandomSource,
  sentence: AnalyzedSentence,
  focus: NounPhrase | undefined,
): (readonly string[])[] {
  if (focus?.kind === undefined) return [ACTION_CONTINUATIONS];
  const templates = TEMPLATES_BY_KIND[focus.kind];
  if (focus.kind !== 'character') {
    return focus.kind === 'concept' ? [ACTION_CONTINUATIONS, templates] : [templates];
  }
  const hasObject = collectEntities([sentence]).some(({ phrase }) => phrase.kind === 'object');
  const isActor = sentence.predicates.every(({ verbIndex }) => verbIndex >= focus.endIndex);
  const detailedTemplates = [
    ...(isActor || focus === sentence.antecedent ? ACTOR_CONTINUATIONS : ACTION_CONTINUATIONS),
    ...templates.filter((template) => hasObject && hasSlot(template, 'object')),
  ];
  return random() < DETAILED_LINE_PROBABILITY ? [detailedTemplates, templates] : [templates];
}

export function writeContinuation(random: RandomSource, sentences: readonly string[]): string {
  const story = analyzeRecentSentences(sentences);
  const lastSentence = story.at(-1);
  const focus = lastSentence && findFocus(lastSentence);
  const usedTemplates = findUsedTemplates(sentences);
  const unusedTiers = [
    ...(lastSentence ? listAnswerTiers(random, lastSentence, focus) : []),
    STORY_TEMPLATES,
    GENERIC_CONTINUATIONS,
  ].map((templates) => templates.filter((template) => !usedTemplates.has(template)));
  return renderTemplate(random, {
    tiers: [...unusedTiers, GENERIC_CONTINUATIONS],
    slots: createStorySlots(random, {
      entities: collectEntities(story, RECENCY_DECAY),
      actionSentences: story.slice(-1),
      focus,
    }),
  });
}
