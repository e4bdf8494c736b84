import type { Mood } from '../generator.js';
import type { RandomSource } from '../random.js';
import { findEvent } from './analysis/events.js';
import type { AnalyzedSentence } from './analysis/story.js';
import { findPlayerText, formatQuotation } from './quotation.js';
import { EARNEST_MOODS } from './scoring/mood.js';
import { scoreHumor } from './scoring/quality.js';
import { collectEntities, createStorySlots } from './storySlots.js';
import { capitalizeText, hasSlot, tryRenderTemplate, type Slots } from './template.js';
import {
  EARNEST_CLAUSES,
  MOOD_VERDICTS,
  RECAP_BEGINNINGS,
  RECAP_ENDINGS,
  RECAP_MIDDLES,
  RECAP_VERDICTS,
} from './templates/recaps.js';

const MAX_RECAP_LENGTH = 220;
/** For the beginning, and for the ending. */
const MAX_EDGE_LENGTH = 90;
const MAX_QUOTE_WORD_COUNT = 16;
/** A quotation that must be cut keeps the most words that fit. */
const CUT_QUOTE_WORD_COUNTS = [13, 10, 8];
/** A closing line that tells nothing of the story. */
const SIGN_OFF_PATTERN = /^(?:(?:the )?end|fin|lol|lmao|haha+|ok|okay|idk)\W*$/i;
const COUNT_WORDS = 'two three four five six seven eight nine ten'.split(' ');
const WRY_CLAUSES = { beginning: RECAP_BEGINNINGS, middle: RECAP_MIDDLES, ending: RECAP_ENDINGS };

interface RecapInput {
  story: readonly AnalyzedSentence[];
  mood: Mood;
  storySlots: Slots;
  writerCount?: number;
}

interface Stage {
  templates: readonly string[];
  maxLength: number;
}

/** A quotation may open a sentence of the recap, so it gets the capitals that its writer omitted. */
function quoteSentence(text: string, maxWordCount: number): string | undefined {
  return formatQuotation(capitalizeText(text).replace(/(?<= )i(?=['’ ])/g, 'I'), maxWordCount);
}

/** Fills one of the stage's templates that use `slotName`, or any of them if it is omitted. */
function tryRenderClause(
  random: RandomSource,
  stage: Stage,
  slots: Slots,
  slotName?: string,
): string | undefined {
  return tryRenderTemplate(random, {
    tiers: [stage.templates.filter((template) => !slotName || hasSlot(template, slotName))],
    slots,
    isAcceptable: (text) => text.length <= stage.maxLength,
  });
}

/** Prefers a restated event, then the room's subject, then a whole quotation, then a mention. */
function describeSentence(
  random: RandomSource,
  sentence: AnalyzedSentence,
  stage: Stage,
): string | undefined {
  const { subject, quotableText } = findPlayerText(sentence);
  const quote = quoteSentence(quotableText, MAX_QUOTE_WORD_COUNT);
  const entities = collectEntities([sentence]).filter(({ phrase }) => !phrase.isPlural);
  return (
    tryRenderClause(random, stage, { event: findEvent(sentence) }, 'event') ??
    tryRenderClause(random, stage, { subject }, 'subject') ??
    tryRenderClause(random, stage, { quote: quote?.endsWith('…') ? undefined : quote }, 'quote') ??
    tryRenderClause(
      random,
      stage,
      createStorySlots(random, { entities, actionSentences: [sentence] }),
    )
  );
}

/** Describes the first of `candidates` that fits the stage. */
function describeStage(
  random: RandomSource,
  candidates: readonly AnalyzedSentence[],
  stage: Stage,
): string | undefined {
  for (const sentence of candidates) {
    const clause = describeSentence(random, sentence, stage);
    if (clause !== undefined) return clause;
  }
  return undefined;
}

/** Describes the first of `sentences`. A cut quotation reads badly, so it comes last. */
function describeEdge(
  random: RandomSource,
  sentences: readonly AnalyzedSentence[],
  templates: readonly string[],
): string | undefined {
  const stage = { templates, maxLength: MAX_EDGE_LENGTH };
  const text =
    sentences.map((sentence) => findPlayerText(sentence).quotableText).find(Boolean) ?? '';
  return (
    describeStage(random, sentences.slice(0, 1), stage) ??
    CUT_QUOTE_WORD_COUNTS.map((wordCount) =>
      tryRenderClause(random, stage, { quote: quoteSentence(text, wordCount) }, 'quote'),
    ).find(Boolean)
  );
}

/** Sorts the best material first: a player's good sentence that states an event. */
function rankHighlights(sentences: readonly AnalyzedSentence[]): AnalyzedSentence[] {
  return sentences
    .map((sentence) => ({
      sentence,
      score:
        scoreHumor(sentence.text) +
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
  const isEarnest = EARNEST_MOODS.includes(mood);
  const clauses = isEarnest ? EARNEST_CLAUSES : WRY_CLAUSES;
  // The players' last sentence is the ending, even if the narrator answered it.
  const lastIndex = input.story.findLastIndex(
    ({ isNarrated, text }) => !isNarrated && !SIGN_OFF_PATTERN.test(text),
  );
  const story = input.story.slice(0, Math.max(lastIndex, 0) + 1);
  const beginning = describeEdge(random, story.slice(0, 1), clauses.beginning);
  if (beginning === undefined && story.length > 1) {
    return writeRecap(random, { ...input, story: story.slice(1) });
  }
  const ending = describeEdge(random, story.slice(1).reverse(), clauses.ending);
  const middle = describeStage(random, rankHighlights(listMiddleSentences(story)), {
    templates: clauses.middle,
    maxLength: MAX_RECAP_LENGTH - joinClauses(beginning, ending).length - 1,
  });
  const arc = joinClauses(beginning, middle, ending);
  const writers =
    writerCount > 1 ? `${COUNT_WORDS[writerCount - 2] ?? writerCount} writers` : undefined;
  const verdict = tryRenderTemplate(random, {
    tiers: [[...(isEarnest ? [] : RECAP_VERDICTS), ...MOOD_VERDICTS[mood]]],
    slots: { ...storySlots, writers },
    isAcceptable: (text) => joinClauses(arc, text).length <= MAX_RECAP_LENGTH,
  });
  return joinClauses(arc, verdict);
}
