import { uniformFloat64 } from 'pure-rand/distribution/uniformFloat64';
import { mersenne } from 'pure-rand/generator/mersenne';

/** Returns a number in [0, 1), like `Math.random`. */
export type RandomSource = () => number;

export function createRandomSource(randomSeed: number): RandomSource {
  const generator = mersenne(randomSeed);
  return () => uniformFloat64(generator);
}

/** Returns a number in [minimum, maximum). */
export function pickNumber(random: RandomSource, minimum: number, maximum: number): number {
  return minimum + random() * (maximum - minimum);
}

/** Returns an integer in [minimum, maximum]. */
export function pickInteger(random: RandomSource, minimum: number, maximum: number): number {
  return Math.floor(pickNumber(random, minimum, maximum + 1));
}

export function pickItem<Item>(random: RandomSource, items: readonly Item[]): Item {
  return pickWeightedItem(random, items, () => 1);
}

export function pickWeightedItem<Item>(
  random: RandomSource,
  items: readonly Item[],
  getWeight: (item: Item) => number,
): Item {
  const totalWeight = items.reduce((sum, item) => sum + getWeight(item), 0);
  let remainingWeight = random() * totalWeight;
  for (const item of items) {
    remainingWeight -= getWeight(item);
    if (remainingWeight < 0) return item;
  }
  throw new RangeError(`items must have a positive total weight; received ${totalWeight}`);
}

/** Returns a random permutation of `items`. */
export function shuffleItems<Item>(random: RandomSource, items: readonly Item[]): Item[] {
  return items
    .map((item) => ({ item, sortKey: random() }))
    .sort((first, second) => first.sortKey - second.sortKey)
    .map(({ item }) => item);
}
