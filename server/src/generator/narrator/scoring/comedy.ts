import { createLazyLoader } from '../../language/lazy.js';
import { memoizeByWord } from '../../language/memoize.js';
import { measureNeighborSimilarity } from '../../language/vectorMath.js';
import { getWordVector } from '../../language/wordVectors.js';
import { COMIC_WORDS, SERIOUS_WORDS } from './comicWords.js';

const NEIGHBOR_COUNT = 3;
const SERIOUS_WEIGHT = 0.5;
/** Words that score at least this are plainly comic, such as "waffle" and "goose". */
export const MIN_COMIC_SCORE = 0.42;

const getAnchorVectors = createLazyLoader(() =>
  [COMIC_WORDS, SERIOUS_WORDS].map((words) =>
    [...words].flatMap((word) => getWordVector(word) ?? []),
  ),
);

/** Scores lower-case `word` by its nearest comic and serious anchors: about -0.2 to 0.7. */
export const scoreComedy = memoizeByWord((word): number => {
  const vector = getWordVector(word);
  if (vector === undefined) return 0;
  const [comicSimilarity = 0, seriousSimilarity = 0] = getAnchorVectors().map((anchors) =>
    measureNeighborSimilarity(vector, anchors, NEIGHBOR_COUNT),
  );
  return comicSimilarity - SERIOUS_WEIGHT * seriousSimilarity;
});
