import type { Mood } from '../generator.js';
import type { RandomSource } from '../random.js';
import { findEvent } from './analysis/events.js';
import { findSeed } from './analysis/narratorWording.js';
import type { AnalyzedSentence } from './analysis/story.js';
import { formatQuotation } from './quotation.js';
import { scoreQuality } from './scoring/quality.js';
import { collectEntities, createStorySlots } from './storySlots.js';
import { hasSlot, tryRenderTemplate, type Slots } from './template.js';
import {
  MOOD_VERDICTS,
  RECAP_BEGINNINGS,
  RECAP_ENDINGS,
  RECAP_MIDDLES,
  RECAP_VERDICTS,
} from './templates/recaps.js';

const MAX_RECAP_LENGTH = 220;
const MAX_BEGINNING_LENGTH = 80;
const MAX_ENDING_LENGTH = 80;
const MAX_QUOTE_WORD_COUNT = 12;
const CUT_QUOTE_WORD_COUNT = 6;
const URL_PATTERN = /https?:|www\./i;
const COUNT_WORDS = 'two three four five six seven eight nine ten'.split(' ');

interface RecapInput {
  story: readonly AnalyzedSentence[];
  mood: Mood;
  storySlots: Slots;
  writerCount?: number;
}

/**
 * Describes the first of `candidates` that it can in `maxLength` characters. It prefers a restated
 * event, then the room's subject, then a whole quotation, then a mention, then a cut quotation.
 */
function describeStage(
  random: RandomSource,
  candidates: readonly AnalyzedSentence[],
  templates: readonly string[],
  maxLength: number,
): string | undefined {
  const selectTemplates = (name: string): string[] =>
    templates.filter((template) => hasSlot(template, name));
  const tryRender = (tier: readonly string[], slots: Slots): string | undefined =>
    tryRenderTemplate(random, {
      tiers: [tier],
      slots,
      isAcceptable: (text) => text.length <= maxLength,
    });
  for (const sentence of candidates) {
    const entities = collectEntities([sentence]);
    const { subject, quote: seedText = '' } = sentence.isNarrated
      ? findSeed(sentence.text)
      : { quote: sentence.text };
    const quotableText = URL_PATTERN.test(seedText) ? '' : seedText;
    const quote = formatQuotation(quotableText, MAX_QUOTE_WORD_COUNT);
    const clause =
      tryRender(selectTemplates('event'), { event: findEvent(sentence) }) ??
      tryRender(selectTemplates('subject'), { subject }) ??
      tryRender(selectTemplates('quote'), { quote: quote?.endsWith('…') ? undefined : quote }) ??
      tryRender(templates, createStorySlots(random, { entities, actionSentences: [sentence] })) ??
      tryRender(selectTemplates('quote'), {
        quote: formatQuotation(quotableText, CUT_QUOTE_WORD_COUNT),
      });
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

/** Leaves out the first and last sentences, and any that repeat their events. */
function listMiddleSentences(story: readonly AnalyzedSentence[]): AnalyzedSentence[] {
  const outerEvents = [...story.slice(0, 1), ...story.slice(-1)].flatMap(
    (sentence) => findEvent(sentence) ?? [],
  );
  return story.slice(1, -1).filter((sentence) => !outerEvents.includes(findEvent(sentence) ?? ''));
}

function joinClauses(...clauses: (string | undefined)[]): string {
  return clauses.filter(Boolean).join(' ');
}

/** Follows the story from its first sentence to its last, and adds a verdict if there is room. */
export function writeRecap(random: RandomSource, input: RecapInput): string {
  const { mood, storySlots, writerCount = 0 } = input;
  // The players' last sentence is the ending, even if the narrator answered it.
  const lastIndex = input.story.findLastIndex(({ isNarrated }) => !isNarrated);
  const story = input.story.slice(0, Math.max(lastIndex, 0) + 1);
  const beginning = describeStage(
    random,
    story.slice(0, 1),
    RECAP_BEGINNINGS,
    MAX_BEGINNING_LENGTH,
  );
  if (beginning === undefined && story.length > 1) {
    return writeRecap(random, { ...input, story: story.slice(1) });
  }
  const ending = describeStage(random, story.slice(1).reverse(), RECAP_ENDINGS, MAX_ENDING_LENGTH);
  const middle = describeStage(
    random,
    rankHighlights(listMiddleSentences(story)),
    RECAP_MIDDLES,
    MAX_RECAP_LENGTH - joinClauses(beginning, ending).length - 1,
  );
  const arc = joinClauses(beginning, middle, ending);
  const writers =
    writerCount > 1 ? `${COUNT_WORDS[writerCount - 2] ?? writerCount} writers` : undefined;
  const verdict = tryRenderTemplate(random, {
    tiers: [[...RECAP_VERDICTS, ...MOOD_VERDICTS[mood]]],
    slots: { ...storySlots, writers },
    isAcceptable: (text) => joinClauses(arc, text).length <= MAX_RECAP_LENGTH,
  });
  return joinClauses(arc, verdict);
}
