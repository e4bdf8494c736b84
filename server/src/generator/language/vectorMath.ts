export function computeDotProduct(first: Float32Array, second: Float32Array): number {
  let product = 0;
  for (let index = 0; index < first.length; index++) product += first[index]! * second[index]!;
  return product;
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
