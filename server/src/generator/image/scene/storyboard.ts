import { pickWeightedItem, type RandomSource } from '../../random.js';
import { type AnalyzedStory, extractScene, type Passage } from './extractScene.js';
import type { Scene, TimeOfDay } from './scene.js';

export interface StoryboardPanel {
  scene: Scene;
  caption: string;
}

/** The light of the beginning, the middle and the end, where the sentence does not state one. */
const ACT_TIMES_OF_DAY: readonly TimeOfDay[] = ['day', 'dusk', 'night'];
const BASE_SENTENCE_WEIGHT = 0.01;
/** Applied to a subject that an earlier panel already features. */
const REPETITION_FACTOR = 0.2;

/** Returns the sentences of one act. Acts overlap in a story with fewer sentences than acts. */
function getActSentences({ sentences, title }: AnalyzedStory, actIndex: number): Passage[] {
  const actLength = sentences.length / ACT_TIMES_OF_DAY.length;
  const startIndex = Math.floor(actIndex * actLength);
  const endIndex = Math.max(startIndex + 1, Math.floor((actIndex + 1) * actLength));
  return sentences.length === 0 ? [title] : sentences.slice(startIndex, endIndex);
}

/** Picks one sentence from each third of the story, favouring those that name something new. */
export function createStoryboard(story: AnalyzedStory, random: RandomSource): StoryboardPanel[] {
  const featuredIconNames = new Set<string | undefined>();
  const getWeight = ({ mentions }: Passage): number =>
    Math.max(
      BASE_SENTENCE_WEIGHT,
      ...mentions.map(
        ({ subject, salience }) =>
          salience * (featuredIconNames.has(subject.iconName) ? REPETITION_FACTOR : 1),
      ),
    );

  return ACT_TIMES_OF_DAY.map((actTimeOfDay, actIndex) => {
    const sentence = pickWeightedItem(random, getActSentences(story, actIndex), getWeight);
    const newMentions = sentence.mentions.filter(
      ({ subject }) => !featuredIconNames.has(subject.iconName),
    );
    const focus = newMentions.length > 0 ? { ...sentence, mentions: newMentions } : sentence;
    const scene = extractScene(story, focus, random, actTimeOfDay);
    featuredIconNames.add(scene.subjects[0]?.iconName);
    return { scene, caption: sentence.text };
  });
}
