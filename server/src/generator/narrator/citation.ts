import type { AwardName } from '../generator.js';
import type { RandomSource } from '../random.js';
import { analyzeSentence, type AnalyzedSentence } from './analysis/story.js';
import { MIN_COMIC_SCORE, scoreComedy } from './scoring/comedy.js';
import { collectEntities, createStorySlots } from './storySlots.js';
import { renderTemplate } from './template.js';
import { CITATIONS, GENERIC_CITATIONS } from './templates/citations.js';

function findComicWord({ phrases }: AnalyzedSentence): string | undefined {
  return phrases.findLast(
    ({ kind, isName, lemma }) =>
      kind !== undefined && !isName && scoreComedy(lemma) >= MIN_COMIC_SCORE,
  )?.writtenNoun;
}

export function writeCitation(random: RandomSource, text: string, awardName: AwardName): string {
  const sentence = analyzeSentence(text);
  const entities = collectEntities([sentence]);
  return renderTemplate(random, {
    tiers: [CITATIONS[awardName], GENERIC_CITATIONS[awardName]],
    slots: {
      ...createStorySlots(random, { entities, actionSentences: [sentence] }),
      word: findComicWord(sentence),
    },
  });
}
