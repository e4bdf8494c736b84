import { ORIGINAL_STYLE, type SongInput } from '../../../src/generator/generator.js';

export const SENTENCES = [
  'The lighthouse keeper found a piano on the beach.',
  'It was still warm, and nobody had ordered it.',
  'Every night it played a waltz, and every night the crabs would dance.',
  'He sent a letter to the council asking for advice.',
  'But the council was three seagulls in a coat.',
  'They voted to keep the piano.',
  'He learned to dance by spring.',
];

export function createSongInput(overrides: Partial<SongInput> = {}): SongInput {
  return {
    sentences: SENTENCES,
    title: 'The Piano on the Beach',
    mood: 'happy',
    style: ORIGINAL_STYLE,
    randomSeed: 1,
    arrangementSeed: 1,
    awardedIndexes: [2, 5, 1],
    twistIndexes: [4],
    ...overrides,
  };
}
