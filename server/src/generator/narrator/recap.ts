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

const MAX_QUOTE_WORD_COUNT = 14;
/** A story of at least this many sentences gets two clauses for its middle. */
const LONG_STORY_SENTENCE_COUNT = 12;
const COUNT_WORDS = 'two three four five six seven eight nine ten'.split(' ');

export interface RecapInput {
  story: readonly AnalyzedSentence[];
  mood: Mood;
  storySlots: Slots;
  writerCount?: number;
}

/** Prefers a restated event, then a whole quotation, then a mention, then a cut quotation. */
function describeSentence(
  random: RandomSource,
  sentence: AnalyzedSentence,
  templates: readonly string[],
): string | undefined {
  const quote = sentence.isNarrated
    ? undefined
    : formatQuotation(sentence.text, MAX_QUOTE_WORD_COUNT);
  const quoteTemplates = templates.filter((template) => hasSlot(template, 'quote'));
  const entities = collectEntities([sentence]);
  return tryRenderTemplate(random, {
    tiers: [
      templates.filter((template) => hasSlot(template, 'event')),
      quote?.endsWith('…') ? [] : quoteTemplates,
      templates.filter((template) => !hasSlot(template, 'quote')),
      quoteTemplates,
    ],
    slots: {
      ...createStorySlots(random, { entities, actionSentences: [sentence] }),
      event: findEvent(sentence),
      quote,
    },
    isAcceptable: () => true,
  });
}

function findHighlight(sentences: readonly AnalyzedSentence[]): AnalyzedSentence | undefined {
  const candidates = sentences.map((sentence) => ({
    sentence,
    score:
      scoreQuality(sentence.text, []) +
      Number(findEvent(sentence) !== undefined) -
      Number(sentence.isNarrated),
  }));
  return candidates.sort((first, second) => second.score - first.score)[0]?.sentence;
}

function describeMiddle(random: RandomSource, sentences: readonly AnalyzedSentence[]): string[] {
  const halfCount = Math.ceil(sentences.length / 2);
  const parts =
    sentences.length + 2 >= LONG_STORY_SENTENCE_COUNT
      ? [sentences.slice(0, halfCount), sentences.slice(halfCount)]
      : [sentences];
  return parts.flatMap((part, partIndex) => {
    const highlight = findHighlight(part);
    // Each part draws on its own templates, so that the two clauses differ.
    const templates = RECAP_MIDDLES.filter((_, index) => index % parts.length === partIndex);
    return (highlight && describeSentence(random, highlight, templates)) ?? [];
  });
}

function describeBeginning(
  random: RandomSource,
  [first, second]: readonly AnalyzedSentence[],
): string | undefined {
  return (
    (first && describeSentence(random, first, RECAP_BEGINNINGS)) ??
    (second && describeSentence(random, second, RECAP_BEGINNINGS))
  );
}

export function writeRecap(random: RandomSource, input: RecapInput): string {
  const { story, mood, storySlots, writerCount = 0 } = input;
  const lastSentence = story.length > 1 ? story.at(-1) : undefined;
  const writers =
    writerCount > 1 ? `${COUNT_WORDS[writerCount - 2] ?? writerCount} writers` : undefined;
  return [
    describeBeginning(random, story),
    ...describeMiddle(random, story.slice(1, -1)),
    lastSentence && describeSentence(random, lastSentence, RECAP_ENDINGS),
    renderTemplate(random, {
      tiers: [[...RECAP_VERDICTS, ...MOOD_VERDICTS[mood]]],
      slots: { ...storySlots, writers },
    }),
  ]
    .filter((clause) => clause !== undefined)
    .join(' ');
}
