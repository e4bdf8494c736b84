import type { AwardName } from '../generator.js';
import type { RandomSource } from '../random.js';
import { analyzeSentence, type AnalyzedSentence } from './analysis/story.js';
import { findPlayerText, formatQuotation } from './quotation.js';
import { MIN_COMIC_SCORE, scoreComedy } from './scoring/comedy.js';
import { collectEntities, createStorySlots } from './storySlots.js';
import { renderTemplate } from './template.js';
import { CITATIONS, GENERIC_CITATIONS, QUOTE_CITATIONS } from './templates/citations.js';

const MAX_QUOTE_WORD_COUNT = 9;
const CLAUSE_BOUNDARY_PATTERN = /[,;:] (?:and |but |so )?| (?:and|but|so|because) /;

function findComicWord({ phrases }: AnalyzedSentence): string | undefined {
  return phrases.findLast(
    ({ kind, isName, lemma }) =>
      kind !== undefined && !isName && scoreComedy(lemma) >= MIN_COMIC_SCORE,
  )?.writtenNoun;
}

/** Returns the sentence, or else its last clause, if that is short enough to quote whole. */
function findShortQuotation(sentence: AnalyzedSentence): string | undefined {
  const { quotableText } = findPlayerText(sentence);
  return [quotableText, quotableText.split(CLAUSE_BOUNDARY_PATTERN).at(-1)!]
    .map((text) => formatQuotation(text, MAX_QUOTE_WORD_COUNT))
    .find((quote) => quote !== undefined && !quote.endsWith('…'));
}

export function writeCitation(random: RandomSource, text: string, awardName: AwardName): string {
  const sentence = analyzeSentence(text);
  const entities = collectEntities([sentence]);
  return renderTemplate(random, {
    tiers: [CITATIONS[awardName], QUOTE_CITATIONS[awardName], GENERIC_CITATIONS[awardName]],
    slots: {
      ...createStorySlots(random, { entities, actionSentences: [sentence] }),
      word: findComicWord(sentence),
      quote: findShortQuotation(sentence),
    },
  });
}
