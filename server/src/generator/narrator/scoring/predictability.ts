import { computeDotProduct } from '../../language/wordVectors.js';
import { applySigmoid, embedWords, selectContentWords, splitWords } from './terms.js';

export function scorePredictability(text: string, previousSentences: readonly string[]): number {
  const [vector, contextVector] = [text, previousSentences.join(' ')].map((part) =>
    embedWords(selectContentWords(splitWords(part))),
  );
  return applySigmoid(6 * (computeDotProduct(vector!, contextVector!) - 0.45));
}
