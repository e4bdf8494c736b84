import type { AwardName } from '../generator.js';
import type { RandomSource } from '../random.js';
import { analyzeSentence } from './analysis/story.js';
import { findFunniestWord } from './scoring/quality.js';
import { collectEntities, createStorySlots } from './storySlots.js';
import { renderTemplate } from './template.js';
import { CITATIONS, GENERIC_CITATIONS } from './templates/citations.js';

export function writeCitation(random: RandomSource, text: string, awardName: AwardName): string {
  const sentence = analyzeSentence(text);
  const entities = collectEntities([sentence]);
  return renderTemplate(random, {
    tiers: [CITATIONS[awardName], GENERIC_CITATIONS[awardName]],
    slots: {
      ...createStorySlots(random, { entities, actionSentences: [sentence] }),
      word: findFunniestWord(sentence),
    },
  });
}
