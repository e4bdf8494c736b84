import { countCodePoints } from '../../text/sentence.js';
import type { Mood, Summary } from '../generator.js';
import { createWordSet } from '../language/wordSet.js';
import type { RandomSource } from '../random.js';
import { analyzeStory } from './analysis/story.js';
import { writeRecap } from './recap.js';
import { classifyMood } from './scoring/mood.js';
import { collectEntities, createStorySlots } from './storySlots.js';
import { capitalizeText, renderTemplate, type Slots } from './template.js';
import { GENERIC_TITLES, MOOD_TITLES, TITLES } from './templates/titles.js';

const MAX_TITLE_CODE_POINTS = 44;
/** A title and a verdict name only entities with at least this share of the top salience. */
const MIN_SALIENCE_SHARE = 0.3;
const MINOR_WORDS = createWordSet('a an the and but or at by for from in into of on to with');

function convertToTitleCase(text: string): string {
  return text
    .split(' ')
    .map((word, index, words) =>
      MINOR_WORDS.has(word) && index < words.length - 1 && !words[index - 1]?.endsWith(':')
        ? word
        : capitalizeText(word),
    )
    .join(' ');
}

function writeTitle(random: RandomSource, slots: Slots, mood: Mood): string {
  const title = renderTemplate(random, {
    tiers: [[...TITLES, ...MOOD_TITLES[mood], ...MOOD_TITLES[mood]], GENERIC_TITLES],
    slots,
    isAcceptable: (text) => countCodePoints(text) <= MAX_TITLE_CODE_POINTS,
  });
  return convertToTitleCase(title);
}

export function writeSummary(
  random: RandomSource,
  sentences: readonly string[],
  writerCount?: number,
): Summary {
  const story = analyzeStory(sentences);
  const mood = classifyMood(story);
  const allEntities = collectEntities(story).filter(({ phrase }) => !phrase.isPlural);
  const minSalience = MIN_SALIENCE_SHARE * Math.max(...allEntities.map(({ salience }) => salience));
  const entities = allEntities.filter(({ salience }) => salience >= minSalience);
  const storySlots = createStorySlots(random, { entities, actionSentences: story.slice(0, 2) });
  return {
    title: writeTitle(random, storySlots, mood),
    recap: writeRecap(random, { story, mood, storySlots, writerCount }),
    mood,
  };
}
