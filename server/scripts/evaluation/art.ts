import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { drawCoverArtwork } from '../../src/generator/image/cover.js';
import { analyzeStory, type Passage } from '../../src/generator/image/scene/extractScene.js';
import { createStoryboard } from '../../src/generator/image/scene/storyboard.js';
import { createNarrator } from '../../src/generator/narrator/narrator.js';
import { createRandomSource } from '../../src/generator/random.js';

/** The smallest sentence cap that a room can have. */
const SHORT_STORY_LENGTH = 5;

interface StoryResult {
  hasSubject: boolean;
  /** `undefined` if the title names no drawable subject of the story. */
  showsTitleSubject: boolean | undefined;
  compositionName: string;
  illustrationSubjectCount: number;
}

function listIconNames({ mentions }: Passage): string[] {
  return mentions.map(({ subject }) => subject.iconName);
}

async function evaluateStory(sentences: string[], randomSeed: number): Promise<StoryResult> {
  const summary = await createNarrator().generateSummary({ sentences, randomSeed });
  const story = analyzeStory({ ...summary, sentences, randomSeed });
  const { layout, compositionName } = drawCoverArtwork(story);
  const drawnIconNames = layout.subjects.map(({ subject }) => subject.iconName);
  const storyIconNames = story.sentences.flatMap(listIconNames);
  const sharedTitleIconNames = listIconNames(story.title).filter((iconName) =>
    storyIconNames.includes(iconName),
  );
  const panels = createStoryboard(story, createRandomSource(randomSeed));
  return {
    hasSubject: drawnIconNames.some((iconName) => storyIconNames.includes(iconName)),
    showsTitleSubject:
      sharedTitleIconNames.length === 0
        ? undefined
        : sharedTitleIconNames.some((iconName) => drawnIconNames.includes(iconName)),
    compositionName,
    illustrationSubjectCount: new Set(
      panels.flatMap(({ scene }) => scene.subjects[0]?.iconName ?? []),
    ).size,
  };
}

function formatShare(outcomes: boolean[]): string {
  const count = outcomes.filter(Boolean).length;
  return `${count}/${outcomes.length} (${((100 * count) / outcomes.length).toFixed(0)}%)`;
}

/** Prints how often covers and illustrations show something that the story names. */
export async function evaluateArt({ dataDirectory }: { dataDirectory: string }): Promise<void> {
  const stories = readFileSync(join(dataDirectory, 'stories-dev.jsonl'), 'utf8')
    .trim()
    .split('\n')
    .map((line) => (JSON.parse(line) as { sentences: string[] }).sentences);

  for (const [label, length] of [
    ['whole stories', Infinity],
    [`first ${SHORT_STORY_LENGTH} sentences`, SHORT_STORY_LENGTH],
  ] as const) {
    const results: StoryResult[] = [];
    for (const [index, sentences] of stories.entries())
      results.push(await evaluateStory(sentences.slice(0, length), index));
    console.log(label);
    console.table({
      'cover shows a subject of the story': formatShare(
        results.map(({ hasSubject }) => hasSubject),
      ),
      'cover shows the subject of the title': formatShare(
        results.flatMap(({ showsTitleSubject }) => showsTitleSubject ?? []),
      ),
      'three illustrations, three main subjects': formatShare(
        results.map(({ illustrationSubjectCount }) => illustrationSubjectCount === 3),
      ),
      'compositions used': String(
        new Set(results.map(({ compositionName }) => compositionName)).size,
      ),
    });
  }
}
