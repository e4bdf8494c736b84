import { mkdtempSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { crc32 } from 'node:zlib';
import { MOODS, type Mood } from '../../src/generator/generator.js';
import { createNarrator } from '../../src/generator/narrator/narrator.js';
import { findUsedTemplates } from '../../src/generator/narrator/analysis/narratorWording.js';
import { STARTER_STORIES } from '../../src/generator/narrator/starterStories.js';
import { TWISTS } from '../../src/generator/narrator/templates/twists.js';
import { createRandomSource, pickItem } from '../../src/generator/random.js';
import { parseSentence } from '../../src/text/sentence.js';
import { formatShare, readCsv, readPrompts, readStories } from './dataSets.js';
import { IMPLIED_MOOD_STORIES } from './impliedMoodStories.js';
import { MOOD_STORIES } from './moodStories.js';
import { computeAuc, computeMean, computeSpearman } from './statistics.js';

interface HeadlineRow {
  original_headline: string;
  edited_headline: string;
  mean_grade: string;
}

const CONTEXT_SENTENCE_COUNT = 5;
const NEGATIVES_PER_POSITIVE = 4;
const SAMPLE_COUNT = 1000;
const GRAMMAR_STORY_COUNT = 40;
const GRAMMAR_SEED = 60_000;
const TYPICAL_CAP = 20;
const TWIST_THRESHOLD = 0.8;
const MAX_TWIST_COUNT = 3;

const narrator = createNarrator();

function getContext(story: string[], index: number): string[] {
  return story.slice(Math.max(0, index - CONTEXT_SENTENCE_COUNT), index);
}

function sampleOutputs<Input, Output>(
  inputs: Input[],
  generate: (input: Input, randomSeed: number) => Promise<Output>,
): Promise<Output[]> {
  return Promise.all(
    Array.from({ length: SAMPLE_COUNT }, (_, seed) =>
      generate(inputs[seed % inputs.length]!, seed),
    ),
  );
}

async function evaluateWriting(stories: string[][], prompts: string[]): Promise<void> {
  const takePrefix = (story: string[], seed: number): string[] => story.slice(0, 3 + (seed % 17));
  const openers = await sampleOutputs(prompts, (seedText, randomSeed) =>
    narrator.generateOpener({ seedType: 'prompt', seedText, randomSeed }),
  );
  const twists = await sampleOutputs(stories, (story, randomSeed) =>
    narrator.generateTwist({ sentences: takePrefix(story, randomSeed), randomSeed }),
  );
  const continuations = await sampleOutputs(stories, (story, randomSeed) =>
    narrator.generateContinuation({ sentences: takePrefix(story, randomSeed), randomSeed }),
  );
  const texts = [...openers, ...twists, ...continuations].map(({ text }) => text);
  const invalidCount = texts.filter(
    (text) => parseSentence(text).violation !== null || /\{\w+\}|\[\w*\||undefined/.test(text),
  ).length;
  const duplicateCount = SAMPLE_COUNT - new Set(openers.map(({ text }) => text)).size;
  const specificCount = twists.filter(({ text }) =>
    [...findUsedTemplates([text])].some((template) => TWISTS.includes(template)),
  ).length;
  console.log(`Over a limit or with an unfilled slot: ${formatShare(invalidCount, texts.length)}`);
  console.log(`Duplicate openers: ${formatShare(duplicateCount, SAMPLE_COUNT)}`);
  console.log(`Twists that name part of the story: ${formatShare(specificCount, SAMPLE_COUNT)}`);
}

/** Grammar needs a reader, so this writes the samples to a file instead of printing a figure. */
async function writeGrammarSamples(stories: string[][], prompts: string[]): Promise<void> {
  const lines: string[] = [];
  for (const [index, story] of stories.slice(0, GRAMMAR_STORY_COUNT).entries()) {
    const input = {
      sentences: story.slice(0, 19 - (index % 15)),
      randomSeed: GRAMMAR_SEED + index,
    };
    const { title, recap } = await narrator.generateSummary(input);
    const outputs = [
      await narrator.generateOpener({ ...input, seedType: 'prompt', seedText: prompts[index]! }),
      await narrator.generateTwist(input),
      await narrator.generateContinuation(input),
    ];
    lines.push(...outputs.map(({ text }) => text), title, recap);
  }
  const samplePath = join(mkdtempSync(join(tmpdir(), 'balladry-narrator-')), 'samples.txt');
  writeFileSync(samplePath, lines.join('\n'));
  console.log(`${lines.length} outputs to label for grammar: ${samplePath}`);
}

async function scorePredictability(previousSentences: string[], text: string): Promise<number> {
  return (await narrator.scoreSentence({ previousSentences, text })).predictabilityScore;
}

/** Applies the room's twist rule to the first `TYPICAL_CAP` sentences. */
async function countTwists(story: string[]): Promise<number> {
  let twistCount = 0;
  for (let index = 1; index < Math.min(story.length, TYPICAL_CAP - 1 - twistCount); index++) {
    const score = await scorePredictability(getContext(story, index), story[index]!);
    if (score <= TWIST_THRESHOLD || twistCount === MAX_TWIST_COUNT) continue;
    twistCount += 1;
    index += CONTEXT_SENTENCE_COUNT - 1;
  }
  return twistCount;
}

async function evaluatePredictability(stories: string[][]): Promise<void> {
  const random = createRandomSource(1);
  const positives: number[] = [];
  const negatives: number[] = [];
  for (const story of stories) {
    const otherSentences = stories.filter((other) => other !== story).flat();
    for (let index = 1; index < story.length; index++) {
      const context = getContext(story, index);
      positives.push(await scorePredictability(context, story[index]!));
      for (let count = 0; count < NEGATIVES_PER_POSITIVE; count++) {
        negatives.push(await scorePredictability(context, pickItem(random, otherSentences)));
      }
    }
  }
  const auc = computeAuc(positives, negatives).toFixed(3);
  console.log(`Predictability AUC, ${positives.length} true sentences (tuning data): ${auc}`);

  const longStories = stories.filter((story) => story.length >= TYPICAL_CAP);
  const twistCounts = await Promise.all(longStories.map(countTwists));
  const histogram = [0, 1, 2, 3].map(
    (count) => `${count}: ${twistCounts.filter((value) => value === count).length}`,
  );
  const mean = computeMean(twistCounts).toFixed(2);
  console.log(
    `Twists in ${TYPICAL_CAP} sentences: mean ${mean} (stories with ${histogram.join(', ')})`,
  );
  const starterCounts = await Promise.all(
    STARTER_STORIES.map(({ sentences }) => countTwists(sentences)),
  );
  console.log(`Twists in the starter stories: ${starterCounts.join(', ')}`);
}

async function evaluateQuality(rows: HeadlineRow[]): Promise<void> {
  const isTuningRow = (row: HeadlineRow): boolean => crc32(row.original_headline) % 2 === 0;
  const subsets = {
    'all rows': rows,
    'tuning half': rows.filter(isTuningRow),
    'held-out half': rows.filter((row) => !isTuningRow(row)),
  };
  for (const [name, subset] of Object.entries(subsets)) {
    const scores = await Promise.all(
      subset.map((row) =>
        narrator.scoreSentence({ previousSentences: [], text: row.edited_headline }),
      ),
    );
    const spearman = computeSpearman(
      scores.map(({ qualityScore }) => qualityScore),
      subset.map((row) => Number(row.mean_grade)),
    );
    console.log(`Quality Spearman, ${name} (${subset.length}): ${spearman.toFixed(3)}`);
  }
}

async function evaluateMood(setName: string, storiesByMood: Record<Mood, string>): Promise<void> {
  let totalCorrectCount = 0;
  let totalCount = 0;
  for (const expectedMood of MOODS) {
    const stories = storiesByMood[expectedMood].trim().split('\n');
    const summaries = await Promise.all(
      stories.map((story) =>
        narrator.generateSummary({ sentences: story.split(/(?<=[.!?]) /), randomSeed: 0 }),
      ),
    );
    const correctCount = summaries.filter(({ mood }) => mood === expectedMood).length;
    console.log(`Mood accuracy, ${expectedMood}: ${formatShare(correctCount, stories.length)}`);
    totalCorrectCount += correctCount;
    totalCount += stories.length;
  }
  console.log(
    `Mood accuracy (${setName}, model-labelled): ${formatShare(totalCorrectCount, totalCount)}`,
  );
}

async function evaluateSpeed(stories: string[][], prompts: string[]): Promise<void> {
  const operations: Record<string, (story: string[], seed: number) => Promise<unknown>> = {
    scoreSentence: (story, seed) => {
      const index = seed % story.length;
      return narrator.scoreSentence({
        previousSentences: getContext(story, index),
        text: story[index]!,
      });
    },
    generateOpener: (_, randomSeed) =>
      narrator.generateOpener({
        seedType: 'prompt',
        seedText: prompts[randomSeed % prompts.length]!,
        randomSeed,
      }),
    generateTwist: (sentences, randomSeed) => narrator.generateTwist({ sentences, randomSeed }),
    generateContinuation: (sentences, randomSeed) =>
      narrator.generateContinuation({ sentences, randomSeed }),
    generateSummary: (sentences, randomSeed) => narrator.generateSummary({ sentences, randomSeed }),
  };
  const typicalStories = stories.map((story) => story.slice(0, TYPICAL_CAP));
  for (const [name, operation] of Object.entries(operations)) {
    const startUsage = process.cpuUsage();
    await sampleOutputs(typicalStories, operation);
    const { user, system } = process.cpuUsage(startUsage);
    console.log(`CPU per ${name}: ${((user + system) / 1000 / SAMPLE_COUNT).toFixed(2)} ms`);
  }
}

export async function evaluateNarrator({
  dataDirectory,
}: {
  dataDirectory: string;
}): Promise<void> {
  const stories = readStories(dataDirectory);
  const prompts = readPrompts(dataDirectory);
  await evaluateWriting(stories, prompts);
  await writeGrammarSamples(stories, prompts);
  await evaluatePredictability(stories);
  await evaluateQuality(readCsv<HeadlineRow>(dataDirectory, 'headlines-dev.csv'));
  await evaluateMood('test set', MOOD_STORIES);
  await evaluateMood('implied moods, tuning data', IMPLIED_MOOD_STORIES);
  await evaluateSpeed(stories, prompts);
}
