import { MOODS, type Mood } from '../generator/generator.js';
import { pickItem, pickWeightedItem, type RandomSource } from '../generator/random.js';
import type { TasteVector } from './schemas.js';

export interface Candidate {
  id: string;
  mood: Mood;
}

/** If every candidate is in `history`, the no-repeat window shrinks until the oldest one is free. */
function excludeRecentTracks(candidates: Candidate[], history: string[]): Candidate[] {
  const remaining = candidates.filter(({ id }) => !history.includes(id));
  return remaining.length > 0 || history.length === 0
    ? remaining
    : excludeRecentTracks(candidates, history.slice(1));
}

/**
 * Picks a mood with a probability proportional to its weight, then one of its tracks uniformly,
 * so that the mix follows the taste whatever the size of each mood. `candidates` is not empty.
 */
export function pickTrack(
  random: RandomSource,
  candidates: Candidate[],
  tasteVector: TasteVector,
  history: string[],
): Candidate {
  const eligibleTracks = excludeRecentTracks(candidates, history);
  const moods = MOODS.filter((mood) => eligibleTracks.some((track) => track.mood === mood));
  const pickedMood = pickWeightedItem(random, moods, (mood) => tasteVector[mood]);
  return pickItem(
    random,
    eligibleTracks.filter(({ mood }) => mood === pickedMood),
  );
}
