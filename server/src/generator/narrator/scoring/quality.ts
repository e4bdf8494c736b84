import { createLazyLoader } from '../../language/lazy.js';
import { computeDotProduct } from '../../language/wordVectors.js';
import type { AnalyzedSentence } from '../analysis/story.js';
import { COMIC_WORDS } from './comicWords.js';
import { applySigmoid, embedWords, selectContentWords, splitWords } from './terms.js';

const getComicDirection = createLazyLoader(() => embedWords(COMIC_WORDS));

function scoreComedy(word: string): number {
  return computeDotProduct(embedWords([word]), getComicDirection());
}

export function findFunniestWord({ phrases }: AnalyzedSentence): string | undefined {
  return phrases
    .filter(({ kind, isName }) => kind !== undefined && !isName)
    .sort((first, second) => scoreComedy(second.lemma) - scoreComedy(first.lemma))[0]?.writtenNoun;
}

export function scoreQuality(text: string, previousSentences: readonly string[]): number {
  if (previousSentences.includes(text)) return 0;
  return applySigmoid(
    4 * Math.max(0, ...selectContentWords(splitWords(text)).map(scoreComedy)) - 1,
  );
}
