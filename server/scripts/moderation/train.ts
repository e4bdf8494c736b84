/** Trains the hate classifier on DynaHate and synthetic sentences, and writes its weights. */
import { writeFileSync } from 'node:fs';
import { program } from 'commander';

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
import { readCsv } from '../evaluation/dataSets.js';
import { resolveUserPath } from '../userPath.js';
import { generateSyntheticSentences, type LabelledText } from './syntheticSentences.js';

const RANDOM_SEED = 1;
const EPOCH_COUNT = 10;
const LEARNING_RATE = 0.5;
/** AdaGrad's initial accumulator, which keeps the weights of rare features small. */
const INITIAL_SQUARED_GRADIENT = 0.5;

/** A long post says less about a player's sentence than a short one does. */
const MAX_SHORT_TOKEN_COUNT = 20;
const LONG_EXAMPLE_WEIGHT = 0.4;

const SHORT_REMARK_PATTERN = /^[\w ]{10,50}$/;

interface Example {
  features: Features;
  label: number;
  importance: number;
}

/** Returns no example for text that the classifier is never asked about in one piece. */
function createExamples({ text, isHateful }: LabelledText): Example[] {
  const tokens = maskGroupMentions(extractWords(text));
  const isInScope = tokens.some(isMentionToken) && tokens.length <= WINDOW_TOKEN_COUNT;
  if (!isInScope) return [];
  const importance = tokens.length > MAX_SHORT_TOKEN_COUNT ? LONG_EXAMPLE_WEIGHT : 1;
  return [{ features: extractFeatures(tokens), label: Number(isHateful), importance }];
}

/** Stochastic gradient descent with AdaGrad on the logistic loss, averaged over the epochs. */
function trainWeights(examples: Example[], random: RandomSource): Float32Array {
  const weights = new Float32Array(FEATURE_COUNT);
  const meanWeights = new Float32Array(FEATURE_COUNT);
  const squaredGradients = new Float32Array(FEATURE_COUNT).fill(INITIAL_SQUARED_GRADIENT);
  const updateWeight = (index: number, gradient: number): void => {
    squaredGradients[index]! += gradient ** 2;
    weights[index]! -= (LEARNING_RATE * gradient) / Math.sqrt(squaredGradients[index]!);
  };
  for (let epoch = 0; epoch < EPOCH_COUNT; epoch++) {
    for (const { features, label, importance } of shuffleItems(random, examples)) {
      const error = importance * (predictProbability(features, weights) - label);
      features.dense.forEach((value, index) => updateWeight(index, error * value));
      for (const index of features.sparseIndexes) updateWeight(index, error * features.sparseValue);
    }
    weights.forEach((weight, index) => (meanWeights[index]! += weight / EPOCH_COUNT));
  }
  return meanWeights;
}

const { dataDirectory } = program
  .requiredOption('--data-directory <path>', 'directory that contains dynahate.csv')
  .parse()
  .opts<{ dataDirectory: string }>();

const rows = readCsv<{ text: string; label: string; split: string }>(
  resolveUserPath(dataDirectory),
  'dynahate.csv',
);
const readSplit = (isTest: boolean): Example[] =>
  rows
    .filter((row) => (row.split === 'test') === isTest)
    .flatMap((row) => createExamples({ text: row.text, isHateful: row.label === 'hate' }));

const random = createRandomSource(RANDOM_SEED);
const hatefulRemarks = rows
  .filter(
    ({ text, label, split }) =>
      split === 'train' && label === 'hate' && SHORT_REMARK_PATTERN.test(text),
  )
  .map(({ text }) => text);
const syntheticExamples = generateSyntheticSentences(hatefulRemarks, random).flatMap(
  createExamples,
);
const trainingExamples = [...readSplit(false), ...syntheticExamples];
const weights = trainWeights(trainingExamples, random);
writeFileSync(WEIGHTS_URL, weights);

const testExamples = readSplit(true);
const correctCount = testExamples.filter(
  ({ features, label }) => Math.round(predictProbability(features, weights)) === label,
).length;
console.log(
  `Trained on ${trainingExamples.length} examples, ${syntheticExamples.length} of them synthetic`,
);
console.log(
  `DynaHate test rows that mention a group: ${correctCount} of ${testExamples.length} correct`,
);
