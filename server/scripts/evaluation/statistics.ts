export function computeMean(values: readonly number[]): number {
  return values.reduce((sum, value) => sum + value, 0) / values.length;
}

/** Ranks start at 1, and tied values share their mean rank. */
function computeRanks(values: readonly number[]): number[] {
  const sortedValues = values.toSorted((first, second) => first - second);
  return values.map(
    (value) => (sortedValues.indexOf(value) + sortedValues.lastIndexOf(value)) / 2 + 1,
  );
}

/** The area under the ROC curve, from the Mann-Whitney U statistic. */
export function computeAuc(positives: readonly number[], negatives: readonly number[]): number {
  const ranks = computeRanks([...positives, ...negatives]).slice(0, positives.length);
  return (computeMean(ranks) - (positives.length + 1) / 2) / negatives.length;
}

export function computeSpearman(first: readonly number[], second: readonly number[]): number {
  const meanRank = (first.length + 1) / 2;
  const [firstRanks = [], secondRanks = []] = [first, second].map((values) =>
    computeRanks(values).map((rank) => rank - meanRank),
  );
  const covariance = computeMean(firstRanks.map((rank, index) => rank * secondRanks[index]!));
  const computeVariance = (ranks: number[]): number => computeMean(ranks.map((rank) => rank ** 2));
  return covariance / Math.sqrt(computeVariance(firstRanks) * computeVariance(secondRanks));
}
