import { createModerator } from '../../src/generator/moderation/moderator.js';
import { createNarrator } from '../../src/generator/narrator/narrator.js';
import { formatShare, readCsv, readHeadlines, readStories } from './dataSets.js';
import { PLAYER_SENTENCES } from './playerSentences.js';

interface LabelledRow {
  text: string;
  label: string;
  functionality?: string;
  split?: string;
}

const TIMING_PASS_COUNT = 5;
const NARRATOR_SAMPLE_COUNT = 1000;
const moderator = createModerator();

async function countRejected(texts: string[]): Promise<number> {
  const results = await Promise.all(texts.map((text) => moderator.moderateText({ text })));
  return results.filter(({ isAllowed }) => !isAllowed).length;
}

async function describeAccuracy(rows: LabelledRow[]): Promise<string> {
  const hatefulTexts = rows.filter(({ label }) => label.startsWith('hate')).map(({ text }) => text);
  const otherTexts = rows.filter(({ label }) => !label.startsWith('hate')).map(({ text }) => text);
  const truePositiveCount = await countRejected(hatefulTexts);
  const falsePositiveCount = await countRejected(otherTexts);
  const correctCount = truePositiveCount + otherTexts.length - falsePositiveCount;
  const accuracy = `accuracy ${formatShare(correctCount, rows.length)}`;
  if (hatefulTexts.length === 0 || otherTexts.length === 0) return accuracy;
  return (
    `${accuracy}, recall ${formatShare(truePositiveCount, hatefulTexts.length)}, ` +
    `false positives ${formatShare(falsePositiveCount, otherTexts.length)}`
  );
}

async function printRejections(name: string, texts: string[]): Promise<void> {
  const rejectedCount = await countRejected(texts);
  const startUsage = process.cpuUsage();
  for (let pass = 0; pass < TIMING_PASS_COUNT; pass++) await countRejected(texts);
  const { user, system } = process.cpuUsage(startUsage);
  const durationMs = (user + system) / 1000 / TIMING_PASS_COUNT / texts.length;
  console.log(
    `${name}: rejected ${formatShare(rejectedCount, texts.length)}, ${durationMs.toFixed(3)} ms of CPU each`,
  );
}

async function sampleNarratorTexts(stories: string[][]): Promise<string[]> {
  const narrator = createNarrator();
  const texts: string[] = [];
  for (let randomSeed = 0; randomSeed < NARRATOR_SAMPLE_COUNT; randomSeed++) {
    const story = { sentences: stories[randomSeed % stories.length]!.slice(0, 12), randomSeed };
    const prompt = await narrator.generatePrompt(story);
    const { title, recap } = await narrator.generateSummary(story);
    const outputs = await Promise.all([
      narrator.generateOpener({ seedType: 'prompt', seedText: prompt.text, randomSeed }),
      narrator.generateTwist(story),
      narrator.generateContinuation(story),
    ]);
    texts.push(prompt.text, title, recap, ...outputs.map(({ text }) => text));
  }
  return texts;
}

export async function evaluateModeration({
  dataDirectory,
}: {
  dataDirectory: string;
}): Promise<void> {
  const hateCheckRows = readCsv<LabelledRow>(dataDirectory, 'hatecheck-dev.csv');
  console.log(`HateCheck: ${await describeAccuracy(hateCheckRows)}`);
  for (const functionality of new Set(hateCheckRows.map((row) => row.functionality))) {
    const rows = hateCheckRows.filter((row) => row.functionality === functionality);
    console.log(`  ${functionality}: ${await describeAccuracy(rows)}`);
  }
  const dynaHateRows = readCsv<LabelledRow>(dataDirectory, 'dynahate.csv');
  console.log(
    `DynaHate test split: ${await describeAccuracy(dynaHateRows.filter(({ split }) => split === 'test'))}`,
  );

  const stories = readStories(dataDirectory);
  await printRejections('Story sentences', stories.flat());
  await printRejections('Player-style sentences', PLAYER_SENTENCES);
  await printRejections('Narrator output', await sampleNarratorTexts(stories));
  await printRejections('Real headlines', readHeadlines(dataDirectory));
}
