import { describe, expect, it } from 'vitest';
import { MOODS, type Mood } from '../../src/generator/generator.js';
import { createRandomSource } from '../../src/generator/random.js';
import { appendToHistory } from '../../src/radio/history.js';
import { pickTrack, type Candidate } from '../../src/radio/pickTrack.js';

const TASTE_VECTOR = { happy: 3, dark: 0.1, absurd: 1, tender: 1, epic: 2, chill: 0.9 };
const TOTAL_WEIGHT = 8;

function createCandidates(mood: Mood, count: number): Candidate[] {
  return Array.from({ length: count }, (_, index) => ({ id: `${mood}-${index}`, mood }));
}

function pickSequence(candidates: Candidate[], pickCount: number): Candidate[] {
  const random = createRandomSource(7);
  let history: string[] = [];
  return Array.from({ length: pickCount }, () => {
    const track = pickTrack(random, candidates, TASTE_VECTOR, history);
    history = appendToHistory(history, track.id);
    return track;
  });
}

function getMinRepeatDistance(picks: Candidate[]): number {
  const distances = picks.map((pick, index) => picks.indexOf(pick, index + 1) - index);
  return Math.min(...distances.filter((distance) => distance > 0));
}

describe('pickTrack', () => {
  it('picks moods in proportion to their weights, whatever their track counts', () => {
    const candidates = MOODS.flatMap((mood) => createCandidates(mood, mood === 'dark' ? 100 : 25));

    const picks = pickSequence(candidates, 10_000);

    for (const mood of MOODS) {
      const share = picks.filter((pick) => pick.mood === mood).length / picks.length;
      expect(Math.abs(share - TASTE_VECTOR[mood] / TOTAL_WEIGHT)).toBeLessThan(0.015);
    }
  });

  it.each([
    [30, 21],
    [21, 21],
    [20, 20],
    [2, 2],
    [1, 1],
  ])(
    'with %i tracks, repeats a track after %i picks at the earliest',
    (trackCount, expectedDistance) => {
      const picks = pickSequence(createCandidates('happy', trackCount), 500);

      expect(getMinRepeatDistance(picks)).toBe(expectedDistance);
    },
  );
});
