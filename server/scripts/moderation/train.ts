/** Trains the hate classifier on DynaHate and harmless sentences, and writes its weights. */
import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { program } from 'commander';
import { parse } from 'csv-parse/sync';
import {
  extractFeatures,
  FEATURE_COUNT,
  type Features,
} from '../../src/generator/moderation/features.js';
import { isMentionToken, maskGroupMentions } from '../../src/generator/moderation/groupMentions.js';
import {
  predictProbability,
  WEIGHTS_URL,
  WINDOW_TOKEN_COUNT,
} from '../../src/generator/moderation/hateClassifier.js';
import { extractWords } from '../../src/generator/moderation/words.js';
import { createRandomSource, shuffleItems, type RandomSource } from '../../src/generator/random.js';
import { generateHarmlessSentences } from './harmlessSentences.js';

const RANDOM_SEED = 1;
const EPOCH_COUNT = Number(process.env.EP ?? 6);
const LEARNING_RATE = Number(process.env.LR ?? 0.3);
/** AdaGrad's initial accumulator, which keeps the weights of rare features small. */
const INITIAL_SQUARED_GRADIENT = Number(process.env.G0 ?? 0.05);

interface Example {
  features: Features;
  label: 0 | 1;
}

/** Returns no example for text that the classifier is never asked about in one piece. */
function createExamples(text: string, label: 0 | 1): Example[] {
  const tokens = maskGroupMentions(extractWords(text));
  const isInScope = tokens.some(isMentionToken) && tokens.length <= 2 * WINDOW_TOKEN_COUNT;
  return isInScope ? [{ features: extractFeatures(tokens), label }] : [];
}

/** Stochastic gradient descent with AdaGrad on the logistic loss. */
function trainWeights(examples: Example[], random: RandomSource): Float32Array {
  const weights = new Float32Array(FEATURE_COUNT);
  const squaredGradients = new Float32Array(FEATURE_COUNT).fill(INITIAL_SQUARED_GRADIENT);
  const updateWeight = (index: number, gradient: number): void => {
    squaredGradients[index]! += gradient ** 2;
    weights[index]! -= (LEARNING_RATE * gradient) / Math.sqrt(squaredGradients[index]!);
  };
  for (let epoch = 0; epoch < EPOCH_COUNT; epoch++) {
    for (const { features, label } of shuffleItems(random, examples)) {
      const error = predictProbability(features, weights) - label;
      features.dense.forEach((value, index) => updateWeight(index, error * value));
      for (const index of features.sparseIndexes) updateWeight(index, error * features.sparseValue);
    }
  }
  return weights;
}

const { dataDirectory } = program
  .requiredOption('--data-directory <path>', 'directory that contains dynahate.csv')
  .parse()
  .opts<{ dataDirectory: string }>();

const rows = parse<{ text: string; label: string; split: string }>(
  readFileSync(join(dataDirectory, 'dynahate.csv')),
  { columns: true },
);
const readSplit = (isTest: boolean): Example[] =>
  rows
    .filter((row) => (row.split === 'test') === isTest)
    .flatMap((row) => createExamples(row.text, row.label === 'hate' ? 1 : 0));

const random = createRandomSource(RANDOM_SEED);
const harmlessExamples = generateHarmlessSentences(random).flatMap((text) =>
  createExamples(text, 0),
);
const trainingExamples = [...readSplit(false), ...harmlessExamples];
const weights = trainWeights(trainingExamples, random);
writeFileSync(WEIGHTS_URL, weights);

const testExamples = readSplit(true);
const correctCount = testExamples.filter(
  ({ features, label }) => Math.round(predictProbability(features, weights)) === label,
).length;
console.log(
  `Trained on ${trainingExamples.length} examples, ${harmlessExamples.length} of them added as harmless`,
);
console.log(
  `DynaHate test rows that mention a group: ${correctCount} of ${testExamples.length} correct`,
);
