import type { RandomSource } from '../random.js';
import { findUsedTemplates } from './analysis/narratorWording.js';
import { analyzeRecentSentences } from './analysis/story.js';
import { collectEntities, createStorySlots } from './storySlots.js';
import { renderTemplate } from './template.js';
import { GENERIC_TWISTS, TWISTS } from './templates/twists.js';

const RECENCY_DECAY = 0.8;
const ACTION_SENTENCE_COUNT = 2;

export function writeTwist(random: RandomSource, sentences: readonly string[]): string {
  const story = analyzeRecentSentences(sentences);
  const usedTemplates = findUsedTemplates(sentences);
  const unusedTiers = [TWISTS, GENERIC_TWISTS].map((templates) =>
    templates.filter((template) => !usedTemplates.has(template)),
  );
  return renderTemplate(random, {
    tiers: [...unusedTiers, GENERIC_TWISTS],
    slots: createStorySlots(random, {
      entities: collectEntities(story, RECENCY_DECAY),
      actionSentences: story.slice(-ACTION_SENTENCE_COUNT),
    }),
  });
}
