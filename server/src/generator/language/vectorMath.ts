/** Keeps four partial sums, so that the CPU can overlap the additions. */
export function computeDotProduct(first: Float32Array, second: Float32Array): number {
  let sum0 = 0;
  let sum1 = 0;
  let sum2 = 0;
  let sum3 = 0;
  let index = 0;
  for (; index + 3 < first.length; index += 4) {
    sum0 += first[index]! * second[index]!;
    sum1 += first[index + 1]! * second[index + 1]!;
    sum2 += first[index + 2]! * second[index + 2]!;
    sum3 += first[index + 3]! * second[index + 3]!;
  }
  for (; index < first.length; index++) sum0 += first[index]! * second[index]!;
  return sum0 + sum1 + sum2 + sum3;
}

/** Returns 0 if either vector is the zero vector. */
export function computeCosineSimilarity(first: Float32Array, second: Float32Array): number {
  const normProduct = computeNorm(first) * computeNorm(second);
  return normProduct === 0 ? 0 : computeDotProduct(first, second) / normProduct;
}

export function computeNorm(vector: Float32Array): number {
  return Math.sqrt(computeDotProduct(vector, vector));
}

/** Scales `vector` to unit length in place; the zero vector stays as it is. */
export function normalizeVector(vector: Float32Array): Float32Array {
  const norm = computeNorm(vector) || 1;
  for (let index = 0; index < vector.length; index++) vector[index]! /= norm;
  return vector;
}

/** Adds `vector`, times `scale`, to `sum`. */
export function addScaledVector(sum: Float32Array, vector: Float32Array, scale: number): void {
  for (let index = 0; index < sum.length; index++) sum[index]! += scale * vector[index]!;
}

/** Returns the mean dot product of `vector` with its `neighborCount` nearest `anchors`. */
export function measureNeighborSimilarity(
  vector: Float32Array,
  anchors: readonly Float32Array[],
  neighborCount: number,
): number {
  const nearestSimilarities = new Float32Array(neighborCount).fill(-1);
  for (const anchor of anchors) {
    const similarity = computeDotProduct(vector, anchor);
    if (similarity > nearestSimilarities[0]!) nearestSimilarities.fill(similarity, 0, 1).sort();
  }
  return nearestSimilarities.reduce((sum, similarity) => sum + similarity) / neighborCount;
}

export function applySigmoid(value: number): number {
  return 1 / (1 + Math.exp(-value));
}

export function computeWeightedSum<Name extends string>(
  features: Record<Name, number>,
  weights: Record<Name, number>,
): number {
  let sum = 0;
  for (const name in weights) sum += weights[name] * features[name];
  return sum;
}
