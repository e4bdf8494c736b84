import { MOODS, type Mood } from '../../generator.js';
import type { AnalyzedSentence } from '../analysis/story.js';
import { MOOD_WORDS } from './moodWords.js';

export function classifyMood(story: readonly AnalyzedSentence[]): Mood {
  const tokens = story.flatMap((sentence) => sentence.tokens);
  const counts = MOODS.map(
    (mood) => tokens.filter(({ lemma }) => MOOD_WORDS[mood].has(lemma)).length,
  );
  return Math.max(...counts) === 0 ? 'absurd' : MOODS[counts.indexOf(Math.max(...counts))]!;
}
