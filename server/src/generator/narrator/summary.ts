import type { Summary } from '../generator.js';
import type { RandomSource } from '../random.js';
import { analyzeStory, type AnalyzedSentence } from './analysis/story.js';
import { writeRecap } from './recap.js';
import { classifyMood } from './scoring/mood.js';
import { collectEntities, createStorySlots, type Entity } from './storySlots.js';
import { writeTitle } from './title.js';

/** A title and a verdict name only entities with at least this share of the top salience. */
const MIN_SALIENCE_SHARE = 0.3;
/** The first thing that a story mentions is usually what it is about. */
const FIRST_MENTION_SALIENCE = 1;
const CONCEPT_SALIENCE_FACTOR = 0.4;

/** Returns the entities that the story is about, most salient first. */
function rankEntities(story: readonly AnalyzedSentence[]): Entity[] {
  const entities = collectEntities(story)
    .filter(({ phrase }) => !phrase.isPlural || phrase.kind === 'character')
    .map(({ phrase, salience }, index) => ({
      phrase,
      salience:
        (salience + (index === 0 ? FIRST_MENTION_SALIENCE : 0)) *
        (phrase.kind === 'concept' ? CONCEPT_SALIENCE_FACTOR : 1),
    }))
    .sort((first, second) => second.salience - first.salience);
  return entities.filter(({ salience }) => salience >= MIN_SALIENCE_SHARE * entities[0]!.salience);
}

export function writeSummary(
  random: RandomSource,
  sentences: readonly string[],
  writerCount?: number,
): Summary {
  const story = analyzeStory(sentences);
  const mood = classifyMood(story);
  const entities = rankEntities(story);
  const focus = entities[0]?.phrase;
  const storySlots = createStorySlots(random, {
    entities: entities.filter(({ phrase }) => !phrase.isPlural),
    actionSentences: story.slice(0, 2),
    focus: focus?.isPlural ? undefined : focus,
  });
  return {
    title: writeTitle(random, { story, mood, storySlots, focus }),
    recap: writeRecap(random, { story, mood, storySlots, writerCount }),
    mood,
  };
}
