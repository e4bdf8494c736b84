import { countCodePoints } from '../../text/sentence.js';
import type { Mood } from '../generator.js';
import { createWordSet } from '../language/wordSet.js';
import type { RandomSource } from '../random.js';
import type { NounPhrase } from './analysis/nounPhrases.js';
import type { AnalyzedSentence } from './analysis/story.js';
import { findPlayerText, formatQuotation } from './quotation.js';
import { EARNEST_MOODS } from './scoring/mood.js';
import { capitalizeText, renderTemplate, tryRenderTemplate, type Slots } from './template.js';
import {
  GENERIC_TITLES,
  MOOD_TITLES,
  PLAIN_TITLES,
  PLURAL_TITLES,
  QUOTE_TITLES,
  TITLES,
} from './templates/titles.js';

const MAX_TITLE_CODE_POINTS = 44;
/** A sentence of up to this many words is quoted whole if it fits; otherwise it is cut to fewer. */
const QUOTE_WORD_COUNTS = [10, 5];
const MINOR_WORDS = createWordSet('a an the and but or at by for from in into of on to with');

interface TitleInput {
  story: readonly AnalyzedSentence[];
  mood: Mood;
  storySlots: Slots;
  /** What the story is mostly about. */
  focus?: NounPhrase;
}

/** Leaves a quotation as its writer cased it. */
function convertToTitleCase(text: string): string {
  return text
    .split(/(?<!“[^”]*) /)
    .map((word, index, words) =>
      MINOR_WORDS.has(word) && index < words.length - 1 && !words[index - 1]?.endsWith(':')
        ? word
        : capitalizeText(word),
    )
    .join(' ');
}

function isShortEnough(text: string): boolean {
  return countCodePoints(text) <= MAX_TITLE_CODE_POINTS;
}

function tryNameSubject(
  random: RandomSource,
  { mood, storySlots, focus }: TitleInput,
): string | undefined {
  const isPluralFocus = focus?.isPlural === true;
  const templates = [
    ...PLAIN_TITLES,
    ...MOOD_TITLES[mood],
    ...MOOD_TITLES[mood],
    ...(EARNEST_MOODS.includes(mood) ? [] : TITLES),
  ];
  const options = {
    tiers: [isPluralFocus ? PLURAL_TITLES : templates, templates],
    slots: { ...storySlots, heroes: isPluralFocus ? `the ${focus.writtenNoun}` : undefined },
  };
  const namesFocus = (text: string): boolean =>
    text
      .toLowerCase()
      .includes((isPluralFocus ? focus.writtenNoun : (focus?.noun ?? '')).toLowerCase());
  return (
    tryRenderTemplate(random, {
      ...options,
      isAcceptable: (text) => isShortEnough(text) && namesFocus(text),
    }) ?? tryRenderTemplate(random, { ...options, isAcceptable: isShortEnough })
  );
}

function tryQuoteOpening(
  random: RandomSource,
  story: readonly AnalyzedSentence[],
): string | undefined {
  const text = story.map((sentence) => findPlayerText(sentence).quotableText).find(Boolean) ?? '';
  return QUOTE_WORD_COUNTS.map((wordCount) =>
    tryRenderTemplate(random, {
      tiers: [QUOTE_TITLES],
      slots: { quote: formatQuotation(text, wordCount) },
      isAcceptable: isShortEnough,
    }),
  ).find(Boolean);
}

export function writeTitle(random: RandomSource, input: TitleInput): string {
  return convertToTitleCase(
    tryNameSubject(random, input) ??
      tryQuoteOpening(random, input.story) ??
      renderTemplate(random, { tiers: [GENERIC_TITLES], isAcceptable: isShortEnough }),
  );
}
