import { createLazyLoader } from '../../language/lazy.js';
import { computeCosineSimilarity } from '../../language/vectorMath.js';
import { addWordVector, sumWordVectors } from '../../language/wordVectors.js';
import type { NounPhrase } from './nounPhrases.js';
import type { AnalyzedSentence } from './story.js';

const MAX_ANTECEDENT_DISTANCE = 6;
const FEMININE_WORDS = ['she', 'her', 'woman', 'mother', 'queen', 'sister', 'mary', 'aunt'];
const MASCULINE_WORDS = ['he', 'his', 'man', 'father', 'king', 'brother', 'john', 'uncle'];
/** Words between these two values, such as most animals, can be either "he" or "she". */
const MAX_MASCULINE_SCORE = -0.04;
const MIN_FEMININE_SCORE = 0.15;

const getGenderDirection = createLazyLoader(() => {
  const direction = sumWordVectors(FEMININE_WORDS);
  for (const word of MASCULINE_WORDS) addWordVector(direction, word, -1);
  return direction;
});

function guessPronoun({ lemma, noun, isName }: NounPhrase): string | undefined {
  const word = isName ? noun.toLowerCase().replace(/[. ].*/, '') : lemma;
  const score = computeCosineSimilarity(sumWordVectors([word]), getGenderDirection());
  if (score >= MIN_FEMININE_SCORE) return 'she';
  return score <= MAX_MASCULINE_SCORE ? 'he' : undefined;
}

/** Returns the character that "he" or "she" most likely means after `previousSentences`. */
export function findAntecedent(
  pronoun: string,
  previousSentences: readonly AnalyzedSentence[],
): NounPhrase | undefined {
  const candidates = previousSentences
    .slice(-MAX_ANTECEDENT_DISTANCE)
    .reverse()
    .flatMap(({ phrases }) => phrases)
    .filter(({ isName, hasDeterminer }) => isName || hasDeterminer)
    .filter(({ kind, isPlural }) => kind === 'character' && !isPlural);
  return (
    candidates.find((phrase) => guessPronoun(phrase) === pronoun) ??
    candidates.find((phrase) => guessPronoun(phrase) === undefined)
  );
}
