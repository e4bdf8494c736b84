import type { RandomSource } from '../random.js';
import { findUsedTemplates } from './analysis/narratorWording.js';
import type { NounKind } from './analysis/nounKinds.js';
import type { NounPhrase } from './analysis/nounPhrases.js';
import { analyzeSentence, type AnalyzedSentence } from './analysis/story.js';
import { collectEntities, createStorySlots } from './storySlots.js';
import { hasSlot, renderTemplate } from './template.js';
import {
  ACTION_CONTINUATIONS,
  CHARACTER_CONTINUATIONS,
  GENERIC_CONTINUATIONS,
  OBJECT_CONTINUATIONS,
  SETTING_CONTINUATIONS,
} from './templates/continuations.js';

const RECENCY_DECAY = 0.4;
const PRONOUN_KINDS: Record<string, NounKind> = { he: 'character', she: 'character', it: 'object' };

const TEMPLATES_BY_KIND: Record<NounKind, readonly string[]> = {
  character: CHARACTER_CONTINUATIONS,
  object: OBJECT_CONTINUATIONS,
  location: SETTING_CONTINUATIONS.filter((template) => !hasSlot(template, 'topic')),
  concept: SETTING_CONTINUATIONS.filter((template) => hasSlot(template, 'topic')),
};
const STORY_TEMPLATES = Object.values(TEMPLATES_BY_KIND).flat();

function listMentions(sentence: AnalyzedSentence): NounPhrase[] {
  return collectEntities([sentence]).map(({ phrase }) => phrase);
}

/** Returns the subject of the last sentence, or failing that the first thing that it mentions. */
function findFocus(story: readonly AnalyzedSentence[]): NounPhrase | undefined {
  const lastSentence = story.at(-1);
  if (lastSentence === undefined) return undefined;
  const mentions = listMentions(lastSentence);
  const firstMention = mentions.find(({ kind }) => kind !== 'concept') ?? mentions[0];
  const pronoun = lastSentence.tokens
    .slice(0, firstMention?.startIndex)
    .find(({ normal }) => Object.hasOwn(PRONOUN_KINDS, normal));
  if (pronoun === undefined) return firstMention;
  const antecedent = story
    .slice(0, -1)
    .reverse()
    .flatMap(listMentions)
    .find(({ kind }) => kind === PRONOUN_KINDS[pronoun.normal]);
  const isExpletivePossible = pronoun.normal === 'it';
  return isExpletivePossible ? (firstMention ?? antecedent) : (antecedent ?? firstMention);
}

export function writeContinuation(random: RandomSource, sentences: readonly string[]): string {
  const story = sentences.map(analyzeSentence);
  const focus = findFocus(story);
  const usedTemplates = findUsedTemplates(sentences);
  const focusTemplates = focus?.kind === undefined ? [] : TEMPLATES_BY_KIND[focus.kind];
  const unusedTiers = [
    [...focusTemplates, ...ACTION_CONTINUATIONS],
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
