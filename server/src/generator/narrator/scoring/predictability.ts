/** Estimates how expected a sentence is after the ones before it. */
import { computeDotProduct } from '../../language/wordVectors.js';
import { createWordSet } from '../../names/wordSet.js';
import { measureCliche } from './cliches.js';
import {
  applySigmoid,
  computeWeightedSum,
  embedWords,
  getWordWeight,
  measureRepetition,
  selectContentWords,
  splitWords,
  stemWord,
} from './terms.js';

const PRONOUN_GROUPS = [
  'i me my mine myself',
  'we us our ours',
  'you your yours',
  'he him his himself',
  'she her hers herself',
  'they them their',
].map(createWordSet);
const PAST_PATTERN =
  /^(?:was|were|had|did|didn|wasn|could|couldn|would|said|went|came|saw|took|got|made|knew|felt|thought|found|told|began|stood|sat|ran|.{2,}[^e]ed)$/;
const PRESENT_PATTERN = /^(?:is|are|am|m|re|has|have|ve|do|don|does|doesn|isn|can|will|ll|says)$/;
const MID_SENTENCE_NAME_PATTERN = /(?<=[\p{Ll},] )\p{Lu}\p{Ll}+/gu;

const WEIGHTS = {
  topicSimilarity: 1,
  wordOverlap: 1,
  newWordWeight: 1,
  hasNewName: 1,
  pronounAgreement: 1,
  hasNewPronoun: 1,
  tenseAgreement: 1,
  lengthDifference: 1,
};
const BIAS = 0;
const CLICHE_WEIGHT = 1;

/** Ranges from -1 (present) to 1 (past). */
function measurePastness(words: readonly string[]): number {
  const pastCount = words.filter((word) => PAST_PATTERN.test(word)).length;
  const presentCount = words.filter((word) => PRESENT_PATTERN.test(word)).length;
  return (pastCount - presentCount) / (pastCount + presentCount + 1);
}

function countPronouns(words: readonly string[]): number[] {
  return PRONOUN_GROUPS.map((group) => words.filter((word) => group.has(word)).length);
}

export function extractCoherenceFeatures(
  text: string,
  context: readonly (readonly string[])[],
): typeof WEIGHTS {
  const words = splitWords(text);
  const contextWords = context.flat();
  const contentWords = new Set(selectContentWords(words));
  const contextContentWords = selectContentWords(contextWords);
  const contextStems = new Set(contextContentWords.map(stemWord));
  const isKnown = (word: string): boolean => contextStems.has(stemWord(word));
  let sharedWeight = 0;
  let newWeight = 0;
  for (const word of contentWords) {
    if (isKnown(word)) sharedWeight += getWordWeight(word);
    else newWeight += getWordWeight(word);
  }
  const contextPronounCounts = countPronouns(contextWords);
  const matchedCounts = countPronouns(words).flatMap((count, index) =>
    count > 0 ? [contextPronounCounts[index]!] : [],
  );
  const names = text.match(MID_SENTENCE_NAME_PATTERN) ?? [];
  const meanLength = contextWords.length / context.length;
  return {
    topicSimilarity: computeDotProduct(embedWords(contentWords), embedWords(contextContentWords)),
    wordOverlap: Math.tanh(sharedWeight),
    newWordWeight: Math.log1p(newWeight),
    hasNewName: Number(names.some((name) => !isKnown(name.toLowerCase()))),
    pronounAgreement: Math.log1p(Math.max(0, ...matchedCounts)),
    hasNewPronoun: Number(matchedCounts.includes(0)),
    tenseAgreement: measurePastness(words) * measurePastness(contextWords),
    lengthDifference: Math.abs(Math.log((words.length + 1) / (meanLength + 1))),
  };
}

export function scorePredictability(text: string, previousSentences: readonly string[]): number {
  const context = previousSentences.map(splitWords);
  const logit = computeWeightedSum(extractCoherenceFeatures(text, context), WEIGHTS);
  return applySigmoid(
    BIAS + logit + CLICHE_WEIGHT * measureCliche(text) + measureRepetition([], context),
  );
}
