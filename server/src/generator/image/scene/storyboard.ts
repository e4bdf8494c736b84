import { pickWeightedItem, type RandomSource } from '../../random.js';
import { type AnalyzedStory, analyzePassage, extractScene, type Passage } from './extractScene.js';
import type { Scene, TimeOfDay } from './scene.js';
import type { Mention } from './subjects.js';

interface StoryboardPanel {
  scene: Scene;
  caption: string;
}

/** The light of the beginning, the middle and the end, where the sentence does not state one. */
const ACT_TIMES_OF_DAY: readonly TimeOfDay[] = ['day', 'dusk', 'night'];
/** The weights of a sentence without a new subject; others weigh their subject's salience. */
const REPEATED_SUBJECT_WEIGHT = 0.2;
const NO_SUBJECT_WEIGHT = 0.005;

/** Returns the sentences of one act. Acts overlap in a story with fewer sentences than acts. */
function getActSentences({ sentences, title }: AnalyzedStory, actIndex: number): Passage[] {
  const actLength = sentences.length / ACT_TIMES_OF_DAY.length;
  const startIndex = Math.floor(actIndex * actLength);
  const endIndex = Math.max(startIndex + 1, Math.floor((actIndex + 1) * actLength));
  return sentences.length === 0 ? [title] : sentences.slice(startIndex, endIndex);
}

/**
 * Picks one sentence from each third of the story, favouring those that name something new.
 * An act depicts its entry of `preferredTexts` instead, if that names something new.
 */
export function createStoryboard(
  story: AnalyzedStory,
  random: RandomSource,
  preferredTexts: string[] = [],
): StoryboardPanel[] {
  const featuredIconNames = new Set<string | undefined>();
  const findNewMentions = ({ mentions }: Passage): Mention[] =>
    mentions.filter(({ subject }) => !featuredIconNames.has(subject.iconName));
  const getWeight = (passage: Passage): number =>
    Math.max(
      passage.mentions.length > 0 ? REPEATED_SUBJECT_WEIGHT : NO_SUBJECT_WEIGHT,
      ...findNewMentions(passage).map(({ salience }) => salience),
    );

  return ACT_TIMES_OF_DAY.map((actTimeOfDay, actIndex) => {
    const preferredPassage = analyzePassage(preferredTexts[actIndex] ?? '', true);
    const passage =
      findNewMentions(preferredPassage).length > 0
        ? preferredPassage
        : pickWeightedItem(random, getActSentences(story, actIndex), getWeight);
    const newMentions = findNewMentions(passage);
    const focus = newMentions.length > 0 ? { ...passage, mentions: newMentions } : passage;
    const scene = extractScene(story, focus, random, actTimeOfDay);
    featuredIconNames.add(scene.subjects[0]?.iconName);
    return { scene, caption: passage.text };
  });
}
