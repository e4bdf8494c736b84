/** Returns the first of the non-empty `items` with the lowest cost. */
export function findMinimum<Item>(items: readonly Item[], getCost: (item: Item) => number): Item {
  const costs = items.map(getCost);
  return items[costs.indexOf(Math.min(...costs))]!;
}

/** Returns the integers from `first` to `last`, inclusive. */
export function createRange(first: number, last: number): number[] {
  return Array.from({ length: last - first + 1 }, (_, index) => first + index);
}

export interface PathProblem {
  length: number;
  states: number[];
  getStateCost(index: number, state: number): number;
  /** The cost of moving from `previousState` at `index - 1` to `state` at `index`. */
  getTransitionCost(index: number, previousState: number, state: number): number;
}

/** Viterbi algorithm: returns the sequence of states with the lowest total cost. */
export function findCheapestPath(problem: PathProblem): number[] {
  const { length, states, getStateCost, getTransitionCost } = problem;
  let paths = states.map((state) => ({ states: [state], cost: getStateCost(0, state) }));
  for (let index = 1; index < length; index++) {
    const previousPaths = paths;
    paths = states.map((state) => {
      const getCost = (path: (typeof paths)[number]): number =>
        path.cost + getTransitionCost(index, path.states.at(-1)!, state);
      const bestPath = findMinimum(previousPaths, getCost);
      const cost = getCost(bestPath) + getStateCost(index, state);
      return { states: [...bestPath.states, state], cost };
    });
  }
  return findMinimum(paths, ({ cost }) => cost).states;
}
