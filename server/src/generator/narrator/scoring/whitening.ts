/**
 * Cholesky whitening of the word vectors. A few directions, such as frequency and part of speech,
 * dominate raw vectors and make all prose look alike; whitening leaves the topic.
 */
import { createLazyLoader } from '../../language/lazy.js';
import { FUNCTION_WORDS } from '../../language/plainWords.js';
import { getSubtitleEntries, getSubtitleFrequency } from '../../language/subtitleWords.js';
import { addScaledVector, computeDotProduct, normalizeVector } from '../../language/vectorMath.js';
import { getWordVector, VECTOR_DIMENSIONS } from '../../language/wordVectors.js';

const SAMPLE_WORD_COUNT = 5000;
/** Added to each variance, so that the weakest directions are not amplified into noise. */
const VARIANCE_SHRINKAGE = 0.01;

/** Returns the most frequent content words' vectors, with weights that sum to 1. */
function listSamples(): { vector: Float32Array; weight: number }[] {
  const samples = [...getSubtitleEntries().keys()].slice(0, SAMPLE_WORD_COUNT).flatMap((word) => {
    const vector = FUNCTION_WORDS.has(word) ? undefined : getWordVector(word);
    return vector ? [{ vector, weight: Math.sqrt(getSubtitleFrequency(word)) }] : [];
  });
  const totalWeight = samples.reduce((sum, { weight }) => sum + weight, 0);
  return samples.map(({ vector, weight }) => ({ vector, weight: weight / totalWeight }));
}

/** Forward substitution: returns x such that `lowerRows` times x starts with `vector`. */
function solveTriangular(lowerRows: readonly Float32Array[], vector: Float32Array): Float32Array {
  const solution = new Float32Array(VECTOR_DIMENSIONS);
  lowerRows.forEach((row, index) => {
    solution[index] = (vector[index]! - computeDotProduct(row, solution)) / row[index]!;
  });
  return solution;
}

const getTransform = createLazyLoader(() => {
  const samples = listSamples();
  const mean = new Float32Array(VECTOR_DIMENSIONS);
  for (const { vector, weight } of samples) addScaledVector(mean, vector, weight);
  for (const { vector } of samples) addScaledVector(vector, mean, -1);

  const choleskyRows: Float32Array[] = [];
  for (let index = 0; index < VECTOR_DIMENSIONS; index++) {
    const covariances = new Float32Array(index + 1);
    for (const { vector, weight } of samples) {
      addScaledVector(covariances, vector, weight * vector[index]!);
    }
    const row = solveTriangular(choleskyRows, covariances);
    row[index] = Math.sqrt(covariances[index]! + VARIANCE_SHRINKAGE - computeDotProduct(row, row));
    choleskyRows.push(row);
  }
  return { mean, choleskyRows };
});

/** Returns a unit vector, or `undefined` if lower-case `word` is not in the vocabulary. */
export function computeWhitenedVector(word: string): Float32Array | undefined {
  const vector = getWordVector(word);
  if (vector === undefined) return undefined;
  const { mean, choleskyRows } = getTransform();
  addScaledVector(vector, mean, -1);
  return normalizeVector(solveTriangular(choleskyRows, vector));
}
