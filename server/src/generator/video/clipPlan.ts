import type { VideoInput } from '../generator.js';
import { type AnalyzedStory, analyzeStory } from '../image/scene/extractScene.js';
import type { Scene } from '../image/scene/scene.js';
import { createStoryboard } from '../image/scene/storyboard.js';
import { createRandomSource } from '../random.js';
import type { Timeline } from './timeline.js';

export interface ClipPlan {
  /** Has the seed of the story's cover. */
  story: AnalyzedStory;
  /** One for each shot of `timeline`. */
  scenes: Scene[];
  timeline: Timeline;
  randomSeed: number;
}

export function getShotEndMs({ shotStartsMs, closingStartMs }: Timeline, index: number): number {
  return shotStartsMs[index + 1] ?? closingStartMs;
}

/** The clip opens on the title's subject, and then follows the lyrics. */
export function planClip(input: Omit<VideoInput, 'song'>, timeline: Timeline): ClipPlan {
  const { title, randomSeed, coverSeed = randomSeed } = input;
  const story = analyzeStory({ ...input, randomSeed: coverSeed });
  const sungTexts = timeline.shotStartsMs.map((startMs, index) =>
    timeline.lyrics
      .filter((line) => line.startMs >= startMs && line.startMs < getShotEndMs(timeline, index))
      .map(({ text }) => text)
      .join('. '),
  );
  const panels = createStoryboard(story, createRandomSource(randomSeed), sungTexts.with(0, title));
  return { story, scenes: panels.map(({ scene }) => scene), timeline, randomSeed };
}
