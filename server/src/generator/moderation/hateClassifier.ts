import { readFileSync } from 'node:fs';
import { createLazyLoader } from '../language/lazy.js';
import { applySigmoid, computeDotProduct } from '../language/vectorMath.js';
import { extractFeatures, FEATURE_COUNT, type Features } from './features.js';
import { isMentionToken } from './groupMentions.js';

/** `FEATURE_COUNT` little-endian float32 weights, written by scripts/moderation/train.ts. */
export const WEIGHTS_URL = new URL('../../../assets/moderation/hateWeights.bin', import.meta.url);

/** Longer text is read in parts, so that padding does not dilute a hateful part. */
export const WINDOW_TOKEN_COUNT = 48;

const getWeights = createLazyLoader(() => {
  const weights = new Float32Array(new Uint8Array(readFileSync(WEIGHTS_URL)).buffer);
  if (weights.length !== FEATURE_COUNT) {
    throw new RangeError(`expected ${FEATURE_COUNT} weights; received ${weights.length}`);
  }
  return weights;
});

/** Logistic regression. */
export function predictProbability(features: Features, weights: Float32Array): number {
  const sparseSum = features.sparseIndexes.reduce((sum, index) => sum + weights[index]!, 0);
  const logit = computeDotProduct(features.dense, weights) + sparseSum * features.sparseValue;
  return applySigmoid(logit);
}

/** Splits long text at sentence ends and quotation marks, and a long sentence into windows. */
function splitPassages(tokens: string[]): string[][] {
  if (tokens.length <= WINDOW_TOKEN_COUNT) return [tokens];
  const stride = WINDOW_TOKEN_COUNT / 2;
  return tokens
    .join(' ')
    .split(/ [.?"](?= |$)/)
    .flatMap((sentence) => {
      const words = sentence.trim().split(' ');
      const windowCount = Math.max(Math.ceil(words.length / stride) - 1, 1);
      return Array.from({ length: windowCount }, (_, index) =>
        words.slice(index * stride, index * stride + WINDOW_TOKEN_COUNT),
      );
    });
}

/** Returns the probability that `tokens` attack a group: 0 if they mention none. */
export function computeHateProbability(tokens: string[]): number {
  const probabilities = splitPassages(tokens)
    .filter((passage) => passage.some(isMentionToken))
    .map((passage) => predictProbability(extractFeatures(passage), getWeights()));
  return Math.max(0, ...probabilities);
}
