import { MOODS, type Mood } from '../../generator.js';
import { createLazyLoader } from '../../language/lazy.js';
import { selectContentWords } from '../../language/plainWords.js';
import { computeDotProduct, normalizeVector } from '../../language/vectorMath.js';
import { getNounSenses } from '../../language/wordNet.js';
import { findSeed } from '../analysis/narratorWording.js';
import type { NounPhrase } from '../analysis/nounPhrases.js';
import { analyzeSentence, type AnalyzedSentence } from '../analysis/story.js';
import { MIN_COMIC_SCORE, scoreComedy } from './comedy.js';
import { countListingMoods, measureMoodEvidence } from './moodEvidence.js';
import { HUMAN_VERBS, MOOD_WORDS } from './moodWords.js';
import { embedWords } from './embedding.js';

/** The narrator does not mock stories of these moods. */
export const EARNEST_MOODS: readonly Mood[] = ['tender', 'dark'];

const DEFAULT_MOOD: Mood = 'absurd';
/** The weights of the evidence, relative to the mean of `measureMoodEvidence`. */
const SIMILARITY_WEIGHT = 0.5;
const PERSONIFICATION_WEIGHT = 0.5;
const COMIC_WORD_WEIGHT = 0.55;
const EXCLAMATION_WEIGHT = 0.2;
/** Horror is mostly told in ordinary words. */
const DARK_BIAS = 0.07;

/** Each mood's centroid less the mean of all six, so that only what is distinctive remains. */
const getMoodDirections = createLazyLoader(() => {
  const centroids = MOODS.map((mood) => embedWords(MOOD_WORDS[mood]));
  const computeMean = (index: number): number =>
    centroids.reduce((sum, centroid) => sum + centroid[index]!, 0) / MOODS.length;
  return centroids.map((centroid) =>
    normalizeVector(centroid.map((component, index) => component - computeMean(index))),
  );
});

function isNonHuman({ kind, isName, lemma }: NounPhrase): boolean {
  if (isName || kind === undefined) return false;
  return kind !== 'character' || getNounSenses(lemma)[0]?.category !== 'person';
}

/** Returns `true` if an object or an animal does what only people do: "the toaster resigned". */
function hasPersonification({ tokens, phrases }: AnalyzedSentence): boolean {
  return phrases.some(
    (phrase) =>
      isNonHuman(phrase) &&
      tokens
        .slice(phrase.endIndex, phrase.endIndex + 2)
        .some(({ lemma, partOfSpeech }) => partOfSpeech === 'VERB' && HUMAN_VERBS.has(lemma)),
  );
}

/** Judges the seed and the players' sentences only, because the narrator's are always absurd. */
export function classifyMood(story: readonly AnalyzedSentence[]): Mood {
  const playerSentences = story.flatMap((sentence) => {
    if (!sentence.isNarrated) return sentence;
    const { subject, quote = subject } = findSeed(sentence.text);
    return quote === undefined ? [] : analyzeSentence(quote);
  });
  const sentences = playerSentences.length > 0 ? playerSentences : story;
  const tokens = sentences.flatMap((sentence) => sentence.tokens).filter(({ isWord }) => isWord);
  // "Missing" is dark although "miss" is tender, so a listed form is not reduced to its lemma.
  const forms = tokens.map(({ normal, lemma }) => (countListingMoods(normal) > 0 ? normal : lemma));
  const words = [...new Set(selectContentWords(forms))];
  const storyVector = embedWords(words);
  if (storyVector.every((component) => component === 0)) return DEFAULT_MOOD;

  const measureWordShare = (isMatch: (word: string) => boolean): number =>
    words.filter(isMatch).length / words.length;
  const measureSentenceShare = (isMatch: (sentence: AnalyzedSentence) => boolean): number =>
    sentences.filter(isMatch).length / sentences.length;
  const bonuses: Partial<Record<Mood, number>> = {
    absurd:
      PERSONIFICATION_WEIGHT * measureSentenceShare(hasPersonification) +
      COMIC_WORD_WEIGHT * measureWordShare((word) => scoreComedy(word) >= MIN_COMIC_SCORE),
    dark: DARK_BIAS,
    happy: EXCLAMATION_WEIGHT * measureSentenceShare(({ text }) => text.endsWith('!')),
  };
  const scores = MOODS.map(
    (mood, index) =>
      words.reduce((sum, word) => sum + measureMoodEvidence(word)[index]!, 0) / words.length +
      SIMILARITY_WEIGHT * computeDotProduct(storyVector, getMoodDirections()[index]!) +
      (bonuses[mood] ?? 0),
  );
  return MOODS[scores.indexOf(Math.max(...scores))]!;
}
