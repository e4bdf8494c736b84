import type { Mood } from '../generator.js';
import type { RandomSource } from '../random.js';
import { findEvent } from './analysis/events.js';
import type { AnalyzedSentence } from './analysis/story.js';
import { formatQuotation } from './quotation.js';
import { scoreQuality } from './scoring/quality.js';
import { collectEntities, createStorySlots } from './storySlots.js';
import { hasSlot, renderTemplate, tryRenderTemplate, type Slots } from './template.js';
import {
  MOOD_VERDICTS,
  RECAP_BEGINNINGS,
  RECAP_ENDINGS,
  RECAP_MIDDLES,
  RECAP_VERDICTS,
} from './templates/recaps.js';

const MAX_QUOTE_WORD_COUNT = 18;
/** A story of at least this many sentences gets two clauses for its middle. */
const LONG_STORY_SENTENCE_COUNT = 12;
const URL_PATTERN = /https?:|www\./i;
const COUNT_WORDS = 'two three four five six seven eight nine ten'.split(' ');

export interface RecapInput {
  story: readonly AnalyzedSentence[];
  mood: Mood;
  storySlots: Slots;
  writerCount?: number;
}

function createSentenceSlots(random: RandomSource, sentence: AnalyzedSentence): Slots {
  const entities = collectEntities([sentence]).filter(({ phrase }) => !phrase.isPlural);
  const isQuotable = !sentence.isNarrated && !URL_PATTERN.test(sentence.text);
  return {
    ...createStorySlots(random, { entities, actionSentences: [sentence] }),
    event: findEvent(sentence),
    quote: isQuotable ? formatQuotation(sentence.text, MAX_QUOTE_WORD_COUNT) : undefined,
  };
}

/**
 * Describes the first of `candidates` that it can. It prefers a restated event, then a whole
 * quotation, then a mention, then a cut quotation.
 */
function describeStage(
  random: RandomSource,
  candidates: readonly AnalyzedSentence[],
  templates: readonly string[],
): string | undefined {
  const quoteTemplates = templates.filter((template) => hasSlot(template, 'quote'));
  for (const sentence of candidates) {
    const slots = createSentenceSlots(random, sentence);
    const tiers = [
      templates.filter((template) => hasSlot(template, 'event')),
      slots.quote?.endsWith('…') ? [] : quoteTemplates,
      templates.filter((template) => !hasSlot(template, 'quote')),
      quoteTemplates,
    ];
    const clause = tryRenderTemplate(random, { tiers, slots, isAcceptable: () => true });
    if (clause !== undefined) return clause;
  }
  return undefined;
}

/** Sorts the best material first: a player's good sentence that states an event. */
function rankHighlights(sentences: readonly AnalyzedSentence[]): AnalyzedSentence[] {
  return sentences
    .map((sentence) => ({
      sentence,
      score:
        scoreQuality(sentence.text, []) +
        Number(findEvent(sentence) !== undefined) -
        Number(sentence.isNarrated),
    }))
    .sort((first, second) => second.score - first.score)
    .map(({ sentence }) => sentence);
}

function describeMiddle(random: RandomSource, story: readonly AnalyzedSentence[]): string[] {
  const events = story.map(findEvent);
  const sentences = story
    .slice(0, -1)
    .filter((_, index) => index > 0 && (!events[index] || events.indexOf(events[index]) === index));
  const halfCount = Math.ceil(sentences.length / 2);
  const parts =
    story.length >= LONG_STORY_SENTENCE_COUNT
      ? [sentences.slice(0, halfCount), sentences.slice(halfCount)]
      : [sentences];
  return parts.flatMap((part, partIndex) => {
    // Each part draws on its own templates, so that the two clauses differ.
    const templates = RECAP_MIDDLES.filter((_, index) => index % parts.length === partIndex);
    return describeStage(random, rankHighlights(part), templates) ?? [];
  });
}

export function writeRecap(random: RandomSource, input: RecapInput): string {
  const { story, mood, storySlots, writerCount = 0 } = input;

  const writers =
    writerCount > 1 ? `${COUNT_WORDS[writerCount - 2] ?? writerCount} writers` : undefined;
  return [
    describeStage(random, story.slice(0, 2), RECAP_BEGINNINGS),
    ...describeMiddle(random, story),
    describeStage(random, story.slice(1).reverse(), RECAP_ENDINGS),
    renderTemplate(random, {
      tiers: [[...RECAP_VERDICTS, ...MOOD_VERDICTS[mood]]],
      slots: { ...storySlots, writers },
    }),
  ]
    .filter((clause) => clause !== undefined)
    .join(' ');
}
